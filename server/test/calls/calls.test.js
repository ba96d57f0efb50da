import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_PARTICIPANTS, RECONNECT_MS, RING_MS } from '../../../domain/calls.js';
import { now } from '../../src/infra/ids.js';
import { startServer } from '../../src/server.js';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway.js';
import { answerTo } from '../support/sdp.js';
import { startTestServer } from '../support/server.js';

let gateway, server, company, everyone;
before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url, RTC_PUBLIC_IP: '127.0.0.2' });
    company = await server.company();
    everyone = await company.staff(...'ABCDEFGHI');
});
after(async () => {
    await server.stop();
    gateway.stop();
});

/** The first of `people` rings the others, in a new conversation unless there are only two. */
async function ring(people, details) {
    const [caller, ...others] = people;
    const memberIds = others.map(({ id }) => id);
    const { id: conversationId } = await caller.post('/conversations', { memberIds, ...details });
    const lives = await Promise.all(people.map((person) => person.connect()));
    const { id: callId } = await lives[0].ask('call:start', { conversationId });
    const read = (person = others.at(-1)) => person.get(`/calls/${callId}`);
    return {
        callId,
        conversationId,
        lives,
        read,
        act: (index, event, extra) => lives[index].ask(event, { callId, ...extra }),
        reaches: (state) => eventually(async () => (await read()).state === state),
        async logged() {
            const messages = await others.at(-1).list(`/conversations/${conversationId}/messages`);
            return messages.filter(({ event }) => event?.callId === callId).map(({ body }) => body);
        },
    };
}
const trio = () => ring(everyone.slice(0, 3));
const rewrite = (id, columns) =>
    server.context.db.updateTable('calls').set(columns).where('id', '=', id).execute();
const rowOf = (id) =>
    server.context.db.selectFrom('calls').selectAll().where('id', '=', id).executeTakeFirst();

test("check 11: all members ring, and the caller's hang-up ends the call with one message", async () => {
    const [a, b, c] = everyone;
    const pushes = await gateway.device(c);
    const outsider = await everyone[3].connect();
    const { callId, lives, act, read, logged } = await trio();
    await eventually(() => lives.slice(1).every((live) => live.heard('call:ring').length === 1));
    await eventually(() => pushes('call').some(({ itemId }) => itemId === callId));

    assert.deepEqual((await act(1, 'call:join')).participantIds, [a.id, b.id]);
    await act(2, 'call:join');
    assert.deepEqual((await act(1, 'call:mute', { muted: true })).mutedIds, [b.id]);
    assert.equal((await act(1, 'call:end')).state, 'active');
    assert.deepEqual((await read()).participantIds, [a.id, c.id]);

    await Promise.all([act(0, 'call:leave'), act(0, 'call:end'), act(2, 'call:leave')]);
    await eventually(() =>
        lives.every((live) => live.heard('call:state').some(({ state }) => state === 'ended')),
    );
    assert.match((await logged()).join(), /^Call, \d+ s$/);
    assert.equal((await act(2, 'call:join')).error.code, 'CALL_ENDED');
    assert.deepEqual(
        [lives[0].heard('call:ring'), outsider.heard('call:ring'), outsider.heard('call:state')],
        [[], [], []],
    );
});

test('only members can see, start or join a call, and only its participants get audio', async () => {
    const { callId, conversationId, act } = await trio();
    for (const stranger of [everyone[3], company.admin]) {
        const live = await stranger.connect();
        for (const event of ['start', 'join', 'leave', 'end', 'mute', 'offer', 'answer']) {
            const { error } = await live.ask(`call:${event}`, {
                callId,
                conversationId,
                muted: true,
                sdp: '',
            });
            assert.equal(error.code, 'NOT_FOUND', event);
        }
        assert.equal(await stranger.status('GET', `/calls/${callId}`), 404);
        assert.deepEqual(await stranger.list('/calls'), []);
    }
    assert.equal((await act(1, 'call:offer')).error.code, 'NOT_IN_CALL');
    assert.ok((await everyone[1].list('/calls')).some(({ id }) => id === callId));
});

test('in a group where only admins post, only they start a call', async () => {
    const { conversationId, lives, act } = await ring(everyone.slice(0, 3), { adminsOnly: true });
    assert.equal((await act(1, 'call:join')).state, 'active');
    await act(0, 'call:leave');
    assert.equal((await lives[1].ask('call:start', { conversationId })).error.code, 'FORBIDDEN');
});

test('two people who call each other at once meet in one call, which either ends', async () => {
    const [a, b] = everyone;
    const { id: conversationId } = await a.post('/conversations', { memberIds: [b.id] });
    const lives = [await a.connect(), await b.connect()];
    const [first, second] = await Promise.all(
        lives.map((live) => live.ask('call:start', { conversationId })),
    );
    assert.equal(first.id, second.id);
    assert.equal((await a.get(`/calls/${first.id}`)).state, 'active');
    const callee = lives[first.startedBy === a.id ? 1 : 0];
    assert.equal((await callee.ask('call:leave', { callId: first.id })).state, 'ended');
});

test('a call is missed when all decline, when the caller gives up, and after 45 seconds', async () => {
    const [declined, abandoned, unanswered] = [await trio(), await trio(), await trio()];
    assert.equal((await declined.act(1, 'call:leave')).state, 'ringing');
    await declined.act(2, 'call:leave');
    await abandoned.act(0, 'call:leave');
    await rewrite(unanswered.callId, { startedAt: now(-RING_MS) });
    for (const call of [declined, abandoned, unanswered]) {
        await call.reaches('missed');
        assert.deepEqual(await call.logged(), ['Missed call']);
    }
});

test('all ring and eight join; a place that is given up can be taken', async () => {
    const { lives, act, read } = await ring(everyone);
    const replies = await Promise.all(
        lives.slice(1).map((_, index) => act(index + 1, 'call:join')),
    );
    assert.deepEqual(
        replies.flatMap(({ error }) => error?.code ?? []),
        ['CALL_FULL'],
    );
    await act(1 + replies.findIndex(({ error }) => !error), 'call:leave');
    await act(1 + replies.findIndex(({ error }) => error), 'call:join');
    assert.equal((await read()).participantIds.length, MAX_PARTICIPANTS);
});

test('a dropped connection takes its place back, but not after 30 seconds', async () => {
    const [a, b, c] = everyone;
    const { callId, lives, act, read } = await trio();
    for (const index of [1, 2]) {
        await act(index, 'call:join');
        lives[index].socket.close();
    }
    const resume = async (person) =>
        (await person.connect()).ask('call:join', { callId, resume: true });
    assert.deepEqual((await resume(b)).participantIds, [a.id, b.id, c.id]);

    await eventually(async () => {
        const seats = (await rowOf(callId)).seats.map((seat) =>
            seat.userId === c.id ? { ...seat, seenAt: now(-2 * RECONNECT_MS) } : seat,
        );
        if (seats.length === 3) await rewrite(callId, { seats: JSON.stringify(seats) });
        return seats.length === 2;
    });
    assert.deepEqual((await read()).participantIds, [a.id, b.id]);
    assert.equal((await resume(c)).error.code, 'NOT_IN_CALL');
});

test('joining on a second device moves the call there, and the first can no longer end it', async () => {
    const { callId, lives, act } = await trio();
    await act(1, 'call:join');
    const tablet = await (await server.signIn(...Object.values(everyone[1].credentials))).connect();
    assert.equal((await tablet.ask('call:join', { callId })).participantIds.length, 2);
    await eventually(() => lives[1].heard('call:unseated').length === 1);
    assert.equal((await act(1, 'call:offer')).error.code, 'NOT_IN_CALL');
    assert.equal((await act(1, 'call:leave')).participantIds.length, 2);
});

test('whoever is removed from the group or disabled is out of its call at once', async () => {
    const [a, b, c] = everyone;
    const leaver = await company.hire();
    const { callId, conversationId, lives, act, read } = await ring([a, b, leaver, c]);
    for (const index of [1, 2, 3]) await act(index, 'call:join');
    await a.delete(`/conversations/${conversationId}/members/${b.id}`);
    await company.admin.patch(`/users/${leaver.id}`, { active: false });

    assert.deepEqual((await read()).participantIds, [a.id, c.id]);
    await eventually(() => lives[1].heard('call:unseated').length === 1);
    assert.equal(await b.status('GET', `/calls/${callId}`), 404);
});

test('everyone is sent to one UDP port at the public address, and a bad answer is refused', async () => {
    const { act } = await trio();
    await act(1, 'call:join');
    const { sdp } = await act(0, 'call:offer');
    assert.doesNotMatch(sdp, /a=candidate/);
    assert.equal((await act(0, 'call:answer', { sdp: 'nonsense' })).error.code, 'INVALID');
    const first = await act(0, 'call:answer', { sdp: answerTo(sdp) });
    const second = await act(1, 'call:answer', { sdp: answerTo((await act(1, 'call:offer')).sdp) });
    assert.deepEqual(first, second);
    const [, RTC_PORT] = /^candidate:\S+ 1 UDP \d+ 127\.0\.0\.2 (\d+) typ host$/.exec(
        first.candidates.join(),
    );

    await assert.rejects(
        startServer({ ...server.settings, PORT: 0, RTC_PORT }),
        /cannot open RTC_PORT/,
    );
});

test('a call left open by a stop or a crash is closed, with one message', async () => {
    const [stopped, crashed] = [await trio(), await trio()];
    for (const call of [stopped, crashed]) await call.act(1, 'call:join');
    await rewrite(crashed.callId, { hostId: 'gone', hostSeenAt: now(-60_000) });
    await server.restart();
    for (const call of [stopped, crashed]) {
        assert.equal((await call.read()).state, 'ended');
        assert.equal((await call.logged()).length, 1);
    }
});
