import { useMemo } from 'react';
import { titleOf } from '../../../domain/chatText.js';
import { matchesTerms, queryTerms } from '../../../domain/search.js';
import { useChat } from './useChat.js';
import { usePeople, usePeopleById } from './usePeople.js';
import { useWorkspace } from './useWorkspace.js';

/** The chats whose name fits `query`, and the colleagues who fit it and have no chat yet. */
export function useChatMatches(query) {
    const { userId } = useWorkspace();
    const list = useChat((state) => state.list);
    const peopleById = usePeopleById();
    const fitting = usePeople(query);

    return useMemo(() => {
        const terms = queryTerms(query);
        const fittingIds = new Set(fitting.map(({ id }) => id));
        const peerIds = new Set(list.map(({ peerId }) => peerId));
        const fits = (conversation) =>
            !query.trim() ||
            fittingIds.has(conversation.peerId) ||
            (terms.length > 0 && matchesTerms(titleOf(conversation, peopleById), terms));
        return {
            peopleById,
            conversations: list.filter(fits),
            colleagues: fitting.filter(
                ({ id, active }) => active && id !== userId && !peerIds.has(id),
            ),
        };
    }, [list, peopleById, fitting, query, userId]);
}
