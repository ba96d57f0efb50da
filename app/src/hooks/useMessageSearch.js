import { useMemo } from 'react';
import { OFFLINE } from '../../../domain/errors.js';
import { makeSnippet, matchesTerms, queryTerms } from '../../../domain/search.js';
import { useDebounced } from './useDebounced.js';
import { usePagedList } from './usePagedList.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

function searchDevice(chat, query, conversationId) {
    const terms = queryTerms(query);
    return chat
        .searchCache((text) => matchesTerms(text, terms), { conversationId })
        .map((message) => {
            const { body, attachment } = message;
            const text = matchesTerms(body, terms) ? body : `${body} ${attachment?.name}`;
            return { ...message, ...makeSnippet(text, terms) };
        });
}

/**
 * Messages that fit `query`, as a `RecordList`'s props; `fromDevice` if the server was out of
 * reach.
 */
export function useMessageSearch(query, conversationId) {
    const { chat } = useWorkspace();
    const online = useOnline();
    const q = useDebounced(query);
    const hasTerms = queryTerms(q).length > 0;
    const found = usePagedList(online && hasTerms && '/search', {
        q,
        type: 'message',
        conversationId,
    });
    const fromDevice = !online || found.failure?.code === OFFLINE;
    const cached = useMemo(
        () => (fromDevice && hasTerms ? searchDevice(chat, q, conversationId) : []),
        [chat, fromDevice, hasTerms, q, conversationId],
    );

    const result = fromDevice ? { items: cached, fromDevice } : found;
    return { ...result, loading: result.loading || q !== query };
}
