import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostingBar } from '../../hooks/useChat.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { colors, space } from '../../theme/index.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { DropZone } from '../files/DropZone.js';
import { FailurePlaceholder, Placeholder } from '../ui/Placeholder.js';
import { toast } from '../ui/toast.js';
import { Composer } from './Composer.js';
import { MessageActionsContext } from './messageActions.js';
import { MessageSheets } from './MessageSheets.js';
import { PinnedBar } from './Pins.js';
import { Timeline } from './Timeline.js';

const NoMessages = ({ timeline: { loading, failure, showUnread } }) => (
    <View style={styles.empty}>
        {loading && <Spinner />}
        {!loading && failure && <FailurePlaceholder failure={failure} onRetry={showUnread} />}
        {!loading && !failure && (
            <Placeholder
                icon="hand-wave-outline"
                title="No messages yet"
                text="Write the first one below."
            />
        )}
    </View>
);

/** Pins, messages and composer. Each new `messageId` is a request to go to that message. */
export const ConversationBody = ({ conversation, messageId }) => {
    const navigation = useNavigation();
    const timeline = useTimeline(conversation.id, messageId);
    const postingBar = usePostingBar(conversation);
    const list = useRef(null);
    const composer = useRef(null);
    const sheets = useRef(null);

    const { showMessage, place } = timeline;
    const actions = useMemo(
        () => ({
            openMenu: (message) => sheets.current.open('menu', message),
            openInfo: (message) => sheets.current.open('info', message),
            jumpTo: (id) => list.current?.reveal(id) || showMessage(id).catch(toast.error),
        }),
        [showMessage],
    );

    const opensAt = useRef(messageId);
    useEffect(() => {
        if (!messageId) return;
        if (!opensAt.current) showMessage(messageId).catch(toast.error);
        opensAt.current = null;
        // Cleared, so that the same message can be asked for again.
        navigation.setParams({ messageId: undefined });
    }, [messageId, showMessage, navigation]);

    return (
        <MessageActionsContext value={actions}>
            <PinnedBar conversation={conversation} onJump={actions.jumpTo} />
            <DropZone
                disabled={Boolean(postingBar)}
                onDrop={(files) => composer.current.attach(files)}
            >
                {place && timeline.messages.length > 0 ? (
                    <Timeline
                        key={`${place.visit}-${place.messageId}`}
                        ref={list}
                        conversation={conversation}
                        timeline={timeline}
                    />
                ) : (
                    <NoMessages timeline={timeline} />
                )}
            </DropZone>
            {postingBar ? (
                <Type muted center style={styles.closed}>
                    {postingBar}
                </Type>
            ) : (
                <Composer
                    ref={composer}
                    conversation={conversation}
                    onSend={() => list.current?.toLatest()}
                />
            )}
            <MessageSheets
                ref={sheets}
                conversation={conversation}
                onReply={(message) => composer.current.replyTo(message)}
                onEdit={(message) => composer.current.edit(message)}
            />
        </MessageActionsContext>
    );
};

const styles = StyleSheet.create({
    empty: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    closed: {
        padding: space.page,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
});
