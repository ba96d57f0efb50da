import { newAccount } from '../../../../domain/accounts.js';
import { invalid, parseInput, Refusal } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { generatePassword, hashPassword } from '../auth/passwords.js';
import { changeAccount, insertAccount } from './accounts.js';
import { findColleagues } from './directory.js';

const MAX_FAULTS_SHOWN = 50;

const staffMember = newAccount
    .pick({ username: true, fullName: true, email: true, phone: true })
    .extend({ role: newAccount.shape.role.optional() });

/** Runs `work` for each row, and then refuses with every row's fault at once. */
async function forEachRow(rows, work) {
    const faults = [];
    for (const row of rows) {
        try {
            await work(row);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            faults.push(
                `line ${row.line}: ${Object.values(error.fields ?? [error.message]).join('; ')}`,
            );
        }
    }
    if (!faults.length) return;
    const shown = faults.slice(0, MAX_FAULTS_SHOWN);
    if (faults.length > shown.length) shown.push(`and ${faults.length - shown.length} more`);
    throw invalid(['nothing was imported', ...shown].join('\n'));
}

async function checkRows(rows, existing) {
    const listed = new Map();
    const usernames = new Set(rows.map(({ cells }) => cells.username.toLowerCase().normalize()));
    await forEachRow(rows, ({ line, cells, overflows }) => {
        if (overflows)
            throw invalid(
                'it has more cells than the header: put quotes round a cell that holds the separator',
            );
        const details = parseInput(staffMember, {
            ...cells,
            role: cells.role?.toLowerCase() || undefined,
        });
        const earlier = listed.get(details.username);
        if (earlier) throw invalid(`"${details.username}" is already on line ${earlier.line}`);
        const manager = cells.manager?.toLowerCase().normalize();
        if (manager && !usernames.has(manager) && !existing.has(manager)) {
            throw invalid(`the manager "${cells.manager}" is nobody's username`);
        }
        listed.set(details.username, { line, details, manager });
    });
    return [...listed.values()];
}

async function applyRows(context, tx, operator, people, existing) {
    const ids = new Map([...existing].map(([username, { id }]) => [username, id]));
    const change = ({ details }, changes) =>
        changeAccount(context, operator, ids.get(details.username), changes, tx);

    for (const { details, passwordHash } of people.filter(({ isNew }) => isNew)) {
        const account = {
            ...details,
            role: details.role ?? 'employee',
            passwordHash,
            mustChangePassword: true,
        };
        ids.set(details.username, (await insertAccount(context, tx, operator, account)).id);
    }
    const changed = people.filter(({ isChanged }) => isChanged);
    // New admins first, so that replacing the only admin never leaves the company without one.
    changed.sort((a, b) => (b.details.role === 'admin') - (a.details.role === 'admin'));
    // Old managers go before any new one is set, or a reshuffle could pass through a circle.
    await forEachRow(changed, (row) =>
        change(row, { ...row.details, managerId: row.hasNewManager ? null : undefined }),
    );
    const moved = people.filter(({ hasNewManager, manager }) => hasNewManager && manager);
    await forEachRow(moved, (row) => change(row, { managerId: ids.get(row.manager) }));
}

const DRY_RUN = Symbol('undoes the transaction');

/**
 * Issues and updates the accounts of a staff list, all or none. Nobody is disabled or enabled.
 * Returns `{issued: [{username, password}], updated, unchanged}`.
 */
export async function importStaff(context, operator, rows, { dryRun }) {
    const users = await findColleagues(context.db, operator);
    const existing = new Map(users.map((user) => [user.username, user]));
    const usernameOf = new Map(users.map(({ id, username }) => [id, username]));

    const people = (await checkRows(rows, existing)).map((row) => {
        const old = existing.get(row.details.username);
        const hasNewManager =
            row.manager !== undefined && row.manager !== (usernameOf.get(old?.managerId) ?? '');
        const differs = ([name, value]) => value !== undefined && value !== old[name];
        const isChanged =
            Boolean(old) && (hasNewManager || Object.entries(row.details).some(differs));
        return { ...row, isNew: !old, hasNewManager, isChanged };
    });
    const newcomers = people.filter(({ isNew }) => isNew);
    await Promise.all(
        newcomers.map(async (row) => {
            row.password = generatePassword();
            row.passwordHash = dryRun ? '' : await hashPassword(row.password);
        }),
    );

    await inTransaction(context.db, async (tx) => {
        await applyRows(context, tx, operator, people, existing);
        if (dryRun) throw DRY_RUN;
    }).catch((thrown) => {
        if (thrown !== DRY_RUN) throw thrown;
    });

    const updated = people.filter(({ isChanged }) => isChanged).length;
    return {
        issued: newcomers.map(({ details, password }) => ({
            username: details.username,
            password,
        })),
        updated,
        unchanged: people.length - updated - newcomers.length,
    };
}
