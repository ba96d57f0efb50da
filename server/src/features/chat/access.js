import { sql } from 'kysely';
import { forbidden, invalid, notFound } from '../../../../domain/errors.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { numbersByKey } from '../../infra/database/numbersByKey.js';
import { precompiled } from '../../infra/database/precompiled.js';

/** The actor's conversations, each joined to their own member row. */
export const selectMemberships = (db, actor) =>
    db
        .selectFrom('conversationMembers')
        .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
        .where('conversationMembers.userId', '=', actor.id);

/** The conversation's columns together with those of the actor's place in it. */
export async function requireMembership(db, actor, conversationId) {
    const membership = await selectMemberships(db, actor)
        .selectAll()
        .where('conversationMembers.conversationId', '=', conversationId)
        .executeTakeFirst();
    if (!membership) throw notFound('conversation');
    return membership;
}

const lockInOrder = precompiled((tx, { ids }) =>
    locked(
        tx,
        tx
            .selectFrom('conversations')
            .selectAll()
            .where(isAmong(tx, 'id', ids))
            .orderBy('id'),
    ),
);

/** Whatever takes a stream number or changes the members holds this lock, taken in order of id. */
export const lockConversations = (tx, ids) => lockInOrder(tx, { ids });

export async function lockMembership(tx, actor, conversationId) {
    await lockConversations(tx, [conversationId]);
    return requireMembership(tx, actor, conversationId);
}

export function requireGroup({ isGroup }) {
    if (!isGroup) throw invalid('This can be done only in a group');
}

export function requireGroupAdmin(membership) {
    requireGroup(membership);
    if (!membership.isAdmin) throw forbidden("Only the group's admins can do this");
}

/**
 * The one rule for messages: current members see those after their history limit. It only filters
 * what the query found. Left the choice, SQLite starts from the member and reads all their history;
 * it keeps the order of a cross join. PostgreSQL does the same unless the id is an expression.
 */
const onlyVisible = (query, actor) =>
    query
        .crossJoin('conversationMembers')
        .where('conversationMembers.conversationId', '=', sql`messages."conversationId" || ''`)
        .where('conversationMembers.userId', '=', actor.id)
        .whereRef('messages.seq', '>', 'conversationMembers.visibleAfterSeq');

export const selectVisibleMessages = (db, actor) => onlyVisible(db.selectFrom('messages'), actor);

/** Visible messages whose `column` compares so with their conversation's number in `numbers`. */
export function selectMessagesBy(db, actor, column, operator, numbers) {
    const found = db
        .selectFrom(numbersByKey(db, numbers, 'numbers'))
        .crossJoin('messages')
        .selectAll('messages')
        .whereRef('messages.conversationId', '=', 'numbers.key')
        .whereRef(column, operator, 'numbers.value');
    return onlyVisible(found, actor);
}

/** `id` may also be the key that the actor sent it with, for a device that has seen no answer yet. */
export async function requireMessage(db, actor, id) {
    const matching = (columns) =>
        selectVisibleMessages(db, actor)
            .selectAll('messages')
            .where((eb) => eb.and(columns))
            .executeTakeFirst();
    const row = (await matching({ id })) ?? (await matching({ senderId: actor.id, clientKey: id }));
    if (!row) throw notFound('message');
    return row;
}

/** The message as it stands once its conversation is locked, and the actor's membership. */
export async function lockMessage(tx, actor, id) {
    const { conversationId } = await requireMessage(tx, actor, id);
    const membership = await lockMembership(tx, actor, conversationId);
    return { membership, row: await requireMessage(tx, actor, id) };
}

export const selectMembers = (db, conversationIds) =>
    db
        .selectFrom('conversationMembers')
        .innerJoin('users', 'users.id', 'conversationMembers.userId')
        .where(isAmong(db, 'conversationId', conversationIds));

export async function activeMemberIds(db, conversationId) {
    const members = await selectMembers(db, [conversationId])
        .select('userId')
        .where('active', '=', true)
        .execute();
    return members.map(({ userId }) => userId);
}
