import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';

/** A red count, or nothing for zero. A `quiet` one is grey. */
export const CountBadge = ({ count, quiet, style }) =>
    count > 0 && (
        <View style={[styles.count, quiet && styles.quiet, style]}>
            <Type
                variant="label"
                color={colors.onPrimary}
                style={styles.number}
                maxFontSizeMultiplier={1.3}
            >
                {count > 99 ? '99+' : count}
            </Type>
        </View>
    );

export const StatusBadge = ({ text, tone = 'neutral', icon, style }) => (
    <View style={[styles.status, { backgroundColor: tones[tone].fill }, style]}>
        {icon && <Icon name={icon} size={14} color={tones[tone].text} />}
        <Type variant="caption" color={tones[tone].text} style={styles.statusText}>
            {text}
        </Type>
    </View>
);

const styles = StyleSheet.create({
    count: {
        minWidth: 19,
        paddingHorizontal: 5,
        borderRadius: radius.pill,
        alignItems: 'center',
        backgroundColor: colors.danger,
    },
    quiet: { backgroundColor: colors.textSecondary },
    number: { fontSize: 11, lineHeight: 19 },
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 8,
    },
    statusText: { fontWeight: '700' },
});
