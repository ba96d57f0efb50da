import { StyleSheet } from 'react-native';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Touch } from './Touch.js';

const KINDS = {
    soft: { ground: colors.page, ink: colors.text },
    plain: { ground: colors.transparent, ink: colors.textSecondary },
    primary: { ground: colors.primary, ink: colors.onPrimary },
};

export const RoundButton = ({ icon, label, kind = 'soft', color, style, ...props }) => (
    <Touch
        label={label}
        style={[styles.button, { backgroundColor: KINDS[kind].ground }, style]}
        {...props}
    >
        <Icon name={icon} color={color ?? KINDS[kind].ink} />
    </Touch>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
