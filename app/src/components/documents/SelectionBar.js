import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { mayRearrange } from '../../stores/documents/rights.js';
import { colors } from '../../theme/index.js';
import { QuickActions } from './QuickActions.js';

export const SelectionBar = ({ items, actions }) => {
    const [run, busy] = useAction((action) => action(items));
    const allStarred = items.length > 0 && items.every(({ starred }) => starred);
    const star = () => actions.star(items, !allStarred);
    const isFixed = !items.every(mayRearrange);
    const entry = (title, icon, tone, action, isBarred) => ({
        title,
        icon,
        tone,
        disabled: busy || !items.length || isBarred,
        onPress: () => run(action),
    });

    return (
        <QuickActions
            style={styles.bar}
            actions={[
                entry('Move', 'folder-move', 'primary', actions.move, isFixed),
                entry('Copy', 'content-copy', 'blue', actions.copy),
                entry(allStarred ? 'Unstar' : 'Star', 'star', 'warning', star),
                entry('Offline', 'cloud-download', 'success', actions.keep),
                entry('Trash', 'delete', 'error', actions.trash, isFixed),
            ]}
        />
    );
};

const styles = StyleSheet.create({ bar: { borderTopWidth: 1, borderTopColor: colors.border } });
