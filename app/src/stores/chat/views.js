import { UPLOAD_TAG, waitingMessages, withOwnWrites, withWrites } from './pending.js';
import { byPinning } from './thread.js';

const NOTHING_WAITS = { writes: [], uploads: [] };

const isEqual = (a, b) => a === b || (Boolean(a && b) && JSON.stringify(a) === JSON.stringify(b));

/** `before` if `after` says the same, and otherwise `after` with each unchanged part of `before`. */
function stable(before, after) {
    if (!before || before === after) return after;
    const changed = Object.keys(after).filter((key) => !isEqual(before[key], after[key]));
    if (!changed.length) return before;
    return { ...before, ...Object.fromEntries(changed.map((key) => [key, after[key]])) };
}

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function stableTimeline(before, { messages, hasOlder, hasNewer }) {
    const earlier = new Map(before?.messages.map((message) => [message.key, message]));
    const kept = messages.map((message) => stable(earlier.get(message.key), message));
    if (!before || !sameItems(before.messages, kept)) return { messages: kept, hasOlder, hasNewer };
    return stable(before, { hasOlder, hasNewer });
}

const lastActive = ({ unsent, lastMessageAt }) =>
    unsent?.message.sentAt > lastMessageAt ? unsent.message.sentAt : lastMessageAt;

const inListOrder = (a, b) =>
    b.pinned - a.pinned ||
    (lastActive(a) < lastActive(b)) - (lastActive(a) > lastActive(b)) ||
    (a.id < b.id ? 1 : -1);

function badgeOf({ muted, namedCount, unreadCount, markedUnread }) {
    return muted ? namedCount : Math.max(unreadCount, markedUnread ? 1 : 0);
}

/** Works out what screens read from the replica and the waiting writes, and puts it in the store. */
export function createViews({ outbox, transfers, userId }, store, replica) {
    let waiting = new Map();

    // So that a long timeline costs little to show again when one message in it changes.
    const bubbles = new WeakMap();

    function bubbleOf(message, { othersReadSeq }) {
        const isMine = message.senderId === userId;
        const status = isMine && message.seq <= othersReadSeq ? 'read' : 'sent';
        if (bubbles.get(message)?.status !== status) {
            const key = (isMine && message.clientKey) || message.id;
            bubbles.set(message, { ...message, key, status, failure: null, transferId: null });
        }
        return bubbles.get(message);
    }

    function shownMessages({ conversation }, messages) {
        const { writes } = waiting.get(conversation.id) ?? NOTHING_WAITS;
        return messages.map((held) => withWrites(bubbleOf(held, conversation), writes, userId));
    }

    function unsentMessages({ conversation, tail }) {
        const waits = waiting.get(conversation.id);
        if (!waits) return [];
        const mine = tail.messages.filter(({ senderId }) => senderId === userId);
        const arrived = new Set(mine.map(({ clientKey }) => clientKey));
        return waitingMessages(waits, userId)
            .filter(({ key }) => !arrived.has(key))
            .map((message) => withWrites(message, waits.writes, userId))
            .filter(({ deletedAt }) => !deletedAt);
    }

    function pinnedMessages(thread, writes) {
        const pinning = writes.filter(({ payload }) => payload.pinned);
        const isNewPin = ({ id, pinnedAt }) =>
            !pinnedAt &&
            pinning.some(({ payload }) => payload.messageId === id) &&
            !thread.pins.some((pin) => pin.id === id);
        const candidates = pinning.length ? allHeld(thread).filter(isNewPin) : [];
        return shownMessages(thread, [...thread.pins, ...candidates])
            .filter(({ pinnedAt }) => pinnedAt)
            .sort(byPinning);
    }

    const allHeld = ({ window, tail }) => [...(window?.messages ?? []), ...tail.messages];

    function conversationOf(thread, unsent) {
        const { writes } = waiting.get(thread.conversation.id) ?? NOTHING_WAITS;
        const conversation = withOwnWrites(thread, writes, userId);
        const { isGroup, memberIds, adminIds } = conversation;
        const failed = unsent.some(({ failure }) => failure);
        return {
            ...conversation,
            peerId: isGroup ? null : memberIds.find((id) => id !== userId),
            isAdmin: adminIds.includes(userId),
            badge: badgeOf(conversation),
            lastMessage: shownMessages(thread, thread.tail.messages.slice(-1))[0] ?? null,
            pinnedMessages: pinnedMessages(thread, writes),
            unsent: unsent.length ? { message: unsent.at(-1), failed } : null,
        };
    }

    function timelineOf(thread, unsent) {
        const { messages, hasOlder } = thread.window ?? thread.tail;
        const hasNewer = Boolean(thread.window);
        const shown = shownMessages(thread, messages);
        return { messages: hasNewer ? shown : [...shown, ...unsent], hasOlder, hasNewer };
    }

    function publish(ids) {
        const state = store.getState();
        const conversations = { ...state.conversations };
        const timelines = { ...state.timelines };
        for (const id of ids) {
            const thread = replica.threads.get(id);
            if (!thread || !replica.isOpen(id)) delete timelines[id];
            if (!thread) {
                delete conversations[id];
                continue;
            }
            const unsent = unsentMessages(thread);
            conversations[id] = stable(conversations[id], conversationOf(thread, unsent));
            if (replica.isOpen(id)) {
                timelines[id] = stableTimeline(timelines[id], timelineOf(thread, unsent));
            }
        }
        const changes = { loaded: Boolean(replica.epoch()) };
        if (ids.some((id) => timelines[id] !== state.timelines[id])) changes.timelines = timelines;
        if (ids.some((id) => conversations[id] !== state.conversations[id])) {
            const list = Object.values(conversations).sort(inListOrder);
            const badge = list.reduce((sum, conversation) => sum + conversation.badge, 0);
            Object.assign(changes, { conversations, list, badge });
        }
        if (Object.keys(changes).some((key) => changes[key] !== state[key]))
            store.setState(changes);
    }

    function readQueues() {
        const before = waiting;
        waiting = new Map();
        const waitsIn = (id) =>
            waiting.get(id) ?? waiting.set(id, { writes: [], uploads: [] }).get(id);
        for (const write of outbox.getState().items) {
            if (write.type.startsWith('chat.'))
                waitsIn(write.payload.conversationId).writes.push(write);
        }
        for (const upload of transfers.getState().items) {
            if (upload.tag === UPLOAD_TAG) waitsIn(upload.meta.conversationId).uploads.push(upload);
        }
        publish([...new Set([...before.keys(), ...waiting.keys()])]);
    }
    outbox.subscribe(readQueues);
    transfers.subscribe(readQueues);

    return { publish, heldMessages: (thread) => shownMessages(thread, allHeld(thread)) };
}
