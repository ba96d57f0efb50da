import { notFound } from '../../../../domain/errors.js';
import { selectPage } from '../../infra/database/paging.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { endSessions } from './sessions.js';

export async function listOwnSessions({ db }, actor, paging) {
    const query = db
        .selectFrom('sessions')
        .select(['id', 'deviceName', 'createdAt', 'refreshedAt'])
        .where('userId', '=', actor.id)
        .where('endedAt', 'is', null);
    const { items, nextCursor } = await selectPage(query, paging, ['id'], 'desc');
    return {
        items: items.map((session) => ({ ...session, current: session.id === actor.sessionId })),
        nextCursor,
    };
}

export function endOwnSession(context, actor, id) {
    return inTransaction(context.db, async (tx) => {
        const ended = await endSessions(context, tx, (eb) => eb.and({ id, userId: actor.id }));
        if (!ended.length) throw notFound('device');
    });
}
