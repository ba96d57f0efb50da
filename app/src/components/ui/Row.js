import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, space } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { IconTile } from './IconTile.js';

/**
 * A title over a grey line (`detail`: text or elements), after an `icon` tile or any `leading`.
 * `trailing` is part of what is tapped; `control` is a button of its own beside it.
 */
export const Row = (props) => {
    const { title, detail, icon, tone, leading, trailing, control, chevron, danger, ...touch } =
        props;
    const Body = touch.onPress ? Touch : View;

    return (
        <View style={styles.row}>
            <Body style={[styles.body, control && styles.beforeControl]} {...touch}>
                {leading ?? (icon && <IconTile icon={icon} tone={danger ? 'error' : tone} />)}
                <View style={styles.text}>
                    <Type variant="rowTitle" lines={1} color={danger ? colors.danger : undefined}>
                        {title}
                    </Type>
                    {typeof detail === 'string' && detail ? (
                        <Type variant="detail" muted lines={2}>
                            {detail}
                        </Type>
                    ) : (
                        detail || null
                    )}
                </View>
                {trailing}
                {chevron && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
            </Body>
            {control && <View style={styles.control}>{control}</View>}
        </View>
    );
};

export const SwitchRow = ({ value, onChange, disabled, ...row }) => (
    <Row
        {...row}
        control={
            <Switch
                aria-label={row.title}
                value={value}
                disabled={disabled}
                onValueChange={onChange}
                style={styles.switch}
            />
        }
    />
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        minHeight: 52,
        paddingHorizontal: 14,
        paddingVertical: 12,
    },
    beforeControl: { paddingRight: 4 },
    text: { flex: 1, gap: 2 },
    control: { paddingRight: 4 },
    switch: { marginRight: 12 },
});
