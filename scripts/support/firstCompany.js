import { createInterface } from 'node:readline/promises';
import { newCompany } from '../../domain/accounts.js';
import { parseInput } from '../../domain/errors.js';
import { generatePassword } from '../../server/src/features/auth/passwords.js';
import { createCompany } from '../../server/src/features/people/createCompany.js';

const QUESTIONS = [
    ['name', 'Company name', 'My company'],
    ['code', 'Company code, which staff type at sign-in', 'company'],
    ['timezone', 'Time zone', Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC'],
    ['admin', "The first admin's username", 'admin'],
];

async function ask(terminal, field, question, usual) {
    const typed = (await terminal.question(`${question} [${usual}]: `)).trim() || usual;
    const { error } = newCompany.shape[field].safeParse(typed);
    if (!error) return typed;
    console.log(error.issues[0].message);
    return ask(terminal, field, question, usual);
}

/** On an empty installation, creates a company and returns its admin's details. */
export async function createFirstCompany(context) {
    if (await context.db.selectFrom('companies').select('id').executeTakeFirst()) return null;

    const terminal = process.stdin.isTTY && createInterface(process.stdin, process.stdout);
    if (terminal) terminal.on('SIGINT', () => process.exit(130));
    const answers = { password: generatePassword() };
    for (const [field, question, usual] of QUESTIONS) {
        answers[field] = terminal ? await ask(terminal, field, question, usual) : usual;
    }
    if (terminal) terminal.close();

    const details = parseInput(newCompany, answers);
    await createCompany(context, details);
    return details;
}
