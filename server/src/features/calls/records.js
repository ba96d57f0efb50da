import { describeCall, isLive } from '../../../../domain/calls.js';
import { afterCommit } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { userRoom } from '../../infra/realtime.js';
import { postCallMessage } from '../chat/posting.js';
import { readAudience } from './access.js';
import { seatOf } from './seating.js';

function stateOf({ answeredAt, endedAt }) {
    if (endedAt) return answeredAt ? 'ended' : 'missed';
    return answeredAt ? 'active' : 'ringing';
}

/** A call as its conversation's members see it. `asOf` lets a device with a wrong clock time it. */
export const toCall = ({ seats, hostId, hostSeenAt, ...call }) => ({
    ...call,
    state: stateOf(call),
    participantIds: seats.map(({ userId }) => userId),
    mutedIds: seats.filter(({ muted }) => muted).map(({ userId }) => userId),
    asOf: now(),
});

export const toColumns = (call) => ({
    ...call,
    seats: JSON.stringify(call.seats),
    respondedIds: JSON.stringify(call.respondedIds),
});

/**
 * Saves what `change(audience)` makes of a locked call, and tells the members. Every end of a call
 * passes through here, which is why each leaves exactly one message.
 */
export async function saveCall(context, tx, before, change) {
    const audience = await readAudience(tx, before.conversationId);
    const changed = change(audience);
    if (changed === before) return toCall(before);

    const call = { ...changed, version: before.version + 1 };
    const { id, conversationId, startedBy, ...columns } = toColumns(call);
    await tx.updateTable('calls').set(columns).where('id', '=', id).execute();
    if (!isLive(call)) {
        await postCallMessage(context, tx, {
            conversationId,
            senderId: startedBy,
            body: describeCall(call),
            event: { callId: id, state: stateOf(call) },
        });
    }

    const vacated = before.seats.filter((seat) => seatOf(call, seat.userId)?.id !== seat.id);
    afterCommit(tx, () => {
        const { realtime, callHost } = context;
        realtime.emit(audience.memberIds.map(userRoom), 'call:state', toCall(call));
        if (!vacated.length) return;
        const socketIds = vacated.map(({ socketId }) => socketId);
        realtime.emit(socketIds, 'call:unseated', { callId: id });
        callHost.prune(call.hostId);
    });
    return toCall(call);
}
