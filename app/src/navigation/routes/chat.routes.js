import { useChatBadge } from '../../hooks/useChat.js';
import { ArchivedChatsScreen } from '../../screens/chat/ArchivedChatsScreen.js';
import { ChatMediaScreen } from '../../screens/chat/ChatMediaScreen.js';
import { ChatsScreen } from '../../screens/chat/ChatsScreen.js';
import { ConversationScreen } from '../../screens/chat/ConversationScreen.js';
import { GroupInfoScreen } from '../../screens/chat/GroupInfoScreen.js';
import { NewChatScreen } from '../../screens/chat/NewChatScreen.js';
import { SearchScreen } from '../../screens/chat/SearchScreen.js';

export const chatRoutes = [
    {
        name: 'Chats',
        path: 'chats',
        component: ChatsScreen,
        tab: { position: 2, icon: 'chat-outline', activeIcon: 'chat', useCount: useChatBadge },
    },
    { name: 'NewChat', path: 'chats/new', component: NewChatScreen },
    { name: 'ArchivedChats', path: 'chats/archived', component: ArchivedChatsScreen },
    { name: 'Search', path: 'search', component: SearchScreen },
    { name: 'Conversation', path: 'chats/:id', component: ConversationScreen },
    { name: 'GroupInfo', path: 'chats/:id/info', component: GroupInfoScreen },
    { name: 'ChatMedia', path: 'chats/:id/media', component: ChatMediaScreen },
];
