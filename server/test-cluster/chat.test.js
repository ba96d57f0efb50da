import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServer } from '../src/server.js';
import { createGroup, numbered, say, textsOf, wholeHistory } from '../test/support/chat.js';
import { eventually } from '../test/support/eventually.js';
import { queued, signIn } from '../test/support/person.js';
import { startTestServer } from '../test/support/server.js';

let first, second, ann, bob, annOnSecond, bobOnSecond;
before(async () => {
    first = await startTestServer();
    second = await startServer({ ...first.settings, PORT: 0 });
    const { code, staff } = await first.company();
    [ann, bob] = await staff('Ann Lee', 'Bob Ray');
    [annOnSecond, bobOnSecond] = await Promise.all(
        [ann, bob].map(({ user }) => signIn(second.url, code, user.username)),
    );
});
after(() => second.stop().then(first.stop));

test('the same sends on two servers at once are stored once, with no number used twice', async () => {
    const groups = [await createGroup(ann, [bob]), await createGroup(ann, [bob])];
    const sends = numbered(100).map((body, index) => ({
        conversationId: groups[index % 2].id,
        body,
        ...queued(),
    }));
    const [one, two] = await Promise.all([ann.connect(), annOnSecond.connect()]);
    const sendAll = (live, list) => Promise.all(list.map((send) => live.ask('message:send', send)));
    const [acks, reversed] = await Promise.all([
        sendAll(one, sends),
        sendAll(two, [...sends].reverse()),
    ]);

    assert.deepEqual(acks, reversed.reverse());
    for (const group of groups) {
        const seqs = (await wholeHistory(bob, group)).map(({ seq }) => seq);
        assert.deepEqual(seqs, numbered(51, '').map(Number));
    }
});

test('a member removed on one server cannot send on the other', async () => {
    const group = await createGroup(ann, [bob]);
    await say(bobOnSecond, group, 'before');
    await ann.delete(`/conversations/${group.id}/members/${bob.id}`);
    const route = `/conversations/${group.id}/messages`;
    assert.equal(await bobOnSecond.status('POST', route, { body: 'after' }), 404);
    assert.deepEqual(textsOf(await wholeHistory(ann, group)), ['before']);
});

test('someone is online until their last socket on any server closes', async () => {
    const [watcher, here, there] = await Promise.all(
        [ann, bob, bobOnSecond].map((person) => person.connect()),
    );
    const onlineIds = async () =>
        (await watcher.ask('presence:watch', { userIds: [bob.id] })).onlineIds;
    here.socket.disconnect();
    assert.deepEqual(await onlineIds(), [bob.id]);
    there.socket.disconnect();
    await eventually(() => watcher.heard('presence:changed').at(-1).online === false);
    assert.deepEqual(await onlineIds(), []);
});
