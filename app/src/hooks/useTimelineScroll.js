import debounce from 'lodash.debounce';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { isUnread } from '../../../domain/chat.js';
import { useWatching } from './useWatching.js';
import { useWorkspace } from './useWorkspace.js';

const NEAR_EDGE = 48;
// A message is read once its last line has been on screen for a moment, not when it flies past.
const LAST_LINE = 28;
const DWELL_MS = 200;
// More than this at once is a backlog, which is read from its start.
const FEW = 4;

const newestSeq = (rows) => rows.reduce((seq, { message }) => Math.max(seq, message.seq), 0);

/**
 * The rows that have left the top of the list's window, those above its foot, and the edges'
 * nearness.
 */
function measure(list, rows) {
    const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const foot = top + list.getWindowSize().height;
    const bottomOf = (index) => {
        const layout = list.getLayout(index);
        return layout ? layout.y + layout.height : Infinity;
    };
    return {
        above: rows.filter((_row, index) => bottomOf(index) <= top),
        passed: rows.filter((_row, index) => bottomOf(index) - LAST_LINE <= foot),
        isAtStart: top < NEAR_EDGE,
        isAtEnd: bottomOf(rows.length - 1) - foot < NEAR_EDGE,
    };
}

/**
 * Keeps a list of messages at its end while the reader is there, and reports what they have seen.
 * `start` says how the list was entered, as in `useTimeline`. `onBacklog` is called in place of
 * following when they would be carried past unread messages.
 */
export function useTimelineScroll(props) {
    const { chat, userId } = useWorkspace();
    const { conversationId, rows, start, startsAtEnd } = props;
    const watching = useWatching();
    const list = useRef(null);
    const [atEnd, setAtEnd] = useState(startsAtEnd);
    const [atStart, setAtStart] = useState(false);
    const [isPastUnread, setIsPastUnread] = useState(false);
    const latest = useRef();
    useLayoutEffect(() => void (latest.current = { ...props, watching }));

    const scroller = useMemo(() => {
        let following = startsAtEnd;
        let hasSkipped = start === 'message';
        let loaded = false;
        let lastOffset = 0;

        function follow(value) {
            following = value && !latest.current.hasNewer;
            setAtEnd(following);
        }

        function hasUnreadAbove(above) {
            const { hasOlder, hasNewer, rows: held } = latest.current;
            const { readSeq, unreadCount } = chat.getState().conversations[conversationId];
            const countIn = (some) =>
                some.filter(({ message }) => isUnread(message, userId, readSeq)).length;
            const mayLackSome = hasOlder && held[0].message.seq > readSeq;
            return countIn(above) > 0 || (mayLackSome && (hasNewer || countIn(held) < unreadCount));
        }

        const look = debounce(() => {
            if (!loaded || !list.current || !latest.current.watching) return;
            const { above, passed, isAtStart, isAtEnd } = measure(
                list.current,
                latest.current.rows,
            );
            setAtStart(isAtStart);
            if (isAtEnd) follow(true);
            // Reading is one position, so moving it after a jump would also read what was skipped.
            hasSkipped &&= hasUnreadAbove(above);
            setIsPastUnread(hasSkipped);
            if (!hasSkipped) chat.markRead(conversationId, newestSeq(passed));
        }, DWELL_MS);

        function holdEnd() {
            if (following && latest.current.watching)
                list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
            look();
        }

        return {
            look,
            holdEnd,
            isFollowing: () => following,
            release() {
                hasSkipped = true;
                follow(false);
                look();
            },
            toEnd() {
                hasSkipped = false;
                follow(true);
                list.current?.scrollToEnd({ animated: false });
                look();
            },
            handlers: {
                onLoad() {
                    loaded = true;
                    // Offline, the first unread message may not be on this device.
                    if (start === 'unread') hasSkipped = hasUnreadAbove([]);
                    // A list that fits its window stops short of the space under its last row.
                    if (start === 'unread' && measure(list.current, latest.current.rows).isAtEnd)
                        follow(true);
                    holdEnd();
                },
                onLayout: holdEnd,
                onContentSizeChange: holdEnd,
                onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                    const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
                    // Growing content also moves the end away; only scrolling up lets go of it.
                    if (toEnd >= NEAR_EDGE && contentOffset.y < lastOffset) follow(false);
                    if (toEnd < NEAR_EDGE && loaded && latest.current.watching) follow(true);
                    lastOffset = contentOffset.y;
                    if (lastOffset >= NEAR_EDGE) setAtStart(false);
                    look();
                },
            },
        };
    }, [chat, conversationId, start, startsAtEnd, userId]);
    useEffect(() => scroller.look.cancel, [scroller]);

    const known = useRef({ seq: newestSeq(rows), watching });
    useLayoutEffect(() => {
        const before = known.current;
        known.current = { seq: watching ? newestSeq(rows) : before.seq, watching };
        if (!watching) return;
        const arrived = rows.filter(
            ({ message }) => message.seq > before.seq && message.senderId !== userId,
        );
        if (scroller.isFollowing() && arrived.length > (before.watching ? FEW : 0)) {
            scroller.release();
            latest.current.onBacklog();
        } else scroller.holdEnd();
    }, [rows, watching, scroller, userId]);

    return { list, isPastUnread, atStart, atEnd, ...scroller };
}
