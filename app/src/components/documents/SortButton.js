import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useSheet } from '../../hooks/useSheet.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isSameOrder } from '../../stores/documents/listings.js';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { MenuSheet } from '../ui/MenuSheet.js';

const SORT_NAMES = { name: 'Name', updatedAt: 'Date', size: 'Size' };
const ORDERS = [
    ['Name, A to Z', 'name', 'asc'],
    ['Name, Z to A', 'name', 'desc'],
    ['Newest first', 'updatedAt', 'desc'],
    ['Oldest first', 'updatedAt', 'asc'],
    ['Largest first', 'size', 'desc'],
    ['Smallest first', 'size', 'asc'],
].map(([title, sort, direction]) => ({ title, order: { sort, direction } }));

export const SortButton = () => {
    const { preferences } = useWorkspace().documents;
    const current = useStore(preferences, ({ order }) => order);
    const [sheet, show] = useSheet();
    const isCurrent = ({ order }) => isSameOrder(order, current);

    const actions = ORDERS.map((choice) => ({
        title: choice.title,
        icon: isCurrent(choice) ? 'radiobox-marked' : 'radiobox-blank',
        onPress: () => preferences.change({ order: choice.order }),
    }));

    return (
        <>
            <Touch
                label={`Sort: ${ORDERS.find(isCurrent).title}`}
                onPress={() => show(MenuSheet, { title: 'Sort by', actions })}
                style={styles.button}
            >
                <Icon
                    name={current.direction === 'asc' ? 'sort-ascending' : 'sort-descending'}
                    size={18}
                    color={colors.textSecondary}
                />
                <Type variant="detail" muted>
                    {SORT_NAMES[current.sort]}
                </Type>
            </Touch>
            {sheet}
        </>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: TOUCH_SIZE,
        paddingLeft: 12,
    },
});
