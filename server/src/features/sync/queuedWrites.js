import { ALREADY_SAVED, conflict } from '../../../../domain/errors.js';
import { madeAtOf } from '../../../../domain/queuedTime.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';

const KEEP_KEYS_MS = 180 * 24 * 3_600_000;
const EARLIER_SAVED =
    'An earlier version was already saved, and may lack your changes. Check it before you send this one too.';

/** The id of the record that this key has made, if it has. */
export async function findWritten(db, actor, key) {
    const earlier = await db
        .selectFrom('queuedWrites')
        .select('recordId')
        .where((eb) => eb.and({ userId: actor.id, key }))
        .executeTakeFirst();
    return earlier?.recordId;
}

/**
 * Performs a queued write once, however often it is sent. `write(tx, madeAt)` returns the id of its
 * record, and so does this, also for a repeat: answer by reading that record as it now stands.
 * A refusal undoes the key with everything else, so that Retry can succeed.
 */
export function writeOnce(db, actor, body, write) {
    return inTransaction(db, async (tx) => {
        if (!body.idempotencyKey) return write(tx, madeAtOf(body));

        const identity = { userId: actor.id, key: body.idempotencyKey };
        const isThisWrite = (eb) => eb.and(identity);
        const isFirst = await tx
            .insertInto('queuedWrites')
            .values({ ...identity, createdAt: now() })
            .onConflict((clash) => clash.doNothing())
            .returning('key')
            .executeTakeFirst();
        if (!isFirst) {
            if (body.isCorrection) throw conflict(EARLIER_SAVED, ALREADY_SAVED);
            return findWritten(tx, actor, identity.key);
        }
        const recordId = await write(tx, madeAtOf(body));
        await tx.updateTable('queuedWrites').set({ recordId }).where(isThisWrite).execute();
        return recordId;
    });
}

export const forgetOldKeys = (db) =>
    db.deleteFrom('queuedWrites').where('createdAt', '<', now(-KEEP_KEYS_MS)).execute();
