import { notFound } from '../../../../domain/errors.js';
import { selectPage } from '../../infra/database/paging.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { requireMembership, requireMessage, selectMemberships } from './access.js';
import { presentMessages, withStatus } from './messages.js';
import { othersReadSeq } from './summaries.js';

const findPositions = precompiled((db, { id, conversationId }) =>
    selectMemberships(db, { id })
        .select((eb) => ['visibleAfterSeq', othersReadSeq(eb)])
        .where('conversationId', '=', conversationId),
);

async function requirePositions(db, actor, conversationId) {
    const [positions] = await findPositions(db, { id: actor.id, conversationId });
    if (!positions) throw notFound('conversation');
    return positions;
}

// The history limit is a number here, where `selectVisibleMessages` joins for it, so that it and a
// page's own bound make one range of the index.
const selectAfter = (db, conversationId, seq) =>
    db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', conversationId)
        .where('seq', '>', seq);

const findRun = (direction) =>
    precompiled((db, { conversationId, from, to, limit }) =>
        selectAfter(db, conversationId, from)
            .where('seq', '<', to)
            .orderBy('seq', direction)
            .limit(limit),
    );
const [findOlder, findNewer] = [findRun('desc'), findRun('asc')];

export async function getMessage(db, actor, id) {
    const row = await requireMessage(db, actor, id);
    const positions = await requirePositions(db, actor, row.conversationId);
    const [message] = await presentMessages(db, actor, [row]);
    return withStatus(message, actor, positions.othersReadSeq);
}

/**
 * A run of messages in ascending order: the newest, those `before` or `after` a number, or those
 * `around` one. `nextCursor` goes on in the same direction.
 */
export async function listMessages({ db }, actor, conversationId, query) {
    const { before, after, around, limit } = { ...query, ...query.cursor };
    const positions = await requirePositions(db, actor, conversationId);

    async function run(find, count, seq, to = Number.MAX_SAFE_INTEGER) {
        const from = Math.max(positions.visibleAfterSeq, seq);
        const rows = await find(db, { conversationId, from, to, limit: count + 1 });
        return { rows: rows.slice(0, count), hasMore: rows.length > count };
    }
    const half = Math.floor(limit / 2);
    const [olderCount, newerCount] =
        around !== undefined ? [half, limit - half] : after !== undefined ? [0, limit] : [limit, 0];
    const isBackwards = around === undefined && after === undefined;
    const boundary = around ?? (isBackwards ? before : after + 1);

    const older = await run(findOlder, olderCount, 0, boundary);
    const newer =
        boundary === undefined
            ? { rows: [], hasMore: false }
            : await run(findNewer, newerCount, boundary - 1, isBackwards ? undefined : before);
    const messages = await presentMessages(db, actor, [...older.rows.reverse(), ...newer.rows]);
    const nextCursor = isBackwards
        ? older.hasMore && `before:${messages[0].seq}`
        : newer.hasMore && `after:${messages.at(-1).seq}`;
    return {
        items: messages.map((message) => withStatus(message, actor, positions.othersReadSeq)),
        nextCursor: nextCursor || null,
        hasOlder: older.hasMore,
        hasNewer: newer.hasMore,
    };
}

export async function listMedia({ db }, actor, conversationId, { kind, ...paging }) {
    const membership = await requireMembership(db, actor, conversationId);
    const media = selectAfter(db, conversationId, membership.visibleAfterSeq)
        .where('kind', '=', kind)
        .where('attachmentId', 'is not', null);
    const { items, nextCursor } = await selectPage(media, paging, ['seq'], 'desc');
    return { items: await presentMessages(db, actor, items), nextCursor };
}
