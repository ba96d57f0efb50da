import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { canDelete, canEdit, canPin, isWritten } from '../../../../domain/chat.js';
import { useAction } from '../../hooks/useAction.js';
import { useChat, usePostingBar, useSenderName } from '../../hooks/useChat.js';
import { useMe } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { copyText } from '../../platform/clipboard.js';
import { space } from '../../theme/index.js';
import { dayAndTime } from '../../utils/dates.js';
import { cutShort } from '../../utils/wording.js';
import { confirm } from '../ui/confirm.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { toast } from '../ui/toast.js';
import { EmojiChoices } from './EmojiChoices.js';
import { Quote } from './Quote.js';
import { summaryOf } from './summary.js';

const TASK_TITLE_LENGTH = 80;

function taskFrom(message) {
    const title = cutShort(summaryOf(message).text, TASK_TITLE_LENGTH);
    return { title, ...(title !== message.body && { description: message.body }) };
}

/**
 * All that can be done with one message. `onChoose` gets 'reply', 'edit', 'forward', 'save' or
 * 'info'.
 */
export const MessageMenu = ({ message, conversation, onChoose, onClose }) => {
    const navigation = useNavigation();
    const { chat } = useWorkspace();
    const me = useMe();
    const mayPost = !usePostingBar(conversation);
    const isRestricted = useChat(({ documents }) => documents[message.attachmentId]?.restricted);
    const { body, pinnedAt, seq, attachment, reactions, deletedAt } = message;
    const isLive = Boolean(seq) && isWritten(message) && !deletedAt;
    const choice = (title, icon, name) => ({ title, icon, onPress: () => onChoose(name) });

    const [react] = useAction((emoji) => {
        onClose();
        return chat.react(message, emoji);
    });

    async function remove() {
        const text = seq ? 'It disappears for everyone in this chat.' : 'It has not been sent.';
        if (await confirm({ title: 'Delete this message?', text, action: 'Delete', danger: true }))
            await chat.remove(message);
    }

    const actions = [
        isLive && mayPost && choice('Reply', 'reply-outline', 'reply'),
        body && {
            title: 'Copy',
            icon: 'content-copy',
            onPress: () => copyText(body).then(() => toast.success('Copied')),
        },
        isLive && !isRestricted && choice('Forward', 'share-outline', 'forward'),
        isLive &&
            canPin(conversation, conversation.isAdmin) && {
                title: pinnedAt ? 'Unpin' : 'Pin',
                icon: pinnedAt ? 'pin-off-outline' : 'pin-outline',
                onPress: () => chat.pin(message, !pinnedAt),
            },
        mayPost && canEdit(message, me.id) && choice('Edit', 'pencil-outline', 'edit'),
        isLive && attachment && choice('Save to Documents', 'folder-download-outline', 'save'),
        isLive &&
            body &&
            me.role !== 'employee' && {
                title: 'Create task',
                icon: 'checkbox-marked-circle-plus-outline',
                onPress: () => navigation.navigate('TaskEdit', taskFrom(message)),
            },
        isLive && choice('Info', 'information-outline', 'info'),
        canDelete(message, me.id, conversation.isAdmin) && {
            title: 'Delete',
            icon: 'delete-outline',
            danger: true,
            onPress: remove,
        },
    ];
    const chosen = reactions.filter(({ userIds }) => userIds.includes(me.id));

    return (
        <MenuSheet title={useSenderName(message.senderId)} actions={actions} onClose={onClose}>
            <Quote
                title={dayAndTime(message.sentAt)}
                text={summaryOf(message).text}
                style={styles.quote}
            />
            {isLive && <EmojiChoices chosen={chosen.map(({ emoji }) => emoji)} onPick={react} />}
        </MenuSheet>
    );
};

const styles = StyleSheet.create({
    quote: { marginHorizontal: space.page, marginBottom: space.gap },
});
