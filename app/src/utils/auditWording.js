import { capitalized, dotted } from './wording.js';

const ICONS = {
    account: 'account-cog',
    company: 'cog',
    site: 'map-marker-radius',
    documents: 'folder-move',
};

const spaced = (name) =>
    name
        .replace(/Id$/, '')
        .replace(/\.|(?=[A-Z])/g, ' ')
        .toLowerCase();

function describeValue(value, people) {
    if (value === null || value === '') return 'none';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (Array.isArray(value)) return value.join(', ');
    if (typeof value === 'object') return `(${describeDetails(value, people).join(', ')})`;
    return people[value]?.fullName ?? value;
}

const describeDetails = (details, people) =>
    Object.entries(details).map(
        ([name, value]) => `${spaced(name)}: ${describeValue(value, people)}`,
    );

/** An audit entry in words. Its action is named like `account.passwordReset`. */
export function describeAuditEntry({ action, subjectId, details }, people) {
    return {
        title: capitalized(spaced(action)),
        icon: ICONS[action.split('.')[0]] ?? 'history',
        summary: dotted(people[subjectId]?.fullName, ...describeDetails(details, people)),
    };
}
