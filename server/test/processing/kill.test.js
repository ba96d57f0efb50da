import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spawnServer } from '../support/command.js';
import { eventually } from '../support/eventually.js';
import { scratchInstallation } from '../support/installation.js';

test('a file whose server was killed as it arrived is read and found after a restart', async (t) => {
    const { settings, remove } = await scratchInstallation();
    const server = await spawnServer(settings);
    t.after(() => server.stop().then(remove));
    const admin = await server.admin();

    const file = await admin.addFile('notes.txt', 'The harbour lease');
    await server.stop('SIGKILL');
    await server.start();

    const [hit] = await eventually(async () => {
        const hits = await admin.list('/search?type=file&q=harbour');
        return hits.length > 0 && hits;
    }, 120_000);
    assert.deepEqual([hit.id, hit.processing], [file.id, 'done']);
});
