import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { runCommand, spawnServer } from '../support/command.js';
import { scratchInstallation } from '../support/installation.js';
import { sha256 } from '../support/sha256.js';
import { assertKept } from '../support/workload.js';

// The server gets a small disk that only it can see, so that filling it harms nothing else.
const onSmallDisk = (folder) => [
    'unshare',
    '-rm',
    'sh',
    '-c',
    `mount -t tmpfs -o size=24m none ${folder} && exec "$@"`,
    'sh',
];
const [program, ...args] = [...onSmallDisk('/tmp'), 'true'];
const skip = spawnSync(program, args).status !== 0 && 'needs Linux mount namespaces';

test('a full disk gives a clear error, and no damage', { skip }, async (t) => {
    const { settings, remove } = await scratchInstallation({});
    settings.LOG_LEVEL = 'silent';
    const server = await spawnServer(settings, { through: onSmallDisk(settings.DATA_DIR) });
    t.after(() => server.stop().then(remove));
    const inside = {
        through: [
            'nsenter',
            `--target=${server.pid}`,
            '--user',
            '--mount',
            '--preserve-credentials',
        ],
    };
    const admin = await server.admin(inside);
    const chat = await admin.post('/conversations', { memberIds: [(await admin.hire()).id] });
    const say = (body) =>
        admin.request('POST', `/conversations/${chat.id}/messages`, { kind: 'text', body });
    await admin.addFile('before.bin', 'kept');
    const kept = { texts: [], files: new Map([['before.bin', sha256('kept')]]) };

    const filler = `/proc/${server.pid}/root${settings.DATA_DIR}/filler`;
    await assert.rejects(writeFile(filler, Buffer.alloc(25e6)), { code: 'ENOSPC' });
    await assert.rejects(admin.addFile('big.bin', randomBytes(1e6)), /disk|space|storage/i);
    let refused;
    for (let count = 0; !refused && count < 2000; count += 1) {
        const body = `${count} ${'x'.repeat(3000)}`;
        const reply = await say(body);
        if (reply.status === 200) kept.texts.push(body);
        else refused = reply;
    }
    assert.deepEqual([refused.status, refused.json.error.code], [507, 'DISK_FULL']);

    await rm(filler);
    assert.equal((await say('room again')).status, 200);
    await assertKept(admin, chat.id, kept);
    assert.ok((await runCommand(settings, ['verify'], inside)).ok);
});
