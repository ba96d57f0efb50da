import { END_OF_DAY, shiftDate } from '../../../../domain/companyTime.js';
import { companyDayName } from '../../utils/companyDates.js';
import { shortDate } from '../../utils/dates.js';

export const TASK_STATUS_LOOKS = {
    todo: { text: 'To do', tone: 'blue', icon: 'circle-outline' },
    in_progress: { text: 'In progress', tone: 'warning', icon: 'progress-clock' },
    done: { text: 'Done', tone: 'success', icon: 'check-circle' },
    cancelled: { text: 'Cancelled', tone: 'neutral', icon: 'cancel' },
};

export const PRIORITY_LOOKS = {
    low: { text: 'Low', tone: 'neutral', icon: 'arrow-down' },
    normal: { text: 'Normal', tone: 'primary', icon: 'equal' },
    high: { text: 'High', tone: 'error', icon: 'arrow-up' },
};

/** Never a bare weekday, which for a past date would read as one still to come. */
export function dueText(clock, dueAt) {
    const [date, time] = [clock.dateOf(dueAt), clock.timeOf(dueAt)];
    const isNear = date >= shiftDate(clock.today, -1) && date <= shiftDate(clock.today, 1);
    const day = isNear ? companyDayName(clock, date).toLowerCase() : shortDate(date);
    return time === END_OF_DAY ? day : `${day}, ${time}`;
}

export const checklistProgress = ({ checklist }) =>
    `${checklist.filter(({ done }) => done).length} of ${checklist.length}`;
