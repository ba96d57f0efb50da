import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colors, radius, textStyles, TOUCH_SIZE } from '../../theme/index.js';

// A day on which no clocks change, so that it has every time.
const PLAIN_DAY = new Date(2020, 0, 15);

/** The system's time picker, for a `value` such as 22:00. */
export const TimeInput = ({ label, value, onChange }) => {
    const picker = {
        mode: 'time',
        value: parse(value, 'HH:mm', PLAIN_DAY),
        onValueChange: (_event, time) => onChange(format(time, 'HH:mm')),
    };
    if (Platform.OS === 'ios') {
        return (
            <DateTimePicker
                {...picker}
                accessibilityLabel={label}
                themeVariant="light"
                style={styles.compact}
            />
        );
    }
    return (
        <Pressable
            role="button"
            aria-label={`${label}: ${value}`}
            android_ripple={{ color: colors.border }}
            onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
            style={styles.box}
        >
            <Text style={styles.text}>{value}</Text>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    compact: { alignSelf: 'flex-start', minHeight: TOUCH_SIZE },
    box: {
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.field,
    },
    text: { ...textStyles.reading, color: colors.text },
});
