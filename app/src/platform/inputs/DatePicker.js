import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { Button, Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';

// At noon, which every date has. In some zones the clocks skip midnight.
const toDate = (text) => parseISO(`${text}T12:00`);
const toText = (date) => format(date, 'yyyy-MM-dd');

const AndroidDialog = (props) => {
    const [{ initial, onPick, onCancel }] = useState(props);
    useEffect(() => {
        DateTimePickerAndroid.open({
            mode: 'date',
            value: toDate(initial),
            onValueChange: (_event, date) => onPick(toText(date)),
            onDismiss: onCancel,
        });
        return () => void DateTimePickerAndroid.dismiss('date');
    }, [initial, onPick, onCancel]);
    return null;
};

// Tapping the date that is marked already reports nothing, so the choice needs a button.
const IosCalendar = ({ label, initial, onPick, onCancel }) => {
    const [date, setDate] = useState(() => toDate(initial));
    return (
        <View>
            <DateTimePicker
                accessibilityLabel={label}
                mode="date"
                display="inline"
                themeVariant="light"
                accentColor={colors.primary}
                value={date}
                onValueChange={(_event, picked) => setDate(picked)}
            />
            <View style={styles.buttons}>
                <Button title="Cancel" color={colors.primary} onPress={onCancel} />
                <Button title="Done" color={colors.primary} onPress={() => onPick(toText(date))} />
            </View>
        </View>
    );
};

/** The system's date picker, opened on `initial` when it is rendered. Dates are yyyy-mm-dd. */
export const DatePicker = (props) =>
    Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosCalendar {...props} />;

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
