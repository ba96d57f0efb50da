import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fieldFrame, fontFamily, tones } from '../../theme/index.js';
import { Icon } from './Icon.js';

/** An outlined text input, with an optional icon before it and a control after it. */
export const TextBox = ({ label, icon, after, invalid, style, onFocus, onBlur, ...props }) => {
    const [focused, setFocused] = useState(false);

    return (
        <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
            {icon && <Icon name={icon} color={colors.textSecondary} style={styles.icon} />}
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.textSecondary}
                style={[styles.input, props.multiline && styles.multiline]}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                {...props}
            />
            {after}
        </View>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        ...fieldFrame,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: tones.error.tint },
    icon: { marginLeft: 12, marginRight: -4 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        paddingHorizontal: 12,
        fontFamily,
        fontSize: 15,
        color: colors.text,
    },
    multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});
