// PostgreSQL's codes for a deadlock, and for a row deleted while another came to name it. Another
// attempt sees what the other transaction did.
const LOST_A_RACE = ['40P01', '23503'];
const MAX_ATTEMPTS = 4;

const callbacks = new WeakMap();

/**
 * Runs `work(tx)` in a transaction, or in the caller's if `db` is one. Inside, use only `tx` and
 * wait for nothing but the database: SQLite has one connection, which `db` would wait for forever.
 */
export async function inTransaction(db, work, attempt = 1) {
    if (db.isTransaction) return work(db);

    const pending = { before: [], after: [] };
    let result;
    try {
        result = await db.transaction().execute(async (tx) => {
            callbacks.set(tx, pending);
            const value = await work(tx);
            for (const callback of pending.before) await callback();
            return value;
        });
    } catch (error) {
        if (!LOST_A_RACE.includes(error.code) || attempt === MAX_ATTEMPTS) throw error;
        return inTransaction(db, work, attempt + 1);
    }
    for (const callback of pending.after) callback();
    return result;
}

export const beforeCommit = (tx, callback) => void callbacks.get(tx).before.push(callback);

/** For live events and the like, which must not tell of a write that may yet be undone. */
export const afterCommit = (tx, callback) => void callbacks.get(tx).after.push(callback);
