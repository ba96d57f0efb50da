import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand, spawnServer } from '../test/support/command.js';
import { eventually } from '../test/support/eventually.js';
import { scratchInstallation } from '../test/support/installation.js';
import { signIn } from '../test/support/person.js';
import { assertKept, startWorkload } from '../test/support/workload.js';

test('an installation moves from SQLite and a folder to PostgreSQL and S3', async (t) => {
    const [small, large] = [await scratchInstallation({}), await scratchInstallation()];
    const old = await spawnServer(small.settings);
    const admin = await old.admin();
    const chat = await admin.post('/conversations', {
        memberIds: [(await admin.hire({ managerId: admin.id })).id],
    });
    const load = startWorkload(admin, chat.id);
    await eventually(() => load.acknowledged.files.size >= 3);
    await load.stop();
    await old.stop();

    const move = () =>
        runCommand({ ...large.settings, DATA_DIR: small.settings.DATA_DIR }, ['move']);
    const { out, err } = await move();
    assert.match(out, /^Moved: \d+ files, 0 missing, 0 changed/, err);
    assert.match((await move()).err, /already holds a company/);
    await small.remove();

    const moved = await spawnServer(large.settings);
    t.after(() => moved.stop().then(large.remove));
    const returning = await signIn(moved.url, 'acme', 'chief');
    await assertKept(returning, chat.id, load.acknowledged);
    await eventually(
        async () => (await returning.list('/search?type=message&q=message')).length > 0,
    );
});
