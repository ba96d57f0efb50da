import { withContext } from '../context.js';
import { generatePassword } from '../features/auth/passwords.js';
import { resetPassword } from '../features/people/accounts.js';
import { accountNamed, operatorFor } from '../features/people/operator.js';

export function register({ group }) {
    group('users')
        .command('reset-password')
        .description('Give a locked-out admin, or anyone else, a new password')
        .argument('<username>')
        .requiredOption('--company <code>', "the company's code")
        .action(async (username, { company }) => {
            const password = generatePassword();
            await withContext(process.env, async (context) => {
                const operator = await operatorFor(context.db, company);
                const { id } = await accountNamed(context.db, operator, username);
                await resetPassword(context, operator, id, password);
            });
            console.log(`Password: ${password}   (shown once, and changed at the next sign-in)`);
        });
}
