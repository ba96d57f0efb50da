import { inChunks, isAmong, locked } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId } from '../../infra/ids.js';

const GATHER_MS = 200;
// For what a crash or another server left behind.
const POLL_MS = 1000;
const ENTRIES_AT_ONCE = 200;
const MESSAGES_AT_ONCE = 500;

/**
 * Has `follow(tx, rows)` told of new messages off the send path, in batches, as the rows then stand.
 * The batch leaves the backlog in the same transaction, so nothing is skipped or repeated after a
 * crash. With `withChanges`, edited and deleted messages come again.
 */
export function followMessages(context, name, follow, { withChanges = false } = {}) {
    const { db, hooks, log } = context;
    let running = false;
    let draining = null;
    let soon = null;
    let poll;

    const selectBacklog = (from) =>
        from
            .selectFrom('messageBacklog')
            .select(['id', 'messageIds'])
            .where('follower', '=', name)
            .orderBy('id');

    async function followOldest(tx) {
        const waiting = await locked(tx, selectBacklog(tx).limit(ENTRIES_AT_ONCE)).execute();
        const entryIds = [];
        const messageIds = [];
        for (const entry of waiting) {
            if (messageIds.length >= MESSAGES_AT_ONCE) break;
            entryIds.push(entry.id);
            messageIds.push(...entry.messageIds);
        }
        for (const ids of inChunks([...new Set(messageIds)], 2 * MESSAGES_AT_ONCE)) {
            const rows = await tx
                .selectFrom('messages')
                .select(['id', 'conversationId', 'seq', 'senderId', 'kind', 'body', 'attachment'])
                .select(['mentions', 'sentAt', 'editedAt', 'deletedAt'])
                .where(isAmong(tx, 'id', ids))
                .orderBy('id')
                .execute();
            await follow(tx, rows);
        }
        await tx
            .deleteFrom('messageBacklog')
            .where('follower', '=', name)
            .where(isAmong(tx, 'id', entryIds))
            .execute();
        return entryIds.length < waiting.length || waiting.length === ENTRIES_AT_ONCE;
    }

    async function drain() {
        if (!(await selectBacklog(db).limit(1).executeTakeFirst())) return;
        while (running && (await inTransaction(db, followOldest))) {
            // SQLite answers without waiting, so a long backlog would otherwise stall every socket.
            await new Promise((resolve) => setImmediate(resolve));
        }
    }

    function wake() {
        if (!running || soon) return;
        soon = setTimeout(() => {
            soon = null;
            if (draining) return wake();
            draining = drain()
                .catch((err) => log.error({ err, follower: name }, 'could not follow messages'))
                .then(() => (draining = null));
        }, GATHER_MS);
    }

    hooks.add('chat:followers', { name, withChanges, wake });
    hooks.add('server:starting', () => {
        running = true;
        poll = setInterval(wake, POLL_MS);
        wake();
    });
    hooks.add('server:stopping', () => {
        running = false;
        clearInterval(poll);
        clearTimeout(soon);
        return draining;
    });
}

/** One row for each follower, however many messages there are. */
export async function addToBacklog({ hooks }, tx, ids, { areChanges = false } = {}) {
    const followers = hooks.list('chat:followers').filter((one) => one.withChanges || !areChanges);
    if (!ids.length || !followers.length) return;
    const entry = { id: newId(), messageIds: JSON.stringify(ids) };
    await tx
        .insertInto('messageBacklog')
        .values(followers.map(({ name }) => ({ follower: name, ...entry })))
        .execute();
    afterCommit(tx, () => followers.forEach(({ wake }) => wake()));
}
