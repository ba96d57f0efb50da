import { StyleSheet, View } from 'react-native';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { CountBadge } from './Badges.js';

/** Underlined tabs below a header. Each option is `{value, label, count?}`. */
export const Tabs = ({ options, value, onChange }) => (
    <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
            const chosen = option.value === value;
            return (
                <Touch
                    key={option.value}
                    role="tab"
                    aria-selected={chosen}
                    onPress={() => onChange(option.value)}
                    style={[styles.tab, chosen && styles.chosen]}
                >
                    <Type
                        lines={1}
                        color={chosen ? colors.primary : colors.textSecondary}
                        style={chosen && styles.bold}
                    >
                        {option.label}
                    </Type>
                    <CountBadge count={option.count} />
                </Touch>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', backgroundColor: colors.card },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        gap: 6,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 2,
        borderBottomColor: colors.transparent,
    },
    chosen: { borderBottomColor: colors.primaryBright },
    bold: { fontWeight: '700' },
});
