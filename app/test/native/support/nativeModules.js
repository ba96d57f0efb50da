// Import this first. It stands in for the phone's native modules, so that the libraries' own
// JavaScript runs as it would there.
import { NativeModules } from 'react-native';
import { fileModules } from './fileModules.js';
import { webRtcModule } from './webRtcModule.js';

/** A module that only has to load: any method not given does nothing. */
const quiet = (members = {}) =>
    new Proxy(
        { getConstants: () => ({}), ...members },
        {
            get: (module, name) =>
                name in module ? module[name] : (module[name] = jest.fn(async () => null)),
        },
    );

const databases = new Map();
const database = (name) => databases.get(name) ?? databases.set(name, new Map()).get(name);
const RNAsyncStorage = {
    getValues: async (name, keys) =>
        keys.map((key) => ({ key, value: database(name).get(key) ?? null })),
    setValues: async (name, entries) =>
        entries.map(({ key, value }) => database(name).set(key, value)),
    removeValues: async (name, keys) => keys.forEach((key) => database(name).delete(key)),
    getKeys: async (name) => [...database(name).keys()],
    clearStorage: async (name) => database(name).clear(),
};

const keychain = new Map();
const RNKeychainManager = {
    ACCESSIBLE_AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
        keychain.set(service, { service, username, password });
        return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: async ({ service }) => keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service) || true,
};

/** What the user has answered: `answerPermission(name, 'check' | 'request')` gives a status. */
export const answerPermission = jest.fn(() => 'granted');
const answerEach = (how) => async (names) =>
    Object.fromEntries(names.map((name) => [name, answerPermission(name, how)]));
const answerNotifications = (how) => async () => ({
    status: answerPermission('notifications', how),
    settings: {},
});
const RNPermissions = {
    check: async (name) => answerPermission(name, 'check'),
    request: async (name) => answerPermission(name, 'request'),
    checkMultiple: answerEach('check'),
    requestMultiple: answerEach('request'),
    checkNotifications: answerNotifications('check'),
    requestNotifications: answerNotifications('request'),
    openSettings: jest.fn(async () => {}),
};

export const native = Object.assign(NativeModules, fileModules, {
    RNAsyncStorage,
    RNKeychainManager,
    RNPermissions,
    PermissionsAndroid: { requestPermission: async (name) => answerPermission(name, 'request') },
    PlatformConstants: {
        getConstants: () => ({
            Version: 35,
            Model: 'Pixel 9',
            osVersion: '18.0',
            reactNativeVersion: { major: 0, minor: 86, patch: 0 },
        }),
    },
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: 'https://work.example.com' } }) },
    RNCNetInfo: quiet({
        getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    }),
    RNCClipboard: quiet(),
    RNCWebViewModule: quiet(),
    RNCGeolocation: quiet(),
    RNCDatePicker: quiet(),
    RNCTimePicker: quiet(),
    RNCMaterialDatePicker: quiet(),
    RNCMaterialTimePicker: quiet(),
    InCallManager: quiet(),
    WebRTCModule: quiet(webRtcModule()),
    NotifeeApiModule: quiet({ getConstants: () => ({ ANDROID_API_LEVEL: 35 }) }),
});
