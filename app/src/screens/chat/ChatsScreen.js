import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ChatSearch } from '../../components/chat/ChatSearch.js';
import { ConversationList, hasUnread, markAsRead } from '../../components/chat/ConversationList.js';
import { AddButton } from '../../components/ui/AddButton.js';
import { Card } from '../../components/ui/Card.js';
import { MenuSheet } from '../../components/ui/MenuSheet.js';
import { Page } from '../../components/ui/Page.js';
import { Pills } from '../../components/ui/Pills.js';
import { Row } from '../../components/ui/Row.js';
import { useChat } from '../../hooks/useChat.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted } from '../../utils/wording.js';

// Merely opening a colleague's chat puts nothing in their list, or in one's own.
const listed = ({ list, drafts }) =>
    list.filter((it) => it.isGroup || it.lastMessage || it.unsent || drafts[it.id]);

const isCurrent = ({ archived }) => !archived;

const FILTERS = {
    All: {
        includes: isCurrent,
        icon: 'chat-outline',
        title: 'No chats yet',
        text: 'Write to a colleague, or bring your team together in a group.',
    },
    Unread: {
        includes: (conversation) =>
            hasUnread(conversation) && (isCurrent(conversation) || conversation.badge > 0),
        counted: true,
        icon: 'check-all',
        title: 'You have read everything',
        text: 'Chats with new messages will be listed here.',
    },
    Groups: {
        includes: (conversation) => conversation.isGroup && isCurrent(conversation),
        icon: 'account-group-outline',
        title: 'No groups yet',
        text: 'Choose several colleagues to start one.',
    },
    Mentions: {
        includes: ({ mentionCount }) => mentionCount > 0,
        counted: true,
        icon: 'at',
        title: 'No unread mentions',
        text: 'Chats where someone writes @ and your name, or @all, will be listed here.',
    },
};

export const ChatsScreen = ({ navigation }) => {
    const { chat } = useWorkspace();
    const all = useChat(useShallow(listed));
    const [filter, setFilter] = useState('All');
    const [showsMenu, setShowsMenu] = useState(false);
    const { includes, counted: isCounted, ...placeholder } = FILTERS[filter];
    const shown = useMemo(() => all.filter(includes), [all, includes]);
    const archivedCount = all.length - all.filter(isCurrent).length;
    const goTo = (screen) => () => navigation.navigate(screen);

    const options = Object.entries(FILTERS).map(([label, option]) => ({
        label,
        value: label,
        count: option.counted && all.filter(option.includes).length,
    }));
    const menu = [
        all.some(hasUnread) && {
            title: 'Mark all as read',
            icon: 'check-all',
            onPress: () => all.filter(hasUnread).forEach((it) => markAsRead(chat, it)),
        },
        { title: 'Archived chats', icon: 'archive-outline', onPress: goTo('ArchivedChats') },
        { title: 'Directory', icon: 'account-multiple-outline', onPress: goTo('Directory') },
        { title: 'Notifications', icon: 'bell-outline', onPress: goTo('NotificationSettings') },
    ];

    return (
        <Page
            title="Chats"
            actions={[
                { icon: 'dots-horizontal', label: 'More', onPress: () => setShowsMenu(true) },
            ]}
        >
            <ChatSearch>
                <ConversationList
                    conversations={shown}
                    header={
                        <>
                            <Pills options={options} value={filter} onChange={setFilter} />
                            {filter === 'All' && archivedCount > 0 && (
                                <Card flush>
                                    <Row
                                        icon="archive-outline"
                                        tone="neutral"
                                        title="Archived"
                                        detail={counted(archivedCount, 'chat')}
                                        chevron
                                        onPress={goTo('ArchivedChats')}
                                    />
                                </Card>
                            )}
                        </>
                    }
                    placeholder={{
                        ...placeholder,
                        action: !isCounted && { title: 'Start a chat', onPress: goTo('NewChat') },
                    }}
                />
                {(isCounted || shown.length > 0) && (
                    <AddButton title="New" icon="pencil" onPress={goTo('NewChat')} />
                )}
            </ChatSearch>
            {showsMenu && (
                <MenuSheet title="Chats" actions={menu} onClose={() => setShowsMenu(false)} />
            )}
        </Page>
    );
};
