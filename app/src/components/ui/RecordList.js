import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { LIST_KEYBOARD_MODE } from '../../platform/composing.js';
import { colors, radius, space } from '../../theme/index.js';
import { Spinner } from '../common/Spinner.js';
import { FailurePlaceholder, Placeholder } from './Placeholder.js';

const keyOf = (item) => item.id;
// A list keeps its place by default, which would hide a row that arrives at the top.
const SHOW_NEW_ROWS = { disabled: true };

/**
 * A virtual list whose rows form one card, or with `cards`, whose items stand apart. With no items
 * it shows `loading`, its `failure` or its `placeholder`. The foot leaves room for an `AddButton`.
 */
export const RecordList = (props) => {
    const { items, renderItem, loading, failure, onReload, placeholder, header, cards, ...list } =
        props;
    const [reload, reloading] = useAction(() => onReload());

    const renderRow = ({ item, index }) => (
        <View
            style={
                cards
                    ? styles.card
                    : [
                          styles.row,
                          index === 0 && styles.first,
                          index === items.length - 1 && styles.last,
                      ]
            }
        >
            {renderItem(item, index)}
        </View>
    );

    let empty = placeholder && <Placeholder {...placeholder} />;
    if (failure) empty = <FailurePlaceholder failure={failure} onRetry={onReload && reload} />;
    if (loading) empty = <Spinner />;

    return (
        <FlashList
            data={items}
            keyExtractor={keyOf}
            renderItem={renderRow}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListEmptyComponent={empty}
            onRefresh={onReload && reload}
            refreshing={reloading}
            maintainVisibleContentPosition={SHOW_NEW_ROWS}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={LIST_KEYBOARD_MODE}
            // So that a keyboard can scroll a list whose rows are not buttons.
            tabIndex={0}
            contentContainerStyle={styles.content}
            {...list}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.page, paddingTop: space.gap, paddingBottom: 96 },
    header: { gap: space.gap, paddingBottom: space.gap },
    card: { paddingBottom: space.gap },
    row: { backgroundColor: colors.card, overflow: 'hidden' },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: {
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
});
