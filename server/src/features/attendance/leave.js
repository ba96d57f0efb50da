import { datesBetween } from '../../../../domain/companyTime.js';
import { newId } from '../../infra/ids.js';
import { noteChange } from '../sync/changes.js';

/** Marks each date as leave, and keeps any punches that it has. */
export async function markLeave(context, tx, userId, firstDate, lastDate) {
    const dates = datesBetween(firstDate, lastDate);
    const days = await tx
        .insertInto('attendance')
        .values(dates.map((date) => ({ id: newId(), userId, date, onLeave: true })))
        .onConflict((clash) => clash.columns(['userId', 'date']).doUpdateSet({ onLeave: true }))
        .returning('id')
        .execute();
    for (const { id } of days) noteChange(context, tx, 'attendance', id, { userIds: [userId] });
}
