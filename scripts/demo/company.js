import { generatePassword } from '../../server/src/features/auth/passwords.js';
import { createCompany } from '../../server/src/features/people/createCompany.js';
import { signIn } from '../../server/test/support/person.js';
import { seedChat } from './chat.js';
import { seedDocuments } from './documents.js';
import { seedSigning } from './signing.js';
import { seedWork } from './work.js';

export const DEMO_CODE = 'demo';

/** Made-up people. Managers come before their reports. */
export const CAST = [
    { username: 'grace', fullName: 'Grace Okafor', role: 'manager' },
    { username: 'mai', fullName: 'Mai Anh', role: 'manager', manager: 'grace' },
    { username: 'priya', fullName: 'Priya Shah', role: 'manager', manager: 'grace' },
    { username: 'jonas', fullName: 'Jonas Weber', role: 'employee', manager: 'mai' },
    { username: 'lan', fullName: 'Lan Trần', role: 'employee', manager: 'mai' },
    { username: 'tom', fullName: 'Tom Klein', role: 'employee', manager: 'mai' },
    { username: 'omar', fullName: 'Omar Haddad', role: 'employee', manager: 'priya' },
];

/** Fills a running server with a sample company. All but its creation goes through the public API. */
export async function seedDemo({ url, context }) {
    const password = generatePassword();
    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';
    await createCompany(context, {
        code: DEMO_CODE,
        name: 'Sample Logistics',
        timezone,
        admin: 'admin',
        password,
    });
    const admin = await signIn(url, DEMO_CODE, 'admin', password);
    await admin.patch(`/users/${admin.id}`, { fullName: 'Alex Novak' });

    const people = {};
    for (const [index, { manager, ...account }] of CAST.entries()) {
        people[account.username] = await admin.hire({
            ...account,
            managerId: people[manager]?.id,
            email: `${account.username}@logistics.example`,
            phone: `+1 202 555 01${10 + index}`,
        });
    }
    for (const seed of [seedChat, seedDocuments, seedWork, seedSigning])
        await seed({ people, admin });
    return { password, people, admin };
}
