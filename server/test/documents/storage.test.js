import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { sweepStorage } from '../../src/features/files/sweep.js';
import { referencedBlobs } from '../../src/infra/blobs/references.js';
import { startTestServer } from '../support/server.js';
import { sha256 } from '../support/sha256.js';
import { signAs, signingBody, startSigning } from '../support/signing.js';
import { addPhoto } from '../support/work.js';
import {
    addVersion,
    bytesOf,
    daysAgo,
    makeGroup,
    refused,
    sendChunk,
    startUpload,
    TUS,
} from './support.js';

const KB = 1024;

let server;
before(async () => (server = await startTestServer({ COMPANY_QUOTA_MB: 1 })));
after(() => server.stop());

async function collect(iterable) {
    const all = [];
    for await (const each of iterable) all.push(each);
    return all;
}
const storedHashes = async () =>
    (await collect(server.context.blobs.list())).map((blob) => blob.sha256);

async function sweepAfter(days) {
    const { db } = server.context;
    const then = daysAgo(days);
    await db.updateTable('uploads').set({ touchedAt: then }).execute();
    await db.updateTable('looseBlobs').set({ noticedAt: then }).execute();
    await db.updateTable('files').set({ createdAt: then }).execute();
    const attached = db.updateTable('files').where('attachedAt', 'is not', null);
    await attached.set({ attachedAt: then }).execute();
    await sweepStorage(server.context);
}

async function deleteForGood(person, file) {
    await person.delete(`/files/${file.id}`);
    await person.delete(`/files/${file.id}/permanent`);
}

test('identical bytes are stored once, and count in full for each who adds them', async () => {
    const { admin, hire } = await server.company();
    const ann = await hire();
    const bytes = randomBytes(KB);
    await admin.addFile('a.bin', bytes);
    await ann.delete(`/files/${(await ann.addFile('b.bin', bytes)).id}`);
    await ann.addFile('c.bin', bytes, { purpose: 'chat' });

    const timesIn = (hashes) => hashes.filter((hash) => hash === sha256(bytes)).length;
    assert.equal(timesIn(await storedHashes()), 1);
    assert.equal(timesIn(await collect(referencedBlobs(server.context))), 1);
    assert.deepEqual(await ann.get('/storage'), { ownBytes: KB, trashBytes: KB });
    const { usedBytes, byPurpose, byPerson } = await admin.get('/storage');
    assert.deepEqual([usedBytes, byPurpose], [3 * KB, { chat: KB, document: 2 * KB }]);
    assert.deepEqual(
        byPerson.map((person) => person.bytes),
        [KB, KB],
    );
});

test('totals count every version, and what is in a trashed folder as trash', async () => {
    const [owner] = await (await server.company()).staff('Ann');
    const folder = await owner.post('/folders', { name: 'Old' });
    const { id } = await owner.addFile('a.bin', 'one', { folderId: folder.id });
    const uploadId = await owner.upload('three');
    await owner.post(`/files/${id}/versions`, { uploadId, baseVersion: 1 });
    await owner.addFile('b.bin', 'xy');
    await owner.delete(`/folders/${folder.id}`);
    assert.deepEqual(await owner.get('/storage'), { ownBytes: 10, trashBytes: 8 });
});

test('the quota refuses early, holds against racing uploads and copies, and frees again', async () => {
    const { admin } = await server.company();
    const ids = [
        await admin.upload(randomBytes(600 * KB)),
        await admin.upload(randomBytes(600 * KB)),
    ];
    const save = (uploadId) => admin.request('POST', '/files', { uploadId, name: uploadId });
    const replies = await Promise.all(ids.map(save));
    const loser = replies.findIndex(({ status }) => status !== 200);
    await refused(replies[loser], 413, 'QUOTA_EXCEEDED');

    const file = replies[1 - loser].json;
    const another = { ...TUS, 'upload-length': 2048 * KB + 1 };
    await refused(admin.request('POST', '/uploads', undefined, another), 413, 'QUOTA_EXCEEDED');
    await refused(admin.request('POST', `/files/${file.id}/copy`), 413, 'QUOTA_EXCEEDED');
    await deleteForGood(admin, file);
    assert.equal((await save(ids[loser])).status, 200);
});

test('a full quota stops neither selfies nor signing, but the floor of free disk does', async (t) => {
    const { admin, hire } = await server.company();
    const ann = await hire();
    const flow = await startSigning(admin, [ann, admin]);
    const { usedBytes } = await admin.get('/storage');
    await admin.addFile('filler.bin', randomBytes(1024 * KB - usedBytes));

    await addPhoto(ann, 'selfie');
    for (const purpose of ['document', 'chat']) {
        const file = { uploadId: await ann.upload('x'), name: 'x.txt', purpose };
        await refused(ann.request('POST', '/files', file), 413, 'QUOTA_EXCEEDED');
    }
    await signAs(ann, flow);

    const body = await signingBody(admin, flow);
    const sign = () => admin.request('POST', `/signature-flows/${flow.id}/sign`, body);
    t.after(() => (server.context.settings.MIN_FREE_DISK_MB = 0));
    server.context.settings.MIN_FREE_DISK_MB = 2 ** 40;
    await refused(sign(), 413, 'STORAGE_FULL');
    server.context.settings.MIN_FREE_DISK_MB = 0;
    assert.equal((await sign()).json.status, 'completed');
});

test('under the floor of free disk, uploads are refused while chat and downloads go on', async (t) => {
    const { admin, hire } = await server.company();
    const group = await makeGroup(admin, 'Ops', [await hire()]);
    const file = await admin.addFile('a.txt', 'still here');
    const begun = await startUpload(admin, 4);
    server.context.settings.MIN_FREE_DISK_MB = 2 ** 40;
    t.after(() => (server.context.settings.MIN_FREE_DISK_MB = 0));

    const start = admin.request('POST', '/uploads', undefined, { ...TUS, 'upload-length': 1 });
    await refused(start, 413, 'STORAGE_FULL');
    await refused(sendChunk(admin, begun, 0, Buffer.from('more')), 413, 'STORAGE_FULL');
    await admin.post(`/conversations/${group.id}/messages`, { kind: 'text', body: 'Disk is low' });
    assert.equal(String(await bytesOf(admin, file)), 'still here');
});

test('the sweep takes what is abandoned, and nothing in use', async () => {
    const { admin, hire } = await server.company();
    const group = await makeGroup(admin, 'Ops', [await hire()]);
    const versioned = await admin.addFile('versioned.txt', 'old version');
    await addVersion(admin, versioned, 'new version');
    await admin.delete(`/files/${(await admin.addFile('trashed.txt', 'in the trash')).id}`);
    await deleteForGood(admin, await admin.addFile('twin.txt', 'old version'));
    await deleteForGood(admin, await admin.addFile('deleted.txt', 'deleted'));
    const sent = await admin.addFile('sent.txt', 'sent', { purpose: 'chat' });
    const message = { kind: 'file', body: '', attachmentId: sent.id };
    await admin.post(`/conversations/${group.id}/messages`, message);
    const unsent = await admin.addFile('unsent.txt', 'unsent', { purpose: 'chat' });
    const uploadId = await admin.upload('abandoned');
    const statuses = async () => [
        await admin.status('GET', `/files/${unsent.id}`),
        await admin.status('HEAD', `/uploads/${uploadId}`, undefined, TUS),
    ];

    await sweepAfter(6);
    assert.deepEqual(await statuses(), [200, 200]);
    await sweepAfter(8);
    assert.deepEqual(await statuses(), [404, 404]);
    assert.deepEqual(await collect(server.context.blobs.parts.list()), []);
    assert.ok((await storedHashes()).includes(sha256('deleted')), 'bytes wait for a second sweep');

    await sweepAfter(2);
    const stored = await storedHashes();
    const texts = ['old version', 'new version', 'in the trash', 'sent', 'deleted', 'unsent'];
    assert.deepEqual(
        texts.filter((text) => stored.includes(sha256(text))),
        texts.slice(0, 4),
    );
});

test('a file can be deleted for good while it is being read', async () => {
    const { admin } = await server.company();
    await Promise.all(
        [0, 1, 2, 3].map(async (lane) => {
            for (let turn = 0; turn < 8; turn += 1) {
                await deleteForGood(admin, await admin.addFile(`${lane}-${turn}.txt`, 'brief'));
            }
        }),
    );
    assert.deepEqual(await admin.list('/files'), []);
});

test('bytes that are stored again just before their sweep survive it', async () => {
    const { blobs, db } = server.context;
    const blob = await blobs.put(Buffer.from('loose'));
    await sweepStorage(server.context);
    await db
        .updateTable('looseBlobs')
        .set({ noticedAt: daysAgo(2) })
        .execute();
    await blobs.put(Buffer.from('loose'));
    await sweepStorage(server.context);
    assert.equal(String(await blobs.readAll(blob.sha256)), 'loose');

    await sweepAfter(2);
    await assert.rejects(blobs.read(blob.sha256), { code: 'ENOENT' });
});
