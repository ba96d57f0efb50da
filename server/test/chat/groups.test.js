import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createGroup, openDirect, say, summaryOf, textsOf, wholeHistory } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';

let server, company, ann, bob, cyd;
before(async () => {
    server = await startTestServer();
    company = await server.company();
    [ann, bob, cyd] = await company.staff('Ann Lee', 'Bob Ray', 'Cyd Roe');
});
after(() => server.stop());

const members = ({ id }, member) => `/conversations/${id}/members${member ? `/${member.id}` : ''}`;
const add = (admin, group, person) => admin.post(members(group), { userIds: [person.id] });
const tryToSay = (person, { id }) =>
    person.status('POST', `/conversations/${id}/messages`, { body: 'Hello' });
const setActive = (person, active) => company.admin.patch(`/users/${person.id}`, { active });

test('two people who start a chat at once get the same one', async () => {
    const opened = await Promise.all(
        [1, 2, 3].flatMap(() => [openDirect(ann, bob), openDirect(bob, ann)]),
    );
    assert.equal(new Set(opened.map(({ id }) => id)).size, 1);
    assert.equal(await ann.status('POST', members(opened[0]), { userIds: [cyd.id] }), 422);
    assert.equal(await ann.status('DELETE', members(opened[0], ann)), 422);
    assert.equal(await ann.status('POST', '/conversations', { memberIds: [ann.id] }), 422);
});

test('a repeated request makes one group, named after its members if it has no name', async () => {
    const details = { memberIds: [bob.id, cyd.id], ...queued() };
    const group = await ann.post('/conversations', details);
    assert.equal((await ann.post('/conversations', details)).id, group.id);
    assert.equal(group.title, 'Ann Lee, Bob Ray and Cyd Roe');
    assert.ok(group.folderId);
});

test('a direct chat is read-only while the other person is disabled', async () => {
    const leaver = await company.hire();
    const chat = await openDirect(ann, leaver);
    const unread = await say(ann, chat, 'Goodbye');
    await setActive(leaver, false);
    assert.equal(await tryToSay(ann, chat), 403);
    assert.equal((await openDirect(ann, leaver)).id, chat.id);
    assert.equal((await ann.get(`/messages/${unread.id}`)).status, 'sent');
    await setActive(leaver, true);
    assert.equal(await tryToSay(ann, chat), 200);
});

test('only admins change a group, and each change is a line that is never unread', async () => {
    const group = await createGroup(ann, [bob]);
    assert.equal(await bob.status('PATCH', `/conversations/${group.id}`, { title: 'Mine' }), 403);
    assert.equal(await bob.status('POST', members(group), { userIds: [cyd.id] }), 403);
    assert.equal(await bob.status('DELETE', members(group, ann)), 403);
    assert.equal(await bob.status('PATCH', members(group, bob), { isAdmin: true }), 403);
    assert.equal(await ann.status('PATCH', members(group, ann), { isAdmin: false }), 409);

    await ann.patch(`/conversations/${group.id}`, { title: 'News', adminsOnly: true });
    const announcement = await say(ann, group, 'Read only');
    assert.equal(await tryToSay(bob, group), 403);
    assert.equal(
        await bob.status('PUT', `/messages/${announcement.id}/pin`, { pinned: true }),
        403,
    );
    await bob.put(`/messages/${announcement.id}/reaction`, { emoji: '👍', on: true });
    await ann.patch(members(group, bob), { isAdmin: true });
    assert.equal(await tryToSay(bob, group), 200);

    const lines = (await wholeHistory(bob, group)).flatMap(({ event }) => event?.type ?? []);
    assert.deepEqual(lines, ['created', 'title', 'adminsOnly', 'promoted']);
    assert.equal((await summaryOf(bob, group)).unreadCount, 1);
});

test('the longest-standing member takes over from a last admin who leaves or is disabled', async () => {
    const dan = await company.hire();
    const group = await createGroup(ann, [dan]);
    await add(ann, group, cyd);
    await add(ann, group, bob);
    await ann.delete(members(group, ann));
    assert.deepEqual((await summaryOf(bob, group)).adminIds, [dan.id]);
    await setActive(dan, false);
    assert.deepEqual((await summaryOf(bob, group)).adminIds, [dan.id, cyd.id]);
});

test('a newcomer gets nothing from before joining: not by history, quote, pin, event, sync or file', async () => {
    const group = await createGroup(ann, [bob]);
    const file = await ann.addFile('earlier.txt', 'earlier', { purpose: 'chat' });
    const old = await say(ann, group, 'earlier', { kind: 'file', attachmentId: file.id });
    await ann.put(`/messages/${old.id}/pin`, { pinned: true });
    await add(ann, group, cyd);
    const [live, veteran] = await Promise.all([cyd.connect(), bob.connect()]);
    await ann.patch(`/messages/${old.id}`, { body: 'earlier still' });
    await say(bob, group, 'About that', { replyToId: old.id });
    await eventually(() => [live, veteran].every(({ heard }) => heard('message:new').length));

    assert.equal(veteran.heard('message:new')[0].quote.body, 'earlier still');
    const seen = [
        await wholeHistory(cyd, group),
        await summaryOf(cyd, group),
        await cyd.get(`/conversations/${group.id}/media?kind=file`),
        await cyd.post('/sync', { cursors: { chat: null } }),
        live.heard('message:new'),
        live.heard('message:changed'),
    ];
    assert.doesNotMatch(JSON.stringify(seen), /earlier/);
    for (const route of [`/messages/${old.id}`, `/files/${file.id}/content`]) {
        assert.equal(await cyd.status('GET', route), 404);
    }
    const reply = { body: 'What?', replyToId: old.id };
    assert.equal(await cyd.status('POST', `/conversations/${group.id}/messages`, reply), 404);
});

test('visible history is readable by a newcomer, but not unread', async () => {
    const group = await createGroup(ann, [bob], { historyVisible: true });
    await say(ann, group, 'House rules');
    await add(ann, group, cyd);
    assert.deepEqual(textsOf(await wholeHistory(cyd, group)), ['House rules']);
    assert.equal((await summaryOf(cyd, group)).unreadCount, 0);
});

test('a removed member hears and reads no more, and sees only what follows a return', async () => {
    const group = await createGroup(ann, [bob]);
    const own = await say(bob, group, 'before');
    const live = await bob.connect();
    await ann.delete(members(group, bob));
    await say(ann, group, 'meanwhile');
    assert.equal(await bob.status('DELETE', `/messages/${own.id}`), 404);
    const typing = await live.ask('conversation:typing', { conversationId: group.id });
    assert.equal(typing.error.code, 'NOT_FOUND');

    await add(ann, group, bob);
    await say(ann, group, 'after');
    await eventually(() => assert.deepEqual(textsOf(live.heard('message:new')), ['after']));
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), ['after']);
});

test('the list pages through every conversation, latest first', async () => {
    const eve = await company.hire();
    const groups = [];
    for (const title of ['a', 'b', 'c']) groups.push(await createGroup(eve, [ann], { title }));
    await say(ann, groups[0], 'Up again');
    const first = await eve.get('/conversations?limit=2');
    const rest = await eve.get(`/conversations?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(
        [...first.items, ...rest.items].map(({ title }) => title),
        ['a', 'c', 'b'],
    );
    assert.equal(first.items[0].lastMessage.body, 'Up again');
});
