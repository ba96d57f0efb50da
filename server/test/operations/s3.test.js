import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { openBlobStore } from '../../src/infra/blobs/open.js';
import { S3_KEYS, scratchInstallation } from '../support/installation.js';

/** A store that answers each write with the next of `statuses`, and notes the bytes that it got. */
async function openAgainst(t, statuses) {
    const written = [];
    const store = http.createServer(async (request, response) => {
        if (request.method !== 'PUT') return response.end();
        written.push(await text(request));
        response.writeHead(statuses.shift()).end();
    });
    await once(store.listen(0, '127.0.0.1'), 'listening');
    t.after(() => store.close());
    const { settings, remove } = await scratchInstallation({});
    const S3_ENDPOINT = `http://127.0.0.1:${store.address().port}`;
    const blobs = await openBlobStore({ ...settings, ...S3_KEYS, S3_ENDPOINT, S3_BUCKET: 'files' });
    t.after(() => Promise.all([blobs.close(), remove()]));
    return { blobs, written };
}

test('a write that S3 fails for a moment is repeated whole', async (t) => {
    const { blobs, written } = await openAgainst(t, [503, 500, 200]);
    await blobs.put(Buffer.from('minutes'));
    assert.deepEqual(written, ['minutes', 'minutes', 'minutes']);
});

test('a write that S3 refuses fails at once', async (t) => {
    const { blobs, written } = await openAgainst(t, [403]);
    await assert.rejects(blobs.put(Buffer.from('minutes')));
    assert.equal(written.length, 1);
});
