import { StyleSheet, View } from 'react-native';
import { useChat, useSenderName } from '../../hooks/useChat.js';
import { space } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Quote } from './Quote.js';
import { summaryOf } from './summary.js';

const Note = ({ title, text, cancelLabel, onCancel }) => (
    <View style={styles.note}>
        <Quote title={title} text={text} lines={1} style={styles.quote} />
        <RoundButton kind="plain" icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
);

/** Above the input: what the next message replies to, edits or asks for. */
export const ComposerNotes = ({ conversationId, draft, onChange }) => {
    const { edit, replyToId, asksConfirmation } = draft;
    const subject = useChat(({ timelines }) =>
        timelines[conversationId]?.messages.find(({ id, key }) =>
            edit ? id === edit.id || key === edit.key : id === replyToId,
        ),
    );
    const author = useSenderName(subject?.senderId);
    const text = subject ? summaryOf(subject).text : 'An earlier message';

    if (edit) {
        const cancel = () => onChange({ edit: null });
        return (
            <Note title="Edit message" text={text} cancelLabel="Cancel editing" onCancel={cancel} />
        );
    }
    return (
        <>
            {replyToId && (
                <Note
                    title={subject ? `Reply to ${author}` : 'Reply'}
                    text={text}
                    cancelLabel="Cancel reply"
                    onCancel={() => onChange({ replyToId: null })}
                />
            )}
            {asksConfirmation && (
                <Note
                    title="Ask to confirm"
                    text="You will see who has confirmed it."
                    cancelLabel="Do not ask to confirm"
                    onCancel={() => onChange({ asksConfirmation: false })}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingTop: 8,
        paddingHorizontal: space.gap,
    },
    quote: { flex: 1 },
});
