import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPhone } from '../../app/test/support/phone.js';
import { runCommand, spawnServer } from '../test/support/command.js';
import { eventually } from '../test/support/eventually.js';
import { scratchInstallation } from '../test/support/installation.js';
import { signIn } from '../test/support/person.js';
import { startPostgres, startRedis } from '../test/support/services.js';
import { allMessages } from '../test/support/workload.js';

let postgres, redis, installation, servers, admin;

// PostgreSQL and Redis of its own, since it restarts them.
before(async () => {
    [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    installation = await scratchInstallation({
        ...process.env,
        TEST_DATABASE_URL: postgres.url,
        TEST_REDIS_URL: redis.url,
    });
    const { settings } = installation;
    const start = (name) =>
        spawnServer({ ...settings, DATA_DIR: `${settings.DATA_DIR}/${name}`, LOG_LEVEL: 'silent' });
    servers = await Promise.all([start('one'), start('two')]);
    admin = await servers[0].admin();
});
after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await installation.remove();
    await Promise.all([postgres.stop(), redis.stop()]);
});

const on = (server, { credentials }) =>
    signIn(server.url, credentials.companyCode, credentials.username);

test('events, losing access and disabling reach sockets on the other server', async () => {
    const [reader, leaver] = [await admin.hire(), await admin.hire()];
    const group = await admin.post('/conversations', {
        isGroup: true,
        title: 'Team',
        memberIds: [reader.id, leaver.id],
    });
    const say = (body) => admin.post(`/conversations/${group.id}/messages`, { kind: 'text', body });
    const [staying, leaving] = await Promise.all(
        [reader, leaver].map(async (person) => (await on(servers[1], person)).connect()),
    );
    const heard = (live) =>
        live
            .heard('message:new')
            .filter(({ kind }) => kind === 'text')
            .map(({ body }) => body);

    await say('for both');
    await admin.delete(`/conversations/${group.id}/members/${leaver.id}`);
    await say('for one');
    await eventually(() => assert.deepEqual(heard(staying), ['for both', 'for one']));
    await admin.patch(`/users/${leaver.id}`, { active: false });
    await eventually(() => leaving.socket.disconnected);
    assert.deepEqual(heard(leaving), ['for both']);
});

test('clients converge after a server is killed and Redis, then PostgreSQL, restart', async (t) => {
    const people = await Promise.all([1, 2, 3, 4].map(() => admin.hire()));
    const group = await admin.post('/conversations', {
        isGroup: true,
        title: 'Busy',
        memberIds: people.map(({ id }) => id),
    });
    const phones = await Promise.all(
        people.map((person, index) => startPhone(t, servers[index % 2], person)),
    );
    for (const phone of phones) phone.workspace.chat.open(group.id);
    await Promise.all(phones.map((phone) => phone.workspace.chat.showLatest(group.id)));

    const typed = phones.map(() => []);
    const typeSome = () =>
        Promise.all(
            phones.map(async ({ workspace }, index) => {
                for (let count = 0; count < 6; count += 1) {
                    typed[index].push(`${index}: ${typed[index].length}`);
                    await workspace.chat.send(group.id, { body: typed[index].at(-1) });
                }
            }),
        );
    const allSent = () =>
        eventually(
            () => phones.every(({ workspace }) => !workspace.outbox.getState().items.length),
            90_000,
        );

    await typeSome();
    await servers[1].stop('SIGKILL');
    for (const phone of phones) phone.proxy.targetUrl = servers[0].url;
    await typeSome();
    await allSent();
    await servers[1].start();
    phones[1].proxy.targetUrl = servers[1].url;
    phones[1].proxy.cutLinks();

    for (const service of [redis, postgres]) {
        await typeSome();
        await service.restart(typeSome);
        await allSent();
    }

    const stored = (await allMessages(admin, group.id)).map(({ body }) => body);
    typed.forEach((texts, index) =>
        assert.deepEqual(
            stored.filter((body) => body.startsWith(`${index}:`)),
            texts,
        ),
    );
    for (const { workspace } of phones) {
        await eventually(async () => {
            await workspace.chat.loadOlder(group.id);
            const { messages } = workspace.chat.getState().timelines[group.id];
            assert.deepEqual(
                messages.filter(({ kind }) => kind === 'text').map(({ body }) => body),
                stored,
            );
        }, 90_000);
    }
    assert.ok((await runCommand(installation.settings, ['verify'])).ok);
});
