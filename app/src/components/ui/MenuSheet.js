import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Sheet } from './Sheet.js';
import { showingFailure } from './toast.js';

/**
 * A sheet of `actions`, each `{title, icon, onPress, danger?}` or falsy to leave it out. It closes
 * before the action runs, and a failure is shown. `children` go above the actions.
 */
export const MenuSheet = ({ title, actions, onClose, children }) => {
    function choose({ onPress }) {
        onClose();
        return showingFailure(onPress);
    }

    return (
        <Sheet flush title={title} onClose={onClose}>
            {children}
            {actions.filter(Boolean).map((action) => (
                <Touch
                    key={action.title}
                    label={action.title}
                    onPress={() => choose(action)}
                    style={styles.action}
                >
                    <Icon
                        name={action.icon}
                        color={action.danger ? colors.danger : colors.textSecondary}
                    />
                    <Type variant="reading" color={action.danger ? colors.danger : colors.text}>
                        {action.title}
                    </Type>
                </Touch>
            ))}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.page,
        minHeight: 48,
        paddingHorizontal: space.page + 4,
    },
});
