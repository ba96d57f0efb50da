import { MAX_PARTICIPANTS } from '../../../../domain/calls.js';
import { conflict } from '../../../../domain/errors.js';
import { newId, now } from '../../infra/ids.js';

// Each of these gives a call as it is after a change. A seat is one person's place in the call,
// held by one socket: `{id, number, userId, sessionId, socketId, muted, seenAt}`.

const including = (ids, id) => (ids.includes(id) ? ids : [...ids, id]);
const withSeat = (call, old, seat) => ({
    ...call,
    seats: old ? call.seats.map((held) => (held === old ? seat : held)) : [...call.seats, seat],
});

export const seatOf = (call, userId) => call.seats.find((seat) => seat.userId === userId);

export const ended = (call) => ({ ...call, seats: [], endedAt: now() });

export const changeSeat = (call, seat, changes) => withSeat(call, seat, { ...seat, ...changes });

function freeNumber({ seats }) {
    for (let number = 0; number < MAX_PARTICIPANTS; number += 1) {
        if (!seats.some((seat) => seat.number === number)) return number;
    }
    throw conflict(`This call is full: up to ${MAX_PARTICIPANTS} people can join`, 'CALL_FULL');
}

/** Someone who is in the call on another device moves over, and keeps their number. */
export function seated(call, { id: userId, sessionId }, socketId) {
    const old = seatOf(call, userId);
    if (old?.socketId === socketId) return call;
    const number = old?.number ?? freeNumber(call);
    const seat = { id: newId(), number, userId, sessionId, socketId, muted: false, seenAt: now() };
    return {
        ...withSeat(call, old, seat),
        respondedIds: including(call.respondedIds, userId),
        answeredAt: call.answeredAt ?? (userId === call.startedBy ? null : now()),
    };
}

/**
 * People hang up or decline. That ends the call if the caller is one of them, or if nobody is left
 * to talk to: in a direct conversation, or when every one of `memberIds` has declined.
 */
export function unseated(call, userIds, { isGroup, memberIds }) {
    const respondedIds = userIds.reduce(including, call.respondedIds);
    const seats = call.seats.filter(({ userId }) => !userIds.includes(userId));
    const allDeclined = !call.answeredAt && memberIds.every((id) => respondedIds.includes(id));
    const after = { ...call, seats, respondedIds };
    return userIds.includes(call.startedBy) || !isGroup || allDeclined ? ended(after) : after;
}
