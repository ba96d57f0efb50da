import { hasRole } from '../../../../domain/documents.js';

// What to offer. The server decides what is allowed.

export const mayShare = (item) => item.role === 'owner';

export const mayEdit = (item) => hasRole(item.role, 'editor');

/** Renaming, moving and trashing. A group's folder follows its group. */
export const mayRearrange = (item) => mayEdit(item) && !item.isGroupFolder;

/** Whether `person` may put a 'file' or a 'folder' in a location; `folder` is its record, if any. */
export function mayAdd(kind, location, folder, person) {
    if (folder) return mayEdit(folder);
    if (location === 'company') return kind === 'folder' && person.role !== 'employee';
    return location === 'mine';
}
