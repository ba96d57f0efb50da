import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startPhone } from '../../support/phone.js';

let server, company;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
after(() => server.stop());

const stateOf = (phone) => phone.workspace.calls.getState();
const connected = (phone) => eventually(() => phone.workspace.realtime.isConnected());
const hears = (phone) => eventually(() => stateOf(phone).current?.status === 'connected');
const isOut = (phone) =>
    eventually(() => !stateOf(phone).current && !phone.platform.callAudio.isOpen);

async function startReady(t, person, options) {
    const phone = await startPhone(t, server, person, options);
    await connected(phone);
    await phone.workspace.push.register(await phone.platform.storage.open('push').getItem('token'));
    return phone;
}

async function pair(t, calleeOptions) {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const { id: conversationId } = await ana.post('/conversations', { memberIds: [ben.id] });
    const [caller, callee] = [await startReady(t, ana), await startReady(t, ben, calleeOptions)];
    const ring = () => caller.workspace.calls.start(conversationId);
    async function talk() {
        const id = await ring();
        await callee.workspace.calls.join(id);
        await Promise.all([caller, callee].map(hears));
        return id;
    }
    return { ana, ben, caller, callee, ring, talk };
}

test('answering on one device stops the ringing on the others, whatever their clocks say', async (t) => {
    const { ben, callee, ring } = await pair(t, { clockSkewMs: 600_000 });
    const tablet = await startReady(t, ben);
    tablet.platform.setInFront(false);
    const id = await ring();
    await eventually(() => [callee, tablet].every((phone) => phone.platform.ringer.isRinging));
    await eventually(() =>
        assert.deepEqual(tablet.platform.notifier.list(), [
            { title: 'Incoming call', body: 'Ana' },
        ]),
    );

    await callee.workspace.calls.join(id);
    await eventually(() => [callee, tablet].every((phone) => !stateOf(phone).incomingId));
    assert.deepEqual(
        [callee, tablet].map((phone) => phone.platform.ringer.isRinging),
        [false, false],
    );
    assert.deepEqual(tablet.platform.notifier.list(), []);
});

test('an unanswered call leaves "Missed call" on a phone in a pocket', async (t) => {
    const { caller, callee, ring } = await pair(t);
    callee.platform.setInFront(false);
    const id = await ring();
    await eventually(() => callee.platform.notifier.list().length === 1);
    await caller.workspace.calls.leave(id);
    await eventually(() =>
        assert.deepEqual(callee.platform.notifier.list(), [{ title: 'Missed call', body: 'Ana' }]),
    );
    assert.equal(callee.platform.ringer.isRinging, false);
});

test('with calls turned off, one still shows in an open app but makes no sound', async (t) => {
    const { ben, callee, ring } = await pair(t);
    await ben.patch('/notification-settings', { types: { call: false } });
    const id = await ring();
    await eventually(() => stateOf(callee).incomingId === id);
    await callee.workspace.realtime.ask('device:foreground', { inFront: true });
    assert.equal(callee.platform.ringer.isRinging, false);
});

test('an app that starts during the ringing finds the call', async (t) => {
    const { callee, ring } = await pair(t);
    let id;
    await callee.restart(async () => (id = await ring()));
    await eventually(() => stateOf(callee).incomingId === id);
});

test('offline, or with the microphone refused, nobody is rung', async (t) => {
    const { ben, caller, ring } = await pair(t);
    caller.platform.permissions.denied.add('microphone');
    await assert.rejects(ring, { code: 'MICROPHONE_DENIED' });
    caller.platform.permissions.denied.clear();
    caller.setOnline(false);
    await assert.rejects(ring, { message: "You're offline" });
    assert.deepEqual(await ben.list('/calls'), []);
    assert.equal(caller.platform.callAudio.isOpen, false);
});

test('audio that cannot connect says so, and can be tried again', async (t) => {
    const { caller, ring } = await pair(t);
    caller.platform.callAudio.outcome = 'failed';
    await ring();
    await eventually(() => stateOf(caller).current.status === 'failed');
    caller.platform.callAudio.outcome = 'connected';
    caller.workspace.calls.retryAudio();
    await hears(caller);
});

test('a call outlasts a dropped connection, and a mute or hang-up made meanwhile is told after it', async (t) => {
    const { ben, caller, callee, talk } = await pair(t);
    const id = await talk();
    callee.setOnline(false);
    callee.workspace.calls.setMuted(true);
    callee.setOnline(true);
    await eventually(() => stateOf(caller).byId[id].mutedIds.includes(ben.id));

    callee.setOnline(false);
    await callee.workspace.calls.leave(id);
    await isOut(callee);
    callee.setOnline(true);
    await isOut(caller);
    assert.equal(stateOf(caller).byId[id].state, 'ended');
});

test('signing out, and a server restart, each end the call and free the microphones', async (t) => {
    const { caller, callee, talk } = await pair(t);
    await talk();
    await server.restart();
    await Promise.all([caller, callee].map(isOut));

    await Promise.all([caller, callee].map(connected));
    await talk();
    await callee.client.signOut();
    assert.equal(callee.platform.callAudio.isOpen, false);
    await isOut(caller);
});
