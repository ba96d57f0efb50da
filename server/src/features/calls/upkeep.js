import { isLive, RECONNECT_MS, RING_MS } from '../../../../domain/calls.js';
import { locked } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { userRoom } from '../../infra/realtime.js';
import { lockCall, selectLiveCalls } from './access.js';
import { saveCall } from './records.js';
import { ended, unseated } from './seating.js';

const HOST_SILENCE_MS = 20_000;
const HEARTBEAT_MS = 4000;

/** Applies `ruleFor(call)`, if it gives a change for `saveCall`, to each of the live calls. */
async function revise(context, db, query, ruleFor) {
    for (const found of (await query.execute()).filter(ruleFor)) {
        await inTransaction(db, async (tx) => {
            const call = await lockCall(tx, found);
            const change = isLive(call) && ruleFor(call);
            if (change) await saveCall(context, tx, call, change);
        });
    }
}

function removing(call, isGone) {
    const userIds = call.seats.filter(isGone).map(({ userId }) => userId);
    return userIds.length ? (audience) => unseated(call, userIds, audience) : null;
}

/** Notes in the database that this server, and the participants' sockets on it, are still there. */
async function beat({ db, realtime, callHost }, calls) {
    const isHere = ({ socketId }) => realtime.io.sockets.sockets.has(socketId);
    const isDue = (seenAt) => seenAt < now(-HEARTBEAT_MS);
    const due = calls.filter(
        ({ hostId, hostSeenAt, seats }) =>
            (hostId === callHost.id && isDue(hostSeenAt)) ||
            seats.some((seat) => isHere(seat) && isDue(seat.seenAt)),
    );
    if (!due.length) return;
    await inTransaction(db, async (tx) => {
        for (const { id } of due) {
            const query = selectLiveCalls(tx).where('id', '=', id);
            const call = await locked(tx, query).executeTakeFirst();
            if (!call) continue;
            const seats = call.seats.map((seat) =>
                isHere(seat) ? { ...seat, seenAt: now() } : seat,
            );
            const hostSeenAt = call.hostId === callHost.id ? now() : call.hostSeenAt;
            const columns = { seats: JSON.stringify(seats), hostSeenAt };
            await tx.updateTable('calls').set(columns).where('id', '=', id).execute();
        }
    });
}

function overdue({ callHost }, call) {
    // The only server knows at once that another's call is from before a restart.
    const isHostGone =
        call.hostId !== callHost.id &&
        (!callHost.hasPeers || call.hostSeenAt < now(-HOST_SILENCE_MS));
    if (isHostGone) {
        // The time that the server was down is no part of the call's length.
        const endedAt = call.answeredAt > call.hostSeenAt ? call.answeredAt : call.hostSeenAt;
        return () => ({ ...ended(call), endedAt });
    }
    if (!call.answeredAt && call.startedAt < now(-RING_MS)) return () => ended(call);
    // A seat was last seen up to one beat before its connection dropped.
    return removing(call, ({ seenAt }) => seenAt < now(-RECONNECT_MS - HEARTBEAT_MS));
}

/** Each server runs this every second, so deadlines hold whichever of them has died. */
export async function tendCalls(context) {
    const { db, callHost } = context;
    const calls = await selectLiveCalls(db).execute();
    if (calls.length) {
        await beat(context, calls);
        await revise(context, db, selectLiveCalls(db), (call) => overdue(context, call));
    }
    await callHost.prune(callHost.id);
}

export function endHostedCalls(context) {
    const hosted = selectLiveCalls(context.db).where('hostId', '=', context.callHost.id);
    return revise(context, context.db, hosted, (call) => () => ended(call));
}

export const unseatSessions = (context, tx, sessionIds) =>
    revise(context, tx, selectLiveCalls(tx), (call) =>
        removing(call, ({ sessionId }) => sessionIds.includes(sessionId)),
    );

/** Those removed are out of the call at once; they and the newcomers are told to look again. */
export async function followMembers(context, tx, { conversation, addedIds, removedIds }) {
    const query = selectLiveCalls(tx).where('conversationId', '=', conversation.id);
    if (!(await query.executeTakeFirst())) return;
    const rooms = [...addedIds, ...removedIds].map(userRoom);
    afterCommit(tx, () => context.realtime.emit(rooms, 'call:access', {}));
    await revise(context, tx, query, (call) =>
        removing(call, ({ userId }) => removedIds.includes(userId)),
    );
}
