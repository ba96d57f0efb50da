import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { PASSWORD } from '../support/person.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const login = (credentials) => server.request('POST', '/auth/login', credentials);
const refresh = (refreshToken) => server.request('POST', '/auth/refresh', { refreshToken });
const outcome = ({ status, json }) => [status, json.error?.code];

test('code and username ignore case and outer spaces', async () => {
    const { code } = await server.company();
    const reply = await login({
        companyCode: ` ${code.toUpperCase()} `,
        username: 'Chief ',
        password: PASSWORD,
    });
    assert.equal(reply.json.user.username, 'chief');
    assert.ok(!reply.bytes.includes('argon2'));
});

test('an unknown company, an unknown user and a wrong password get the same answer', async () => {
    const { credentials } = (await server.company()).admin;
    for (const wrong of [{ companyCode: 'none' }, { username: 'nobody' }, { password: 'other' }]) {
        const { status, json } = await login({ ...credentials, ...wrong });
        assert.deepEqual([status, json.error.message], [401, 'Wrong username or password']);
    }
});

test('guesses are throttled per account, also when sent at once, and a reset lifts it', async () => {
    const { admin, hire } = await server.company();
    const { id, credentials } = await hire();
    const guesses = await Promise.all(
        Array.from({ length: 14 }, () => login({ ...credentials, password: 'guess' })),
    );
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    assert.equal((await login(credentials)).status, 429);
    assert.equal((await login(admin.credentials)).status, 200);

    await admin.post(`/users/${id}/password`, { password: 'issued afresh' });
    assert.equal((await login({ ...credentials, password: 'issued afresh' })).status, 200);
});

test('a refresh can be repeated until its successor is used', async () => {
    const { admin } = await server.company();
    const first = (await refresh(admin.refreshToken)).json;
    const repeated = (await refresh(admin.refreshToken)).json;
    assert.equal(repeated.refreshToken, first.refreshToken);
    assert.notEqual(first.refreshToken, admin.refreshToken);
    assert.equal((await refresh(first.refreshToken)).status, 200);
    assert.equal((await refresh(admin.refreshToken)).status, 401);
});

test('an expired access token is refused, and no other token serves as one', async () => {
    const { admin } = await server.company();
    const { confirmToken } = await admin.post('/auth/confirm', { password: PASSWORD });
    for (const token of [confirmToken, admin.refreshToken]) {
        assert.equal(
            await admin.status('GET', '/users', undefined, { authorization: `Bearer ${token}` }),
            401,
        );
    }
    await server.context.db.updateTable('tokens').set({ expiresAt: '2000' }).execute();
    assert.equal(await admin.status('GET', '/users'), 401);
    await assert.rejects(admin.connect(), /sign in/);
});

test('disabling takes effect at once, and is told only after a right password', async () => {
    const { admin, hire } = await server.company();
    const leaver = await hire();
    const { socket } = await leaver.connect();
    await admin.patch(`/users/${leaver.id}`, { active: false });

    await eventually(() => socket.disconnected);
    const disabled = [403, 'ACCOUNT_DISABLED'];
    assert.deepEqual(outcome(await leaver.request('GET', '/users')), disabled);
    assert.deepEqual(outcome(await refresh(leaver.refreshToken)), disabled);
    assert.deepEqual(outcome(await login(leaver.credentials)), disabled);
    assert.equal((await login({ ...leaver.credentials, password: 'guess' })).status, 401);

    await admin.patch(`/users/${leaver.id}`, { active: true });
    assert.equal((await refresh(leaver.refreshToken)).status, 401);
    assert.equal((await login(leaver.credentials)).status, 200);
});

test('an issued password opens nothing until it is changed', async () => {
    const { hire } = await server.company();
    const newcomer = await hire({ mustChangePassword: undefined });
    assert.equal(newcomer.user.mustChangePassword, true);
    assert.deepEqual(outcome(await newcomer.request('GET', '/users')), [
        403,
        'PASSWORD_CHANGE_REQUIRED',
    ]);
    await assert.rejects(newcomer.connect());

    const change = (newPassword) =>
        newcomer.status('POST', '/auth/password', { currentPassword: PASSWORD, newPassword });
    assert.equal(await change(PASSWORD), 422);
    assert.equal(await change('short'), 400);
    assert.equal(await change('one of my very own'), 200);
    assert.equal(await newcomer.status('GET', '/users'), 200);
});

test('signing out, a password change and a reset each end the right sign-ins', async () => {
    const { admin, hire, code } = await server.company();
    const phone = await hire();
    const again = () => server.signIn(code, phone.user.username);
    const [tablet, laptop, lost] = [await again(), await again(), await again()];
    const works = async (device) => (await device.status('GET', '/users')) === 200;

    const { socket } = await tablet.connect();
    await server.request('POST', '/auth/logout', { refreshToken: tablet.refreshToken });
    await eventually(() => socket.disconnected);
    const sessions = await phone.list('/auth/sessions');
    assert.deepEqual(
        sessions.map(({ current }) => current),
        [false, false, true],
    );
    await phone.delete(`/auth/sessions/${sessions[0].id}`);
    assert.deepEqual(
        [await works(tablet), await works(lost), await works(laptop)],
        [false, false, true],
    );

    await phone.post('/auth/password', {
        currentPassword: PASSWORD,
        newPassword: 'something else',
    });
    assert.deepEqual([await works(phone), await works(laptop)], [true, false]);

    await admin.post(`/users/${phone.id}/password`, { password: 'issued afresh' });
    assert.equal(await works(phone), false);
});

test('a wrong password at confirmation is 422, so that it signs nobody out', async () => {
    const { admin } = await server.company();
    assert.equal(await admin.status('POST', '/auth/confirm', { password: 'other' }), 422);
});
