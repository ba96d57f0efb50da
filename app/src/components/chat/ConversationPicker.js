import { useState } from 'react';
import { useConversationTitle } from '../../hooks/useChat.js';
import { useChatMatches } from '../../hooks/useChatMatches.js';
import { counted } from '../../utils/wording.js';
import { SearchBox } from '../common/SearchBox.js';
import { RecordList } from '../ui/RecordList.js';
import { Row } from '../ui/Row.js';
import { ConversationAvatar } from './ConversationAvatar.js';

export const ChoosableChat = ({ conversation, ...row }) => (
    <Row
        leading={<ConversationAvatar conversation={conversation} size={42} />}
        title={useConversationTitle(conversation)}
        detail={
            conversation.isGroup ? counted(conversation.memberIds.length, 'member') : 'Direct chat'
        }
        {...row}
    />
);

/** The user's chats with a search box, for a tall sheet. */
export const ConversationPicker = ({ groupsOnly, onPress }) => {
    const [query, setQuery] = useState('');
    const { conversations } = useChatMatches(query);
    const noun = groupsOnly ? 'groups' : 'chats';

    return (
        <RecordList
            header={<SearchBox label={`Search ${noun}`} value={query} onChange={setQuery} />}
            items={conversations.filter(({ isGroup }) => isGroup || !groupsOnly)}
            renderItem={(conversation) => (
                <ChoosableChat
                    conversation={conversation}
                    chevron
                    onPress={() => onPress(conversation)}
                />
            )}
            placeholder={{
                icon: 'account-group-outline',
                title: query ? `No ${noun} match` : `You are in no ${noun} yet`,
                text: query ? 'Try the start of a word.' : 'Start one on the Chats tab.',
            }}
        />
    );
};
