import { isOpenShift, locate, MAX_PUNCH_AGE_DAYS } from '../../../../domain/attendance.js';
import { shiftDate } from '../../../../domain/companyTime.js';
import { conflict, invalid, notFound } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { newId, now } from '../../infra/ids.js';
import { companyDate, getCompany } from '../company/company.js';
import { findSites } from '../company/sites.js';
import { requireAttachable } from '../files/access.js';
import { noteChange } from '../sync/changes.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { findOwnRecords, selectDays } from './records.js';

// A check-in's corrected time includes its time on the network, so a quick check-out may seem earlier.
const NETWORK_DELAY_MS = 60_000;

async function requireEvidence(context, tx, actor, company, photoId, madeAt) {
    if (madeAt < now(-MAX_PUNCH_AGE_DAYS * 24 * 3_600_000)) {
        throw invalid(`This is more than ${MAX_PUNCH_AGE_DAYS} days old. Tell your manager.`);
    }
    if (photoId) await requireAttachable(context, tx, actor, photoId, ['selfie'], 'photoId');
    else if (!company.allowCheckInWithoutPhoto) {
        throw invalid('Your company requires a selfie', 'photoId');
    }
}

/** `save(tx, {columns, siteId, madeAt, date})` stores the punch, and returns its record's id. */
async function recordPunch(context, actor, name, input, save) {
    const { lat, lng, photoId } = input;

    const id = await writeOnce(context.db, actor, input, async (tx, madeAt) => {
        const company = await getCompany(tx, actor);
        await requireEvidence(context, tx, actor, company, photoId, madeAt);
        const { site, metres, outside } = locate({ lat, lng }, await findSites(tx, actor));
        const columns = {
            [`${name}At`]: madeAt,
            [`${name}ReceivedAt`]: now(),
            [`${name}Lat`]: lat,
            [`${name}Lng`]: lng,
            [`${name}PhotoId`]: photoId,
            [`${name}SiteName`]: site?.name,
            [`${name}DistanceM`]: site && Math.round(metres),
            [`${name}Outside`]: outside,
        };
        const siteId = outside ? null : site.id;
        const date = companyDate(company, madeAt);
        const recordId = await save(tx, { columns, siteId, madeAt, date });
        noteChange(context, tx, 'attendance', recordId, { userIds: [actor.id] });
        return recordId;
    });
    const [record] = await findOwnRecords(context.db, actor, [id]);
    if (!record) throw notFound('record');
    return record;
}

export const checkIn = (context, actor, input) =>
    recordPunch(context, actor, 'checkIn', input, async (tx, { columns, siteId, date }) => {
        const saved = await tx
            .insertInto('attendance')
            .values({ id: newId(), userId: actor.id, date, siteId, ...columns })
            // A day of leave has a record already, with no punch in it.
            .onConflict((clash) =>
                clash
                    .columns(['userId', 'date'])
                    .doUpdateSet({ siteId, ...columns })
                    .where('attendance.checkInAt', 'is', null),
            )
            .returning('id')
            .executeTakeFirst();
        if (!saved) throw conflict('You have already checked in on this day', 'ALREADY_CHECKED_IN');
        return saved.id;
    });

export const checkOut = (context, actor, input) =>
    recordPunch(context, actor, 'checkOut', input, async (tx, { columns, madeAt, date }) => {
        const latest = selectDays(tx, actor.id)
            .where((eb) => eb.between('date', shiftDate(date, -1), shiftDate(date, 1)))
            .where('checkInAt', '<=', new Date(Date.parse(madeAt) + NETWORK_DELAY_MS).toISOString())
            .orderBy('date', 'desc')
            .limit(1);
        const shift = await locked(tx, latest).executeTakeFirst();
        if (shift?.checkOutAt && shift.date === date) {
            throw conflict('You have already checked out on this day', 'ALREADY_CHECKED_OUT');
        }
        if (!isOpenShift(shift, madeAt, date)) throw conflict('Check in first', 'NOT_CHECKED_IN');

        const checkOutAt = madeAt > shift.checkInAt ? madeAt : shift.checkInAt;
        await tx
            .updateTable('attendance')
            .set({ ...columns, checkOutAt })
            .where('id', '=', shift.id)
            .execute();
        return shift.id;
    });
