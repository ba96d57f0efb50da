import { StyleSheet, Text, View } from 'react-native';
import { firstName, useChat, useTypingLine } from '../../hooks/useChat.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { eventText, leftToRight, markOf, summaryOf } from './summary.js';

const SENDING = { image: 'Sending photo…', file: 'Sending file…' };

function previewOf({ lastMessage, unsent, isGroup, othersReadSeq }, { draft, userId, peopleById }) {
    if (unsent?.failed) {
        const { icon } = markOf('failed');
        return { icon, tint: colors.danger, warning: 'Not sent', text: '' };
    }
    if (draft) return { warning: 'Draft: ', text: draft.replace(/\s+/g, ' ') };
    if (unsent) {
        const text = SENDING[unsent.message.kind] ?? summaryOf(unsent.message).text;
        return { ...markOf('queued'), text };
    }
    if (!lastMessage) return { text: 'No messages yet' };

    const { kind, senderId, seq, deletedAt } = lastMessage;
    if (kind === 'system') return { text: eventText(lastMessage, peopleById) };
    const summary = summaryOf(lastMessage);
    if (kind === 'call' || deletedAt) return summary;
    if (senderId === userId)
        return { ...markOf(seq <= othersReadSeq ? 'read' : 'sent'), text: summary.text };
    return isGroup
        ? { text: leftToRight(`${firstName(peopleById[senderId])}: ${summary.text}`) }
        : summary;
}

/** The grey line of a chat: who is typing, a draft, what is unsent, or the last message. */
export const ConversationPreview = ({ conversation }) => {
    const { userId } = useWorkspace();
    const peopleById = usePeopleById();
    const draft = useChat(({ drafts }) => drafts[conversation.id]?.text?.trim());
    const typing = useTypingLine(conversation);
    const { icon, tint, label, warning, text } = typing
        ? { text: typing }
        : previewOf(conversation, { draft, userId, peopleById });

    return (
        <View style={styles.preview}>
            {icon && (
                <View {...(label && { role: 'img', 'aria-label': label })}>
                    <Icon name={icon} size={15} color={tint ?? colors.textSecondary} />
                </View>
            )}
            <Type
                variant="detail"
                lines={1}
                color={typing ? colors.primary : colors.textSecondary}
                style={styles.text}
            >
                {warning && <Text style={styles.warning}>{warning}</Text>}
                {text}
            </Type>
        </View>
    );
};

const styles = StyleSheet.create({
    preview: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    text: { flexShrink: 1 },
    warning: { color: colors.danger },
});
