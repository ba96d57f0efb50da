import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { RING_MS } from '../../../domain/calls.js';
import { queuePush } from '../../src/features/push/queue.js';
import { inTransaction } from '../../src/infra/database/transaction.js';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway.js';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';

let gateway, server, company;
before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
    company = await server.company();
});
after(async () => {
    await server.stop();
    gateway.stop();
});

const queue = (person, itemId, type = 'task_assigned') =>
    inTransaction(server.context.db, (tx) =>
        queuePush(server.context, tx, { userIds: [person.id], type, itemId }),
    );
const waitingJobs = () =>
    server.context.db
        .selectFrom('jobs')
        .selectAll()
        .where('kind', '=', 'push-to-gateway')
        .execute();
const drained = () => eventually(async () => !(await waitingJobs()).length);
const send = (...args) => queue(...args).then(drained);
const itemsOf = (pushes) => pushes().map(({ itemId }) => itemId);
const secondSignIn = ({ credentials }) => server.signIn(...Object.values(credentials));

/** Runs `work` once the gateway has refused a push to `person`, and then lets the retry through. */
async function duringOutage(person, type, work) {
    Object.assign(gateway, { status: 503, refusals: 0 });
    await queue(person, 'held up', type);
    await eventually(() => gateway.refusals > 0);
    await work();
    gateway.status = 200;
    await drained();
}

test('the gateway learns the type and id of a message, and nothing of what it says', async () => {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const [own, pushes] = [await gateway.device(ana), await gateway.device(ben, 'token-of-ben')];
    const { id } = await ana.post('/conversations', { memberIds: [ben.id] });
    await ana.post(`/conversations/${id}/messages`, { kind: 'text', body: 'Salary review' });

    await eventually(() => pushes().length > 0);
    assert.deepEqual(pushes(), [
        { pushToken: 'token-of-ben', platform: 'android', type: 'message', itemId: id },
    ]);
    assert.deepEqual(own(), []);
});

test('nothing is sent for a write that is undone', async () => {
    const ana = await company.hire();
    const pushes = await gateway.device(ana);
    const failing = inTransaction(server.context.db, async (tx) => {
        await queuePush(server.context, tx, { userIds: [ana.id], type: 'call', itemId: 'undone' });
        throw new Error('refused');
    });
    await assert.rejects(failing, /refused/);
    await send(ana, 'kept');
    assert.deepEqual(itemsOf(pushes), ['kept']);
});

test('a device in front hears its socket instead, until it leaves the front or dies', async () => {
    const ana = await company.hire();
    const [phone, tablet] = [
        await gateway.device(ana),
        await gateway.device(await secondSignIn(ana)),
    ];
    const live = await ana.connect();

    await live.ask('device:foreground', { inFront: true });
    await send(ana, 'in front');
    await live.ask('device:foreground', { inFront: false });
    await send(ana, 'behind');
    await live.ask('device:foreground', { inFront: true });
    assert.deepEqual(
        live.heard('push:new').map(({ itemId }) => itemId),
        ['in front', 'behind'],
    );

    const { id } = live.socket;
    live.socket.io.engine.close();
    await eventually(() => !server.context.realtime.io.sockets.sockets.has(id));
    await send(ana, 'dead');
    assert.deepEqual(itemsOf(phone), ['behind', 'dead']);
    assert.deepEqual(itemsOf(tablet), ['in front', 'behind', 'dead']);
});

test('a refused push is tried again, also across a restart, and arrives once', async () => {
    const ana = await company.hire();
    const pushes = await gateway.device(ana);
    await duringOutage(ana, 'task_assigned', () => server.restart());
    assert.deepEqual(itemsOf(pushes), ['held up']);
});

test('a call that has rung out is not tried again', async () => {
    const ana = await company.hire();
    const pushes = await gateway.device(ana);
    await duringOutage(ana, 'call', async () => {
        const [{ id, payload }] = await waitingJobs();
        const aged = JSON.stringify({ ...payload, queuedAt: payload.queuedAt - RING_MS });
        await server.context.db
            .updateTable('jobs')
            .set({ payload: aged })
            .where('id', '=', id)
            .execute();
        await drained();
    });
    assert.deepEqual(pushes(), []);
});

test('C10: a token moves to whoever registers it, and what waited for its last owner is dropped', async () => {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const pushes = await gateway.device(ana, 'shared-phone');
    await duringOutage(ana, 'task_assigned', () => gateway.device(ben, 'shared-phone'));
    await send(ana, 'for Ana');
    await send(ben, 'for Ben');
    assert.deepEqual(itemsOf(pushes), ['for Ben']);
});

test('signing out, a password reset and disabling each end pushes at once', async () => {
    const { admin } = company;
    const endings = [
        ({ refreshToken }) => server.request('POST', '/auth/logout', { refreshToken }),
        ({ id }) => admin.post(`/users/${id}/password`, { password: 'another long password' }),
        ({ id }) => admin.patch(`/users/${id}`, { active: false }),
    ];
    for (const end of endings) {
        const person = await company.hire();
        const pushes = await gateway.device(person);
        await send(person, 'before');
        await end(person);
        await send(person, 'after');
        assert.deepEqual(itemsOf(pushes), ['before']);
    }
});

test('a new token replaces the old one of the same sign-in', async () => {
    const ana = await company.hire();
    const [old, renewed] = [await gateway.device(ana), await gateway.device(ana)];
    await send(ana, 'once');
    assert.deepEqual([itemsOf(old), itemsOf(renewed)], [[], ['once']]);
});

test('each type can be turned off alone, and a repeated change undoes no later one', async () => {
    const ana = await company.hire();
    const pushes = await gateway.device(ana);
    const first = { types: { task_assigned: false, call: false }, ...queued() };
    await ana.patch('/notification-settings', first);
    await ana.patch('/notification-settings', { types: { call: true } });
    await ana.patch('/notification-settings', first);

    for (const type of ['task_assigned', 'call', 'approval_needed']) await send(ana, type, type);
    assert.deepEqual(itemsOf(pushes), ['call', 'approval_needed']);
});

test('"mentions only" lets through mentions and direct messages', async () => {
    const [ana, ben, cam] = await company.staff('Ana', 'Ben Okafor', 'Cam');
    const [pushes, witness] = [await gateway.device(ben), await gateway.device(cam)];
    await ben.patch('/notification-settings', { mentionsOnly: true });
    const group = await ana.post('/conversations', { memberIds: [ben.id, cam.id], title: 'Dock' });
    const direct = await ana.post('/conversations', { memberIds: [ben.id] });
    const say = ({ id }, body) => ana.post(`/conversations/${id}/messages`, { kind: 'text', body });

    await say(group, 'Morning');
    await eventually(() => witness().length === 1);
    assert.deepEqual(pushes(), []);
    await say(group, '@Ben Okafor the keys?');
    await say(direct, 'Hello');
    await eventually(() => pushes().length === 2);
    assert.deepEqual(itemsOf(pushes).sort(), [group.id, direct.id].sort());
});

test("quiet hours and days are read in the person's own time zone", async () => {
    const ana = await company.hire();
    const pushes = await gateway.device(ana);
    const timezone = 'Pacific/Kiritimati';
    const local = TZDate.tz(timezone);
    const [earlier, later] = [-2, 2].map((hours) => format(addHours(local, hours), 'HH:mm'));
    const days = [local.getDay(), addHours(local, 1).getDay()];
    const changes = {
        inside: { timezone, quietHours: { from: earlier, to: later } },
        outside: { quietHours: { from: later, to: earlier } },
        'quiet day': { quietDays: days },
        'other days': { quietDays: [0, 1, 2, 3, 4, 5, 6].filter((day) => !days.includes(day)) },
    };
    for (const [name, change] of Object.entries(changes)) {
        await ana.patch('/notification-settings', change);
        await send(ana, name);
    }
    assert.deepEqual(itemsOf(pushes), ['outside', 'other days']);
});

test('bad settings and devices are refused, and change nothing', async () => {
    const ana = await company.hire();
    const settings = await ana.get('/notification-settings');
    assert.equal(settings.timezone, 'Europe/Berlin');
    for (const change of [
        { timezone: 'Mars/Olympus', mentionsOnly: true },
        { quietHours: { from: '25:00', to: '07:00' } },
        { types: { gossip: true } },
        { quietDays: [7] },
    ]) {
        assert.ok([400, 422].includes(await ana.status('PATCH', '/notification-settings', change)));
    }
    assert.deepEqual(await ana.get('/notification-settings'), settings);
    assert.equal(await ana.status('POST', '/devices', { pushToken: '', platform: 'ios' }), 400);
    assert.equal(await ana.status('POST', '/devices', { pushToken: 'a', platform: 'fax' }), 400);
});
