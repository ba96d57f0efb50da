import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSenderName } from '../../hooks/useChat.js';
import { colors, identityColor, radius, shadows } from '../../theme/index.js';
import { clockTime } from '../../utils/dates.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { Attachment } from './Attachment.js';
import { Confirmation } from './Confirmation.js';
import { useMessageActions } from './messageActions.js';
import { MessageText } from './MessageText.js';
import { BubbleQuote } from './Quote.js';
import { DELETED, markOf, summaryOf } from './summary.js';

const SenderName = ({ id }) => (
    <Type variant="label" color={identityColor(id)} lines={1}>
        {useSenderName(id)}
    </Type>
);

const Remark = ({ icon, tint, text, ink, variant = 'reading', italic }) => (
    <View style={styles.remark}>
        <Icon name={icon} size={variant === 'reading' ? 18 : 14} color={tint ?? ink} />
        <Type variant={variant} color={ink} style={[styles.shrinks, italic && styles.italic]}>
            {text}
        </Type>
    </View>
);

const Footer = ({ message: { status, sentAt, editedAt, pinnedAt, deletedAt }, mine, ink }) => {
    const { icon, label } = markOf(status);
    const mark = <Icon name={icon} size={15} color={ink} />;
    const isWaiting = status === 'queued' || status === 'failed';
    const time = editedAt && !deletedAt ? `edited ${clockTime(editedAt)}` : clockTime(sentAt);

    return (
        <View style={styles.footer}>
            {pinnedAt && (
                <View role="img" aria-label="pinned">
                    <Icon name="pin" size={13} color={ink} />
                </View>
            )}
            {isWaiting && mark}
            <Type variant="caption" color={ink} style={styles.time}>
                {status === 'queued' ? label : time}
            </Type>
            {mine && !isWaiting && !deletedAt && (
                <View role="img" aria-label={label}>
                    {mark}
                </View>
            )}
        </View>
    );
};

const Content = ({ message, mine, ink }) => {
    if (message.deletedAt) return <Remark icon="cancel" text={DELETED} ink={ink} italic />;
    if (message.kind === 'call') {
        const { icon, tint, text } = summaryOf(message);
        if (mine) return <Remark icon={icon} text={text} ink={colors.onPrimary} />;
        return <Remark icon={icon} text={text} tint={tint} ink={colors.text} />;
    }
    return (
        <>
            {message.forwarded && (
                <Remark icon="share" text="Forwarded" variant="caption" ink={ink} italic />
            )}
            {message.replyToId && <BubbleQuote message={message} />}
            {message.kind !== 'text' && <Attachment message={message} />}
            {message.body ? <MessageText message={message} mine={mine} /> : null}
            {message.asksConfirmation && <Confirmation message={message} mine={mine} />}
        </>
    );
};

export const Bubble = memo(function Bubble({ message, mine, named }) {
    const { openMenu } = useMessageActions();
    const ink = mine ? colors.onPrimarySoft : colors.textSecondary;

    return (
        <Pressable
            testID="bubble"
            accessible={false}
            tabIndex={-1}
            onLongPress={() => openMenu(message)}
            style={[
                styles.bubble,
                mine ? styles.mine : styles.theirs,
                message.kind === 'image' && !message.deletedAt && styles.photo,
            ]}
        >
            {named && <SenderName id={message.senderId} />}
            <Content message={message} mine={mine} ink={ink} />
            <Footer message={message} mine={mine} ink={ink} />
        </Pressable>
    );
});

const styles = StyleSheet.create({
    bubble: {
        flexShrink: 1,
        gap: 4,
        paddingHorizontal: 12,
        paddingTop: 8,
        paddingBottom: 6,
        borderRadius: radius.card,
        cursor: 'auto',
    },
    mine: { backgroundColor: colors.primary, borderBottomRightRadius: 4 },
    theirs: { backgroundColor: colors.card, borderBottomLeftRadius: 4, ...shadows.card },
    photo: { width: 264 },
    remark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    shrinks: { flexShrink: 1 },
    italic: { fontStyle: 'italic' },
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 3,
        marginTop: -3,
    },
    time: { fontWeight: '400' },
});
