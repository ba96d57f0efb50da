import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fullTextIndex } from '../../src/features/search/fullText.js';
import { createGroup, numbered, say, sayMany } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';

let server, mai, tom;
before(async () => {
    server = await startTestServer();
    [mai, tom] = await (await server.company()).staff('Mai', 'Tom');
});
after(() => server.stop());

const search = (person, type, q, more) =>
    person.get(`/search?${new URLSearchParams({ type, q, ...more })}`);
const idsFound = async (...args) => (await search(...args)).items.map(({ id }) => id);
const finds = (expected, ...args) =>
    eventually(async () =>
        assert.deepEqual(
            await idsFound(...args),
            expected.map(({ id }) => id),
        ),
    );
const marks = ({ snippet, highlights }) =>
    highlights.map((range) => snippet.slice(...range).normalize('NFC'));

test('C11: NFC and NFD are both found without accents, with the right letters marked', async () => {
    const group = await createGroup(mai, [tom]);
    const stored = { message: [], file: [] };
    for (const form of ['NFC', 'NFD']) {
        const text = 'Hợp đồng Đà Nẵng'.normalize(form);
        stored.message.unshift(await say(mai, group, text));
        stored.file.unshift(await mai.addFile(`${form}.txt`, text));
    }
    for (const [type, items] of Object.entries(stored)) {
        await finds(items, mai, type, 'hop dong da nang');
        for (const hit of (await search(mai, type, 'hop dong da nang')).items) {
            assert.deepEqual(marks(hit), ['Hợp', 'đồng', 'Đà', 'Nẵng']);
        }
    }
});

test('words are found by their start or inside unspaced text, and never read as syntax', async () => {
    const text = 'Internationalisation 请签署房屋租赁合同书 สัญญาเช่าบ้าน not near';
    const message = await say(mai, await createGroup(mai, [tom]), text);
    const file = await mai.addFile('mixed.txt', text);
    for (const [type, item] of Object.entries({ message, file })) {
        for (const q of [
            'internationalis',
            '书',
            '房屋租赁合同',
            'เช่า',
            '"NOT" (NEAR*',
            "near':*&\\",
        ]) {
            await finds([item], mai, type, q);
        }
        for (const q of ['national', '租合', 'near OR missing', '*', '', '%_']) {
            assert.deepEqual(await idsFound(mai, type, q), [], q);
        }
    }
});

test('messages follow edits, deletions, the history limit and leaving', async () => {
    const group = await createGroup(mai, [tom]);
    const route = `/conversations/${group.id}/members`;
    await mai.delete(`${route}/${tom.id}`);
    const early = await say(mai, group, 'walrus early');
    await mai.post(route, { userIds: [tom.id] });
    const late = await say(mai, group, 'walrus late');
    await finds([late, early], mai, 'message', 'walrus');
    const page = await search(tom, 'message', 'walrus', { limit: 1 });
    assert.deepEqual([page.items[0].id, page.nextCursor], [late.id, null]);

    await mai.patch(`/messages/${late.id}`, { body: 'narwhal' });
    await mai.delete(`/messages/${early.id}`);
    assert.deepEqual(await idsFound(mai, 'message', 'walrus'), []);
    await finds([late], tom, 'message', 'narwhal');
    await mai.delete(`${route}/${tom.id}`);
    assert.deepEqual(await idsFound(tom, 'message', 'narwhal'), []);
    assert.equal(
        await tom.status('GET', `/search?type=message&q=a&conversationId=${group.id}`),
        404,
    );
});

test('one conversation pages newest first, also after a restart straight after sending', async () => {
    const group = await createGroup(mai, [tom]);
    await say(mai, await createGroup(mai, [tom]), 'pelican elsewhere');
    const sent = (await sayMany(mai, group, numbered(25, 'pelican'))).reverse();
    await server.restart();
    await finds(sent, tom, 'message', 'pelican', { conversationId: group.id });
    const ids = [];
    for (let cursor = '0'; cursor;) {
        const page = await search(tom, 'message', 'peli', {
            conversationId: group.id,
            limit: 10,
            cursor,
        });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
    }
    assert.deepEqual(
        ids,
        sent.map(({ id }) => id),
    );
});

test('files: names come first, and filters, grants, versions and the trash all apply', async () => {
    const folder = await mai.post('/folders', { name: 'Leases' });
    const inner = await mai.post('/folders', { name: 'Old', parentId: folder.id });
    const named = await mai.addFile('otter_plan.bin', 'x');
    const sheet = await mai.addFile('a.csv', `${'x,y\n'.repeat(3000)}otter,7`, {
        folderId: inner.id,
    });
    await mai.addFile('otter.txt', 'otter', { purpose: 'chat' });
    await finds([named, sheet], mai, 'file', 'otter');
    const { nextCursor: cursor } = await search(mai, 'file', 'otter', { limit: 1 });
    assert.deepEqual(marks((await search(mai, 'file', 'otter', { cursor })).items[0]), ['otter']);
    await finds([sheet], mai, 'file', 'otter', { kind: 'sheet' });
    await finds([sheet], mai, 'file', 'otter', { folderId: folder.id });

    assert.deepEqual(await idsFound(tom, 'file', 'otter'), []);
    await mai.post(`/folders/${folder.id}/grants`, { role: 'viewer', userId: tom.id });
    await finds([sheet], tom, 'file', 'otter');
    await mai.post(`/files/${sheet.id}/versions`, {
        uploadId: await mai.upload('badger'),
        baseVersion: 1,
    });
    assert.deepEqual(await idsFound(tom, 'file', 'otter'), []);
    await mai.patch(`/files/${sheet.id}`, { name: 'stoat.csv' });
    await finds([sheet], tom, 'file', 'badger stoat');
    await mai.delete(`/files/${sheet.id}`);
    assert.deepEqual(await idsFound(mai, 'file', 'badger'), []);
    await mai.delete(`/files/${sheet.id}/permanent`);
});

test("a newcomer's search passes over hidden history, and misses nothing on either side", async () => {
    const [elsewhere, group] = [await createGroup(mai, [tom]), await createGroup(mai, [tom])];
    const route = `/conversations/${group.id}/members`;
    const oldest = await say(mai, elsewhere, 'puffin');
    await mai.delete(`${route}/${tom.id}`);
    await sayMany(mai, group, numbered(200, 'puffin'));
    await mai.post(route, { userIds: [tom.id] });
    const sent = (await sayMany(mai, group, numbered(6, 'puffin'))).reverse();
    await finds([...sent, oldest], tom, 'message', 'puffin', { limit: 10 });
});

test('a file is found in the folder that it was moved to, and when shared alone', async () => {
    const folder = await mai.post('/folders', { name: 'Common' });
    const [moved, alone] = [
        await mai.addFile('gannet.bin', 'x'),
        await mai.addFile('tern.bin', 'x'),
    ];
    const share = { role: 'viewer', userId: tom.id };
    await mai.post(`/folders/${folder.id}/grants`, share);
    await mai.post(`/files/${alone.id}/grants`, share);
    await finds([alone], tom, 'file', 'tern');
    await eventually(async () => (await mai.get(`/files/${moved.id}`)).processing !== 'pending');
    await mai.patch(`/files/${moved.id}`, { folderId: folder.id });
    await finds([moved], tom, 'file', 'gannet');
});

test('a copied database rebuilds its index', async () => {
    const message = await say(mai, await createGroup(mai, [tom]), 'heron');
    const file = await mai.addFile('bird.txt', 'heron');
    await finds([message], mai, 'message', 'heron');
    await finds([file], mai, 'file', 'heron');
    const { db, hooks } = server.context;
    await fullTextIndex('searchIndexMessages').remove(db, [message.id]);
    await fullTextIndex('searchIndexFiles').remove(db, [file.id]);
    assert.deepEqual(await idsFound(mai, 'file', 'heron'), []);
    await hooks.run('database:copied', db);
    await finds([message], mai, 'message', 'heron');
    await finds([file], mai, 'file', 'heron');
});
