import { signInNeeded } from '../../../../domain/errors.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';

export const forgetDevices = (tx, sessionIds) =>
    tx
        .deleteFrom('devices')
        .where(isAmong(tx, 'sessionId', sessionIds))
        .execute();

/** A sign-in has one device, and a token belongs to whoever registered it last. */
export function registerDevice({ db }, { id: userId, sessionId }, { pushToken, platform }) {
    return inTransaction(db, async (tx) => {
        // Locked, so that a sign-out at the same moment cannot leave the device behind.
        const session = tx.selectFrom('sessions').select('endedAt').where('id', '=', sessionId);
        if ((await locked(tx, session).executeTakeFirstOrThrow()).endedAt) throw signInNeeded();

        await forgetDevices(tx, [sessionId]);
        const device = { pushToken, sessionId, userId, platform, updatedAt: now() };
        return tx
            .insertInto('devices')
            .values(device)
            .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(device))
            .returning(['userId', 'pushToken', 'platform', 'updatedAt'])
            .executeTakeFirstOrThrow();
    });
}
