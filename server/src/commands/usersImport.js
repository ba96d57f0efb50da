import { readFile, stat } from 'node:fs/promises';
import { withContext } from '../context.js';
import { importStaff } from '../features/people/importStaff.js';
import { operatorFor } from '../features/people/operator.js';
import { MAX_LIST_BYTES, readStaffList } from '../features/people/staffList.js';

async function importList(file, { company, dryRun }) {
    if ((await stat(file)).size > MAX_LIST_BYTES) throw new Error('the list is over 20 MB');
    const rows = readStaffList(await readFile(file));
    const { issued, updated, unchanged } = await withContext(process.env, async (context) =>
        importStaff(context, await operatorFor(context.db, company), rows, { dryRun }),
    );

    const counts = `${issued.length} new, ${updated} updated, ${unchanged} unchanged`;
    if (dryRun) return console.log(`Dry run, nothing saved: ${counts}`);
    console.log(`Imported: ${counts}`);
    if (issued.length)
        console.log('These passwords are shown once, and are changed at the first sign-in:');
    for (const { username, password } of issued) console.log(`  ${username}  ${password}`);
}

export function register({ group }) {
    group('users')
        .command('import')
        .description('Issue and update accounts from a staff list, all or none')
        .argument('<file>', 'CSV with the columns username, full name, email, phone, role, manager')
        .requiredOption('--company <code>', "the company's code")
        .option('--dry-run', 'check the list and count the changes, but save nothing')
        .action(importList);
}
