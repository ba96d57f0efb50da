import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { IconTile } from '../ui/IconTile.js';
import { showingFailure } from '../ui/toast.js';

/** Equal buttons side by side, each `{title, icon, tone, onPress, disabled?}` or falsy. */
export const QuickActions = ({ actions, onChosen, style }) => {
    function choose({ onPress }) {
        onChosen?.();
        return showingFailure(onPress);
    }

    return (
        <View style={[styles.actions, style]}>
            {actions.filter(Boolean).map((action) => (
                <Touch
                    key={action.title}
                    label={action.title}
                    disabled={action.disabled}
                    onPress={() => choose(action)}
                    style={styles.action}
                >
                    <IconTile icon={action.icon} tone={action.tone} />
                    <Type variant="caption" color={colors.textSoft} center>
                        {action.title}
                    </Type>
                </Touch>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', paddingHorizontal: 8, backgroundColor: colors.card },
    action: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8 },
});
