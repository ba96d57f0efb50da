import { conflict, invalid } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { userRoom } from '../../infra/realtime.js';
import { forgetAttempts, hashPassword } from '../auth/passwords.js';
import { endSessions } from '../auth/sessions.js';
import { noteChange } from '../sync/changes.js';
import { requireAdmin } from './access.js';
import { recordAudit } from './audit.js';
import { getColleague, requireActiveColleagues } from './directory.js';
import { managersAbove } from './hierarchy.js';

export async function insertAccount(context, tx, actor, details) {
    const { companyId } = actor;
    if (details.managerId)
        await requireActiveColleagues(tx, actor, [details.managerId], 'managerId');
    const created = await tx
        .insertInto('users')
        .values({ ...details, id: newId(), companyId, createdAt: now() })
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!created) {
        const message = 'Someone already has this username';
        throw conflict(message, 'USERNAME_TAKEN', { username: message });
    }
    await recordAudit(tx, actor, 'account.issued', created.id, { role: details.role });
    noteChange(context, tx, 'user', created.id, { companyId });
    return getColleague(tx, actor, created.id);
}

export async function issueAccount(context, actor, { password, ...details }) {
    requireAdmin(actor);
    const passwordHash = await hashPassword(password);
    return inTransaction(context.db, (tx) =>
        insertAccount(context, tx, actor, { ...details, passwordHash }),
    );
}

async function requireValidManager(tx, actor, userId, managerId) {
    await requireActiveColleagues(tx, actor, [managerId], 'managerId');
    const above = await managersAbove(tx, managerId);
    if (managerId === userId || above.some(({ id }) => id === userId)) {
        throw invalid('Nobody can report to themselves or to their own team', 'managerId');
    }
}

async function requireActiveAdmin(tx, companyId) {
    const admin = await tx
        .selectFrom('users')
        .select('id')
        .where((eb) => eb.and({ companyId, role: 'admin', active: true }))
        .limit(1)
        .executeTakeFirst();
    if (!admin) throw conflict('The company needs at least one active admin', 'LAST_ADMIN');
}

export function changeAccount(context, actor, id, wanted, db = context.db) {
    requireAdmin(actor);
    const { companyId } = actor;
    return inTransaction(db, async (tx) => {
        // One change at a time in a company, or two could together make a circle or leave no admin.
        await locked(
            tx,
            tx.selectFrom('companies').select('id').where('id', '=', companyId),
        ).execute();
        const before = await getColleague(tx, actor, id);
        const changes = Object.fromEntries(
            Object.entries(wanted).filter(
                ([key, value]) => ![undefined, before[key]].includes(value),
            ),
        );
        if (!Object.keys(changes).length) return before;
        if (changes.managerId) await requireValidManager(tx, actor, id, changes.managerId);

        await tx.updateTable('users').set(changes).where('id', '=', id).execute();
        if (before.role === 'admin') await requireActiveAdmin(tx, companyId);
        if (changes.active === false) await endSessions(context, tx, (eb) => eb('userId', '=', id));
        // A socket holds the role that it connected with.
        if (changes.role) afterCommit(tx, () => context.realtime.disconnect(userRoom(id)));

        const after = { ...before, ...changes };
        await recordAudit(tx, actor, 'account.changed', id, changes);
        await context.hooks.run('account:changed', tx, { before, after });
        noteChange(context, tx, 'user', id, { companyId });
        return after;
    });
}

export async function resetPassword(context, actor, id, password) {
    requireAdmin(actor);
    const passwordHash = await hashPassword(password);
    return inTransaction(context.db, async (tx) => {
        const user = await getColleague(tx, actor, id);
        await tx
            .updateTable('users')
            .set({ passwordHash, mustChangePassword: true, passwordResetAt: now() })
            .where('id', '=', id)
            .execute();
        await forgetAttempts(tx, id);
        await endSessions(context, tx, (eb) => eb('userId', '=', id));
        await recordAudit(tx, actor, 'account.passwordReset', id);
        await context.hooks.run('account:passwordReset', tx, user);
        return user;
    });
}
