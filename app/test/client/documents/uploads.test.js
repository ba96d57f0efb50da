import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startPhone } from '../../support/phone.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const staff = async () => (await server.company()).staff('Ana Owner', 'Ben Colleague');
const refused = ({ transfers }) =>
    eventually(() => transfers.getState().items.find(({ failure }) => failure) ?? null);
const drained = ({ transfers, outbox }) =>
    eventually(() => !transfers.getState().items.length && !outbox.getState().items.length);
const contentOf = async (person, id, version) =>
    String((await person.must('GET', `/files/${id}/content?version=${version}`)).bytes);

test('a version based on an older one is refused, and can then be added after it', async (t) => {
    const [ana] = await staff();
    const file = await ana.addFile('Plan.txt', 'one');
    const { workspace, platform, setOnline } = await startPhone(t, server, ana);
    const { uploads } = workspace.documents;

    setOnline(false);
    await uploads.addVersion(platform.pick('Plan.txt', 'mine'), file);
    const uploadId = await ana.upload('theirs');
    await ana.post(`/files/${file.id}/versions`, { uploadId, baseVersion: 1 });
    setOnline(true);

    const upload = await refused(workspace);
    assert.equal(upload.failure.code, 'STALE_VERSION');
    await uploads.retryAsVersion(upload, (await uploads.findClash(upload)).existing);
    await drained(workspace);
    assert.equal(await contentOf(ana, file.id, 2), 'theirs');
    assert.equal(await contentOf(ana, file.id, 3), 'mine');
});

test('an upload whose folder was taken away waits, and can go to another', async (t) => {
    const [ana, ben] = await staff();
    const folder = await ana.post('/folders', { name: 'Inbox' });
    const grant = await ana.post(`/folders/${folder.id}/grants`, {
        role: 'editor',
        userId: ben.id,
    });
    const { workspace, platform, setOnline } = await startPhone(t, server, ben);

    setOnline(false);
    await workspace.documents.uploads.add(platform.pick('Report.txt', 'a day of work'), folder.id);
    await ana.delete(`/folders/${folder.id}/grants/${grant.id}`);
    setOnline(true);

    await workspace.documents.uploads.retryAsCopy(await refused(workspace), 'mine');
    await drained(workspace);
    const [file] = await ben.list('/files');
    assert.equal(await contentOf(ben, file.id, 1), 'a day of work');
});

test('a scan made offline survives a restart and the loss of its uploads, and becomes one PDF', async (t) => {
    const [ana] = await staff();
    const phone = await startPhone(t, server, ana);
    const photo = (background) =>
        sharp({ create: { width: 60, height: 80, channels: 3, background } })
            .jpeg()
            .toBuffer();
    const pages = (await Promise.all(['red', 'blue'].map(photo))).map((bytes) =>
        phone.platform.pick('page.jpg', bytes),
    );

    phone.setOnline(false);
    await phone.workspace.documents.scans.add(pages, 'Note.pdf', 'mine');
    await phone.workspace.documents.scans.add(pages, 'Unwanted.pdf', 'mine');
    await phone.restart();
    await phone.workspace.outbox.discard(phone.workspace.outbox.getState().items[1].id);
    assert.equal(phone.workspace.transfers.getState().items.length, 2);

    phone.proxy.fault = ({ url }) => url === '/scans' && { drop: true };
    phone.setOnline(true);
    const uploadIds = () => phone.workspace.outbox.getState().items[0].payload.uploadIds;
    await eventually(() => uploadIds().every(Boolean));
    for (const id of uploadIds())
        await ana.must('DELETE', `/uploads/${id}`, undefined, { 'tus-resumable': '1.0.0' });
    phone.proxy.fault = null;

    await drained(phone.workspace);
    const [file, ...others] = await ana.list('/files');
    assert.deepEqual([file.name, others], ['Note.pdf', []]);
    await eventually(async () =>
        assert.equal((await ana.get(`/files/${file.id}/text`)).pageCount, 2),
    );
});
