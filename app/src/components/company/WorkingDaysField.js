import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '../common/Labelled.js';
import { WeekdayChoice } from './WeekdayChoice.js';

const LABEL = 'Working days';

/** A form field that holds weekdays, from 1 for Monday to 7. */
export const WorkingDaysField = ({ form, name }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <View style={styles.field}>
            <Labelled
                label={LABEL}
                hint="A working day with no check-in or leave shows as absent."
                error={fieldState.error?.message}
            >
                <WeekdayChoice label={LABEL} days={field.value} onChange={field.onChange} />
            </Labelled>
        </View>
    );
};

const styles = StyleSheet.create({ field: { padding: 14 } });
