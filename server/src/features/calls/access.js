import { notFound } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { activeMemberIds, lockConversations, selectMemberships } from '../chat/access.js';

export const selectLiveCalls = (db) =>
    db.selectFrom('calls').selectAll().where('endedAt', 'is', null);

/** The one rule: a conversation's current members see its calls, from when they joined it. */
const selectVisibleCalls = (db, actor) =>
    selectMemberships(db, actor)
        .innerJoin('calls', 'calls.conversationId', 'conversations.id')
        .selectAll('calls')
        .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', eb.ref('joinedAt')));

export async function findCall(db, actor, id) {
    const call = await selectVisibleCalls(db, actor).where('calls.id', '=', id).executeTakeFirst();
    if (!call) throw notFound('call');
    return call;
}

export function listLiveCalls(db, actor, paging) {
    const visible = selectVisibleCalls(db, actor).where('endedAt', 'is', null);
    return selectPage(db.selectFrom(visible.as('live')).selectAll(), paging, ['id'], 'desc');
}

/**
 * The call as it stands once nothing else can change it or its members. The conversation is locked
 * first, in the order that starting a call and removing a member also take.
 */
export async function lockCall(tx, { id, conversationId }) {
    await lockConversations(tx, [conversationId]);
    return locked(tx, tx.selectFrom('calls').selectAll().where('id', '=', id)).executeTakeFirst();
}

export async function readAudience(db, conversationId) {
    const { isGroup } = await db
        .selectFrom('conversations')
        .select('isGroup')
        .where('id', '=', conversationId)
        .executeTakeFirstOrThrow();
    return { isGroup, memberIds: await activeMemberIds(db, conversationId) };
}
