import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../server/test/support/eventually.js';
import { startTestServer } from '../../../server/test/support/server.js';
import { createCache } from '../../src/services/cache.service.js';
import { startPhone } from '../support/phone.js';
import { createTestPlatform } from '../support/platform.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const namesOn = (phone) =>
    Object.values(phone.workspace.people.getState().byId)
        .map(({ fullName }) => fullName)
        .sort();

test('the directory follows the server, and opens from the cache with no network', async (t) => {
    const { admin, hire } = await server.company();
    const phone = await startPhone(t, server, admin);
    await hire({ fullName: 'Lan' });
    await eventually(() => assert.deepEqual(namesOn(phone), ['Lan', 'chief']));

    phone.setOnline(false);
    await hire({ fullName: 'Tom' });
    await phone.restart();
    assert.deepEqual(namesOn(phone), ['Lan', 'chief']);
    phone.setOnline(true);
    await eventually(() => assert.deepEqual(namesOn(phone), ['Lan', 'Tom', 'chief']));
});

test("a captive portal's 200, 401 or 403 and a 5xx sign nobody out", async (t) => {
    const { admin } = await server.company();
    const phone = await startPhone(t, server, admin);
    for (const status of [200, 401, 403, 502]) {
        phone.proxy.fault = ({ kind }) =>
            kind === 'http' && { reply: { status, body: '<html>Log in to Wi-Fi' } };
        await assert.rejects(phone.workspace.http.get('/users'), { code: 'OFFLINE' });
    }
    phone.proxy.fault = null;
    assert.equal((await phone.workspace.http.get('/users')).items.length, 1);
});

test('a disabled account is signed out and its data erased; a reset keeps the data', async (t) => {
    const { admin, staff } = await server.company();
    const [leaver, forgetful] = await staff('Leaver', 'Forgetful');
    const phones = [await startPhone(t, server, leaver), await startPhone(t, server, forgetful)];
    await Promise.all(phones.map((phone) => phone.workspace.cache.flush()));
    await admin.patch(`/users/${leaver.id}`, { active: false });
    await admin.post(`/users/${forgetful.id}/password`, { password: 'issued afresh' });

    await eventually(() => phones.every((phone) => !phone.workspace));
    assert.match(phones[0].client.getState().notice, /account disabled/);
    await eventually(() => !phones[0].platform.dump().includes(leaver.id));
    assert.ok(phones[1].platform.dump().includes('Leaver'));

    await phones[1].client.signIn(admin.credentials);
    await phones[1].client.signOut();
    await admin.patch(`/users/${forgetful.id}`, { active: false });
    await assert.rejects(
        phones[1].client.signIn({ ...forgetful.credentials, password: 'issued afresh' }),
        /account disabled/,
    );
    assert.ok(!phones[1].platform.dump().includes(forgetful.id));
});

test('a sign-out that is cut short is finished at the next launch', async (t) => {
    const { admin } = await server.company();
    const phone = await startPhone(t, server, admin);
    await phone.workspace.cache.flush();
    t.mock.method(phone.platform.secrets, 'get', () => Promise.reject(new Error('killed')), {
        times: 1,
    });
    await phone.client.signOut();
    assert.ok(phone.platform.dump().includes(admin.id));

    await phone.restart();
    assert.equal(phone.workspace, null);
    assert.ok(!phone.platform.dump().includes(admin.id));
    await eventually(async () => assert.equal((await admin.list('/auth/sessions')).length, 1));
});

test('a keychain that fails at launch leads to Sign-in, with the cause', async (t) => {
    const { admin } = await server.company();
    const phone = await startPhone(t, server, admin);
    t.mock.method(phone.platform.secrets, 'get', () => Promise.reject(new Error('locked')), {
        times: 1,
    });
    await phone.restart();
    const { ready, notice } = phone.client.getState();
    assert.deepEqual([ready, notice], [true, "This device's storage failed: locked"]);
    await phone.client.signIn(admin.credentials);
    assert.equal(phone.workspace.userId, admin.id);
});

test('the first password can be saved again after its reply is lost', async (t) => {
    const newcomer = await (await server.company()).hire({ mustChangePassword: true });
    const phone = await startPhone(t, server);
    await phone.client.signIn(newcomer.credentials);
    phone.proxy.fault = ({ url }) => url === '/auth/password' && { dropReply: true };
    await assert.rejects(phone.client.replaceIssuedPassword('my own password'), {
        code: 'OFFLINE',
    });
    phone.proxy.fault = null;
    await phone.client.replaceIssuedPassword('my own password');
    assert.equal(phone.workspace.userId, newcomer.id);
});

test('a sign-out made offline reaches the server later', async (t) => {
    const { admin } = await server.company();
    const phone = await startPhone(t, server, admin);
    phone.setOnline(false);
    await phone.client.signOut();
    assert.equal((await admin.list('/auth/sessions')).length, 2);
    phone.setOnline(true);
    await phone.restart();
    await eventually(async () => (await admin.list('/auth/sessions')).length === 1);
});

test('the cache keeps a value of any size in parts that Android can read', async () => {
    const disk = createTestPlatform().storage.open('cache');
    const cache = createCache(disk);
    for (const value of ['😀'.repeat(2_000_000), 'small', null]) {
        cache.write('key', value);
        await cache.flush();
        assert.equal(await createCache(disk).read('key'), value);
        const parts = Object.values(await disk.getMany(await disk.getAllKeys()));
        assert.ok(
            parts.every((part) => part.isWellFormed() && Buffer.byteLength(part) < 1_300_000),
        );
    }
    assert.deepEqual(await disk.getAllKeys(), []);
});
