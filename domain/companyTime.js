import { z } from 'zod';

// A company's `utcOffsets` are `{from, minutes}`, oldest first. The server works them out, so that
// a phone never needs the zone's name, which its JavaScript engine may not know.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export const calendarDate = (message) =>
    z.iso.date(message).refine((date) => date >= '1970' && date < '3000', message);

function offsetAt(utcOffsets, time) {
    const begun = utcOffsets.filter(({ from }) => Date.parse(from) <= time);
    return (begun[begun.length - 1] ?? utcOffsets[0]).minutes * MINUTE;
}

/** What the company's clocks show at an instant: `{date: 'yyyy-mm-dd', time: 'HH:mm'}`. */
export function wallClock(utcOffsets, instant) {
    const time = new Date(instant).getTime();
    const shifted = new Date(time + offsetAt(utcOffsets, time)).toISOString();
    return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export const END_OF_DAY = '23:59';

/** The last second of a date in the company's time zone. */
export function endOfDate(utcOffsets, date) {
    const shown = Date.parse(`${date}T${END_OF_DAY}:59Z`);
    // The clocks may change that night, so the offset of either side may be the one that holds.
    const candidates = [shown - DAY, shown + DAY]
        .map((time) => shown - offsetAt(utcOffsets, time))
        .filter((time) => wallClock(utcOffsets, time).date === date);
    return new Date(Math.max(...candidates)).toISOString();
}

export const shiftDate = (date, days) =>
    new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const countDates = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY + 1;

export const datesBetween = (first, last) =>
    Array.from({ length: countDates(first, last) }, (_, days) => shiftDate(first, days));

export const datesOfMonth = (month) =>
    datesBetween(`${month}-01`, shiftDate(`${month}-01`, 30)).filter((date) =>
        date.startsWith(month),
    );

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
