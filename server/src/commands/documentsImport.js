import { withContext } from '../context.js';
import { importTree, scanFolder } from '../features/documents/importTree.js';
import { accountNamed, operatorFor } from '../features/people/operator.js';
import { startProgress } from '../infra/progress.js';

const HELP = `
The folder appears under its own name in the owner's My files. Run it again to go on after a stop,
or to bring in changes: new files are added, changed ones get a new version, and nothing is removed.`;

async function importFolder(context, folder, options) {
    const operator = await operatorFor(context.db, options.company);
    const owner = await accountNamed(context.db, operator, options.owner);
    if (!owner.active) throw new Error(`the account "${options.owner}" is disabled`);

    const tree = await scanFolder(folder);
    const progress = startProgress('Importing', tree.count);
    try {
        return await importTree(context, owner, tree, (count) => progress.increment(count));
    } finally {
        progress.stop();
    }
}

export function register({ group }) {
    group('documents')
        .command('import')
        .description('Bring in a folder tree')
        .argument('<dir>', 'a folder on this machine')
        .requiredOption('--company <code>', "the company's code")
        .requiredOption('--owner <username>', 'who will own the documents')
        .addHelpText('after', HELP)
        .action(async (folder, options) => {
            const { added, updated, unchanged, inTrash, refused } = await withContext(
                process.env,
                (context) => importFolder(context, folder, options),
            );
            const left = inTrash ? `, ${inTrash} left in the trash` : '';
            console.log(
                `Files and folders: ${added} added, ${updated} updated, ${unchanged} unchanged${left}`,
            );
            for (const { source, reason } of refused) console.error(`${source}: ${reason}`);
            if (refused.length) throw new Error(`${refused.length} could not be imported`);
        });
}
