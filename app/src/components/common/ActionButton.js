import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { colors, radius, textStyles, tones } from '../../theme/index.js';

const KINDS = {
    primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
    success: { mode: 'contained', buttonColor: tones.success.text, textColor: colors.onPrimary },
    danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onPrimary },
    soft: { mode: 'contained', buttonColor: colors.primaryPale, textColor: colors.primary },
    outline: { mode: 'outlined', buttonColor: colors.card, textColor: colors.textSoft },
    text: { mode: 'text', textColor: colors.primary },
};

export const ActionButton = ({ title, kind = 'primary', busy, onPress, style, ...props }) => (
    <Button
        {...KINDS[kind]}
        accessibilityLabel={title}
        loading={busy}
        onPress={() => busy || onPress()}
        style={[styles.button, style]}
        contentStyle={styles.content}
        labelStyle={textStyles.rowTitle}
        {...props}
    >
        {title}
    </Button>
);

const styles = StyleSheet.create({
    button: { borderRadius: radius.field },
    content: { minHeight: 46 },
});
