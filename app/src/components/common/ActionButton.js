import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';
import { colors, radius, textStyles, tones } from '../../theme/index.js';

const KINDS = {
    primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
    success: { mode: 'contained', buttonColor: tones.success.text, textColor: colors.onPrimary },
    danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onPrimary },
    soft: { mode: 'contained', buttonColor: colors.primaryPale, textColor: colors.primary },
    outline: { mode: 'outlined', buttonColor: colors.card, textColor: colors.textSoft },
    text: { mode: 'text', textColor: colors.primary },
};

// Paper's own `loading` spinner is a progress bar with no name.
const spinner = ({ size, color }) => <ActivityIndicator aria-hidden size={size} color={color} />;

export const ActionButton = ({ title, kind = 'primary', busy, onPress, style, ...props }) => (
    <Button
        {...KINDS[kind]}
        accessibilityLabel={title}
        onPress={() => busy || onPress()}
        style={[styles.button, style]}
        contentStyle={styles.content}
        labelStyle={textStyles.rowTitle}
        {...props}
        icon={busy ? spinner : props.icon}
    >
        {title}
    </Button>
);

const styles = StyleSheet.create({
    button: { borderRadius: radius.field },
    content: { minHeight: 46 },
});
