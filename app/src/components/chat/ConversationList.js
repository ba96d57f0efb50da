import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useConversation, useConversationTitle } from '../../hooks/useChat.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { RecordList } from '../ui/RecordList.js';
import { toast } from '../ui/toast.js';
import { ConversationRow } from './ConversationRow.js';

export const hasUnread = ({ unreadCount, markedUnread }) => unreadCount > 0 || markedUnread;

export const markAsRead = (chat, { id, lastMessage }) => chat.markRead(id, lastMessage?.seq ?? 0);

const ConversationMenu = ({ conversation, onClose }) => {
    const navigation = useNavigation();
    const { chat } = useWorkspace();
    const { id, pinned, muted, archived } = conversation;
    const change = (settings) => () => chat.changeSettings(id, settings);

    async function archive() {
        await change({ archived: true })();
        toast.info('Chat archived', { title: 'Undo', onPress: change({ archived: false }) });
    }

    const actions = [
        hasUnread(conversation)
            ? {
                  title: 'Mark as read',
                  icon: 'chat-outline',
                  onPress: () => markAsRead(chat, conversation),
              }
            : {
                  title: 'Mark as unread',
                  icon: 'chat-alert-outline',
                  onPress: change({ markedUnread: true }),
              },
        {
            title: pinned ? 'Unpin' : 'Pin',
            icon: pinned ? 'pin-off-outline' : 'pin-outline',
            onPress: change({ pinned: !pinned }),
        },
        {
            title: muted ? 'Unmute' : 'Mute',
            icon: muted ? 'bell-outline' : 'bell-off-outline',
            onPress: change({ muted: !muted }),
        },
        archived
            ? {
                  title: 'Unarchive',
                  icon: 'archive-arrow-up-outline',
                  onPress: change({ archived: false }),
              }
            : { title: 'Archive', icon: 'archive-arrow-down-outline', onPress: archive },
        {
            title: 'Chat info',
            icon: 'information-outline',
            onPress: () => navigation.navigate('GroupInfo', { id }),
        },
    ];
    return (
        <MenuSheet title={useConversationTitle(conversation)} actions={actions} onClose={onClose} />
    );
};

/** Rows that open their conversation, or its menu. The other props are a `RecordList`'s. */
export const ConversationList = ({ conversations, ...list }) => {
    const navigation = useNavigation();
    const [menuId, setMenuId] = useState(null);
    const chosen = useConversation(menuId);
    const open = useCallback((id) => navigation.navigate('Conversation', { id }), [navigation]);

    return (
        <>
            <RecordList
                items={conversations}
                renderItem={(conversation) => (
                    <ConversationRow conversation={conversation} onOpen={open} onMenu={setMenuId} />
                )}
                {...useSyncStatus(useWorkspace().chat)}
                {...list}
            />
            {chosen && <ConversationMenu conversation={chosen} onClose={() => setMenuId(null)} />}
        </>
    );
};
