import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const DAY_LOOKS = {
    complete: { text: 'Complete', tone: 'success' },
    checked_in: { text: 'Checked in', tone: 'blue' },
    incomplete: { text: 'Incomplete', tone: 'warning' },
    on_leave: { text: 'On leave', tone: 'violet' },
    absent: { text: 'Absent', tone: 'error' },
};

export const OUTSIDE_FLAG = { text: 'Outside site', tone: 'error', icon: 'flag' };
export const OFFLINE_FLAG = {
    text: 'Recorded offline',
    tone: 'warning',
    icon: 'cloud-off-outline',
};

export const longDate = (date) => format(parseISO(date), 'EEEE, d MMMM');

export const hoursText = (hours) => `${hours.toFixed(2)}\u00a0h`;

/** Where a record's punch of this `name` was made. */
export function placeOf(record, name) {
    const [siteName, metres] = [record[`${name}SiteName`], record[`${name}DistanceM`]];
    if (!record[`${name}Outside`]) return siteName;
    if (!siteName) return 'No site nearby';
    const distance = metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
    return `${distance} from ${siteName}`;
}
