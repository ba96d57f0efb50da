import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

const mockNative = { setConfiguration: jest.fn(), getCurrentPosition: jest.fn() };
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
    __esModule: true,
    default: mockDialog,
}));
// Jest resolves files as iOS does, so Android's halves of the library are named here.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
    jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
    __esModule: true,
    get default() {
        const { OS } = require('react-native').Platform;
        return jest.requireActual(`@react-native-community/datetimepicker/src/picker.${OS}`)
            .default;
    },
}));

NativeModules.RNCGeolocation = mockNative;
const { locator } = require('../../src/platform/work/locator.js');
const { DatePicker } = require('../../src/platform/work/DatePicker.js');

const FIX = { coords: { latitude: 52.52, longitude: 13.405, accuracy: 8 }, timestamp: 1 };
const [DENIED, UNAVAILABLE, TIMEOUT] = [1, 2, 3];
const found = (_options, succeed) => succeed(FIX);
const failed = (code) => (_options, _succeed, fail) => fail({ code, message: 'No position' });

afterEach(() => {
    jest.clearAllMocks();
    Platform.OS = 'ios';
});

describe('locator', () => {
    test('gives a fresh position, and neither prompts nor locates in the background', async () => {
        mockNative.getCurrentPosition.mockImplementation(found);
        expect(await locator.position()).toEqual({ lat: 52.52, lng: 13.405 });
        expect(mockNative.getCurrentPosition.mock.calls[0][0]).toMatchObject({ maximumAge: 0 });
        expect(mockNative.setConfiguration.mock.calls[0][0]).toMatchObject({
            skipPermissionRequests: true,
            enableBackgroundLocationUpdates: false,
        });
    });

    test('asks the network when no satellite is in sight', async () => {
        mockNative.getCurrentPosition.mockImplementation((options, ...callbacks) =>
            (options.enableHighAccuracy ? failed(TIMEOUT) : found)(options, ...callbacks),
        );
        expect(await locator.position()).toEqual({ lat: 52.52, lng: 13.405 });
    });

    test('tells a refused permission from a position that cannot be found', async () => {
        mockNative.getCurrentPosition.mockImplementation(failed(DENIED));
        expect(await locator.position()).toBeNull();
        mockNative.getCurrentPosition.mockImplementation(failed(UNAVAILABLE));
        await expect(locator.position()).rejects.toMatchObject({ code: UNAVAILABLE });
    });
});

describe('DatePicker', () => {
    const lateOnTheTwelfth = new Date(2027, 2, 12, 23, 30).getTime();

    function open() {
        const props = { onPick: jest.fn(), onCancel: jest.fn() };
        render(<DatePicker label="Due date" initial="2027-03-10" {...props} />);
        return props;
    }

    test('on iOS, Done gives the marked date, whether or not it was changed', () => {
        const { onPick } = open();
        fireEvent.press(screen.getByText('Done'));
        const nativeEvent = { timestamp: lateOnTheTwelfth, utcOffset: 0 };
        fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent });
        fireEvent.press(screen.getByText('Done'));
        expect(onPick.mock.calls).toEqual([['2027-03-10'], ['2027-03-12']]);
    });

    test('on Android, the dialog opens on the date and gives the one chosen', async () => {
        Platform.OS = 'android';
        mockDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: lateOnTheTwelfth });
        const { onPick } = open();
        await waitFor(() => expect(onPick).toHaveBeenCalledWith('2027-03-12'));
        expect(mockDialog.open.mock.calls[0][0].value).toBe(new Date(2027, 2, 10, 12).getTime());
    });

    test('on Android, dismissing the dialog picks nothing', async () => {
        Platform.OS = 'android';
        mockDialog.open.mockResolvedValue({ action: 'dismissedAction' });
        const { onPick, onCancel } = open();
        await waitFor(() => expect(onCancel).toHaveBeenCalled());
        expect(onPick).not.toHaveBeenCalled();
    });
});
