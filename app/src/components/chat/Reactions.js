import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { useMessageActions } from './messageActions.js';

export const Reactions = ({ message }) => {
    const { chat, userId } = useWorkspace();
    const { openInfo } = useMessageActions();
    const [toggle] = useAction((emoji) => chat.react(message, emoji));

    return (
        <View style={styles.reactions}>
            {message.reactions.map(({ emoji, userIds }) => {
                const mine = userIds.includes(userId);
                return (
                    <Touch
                        key={emoji}
                        role="checkbox"
                        aria-checked={mine}
                        label={`${emoji} ${userIds.length}`}
                        onPress={() => toggle(emoji)}
                        onLongPress={() => openInfo(message)}
                        style={styles.target}
                    >
                        <View style={[styles.chip, mine && styles.mine]}>
                            <Type variant="detail">
                                {emoji} {userIds.length}
                            </Type>
                        </View>
                    </Touch>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    reactions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, maxWidth: '85%' },
    target: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        justifyContent: 'center',
        marginVertical: -7,
    },
    chip: {
        alignItems: 'center',
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
    },
    mine: { borderColor: colors.primaryBright, backgroundColor: colors.primaryPale },
});
