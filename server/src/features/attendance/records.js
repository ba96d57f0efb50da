import {
    arrivedLate,
    dayState,
    hoursWorked,
    PUNCHES,
    stateOf,
    totalHours,
} from '../../../../domain/attendance.js';
import { datesOfMonth, shiftDate } from '../../../../domain/companyTime.js';
import { notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { now } from '../../infra/ids.js';
import { companyDate, getCompany } from '../company/company.js';
import { getColleague } from '../people/directory.js';
import { managersAbove, teamOf } from '../people/hierarchy.js';

// A year back from the first of any month, whatever the time zone.
const DAYS_ON_DEVICE = 400;

/** Attendance, with its selfies and positions, is seen by the person and the managers above them. */
const maySee = async (db, actor, userId) =>
    userId === actor.id ||
    (actor.role !== 'employee' &&
        (await managersAbove(db, userId)).some(({ id }) => id === actor.id));

export const selectDays = (db, userId) =>
    db.selectFrom('attendance').selectAll().where('userId', '=', userId);

const toRecord = (row) => ({
    ...row,
    state: stateOf(row),
    hours: hoursWorked(row),
    outsideSite: PUNCHES.some((name) => row[`${name}Outside`]),
    recordedOffline: PUNCHES.some((name) => arrivedLate(row, name)),
});

export async function findOwnRecords(db, actor, ids) {
    const own = selectDays(db, actor.id);
    const query = ids
        ? own.where(isAmong(db, 'id', ids))
        : own.where('date', '>=', shiftDate(now(), -DAYS_ON_DEVICE));
    return (await query.execute()).map(toRecord);
}

export async function listMonth({ db }, actor, query) {
    const { userId = actor.id } = query;
    if (!(await maySee(db, actor, userId))) throw notFound('attendance');

    const company = await getCompany(db, actor);
    const today = companyDate(company, now());
    const dates = datesOfMonth(query.month ?? today.slice(0, 7));
    const rows = await selectDays(db, userId)
        .where((eb) => eb.between('date', dates[0], dates.at(-1)))
        .orderBy('date')
        .execute();

    const issuedOn = companyDate(company, (await getColleague(db, actor, userId)).createdAt);
    const calendar = { today, issuedOn, workingDays: company.workingDays };
    const recordOn = (date) => rows.find((row) => row.date === date);
    return {
        items: rows.map(toRecord),
        nextCursor: null,
        totalHours: totalHours(rows),
        absentDates: dates.filter((date) => dayState(recordOn(date), date, calendar) === 'absent'),
    };
}

/** Each active member of the actor's team as `{id, record}`, where `record` may be null. */
export async function listTeamDay({ db }, actor, { date, ...paging }) {
    const members = db
        .selectFrom('users')
        .select(['id', 'fullName'])
        .where(isAmong(db, 'id', await teamOf(db, actor)))
        .where('active', '=', true);
    const page = await selectPage(members, paging, ['fullName', 'id']);

    const userIds = page.items.map(({ id }) => id);
    const rows = await db
        .selectFrom('attendance')
        .selectAll()
        .where(isAmong(db, 'userId', userIds))
        .where('date', '=', date ?? companyDate(await getCompany(db, actor), now()))
        .execute();
    const records = new Map(rows.map((row) => [row.userId, toRecord(row)]));
    return { ...page, items: userIds.map((id) => ({ id, record: records.get(id) ?? null })) };
}

export async function maySeeSelfie(db, actor, file) {
    if (file.purpose !== 'selfie') return false;
    const record = await db
        .selectFrom('attendance')
        .select('userId')
        .where((eb) => eb.or(PUNCHES.map((name) => eb(`${name}PhotoId`, '=', file.id))))
        .executeTakeFirst();
    return Boolean(record) && maySee(db, actor, record.userId);
}
