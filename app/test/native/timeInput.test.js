import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimeInput } from '../../src/platform/inputs/TimeInput.js';

const HALF_PAST_SIX = new Date(2020, 0, 15, 6, 30);

afterEach(() => jest.restoreAllMocks());

test("iOS shows the system's picker in place, and its choice comes back as text", () => {
    const onChange = jest.fn();
    render(<TimeInput label="From" value="22:00" onChange={onChange} />);
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.value.getHours()).toBe(22);
    fireEvent(picker.children[0], 'change', {
        nativeEvent: { timestamp: +HALF_PAST_SIX, utcOffset: 0 },
    });
    expect(onChange).toHaveBeenCalledWith('06:30');
});

test("Android opens the system's dialog on a tap", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    const onChange = jest.fn();
    render(<TimeInput label="From" value="22:00" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'From: 22:00' }));
    const [[{ mode, onValueChange }]] = open.mock.calls;
    onValueChange({}, HALF_PAST_SIX);
    expect([mode, onChange.mock.calls]).toEqual(['time', [['06:30']]]);
});
