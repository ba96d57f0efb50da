import { isUnread } from '../../../../domain/chat.js';
import { notFound } from '../../../../domain/errors.js';
import { DEFAULT_PAGE_SIZE } from '../../../../domain/limits.js';
import { covers, reviseAll, showRun } from './thread.js';

// Enough to fill a screen above a message.
const CONTEXT = 20;

const shownRun = (thread) => thread.window ?? thread.tail;

/** The actions that choose which messages an open conversation's timeline holds. */
export function createHistory({ http, sync, userId }, store, replica, server) {
    const loading = new Map();
    // A slow jump must not overtake a later one.
    const latestJumps = new Map();

    const timelineOf = (id) => store.getState().timelines[id]?.messages ?? [];

    function held(id) {
        const thread = replica.threads.get(id);
        if (!thread) throw notFound('conversation');
        return thread;
    }

    async function know(id, seq = 0) {
        if (!(replica.threads.get(id)?.conversation.head >= seq)) await sync.pull();
        return held(id);
    }

    /** Fetches a page and saves `place(thread, page)` at once, so that no change can slip between. */
    async function fetchPage(id, query, place) {
        const isPlaced = await server.recording(
            id,
            () => http.get(`/conversations/${id}/messages`, query),
            (reply, changes) => {
                const page = { ...reply, messages: changes.reduce(reviseAll, reply.items) };
                replica.save([[id, place(held(id), page)]]);
            },
        );
        if (!isPlaced) await fetchPage(id, query, place);
    }

    function once(key, load) {
        if (!loading.has(key)) {
            loading.set(
                key,
                load().finally(() => loading.delete(key)),
            );
        }
        return loading.get(key);
    }

    async function loadOlder(id) {
        const { messages, hasOlder } = shownRun(held(id));
        if (!hasOlder) return;
        const before = messages[0].seq;
        const prepend = (run, page) =>
            run?.messages[0]?.seq === before
                ? { messages: [...page.messages, ...run.messages], hasOlder: page.hasOlder }
                : run;
        await once(`${id} before ${before}`, () =>
            fetchPage(id, { before }, (thread, page) => ({
                ...thread,
                tail: prepend(thread.tail, page),
                window: prepend(thread.window, page),
            })),
        );
    }

    async function loadNewer(id) {
        const after = held(id).window?.messages.at(-1).seq;
        if (after === undefined) return;
        await once(`${id} after ${after}`, () =>
            fetchPage(id, { after }, (thread, page) => {
                if (thread.window?.messages.at(-1).seq !== after) return thread;
                // Only a server that was restored has nothing after a window.
                if (!page.messages.length) return { ...thread, window: null };
                const messages = [...thread.window.messages, ...page.messages];
                return showRun(thread, { ...thread.window, messages });
            }),
        );
    }

    function beginJump(id) {
        const jump = {};
        latestJumps.set(id, jump);
        return () => latestJumps.get(id) === jump;
    }

    function leaveWindow(id) {
        beginJump(id);
        const thread = replica.threads.get(id);
        if (thread?.window) replica.save([[id, { ...thread, window: null }]]);
    }

    async function showLatest(id) {
        leaveWindow(id);
        const { tail } = await know(id);
        if (tail.messages.length < CONTEXT) await loadOlder(id);
    }

    async function showAround(id, seq) {
        const { tail, window } = held(id);
        if (covers(tail, seq)) {
            leaveWindow(id);
            // The message is here already, so being offline is no reason to fail.
            if (tail.messages.length < CONTEXT) await loadOlder(id).catch(() => {});
            return;
        }
        const isWanted = beginJump(id);
        if (window && covers(window, seq) && seq <= window.messages.at(-1).seq) return;
        await fetchPage(id, { around: seq, limit: DEFAULT_PAGE_SIZE }, (thread, page) =>
            isWanted() && page.messages.length
                ? showRun(thread, { messages: page.messages, hasOlder: page.hasOlder })
                : thread,
        );
    }

    async function showUnread(id) {
        await know(id);
        const { readSeq, unreadCount } = store.getState().conversations[id];
        if (!unreadCount) return showLatest(id).then(() => null);
        await showAround(id, readSeq + 1);
        for (;;) {
            const first = timelineOf(id).find((message) => isUnread(message, userId, readSeq));
            if (first || !held(id).window) return first ?? null;
            await loadNewer(id);
        }
    }

    async function showMessage(id, messageId) {
        const isIt = (message) => message.id === messageId;
        const { tail, window, pins } = await know(id);
        const { conversationId, seq } =
            [...tail.messages, ...(window?.messages ?? []), ...pins].find(isIt) ??
            (await http.get(`/messages/${messageId}`));
        if (conversationId !== id) throw notFound('message');
        await know(id, seq);
        await showAround(id, seq);
        return timelineOf(id).find(isIt) ?? null;
    }

    return { loadOlder, loadNewer, showLatest, showUnread, showMessage, leaveWindow };
}
