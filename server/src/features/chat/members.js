import { MAX_GROUP_SIZE, TOO_MANY_MEMBERS } from '../../../../domain/chat.js';
import { conflict, invalid, notFound } from '../../../../domain/errors.js';
import { inChunks } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { requireActiveColleagues } from '../people/directory.js';
import {
    lockConversations,
    lockMembership,
    requireGroup,
    requireGroupAdmin,
    selectMembers,
    selectMemberships,
} from './access.js';
import { emitConversationChanged, readAudience } from './audience.js';
import { postSystemLine } from './posting.js';
import { getConversation } from './summaries.js';

export function requireGroupSize(size) {
    if (size > MAX_GROUP_SIZE) throw invalid(TOO_MANY_MEMBERS);
}

/** Earlier messages are never unread for a newcomer, even where they are visible. */
export async function insertMembers(tx, { id, head, historyVisible }, userIds, adminId) {
    const joinedAt = now();
    const rows = userIds.map((userId) => ({
        conversationId: id,
        userId,
        isAdmin: userId === adminId,
        joinedAt,
        joinedSeq: head,
        readSeq: head,
        visibleAfterSeq: historyVisible ? 0 : head,
    }));
    for (const chunk of inChunks(rows)) {
        await tx.insertInto('conversationMembers').values(chunk).execute();
    }
}

const isMember = (conversationId, userId) => (eb) => eb.and({ conversationId, userId });

const storeAdmin = (tx, conversationId, userId, isAdmin) =>
    tx
        .updateTable('conversationMembers')
        .set({ isAdmin })
        .where(isMember(conversationId, userId))
        .execute();

const announceMembers = ({ hooks }, tx, conversation, { addedIds = [], removedIds = [] } = {}) =>
    hooks.run('group:membersChanged', tx, { conversation, addedIds, removedIds });

/** With no active admin left, the longest-standing member takes over. */
async function keepAnAdmin(context, tx, conversationId) {
    const first = await selectMembers(tx, [conversationId])
        .select(['userId', 'isAdmin'])
        .orderBy('active', 'desc')
        .orderBy('isAdmin', 'desc')
        .orderBy('joinedSeq')
        .orderBy('userId')
        .limit(1)
        .executeTakeFirst();
    if (!first || first.isAdmin) return false;
    await storeAdmin(tx, conversationId, first.userId, true);
    await postSystemLine(context, tx, conversationId, first.userId, { type: 'tookOver' });
    return true;
}

export function addMembers(context, actor, id, userIds) {
    return inTransaction(context.db, async (tx) => {
        const group = await lockMembership(tx, actor, id);
        requireGroupAdmin(group);
        const { byId } = await readAudience(tx, id);
        const addedIds = [...new Set(userIds)].filter((userId) => !byId.has(userId));
        if (addedIds.length) {
            requireGroupSize(byId.size + addedIds.length);
            await requireActiveColleagues(tx, actor, addedIds, 'userIds');
            await insertMembers(tx, group, addedIds);
            await postSystemLine(context, tx, id, actor.id, { type: 'added', userIds: addedIds });
            await announceMembers(context, tx, group, { addedIds });
        }
        return getConversation(tx, actor, id);
    });
}

/** Removing oneself is leaving, which anyone may do. */
export function removeMember(context, actor, id, userId) {
    return inTransaction(context.db, async (tx) => {
        const group = await lockMembership(tx, actor, id);
        const isLeaving = userId === actor.id;
        (isLeaving ? requireGroup : requireGroupAdmin)(group);
        const removed = await tx
            .deleteFrom('conversationMembers')
            .where(isMember(id, userId))
            .returning('userId')
            .executeTakeFirst();
        if (!removed) throw notFound('member');

        const event = isLeaving ? { type: 'left' } : { type: 'removed', userIds: [userId] };
        await postSystemLine(context, tx, id, actor.id, event);
        await keepAnAdmin(context, tx, id);
        await announceMembers(context, tx, group, { removedIds: [userId] });
        afterCommit(tx, () => emitConversationChanged(context, id, [userId]));
        return { conversationId: id, userId };
    });
}

export function setAdmin(context, actor, id, userId, isAdmin) {
    return inTransaction(context.db, async (tx) => {
        const group = await lockMembership(tx, actor, id);
        requireGroupAdmin(group);
        const { byId, active } = await readAudience(tx, id);
        if (!byId.has(userId)) throw notFound('member');
        if (byId.get(userId).isAdmin !== isAdmin) {
            if (!isAdmin && !active.some((other) => other.isAdmin && other.userId !== userId)) {
                throw conflict('Make someone else an admin first', 'LAST_ADMIN');
            }
            await storeAdmin(tx, id, userId, isAdmin);
            const event = { type: isAdmin ? 'promoted' : 'demoted', userIds: [userId] };
            await postSystemLine(context, tx, id, actor.id, event);
            await announceMembers(context, tx, group);
        }
        return getConversation(tx, actor, id);
    });
}

/** Disabling a group's only admin, or enabling its only member, must not leave it without one. */
export async function keepAdminsAfterAccountChange(context, tx, { before, after }) {
    if (before.active === after.active) return;
    const affected = await selectMemberships(tx, after)
        .select('id')
        .where('isGroup', '=', true)
        .where('isAdmin', '=', !after.active)
        .execute();
    const ids = affected.map(({ id }) => id);
    for (const group of await lockConversations(tx, ids)) {
        if (await keepAnAdmin(context, tx, group.id)) await announceMembers(context, tx, group);
    }
}
