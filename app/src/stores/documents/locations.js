import { PARENT_FIELD, sortKey } from '../../../../domain/documents.js';

// A location is the name of a place, or the id of a folder.

export const PLACE_NAMES = {
    mine: 'My files',
    shared: 'Shared',
    groups: 'Groups',
    company: 'Company',
    recent: 'Recent',
    starred: 'Starred',
};

export const isPlace = (location) => Object.keys(PLACE_NAMES).includes(location);

export const isFolder = (item) => item.kind === 'folder';

export const routeOf = (item) => `/${item.kind}s/${item.id}`;

export const parentIdOf = (item) => item[PARENT_FIELD[item.kind]];

export const locationOf = (item) => parentIdOf(item) ?? item.place;

/** A location as the server takes it for a destination. */
export const destinationOf = (location) => (location === 'mine' ? null : location);

const SORT_VALUES = {
    name: (item) => sortKey(item.name),
    updatedAt: (item) => item.updatedAt,
    size: (item) => item.sizeBytes ?? 0,
};

/** The server's order, for a listing that was saved in another. */
export function sorted(items, { sort, direction }) {
    const sign = direction === 'asc' ? 1 : -1;
    const compare = (a, b) => (a < b ? -sign : Number(a > b) * sign);
    return items
        .map((item) => ({ item, value: SORT_VALUES[sort](item) }))
        .sort((a, b) => isFolder(b.item) - isFolder(a.item) || compare(a.value, b.value))
        .map(({ item }) => item);
}
