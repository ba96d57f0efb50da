import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { titleOf } from '../../../../domain/chatText.js';
import { useConversation, useSenderName } from '../../hooks/useChat.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { briefTime } from '../../utils/dates.js';
import { Type } from '../common/Type.js';
import { Highlighted } from '../search/Highlighted.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { Row } from '../ui/Row.js';
import { leftToRight } from './summary.js';

/** A function that opens a message where it stands in its conversation. */
export function useShowInChat() {
    const navigation = useNavigation();
    return ({ id, conversationId }) =>
        navigation.navigate('Conversation', { id: conversationId, messageId: id }, { pop: true });
}

/** A found or listed message, with its `snippet` and `highlights`. `namesChat` says where it is. */
export const MessageHit = ({ hit, namesChat, ...row }) => {
    const showInChat = useShowInChat();
    const { people, userId } = useWorkspace();
    const conversation = useConversation(hit.conversationId);
    const sender = useSenderName(hit.senderId);
    const saysWhere =
        namesChat && conversation && (conversation.isGroup || hit.senderId === userId);
    const where = useStore(people, ({ byId }) => saysWhere && titleOf(conversation, byId));

    return (
        <Row
            leading={<PersonAvatar person={usePerson(hit.senderId)} />}
            title={
                where
                    ? leftToRight(`${sender} ${conversation.isGroup ? 'in' : 'to'} ${where}`)
                    : sender
            }
            detail={
                <Highlighted
                    text={hit.snippet}
                    ranges={hit.highlights}
                    variant="detail"
                    muted
                    lines={3}
                />
            }
            trailing={
                <Type variant="caption" muted style={styles.time}>
                    {briefTime(hit.sentAt)}
                </Type>
            }
            onPress={() => showInChat(hit)}
            {...row}
        />
    );
};

const styles = StyleSheet.create({ time: { alignSelf: 'flex-start', marginTop: 2 } });
