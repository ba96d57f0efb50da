import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runCommand } from '../../../server/test/support/command.js';
import { eventually } from '../../../server/test/support/eventually.js';
import { scratchInstallation } from '../../../server/test/support/installation.js';
import { startTestServer } from '../../../server/test/support/server.js';
import { startPhone } from '../support/phone.js';

// Each was written by a released version: a data folder, what it held, and a phone's outbox.
const FIXTURES = new URL('../../../server/test/fixtures/', import.meta.url);

/** Of a record as it is now, the parts that it had then. */
function asItWas(now, then) {
    if (!now || !then || typeof then !== 'object') return now;
    if (Array.isArray(then)) return now.map((item, index) => asItWas(item, then[index]));
    return Object.fromEntries(Object.keys(then).map((key) => [key, asItWas(now[key], then[key])]));
}

for (const format of readdirSync(FIXTURES).filter((name) => name.startsWith('format-'))) {
    test(`${format} opens whole, and its outbox is sent`, async (t) => {
        const { credentials, lists, outbox } = JSON.parse(
            readFileSync(new URL(`${format}/contents.json`, FIXTURES)),
        );
        const { settings, remove } = await scratchInstallation({});
        cpSync(new URL(`${format}/data`, FIXTURES), settings.DATA_DIR, { recursive: true });
        assert.match((await runCommand(settings, ['verify'])).out, /0 missing, 0 changed/);

        const server = await startTestServer(settings);
        const person = await server.signIn(
            credentials.companyCode,
            credentials.username,
            credentials.password,
        );
        const phone = await startPhone(t, server, person);
        t.after(() => server.stop().then(remove));
        for (const [route, items] of Object.entries(lists))
            assert.deepEqual(asItWas(await person.list(route), items), items, route);

        const disk = phone.platform.storage.open(`${phone.workspace.account.scope}-outbox`);
        await phone.restart(() =>
            disk.setMany(Object.fromEntries(outbox.map((item) => [item.id, JSON.stringify(item)]))),
        );
        await eventually(() => assert.deepEqual(phone.workspace.outbox.getState().items, []));
        const [latest] = await person
            .list('/conversations')
            .then((chats) => chats.filter(({ title }) => title === 'Operations'));
        assert.equal(latest.lastMessage.body, 'Written offline');
    });
}
