import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

const RUN_MINUTES = 5;
const ENOUGH_TO_SCROLL = 20;

const onSameDay = (a, b) => isSameDay(parseISO(a.sentAt), parseISO(b.sentAt));

function continues(previous, message, unreadId) {
    if (!previous || !message || message.id === unreadId) return false;
    return (
        previous.senderId === message.senderId &&
        previous.kind !== 'system' &&
        message.kind !== 'system' &&
        onSameDay(previous, message) &&
        differenceInMinutes(parseISO(message.sentAt), parseISO(previous.sentAt)) < RUN_MINUTES
    );
}

/**
 * Messages with what their neighbours decide: day lines and runs of one sender. While an older page
 * is expected, the oldest message is held back, since its height depends on the one before it and a
 * change would move the reader's place.
 */
export function timelineRows(messages, { unreadId, expectsOlder, startId }) {
    const rows = messages.map((message, index) => ({
        message,
        startsDay: index === 0 || !onSameDay(messages[index - 1], message),
        startsUnread: message.id === unreadId,
        startsRun: !continues(messages[index - 1], message, unreadId),
        endsRun: !continues(message, messages[index + 1], unreadId),
    }));
    const holdsBack = expectsOlder && rows.length > ENOUGH_TO_SCROLL && messages[0].id !== startId;
    return holdsBack ? rows.slice(1) : rows;
}
