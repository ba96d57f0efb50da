import { END_OF_DAY } from '../../../../domain/companyTime.js';
import { companyDayAndTime, companyDayName } from '../../utils/companyDates.js';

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

export const dueText = (clock, dueAt) =>
    clock.timeOf(dueAt) === END_OF_DAY
        ? companyDayName(clock, clock.dateOf(dueAt))
        : companyDayAndTime(clock, dueAt);

export const checklistProgress = ({ checklist }) =>
    `${checklist.filter(({ done }) => done).length} of ${checklist.length}`;
