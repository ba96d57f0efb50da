import { native } from '../support/nativeModules.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../../src/platform/inputs/DatePicker.js';
import { locator } from '../../../src/platform/locator.js';

const { RNCGeolocation: gps, RNCDatePicker: dialog } = native;

const FIX = { coords: { latitude: 52.52, longitude: 13.405, accuracy: 8 }, timestamp: 1 };
const [DENIED, UNAVAILABLE, TIMEOUT] = [1, 2, 3];
const found = (_options, succeed) => succeed(FIX);
const failed = (code) => (_options, _succeed, fail) => fail({ code, message: 'No position' });

afterEach(() => jest.clearAllMocks());

describe('locator', () => {
    test('gives a fresh position, and neither prompts nor locates in the background', async () => {
        gps.getCurrentPosition.mockImplementation(found);
        expect(await locator.position()).toEqual({ lat: 52.52, lng: 13.405 });
        expect(gps.getCurrentPosition.mock.calls[0][0]).toMatchObject({ maximumAge: 0 });
        expect(gps.setConfiguration.mock.calls[0][0]).toMatchObject({
            skipPermissionRequests: true,
            enableBackgroundLocationUpdates: false,
        });
    });

    test('asks the network when no satellite is in sight', async () => {
        gps.getCurrentPosition.mockImplementation((options, ...callbacks) =>
            (options.enableHighAccuracy ? failed(TIMEOUT) : found)(options, ...callbacks),
        );
        expect(await locator.position()).toEqual({ lat: 52.52, lng: 13.405 });
    });

    test('tells a refused permission from a position that cannot be found', async () => {
        gps.getCurrentPosition.mockImplementation(failed(DENIED));
        expect(await locator.position()).toBeNull();
        gps.getCurrentPosition.mockImplementation(failed(UNAVAILABLE));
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

    if (Platform.OS === 'ios') {
        test('on iOS, Done gives the marked date, whether or not it was changed', () => {
            const { onPick } = open();
            fireEvent.press(screen.getByText('Done'));
            const nativeEvent = { timestamp: lateOnTheTwelfth, utcOffset: 0 };
            fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent });
            fireEvent.press(screen.getByText('Done'));
            expect(onPick.mock.calls).toEqual([['2027-03-10'], ['2027-03-12']]);
        });
        return;
    }

    test('on Android, the dialog opens on the date and gives the one chosen', async () => {
        dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: lateOnTheTwelfth });
        const { onPick } = open();
        await waitFor(() => expect(onPick).toHaveBeenCalledWith('2027-03-12'));
        expect(dialog.open.mock.calls[0][0].value).toBe(new Date(2027, 2, 10, 12).getTime());
    });

    test('on Android, dismissing the dialog picks nothing', async () => {
        dialog.open.mockResolvedValue({ action: 'dismissedAction' });
        const { onPick, onCancel } = open();
        await waitFor(() => expect(onCancel).toHaveBeenCalled());
        expect(onPick).not.toHaveBeenCalled();
    });
});
