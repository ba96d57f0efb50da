import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTimelineScroll } from '../../hooks/useTimelineScroll.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, shadows, space, TOUCH_SIZE } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { CountBadge } from '../ui/Badges.js';
import { MessageRow } from './MessageRow.js';
import { timelineRows } from './timelineRows.js';

const FROM_BOTTOM = { startRenderingFromBottom: true };
const SOME_CONTEXT = { viewOffset: -96 };
const HIGHLIGHT_MS = 2500;

const keyOf = ({ message }) => message.key;
const typeOf = ({ message }) => message.kind;

/**
 * Loads the page beyond one edge of the window; a failure lasts until a retry or a reconnection.
 */
function useEdge(hasMore, loadPage) {
    const online = useOnline();
    const [failed, setFailed] = useState(false);
    const load = () => {
        setFailed(false);
        if (hasMore) loadPage().catch(() => setFailed(true));
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only a reconnection is a reason to retry
    useEffect(() => void (online && failed && load()), [online]);
    return { failed, load };
}

const Edge = ({ failed, load, what, style }) => (
    <View style={[styles.edge, style]}>
        {failed ? (
            <Touch onPress={load} style={styles.edgeNote}>
                <Type variant="detail" color={colors.primary} center>
                    Could not load {what}. Try again
                </Type>
            </Touch>
        ) : (
            <View style={styles.edgeNote}>
                <ActivityIndicator size={20} aria-label={`Loading ${what}`} />
            </View>
        )}
    </View>
);

/**
 * One visit to a `useTimeline`. Its `ref` has `toLatest()`, and `reveal(id)`: false if not loaded.
 */
export const Timeline = ({ ref, conversation, timeline }) => {
    const { chat } = useWorkspace();
    const { id, isGroup, unreadCount } = conversation;
    const { messages, hasOlder, hasNewer, place, unreadId } = timeline;
    const older = useEdge(hasOlder, () => chat.loadOlder(id));
    const newer = useEdge(hasNewer, () => chat.loadNewer(id));

    const expectsOlder = hasOlder && !older.failed;
    const rows = useMemo(
        () => timelineRows(messages, { unreadId, expectsOlder, startId: place.messageId }),
        [messages, unreadId, expectsOlder, place],
    );
    const indexOf = (messageId) => rows.findIndex(({ message }) => message.id === messageId);
    const [startIndex] = useState(() => indexOf(place.messageId));

    const { list, isPastUnread, atStart, atEnd, handlers, release, toEnd } = useTimelineScroll({
        conversationId: id,
        rows,
        hasOlder,
        hasNewer,
        startsAtEnd: startIndex < 0,
        start: place.start,
        onBacklog: timeline.showUnread,
    });
    const toLatest = () => (hasNewer ? timeline.showLatest() : toEnd());

    const [highlight, setHighlight] = useState({
        id: place.start === 'message' && place.messageId,
    });
    useEffect(() => {
        const timer = highlight.id && setTimeout(() => setHighlight({}), HIGHLIGHT_MS);
        return () => clearTimeout(timer);
    }, [highlight]);

    useImperativeHandle(ref, () => ({
        toLatest,
        reveal(messageId) {
            release();
            const index = indexOf(messageId);
            if (index < 0) return false;
            list.current.scrollToIndex({ index, ...SOME_CONTEXT });
            setHighlight({ id: messageId });
            return true;
        },
    }));

    return (
        <View style={styles.timeline} role="log" aria-live="off" aria-label="Messages">
            <FlashList
                ref={list}
                data={rows}
                keyExtractor={keyOf}
                getItemType={typeOf}
                renderItem={({ item }) => (
                    <MessageRow
                        {...item}
                        isGroup={isGroup}
                        highlighted={item.message.id === highlight.id}
                    />
                )}
                initialScrollIndex={startIndex < 0 ? undefined : startIndex}
                initialScrollIndexParams={startIndex < 0 ? undefined : SOME_CONTEXT}
                maintainVisibleContentPosition={FROM_BOTTOM}
                onStartReached={older.failed ? undefined : older.load}
                onStartReachedThreshold={1}
                onEndReached={newer.failed ? undefined : newer.load}
                onEndReachedThreshold={1}
                ListFooterComponent={
                    hasNewer ? (
                        <Edge {...newer} what="later messages" />
                    ) : (
                        <View style={styles.foot} />
                    )
                }
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                scrollEventThrottle={16}
                {...handlers}
            />
            {/* Over the list, because rows that took the place of a header would move the rest. */}
            {atStart && hasOlder && (
                <Edge {...older} what="earlier messages" style={styles.above} />
            )}
            {(!atEnd || isPastUnread) && (
                <View style={styles.jump}>
                    <RoundButton
                        icon="chevron-down"
                        label={`Jump to latest${unreadCount ? `, ${unreadCount} unread` : ''}`}
                        onPress={toLatest}
                        style={styles.jumpButton}
                    />
                    <CountBadge count={unreadCount} style={styles.count} />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    timeline: { flex: 1 },
    edge: { alignItems: 'center', padding: 8, pointerEvents: 'box-none' },
    above: { position: 'absolute', top: 0, left: 0, right: 0 },
    edgeNote: {
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: TOUCH_SIZE / 2,
        backgroundColor: colors.card,
        ...shadows.card,
    },
    foot: { height: space.gap },
    jump: { position: 'absolute', right: space.gap, bottom: space.gap, alignItems: 'center' },
    jumpButton: { backgroundColor: colors.card, ...shadows.raised },
    count: { position: 'absolute', top: -10, pointerEvents: 'none' },
});
