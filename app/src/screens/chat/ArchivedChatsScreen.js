import { useMemo } from 'react';
import { ConversationList } from '../../components/chat/ConversationList.js';
import { Page } from '../../components/ui/Page.js';
import { useChat } from '../../hooks/useChat.js';

const NOTHING = {
    icon: 'archive-outline',
    title: 'Nothing is archived',
    text: 'Press and hold a chat to archive it. It comes back with the next message, unless it is muted.',
};

export const ArchivedChatsScreen = () => {
    const all = useChat(({ list }) => list);
    const conversations = useMemo(() => all.filter(({ archived }) => archived), [all]);

    return (
        <Page title="Archived chats">
            <ConversationList conversations={conversations} placeholder={NOTHING} />
        </Page>
    );
};
