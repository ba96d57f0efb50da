import { queryTerms, searchQuery } from '../../../../domain/search.js';
import { searchFiles } from './files.js';
import { searchFolders } from './folders.js';
import { searchMessages } from './messages.js';

/** The first page also has the `folders` of that name, unless one kind of file is asked for. */
async function searchDocuments(context, actor, terms, query) {
    const page = await searchFiles(context, actor, terms, query);
    if (query.cursor || query.kind) return page;
    return { ...page, folders: await searchFolders(context, actor, terms, query) };
}

const SEARCHES = { message: searchMessages, file: searchDocuments };

export function routes(app, context) {
    app.get(
        '/search',
        { schema: { summary: 'Find messages or documents', querystring: searchQuery } },
        ({ actor, query }) => SEARCHES[query.type](context, actor, queryTerms(query.q), query),
    );
}
