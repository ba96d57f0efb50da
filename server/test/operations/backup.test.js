import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../support/command.js';
import { eventually } from '../support/eventually.js';
import { scratchInstallation, WITHOUT_S3 } from '../support/installation.js';
import { startTestServer } from '../support/server.js';
import { sha256 } from '../support/sha256.js';
import { assertKept, startWorkload } from '../support/workload.js';

async function scratchFolder(t) {
    const folder = await mkdtemp(path.join(tmpdir(), 'backup-'));
    t.after(() => rm(folder, { recursive: true, force: true }));
    return folder;
}

test('a backup taken under load restores whole, is searchable, and restarts devices', async (t) => {
    const server = await startTestServer();
    t.after(server.stop);
    const { admin, hire, code } = await server.company();
    const colleague = await hire({ managerId: admin.id });
    const chat = await admin.post('/conversations', { memberIds: [colleague.id] });
    await admin.addFile('terms.txt', 'payable within thirty days');
    await eventually(async () => (await admin.list('/search?type=file&q=thirty')).length === 1);
    const { epoch } = await admin.post('/sync', { cursors: {} });

    const load = startWorkload(admin, chat.id);
    await eventually(() => load.acknowledged.files.size >= 3);
    const before = structuredClone(load.acknowledged);
    const backup = await scratchFolder(t);
    const taken = await runCommand(server.settings, ['backup', backup]);
    await load.stop();
    assert.ok(taken.ok, taken.err);
    assert.match(
        (await runCommand(server.settings, ['restore', backup])).err,
        /DATA_DIR must be empty/,
    );

    const target = await scratchInstallation();
    const restored = await runCommand(target.settings, ['restore', backup]);
    assert.ok(restored.ok, restored.err);
    const successor = await startTestServer(target.settings);
    t.after(() => successor.stop().then(target.remove));
    const returning = await successor.signIn(code, 'chief');
    await assertKept(returning, chat.id, before);
    assert.notEqual((await returning.post('/sync', { cursors: {} })).epoch, epoch);
    await eventually(async () => (await returning.list('/search?type=file&q=thirty')).length === 1);
    await eventually(
        async () => (await returning.list('/search?type=message&q=message')).length > 0,
    );
    assert.match(
        (await runCommand(target.settings, ['verify'])).out,
        /0 missing, 0 changed, 0 orphaned/,
    );
});

test('verify names missing, changed and orphaned files, and half a backup is refused', async (t) => {
    const server = await startTestServer(WITHOUT_S3);
    t.after(server.stop);
    const { admin } = await server.company();
    const { blobs } = server.context;
    const [lost, rotten] = [
        await admin.addFile('lost.bin', 'one'),
        await admin.addFile('rotten.bin', 'two'),
    ];
    await blobs.remove(lost.sha256);
    const { DATA_DIR } = server.settings;
    const stored = (await readdir(DATA_DIR, { recursive: true })).find((file) =>
        file.endsWith(rotten.sha256.slice(-20)),
    );
    await rm(path.join(DATA_DIR, stored));
    await writeFile(path.join(DATA_DIR, stored), 'owt');
    await blobs.put(Buffer.from('stray'));

    const { ok, out } = await runCommand(server.settings, ['verify']);
    assert.equal(ok, false);
    assert.deepEqual(out.split('\n').slice(0, 3), [
        `missing ${lost.sha256}`,
        `changed ${rotten.sha256}`,
        `orphaned ${sha256('stray')}`,
    ]);
    assert.match(
        (await runCommand(server.settings, ['restore', await scratchFolder(t)])).err,
        /not a whole backup/,
    );
});

test('an empty database passes neither for the installation nor for a backup', async (t) => {
    const { settings, remove } = await scratchInstallation();
    t.after(remove);
    const emptied = await scratchFolder(t);
    await writeFile(path.join(emptied, 'backup.json'), '{}');
    await writeFile(path.join(emptied, 'workspace.sqlite'), '');
    const destination = await scratchFolder(t);

    for (const words of [['restore', emptied], ['backup', destination], ['verify']]) {
        const { ok, err } = await runCommand(settings, words);
        assert.equal(ok, false);
        assert.match(err, /holds no company/);
    }
    assert.deepEqual(await readdir(destination), []);
});
