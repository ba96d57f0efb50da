import { sql } from 'kysely';
import { highlightRanges, makeSnippet, searchKindOf } from '../../../../domain/search.js';
import { prefixesOf, tokensOf } from '../../../../domain/searchTokens.js';
import { isAmong } from '../../infra/database/dialect.js';
import { foldersUnder, grantedItems, isInside, isReadable } from '../documents/access.js';
import { findDocuments, requireDocument } from '../documents/records.js';
import { fullTextIndex, scopeToken } from './fullText.js';
import { pageOf } from './paging.js';

const index = fullTextIndex('searchIndexFiles');

// Whoever reaches more places than this is better served by one scope for the company.
const MAX_SCOPES = 500;

const inName = (token) => `_${token}`;

const selectCurrentReadings = (db, fileIds) =>
    db
        .selectFrom('files')
        .leftJoin('readings', (join) =>
            join
                .onRef('readings.fileId', '=', 'files.id')
                .onRef('readings.version', '=', 'files.version'),
        )
        .where(isAmong(db, 'files.id', fileIds));

/** Indexes documents by their present name and folder, and the words of their current version. */
export async function indexFiles(tx, fileIds) {
    const files = await selectCurrentReadings(tx, fileIds)
        .innerJoin('documents', 'documents.id', 'files.id')
        .select(['files.id', 'files.companyId', 'parentId', 'files.name', 'mime', 'words'])
        .orderBy('files.id')
        .execute();
    const entries = files.map((file) => {
        const name = tokensOf(file.name);
        const scopes = [file.companyId, file.parentId, file.id].map((id) => scopeToken(id));
        const ofKind = scopeToken(file.companyId, searchKindOf(file));
        const words = [...scopes, ofKind, ...name, ...name.map(inName), file.words];
        return { id: file.id, words: words.filter(Boolean).join(' ') };
    });
    await index.put(tx, entries);
}

export const unindexFiles = index.remove;

/** For each file, the first of its passages that has the most of the prefixes. */
async function bestPassages(db, fileIds, prefixes) {
    const has = (prefix) => sql`cast(passages.words like ${`% ${prefix}%`} as integer)`;
    const best = sql`(select passages.text from passages where "readingId" = readings.id
        order by ${sql.join(prefixes.slice(0, 8).map(has), sql` + `)} desc, part limit 1)`;
    const rows = await selectCurrentReadings(db, fileIds)
        .select(['files.id', best.as('text')])
        .execute();
    return new Map(rows.map(({ id, text }) => [id, text]));
}

function toHit(file, passage, terms) {
    const nameHighlights = highlightRanges(file.name, terms);
    const inContent = makeSnippet(passage ?? '', terms);
    const match = inContent.highlights.length
        ? { ...inContent, matchedIn: 'content' }
        : { snippet: file.name, highlights: nameHighlights, matchedIn: 'name' };
    return { ...file, ...match, nameHighlights };
}

/** Tokens for the folders and single files that a search can reach, or null if they are many. */
async function scopesInReach(db, actor, folderId) {
    const granted = grantedItems(db, actor);
    const places = folderId
        ? foldersUnder(db, [folderId])
        : foldersUnder(db, granted).unionAll(granted);
    const rows = await places.limit(MAX_SCOPES + 1).execute();
    return rows.length > MAX_SCOPES
        ? null
        : [...new Set(rows.map((row) => scopeToken(row.folderId)))];
}

/** Files whose name has every word come first, then those that need their content to match. */
export async function searchFiles({ db }, actor, terms, query) {
    const { folderId, kind } = query;
    if (folderId) await requireDocument(db, actor, 'folder', folderId);

    const load = (ids) =>
        db
            .selectFrom('documents')
            .select('documents.id')
            .where(isAmong(db, 'documents.id', ids))
            .where(isReadable(db, actor))
            .$if(Boolean(folderId), (select) => select.where(isInside(db, folderId)))
            .execute();
    const prefixes = prefixesOf(terms);
    const inReach = await scopesInReach(db, actor, folderId);
    const scopes = [[scopeToken(actor.companyId, kind)], inReach].filter(Boolean);
    const named = prefixes.map(inName);
    const searches = [{ prefixes: named }, { prefixes, unless: named }].map(
        (match) => (range) => index.find(db, { ...match, scopes }, { ...range, load }),
    );
    const page = await pageOf(terms.length ? searches : [], query);
    if (!page.items.length) return page;

    const ids = page.items.map(({ id }) => id);
    const passages = await bestPassages(db, ids, prefixes);
    const files = await findDocuments(db, actor, ids);
    return { ...page, items: files.map((file) => toHit(file, passages.get(file.id), terms)) };
}
