import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { DEFAULT_SETTINGS, isQuiet, wantsPush } from '../../../../domain/notifications.js';
import { isAmong } from '../../infra/database/dialect.js';
import { afterCommit } from '../../infra/database/transaction.js';
import { sessionRoom } from '../../infra/realtime.js';
import { queueForGateway } from './gateway.js';

function readClock(timezone) {
    const local = TZDate.tz(timezone);
    return { weekday: local.getDay(), time: format(local, 'HH:mm') };
}

/** Maps each person who has a device, and is outside their quiet time, to both. */
async function findReachable(tx, userIds) {
    const rows = await tx
        .selectFrom('devices')
        .leftJoin('notificationSettings', 'notificationSettings.userId', 'devices.userId')
        .select(['devices.userId', 'sessionId', 'settings'])
        .where(isAmong(tx, 'devices.userId', userIds))
        .execute();

    const clocks = new Map();
    const clockIn = (zone) => clocks.get(zone) ?? clocks.set(zone, readClock(zone)).get(zone);
    const people = new Map();
    for (const { userId, sessionId, settings } of rows) {
        if (settings && isQuiet(settings, clockIn(settings.timezone))) continue;
        const sessionIds = [...(people.get(userId)?.sessionIds ?? []), sessionId];
        people.set(userId, { settings: settings ?? DEFAULT_SETTINGS, sessionIds });
    }
    return people;
}

/**
 * Notifies people once `tx` commits, as far as their settings allow. Each push is `{type, itemId,
 * userIds, addressedIds?}`, and the caller answers for each of them being allowed to see the item.
 * `addressedIds` are those who get a message even with "mentions only".
 */
export async function queuePushes(context, tx, pushes) {
    const userIds = [...new Set(pushes.flatMap((push) => push.userIds))];
    if (!userIds.length) return;
    const people = await findReachable(tx, userIds);

    const due = pushes.map(({ type, itemId, userIds: named, addressedIds }) => {
        const addressed = new Set(addressedIds);
        const sessionIds = [...new Set(named)].flatMap((id) => {
            const person = people.get(id);
            const wantsIt = person && wantsPush(person.settings, type, addressed.has(id));
            return wantsIt ? person.sessionIds : [];
        });
        return { sessionIds, type, itemId };
    });
    await queueForGateway(
        context,
        tx,
        due.flatMap(({ sessionIds, ...push }) =>
            sessionIds.map((sessionId) => ({ sessionId, ...push })),
        ),
    );
    afterCommit(tx, () => {
        for (const { sessionIds, ...push } of due) {
            context.realtime.emit(sessionIds.map(sessionRoom), 'push:new', push);
        }
    });
}

export const queuePush = (context, tx, push) => queuePushes(context, tx, [push]);
