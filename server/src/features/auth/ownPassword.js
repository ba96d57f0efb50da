import { invalid } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { hashPassword, isRightPassword } from './passwords.js';
import { endSessions } from './sessions.js';
import { hashToken, issueToken } from './tokens.js';

// Not 401, which the app takes for an expired sign-in.
async function requireOwnPassword(db, actor, password, field) {
    const account = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('id', '=', actor.id)
        .executeTakeFirst();
    if (!(await isRightPassword(db, account, password))) throw invalid('Wrong password', field);
    return account;
}

export async function changePassword(context, actor, { currentPassword, newPassword }) {
    const account = await requireOwnPassword(context.db, actor, currentPassword, 'currentPassword');
    if (newPassword.normalize('NFKC') === currentPassword.normalize('NFKC')) {
        throw invalid('Choose a password that differs from the current one', 'newPassword');
    }
    const passwordHash = await hashPassword(newPassword);
    await inTransaction(context.db, async (tx) => {
        const changed = await tx
            .updateTable('users')
            .set({ passwordHash, mustChangePassword: false })
            .where((eb) => eb.and(account))
            .returning('id')
            .executeTakeFirst();
        if (!changed) throw invalid('Wrong password', 'currentPassword');
        await endSessions(context, tx, (eb) =>
            eb('userId', '=', actor.id).and('id', '!=', actor.sessionId),
        );
    });
}

export async function confirmPassword({ db }, actor, password) {
    await requireOwnPassword(db, actor, password, 'password');
    return { confirmToken: await issueToken(db, 'confirm', actor.sessionId) };
}

/** Uses up a token from `confirmPassword`, unless the transaction is then undone. */
export async function spendConfirmation(tx, actor, confirmToken) {
    const ownSessions = tx.selectFrom('sessions').select('id').where('userId', '=', actor.id);
    const spent = await tx
        .deleteFrom('tokens')
        .where('hash', '=', hashToken(confirmToken))
        .where('purpose', '=', 'confirm')
        .where('sessionId', 'in', ownSessions.where('endedAt', 'is', null))
        .where('expiresAt', '>', now())
        .returning('hash')
        .executeTakeFirst();
    if (!spent) throw invalid('Confirm your password again', 'confirmToken');
}
