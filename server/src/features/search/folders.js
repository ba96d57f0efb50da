import { highlightRanges, matchesTerms } from '../../../../domain/search.js';
import { foldersUnder, grantedItems, isInside, isLive } from '../documents/access.js';
import { findDocuments } from '../documents/records.js';

const MOST_FOLDERS = 20;
// A sort key is the folded name with its numbers padded, so it holds each of these parts of a word.
const PARTS = /\d+|\D+/g;
const MOST_PARTS = 8;

/** The first folders, in order of name, that the actor can open and whose name has every term. */
export async function searchFolders({ db }, actor, terms, { folderId }) {
    if (!terms.length) return [];
    const parts = terms.flatMap((term) => term.match(PARTS)).slice(0, MOST_PARTS);
    const candidates = await db
        .selectFrom('documents')
        .select(['id', 'name'])
        .where('id', 'in', foldersUnder(db, grantedItems(db, actor)))
        .where('kind', '=', 'folder')
        .where((eb) => eb.and(parts.map((part) => eb('sortKey', 'like', `%${part}%`))))
        .where(isLive())
        .$if(Boolean(folderId), (select) => select.where(isInside(db, folderId)))
        .orderBy('sortKey')
        .orderBy('id')
        .execute();

    const ids = [];
    for (const { id, name } of candidates) {
        if (matchesTerms(name, terms) && ids.push(id) === MOST_FOLDERS) break;
    }
    const folders = await findDocuments(db, actor, ids);
    return folders.map((folder) => ({
        ...folder,
        nameHighlights: highlightRanges(folder.name, terms),
    }));
}
