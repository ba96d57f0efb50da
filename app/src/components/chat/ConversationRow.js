import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConversationTitle } from '../../hooks/useChat.js';
import { useMenuTrigger } from '../../hooks/useMenuTrigger.js';
import { colors } from '../../theme/index.js';
import { briefTime } from '../../utils/dates.js';
import { Icon } from '../common/Icon.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';
import { CountBadge } from '../ui/Badges.js';
import { Row } from '../ui/Row.js';
import { ConversationAvatar } from './ConversationAvatar.js';
import { ConversationPreview } from './ConversationPreview.js';

const Sign = ({ label, children }) => (
    <View role="img" aria-label={label}>
        {children}
    </View>
);

const Flag = ({ icon, label, color = colors.textSecondary }) => (
    <Sign label={label}>
        <Icon name={icon} size={17} color={color} />
    </Sign>
);

const Standing = ({ conversation }) => {
    const { lastMessage, unreadCount, mentionCount, markedUnread, muted, pinned } = conversation;
    return (
        <View style={styles.standing}>
            <Type variant="caption" muted style={styles.time}>
                {lastMessage ? briefTime(lastMessage.sentAt) : ' '}
            </Type>
            <View style={styles.flags}>
                {muted && <Flag icon="bell-off-outline" label="muted" />}
                {pinned && <Flag icon="pin" label="pinned" />}
                {mentionCount > 0 && <Flag icon="at" label="mentions you" color={colors.primary} />}
                {unreadCount > 0 && (
                    <Sign label={`${unreadCount} unread`}>
                        <CountBadge count={unreadCount} quiet={muted} />
                    </Sign>
                )}
                {markedUnread && !unreadCount && (
                    <Flag icon="circle" label="marked unread" color={colors.danger} />
                )}
            </View>
        </View>
    );
};

export const ConversationRow = memo(function ConversationRow({ conversation, onOpen, onMenu }) {
    const title = useConversationTitle(conversation);
    const openMenu = () => onMenu(conversation.id);
    const menu = useMenuTrigger(openMenu);

    return (
        <View {...menu.area}>
            <Row
                leading={<ConversationAvatar conversation={conversation} />}
                title={title}
                detail={<ConversationPreview conversation={conversation} />}
                trailing={<Standing conversation={conversation} />}
                onPress={() => onOpen(conversation.id)}
                onLongPress={openMenu}
                accessibilityActions={[{ name: 'options', label: 'Options' }]}
                onAccessibilityAction={openMenu}
            />
            <RoundButton
                icon="dots-horizontal"
                label={`Options for ${title}`}
                style={[styles.menu, !menu.revealed && styles.concealed]}
                {...menu.button}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    standing: { alignItems: 'flex-end', gap: 4 },
    time: { fontWeight: '400' },
    flags: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 19 },
    menu: { position: 'absolute', top: 13, right: 64 },
    concealed: { opacity: 0, pointerEvents: 'none' },
});
