import { tooFast } from '../../../domain/errors.js';

/** Returns a function that counts one request or socket event, and refuses past the limit. */
export function createRateLimit({ RATE_LIMIT_PER_MINUTE }) {
    const counts = new Map();
    let countedMinute;

    return (userId) => {
        const minute = Math.floor(Date.now() / 60_000);
        if (minute !== countedMinute) counts.clear();
        countedMinute = minute;
        const count = (counts.get(userId) ?? 0) + 1;
        counts.set(userId, count);
        if (count > RATE_LIMIT_PER_MINUTE) throw tooFast('Too many requests. Wait a minute.');
    };
}
