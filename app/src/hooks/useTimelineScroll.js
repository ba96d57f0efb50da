import debounce from 'lodash.debounce';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWatching } from './useWatching.js';
import { useWorkspace } from './useWorkspace.js';

const NEAR_END = 48;
// A message is read once its last line has been on screen for a moment, not when it flies past.
const LAST_LINE = 28;
const DWELL_MS = 200;
// More than this at once is a backlog, which is read from its start.
const FEW = 4;

const newestSeq = (rows) => rows.reduce((seq, { message }) => Math.max(seq, message.seq), 0);

/** The rows whose last line is above the foot of the list's window, and the distance to its end. */
function measure(list, rows) {
    const foot =
        list.getAbsoluteLastScrollOffset() -
        list.getFirstItemOffset() +
        list.getWindowSize().height;
    const bottomOf = (index) => {
        const layout = list.getLayout(index);
        return layout ? layout.y + layout.height : Infinity;
    };
    return {
        passed: rows.filter((_row, index) => bottomOf(index) - LAST_LINE <= foot),
        toEnd: bottomOf(rows.length - 1) - foot,
    };
}

/**
 * Keeps a list of messages at its end while the reader is there, and reports what they have seen.
 * `onBacklog` is called in place of following when they would be carried past unread messages.
 */
export function useTimelineScroll(props) {
    const { chat, userId } = useWorkspace();
    const { conversationId, rows, startsAtEnd } = props;
    const watching = useWatching();
    const list = useRef(null);
    const [atEnd, setAtEnd] = useState(startsAtEnd);
    const latest = useRef();
    useLayoutEffect(() => void (latest.current = { ...props, watching }));

    const scroller = useMemo(() => {
        let following = startsAtEnd;
        let loaded = false;
        let lastOffset = 0;

        function follow(value) {
            following = value && !latest.current.hasNewer;
            setAtEnd(following);
        }
        const look = debounce(() => {
            if (!loaded || !list.current || !latest.current.watching) return;
            const { passed, toEnd } = measure(list.current, latest.current.rows);
            chat.markRead(conversationId, newestSeq(passed));
            if (toEnd < NEAR_END) follow(true);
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
            release: () => follow(false),
            toEnd() {
                follow(true);
                list.current?.scrollToEnd({ animated: false });
            },
            handlers: {
                onLoad() {
                    loaded = true;
                    holdEnd();
                },
                onLayout: holdEnd,
                onContentSizeChange: holdEnd,
                onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                    const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
                    // Growing content also moves the end away; only scrolling up lets go of it.
                    if (toEnd >= NEAR_END && contentOffset.y < lastOffset) follow(false);
                    if (toEnd < NEAR_END && loaded && latest.current.watching) follow(true);
                    lastOffset = contentOffset.y;
                    look();
                },
            },
        };
    }, [chat, conversationId, startsAtEnd]);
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

    return { list, atEnd, ...scroller };
}
