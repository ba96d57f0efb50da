import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// Each takes an ISO instant or a plain yyyy-mm-dd date, and shows it in the device's time zone.

export const clockTime = (iso) => format(parseISO(iso), 'HH:mm');

export function shortDate(iso, today = new Date()) {
    const date = parseISO(iso);
    return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

const daysAgo = (iso, today) => differenceInCalendarDays(today, parseISO(iso));

/** "Today", "Yesterday", "Tomorrow", "Monday" within the past week, or else the date. */
export function dayName(iso, today = new Date()) {
    const days = daysAgo(iso, today);
    if (Math.abs(days) <= 1) return ['Tomorrow', 'Today', 'Yesterday'][days + 1];
    return days > 0 && days < 7 ? format(parseISO(iso), 'EEEE') : shortDate(iso, today);
}

/** For the corner of a row: "09:41", "Tue" or "30 Dec". */
export function briefTime(iso, today = new Date()) {
    const days = daysAgo(iso, today);
    if (days <= 0) return clockTime(iso);
    return days < 7 ? format(parseISO(iso), 'EEE') : shortDate(iso, today);
}

export const dayAndTime = (iso) => `${dayName(iso)}, ${clockTime(iso)}`;
