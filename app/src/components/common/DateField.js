import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { DatePicker } from '../../platform/inputs/DatePicker.js';
import { PickerField } from './PickerField.js';

/**
 * A form field that holds a yyyy-mm-dd date or null. With `endOfDay` it holds an instant instead:
 * the end of the chosen date in the company's time zone. An empty one opens on `suggested`.
 */
export const DateField = ({ form, name, label, hint, endOfDay, suggested }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    const clock = useCompanyClock();
    // Counted, because a browser does not tell when its calendar is closed with no choice.
    const [opening, setOpening] = useState(0);
    const date = field.value && endOfDay ? clock.dateOf(field.value) : field.value;

    function open() {
        Keyboard.dismiss();
        setOpening(opening + 1);
    }
    function pick(picked) {
        field.onChange(endOfDay ? clock.endOf(picked) : picked);
        setOpening(0);
    }

    return (
        <View>
            <PickerField
                label={label}
                icon="calendar-blank-outline"
                text={date && format(parseISO(date), 'EEE, d MMM yyyy')}
                placeholder="Choose a date"
                error={fieldState.error?.message}
                hint={hint}
                onPress={open}
                onClear={() => field.onChange(null)}
            />
            {opening > 0 && (
                <DatePicker
                    key={opening}
                    label={label}
                    value={date}
                    initial={date ?? suggested ?? clock.today}
                    onPick={pick}
                    onCancel={() => setOpening(0)}
                />
            )}
        </View>
    );
};
