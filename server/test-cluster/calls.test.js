import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../src/server.js';
import { speak } from '../test/support/caller.js';
import { eventually } from '../test/support/eventually.js';
import { startGateway } from '../test/support/gateway.js';
import { signIn } from '../test/support/person.js';
import { startTestServer } from '../test/support/server.js';

/** Ana uses one server and Ben another, and they share a conversation. */
async function startTwoServers(t) {
    const gateway = await startGateway();
    const first = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
    const second = await startServer({ ...first.settings, PORT: 0 });
    t.after(async () => {
        await second.stop();
        await first.stop();
        gateway.stop();
    });
    const [ana, { credentials }] = await (await first.company()).staff('Ana', 'Ben');
    const ben = await signIn(second.url, ...Object.values(credentials));
    const { id: conversationId } = await ana.post('/conversations', { memberIds: [ben.id] });
    return { gateway, first, second, ana, ben, conversationId };
}

test('a call is joined and heard through another server than the one that carries it', async (t) => {
    const { ana, ben, conversationId } = await startTwoServers(t);
    const [liveAna, liveBen] = [await ana.connect(), await ben.connect()];
    const { id: callId } = await liveAna.ask('call:start', { conversationId });
    await eventually(() => liveBen.heard('call:ring').length === 1);
    await liveBen.ask('call:join', { callId });

    await liveBen.ask('call:offer', { callId });
    assert.equal(
        (await liveBen.ask('call:answer', { callId, sdp: 'nonsense' })).error.code,
        'INVALID',
    );
    const [byAna, byBen] = [
        await speak(t, liveAna, callId, 'ana'),
        await speak(t, liveBen, callId, 'ben'),
    ];
    await eventually(() => byAna.heard.has('ben') && byBen.heard.has('ana'));

    await liveBen.ask('call:leave', { callId });
    await eventually(() => liveAna.heard('call:state').some(({ state }) => state === 'ended'));
    await eventually(() => byAna.hearsNobody() && byBen.hearsNobody());
    const messages = await ana.list(`/conversations/${conversationId}/messages`);
    assert.deepEqual(
        messages.map(({ kind }) => kind),
        ['call'],
    );
});

test('being in front on one server holds on the other, and ends with that server', async (t) => {
    const { gateway, first, second, ana, ben, conversationId } = await startTwoServers(t);
    const pushes = await gateway.device(ben);
    const [liveAna, liveBen] = [await ana.connect(), await ben.connect()];
    await liveBen.ask('device:foreground', { inFront: true });
    await second.context.jobs.stop();

    const { id: callId } = await liveAna.ask('call:start', { conversationId });
    await eventually(() => liveBen.heard('push:new').length === 1);
    const jobs = first.context.db
        .selectFrom('jobs')
        .select('id')
        .where('kind', '=', 'push-to-gateway');
    await eventually(async () => !(await jobs.execute()).length);
    assert.deepEqual(pushes(), []);

    await liveAna.ask('call:leave', { callId });
    await second.stop();
    await liveAna.ask('call:start', { conversationId });
    await eventually(() => pushes('call').length === 1);
});
