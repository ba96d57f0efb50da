import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MAX_FOLDER_DEPTH } from '../../../domain/limits.js';
import { startTestServer } from '../support/server.js';
import { addVersion, bytesOf, makeFolder, namesIn, refused, share } from './support.js';

let server, company, ann;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
beforeEach(async () => (ann = await company.hire()));
after(() => server.stop());

test('D1: a name clashes whatever its case, and a rename by case alone works', async () => {
    const plan = await ann.addFile('Plan.pdf', 'first');
    const second = { uploadId: await ann.upload('second'), name: 'plan.pdf' };
    await refused(ann.request('POST', '/files', second), 409, 'NAME_TAKEN');
    await refused(ann.request('POST', '/folders', { name: 'PLAN.PDF' }), 409, 'NAME_TAKEN');

    const { existing, freeName } = await ann.get('/documents/name?name=plan.pdf');
    assert.deepEqual([existing.id, freeName], [plan.id, 'plan (2).pdf']);
    assert.equal((await ann.post('/files', { ...second, onClash: 'keepBoth' })).name, freeName);

    const third = await ann.addFile('notes.txt', 'third');
    assert.equal((await ann.patch(`/files/${third.id}`, { name: 'NOTES.txt' })).name, 'NOTES.txt');
    await refused(ann.request('PATCH', `/files/${third.id}`, { name: 'PLAN.pdf' }), 409);
    assert.equal(String(await bytesOf(ann, plan)), 'first');
});

test('namesakes sent at once never overwrite each other', async () => {
    const send = (text) => ann.addFile('same.txt', text, { onClash: 'keepBoth' });
    await Promise.all(['a', 'b', 'c'].map(send));
    assert.deepEqual(await namesIn(ann), ['same (2).txt', 'same (3).txt', 'same.txt']);
});

test('D3: a folder cannot move into itself, even by two moves at once', async () => {
    const a = await makeFolder(ann, 'A');
    const b = await makeFolder(ann, 'B', a);
    const move = (item, to) => ann.request('PATCH', `/folders/${item.id}`, { parentId: to.id });
    await refused(move(a, b), 422, 'INVALID');
    await refused(move(a, a), 422, 'INVALID');
    assert.deepEqual((await ann.get(`/folders/${b.id}`)).path, [{ id: a.id, name: 'A' }]);

    const c = await makeFolder(ann, 'C');
    const replies = await Promise.all([move(a, c), move(c, a)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
    assert.equal((await namesIn(ann)).length, 1);
});

test('a move onto a namesake is refused, unless both are to be kept', async () => {
    const folder = await makeFolder(ann, 'Inbox');
    await ann.addFile('a.txt', '1', { folderId: folder.id });
    const route = `/files/${(await ann.addFile('A.txt', '2')).id}`;
    await refused(ann.request('PATCH', route, { folderId: folder.id }), 409, 'NAME_TAKEN');
    const moved = await ann.patch(route, { folderId: folder.id, onClash: 'keepBoth' });
    assert.deepEqual([moved.name, moved.folderId], ['A (2).txt', folder.id]);
    assert.equal((await ann.patch(route, { folderId: null })).folderId, null);
});

test('making, moving and copying all stop at 32 levels', async () => {
    const chain = [];
    while (chain.length < MAX_FOLDER_DEPTH) chain.push(await makeFolder(ann, 'x', chain.at(-1)));
    const at = (index) => ({ parentId: chain.at(index).id });
    await refused(ann.request('POST', '/folders', { name: 'x', ...at(-1) }), 422);
    await ann.addFile('deep.txt', 'fits', { folderId: chain.at(-1).id });

    const pair = await makeFolder(ann, 'pair');
    await makeFolder(ann, 'inner', pair);
    await refused(ann.request('PATCH', `/folders/${pair.id}`, at(-2)), 422);
    await refused(ann.request('POST', `/folders/${pair.id}/copy`, at(-2)), 422);
    await ann.patch(`/folders/${pair.id}`, at(-3));
});

test('every order pages with folders first, and neither repeats nor skips', async () => {
    for (const name of ['b', 'A']) await makeFolder(ann, name);
    const sizes = { 'page 10': 1, Étude: 3, 'Page 2': 2 };
    for (const [name, size] of Object.entries(sizes)) await ann.addFile(name, 'x'.repeat(size));
    const orders = {
        'sort=name': ['A', 'b', 'Étude', 'Page 2', 'page 10'],
        'sort=name&direction=desc': ['b', 'A', 'page 10', 'Page 2', 'Étude'],
        'sort=size&direction=desc': ['A', 'b', 'Étude', 'Page 2', 'page 10'],
        'sort=updatedAt': ['b', 'A', 'page 10', 'Étude', 'Page 2'],
    };
    for (const [order, expected] of Object.entries(orders)) {
        for (const limit of [1, 2, 3, 5]) {
            const pages = [await ann.get(`/documents?${order}&limit=${limit}`)];
            for (let cursor; (cursor = pages.at(-1).nextCursor);) {
                pages.push(await ann.get(`/documents?${order}&limit=${limit}&cursor=${cursor}`));
            }
            const names = pages.flatMap(({ items }) => items.map(({ name }) => name));
            assert.deepEqual(names, expected, `${order}, ${limit} a page`);
            assert.equal(pages.length, Math.ceil(expected.length / limit));
        }
    }
    for (const cursor of ['made-up', 'file.made-up']) {
        await refused(ann.request('GET', `/documents?cursor=${cursor}`), 422);
    }
});

test('a copy has the current versions, and none of the shares or trash', async () => {
    const bob = await company.hire();
    const top = await makeFolder(ann, 'Kit');
    const inner = await makeFolder(ann, 'Forms', top);
    await addVersion(ann, await ann.addFile('form.txt', 'old', { folderId: inner.id }), 'new');
    await ann.delete(`/folders/${(await makeFolder(ann, 'Binned', top)).id}`);
    await share(ann, top, bob);

    const copy = await ann.post(`/folders/${top.id}/copy`);
    assert.deepEqual([copy.name, copy.isShared, copy.itemCount], ['Kit (2)', false, 1]);
    const [form] = await ann.list(`/folders/${copy.id}/files`);
    assert.deepEqual([form.version, String(await bytesOf(ann, form))], [1, 'new']);
    const path = await ann.list(`/files/${form.id}/path`);
    assert.deepEqual(
        path.map(({ name }) => name),
        ['Kit (2)', 'Forms'],
    );
    assert.equal(await bob.status('GET', `/files/${form.id}`), 404);
    await refused(ann.request('POST', `/folders/${top.id}/copy`, { parentId: inner.id }), 422);
});

test('Recent and Starred are per person, and forget what is out of reach', async () => {
    const bob = await company.hire();
    const first = await ann.addFile('first.txt', '1');
    await ann.addFile('second.txt', '2');
    const grant = await share(ann, first, bob);
    await bytesOf(bob, first);
    assert.equal((await bob.put(`/files/${first.id}/star`, { starred: true })).starred, true);
    const places = (who) =>
        Promise.all(['recent', 'starred'].map((place) => namesIn(who, { place })));

    assert.deepEqual(await places(ann), [['second.txt', 'first.txt'], []]);
    assert.deepEqual(await places(bob), [['first.txt'], ['first.txt']]);
    await ann.delete(`/files/${first.id}/grants/${grant.id}`);
    assert.deepEqual(await places(bob), [[], []]);
});
