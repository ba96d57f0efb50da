import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { startServer } from '../src/server.js';
import { bytesOf, offsetOf, sendChunk, startUpload } from '../test/documents/support.js';
import { signIn } from '../test/support/person.js';
import { startTestServer } from '../test/support/server.js';
import { sha256 } from '../test/support/sha256.js';

let first, second, DATA_DIR, here, there;
before(async () => {
    first = await startTestServer();
    DATA_DIR = await mkdtemp(path.join(tmpdir(), 'workflow-'));
    second = await startServer({ ...first.settings, DATA_DIR, PORT: 0 });
    const { admin, code } = await first.company();
    [here, there] = [admin, await signIn(second.url, code, 'chief')];
});
after(async () => {
    await second.stop();
    await first.stop();
    await rm(DATA_DIR, { recursive: true });
});

test('an upload begun on one server resumes on another that shares no disk with it', async () => {
    const bytes = randomBytes(10_000_000);
    const uploadId = await startUpload(here, bytes.length);
    await sendChunk(here, uploadId, 0, bytes.subarray(0, 6_000_000));
    const offset = await offsetOf(there, uploadId);
    assert.equal(offset, 6_000_000);
    await sendChunk(there, uploadId, offset, bytes.subarray(offset));

    const file = await there.post('/files', { uploadId, name: 'moved.bin' });
    assert.equal(sha256(await bytesOf(here, file)), sha256(bytes));
});

test('of one chunk sent to two servers at once, exactly one copy counts', async () => {
    const uploadId = await startUpload(here, 8);
    const send = (person) => sendChunk(person, uploadId, 0, Buffer.from('half'));
    const replies = await Promise.all([here, there].map(send));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
    await sendChunk(there, uploadId, 4, Buffer.from('full'));
    const file = await here.post('/files', { uploadId, name: 'raced.txt' });
    assert.equal(String(await bytesOf(there, file)), 'halffull');
});
