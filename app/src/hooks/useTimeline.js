import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { isUnread } from '../../../domain/chat.js';
import { toast } from '../components/ui/toast.js';
import { covers } from '../stores/chat/thread.js';
import { useChat } from './useChat.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

const NOTHING = { messages: [], hasOlder: false, hasNewer: false };
// On a slow link, what is saved shows after this long.
const PATIENCE_MS = 1200;
const A_SCREENFUL = 20;

/**
 * A conversation's window of messages, and the `place` where its list starts: `{visit, start,
 * messageId}`. `start` is 'unread', 'message' or 'latest', and no `messageId` means the end. Each
 * place is a fresh list, so a window that was replaced is never scrolled through.
 */
export function useTimeline(conversationId, firstMessageId) {
    const { chat, userId } = useWorkspace();
    const timeline = useChat(({ timelines }) => timelines[conversationId]) ?? NOTHING;
    const [state, setState] = useState({ place: null, loading: true, failure: null });
    const visits = useRef(0);
    const startAt = useRef(firstMessageId);

    const moves = useMemo(() => {
        const update = (visit, change) =>
            visit === visits.current && setState((old) => ({ ...old, ...change(old) }));
        const cached = () => chat.getState().timelines[conversationId]?.messages ?? [];
        const conversation = () => chat.getState().conversations[conversationId];

        function arrive(visit, start, message) {
            const readSeq = start === 'unread' && message && conversation()?.readSeq;
            update(visit, ({ unreadAfter }) => ({
                unreadAfter: Number.isInteger(readSeq) ? readSeq : unreadAfter,
                place: { visit, start, messageId: message?.id },
            }));
        }

        async function showUnread() {
            const visit = (visits.current += 1);
            const settle = (message) => arrive(visit, 'unread', message);
            const settleOnCache = () =>
                settle(cached().find((it) => isUnread(it, userId, conversation().readSeq)));
            const hasUnread = () => conversation()?.unreadCount > 0;

            if (!hasUnread() && cached().length >= A_SCREENFUL) settle(null);
            const timer = setTimeout(settleOnCache, PATIENCE_MS);
            let failure = null;
            try {
                const first = await chat.showUnread(conversationId);
                // Just after a start, a sync can bring unread messages while the latest page loads.
                settle(first ?? (hasUnread() ? await chat.showUnread(conversationId) : null));
            } catch (error) {
                failure = error;
                settleOnCache();
            }
            clearTimeout(timer);
            update(visit, () => ({ loading: false, failure }));
        }

        async function show(start, load) {
            const visit = (visits.current += 1);
            arrive(visit, start, await load());
            update(visit, () => ({ loading: false, failure: null }));
        }

        return {
            showUnread,
            showMessage: (id) => show('message', () => chat.showMessage(conversationId, id)),
            showLatest: () => show('latest', () => chat.showLatest(conversationId).catch(() => {})),
        };
    }, [chat, conversationId, userId]);

    useEffect(() => {
        const close = chat.open(conversationId);
        if (!startAt.current) moves.showUnread();
        else
            moves.showMessage(startAt.current).catch((error) => {
                toast.error(error);
                moves.showUnread();
            });
        return close;
    }, [chat, conversationId, moves]);

    const unreadId = useMemo(() => {
        const { unreadAfter } = state;
        if (unreadAfter === undefined || !timeline.messages.length) return undefined;
        // Offline, the first unread message may be older than all that is on this device.
        if (!covers(timeline, unreadAfter + 1)) return undefined;
        return timeline.messages.find((it) => isUnread(it, userId, unreadAfter))?.id;
    }, [timeline, state, userId]);

    const online = useOnline();
    const isStranded = Boolean(state.failure) && !timeline.messages.length;
    const retry = useCallback(() => isStranded && moves.showUnread(), [isStranded, moves]);
    useEffect(() => void (online && retry()), [online, retry]);

    return { ...timeline, ...state, ...moves, unreadId };
}
