import { setImmediate as breathe } from 'node:timers/promises';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId } from '../../infra/ids.js';

const CHANGES = ['sent', 'revised'];
const ENTRIES_AT_ONCE = 1000;
const MESSAGES_AT_ONCE = 5000;
// It rests in proportion to its last turn. A quiet server so takes turns too short to delay a
// message, and a busy one takes large batches, which cost half as much for each message.
const REST = { timesLastTurn: 3, maxMs: 1000 };
// For what a crash or another server left behind.
const POLL_MS = 1000;

const insertEntry = precompiled((db, { change, id, messageIds }) =>
    db.insertInto('messageBacklog').values({ change, id, messageIds }),
);
const selectEntries = (db) =>
    db.selectFrom('messageBacklog').selectAll().orderBy('id').limit(ENTRIES_AT_ONCE);
const findAnyEntry = precompiled((db) => selectEntries(db).limit(1));
const lockEntries = precompiled((db) => locked(db, selectEntries(db)));
const deleteEntries = precompiled((db, { ids }) =>
    db.deleteFrom('messageBacklog').where(isAmong(db, 'id', ids)),
);
const findMessages = precompiled((db, { ids }) =>
    db
        .selectFrom('messages')
        .select(['id', 'conversationId', 'seq', 'senderId', 'kind', 'body', 'attachment'])
        .select(['mentions', 'deletedAt'])
        .where(isAmong(db, 'id', ids))
        .orderBy('id'),
);

/** Returns whether more is waiting. */
async function handOverOldest(hooks, tx) {
    const waiting = await lockEntries(tx);
    let count = 0;
    const taken = [];
    for (const entry of waiting) {
        if (count >= MESSAGES_AT_ONCE) break;
        count += entry.messageIds.length;
        taken.push(entry);
    }
    for (const change of CHANGES) {
        const ids = taken.flatMap((entry) => (entry.change === change ? entry.messageIds : []));
        if (ids.length) await hooks.run(`messages:${change}`, tx, await findMessages(tx, { ids }));
    }
    await deleteEntries(tx, { ids: taken.map(({ id }) => id) });
    return taken.length < waiting.length || waiting.length === ENTRIES_AT_ONCE;
}

/**
 * Runs the hooks `messages:sent` and `messages:revised` off the send path, with `(tx, rows)` as the
 * rows then stand. A batch leaves the backlog in that same transaction, so nothing is skipped or
 * repeated after a crash.
 */
export function createBacklog({ db, hooks, log }) {
    let running = false;
    let draining = null;
    let resting = null;
    let lastTurnMs = 0;
    let poll;

    async function drain() {
        if (!(await findAnyEntry(db)).length) return;
        const start = performance.now();
        // SQLite answers without waiting, so a long backlog would otherwise stall every socket.
        while (running && (await inTransaction(db, (tx) => handOverOldest(hooks, tx)))) {
            await breathe();
        }
        lastTurnMs = performance.now() - start;
    }

    function wake() {
        if (!running || resting) return;
        const restMs = Math.min(lastTurnMs * REST.timesLastTurn, REST.maxMs);
        resting = setTimeout(() => {
            resting = null;
            if (draining) return wake();
            draining = drain()
                .catch((err) => log.error({ err }, 'could not index and push messages'))
                .then(() => (draining = null));
        }, restMs);
    }

    hooks.add('server:starting', () => {
        running = true;
        poll = setInterval(wake, POLL_MS);
        wake();
    });
    hooks.add('server:stopping', () => {
        running = false;
        clearInterval(poll);
        clearTimeout(resting);
        return draining;
    });

    return {
        /** One row, however many messages there are. `change` is 'sent' or 'revised'. */
        async add(tx, change, ids) {
            if (!ids.length) return;
            await insertEntry(tx, { change, id: newId(), messageIds: JSON.stringify(ids) });
            afterCommit(tx, wake);
        },
    };
}
