import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, radius, space, washOf } from '../../theme/index.js';
import { dayName } from '../../utils/dates.js';
import { Type } from '../common/Type.js';
import { eventText } from './summary.js';

export const DayLine = ({ at }) => (
    <View style={styles.day}>
        <Type variant="caption" color={colors.textSoft}>
            {dayName(at)}
        </Type>
    </View>
);

export const UnreadLine = () => (
    <View style={styles.unread}>
        <View style={styles.rule} />
        <Type variant="caption" color={colors.primary} style={styles.bold}>
            New messages
        </Type>
        <View style={styles.rule} />
    </View>
);

export const SystemLine = ({ message }) => {
    const text = useStore(useWorkspace().people, ({ byId }) => eventText(message, byId));
    return (
        <Type variant="caption" muted center style={styles.system}>
            {text}
        </Type>
    );
};

const styles = StyleSheet.create({
    day: {
        alignSelf: 'center',
        marginTop: space.gap,
        marginBottom: 2,
        paddingHorizontal: 12,
        paddingVertical: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.border,
    },
    unread: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginTop: 8,
        paddingHorizontal: space.gap,
    },
    rule: { flex: 1, height: 1.5, backgroundColor: washOf(colors.primary) },
    bold: { fontWeight: '700' },
    system: { paddingHorizontal: 32, paddingTop: 8, paddingBottom: 2 },
});
