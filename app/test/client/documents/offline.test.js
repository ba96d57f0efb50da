import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startPhone } from '../../support/phone.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const staff = async () => (await server.company()).staff('Ana Owner', 'Ben Colleague');
const namesIn = (phone, location) =>
    phone.workspace.documents.listings.getState().byLocation[location]?.items.map((i) => i.name);
const keptVersions = (phone) => phone.workspace.downloads.getState().kept;
const found = async (phone, q, filters) =>
    (await phone.workspace.documents.search({ q, ...filters })).items.map(({ name }) => name);

async function allOnDevice(phone) {
    await phone.workspace.cache.flush();
    return phone.platform.dump() + Object.values(phone.platform.localFiles.dump()).join('\n');
}

async function newVersion(person, file, content) {
    const uploadId = await person.upload(content);
    return person.post(`/files/${file.id}/versions`, { uploadId, baseVersion: file.version });
}

test('D4: only the shared folder is found, and after a revoke nothing of it stays', async (t) => {
    const [ana, ben] = await staff();
    const open = await ana.post('/folders', { name: 'Tenders' });
    const closed = await ana.post('/folders', { name: 'Salaries' });
    const offer = await ana.addFile('Offer.txt', 'walnut pallets', { folderId: open.id });
    const notes = await ana.addFile('Notes.txt', 'hazel crates', { folderId: open.id });
    await ana.addFile('Payroll.txt', 'walnut bonus', { folderId: closed.id });
    const grant = await ana.post(`/folders/${open.id}/grants`, { role: 'viewer', userId: ben.id });
    await eventually(async () => (await ana.list('/search?type=file&q=walnut')).length === 2);

    const phone = await startPhone(t, server, ben);
    const { documents, downloads } = phone.workspace;
    await Promise.all(['shared', open.id].map(documents.listings.refresh));
    assert.deepEqual(await found(phone, 'walnut'), ['Offer.txt']);
    await downloads.obtain({ fileId: notes.id, version: 1, variant: 'content', file: notes });
    await documents.kept.add(offer);
    await eventually(() => keptVersions(phone)[offer.id] === 1);

    phone.setOnline(false);
    assert.deepEqual(await found(phone, 'off'), ['Offer.txt']);
    assert.deepEqual(await found(phone, 'payroll'), []);
    await phone.restart(() => ana.delete(`/folders/${open.id}/grants/${grant.id}`));
    assert.match(await allOnDevice(phone), /walnut pallets/);

    phone.setOnline(true);
    await eventually(async () =>
        assert.doesNotMatch(await allOnDevice(phone), /walnut|hazel|Offer|Notes|Tenders/),
    );
    assert.deepEqual(await found(phone, 'walnut'), []);
    phone.setOnline(false);
    assert.deepEqual(await found(phone, 'offer'), []);
});

test('a check for lost access that fails is made again', async (t) => {
    const [ana, ben] = await staff();
    const file = await ana.addFile('Secret.txt', 'quince');
    const grant = await ana.post(`/files/${file.id}/grants`, { role: 'viewer', userId: ben.id });
    const phone = await startPhone(t, server, ben);
    await phone.workspace.documents.listings.refresh('shared');
    await phone.workspace.documents.kept.add(file);
    await eventually(() => keptVersions(phone)[file.id] === 1);

    let dropped = 0;
    phone.proxy.fault = ({ url }) => url === '/documents/check' && ++dropped < 4 && { drop: true };
    await ana.delete(`/files/${file.id}/grants/${grant.id}`);
    await eventually(async () => assert.doesNotMatch(await allOnDevice(phone), /quince|Secret/));
});

test('a kept folder follows versions, additions and removals at any depth', async (t) => {
    const [ana] = await staff();
    const top = await ana.post('/folders', { name: 'Manuals' });
    const inner = await ana.post('/folders', { name: 'Forklift', parentId: top.id });
    const rules = await ana.addFile('Rules.txt', 'first wording', { folderId: inner.id });
    const leaving = await ana.addFile('Old.txt', 'obsolete', { folderId: top.id });
    const phone = await startPhone(t, server, ana);
    await phone.workspace.documents.kept.add(top);
    await eventually(() =>
        assert.deepEqual(keptVersions(phone), { [rules.id]: 1, [leaving.id]: 1 }),
    );

    await newVersion(ana, rules, 'second wording');
    const added = await ana.addFile('New.txt', 'fresh', { folderId: inner.id });
    await ana.patch(`/files/${leaving.id}`, { folderId: null });
    await eventually(() => assert.deepEqual(keptVersions(phone), { [rules.id]: 2, [added.id]: 1 }));

    phone.setOnline(false);
    await phone.restart();
    assert.deepEqual(namesIn(phone, top.id), ['Forklift']);
    assert.deepEqual(namesIn(phone, inner.id), ['New.txt', 'Rules.txt']);
    assert.deepEqual(await found(phone, 'rules', { folderId: top.id }), ['Rules.txt']);
    await phone.workspace.downloads.save(phone.workspace.documents.findSaved(rules.id));
    assert.equal(String(phone.platform.exported[0].bytes), 'second wording');

    await phone.workspace.documents.kept.remove([top.id]);
    assert.deepEqual(keptVersions(phone), {});
});

test('a file that is kept twice stays until both choices end', async (t) => {
    const [ana] = await staff();
    const folder = await ana.post('/folders', { name: 'Plans' });
    const file = await ana.addFile('Plan.txt', 'plan', { folderId: folder.id });
    const other = await ana.addFile('Map.txt', 'map', { folderId: folder.id });
    const phone = await startPhone(t, server, ana);
    const { kept } = phone.workspace.documents;
    await kept.add(folder);
    await kept.add(file);
    await eventually(() => assert.deepEqual(keptVersions(phone), { [file.id]: 1, [other.id]: 1 }));

    await kept.remove([folder.id]);
    await eventually(() => assert.deepEqual(keptVersions(phone), { [file.id]: 1 }));
});

test('a folder that is still shared no longer names the lost folder above it', async (t) => {
    const [ana, ben] = await staff();
    const top = await ana.post('/folders', { name: 'Takeover' });
    const inner = await ana.post('/folders', { name: 'Public', parentId: top.id });
    const viewer = { role: 'viewer', userId: ben.id };
    const grant = await ana.post(`/folders/${top.id}/grants`, viewer);
    await ana.post(`/folders/${inner.id}/grants`, viewer);
    const phone = await startPhone(t, server, ben);
    await phone.workspace.documents.listings.refresh(inner.id);
    assert.match(await allOnDevice(phone), /Takeover/);

    await ana.delete(`/folders/${top.id}/grants/${grant.id}`);
    await eventually(async () => assert.doesNotMatch(await allOnDevice(phone), /Takeover/));
    assert.deepEqual(namesIn(phone, inner.id), []);
});
