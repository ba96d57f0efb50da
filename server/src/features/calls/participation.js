import { isLive } from '../../../../domain/calls.js';
import { conflict, forbidden } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { userRoom } from '../../infra/realtime.js';
import { lockMembership } from '../chat/access.js';
import { queuePush } from '../push/queue.js';
import { findCall, lockCall, readAudience, selectLiveCalls } from './access.js';
import { saveCall, toCall, toColumns } from './records.js';
import { changeSeat, seated, seatOf, unseated } from './seating.js';

const callEnded = () => conflict('This call has ended', 'CALL_ENDED');
const notInCall = () => conflict('You are no longer in this call', 'NOT_IN_CALL');

function requireSeat(call, isHolder) {
    if (!isLive(call)) throw callEnded();
    const seat = call.seats.find(isHolder);
    if (!seat) throw notInCall();
    return seat;
}

const heldBy = (socketId) => (seat) => seat.socketId === socketId;

/** `change(call, audience)` gives the call as it is to be. */
function changeCall(context, actor, callId, change) {
    return inTransaction(context.db, async (tx) => {
        await lockCall(tx, await findCall(tx, actor, callId));
        // Found again, since the actor may have been removed while waiting for the lock.
        const call = await findCall(tx, actor, callId);
        return saveCall(context, tx, call, (audience) => change(call, audience));
    });
}

/** If the conversation has a live call, as when two people start one at once, this joins it. */
export function startCall(context, actor, conversationId, socketId) {
    return inTransaction(context.db, async (tx) => {
        const { adminsOnly, isAdmin } = await lockMembership(tx, actor, conversationId);
        const query = selectLiveCalls(tx).where('conversationId', '=', conversationId);
        const live = await locked(tx, query).executeTakeFirst();
        if (live) return saveCall(context, tx, live, () => seated(live, actor, socketId));

        // A call rings everyone and leaves a message, which is posting by another way.
        if (adminsOnly && !isAdmin)
            throw forbidden("Only the group's admins can start a call here");
        const { memberIds } = await readAudience(tx, conversationId);
        const userIds = memberIds.filter((id) => id !== actor.id);
        if (!userIds.length) throw conflict('There is nobody here to call', 'NOBODY_TO_CALL');

        const empty = {
            id: newId(),
            conversationId,
            startedBy: actor.id,
            startedAt: now(),
            endedAt: null,
            version: 1,
            seats: [],
            respondedIds: [],
            hostId: context.callHost.id,
            hostSeenAt: now(),
        };
        const call = seated(empty, actor, socketId);
        await tx.insertInto('calls').values(toColumns(call)).execute();
        afterCommit(tx, () => {
            context.realtime.emit(userIds.map(userRoom), 'call:ring', toCall(call));
            context.realtime.emit(memberIds.map(userRoom), 'call:state', toCall(call));
        });
        await queuePush(context, tx, { userIds, type: 'call', itemId: call.id });
        return toCall(call);
    });
}

/** With `resume`, a device whose connection dropped takes back its own seat, audio and all. */
export function joinCall(context, actor, { callId, resume }, socketId) {
    return changeCall(context, actor, callId, (call) => {
        if (resume) {
            const seat = requireSeat(call, ({ sessionId }) => sessionId === actor.sessionId);
            return changeSeat(call, seat, { socketId, seenAt: now() });
        }
        if (!isLive(call)) throw callEnded();
        return seated(call, actor, socketId);
    });
}

/** Hangs up, or declines. A late decline on one device leaves the call on another alone. */
export function leaveCall(context, actor, callId) {
    return changeCall(context, actor, callId, (call, audience) => {
        const seat = seatOf(call, actor.id);
        const isElsewhere = seat && seat.sessionId !== actor.sessionId;
        return !isLive(call) || isElsewhere ? call : unseated(call, [actor.id], audience);
    });
}

export function setMuted(context, actor, { callId, muted }, socketId) {
    return changeCall(context, actor, callId, (call) =>
        changeSeat(call, requireSeat(call, heldBy(socketId)), { muted }),
    );
}

export async function negotiateAudio({ db, callHost }, actor, step, { callId, sdp }, socketId) {
    const call = await findCall(db, actor, callId);
    const seat = requireSeat(call, heldBy(socketId));
    return callHost.negotiate(call.hostId, step, { callId, seat, sdp });
}
