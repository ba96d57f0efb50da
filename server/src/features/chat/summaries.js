import { sql } from 'kysely';
import { MAX_UNREAD_COUNT } from '../../../../domain/chat.js';
import { EVERYONE } from '../../../../domain/chatText.js';
import { notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { selectMemberships, selectMessagesBy, selectVisibleMessages } from './access.js';
import { presentMessages, withStatus } from './messages.js';

/** How far every other active member has read; with none active, how far any other member has. */
export function othersReadSeq(eb) {
    const others = eb
        .selectFrom('conversationMembers as other')
        .select('other.readSeq')
        .whereRef('other.conversationId', '=', 'conversationMembers.conversationId')
        .whereRef('other.userId', '!=', 'conversationMembers.userId')
        .limit(sql.lit(1));
    const isActive = eb.selectFrom('users').select('active').whereRef('id', '=', 'other.userId');
    const slowest = others.where(isActive).orderBy('other.readSeq');
    const furthest = others.orderBy('other.readSeq', 'desc');
    return eb.fn.coalesce(slowest, furthest, sql.lit(0)).as('othersReadSeq');
}

function countUnread(eb, mentioning) {
    const isMentioned = (id) => sql`cast(mentions as text) like ${`%"${id}"%`}`;
    const unread = eb
        .selectFrom('messages')
        .select('seq')
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .whereRef('seq', '>', 'conversationMembers.readSeq')
        .whereRef('senderId', '!=', 'conversationMembers.userId')
        .limit(sql.lit(MAX_UNREAD_COUNT));
    const counted = mentioning
        ? unread.where('mentions', 'is not', null).where(eb.or(mentioning.map(isMentioned)))
        : unread.where('kind', '!=', 'system').where('deletedAt', 'is', null);
    return eb.selectFrom(counted.as('unread')).select(eb.fn.countAll().as('count'));
}

/** One statement, so that the counts are those at `head`, and a device can count on from there. */
export const selectSummaries = (db, actor) =>
    selectMemberships(db, actor)
        .select(['id', 'companyId', 'isGroup', 'title', 'pictureId', 'folderId', 'createdAt'])
        .select(['historyVisible', 'adminsOnly', 'head', 'lastSeq', 'rosterSeq', 'lastMessageAt'])
        .select(['joinedSeq', 'visibleAfterSeq', 'readSeq', 'version'])
        .select(['muted', 'pinned', 'markedUnread', 'archivedSeq'])
        .select((eb) => [
            othersReadSeq(eb),
            countUnread(eb).as('unreadCount'),
            countUnread(eb, [actor.id, EVERYONE]).as('mentionCount'),
            countUnread(eb, [actor.id]).as('namedCount'),
        ]);

// Worked out when read, so that a new message brings a chat back with no write for each member.
export const isArchived = ({ archivedSeq, muted, lastSeq }) =>
    archivedSeq !== null && (muted || lastSeq <= archivedSeq);

export function toSummary(row) {
    const { archivedSeq, rosterSeq, joinedSeq, visibleAfterSeq, ...summary } = row;
    return { ...summary, archived: isArchived(row) };
}

export async function readRosters(db, ids) {
    const rosters = new Map(ids.map((id) => [id, { memberIds: [], adminIds: [], joinedSeqs: {} }]));
    const members = await db
        .selectFrom('conversationMembers')
        .select(['conversationId', 'userId', 'isAdmin', 'joinedSeq'])
        .where(isAmong(db, 'conversationId', ids))
        .orderBy('joinedSeq')
        .orderBy('userId')
        .execute();
    for (const { conversationId, userId, isAdmin, joinedSeq } of members) {
        const roster = rosters.get(conversationId);
        roster.memberIds.push(userId);
        if (isAdmin) roster.adminIds.push(userId);
        if (joinedSeq) roster.joinedSeqs[userId] = joinedSeq;
    }
    return rosters;
}

/** A map from each of `ids` to those of the query's messages that are in it. */
async function messagesByConversation(db, actor, ids, query) {
    const found = new Map(ids.map((id) => [id, []]));
    for (const message of await presentMessages(db, actor, await query.execute())) {
        found.get(message.conversationId).push(message);
    }
    return found;
}

export function readPins(db, actor, ids) {
    const pinned = selectVisibleMessages(db, actor)
        .selectAll('messages')
        .where(isAmong(db, 'messages.conversationId', ids))
        .where('pinnedAt', 'is not', null)
        .orderBy('pinnedAt', 'desc')
        .orderBy('id', 'desc');
    return messagesByConversation(db, actor, ids, pinned);
}

async function presentConversations(db, actor, rows) {
    const ids = rows.map(({ id }) => id);
    const lastSeqs = Object.fromEntries(rows.map(({ id, lastSeq }) => [id, lastSeq]));
    const latest = selectMessagesBy(db, actor, 'seq', '=', lastSeqs);
    const lastMessages = await messagesByConversation(db, actor, ids, latest);
    const rosters = await readRosters(db, ids);
    const pins = await readPins(db, actor, ids);
    return rows.map((row) => {
        const [lastMessage] = lastMessages.get(row.id);
        return {
            ...toSummary(row),
            ...rosters.get(row.id),
            lastMessage: lastMessage ? withStatus(lastMessage, actor, row.othersReadSeq) : null,
            pinnedMessages: pins.get(row.id),
        };
    });
}

export async function getConversation(db, actor, id) {
    const row = await selectSummaries(db, actor).where('id', '=', id).executeTakeFirst();
    if (!row) throw notFound('conversation');
    const [conversation] = await presentConversations(db, actor, [row]);
    return conversation;
}

export async function listConversations({ db }, actor, paging) {
    const ordered = selectMemberships(db, actor).select(['lastMessageAt', 'id']);
    const { items, nextCursor } = await selectPage(
        ordered,
        paging,
        ['lastMessageAt', 'id'],
        'desc',
    );
    const ids = items.map(({ id }) => id);
    const rows = await selectSummaries(db, actor)
        .where(isAmong(db, 'conversationId', ids))
        .execute();
    rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    return { items: await presentConversations(db, actor, rows), nextCursor };
}
