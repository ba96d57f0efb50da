import { countDates } from '../../../../domain/companyTime.js';
import { shortDate } from '../../utils/dates.js';
import { counted } from '../../utils/wording.js';

export const REQUEST_TYPE_LOOKS = {
    leave: { label: 'Leave', icon: 'beach', tone: 'violet' },
    expense: { label: 'Expense', icon: 'receipt-text-outline', tone: 'success' },
    overtime: { label: 'Overtime', icon: 'clock-plus-outline', tone: 'blue' },
    other: { label: 'Other', icon: 'text-box-outline', tone: 'cyan' },
};

export const REQUEST_STATUS_LOOKS = {
    draft: { text: 'Draft', tone: 'neutral' },
    pending: { text: 'Pending', tone: 'warning' },
    approved: { text: 'Approved', tone: 'success' },
    rejected: { text: 'Rejected', tone: 'error' },
    withdrawn: { text: 'Withdrawn', tone: 'neutral' },
};

export const amountText = (amount) => amount.replace(/\B(?=(\d{3})+\.)/g, ',');

export function datesText({ startDate, endDate }) {
    const dates = [...new Set([startDate, endDate].filter(Boolean))];
    const range = dates.map((date) => shortDate(date)).join(' – ');
    return dates.length > 1 ? `${range} (${counted(countDates(...dates), 'day')})` : range;
}
