// A thread is all that a device holds of one conversation, as of the stream number
// `conversation.head`: `{conversation, pins, tail, window}`. `tail` is an unbroken run of messages
// that ends with the latest, and `window` is an older run, or null; both are `{messages, hasOlder}`.
// Nothing here changes a value in place, and what a change does not touch keeps its identity.
import { isUnread, MAX_UNREAD_COUNT, quoteOf, withReaction } from '../../../../domain/chat.js';

/** A change says how message `id` became revision `rev`. This one carries the whole message. */
export const wholeMessage = (message) => ({
    id: message.id,
    rev: message.rev,
    message,
    revise: () => message,
});

export const reacted = (event) => ({
    ...event,
    revise: (held) => ({ ...held, rev: event.rev, reactions: withReaction(held.reactions, event) }),
});

export const withConfirmation = ({ confirmedIds }, userId) =>
    confirmedIds.includes(userId) ? confirmedIds : [...confirmedIds, userId].sort();

export const confirmed = (event) => ({
    ...event,
    revise: (held) => ({
        ...held,
        rev: event.rev,
        confirmedIds: withConfirmation(held, event.userId),
    }),
});

/** Safe to repeat: a message that is already as new as the change stays as it is. */
export function reviseAll(messages, change) {
    const revised = messages.map((held) => {
        if (held.id === change.id) return held.rev < change.rev ? change.revise(held) : held;
        const isQuoting = change.message && held.quote?.id === change.id;
        return isQuoting ? { ...held, quote: quoteOf(change.message) } : held;
    });
    return revised.some((message, index) => message !== messages[index]) ? revised : messages;
}

const reviseRun = (run, change) => run && { ...run, messages: reviseAll(run.messages, change) };

const descending = (a, b) => (a < b) - (a > b);
export const byPinning = (a, b) => descending(a.pinnedAt, b.pinnedAt) || descending(a.id, b.id);

function revisePins(pins, change) {
    const revised = reviseAll(pins, change);
    const isNewPin = change.message?.pinnedAt && !pins.some(({ id }) => id === change.id);
    if (revised === pins && !isNewPin) return pins;
    return [...revised, ...(isNewPin ? [change.message] : [])]
        .filter(({ pinnedAt }) => pinnedAt)
        .sort(byPinning);
}

/** The one way in for messages and changes to them, whether they came live or by a sync. */
function applyChange(thread, change) {
    const { message } = change;
    const isLatest = message && message.seq > (thread.tail.messages.at(-1)?.seq ?? 0);
    return {
        ...thread,
        pins: revisePins(thread.pins, change),
        tail: isLatest
            ? { ...thread.tail, messages: [...thread.tail.messages, message] }
            : reviseRun(thread.tail, change),
        window: isLatest ? thread.window : reviseRun(thread.window, change),
    };
}

/** Takes one conversation's part of a sync. */
export function applyUpdate(thread, { conversation, messages, reset, hasOlder, pinnedMessages }) {
    if (reset) {
        const tail = { messages, hasOlder };
        return {
            conversation,
            pins: pinnedMessages,
            tail,
            window: null,
            openedAt: thread?.openedAt,
        };
    }
    const changed = messages.map(wholeMessage).reduce(applyChange, thread);
    return withSummary(changed, conversation);
}

const withSummary = (thread, changes) => ({
    ...thread,
    conversation: { ...thread.conversation, ...changes },
});

export const covers = ({ messages, hasOlder }, seq) => !hasOlder || messages[0].seq <= seq;

const NOTHING_UNREAD = { unreadCount: 0, mentionCount: 0, namedCount: 0 };

/** `counts` with these messages added, or with `sign` -1 taken away, where they are unread. */
export function countUnread(messages, userId, readSeq, counts = NOTHING_UNREAD, sign = 1) {
    const unread = messages.filter((message) => isUnread(message, userId, readSeq));
    const named = unread.filter(({ mentionIds }) => mentionIds.includes(userId));
    const toAll = unread.filter((message) => message.mentionsAll && !named.includes(message));
    const add = (count, more) => Math.max(0, Math.min(count + sign * more, MAX_UNREAD_COUNT));
    return {
        unreadCount: add(counts.unreadCount, unread.length),
        mentionCount: add(counts.mentionCount, named.length + toAll.length),
        namedCount: add(counts.namedCount, named.length),
    };
}

/** The counts from a read position on, or null when not all of those messages are here. */
export function countFromTail({ conversation, tail }, userId, readSeq) {
    if (!covers(tail, readSeq + 1)) return null;
    const known = tail.messages.filter(({ seq }) => seq <= conversation.head);
    return countUnread(known, userId, readSeq);
}

function recount(thread, userId) {
    const counts = countFromTail(thread, userId, thread.conversation.readSeq);
    return counts && withSummary(thread, counts);
}

/** The thread after a change heard live, or null if it cannot be taken without a sync. */
export function applyLiveChange(thread, change, userId) {
    const { conversation } = thread;
    const { message, rev } = change;
    if (rev <= conversation.head) return thread;
    if (rev > conversation.head + 1 || message?.kind === 'system') return null;

    const changed = withSummary(applyChange(thread, change), { head: rev });
    if (!message) return changed;
    if (message.seq < rev) {
        return message.seq > conversation.readSeq ? recount(changed, userId) : changed;
    }
    return withSummary(changed, {
        ...countUnread([message], userId, conversation.readSeq, conversation),
        lastSeq: rev,
        lastMessageAt: message.sentAt,
        archived: conversation.archived && conversation.muted,
    });
}

/** As `applyLiveChange`, for a read position: a colleague's, or one's own from any device. */
export function applyLiveRead(thread, { seq, version, othersReadSeq }, userId) {
    const { conversation } = thread;
    if (version === undefined) {
        return othersReadSeq > conversation.othersReadSeq
            ? withSummary(thread, { othersReadSeq })
            : thread;
    }
    if (version <= conversation.version) return thread;
    if (version > conversation.version + 1) return null;
    return recount(withSummary(thread, { readSeq: seq, version, markedUnread: false }), userId);
}

/** Shows an unbroken run of older messages: as part of the tail if it reaches it, else as the window. */
export function showRun(thread, run) {
    const tailStart = thread.tail.messages[0].seq;
    const older = run.messages.filter(({ seq }) => seq < tailStart);
    if (older.length === run.messages.length) return { ...thread, window: run };
    const hasOlder = run.messages[0].seq <= tailStart ? run.hasOlder : thread.tail.hasOlder;
    const tail = { messages: [...older, ...thread.tail.messages], hasOlder };
    return { ...thread, tail, window: null };
}

export function trimmed(thread, count) {
    const { messages } = thread.tail;
    if (messages.length <= count && !thread.window) return thread;
    const tail =
        messages.length > count
            ? { messages: messages.slice(-count), hasOlder: true }
            : thread.tail;
    return { ...thread, tail, window: null };
}
