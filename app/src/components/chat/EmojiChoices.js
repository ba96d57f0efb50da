import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';

const COMMON = ['👍', '❤️', '😂', '👀', '🙏'];
const MORE = '✅ 🎉 👏 🙌 💪 👌 🔥 💯 ⭐ 😊 😍 😅 😮 🤔 😢 😡 👎 ❌ ❓ ❗ ⏰ 🚀 ☕ 🎂 🤝'.split(
    ' ',
);

export const EmojiChoices = ({ chosen, onPick }) => {
    const [showsAll, setShowsAll] = useState(false);

    return (
        <View style={styles.choices}>
            {(showsAll ? [...COMMON, ...MORE] : COMMON).map((emoji) => (
                <View key={emoji} style={styles.cell}>
                    <Touch
                        role="checkbox"
                        aria-checked={chosen.includes(emoji)}
                        label={`React with ${emoji}`}
                        onPress={() => onPick(emoji)}
                        style={[styles.choice, chosen.includes(emoji) && styles.chosen]}
                    >
                        <Text allowFontScaling={false} style={styles.emoji}>
                            {emoji}
                        </Text>
                    </Touch>
                </View>
            ))}
            {!showsAll && (
                <View style={styles.cell}>
                    <RoundButton
                        icon="plus"
                        label="More reactions"
                        onPress={() => setShowsAll(true)}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    choices: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: 6,
        paddingHorizontal: 8,
        paddingBottom: space.gap,
    },
    cell: { width: '16.66%', alignItems: 'center' },
    choice: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TOUCH_SIZE / 2,
        backgroundColor: colors.page,
    },
    chosen: {
        borderWidth: 1,
        borderColor: colors.primaryBright,
        backgroundColor: colors.primaryPale,
    },
    emoji: { fontSize: 22, color: colors.text },
});
