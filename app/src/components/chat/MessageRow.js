import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMenuTrigger } from '../../hooks/useMenuTrigger.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, space, tones, TOUCH_SIZE, washOf } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { Bubble } from './Bubble.js';
import { useMessageActions } from './messageActions.js';
import { NotSent } from './NotSent.js';
import { Reactions } from './Reactions.js';
import { DayLine, SystemLine, UnreadLine } from './TimelineLines.js';

const AVATAR = 30;

const SenderAvatar = ({ id }) => <PersonAvatar person={usePerson(id)} size={AVATAR} />;

const Said = ({ message, isGroup, startsRun, endsRun, highlighted }) => {
    const { openMenu } = useMessageActions();
    const menu = useMenuTrigger(() => openMenu(message));
    const mine = message.senderId === useWorkspace().userId;
    const showsSender = isGroup && !mine;

    return (
        <View
            role="article"
            aria-current={highlighted}
            style={[styles.said, startsRun && styles.first, highlighted && styles.highlighted]}
            {...menu.area}
        >
            <View style={[styles.line, mine && styles.mine]}>
                {showsSender && (
                    <View style={styles.avatar}>
                        {endsRun && <SenderAvatar id={message.senderId} />}
                    </View>
                )}
                <Bubble message={message} mine={mine} named={showsSender && startsRun} />
                <View style={styles.beside}>
                    {!message.deletedAt && (
                        <RoundButton
                            kind="plain"
                            icon="dots-horizontal"
                            label="Message options"
                            color={menu.revealed ? colors.textSecondary : colors.transparent}
                            {...menu.button}
                        />
                    )}
                </View>
            </View>
            <View style={[mine ? styles.belowMine : styles.below, showsSender && styles.indented]}>
                {message.reactions.length > 0 && <Reactions message={message} />}
                {message.failure && <NotSent message={message} />}
            </View>
        </View>
    );
};

export const MessageRow = memo(function MessageRow({ startsDay, startsUnread, ...row }) {
    const { message } = row;
    return (
        <View>
            {startsDay && <DayLine at={message.sentAt} />}
            {startsUnread && <UnreadLine />}
            {message.kind === 'system' ? <SystemLine message={message} /> : <Said {...row} />}
        </View>
    );
});

const styles = StyleSheet.create({
    said: { paddingHorizontal: space.gap, paddingVertical: 1.5 },
    first: { marginTop: 6 },
    highlighted: { backgroundColor: washOf(tones.warning.tint) },
    line: { flexDirection: 'row', alignItems: 'flex-end' },
    mine: { flexDirection: 'row-reverse' },
    avatar: { width: AVATAR + 8 },
    beside: { alignSelf: 'center', width: TOUCH_SIZE },
    below: { alignItems: 'flex-start' },
    belowMine: { alignItems: 'flex-end' },
    indented: { marginLeft: AVATAR + 8 },
});
