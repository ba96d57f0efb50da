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
 * finds files by name and content. Folders, and offline everything, are found by name on the device.
 */
export async function searchDocuments({ http }, records, query, cursor) {
    const onDevice = cursor ? [] : searchNames(records, query);
    try {
        const page = await http.get('/search', { ...query, type: 'file', cursor });
        return { ...page, items: [...onDevice.filter(isFolder), ...page.items] };
    } catch (error) {
        if (error.code !== OFFLINE || cursor) throw error;
        return { items: onDevice, nextCursor: null, fromDevice: true };
    }
}
