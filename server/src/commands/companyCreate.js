import { newCompany } from '../../../domain/accounts.js';
import { parseInput } from '../../../domain/errors.js';
import { withContext } from '../context.js';
import { generatePassword } from '../features/auth/passwords.js';
import { createCompany } from '../features/people/createCompany.js';

export function register({ group }) {
    group('company')
        .command('create')
        .description('Create a company and its first admin')
        .requiredOption('--code <code>', 'what staff type as the company code at sign-in')
        .requiredOption('--name <name>', "the company's name")
        .requiredOption('--timezone <zone>', 'an IANA time zone, such as Europe/Berlin')
        .requiredOption('--admin <username>', "the first admin's username")
        .addHelpText('after', '\nThe password is ADMIN_PASSWORD, or else is generated and printed.')
        .action(async (options) => {
            const given = process.env.ADMIN_PASSWORD;
            const input = parseInput(newCompany, {
                ...options,
                password: given || generatePassword(),
            });
            await withContext(process.env, (context) => createCompany(context, input));
            console.log(`Company code: ${input.code}\nUsername:     ${input.admin}`);
            if (!given) console.log(`Password:     ${input.password}   (shown only once)`);
        });
}
