import { Platform } from 'react-native';
import {
    checkMultiple,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    requestMultiple,
    requestNotifications,
    RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;
const NEEDED = {
    android: {
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
        // Android 12 ignores a request for the fine location alone.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    },
    ios: {
        camera: [IOS.CAMERA],
        microphone: [IOS.MICROPHONE],
        location: [IOS.LOCATION_WHEN_IN_USE],
    },
};

// A call works without this, but from Android 12 not through a Bluetooth headset.
const ALSO_WANTED = { android: { microphone: [ANDROID.BLUETOOTH_CONNECT] }, ios: {} };

const allows = (status) => status === RESULTS.GRANTED || status === RESULTS.LIMITED;

const askBy = (askFor, askForNotifications) => async (name) => {
    if (name === 'notifications') return allows((await askForNotifications()).status);
    const needed = NEEDED[Platform.OS][name];
    const statuses = await askFor([...needed, ...(ALSO_WANTED[Platform.OS][name] ?? [])]);
    return needed.some((permission) => allows(statuses[permission]));
};

/** Each takes 'camera', 'location', 'microphone' or 'notifications', and says if it is granted. */
export const permissions = {
    check: askBy(checkMultiple, checkNotifications),
    request: askBy(requestMultiple, () => requestNotifications(['alert', 'badge', 'sound'])),
    /** Whether they were opened. */
    openSettings: () => openSettings('application').then(() => true),
};
