import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { WEEKDAYS } from '../../utils/companyDates.js';
import { Labelled } from '../common/Labelled.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Line } from '../ui/Line.js';

/** A form field that holds weekdays, from 1 for Monday to 7. */
export const WorkingDaysField = ({ form, name }) => {
    const { field, fieldState } = useController({ control: form.control, name });

    function renderDay(label, index) {
        const day = index + 1;
        const checked = field.value.includes(day);
        const others = field.value.filter((other) => other !== day);
        return (
            <Touch
                key={day}
                role="checkbox"
                label={label}
                aria-checked={checked}
                onPress={() => field.onChange(checked ? others : [...others, day].sort())}
                style={[styles.day, checked && styles.checked]}
            >
                <Type variant="label" color={checked ? colors.onPrimary : colors.textSoft}>
                    {label.slice(0, 3)}
                </Type>
            </Touch>
        );
    }

    return (
        <View style={styles.field}>
            <Labelled
                label="Working days"
                hint="A working day with no check-in or leave shows as absent."
                error={fieldState.error?.message}
            >
                <Line wrap gap={3}>
                    {WEEKDAYS.map(renderDay)}
                </Line>
            </Labelled>
        </View>
    );
};

const styles = StyleSheet.create({
    field: { padding: 14 },
    day: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile,
        backgroundColor: colors.divider,
    },
    checked: { backgroundColor: colors.primary },
});
