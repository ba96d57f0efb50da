import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../../domain/limits.js';
import { runCommand } from '../support/command.js';
import { startTestServer } from '../support/server.js';
import { bytesOf, namesIn } from './support.js';

test('documents import brings in a tree beside a running server, and can be run again', async (t) => {
    const server = await startTestServer();
    const scratch = await mkdtemp(path.join(tmpdir(), 'import-'));
    t.after(() => Promise.all([server.stop(), rm(scratch, { recursive: true })]));
    const { admin, code } = await server.company();
    const inTree = (name) => path.join(scratch, 'Archive', name);
    const run = () =>
        runCommand(server.settings, [
            'documents',
            'import',
            inTree(''),
            '--company',
            code,
            '--owner',
            'chief',
        ]);

    await mkdir(inTree('2027/Empty'), { recursive: true });
    // The first two are different names on disk, and one name to us.
    const texts = {
        'a\nb.txt': 'one',
        'a b.txt': 'two',
        '2027/Hợp đồng.txt': 'draft',
        'big.bin': '',
    };
    for (const [name, text] of Object.entries(texts))
        await writeFile(inTree(name.normalize('NFD')), text);
    await truncate(inTree('big.bin'), MAX_UPLOAD_BYTES + 1);
    await symlink(scratch, inTree('loop'));

    const first = await run();
    assert.equal(first.ok, false);
    assert.match(first.out, /6 added/);
    assert.match(first.err, /big\.bin: A file can be at most 50 MB\n.*loop: Links/);
    const [top] = await admin.list('/folders');
    const [year, trashed, renamed] = await admin.list(`/documents?folderId=${top.id}`);
    assert.deepEqual(
        [top, trashed, renamed].map(({ name }) => name),
        ['Archive', 'a b (2).txt', 'a b.txt'],
    );
    assert.deepEqual(await namesIn(admin, { folderId: year.id }), ['Empty', 'Hợp đồng.txt']);

    await admin.delete(`/files/${trashed.id}`);
    await admin.patch(`/files/${renamed.id}`, { name: 'renamed.txt' });
    await Promise.all(['big.bin', 'loop'].map((name) => rm(inTree(name))));
    await writeFile(inTree('2027/Hợp đồng.txt'.normalize('NFD')), 'signed');
    const second = await run();
    assert.equal(second.ok, true, second.err);
    assert.match(second.out, /0 added, 1 updated, 4 unchanged, 1 left in the trash/);
    const [contract] = await admin.list(`/files?folderId=${year.id}`);
    assert.equal(String(await bytesOf(admin, contract)), 'signed');
    assert.equal(String(await bytesOf(admin, contract, '?version=1')), 'draft');
});
