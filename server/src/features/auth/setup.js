import { isAmong } from '../../infra/database/dialect.js';
import { now } from '../../infra/ids.js';
import { endIdleSessions } from './sessions.js';

const SOCKET_RECHECK_MS = 5000;

// A command runs in another process, so a session that it ends cannot close sockets itself.
async function closeEndedSockets({ db, realtime }) {
    const sockets = [...realtime.io.sockets.sockets.values()];
    if (!sockets.length) return;
    const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
    const rows = await db
        .selectFrom('sessions')
        .select('id')
        .where('endedAt', '>', now(-3_600_000))
        .where(isAmong(db, 'id', sessionIds))
        .execute();
    const ended = new Set(rows.map(({ id }) => id));
    for (const socket of sockets) {
        if (ended.has(socket.data.actor.sessionId)) socket.disconnect(true);
    }
}

export function setup(context) {
    const { db, hooks, jobs, log } = context;

    jobs.every('expire-sign-ins', 3_600_000, async () => {
        await db.deleteFrom('tokens').where('expiresAt', '<', now()).execute();
        await db.deleteFrom('passwordAttempts').where('expiresAt', '<', now()).execute();
        await endIdleSessions(context);
    });

    let recheck;
    hooks.add('server:starting', () => {
        const warn = (err) => log.warn({ err }, 'could not recheck sockets');
        recheck = setInterval(() => closeEndedSockets(context).catch(warn), SOCKET_RECHECK_MS);
    });
    hooks.add('server:stopping', () => clearInterval(recheck));
}
