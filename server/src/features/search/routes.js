import { queryTerms, searchQuery } from '../../../../domain/search.js';
import { searchFiles } from './files.js';
import { searchMessages } from './messages.js';

const SEARCHES = { message: searchMessages, file: searchFiles };

export function routes(app, context) {
    app.get(
        '/search',
        { schema: { summary: 'Find messages or documents', querystring: searchQuery } },
        ({ actor, query }) => SEARCHES[query.type](context, actor, queryTerms(query.q), query),
    );
}
