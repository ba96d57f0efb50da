import { useNavigation } from '@react-navigation/native';
import { useChatMatches } from '../../hooks/useChatMatches.js';
import { useMessageSearch } from '../../hooks/useMessageSearch.js';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat.js';
import { Type } from '../common/Type.js';
import { PersonRow } from '../people/PeopleList.js';
import { Group } from '../ui/Group.js';
import { Notice } from '../ui/Notice.js';
import { RecordList } from '../ui/RecordList.js';
import { ChoosableChat } from './ConversationPicker.js';
import { MessageHit } from './MessageHit.js';

const MOST_NAMES = 8;

const NameMatches = ({ query }) => {
    const navigation = useNavigation();
    const openDirect = useOpenDirectChat();
    const { conversations, colleagues } = useChatMatches(query);

    return (
        <>
            {conversations.length > 0 && (
                <Group title="Chats">
                    {conversations.slice(0, MOST_NAMES).map((conversation) => (
                        <ChoosableChat
                            key={conversation.id}
                            conversation={conversation}
                            chevron
                            onPress={() =>
                                navigation.navigate('Conversation', { id: conversation.id })
                            }
                        />
                    ))}
                </Group>
            )}
            {colleagues.length > 0 && (
                <Group title="People">
                    {colleagues.slice(0, MOST_NAMES).map((person) => (
                        <PersonRow
                            key={person.id}
                            person={person}
                            chevron
                            onPress={() => openDirect(person.id)}
                        />
                    ))}
                </Group>
            )}
            <Type variant="section" role="heading">
                Messages
            </Type>
        </>
    );
};

/** Chats, people and messages that fit `query`, or only the messages of one conversation. */
export const SearchResults = ({ query, conversationId }) => {
    const { fromDevice, ...messages } = useMessageSearch(query, conversationId);

    return (
        <RecordList
            {...messages}
            header={
                <>
                    {fromDevice && (
                        <Notice
                            tone="warning"
                            icon="cloud-off-outline"
                            text="You're offline. Only messages saved on this device were searched."
                        />
                    )}
                    {!conversationId && <NameMatches query={query} />}
                </>
            }
            renderItem={(hit) => <MessageHit hit={hit} namesChat={!conversationId} />}
            placeholder={{
                icon: 'text-search',
                title: 'No messages match',
                text: 'Try fewer words, or only the start of one.',
            }}
        />
    );
};
