export const MAX_PARTICIPANTS = 8;
export const RING_MS = 45_000;
export const RECONNECT_MS = 30_000;
export const MISSED_CALL = 'Missed call';
