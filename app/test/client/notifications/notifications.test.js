import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startGateway } from '../../../../server/test/support/gateway.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startPhone } from '../../support/phone.js';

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

const deviceOf = ({ id }) =>
    server.context.db.selectFrom('devices').selectAll().where('userId', '=', id).executeTakeFirst();

async function whenListening(phone, person) {
    await eventually(
        async () => phone.workspace.realtime.isConnected() && Boolean(await deviceOf(person)),
    );
    return phone;
}
const startListening = async (t, person) =>
    whenListening(await startPhone(t, server, person), person);
const shows = (phone, expected) =>
    eventually(() => assert.deepEqual(phone.platform.notifier.list(), expected));

async function chatOf(sender, others, title) {
    const { id } = await sender.post('/conversations', {
        memberIds: others.map((other) => other.id),
        title,
    });
    return {
        id,
        say: (body) => sender.post(`/conversations/${id}/messages`, { kind: 'text', body }),
    };
}

test('a conversation has one notification, none while on screen, and none once read elsewhere', async (t) => {
    const [ana, ben, cam] = await company.staff('Ana', 'Ben', 'Cam');
    const [direct, group] = [await chatOf(ana, [ben]), await chatOf(ana, [ben, cam], 'Dock')];
    const phone = await startListening(t, ben);
    const { notifications } = phone.workspace;

    notifications.setOnScreen(direct.id);
    await direct.say('Seen as it comes');
    await group.say('One');
    const { seq } = await group.say('Two');
    await shows(phone, [{ title: 'Dock (2)', body: 'Ana: Two' }]);
    await ben.post(`/conversations/${group.id}/read`, { seq });
    await shows(phone, []);

    phone.platform.setInFront(false);
    await direct.say('The phone is in a pocket');
    await shows(phone, [{ title: 'Ana (2)', body: 'The phone is in a pocket' }]);
    phone.platform.setInFront(true);
    await shows(phone, []);
});

test('the wording of a deleted message leaves its notification', async (t) => {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const direct = await chatOf(ana, [ben]);
    await direct.say('Hello');
    const phone = await startListening(t, ben);
    const { id } = await direct.say('Wrong chat');
    await shows(phone, [{ title: 'Ana (2)', body: 'Wrong chat' }]);
    await ana.delete(`/messages/${id}`);
    await shows(phone, []);
});

test('a tap while the app is closed is handed over when it starts', async (t) => {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const direct = await chatOf(ana, [ben]);
    const phone = await startListening(t, ben);
    await direct.say('Hello');
    await shows(phone, [{ title: 'Ana', body: 'Hello' }]);

    await phone.restart(() => phone.platform.notifier.tap(direct.id));
    const opened = await new Promise(phone.workspace.push.onOpen);
    assert.deepEqual(opened, { type: 'message', itemId: direct.id });
});

test('C10: after a sign-out made offline, nothing of the first person shows or is pushed', async (t) => {
    const [ana, ben, cam] = await company.staff('Ana', 'Ben', 'Cam');
    const [toBen, toCam] = [await chatOf(ana, [ben]), await chatOf(ana, [cam])];
    const phone = await startListening(t, ben);
    const { pushToken } = await deviceOf(ben);
    await toBen.say('For Ben');
    await shows(phone, [{ title: 'Ana', body: 'For Ben' }]);

    phone.setOnline(false);
    await phone.client.signOut();
    assert.deepEqual(phone.platform.notifier.list(), []);
    phone.platform.setInFront(false);
    phone.setOnline(true);
    await eventually(() => phone.client.signIn(cam.credentials));
    await whenListening(phone, cam);
    assert.equal((await deviceOf(cam)).pushToken, pushToken);

    gateway.received.length = 0;
    await toBen.say('For Ben again');
    await toCam.say('For Cam');
    await shows(phone, [{ title: 'Ana', body: 'For Cam' }]);
    const pushed = () => gateway.received.filter((push) => push.pushToken === pushToken);
    await eventually(() => pushed().length > 0);
    assert.deepEqual(
        pushed().map(({ itemId }) => itemId),
        [toCam.id],
    );
});

test('being signed out from another device clears the notifications', async (t) => {
    const [ana, ben] = await company.staff('Ana', 'Ben');
    const phone = await startListening(t, ben);
    await (await chatOf(ana, [ben])).say('Private');
    await shows(phone, [{ title: 'Ana', body: 'Private' }]);
    await ben.delete(`/auth/sessions/${(await deviceOf(ben)).sessionId}`);
    await shows(phone, []);
});

test('settings changed offline show at once, survive a restart and merge with those of another device', async (t) => {
    const ben = await company.hire();
    const phone = await startPhone(t, server, ben);
    const settings = () => phone.workspace.notifications.getState().settings;
    phone.setOnline(false);
    await phone.workspace.notifications.change({ types: { message: false } });
    await phone.restart();
    assert.equal(settings().types.message, false);

    await ben.patch('/notification-settings', { types: { call: false } });
    phone.setOnline(true);
    await eventually(async () => !(await ben.get('/notification-settings')).types.message);
    await eventually(() => !settings().types.call && !settings().types.message);
});
