import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

/** A scrolling row of filters. Each option is `{value, label, count?}`. */
export const Pills = ({ label = 'Filter', options, value, onChange }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
    >
        <View role="radiogroup" aria-label={label} style={styles.pills}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touch
                        key={option.label}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.pill, chosen && styles.chosen]}>
                            <Type
                                variant="label"
                                color={chosen ? colors.onPrimary : colors.textSoft}
                            >
                                {option.count ? `${option.label} ${option.count}` : option.label}
                            </Type>
                        </View>
                    </Touch>
                );
            })}
        </View>
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginVertical: -6 },
    pills: { flexDirection: 'row', gap: 8 },
    target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
    pill: {
        paddingHorizontal: 16,
        paddingVertical: 7,
        borderRadius: radius.pill,
        backgroundColor: colors.border,
    },
    chosen: { backgroundColor: colors.primary },
});
