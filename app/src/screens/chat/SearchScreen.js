import { ChatSearch } from '../../components/chat/ChatSearch.js';
import { Page } from '../../components/ui/Page.js';
import { Placeholder } from '../../components/ui/Placeholder.js';

/** With an `id`, only that conversation is searched. */
export const SearchScreen = ({ route }) => {
    const id = route.params?.id;
    return (
        <Page title="Search">
            <ChatSearch autoFocus conversationId={id}>
                <Placeholder
                    icon="magnify"
                    title={id ? 'Find a message in this chat' : 'Find chats, people and messages'}
                    text="The start of a word is enough, with or without accents."
                />
            </ChatSearch>
        </Page>
    );
};
