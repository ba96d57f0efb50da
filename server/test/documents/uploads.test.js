import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../../domain/limits.js';
import { eventually } from '../support/eventually.js';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';
import { sha256 } from '../support/sha256.js';
import {
    bytesOf,
    chunkHeaders,
    namesIn,
    offsetOf,
    refused,
    sendChunk,
    startUpload,
    TUS,
} from './support.js';

const MB = 1024 * 1024;

let server, ann, bob;
before(async () => {
    server = await startTestServer();
    [ann, bob] = await (await server.company()).staff('Ann', 'Bob');
});
after(() => server.stop());

/** Promises all of `bytes`, sends only `sentBytes` of them, and leaves the link open. */
async function sendPartly(id, bytes, sentBytes) {
    const headers = {
        ...chunkHeaders(0),
        'content-length': bytes.length,
        authorization: `Bearer ${ann.accessToken}`,
    };
    const request = http.request(`${server.url}/uploads/${id}`, { method: 'PATCH', headers });
    request.on('error', () => {});
    await new Promise((resolve) => request.write(bytes.subarray(0, sentBytes), resolve));
    const stored = server.context.db.selectFrom('uploads').selectAll().where('id', '=', id);
    await eventually(async () => (await stored.executeTakeFirst()).receivedBytes > 0);
    return request;
}

for (const fault of ['cut', 'stalled']) {
    test(`D6: an upload that is ${fault} at 60 % resumes to one file with the right hash`, async () => {
        const bytes = randomBytes(15 * MB);
        const name = `${fault}.bin`;
        const uploadId = await startUpload(ann, bytes.length);
        const request = await sendPartly(uploadId, bytes, 9 * MB);
        if (fault === 'cut') request.destroy();

        await refused(ann.request('POST', '/files', { uploadId, name }), 409, 'UPLOAD_INCOMPLETE');
        assert.ok(!(await namesIn(ann)).includes(name));
        const offset = await offsetOf(ann, uploadId);
        assert.ok(offset > 0 && offset <= 9 * MB);
        assert.equal((await sendChunk(ann, uploadId, offset, bytes.subarray(offset))).status, 204);
        request.destroy();

        const file = await ann.post('/files', { uploadId, name, sha256: sha256(bytes) });
        assert.equal(sha256(await bytesOf(ann, file)), sha256(bytes));
    });
}

test('an upload goes on after the server restarts', async () => {
    const uploadId = await startUpload(ann, 10);
    await sendChunk(ann, uploadId, 0, Buffer.from('first'));
    await server.restart();
    assert.equal(await eventually(() => offsetOf(ann, uploadId)), 5);
    await sendChunk(ann, uploadId, 5, Buffer.from('later'));
    const file = await ann.post('/files', { uploadId, name: 'restarted.txt' });
    assert.equal(String(await bytesOf(ann, file)), 'firstlater');
});

test('a file over 50 MB is refused before any byte is sent, and 50 MB is not', async () => {
    const start = (length) =>
        ann.request('POST', '/uploads', undefined, { ...TUS, 'upload-length': length });
    const message = await refused(start(MAX_UPLOAD_BYTES + 1), 413, 'TOO_LARGE');
    assert.equal(message, 'A file can be at most 50 MB');
    assert.equal((await start(MAX_UPLOAD_BYTES)).status, 201);
    for (const length of ['-1', '1.5', 'many', '']) await refused(start(length), 400);
    await refused(ann.request('POST', '/uploads', undefined, TUS), 400);
    await refused(ann.request('POST', '/uploads'), 412);
});

test('a wrong offset, too many bytes and a missing body change nothing', async () => {
    const id = await startUpload(ann, 4);
    await refused(sendChunk(ann, id, 2, Buffer.from('ab')), 409);
    await refused(sendChunk(ann, id, 0, Buffer.alloc(2 * MB)), 413);
    await refused(ann.request('PATCH', `/uploads/${id}`, { a: 1 }, TUS), 400);
    assert.equal((await sendChunk(ann, id, 0, Buffer.alloc(0))).status, 204);
    assert.equal(await offsetOf(ann, id), 0);
});

test('only its uploader reaches an upload, and nobody can read one back', async () => {
    const uploadId = await ann.upload('private');
    assert.equal(await bob.status('HEAD', `/uploads/${uploadId}`, undefined, TUS), 404);
    await refused(bob.request('DELETE', `/uploads/${uploadId}`, undefined, TUS), 404);
    await refused(bob.request('POST', '/files', { uploadId, name: 'x' }), 404, 'UPLOAD_GONE');
    await refused(ann.request('GET', `/uploads/${uploadId}`), 404, 'NO_SUCH_ROUTE');

    await ann.must('DELETE', `/uploads/${uploadId}`, undefined, TUS);
    await refused(ann.request('POST', '/files', { uploadId, name: 'x' }), 404, 'UPLOAD_GONE');
});

test('damaged bytes are refused, and so are parts that a restore left behind', async () => {
    const damaged = { uploadId: await ann.upload('sent'), name: 'x', sha256: sha256('meant') };
    await refused(ann.request('POST', '/files', damaged), 422, 'HASH_MISMATCH');

    const uploadId = await ann.upload('lost');
    const { parts } = server.context.blobs;
    for await (const key of parts.list()) if (key.startsWith(uploadId)) await parts.remove(key);
    await refused(ann.request('POST', '/files', { uploadId, name: 'x' }), 404, 'UPLOAD_GONE');
});

test('a repeated write makes one file, also at once or after its upload is gone', async () => {
    const body = { uploadId: await bob.upload('once'), name: 'once.txt', ...queued() };
    const files = await Promise.all([1, 2, 3].map(() => bob.post('/files', body)));
    const again = { uploadId: body.uploadId, name: 'twice.txt' };
    await refused(bob.request('POST', '/files', again), 409, 'UPLOAD_USED');
    await bob.must('DELETE', `/uploads/${body.uploadId}`, undefined, TUS);
    files.push(await bob.post('/files', body));

    assert.equal(new Set(files.map(({ id }) => id)).size, 1);
    assert.deepEqual(await namesIn(bob), ['once.txt']);
});
