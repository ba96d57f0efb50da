import { afterCommit } from '../../infra/database/transaction.js';
import { userRoom } from '../../infra/realtime.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { lockMembership, requireMembership, selectMembers } from './access.js';
import { emitConversationChanged } from './audience.js';
import { getConversation, isArchived } from './summaries.js';

// In a larger group only senders hear of a read, or one announcement would cause a million events.
const MAX_MEMBERS_ALL_TOLD = 100;

const updateOwnRow = (db, actor, conversationId, changes) =>
    db
        .updateTable('conversationMembers')
        .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
        .where('conversationId', '=', conversationId)
        .where('userId', '=', actor.id);

const selectActive = (db, conversationId) =>
    selectMembers(db, [conversationId])
        .select(['userId', 'readSeq'])
        .where('active', '=', true)
        .where('conversationId', '=', conversationId);

async function sendersBetween(db, conversationId, fromSeq, toSeq) {
    const senders = db
        .selectFrom('messages')
        .select('senderId')
        .where('conversationId', '=', conversationId)
        .where('seq', '>', fromSeq)
        .where('seq', '<=', toSeq);
    return selectActive(db, conversationId).where('userId', 'in', senders).execute();
}

// Read after the write, so that the later of two readers at once sees both positions.
async function announceRead({ db, realtime }, read, fromSeq, version) {
    const { conversationId, userId, seq } = read;
    const slowestFirst = await selectActive(db, conversationId)
        .orderBy('readSeq')
        .limit(MAX_MEMBERS_ALL_TOLD + 1)
        .execute();
    const told =
        slowestFirst.length > MAX_MEMBERS_ALL_TOLD
            ? await sendersBetween(db, conversationId, fromSeq, seq)
            : slowestFirst;

    const [slowest, nextSlowest] = slowestFirst;
    const others = told.map((member) => member.userId).filter((id) => id !== userId);
    const tell = (userIds, laggard) =>
        realtime.emit(userIds.map(userRoom), 'message:read', {
            ...read,
            othersReadSeq: laggard?.readSeq ?? 0,
        });
    tell(
        others.filter((id) => id !== slowest.userId),
        slowest,
    );
    if (others.includes(slowest?.userId)) tell([slowest.userId], nextSlowest);
    realtime.emit(userRoom(userId), 'message:read', { ...read, version });
}

/** The position only ever moves forward, so a late or repeated request does no harm. */
export async function markRead(context, actor, conversationId, wantedSeq) {
    const { db } = context;
    const { head, readSeq } = await requireMembership(db, actor, conversationId);
    const seq = Math.min(wantedSeq, head);
    if (seq > readSeq) {
        const moved = await updateOwnRow(db, actor, conversationId, {
            readSeq: seq,
            markedUnread: false,
        })
            .where('readSeq', '<', seq)
            .returning('version')
            .executeTakeFirst();
        const read = { conversationId, userId: actor.id, seq };
        if (moved) await announceRead(context, read, readSeq, moved.version);
    }
    return { conversationId, seq: Math.max(seq, readSeq) };
}

export async function changeOwnSettings(context, actor, conversationId, input) {
    await writeOnce(context.db, actor, input, async (tx) => {
        const membership = await lockMembership(tx, actor, conversationId);
        const { muted, pinned, markedUnread, archived = isArchived(membership) } = input;
        const archivedSeq = archived ? membership.lastSeq : null;
        const changes = { muted, pinned, markedUnread, archivedSeq };
        await updateOwnRow(tx, actor, conversationId, changes).execute();
        afterCommit(tx, () => emitConversationChanged(context, conversationId, [actor.id]));
        return conversationId;
    });
    return getConversation(context.db, actor, conversationId);
}
