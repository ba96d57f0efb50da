import { StyleSheet, View } from 'react-native';
import { colors, fieldFrame, tones } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Labelled } from './Labelled.js';
import { RoundButton } from './RoundButton.js';
import { Touch } from './Touch.js';
import { Type } from './Type.js';

/** A field that opens a picker. It shows `text`, the present choice; `onClear` makes it optional. */
export const PickerField = ({ label, icon, text, placeholder, error, hint, onPress, onClear }) => (
    <Labelled label={label} error={error} hint={hint}>
        <View style={[styles.box, error && styles.invalid]}>
            <Touch
                label={`${label}: ${text || placeholder}`}
                onPress={onPress}
                style={styles.value}
            >
                <Icon name={icon} color={colors.textSecondary} />
                <Type variant="reading" muted={!text} lines={1} style={styles.text}>
                    {text || placeholder}
                </Type>
            </Touch>
            {text && onClear ? (
                <RoundButton kind="plain" icon="close" label={`Clear ${label}`} onPress={onClear} />
            ) : null}
        </View>
    </Labelled>
);

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        ...fieldFrame,
    },
    invalid: { borderColor: tones.error.tint },
    value: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 44,
        paddingHorizontal: 12,
    },
    text: { flex: 1 },
});
