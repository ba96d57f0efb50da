import { OFFLINE } from '../../../../domain/errors.js';
import {
    highlightRanges,
    matchesTerms,
    queryTerms,
    searchKindOf,
} from '../../../../domain/search.js';
import { isFolder, parentIdOf } from './locations.js';

function searchNames(records, { q, kind, folderId }) {
    const terms = queryTerms(q);
    if (!terms.length) return [];
    const parents = new Map(records.map((item) => [item.id, parentIdOf(item)]));
    function isInScope({ id }) {
        // Listings saved at different times can disagree, and so form a circle.
        const passed = new Set();
        for (let at = parents.get(id); at && !passed.has(at); at = parents.get(at)) passed.add(at);
        return passed.has(folderId);
    }
    return records
        .filter((item) => !kind || (!isFolder(item) && searchKindOf(item) === kind))
        .filter((item) => matchesTerms(item.name, terms) && (!folderId || isInScope(item)))
        .map((item) => ({ ...item, nameHighlights: highlightRanges(item.name, terms) }));
}

/**
 * A page of what matches `{q, kind?, folderId?}`, as `{items, nextCursor, fromDevice}`. The server
 * finds folders by name, and files by name and content. Offline, the names on the device are searched.
 */
export async function searchDocuments({ http }, records, query, cursor) {
    try {
        const page = await http.get('/search', { ...query, type: 'file', cursor });
        return { items: [...(page.folders ?? []), ...page.items], nextCursor: page.nextCursor };
    } catch (error) {
        if (error.code !== OFFLINE || cursor) throw error;
        return { items: searchNames(records(), query), nextCursor: null, fromDevice: true };
    }
}
