import { StyleSheet } from 'react-native';
import { colors, shadows, space } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

/** A screen's main action, floating at the bottom right. */
export const AddButton = ({ title, icon = 'plus', onPress }) => (
    <Touch label={title} onPress={onPress} style={styles.button}>
        <Icon name={icon} color={colors.onPrimary} />
        <Type variant="rowTitle" color={colors.onPrimary}>
            {title}
        </Type>
    </Touch>
);

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: space.page + 4,
        bottom: space.page + 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 52,
        paddingHorizontal: 20,
        borderRadius: 26,
        backgroundColor: colors.primary,
        ...shadows.raised,
    },
});
