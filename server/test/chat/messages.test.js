import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
    createGroup,
    numbered,
    openDirect,
    say,
    sayMany,
    summaryOf,
    textsOf,
    wholeHistory,
} from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';

let server, company, ann, bob, cyd;
before(async () => {
    server = await startTestServer();
    company = await server.company();
    [ann, bob, cyd] = await company.staff('Ann Lee', 'Bob Đặng', 'Cyd Roe');
});
after(() => server.stop());

const post = (person, { id }, body) =>
    person.request('POST', `/conversations/${id}/messages`, body);

test('sends that arrive together keep their order, and a repeated key among them is stored once', async () => {
    const group = await createGroup(ann, [bob]);
    const [live, listener] = await Promise.all([ann.connect(), bob.connect()]);
    const sends = numbered(40).map((body) => ({ conversationId: group.id, body, ...queued() }));
    const acks = await Promise.all(
        sends.flatMap((send) => [live.ask('message:send', send), live.ask('message:send', send)]),
    );

    assert.equal(new Set(acks.map(({ id }) => id)).size, 40);
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), numbered(40));
    await eventually(() => assert.deepEqual(textsOf(listener.heard('message:new')), numbered(40)));
    const stored = (await wholeHistory(bob, group)).filter(({ kind }) => kind === 'text');
    assert.deepEqual(listener.heard('message:new'), stored);
});

test('a refused send does not disturb the others of its batch, and its key can be used again', async () => {
    const [group, foreign] = [await createGroup(ann, [bob]), await createGroup(bob, [cyd])];
    const live = await ann.connect();
    const refused = { conversationId: foreign.id, body: 'let me in', ...queued() };
    const acks = await Promise.all(
        [
            { conversationId: group.id, body: 'one' },
            refused,
            { conversationId: group.id, body: 'two' },
        ].map((send) => live.ask('message:send', send)),
    );
    assert.deepEqual(
        acks.map(({ status, error }) => status ?? error.code),
        ['sent', 'NOT_FOUND', 'sent'],
    );
    await bob.post(`/conversations/${foreign.id}/members`, { userIds: [ann.id] });
    assert.equal((await live.ask('message:send', refused)).status, 'sent');
});

test('keys belong to one person, and a repeat gives the message as it now stands or 404', async () => {
    const group = await createGroup(ann, [bob]);
    const stamp = queued();
    const first = await say(bob, group, 'from Bob', stamp);
    assert.notEqual((await say(ann, group, 'from Ann', stamp)).id, first.id);

    await bob.patch(`/messages/${first.id}`, { body: 'corrected' });
    assert.equal((await say(bob, group, 'from Bob', stamp)).body, 'corrected');
    await bob.delete(`/conversations/${group.id}/members/${bob.id}`);
    assert.equal((await post(bob, group, { body: 'from Bob', ...stamp })).status, 404);
});

test('4,000 characters are counted after NFC and kept whole; bad input is refused clearly', async () => {
    const chat = await openDirect(ann, bob);
    assert.equal((await say(ann, chat, 'e\u0301'.repeat(4000))).body, 'é'.repeat(4000));
    assert.equal((await say(ann, chat, '😀'.repeat(4000))).body.length, 8000);
    const halved = await say(ann, chat, 'half \ud83d');
    assert.deepEqual(await ann.get(`/messages/${halved.id}`), halved);

    const tooLong = await post(ann, chat, { body: 'x'.repeat(4001) });
    assert.equal(tooLong.json.error.message, 'A message can have at most 4,000 characters');
    const bad = [
        { body: '  ' },
        { body: 7 },
        { body: 'a\0' },
        { kind: 'file' },
        { kind: 'system' },
    ];
    for (const body of bad) assert.equal((await post(ann, chat, body)).status, 400);
});

test('history pages backwards, forwards and around a message', async () => {
    const chat = await openDirect(ann, cyd);
    await sayMany(ann, chat, numbered(30));
    const page = (query) => cyd.get(`/conversations/${chat.id}/messages?${query}`);
    const shape = ({ items, hasOlder, hasNewer }) => [
        items.map(({ seq }) => seq),
        hasOlder,
        hasNewer,
    ];

    const newest = await page('limit=3');
    assert.deepEqual(shape(newest), [[28, 29, 30], true, false]);
    const next = await page(`limit=3&cursor=${newest.nextCursor}`);
    assert.deepEqual(shape(next), [[25, 26, 27], true, true]);
    assert.deepEqual(shape(await page('limit=3&before=3')), [[1, 2], false, true]);
    assert.deepEqual(shape(await page('limit=3&after=27')), [[28, 29, 30], true, false]);
    assert.deepEqual(shape(await page('limit=4&around=10')), [[8, 9, 10, 11], true, true]);
    assert.equal((await page('after=30')).nextCursor, null);
    assert.equal(await cyd.status('GET', `/conversations/${chat.id}/messages?cursor=x`), 400);
});

test('edited and deleted wording leaves quotes, the preview and pins', async () => {
    const group = await createGroup(ann, [bob]);
    const original = await say(bob, group, 'first wording');
    await say(ann, group, 'a reply', { replyToId: original.id });
    await ann.put(`/messages/${original.id}/pin`, { pinned: true });
    const everything = async () =>
        JSON.stringify([await wholeHistory(ann, group), await summaryOf(ann, group)]);

    assert.equal(await ann.status('PATCH', `/messages/${original.id}`, { body: 'mine' }), 403);
    await bob.patch(`/messages/${original.id}`, { body: 'second wording' });
    assert.equal((await summaryOf(ann, group)).lastMessage.quote.body, 'second wording');
    assert.doesNotMatch(await everything(), /first wording/);

    await ann.delete(`/messages/${original.id}`);
    assert.doesNotMatch(await everything(), /wording/);
    const { pinnedMessages, unreadCount } = await summaryOf(ann, group);
    assert.deepEqual([pinnedMessages, unreadCount], [[], 0]);
    assert.equal(await bob.status('PATCH', `/messages/${original.id}`, { body: 'back' }), 409);
    assert.equal(await bob.status('DELETE', `/messages/${(await say(ann, group, 'x')).id}`), 403);
});

test('a late repeat of an edit or a reaction does not undo a later one', async () => {
    const group = await createGroup(ann, [bob]);
    const { id } = await say(ann, group, 'v1');
    const edit = { body: 'v2', ...queued() };
    const like = { emoji: '👍', on: true, ...queued() };
    await ann.patch(`/messages/${id}`, edit);
    await ann.patch(`/messages/${id}`, { body: 'v3', ...queued() });
    await bob.put(`/messages/${id}/reaction`, like);
    await ann.put(`/messages/${id}/reaction`, { emoji: '👍', on: true });
    await bob.put(`/messages/${id}/reaction`, { emoji: '👍', on: false, ...queued() });

    await ann.patch(`/messages/${id}`, edit);
    const { body, reactions } = await bob.put(`/messages/${id}/reaction`, like);
    assert.deepEqual([body, reactions], ['v3', [{ emoji: '👍', userIds: [ann.id] }]]);
    assert.equal(
        await bob.status('PUT', `/messages/${id}/reaction`, { emoji: 'ok', on: true }),
        400,
    );
});

test('a reply cannot quote a message of another conversation', async () => {
    const [group, other] = [await createGroup(ann, [bob]), await createGroup(ann, [cyd])];
    const secret = await say(ann, other, 'not for Bob');
    assert.equal((await post(ann, group, { body: 'see', replyToId: secret.id })).status, 404);
});

test('mentions are of members only, are counted while unread, and follow edits', async () => {
    const group = await createGroup(ann, [bob]);
    const counts = async () => {
        const { unreadCount, mentionCount, namedCount } = await summaryOf(bob, group);
        return [unreadCount, mentionCount, namedCount];
    };
    const named = await say(ann, group, '@bob đặng, ask @Cyd Roe');
    assert.deepEqual(named.mentionIds, [bob.id]);
    await say(ann, group, 'Lunch, @all!');
    await say(ann, group, '@Bob Đặng said so', { forwarded: true });
    assert.deepEqual(await counts(), [3, 2, 1]);
    await ann.patch(`/messages/${named.id}`, { body: 'never mind' });
    assert.deepEqual(await counts(), [3, 1, 0]);
    assert.equal((await say(ann, await openDirect(ann, bob), '@all')).mentionsAll, false);
});

test('what a crash left in the backlog is handed over, again after a failure, and once', async (t) => {
    const own = await startTestServer({ LOG_LEVEL: 'silent' });
    t.after(() => own.stop());
    const { db, hooks } = own.context;
    const { admin, hire } = await own.company();
    const sent = await say(admin, await createGroup(admin, [await hire()]), 'left behind');

    const attempts = [];
    hooks.add('messages:revised', (_, rows) => {
        if (attempts.push(textsOf(rows)) === 1) throw new Error('not yet');
    });
    const entry = { change: 'revised', id: sent.id, messageIds: JSON.stringify([sent.id]) };
    await db.insertInto('messageBacklog').values(entry).execute();

    const backlog = db.selectFrom('messageBacklog').selectAll();
    await eventually(async () => !(await backlog.executeTakeFirst()));
    assert.deepEqual(attempts, [['left behind'], ['left behind']]);
});
