export const MAX_PARTICIPANTS = 8;
export const RING_MS = 45_000;
export const RECONNECT_MS = 30_000;
export const MISSED_CALL = 'Missed call';

export const isLive = ({ endedAt }) => !endedAt;

/** The body of the message that an ended call leaves in its conversation. */
export function describeCall({ answeredAt, endedAt }) {
    if (!answeredAt) return MISSED_CALL;
    const total = Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(answeredAt)) / 1000));
    const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
    if (hours) return `Call, ${hours} h ${minutes} min`;
    return minutes ? `Call, ${minutes} min ${total % 60} s` : `Call, ${total} s`;
}

/** For how much longer a call rings for a member, at a moment by the server's clock. */
export function ringLeftMs(call, userId, atMs) {
    if (!isLive(call) || call.respondedIds.includes(userId)) return 0;
    return Math.max(0, Date.parse(call.startedAt) + RING_MS - atMs);
}
