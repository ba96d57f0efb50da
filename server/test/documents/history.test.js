import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { expireTrash } from '../../src/features/documents/purge.js';
import { startTestServer } from '../support/server.js';
import { addVersion, bytesOf, daysAgo, makeFolder, namesIn, refused, share } from './support.js';

let server, company, owner, editor, viewer, folder, file;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
beforeEach(async () => {
    [owner, editor, viewer] = await company.staff('Owner', 'Editor', 'Viewer');
    folder = await makeFolder(owner, 'Plans');
    await share(owner, folder, editor, 'editor');
    await share(owner, folder, viewer);
    file = await editor.addFile('plan.txt', 'one', { folderId: folder.id });
});
after(() => server.stop());

const ageTrash = (id, days) =>
    server.context.db
        .updateTable('documents')
        .set({ trashedAt: daysAgo(days) })
        .where('id', '=', id)
        .execute();

test('of two uploads on one base, the later is refused and loses nothing', async () => {
    const route = `/files/${file.id}/versions`;
    const bodies = [
        { uploadId: await owner.upload('left'), baseVersion: 1 },
        { uploadId: await owner.upload('right'), baseVersion: 1 },
    ];
    const replies = await Promise.all(bodies.map((body) => owner.request('POST', route, body)));
    const loser = replies.findIndex(({ status }) => status !== 200);
    await refused(replies[loser], 409, 'STALE_VERSION');

    assert.equal((await owner.post(route, bodies[1 - loser])).version, 2, 'a repeat adds nothing');
    assert.equal((await owner.post(route, { ...bodies[loser], baseVersion: 2 })).version, 3);
    assert.equal(String(await bytesOf(owner, file)), ['left', 'right'][loser]);
});

test('restoring an old version makes a new one, and viewers get only the current', async () => {
    await addVersion(editor, file, 'two');
    assert.equal((await editor.post(`/files/${file.id}/versions/1/restore`)).version, 3);
    const versions = async (who) =>
        (await who.list(`/files/${file.id}/versions`)).map((each) => [
            each.version,
            each.restoredFrom,
        ]);
    assert.deepEqual(await versions(editor), [
        [3, 1],
        [2, null],
        [1, null],
    ]);
    assert.deepEqual(await versions(viewer), [[3, 1]]);
    assert.equal(String(await bytesOf(viewer, file)), 'one');
    assert.equal(String(await bytesOf(editor, file, '?version=2')), 'two');
    await refused(viewer.request('GET', `/files/${file.id}/content?version=2`), 403);
    await refused(viewer.request('POST', `/files/${file.id}/versions/2/restore`), 403);
    await refused(editor.request('GET', `/files/${file.id}/content?version=9`), 404);
});

test('the owner sees who trashed what, and only the owner deletes for good', async () => {
    await refused(viewer.request('DELETE', `/files/${file.id}`), 403);
    await refused(owner.request('DELETE', `/files/${file.id}/permanent`), 409);
    await editor.delete(`/files/${file.id}`);
    const [trashed] = await owner.list('/documents?place=trash');
    assert.deepEqual([trashed.id, trashed.trashedById], [file.id, editor.id]);
    assert.deepEqual(await namesIn(viewer, { place: 'trash' }), []);
    await refused(viewer.request('POST', `/files/${file.id}/restore`), 404);

    await refused(editor.request('DELETE', `/files/${file.id}/permanent`), 403);
    assert.deepEqual(await editor.delete('/documents/trash'), { removed: 0 });
    assert.deepEqual(await owner.delete('/documents/trash'), { removed: 1 });
    await refused(owner.request('POST', `/files/${file.id}/restore`), 404);
});

test('a restore brings its folder back, under free names, and nothing trashed before', async () => {
    const earlier = await owner.addFile('draft.txt', 'x', { folderId: folder.id });
    await owner.delete(`/files/${earlier.id}`);
    await owner.delete(`/files/${file.id}`);
    await owner.addFile('PLAN.txt', 'newer', { folderId: folder.id });
    await owner.delete(`/folders/${folder.id}`);
    await makeFolder(owner, 'plans');

    const restored = await owner.post(`/files/${file.id}/restore`);
    assert.deepEqual([restored.name, restored.folderId], ['plan (2).txt', folder.id]);
    assert.deepEqual(await namesIn(owner), ['plans', 'Plans (2)']);
    assert.deepEqual(await namesIn(viewer, { folderId: folder.id }), ['plan (2).txt', 'PLAN.txt']);
    assert.deepEqual(await namesIn(owner, { place: 'trash' }), ['draft.txt']);
});

test('an editor of one file cannot bring back the folder around it', async () => {
    const guest = await company.hire();
    await share(owner, file, guest, 'editor');
    await owner.delete(`/folders/${folder.id}`);
    assert.deepEqual(await namesIn(guest, { place: 'shared' }), []);
    await refused(guest.request('POST', `/files/${file.id}/restore`), 403);
    assert.equal(await viewer.status('GET', `/folders/${folder.id}`), 404);
});

test('the trash empties after 30 days, but for what must be kept', async () => {
    const signed = await owner.addFile('signed.pdf', 'x', { folderId: folder.id });
    server.context.hooks.add('documents:kept', (_db, ids) => ids.filter((id) => id === signed.id));
    await makeFolder(owner, 'Inner', folder);
    const young = await owner.addFile('young.txt', 'x');
    await owner.delete(`/files/${young.id}`);
    await owner.delete(`/folders/${folder.id}`);
    await refused(owner.request('DELETE', `/folders/${folder.id}/permanent`), 409, 'KEPT');

    await ageTrash(young.id, 29);
    await ageTrash(folder.id, 31);
    await expireTrash(server.context);
    assert.deepEqual(await namesIn(owner, { place: 'trash' }), ['young.txt', 'Plans']);
    await owner.post(`/folders/${folder.id}/restore`);
    assert.deepEqual(await namesIn(owner, { folderId: folder.id }), ['signed.pdf']);
});

test('activity says who did what, and a viewer does not learn who else looked', async () => {
    await bytesOf(viewer, file);
    await bytesOf(viewer, file);
    await bytesOf(editor, file, '?intent=download');
    await owner.post(`/files/${file.id}/activity`, { action: 'opened' });
    await addVersion(editor, file, 'two');
    await owner.patch(`/files/${file.id}`, { name: 'final.txt' });
    await share(owner, file, viewer);
    const deeds = async (who) =>
        (await who.list(`/files/${file.id}/activity`))
            .map(({ action, actorId }) => [action, actorId])
            .reverse();

    assert.deepEqual(await deeds(owner), [
        ['added', editor.id],
        ['opened', viewer.id],
        ['downloaded', editor.id],
        ['opened', owner.id],
        ['versionAdded', editor.id],
        ['renamed', owner.id],
        ['shared', owner.id],
    ]);
    assert.deepEqual(await deeds(viewer), [
        ['added', editor.id],
        ['opened', viewer.id],
        ['versionAdded', editor.id],
    ]);
});
