import { sql } from 'kysely';
import { highlightRanges, makeSnippet, searchKindOf } from '../../../../domain/search.js';
import { prefixesOf, tokensOf } from '../../../../domain/searchTokens.js';
import { isAmong } from '../../infra/database/dialect.js';
import { isInside, isReadable } from '../documents/access.js';
import { findDocuments, requireDocument } from '../documents/records.js';
import { fullTextIndex, scopeToken } from './fullText.js';
import { pageOf } from './paging.js';

const index = fullTextIndex('searchIndexFiles');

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

/** Indexes documents by their present name and the words of their current version. */
export async function indexFiles(tx, fileIds) {
    const files = await selectCurrentReadings(tx, fileIds)
        .select(['files.id', 'companyId', 'name', 'mime', 'words'])
        .where('purpose', '=', 'document')
        .orderBy('files.id')
        .execute();
    const entries = files.map((file) => {
        const name = tokensOf(file.name);
        const scopes = [scopeToken(file.companyId), scopeToken(file.companyId, searchKindOf(file))];
        const words = [...scopes, ...name, ...name.map(inName), file.words];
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
    const scopes = [scopeToken(actor.companyId, kind)];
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
