import { makeSnippet, matchesTerms } from '../../../../domain/search.js';
import { prefixesOf, tokensOf } from '../../../../domain/searchTokens.js';
import { isAmong } from '../../infra/database/dialect.js';
import { requireMembership, selectMemberships, selectVisibleMessages } from '../chat/access.js';
import { fullTextIndex, scopeToken } from './fullText.js';
import { pageOf } from './paging.js';

const index = fullTextIndex('searchIndexMessages');

// A newcomer sees at most this many messages of a group, and ten times as many are hidden.
const NEWCOMER = { mostSeen: 5000, hiddenPerSeen: 10 };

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
    return selectMemberships(db, actor)
        .select(['conversations.id', 'head', 'visibleAfterSeq'])
        .execute();
}

const scopesOf = (conversations) => [conversations.map(({ id }) => scopeToken(id))];

/** For each group that the actor is new to, the key before which all of it is hidden from them. */
async function readHorizons(db, conversations) {
    const horizons = new Map();
    for (const { id, head, visibleAfterSeq } of conversations) {
        const seen = head - visibleAfterSeq;
        if (seen > NEWCOMER.mostSeen || visibleAfterSeq <= seen * NEWCOMER.hiddenPerSeen) continue;
        const visible = db
            .selectFrom('messages')
            .select('id')
            .where('conversationId', '=', id)
            .where('seq', '>', visibleAfterSeq);
        horizons.set(id, (await index.earliestKey(db, visible)) ?? Infinity);
    }
    return horizons;
}

export async function searchMessages({ db }, actor, terms, query) {
    const conversations = await searchedConversations(db, actor, query.conversationId);
    const match = { prefixes: prefixesOf(terms), scopes: scopesOf(conversations) };

    let horizons;
    async function narrow(before) {
        horizons ??= await readHorizons(db, conversations);
        return scopesOf(conversations.filter(({ id }) => before > (horizons.get(id) ?? 0)));
    }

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

    const search = (range) => index.find(db, match, { ...range, load, narrow });
    const page = await pageOf(terms.length ? [search] : [], query);
    const items = page.items.map(({ body, attachment, ...message }) => ({
        ...message,
        ...makeSnippet(textOf({ body, attachment }), terms),
    }));
    return { ...page, items };
}
