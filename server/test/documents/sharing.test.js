import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';
import { addVersion, bytesOf, makeFolder, makeGroup, namesIn, refused, share } from './support.js';

let server, admin, ann, bob, cy;
before(async () => (server = await startTestServer()));
beforeEach(async () => {
    const company = await server.company();
    admin = company.admin;
    ann = await company.hire({ fullName: 'Ann', role: 'manager' });
    [bob, cy] = await company.staff('Bob', 'Cy');
});
after(() => server.stop());

/** Each call gives what the documents source tells one device since the last. */
function deviceOf(person) {
    let cursor = null;
    return async () => {
        const { epoch, updates } = await person.post('/sync', { cursors: { documents: cursor } });
        const { at = cursor.at, changed = false, accessChanged = false } = updates.documents ?? {};
        cursor = { epoch, at };
        return { changed, accessChanged };
    };
}

test('D4: only the shared folder is found, and after a revoke the device must drop it', async () => {
    const [open, closed] = [await makeFolder(ann, 'Open'), await makeFolder(ann, 'Closed')];
    const file = await ann.addFile('a.txt', 'quarterly figures', { folderId: open.id });
    const hidden = await ann.addFile('b.txt', 'quarterly salaries', { folderId: closed.id });
    const grant = await share(ann, open, bob);
    const found = async (who) =>
        (await who.list('/search?type=file&q=quarterly')).map(({ id }) => id);
    await eventually(async () => (await found(ann)).length === 2);
    const sync = deviceOf(bob);
    await sync();
    const gone = async () =>
        (await bob.post('/documents/check', { ids: [open.id, file.id, hidden.id] })).goneIds;

    assert.deepEqual(await found(bob), [file.id]);
    assert.deepEqual(await gone(), [hidden.id]);
    await ann.delete(`/folders/${open.id}/grants/${grant.id}`);
    assert.equal((await sync()).accessChanged, true);
    assert.deepEqual(await gone(), [open.id, file.id, hidden.id]);
    assert.deepEqual(await found(bob), []);
    assert.equal(await bob.status('GET', `/files/${file.id}/content`), 404);
});

test('a device hears of new versions and of trashing above it, and of nothing unseen', async () => {
    const top = await makeFolder(ann, 'Top');
    const kept = await makeFolder(ann, 'Kept', top);
    const deep = await makeFolder(ann, 'Deep', kept);
    const file = await ann.addFile('a.txt', '1', { folderId: deep.id });
    await share(ann, kept, bob);
    const [bobSync, cySync] = [deviceOf(bob), deviceOf(cy)];
    await Promise.all([bobSync(), cySync()]);
    const { revision } = await bob.get(`/folders/${kept.id}`);

    await addVersion(ann, file, '2');
    assert.deepEqual(await bobSync(), { changed: true, accessChanged: false });
    const { items } = await bob.post('/documents/check', { ids: [kept.id, file.id] });
    assert.ok(items[0].revision > revision);
    assert.equal(items[1].version, 2);

    await ann.delete(`/folders/${top.id}`);
    assert.deepEqual(await bobSync(), { changed: true, accessChanged: true });
    assert.deepEqual(await cySync(), { changed: false, accessChanged: false });
    const { admin: outsider } = await server.company();
    assert.deepEqual((await outsider.post('/documents/check', { ids: [file.id] })).items, []);
});

test("what an editor adds is the folder owner's, and an admin sees none of it", async () => {
    const folder = await makeFolder(ann, 'Drop');
    const grant = await share(ann, folder, bob, 'editor');
    const file = await bob.addFile('mine.txt', 'x', { folderId: folder.id });
    assert.deepEqual([file.ownerId, file.createdById, file.role], [ann.id, bob.id, 'editor']);
    const toCy = { role: 'viewer', userId: cy.id };
    await refused(bob.request('POST', `/files/${file.id}/grants`, toCy), 403);
    await refused(bob.request('PATCH', `/files/${file.id}`, { folderId: null }), 403);

    await ann.delete(`/folders/${folder.id}/grants/${grant.id}`);
    for (const who of [bob, admin]) assert.equal(await who.status('GET', `/files/${file.id}`), 404);
});

test('who can see this, and why, names no folder or group that the asker cannot see', async () => {
    const group = await makeGroup(ann, 'Auditors', [cy]);
    const folder = await makeFolder(ann, 'Layoffs');
    const file = await ann.addFile('list.txt', 'x', { folderId: folder.id });
    await ann.post(`/folders/${folder.id}/grants`, { role: 'editor', conversationId: group.id });
    await share(ann, file, bob);

    const reasons = (await ann.list(`/files/${file.id}/grants`)).map((reason) => [
        reason.role,
        reason.groupTitle ?? reason.userId,
        reason.from?.name,
        reason.removable,
    ]);
    assert.deepEqual(reasons, [
        ['owner', ann.id, undefined, false],
        ['editor', 'Auditors', 'Layoffs', false],
        ['viewer', bob.id, undefined, true],
    ]);
    assert.deepEqual((await ann.get(`/files/${file.id}`)).sharedWithIds, [bob.id]);

    const routes = ['', '/grants', '/path', '/activity'].map((end) => `/files/${file.id}${end}`);
    const toldBob = JSON.stringify(await Promise.all(routes.map((route) => bob.get(route))));
    for (const secret of ['Layoffs', 'Auditors', folder.id, group.id, cy.id]) {
        assert.ok(!toldBob.includes(secret), secret);
    }
    const toGroup = { role: 'viewer', conversationId: group.id };
    const own = await makeFolder(bob, 'Own');
    await refused(bob.request('POST', `/folders/${own.id}/grants`, toGroup), 404);
});

test('a move says first who gains and loses', async () => {
    const [from, to] = [await makeFolder(ann, 'From'), await makeFolder(ann, 'To')];
    const item = await makeFolder(ann, 'Item', from);
    await share(ann, from, bob);
    await share(ann, to, cy, 'editor');
    const preview = (query) => ann.get(`/folders/${item.id}/move-preview${query}`);

    assert.deepEqual(await preview(`?to=${to.id}`), {
        gains: [{ userId: cy.id, role: 'editor' }],
        losses: [{ userId: bob.id }],
        everyone: null,
        ownerChanges: false,
        yourRole: 'owner',
    });
    assert.equal((await preview('?to=company')).everyone, 'gains');
    await ann.patch(`/folders/${item.id}`, { parentId: 'company' });
    assert.deepEqual(await namesIn(cy, { place: 'company' }), ['Item']);
    assert.equal((await preview('')).everyone, 'loses');
    await ann.patch(`/folders/${item.id}`, { parentId: null });
    assert.equal(await cy.status('GET', `/folders/${item.id}`), 404);
});

test('managers make Company folders, which everyone reads until the owner says otherwise', async () => {
    const top = { name: 'Policies', parentId: 'company' };
    await refused(bob.request('POST', '/folders', top), 403);
    const folder = await ann.post('/folders', top);
    const seen = await bob.get(`/folders/${folder.id}`);
    assert.deepEqual([seen.place, seen.role, seen.parentId], ['company', 'viewer', null]);
    assert.deepEqual(await namesIn(bob, { place: 'shared' }), []);

    const [owning, everyone] = await ann.list(`/folders/${folder.id}/grants`);
    await refused(ann.request('DELETE', `/folders/${folder.id}/grants/${owning.id}`), 422);
    await ann.delete(`/folders/${folder.id}/grants/${everyone.id}`);
    assert.deepEqual(await namesIn(admin, { place: 'company' }), []);
});

test("a group's folder follows its name and members, and the last to leave takes it", async () => {
    const group = await makeGroup(ann, 'Rota', [bob]);
    const chat = `/conversations/${group.id}`;
    const file = await bob.addFile('week.txt', 'early', { folderId: group.folderId });
    await refused(ann.request('DELETE', `/folders/${group.folderId}`), 403);
    await ann.patch(chat, { title: 'Shifts' });
    await ann.post(`${chat}/members`, { userIds: [cy.id] });
    assert.deepEqual(await namesIn(cy, { place: 'groups' }), ['Shifts']);

    const sync = deviceOf(bob);
    await sync();
    await ann.delete(`${chat}/members/${bob.id}`);
    assert.equal((await sync()).accessChanged, true);
    assert.equal(await bob.status('GET', `/files/${file.id}`), 404);
    await ann.delete(`${chat}/members/${ann.id}`);
    assert.equal((await cy.get(`/files/${file.id}`)).role, 'owner');

    await makeFolder(cy, 'Shifts');
    await cy.delete(`${chat}/members/${cy.id}`);
    assert.deepEqual(await namesIn(cy), ['Shifts', 'Shifts (2)']);
    assert.equal((await cy.get(`/files/${file.id}`)).ownerId, cy.id);
});

test("an admin hands over a leaver's documents, with their shares, and it is logged", async () => {
    const file = await ann.addFile('contract.txt', 'terms');
    await share(ann, file, cy);
    const policies = await ann.post('/folders', { name: 'Policies', parentId: 'company' });
    const route = `/users/${ann.id}/handover`;
    await refused(admin.request('POST', route, { toUserId: bob.id }), 422);
    await admin.patch(`/users/${ann.id}`, { active: false });
    await refused(bob.request('POST', route, { toUserId: bob.id }), 403);

    assert.deepEqual(await admin.post(route, { toUserId: bob.id }), { itemCount: 2 });
    assert.deepEqual(await namesIn(bob), ['From Ann']);
    assert.equal((await bob.get(`/folders/${policies.id}`)).role, 'owner');
    assert.equal((await cy.get(`/files/${file.id}`)).ownerId, bob.id);
    assert.equal(String(await bytesOf(bob, file)), 'terms');
    assert.equal(await admin.status('GET', `/files/${file.id}`), 404);
    const [entry] = await admin.list('/audit');
    assert.deepEqual(
        [entry.action, entry.subjectId, entry.details.toUserId],
        ['documents.handedOver', ann.id, bob.id],
    );

    await admin.patch(`/users/${ann.id}`, { active: true });
    const { companyCode, username } = ann.credentials;
    assert.deepEqual(await namesIn(await server.signIn(companyCode, username)), []);
});

test("the last active member to leave takes the group's folder, though disabled ones remain", async () => {
    const group = await makeGroup(ann, 'Rota', [bob]);
    const file = await bob.addFile('week.txt', 'early', { folderId: group.folderId });
    await admin.patch(`/users/${bob.id}`, { active: false });
    await ann.delete(`/conversations/${group.id}/members/${ann.id}`);

    assert.deepEqual(await namesIn(ann), ['Rota']);
    await admin.patch(`/users/${bob.id}`, { active: true });
    assert.equal((await ann.get(`/files/${file.id}`)).ownerId, ann.id);
});
