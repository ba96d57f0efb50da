import { RING_MS } from '../../../../domain/calls.js';
import { inChunks, isAmong } from '../../infra/database/dialect.js';
import { findInFront } from './foreground.js';

const JOB = 'push-to-gateway';
const PUSHES_PER_REQUEST = 500;
const TIMEOUT_MS = 10_000;
// The waits double from a second, so the last attempt comes about an hour after the first.
const MAX_ATTEMPTS = 13;

// Read anew for each attempt, so that a retry never reaches a phone that has changed hands.
async function addressPushes({ db, realtime }, pushes) {
    const sessionIds = [...new Set(pushes.map(({ sessionId }) => sessionId))];
    const inFront = await findInFront(realtime, sessionIds);
    const rows = await db
        .selectFrom('devices')
        .select(['sessionId', 'pushToken', 'platform'])
        .where(isAmong(db, 'sessionId', sessionIds))
        .execute();
    const devices = new Map(rows.map(({ sessionId, ...device }) => [sessionId, device]));
    return pushes
        .filter(({ sessionId }) => devices.has(sessionId) && !inFront.has(sessionId))
        .map(({ sessionId, type, itemId }) => ({ ...devices.get(sessionId), type, itemId }));
}

async function deliver(context, { pushes, queuedAt }, signal) {
    const url = context.settings.PUSH_GATEWAY_URL;
    const hasRungOut = Date.now() - queuedAt > RING_MS;
    const timely = pushes.filter(({ type }) => type !== 'call' || !hasRungOut);
    const payloads = url && timely.length ? await addressPushes(context, timely) : [];
    if (!payloads.length) return;

    const reply = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(payloads),
        redirect: 'error',
        signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`the push gateway answered ${reply.status}`);
}

export function defineGatewayJob(context) {
    context.jobs.define(JOB, {
        concurrency: 4,
        maxAttempts: MAX_ATTEMPTS,
        run: (payload, { signal }) => deliver(context, payload, signal),
        giveUp: ({ pushes }) => context.log.error({ count: pushes.length }, 'pushes were dropped'),
    });
}

/** Takes `{sessionId, type, itemId}` for each push. */
export async function queueForGateway({ settings, jobs }, tx, pushes) {
    if (!settings.PUSH_GATEWAY_URL) return;
    for (const chunk of inChunks(pushes, PUSHES_PER_REQUEST)) {
        await jobs.enqueue(tx, JOB, { pushes: chunk, queuedAt: Date.now() });
    }
}
