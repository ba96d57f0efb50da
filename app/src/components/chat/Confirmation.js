import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { audienceOf } from '../../../../domain/chat.js';
import { useAction } from '../../hooks/useAction.js';
import { useChat } from '../../hooks/useChat.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { radius, tones, TOUCH_SIZE } from '../../theme/index.js';
import { dotted } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { useMessageActions } from './messageActions.js';

function useTally(message) {
    const { people, userId } = useWorkspace();
    return useChat(
        useShallow(({ conversations }) => {
            const conversation = conversations[message.conversationId];
            const asked =
                conversation && message.seq
                    ? audienceOf(message, conversation, people.getState().byId)
                    : [];
            const confirmed = new Set(message.confirmedIds);
            return {
                total: asked.length,
                count: asked.filter((id) => confirmed.has(id)).length,
                isAsked: asked.includes(userId),
                hasConfirmed: confirmed.has(userId),
            };
        }),
    );
}

function lookOf({ count, total, isAsked, hasConfirmed }) {
    const tally = total > 0 && `${count} of ${total}`;
    if (hasConfirmed)
        return { tone: 'success', icon: 'check-circle', text: dotted('You confirmed', tally) };
    if (isAsked)
        return { tone: 'warning', icon: 'gesture-tap', text: dotted('Tap to confirm', tally) };
    if (!tally) return { tone: 'neutral', icon: 'check-circle-outline', text: 'Asks to confirm' };
    return count === total
        ? { tone: 'success', icon: 'check-circle', text: `Confirmed by ${tally}` }
        : { tone: 'primary', icon: 'progress-check', text: `Confirmed by ${tally}` };
}

/** Confirms a message for those who are asked to, and shows everyone else who has. */
export const Confirmation = ({ message }) => {
    const { chat } = useWorkspace();
    const { openInfo } = useMessageActions();
    const tally = useTally(message);
    const { tone, icon, text } = lookOf(tally);
    const [press] = useAction(() =>
        tally.isAsked && !tally.hasConfirmed ? chat.confirm(message) : openInfo(message),
    );

    return (
        <Touch
            onPress={press}
            disabled={!message.seq}
            style={[styles.strip, { backgroundColor: tones[tone].fill }]}
        >
            <Icon name={icon} size={17} color={tones[tone].text} />
            <Type variant="label" color={tones[tone].text} style={styles.text}>
                {text}
            </Type>
        </Touch>
    );
};

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: TOUCH_SIZE,
        marginVertical: 2,
        paddingHorizontal: 10,
        borderRadius: radius.tile,
    },
    text: { flexShrink: 1 },
});
