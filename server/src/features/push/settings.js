import { TZDate } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { invalid } from '../../../../domain/errors.js';
import { DEFAULT_SETTINGS, withChange } from '../../../../domain/notifications.js';
import { locked } from '../../infra/database/dialect.js';
import { noteChange } from '../sync/changes.js';
import { writeOnce } from '../sync/queuedWrites.js';

export async function readNotificationSettings(db, actor) {
    const { settings, timezone } = await db
        .selectFrom('users')
        .innerJoin('companies', 'companies.id', 'users.companyId')
        .leftJoin('notificationSettings', 'notificationSettings.userId', 'users.id')
        .select(['notificationSettings.settings', 'companies.timezone'])
        .where('users.id', '=', actor.id)
        .executeTakeFirstOrThrow();
    return settings ?? { ...DEFAULT_SETTINGS, timezone };
}

export async function changeNotificationSettings(context, actor, body) {
    const { idempotencyKey, isCorrection, deviceTime, deviceNow, ...change } = body;
    if (change.timezone && !isValid(TZDate.tz(change.timezone))) {
        throw invalid('This time zone is not known', 'timezone');
    }
    await writeOnce(context.db, actor, body, async (tx) => {
        // Locked, so that changes from two devices to different settings both stay.
        await locked(tx, tx.selectFrom('users').select('id').where('id', '=', actor.id)).execute();
        const settings = JSON.stringify(
            withChange(await readNotificationSettings(tx, actor), change),
        );
        await tx
            .insertInto('notificationSettings')
            .values({ userId: actor.id, settings })
            .onConflict((conflict) => conflict.column('userId').doUpdateSet({ settings }))
            .execute();
        noteChange(context, tx, 'notificationSettings', 'own', { userIds: [actor.id] });
        return 'own';
    });
    return readNotificationSettings(context.db, actor);
}
