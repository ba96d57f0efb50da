import { makeSnippet, matchesTerms } from '../../../../domain/search.js';
import { prefixesOf, tokensOf } from '../../../../domain/searchTokens.js';
import { isAmong } from '../../infra/database/dialect.js';
import { requireMembership, selectMemberships, selectVisibleMessages } from '../chat/access.js';
import { fullTextIndex, scopeToken } from './fullText.js';
import { pageOf } from './paging.js';

const index = fullTextIndex('searchIndexMessages');

const textOf = ({ body, attachment }) => `${body} ${attachment?.name ?? ''}`;

export async function indexMessages(tx, rows) {
    const deletedIds = rows.filter((row) => row.deletedAt).map(({ id }) => id);
    await index.remove(tx, deletedIds);
    const entries = rows
        .filter((row) => !row.deletedAt)
        .map((row) => ({
            id: row.id,
            words: [scopeToken(row.conversationId), ...tokensOf(textOf(row))].join(' '),
        }));
    await index.put(tx, entries);
}

async function searchedConversations(db, actor, conversationId) {
    if (conversationId) return [await requireMembership(db, actor, conversationId)];
    return selectMemberships(db, actor).select('conversations.id').execute();
}

export async function searchMessages({ db }, actor, terms, query) {
    const conversations = await searchedConversations(db, actor, query.conversationId);
    const match = {
        prefixes: prefixesOf(terms),
        scopes: conversations.map(({ id }) => scopeToken(id)),
    };

    async function load(ids) {
        const rows = await selectVisibleMessages(db, actor)
            .select(['messages.id', 'messages.conversationId', 'seq', 'senderId', 'kind'])
            .select(['sentAt', 'body', 'attachment'])
            .where(isAmong(db, 'messages.id', ids))
            .execute();
        // Checked against the message as it stands, since the index lags an edit or a deletion.
        return rows.filter(
            (row) =>
                row.conversationId === (query.conversationId ?? row.conversationId) &&
                matchesTerms(textOf(row), terms),
        );
    }

    const search = (range) => index.find(db, match, { ...range, load });
    const page = await pageOf(terms.length && conversations.length ? [search] : [], query);
    const items = page.items.map(({ body, attachment, ...message }) => ({
        ...message,
        ...makeSnippet(textOf({ body, attachment }), terms),
    }));
    return { ...page, items };
}
