import { WEEKDAYS } from './companyDates.js';
import { capitalized, dotted } from './wording.js';

const ICONS = {
    account: 'account-cog',
    company: 'cog',
    site: 'map-marker-radius',
    documents: 'folder-move',
};
const LABELS = {
    allowCheckInWithoutPhoto: 'Check-in without a selfie',
    managerId: 'Reports to',
    toUserId: 'To',
    itemCount: 'Items',
};

const spaced = (name) => capitalized(name.replace(/\.|(?=[A-Z])/g, ' ').toLowerCase());

function describeValue(name, value, people) {
    if (value === null || value === '') return 'none';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (name === 'workingDays') return value.map((day) => WEEKDAYS[day - 1].slice(0, 3)).join(', ');
    if (typeof value !== 'object') return people[value]?.fullName ?? value;
    return Object.entries(value)
        .map((pair) => pair.join(' '))
        .join(', ');
}

/** An audit entry in words. Its action is named like `account.passwordReset`. */
export function describeAuditEntry({ action, subjectId, details: { active, ...details } }, people) {
    const switched = active ? 'Account enabled' : 'Account disabled';
    const facts = Object.entries(details).map(
        ([name, value]) => `${LABELS[name] ?? spaced(name)}: ${describeValue(name, value, people)}`,
    );
    return {
        title: active === undefined ? spaced(action) : switched,
        icon: ICONS[action.split('.')[0]] ?? 'history',
        summary: dotted(people[subjectId]?.fullName, ...facts),
    };
}
