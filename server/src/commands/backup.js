import path from 'node:path';
import { withContext } from '../context.js';
import { backUp } from '../features/backup/backUp.js';
import { requireEmptyFolder } from '../features/backup/folder.js';
import { moveOutOfFolder, requireBackup, restore } from '../features/backup/restore.js';
import { verify } from '../features/backup/verify.js';
import { readSettings } from '../infra/settings.js';

async function report(done, work) {
    const { files, ...findings } = await withContext(process.env, work);
    const kinds = Object.entries(findings);
    for (const [kind, found] of kinds) for (const each of found) console.log(`${kind} ${each}`);

    const { missing, changed, orphaned, database = [] } = findings;
    const counts = [`${files} files`, `${missing.length} missing`, `${changed.length} changed`];
    if (orphaned) counts.push(`${orphaned.length} orphaned`);
    console.log(`${done}: ${counts.join(', ')}`);
    // Orphans lose nothing, and the server sweeps them.
    if (missing.length + changed.length + database.length) throw new Error('some data is damaged');
}

export function register({ program }) {
    program
        .command('backup')
        .description('Copy all records and files as of one moment, while the server runs')
        .argument('<dest>', 'a folder that is new or empty')
        .action((dest) => report('Backed up', (context) => backUp(context, path.resolve(dest))));

    program
        .command('restore')
        .description('Bring a backup into an empty DATA_DIR, and an empty database if one is set')
        .argument('<src>', 'a folder that backup made')
        .action((src) => {
            requireBackup(src);
            requireEmptyFolder(readSettings(process.env).DATA_DIR, 'DATA_DIR');
            return report('Restored', (context) => restore(context, path.resolve(src)));
        });

    program
        .command('move')
        .description(
            'Copy the installation in DATA_DIR to PostgreSQL and S3. Stop the server first.',
        )
        .action(() => report('Moved', moveOutOfFolder));

    program
        .command('verify')
        .description('Rehash every file, and report the missing, changed and orphaned ones')
        .action(() => report('Verified', verify));
}
