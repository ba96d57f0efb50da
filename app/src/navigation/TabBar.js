import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon.js';
import { Touch } from '../components/common/Touch.js';
import { Type } from '../components/common/Type.js';
import { CountBadge } from '../components/ui/Badges.js';
import { colors } from '../theme/index.js';
import { tabs } from './routes/index.js';

const useNoCount = () => 0;

const Tab = ({ name, icon, activeIcon, useCount = useNoCount, active, onPress }) => {
    const count = useCount();
    const color = active ? colors.primary : colors.textSecondary;
    return (
        <Touch
            role="tab"
            label={count ? `${name}, ${count} new` : name}
            aria-selected={active}
            onPress={onPress}
            style={styles.tab}
        >
            <View>
                <Icon name={active ? activeIcon : icon} size={24} color={color} />
                <CountBadge count={count} style={styles.count} />
            </View>
            <Type
                variant="caption"
                color={color}
                lines={1}
                maxFontSizeMultiplier={1.2}
                style={active && styles.active}
            >
                {name}
            </Type>
        </Touch>
    );
};

export const TabBar = ({ state, navigation, insets }) => (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ name, tab }, index) => (
            <Tab
                key={name}
                name={name}
                {...tab}
                active={index === state.index}
                onPress={() => navigation.navigate(name)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
    count: { position: 'absolute', top: -4, left: 18 },
    active: { fontWeight: '700' },
});
