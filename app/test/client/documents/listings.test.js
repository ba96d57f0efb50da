import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { sorted } from '../../../src/stores/documents/locations.js';
import { moveWarning } from '../../../src/stores/documents/moveWarning.js';
import { startPhone } from '../../support/phone.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const staff = async () => (await server.company()).staff('Ana Owner', 'Ben Colleague', 'Cy Third');
const namesOf = (items) => items.map(({ name }) => name);
const listed = (phone, location) =>
    phone.workspace.documents.listings.getState().byLocation[location];

test('a long folder pages without gaps, stays whole as it changes, and is saved cut short', async (t) => {
    const [ana] = await staff();
    const { id } = await ana.post('/folders', { name: 'Archive' });
    const names = Array.from({ length: 230 }, (_, index) => `Box ${index + 1}`);
    await Promise.all(names.map((name) => ana.post('/folders', { name, parentId: id })));
    const phone = await startPhone(t, server, ana);
    const { listings } = phone.workspace.documents;

    const stopWatching = listings.watch(id);
    await listings.refresh(id);
    assert.equal(listed(phone, id).items.length, 100);
    await Promise.all([listings.loadMore(id), listings.loadMore(id)]);
    assert.deepEqual(namesOf(listed(phone, id).items), names);

    await ana.post('/folders', { name: 'Box 0', parentId: id });
    await eventually(() => assert.deepEqual(namesOf(listed(phone, id).items), ['Box 0', ...names]));

    stopWatching();
    phone.setOnline(false);
    await phone.restart();
    assert.equal(listed(phone, id).items.length, 200);
    assert.equal(listed(phone, id).isCut, true);
});

test('sorting on the device agrees with the server', async () => {
    const [ana] = await staff();
    await ana.post('/folders', { name: 'Zebra' });
    for (const [size, name] of ['b 10.txt', 'Đà.txt', 'b 2.txt', 'A.txt', 'é.txt'].entries())
        await ana.addFile(name, 'x'.repeat(size));
    const saved = await ana.list('/documents?sort=updatedAt');

    for (const sort of ['name', 'size']) {
        for (const direction of ['asc', 'desc']) {
            const expected = await ana.list(`/documents?sort=${sort}&direction=${direction}`);
            assert.deepEqual(namesOf(sorted(saved, { sort, direction })), namesOf(expected));
        }
    }
});

test('D3: one refused item does not stop the others from moving', async (t) => {
    const [ana] = await staff();
    const outer = await ana.post('/folders', { name: 'A' });
    const inner = await ana.post('/folders', { name: 'B', parentId: outer.id });
    const file = await ana.addFile('Plan.txt', 'plan');
    const { documents } = (await startPhone(t, server, ana)).workspace;

    const { done, failed } = await documents.move([outer, file], inner.id);
    assert.deepEqual(namesOf(failed.map(({ item }) => item)), ['A']);
    assert.deepEqual(namesOf(await ana.list(`/documents?folderId=${inner.id}`)), ['Plan.txt']);

    await documents.moveBack(done);
    assert.deepEqual(namesOf(await ana.list('/documents')), ['A', 'Plan.txt']);
});

test('the warning before a move names who gains and who loses', async (t) => {
    const [ana, ben, cy] = await staff();
    const [from, to, quiet] = await Promise.all(
        ['From', 'To', 'Quiet'].map((name) => ana.post('/folders', { name })),
    );
    await ana.post(`/folders/${from.id}/grants`, { role: 'viewer', userId: ben.id });
    await ana.post(`/folders/${to.id}/grants`, { role: 'editor', userId: cy.id });
    const file = await ana.addFile('Plan.txt', 'plan', { folderId: from.id });
    const { documents, people } = (await startPhone(t, server, ana)).workspace;
    const warning = async (item, location) =>
        moveWarning(
            await documents.previewMove([item], location),
            ana.id,
            (id) => people.getState().byId[id].fullName,
        );

    assert.deepEqual(await warning(file, to.id), [
        'Cy Third will gain access.',
        'Ben Colleague will lose access.',
    ]);
    assert.deepEqual(await warning(await ana.addFile('Own.txt', 'own'), quiet.id), []);
});
