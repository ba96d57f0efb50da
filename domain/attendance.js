import { z } from 'zod';
import { position } from './company.js';
import { weekdayOf } from './companyTime.js';
import { id, queuedWriteFields } from './fields.js';

const HOUR = 3_600_000;
const EARTH_RADIUS_M = 6_371_000;
const LONGEST_NIGHT_SHIFT_MS = 16 * HOUR;
const OFFLINE_AFTER_MS = 2 * 60_000;
export const MAX_PUNCH_AGE_DAYS = 31;

/** The two punches of a day. A record's fields for each begin with its name, as `checkInAt`. */
export const PUNCHES = ['checkIn', 'checkOut'];

export const punch = z.object({ ...position, photoId: id.nullish(), ...queuedWriteFields });

/** The haversine distance. */
export function metresBetween(a, b) {
    const radians = (degrees) => (degrees * Math.PI) / 180;
    const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
    const share =
        haversine(b.lat - a.lat) +
        Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(share)));
}

/** The nearest site whose radius holds the point, or else the nearest of all with `outside`. */
export function locate(point, sites) {
    const byDistance = sites
        .map((site) => ({ site, metres: metresBetween(point, site) }))
        .sort((a, b) => a.metres - b.metres);
    const holding = byDistance.find(({ site, metres }) => metres <= site.radiusM);
    return { ...(holding ?? byDistance[0]), outside: !holding };
}

export function hoursWorked({ checkInAt, checkOutAt }) {
    if (!checkOutAt) return null;
    return Math.round((Date.parse(checkOutAt) - Date.parse(checkInAt)) / (HOUR / 100)) / 100;
}

export const totalHours = (records) =>
    records.reduce((total, record) => total + Math.round(hoursWorked(record) * 100), 0) / 100;

export function stateOf({ onLeave, checkOutAt }) {
    if (onLeave) return 'on_leave';
    return checkOutAt ? 'complete' : 'checked_in';
}

export const arrivedLate = (record, name) =>
    Date.parse(record[`${name}ReceivedAt`]) - Date.parse(record[`${name}At`]) > OFFLINE_AFTER_MS;

/** Whether a record can be checked out of at an instant, whose company date is `date`. */
export function isOpenShift(record, instant, date) {
    if (!record?.checkInAt || record.checkOutAt) return false;
    const elapsed = new Date(instant).getTime() - Date.parse(record.checkInAt);
    return record.date === date || elapsed <= LONGEST_NIGHT_SHIFT_MS;
}

/** How a date shows: its record's state, `incomplete`, `absent`, or null for nothing to say. */
export function dayState(record, date, { today, workingDays, issuedOn }) {
    if (record) {
        const state = stateOf(record);
        return state === 'checked_in' && date < today ? 'incomplete' : state;
    }
    const wasExpected = date < today && date >= issuedOn && workingDays.includes(weekdayOf(date));
    return wasExpected ? 'absent' : null;
}
