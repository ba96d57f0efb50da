import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand, spawnServer } from '../support/command.js';
import { eventually } from '../support/eventually.js';
import { scratchInstallation } from '../support/installation.js';
import { assertKept, startWorkload } from '../support/workload.js';

const KILLS = Number(process.env.KILLS ?? 3);

test(`after ${KILLS} kills under load, every acknowledged write is there once`, async (t) => {
    const { settings, remove } = await scratchInstallation();
    const server = await spawnServer(settings);
    t.after(() => server.stop().then(remove));
    const admin = await server.admin();
    const chat = await admin.post('/conversations', { memberIds: [(await admin.hire()).id] });

    const load = startWorkload(admin, chat.id);
    const { texts, files } = load.acknowledged;
    for (let kill = 0; kill < KILLS; kill += 1) {
        const [enoughTexts, enoughFiles] = [texts.length + 5 + ((kill * 17) % 60), files.size + 1];
        await eventually(() => texts.length >= enoughTexts && files.size >= enoughFiles);
        await server.stop('SIGKILL');
        await server.start();
        const { refreshToken } = admin;
        Object.assign(admin, await admin.post('/auth/refresh', { refreshToken }));
    }
    await load.stop();

    await assertKept(admin, chat.id, load.acknowledged);
    const { ok, out } = await runCommand(settings, ['verify']);
    assert.ok(ok, out);
    t.diagnostic(`${texts.length} messages, ${files.size} files. ${out.trim().split('\n').at(-1)}`);
});
