import { MISSED_CALL } from '../../../../domain/calls.js';
import { createDescriber, PUSH_WORDS } from './wording.js';

/**
 * The system's notifications. Each item has one at most, under the item's id, and it is taken back
 * once the item is looked at here, or read or answered anywhere.
 */
export function createTray(workspace) {
    const { platform, lifecycle, push, chat, calls, userId } = workspace;
    const { notifier, presence } = platform;
    const describe = createDescriber(workspace);
    const shown = new Map();
    let onScreenId = null;
    let running = false;
    let stopWatching;

    const warn = (error) => console.warn(error);
    const isInView = (itemId) => itemId === onScreenId && presence.isInFront();

    function dismiss(itemId) {
        shown.delete(itemId);
        notifier.dismiss(itemId).catch(warn);
    }

    function display({ type, itemId }, words) {
        const channel = { id: type, name: PUSH_WORDS[type].name };
        notifier.show({ ...words, id: itemId, channel, data: { type, itemId } }).catch(warn);
    }

    async function announce(payload) {
        const { type, itemId } = payload;
        if (!(type in PUSH_WORDS) || isInView(itemId)) return;
        const words = await describe(payload);
        if (!words || !running || isInView(itemId)) return;
        // In front, a call opens its own screen, unless another call has it.
        if (type === 'call' && presence.isInFront() && !calls.getState().current) return;
        const quoted = chat.getState().conversations[itemId]?.lastMessage;
        shown.set(itemId, { type, words, quoted });
        display(payload, words);
        if (type === 'call') reviewCalls(calls.getState());
    }

    const shownOf = (wanted) => [...shown].filter(([, { type }]) => type === wanted);

    function reviewMessages({ conversations }) {
        for (const [id, { quoted }] of shownOf('message')) {
            const { unreadCount, lastMessage } = conversations[id] ?? {};
            // Deleted or replaced wording must not linger on a lock screen.
            const isReworded = lastMessage?.id === quoted?.id && lastMessage?.body !== quoted?.body;
            if (!unreadCount || isReworded || lastMessage?.seq < quoted?.seq) dismiss(id);
        }
    }

    function reviewCalls({ byId }) {
        for (const [itemId, { words }] of shownOf('call')) {
            const call = byId[itemId];
            if (!call || call.respondedIds.includes(userId)) dismiss(itemId);
            else if (call.endedAt) {
                shown.delete(itemId);
                display({ type: 'call', itemId }, { ...words, title: MISSED_CALL });
            }
        }
    }

    const dismissIfInView = () => onScreenId && isInView(onScreenId) && dismiss(onScreenId);

    push.onMessage(announce);
    chat.subscribe(reviewMessages);
    calls.subscribe(reviewCalls);
    lifecycle.on('start', () => {
        running = true;
        stopWatching = presence.onForegroundChange(dismissIfInView);
    });
    lifecycle.on('stop', () => {
        running = false;
        stopWatching?.();
    });
    lifecycle.on('signOut', () => notifier.dismissAll().catch(warn));

    return {
        /** Takes the id of the conversation, task or other item that the screen shows, or null. */
        setOnScreen(itemId) {
            if (itemId === onScreenId) return;
            onScreenId = itemId;
            dismissIfInView();
        },
    };
}
