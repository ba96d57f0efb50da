import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canPin } from '../../../../domain/chat.js';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, space, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { RecordList } from '../ui/RecordList.js';
import { Sheet } from '../ui/Sheet.js';
import { MessageHit, useShowInChat } from './MessageHit.js';
import { summaryOf } from './summary.js';

const NO_PINS = {
    icon: 'pin-outline',
    title: 'Nothing is pinned',
    text: 'Press and hold a message to pin it for everyone.',
};

export const PinsSheet = ({ conversation, onClose }) => {
    const { chat } = useWorkspace();
    const showInChat = useShowInChat();
    const [unpin] = useAction((message) => chat.pin(message, false));

    const renderPin = (message) => (
        <MessageHit
            hit={{ ...message, snippet: summaryOf(message).text, highlights: [] }}
            onPress={() => {
                onClose();
                showInChat(message);
            }}
            control={
                canPin(conversation, conversation.isAdmin) && (
                    <RoundButton
                        kind="plain"
                        icon="pin-off-outline"
                        label="Unpin"
                        onPress={() => unpin(message)}
                    />
                )
            }
        />
    );

    return (
        <Sheet tall title="Pinned messages" onClose={onClose}>
            <RecordList
                items={conversation.pinnedMessages}
                renderItem={renderPin}
                placeholder={NO_PINS}
            />
        </Sheet>
    );
};

/** Shows one pin. A tap goes to it and shows the next. */
export const PinnedBar = ({ conversation, onJump }) => {
    const [taps, setTaps] = useState(0);
    const [showsAll, setShowsAll] = useState(false);
    const pins = conversation.pinnedMessages;
    if (!pins.length) return null;

    const index = taps % pins.length;
    const { text } = summaryOf(pins[index]);
    function jump() {
        onJump(pins[index].id);
        setTaps(index + 1);
    }

    return (
        <View style={styles.bar}>
            <Touch label={`Pinned: ${text}`} onPress={jump} style={styles.pin}>
                <Icon name="pin" size={16} color={colors.primary} />
                <Type variant="detail" lines={1} style={styles.text}>
                    {text}
                </Type>
                {pins.length > 1 && (
                    <Type variant="caption" color={colors.primary}>
                        {index + 1}/{pins.length}
                    </Type>
                )}
            </Touch>
            {pins.length > 1 && (
                <RoundButton
                    kind="plain"
                    icon="format-list-bulleted"
                    label="All pinned messages"
                    color={colors.primary}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {showsAll && (
                <PinsSheet conversation={conversation} onClose={() => setShowsAll(false)} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderLeftWidth: 4,
        borderLeftColor: colors.primaryBright,
        backgroundColor: colors.primaryPale,
    },
    pin: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.gap,
    },
    text: { flex: 1 },
});
