import { createHmac } from 'node:crypto';
import { accountDisabled, signInNeeded } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { sessionRoom } from '../../infra/realtime.js';
import { hashToken, issueToken, randomSecret } from './tokens.js';

const MAX_IDLE_MS = 90 * 24 * 3_600_000;

export async function startSession(tx, userId, deviceName) {
    const id = newId();
    const refreshToken = `${id}.${randomSecret()}`;
    await tx
        .insertInto('sessions')
        .values({
            id,
            userId,
            deviceName,
            salt: randomSecret(),
            refreshHash: hashToken(refreshToken),
            createdAt: now(),
            refreshedAt: now(),
        })
        .execute();
    return { accessToken: await issueToken(tx, 'access', id), refreshToken };
}

async function lockSessionOf(tx, refreshToken) {
    const query = tx
        .selectFrom('sessions')
        .selectAll()
        .where('id', '=', refreshToken.split('.')[0]);
    const session = await locked(tx, query).executeTakeFirst();
    const isKnown = [session?.refreshHash, session?.previousHash].includes(hashToken(refreshToken));
    return isKnown ? session : undefined;
}

export function refreshSession({ db }, presented) {
    return inTransaction(db, async (tx) => {
        const session = await lockSessionOf(tx, presented);
        if (!session) throw signInNeeded();
        const { active } = await tx
            .selectFrom('users')
            .select('active')
            .where('id', '=', session.userId)
            .executeTakeFirst();
        if (!active) throw accountDisabled();
        if (session.endedAt) throw signInNeeded();

        // Derived from the presented token, so that repeating a refresh gives the same successor.
        const secret = createHmac('sha256', session.salt).update(presented).digest('base64url');
        const refreshToken = `${session.id}.${secret}`;
        await tx
            .updateTable('sessions')
            .set({
                refreshHash: hashToken(refreshToken),
                previousHash: hashToken(presented),
                refreshedAt: now(),
            })
            .where('id', '=', session.id)
            .execute();
        return { accessToken: await issueToken(tx, 'access', session.id), refreshToken };
    });
}

/**
 * Ends the sessions that `which` selects, and closes their sockets. The rows stay, so that a phone
 * that returns much later can still be told that its account is disabled.
 */
export async function endSessions({ hooks, realtime }, tx, which) {
    const ended = await tx
        .updateTable('sessions')
        .set({ endedAt: now() })
        .where('endedAt', 'is', null)
        .where(which)
        .returning('id')
        .execute();
    const sessionIds = ended.map(({ id }) => id);
    if (sessionIds.length) await hooks.run('sessions:ended', tx, sessionIds);
    afterCommit(tx, () => realtime.disconnect(sessionIds.map(sessionRoom)));
    return sessionIds;
}

export function signOut(context, refreshToken) {
    return inTransaction(context.db, async (tx) => {
        const session = await lockSessionOf(tx, refreshToken);
        if (session) await endSessions(context, tx, (eb) => eb('id', '=', session.id));
    });
}

export function endIdleSessions(context) {
    return inTransaction(context.db, (tx) =>
        endSessions(context, tx, (eb) => eb('refreshedAt', '<', now(-MAX_IDLE_MS))),
    );
}
