import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
    createGroup,
    numbered,
    say,
    sayMany,
    textsOf,
    wholeHistory,
} from '../../../../server/test/support/chat.js';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startNewEpoch } from '../../../../server/src/features/sync/pull.js';
import { createClient } from '../../../src/stores/client.js';
import {
    chatOf,
    connected,
    rowOf,
    settled,
    shownTexts,
    startScene,
    stateOf,
    timelineOf,
} from '../../support/chat.js';
import { startPhone } from '../../support/phone.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const last = (phone, group) => timelineOf(phone, group).at(-1);

test('with no socket, messages go and come by REST polling', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    phone.proxy.socketsBlocked = true;
    await phone.restart();
    chatOf(phone).open(group.id);
    await chatOf(phone).send(group.id, { body: 'By REST' });
    await settled(phone);

    const answer = await say(bob, group, 'By polling');
    await bob.post(`/conversations/${group.id}/read`, { seq: answer.seq });
    await eventually(() => assert.deepEqual(shownTexts(phone, group), ['By REST', 'By polling']));
    await eventually(() => timelineOf(phone, group).at(-2).status === 'read');
    assert.equal(phone.workspace.realtime.isConnected(), false);
});

test('two tabs on one storage neither lose nor double what they queued', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    const client = createClient(phone.platform);
    await client.start();
    t.after(client.stop);
    const tab = { workspace: client.getState().workspace };
    await settled(tab);
    chatOf(tab).open(group.id);

    phone.setOnline(false);
    for (const index of numbered(5, '')) {
        await chatOf(phone).send(group.id, { body: `first${index}` });
        await chatOf(tab).send(group.id, { body: `second${index}` });
    }
    await chatOf(tab).sendFiles(group.id, [phone.platform.pick('a.txt', 'bytes')]);
    phone.setOnline(true);
    await Promise.all([phone, tab].map(settled));

    const history = await wholeHistory(bob, group);
    const texts = textsOf(history);
    for (const word of ['first', 'second']) {
        assert.deepEqual(
            texts.filter((text) => text.startsWith(word)),
            numbered(5, word),
        );
    }
    assert.equal(history.filter(({ kind }) => kind === 'file').length, 1);
    await Promise.all([phone, tab].map(settled));
    assert.deepEqual([shownTexts(phone, group), shownTexts(tab, group)], [texts, texts]);
});

test('live messages, reactions and reads need no sync, and leave other messages and rows as they were', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const quiet = await createGroup(ann, [bob]);
    const [liked] = await sayMany(bob, group, numbered(3));
    await settled(phone);
    const [earlier, quietRow] = [timelineOf(phone, group), rowOf(phone, quiet)];
    const { memberIds } = rowOf(phone, group);
    phone.proxy.fault = ({ url }) => (url === '/sync' ? { drop: true } : undefined);

    chatOf(phone).saveDraft(group.id, { text: 'typing' });
    assert.equal(timelineOf(phone, group), earlier);
    await bob.put(`/messages/${liked.id}/reaction`, { emoji: '👍', on: true });
    const { seq } = await say(bob, group, 'one more');
    await eventually(() => rowOf(phone, group).unreadCount === 4);
    await chatOf(phone).markRead(group.id, seq);
    await chatOf(phone).send(group.id, { body: 'thanks' });
    await eventually(() => !phone.workspace.outbox.getState().items.length);

    const kept = earlier.map((message, index) => timelineOf(phone, group)[index] === message);
    assert.deepEqual(kept, [true, false, true, true]);
    assert.equal(rowOf(phone, quiet), quietRow);
    assert.equal(rowOf(phone, group).memberIds, memberIds);
    assert.equal(stateOf(phone).badge, 0);
});

test('offline, edits, deletions, reactions, reads and drafts show at once and outlive a restart', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    await sayMany(ann, group, ['to edit', 'to delete']);
    await sayMany(bob, group, numbered(3));
    await settled(phone);
    phone.setOnline(false);
    const [, toEdit, toDelete, first, second] = timelineOf(phone, group);
    const chat = chatOf(phone);
    await chat.edit(toEdit, 'edited');
    await chat.remove(toDelete);
    await chat.react(first, '🎉');
    for (const { seq } of [first, second]) await chat.markRead(group.id, seq);
    chat.saveDraft(group.id, { text: 'half a thought' });
    assert.equal(phone.workspace.outbox.getState().items.length, 4);

    const shown = (device) => [
        shownTexts(device, group),
        timelineOf(device, group)[3].reactions,
        rowOf(device, group).unreadCount,
    ];
    const expected = [['edited', ...numbered(3)], [{ emoji: '🎉', userIds: [ann.id] }], 1];
    await phone.restart();
    chatOf(phone).open(group.id);
    assert.deepEqual(shown(phone), expected);
    assert.equal(stateOf(phone).drafts[group.id].text, 'half a thought');

    const laptop = await startPhone(t, server, ann);
    chatOf(laptop).open(group.id);
    phone.setOnline(true);
    await eventually(() => assert.deepEqual(shown(laptop), expected));
});

test('a waiting message can be edited or taken back, also while its file uploads', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    const chat = chatOf(phone);
    phone.setOnline(false);
    await chat.send(group.id, { body: 'tpyo' });
    await chat.edit(last(phone, group), 'typo');
    await chat.send(group.id, { body: 'regretted' });
    await chat.edit(last(phone, group), 'still regretted');
    await chat.remove(last(phone, group));
    const files = ['a.txt', 'b.txt'].map((name) => phone.platform.pick(name, name));
    await chat.sendFiles(group.id, files, { body: 'captoin' });
    await chat.remove(last(phone, group));
    await chat.edit(last(phone, group), 'caption');

    phone.setOnline(true);
    await settled(phone);
    const [, ...sent] = await wholeHistory(bob, group);
    assert.deepEqual(
        sent.map(({ body }) => body),
        ['typo', 'caption'],
    );
    assert.deepEqual(phone.workspace.outbox.getState().items, []);
});

test('a refused send says why, holds up nothing, and can be retried', async (t) => {
    const { ann, bob, phone } = await startScene(t, server);
    const locked = await createGroup(bob, [ann], { adminsOnly: true });
    await settled(phone);
    const chat = chatOf(phone);
    chat.open(locked.id);
    await assert.rejects(chat.send(locked.id, { body: 'x'.repeat(4001) }), /4,000 characters/);
    await chat.send(locked.id, { body: 'May I?' });
    await chat.changeSettings(locked.id, { pinned: true });
    await settled(phone);
    const { status, failure } = last(phone, locked);
    assert.deepEqual([status, failure.message], ['failed', 'Only admins can post in this group']);
    assert.equal(stateOf(phone).list[0].unsent.failed, true);

    await bob.patch(`/conversations/${locked.id}`, { adminsOnly: false });
    await chat.retry(last(phone, locked));
    await eventually(() => last(phone, locked).status === 'sent');
});

test('it opens at the first unread, jumps far back, and scrolls down into the latest', async (t) => {
    const { ann, bob, group } = await startScene(t, server);
    const sent = await sayMany(bob, group, numbered(400));
    await ann.post(`/conversations/${group.id}/read`, { seq: sent[199].seq });
    const phone = await startPhone(t, server, ann);
    const chat = chatOf(phone);
    const close = chat.open(group.id);

    assert.equal((await chat.showUnread(group.id)).body, 'message 201');
    await chat.markRead(group.id, sent[209].seq);
    assert.equal(rowOf(phone, group).unreadCount, 190);
    assert.equal((await chat.showMessage(group.id, sent[9].id)).body, 'message 10');
    await say(bob, group, 'message 401');
    await eventually(() => rowOf(phone, group).lastMessage.body === 'message 401');
    assert.ok(timelineOf(phone, group).length <= 50);
    while (stateOf(phone).timelines[group.id].hasNewer) await chat.loadNewer(group.id);
    assert.deepEqual(shownTexts(phone, group), numbered(401));

    close();
    assert.equal(chat.searchCache(() => true, { limit: 1000 }).length, 200);
});

test('a page or a sync that was overtaken on its way brings no old wording back', async (t) => {
    const { ann, bob, group } = await startScene(t, server);
    const sent = await sayMany(bob, group, numbered(120));
    const phone = await startPhone(t, server, ann);
    await connected(phone);
    const { http, sync } = phone.workspace;
    chatOf(phone).open(group.id);

    /** Holds back the next reply until `meanwhile` has reached the phone live. */
    function overtake(method, meanwhile) {
        const request = http[method];
        http[method] = async (...args) => {
            http[method] = request;
            const reply = await request(...args);
            const { rev } = await meanwhile();
            await eventually(() => rowOf(phone, group).head === rev);
            return reply;
        };
    }
    overtake('get', () => bob.delete(`/messages/${sent[60].id}`));
    await ann.post(`/conversations/${group.id}/read`, { seq: sent[119].seq });
    await settled(phone);
    await chatOf(phone).loadOlder(group.id);
    assert.deepEqual(shownTexts(phone, group).slice(39, 41), ['message 60', 'message 62']);

    phone.proxy.fault = ({ event }) => ({ drop: event === 'conversation:changed' });
    await ann.put(`/conversations/${group.id}/settings`, { muted: true });
    overtake('post', () => say(bob, group, 'newer than the sync'));
    await sync.pull();
    const { muted, unreadCount, lastMessage } = rowOf(phone, group);
    assert.deepEqual([muted, unreadCount, lastMessage.body], [true, 1, 'newer than the sync']);
});

test('leaving takes the conversation off the device; a restored server replaces the cache', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const left = await createGroup(bob, [ann]);
    await say(bob, left, 'confidential');
    const undone = await say(bob, group, 'after the backup');
    await settled(phone);
    await bob.delete(`/conversations/${left.id}/members/${ann.id}`);
    await eventually(() => !rowOf(phone, left));
    await phone.workspace.cache.flush();
    assert.doesNotMatch(phone.platform.dump(), /confidential/);

    phone.setOnline(false);
    await chatOf(phone).send(group.id, { body: 'queued' });
    const { db } = server.context;
    await db
        .updateTable('messages')
        .set({ body: 'restored' })
        .where('id', '=', undone.id)
        .execute();
    await startNewEpoch(db);
    phone.setOnline(true);
    await settled(phone);
    assert.deepEqual(shownTexts(phone, group), ['restored', 'queued']);
});

test('a document card is restricted until shared, follows the document, and is restricted again', async (t) => {
    const { ann, bob, phone } = await startScene(t, server);
    const { id } = await bob.addFile('Budget.txt', 'figures');
    const shows = (check) => eventually(() => check(stateOf(phone).documents[id] ?? {}) === true);
    chatOf(phone).watchDocument(id);
    await shows(({ restricted }) => restricted);

    const grant = await bob.post(`/files/${id}/grants`, { role: 'viewer', userId: ann.id });
    await shows(({ name }) => name === 'Budget.txt');
    await bob.patch(`/files/${id}`, { name: 'Budget 2.txt' });
    await shows(({ name }) => name === 'Budget 2.txt');
    await bob.delete(`/files/${id}/grants/${grant.id}`);
    await shows(({ restricted, name }) => restricted && !name);
});

test('a colleague shows as online and typing, until they send and go', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    const other = await startPhone(t, server, bob);
    await connected(other);
    await eventually(() => stateOf(phone).online[bob.id] === true);
    chatOf(other).announceTyping(group.id);
    await eventually(() => assert.deepEqual(stateOf(phone).typing, { [group.id]: [bob.id] }));
    await chatOf(other).send(group.id, { body: 'Done' });
    await eventually(() => shownTexts(phone, group).length === 1);
    assert.deepEqual(stateOf(phone).typing, {});
    other.setOnline(false);
    await eventually(() => !stateOf(phone).online[bob.id]);
});

test('only the 60 conversations used last keep their history', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    await say(bob, group, 'kept while open');
    const groups = [];
    for (const title of numbered(62)) {
        groups.push(await createGroup(bob, [ann], { title }));
        await say(bob, groups.at(-1), 'older');
        await settled(phone);
        await say(bob, groups.at(-1), 'latest');
    }
    await settled(phone);
    const held = ({ id }) => chatOf(phone).searchCache(() => true, { conversationId: id }).length;
    assert.deepEqual([groups[0], groups.at(-1)].map(held), [1, 2]);
    assert.equal(timelineOf(phone, group).length, 2);
});
