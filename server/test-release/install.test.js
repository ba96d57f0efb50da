import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/support/programs.js';
import { spawnServer } from '../test/support/command.js';
import { eventually } from '../test/support/eventually.js';
import { scratchInstallation } from '../test/support/installation.js';

const npm = (cwd, ...args) =>
    execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

const SOURCES = {
    'a packed file'(folder) {
        npm(ROOT, 'pack', '--silent', '--pack-destination', folder);
        return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
    },
    'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
    test(`installed from ${name}, it serves the app, chat and documents`, async (t) => {
        const folder = mkdtempSync(path.join(tmpdir(), 'install-'));
        writeFileSync(path.join(folder, 'package.json'), '{}');
        npm(folder, 'install', '--loglevel=error', source(folder));
        for (const phoneOnly of ['react', 'react-native', 'vite']) {
            assert.ok(!existsSync(path.join(folder, 'node_modules', phoneOnly)), phoneOnly);
        }

        const { settings, remove } = await scratchInstallation({});
        const server = await spawnServer(settings, {
            bin: path.join(folder, 'node_modules/.bin/employee-workflow'),
        });
        t.after(async () => {
            await server.stop().then(remove);
            rmSync(folder, { recursive: true });
        });
        const [script] = (await (await fetch(server.url)).text()).match(/\/app\/assets\/[^"]+\.js/);
        assert.equal((await fetch(server.url + script)).status, 200);

        const admin = await server.admin();
        const colleague = await admin.hire();
        const group = await admin.post('/conversations', {
            isGroup: true,
            title: 'Team',
            memberIds: [colleague.id],
        });
        await admin.post(`/conversations/${group.id}/messages`, {
            kind: 'text',
            body: 'Rota is up',
        });
        await admin.addFile('rota.txt', 'Monday early shift', { folderId: group.folderId });
        assert.equal((await colleague.list('/conversations'))[0].lastMessage.body, 'Rota is up');
        await eventually(
            async () => (await colleague.list('/search?type=file&q=monday')).length === 1,
        );
    });
}
