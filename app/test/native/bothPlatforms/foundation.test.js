import { native } from '../support/nativeModules.js';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { takeBackButton } from '../../../src/platform/backButton.js';
import { copyText } from '../../../src/platform/clipboard.js';
import { device } from '../../../src/platform/device.js';
import { presence } from '../../../src/platform/presence.js';
import { secrets } from '../../../src/platform/secrets.js';
import { storage } from '../../../src/platform/storage.js';

test('the device names itself, and starts with the server of the build', () => {
    expect(device).toMatchObject({
        name: Platform.select({ ios: 'iPhone or iPad', android: 'Android (Pixel 9)' }),
        platform: Platform.OS,
        defaultServerUrl: 'https://work.example.com',
    });
});

test('each named store keeps its own values', async () => {
    const [mine, other] = [storage.open('mine'), storage.open('other')];
    await mine.setMany({ a: '1', b: '2' });
    await other.setItem('a', 'other');
    await mine.removeMany(['b']);
    expect(await mine.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
    await mine.clear();
    expect([await mine.getAllKeys(), await other.getItem('a')]).toEqual([[], 'other']);
});

test('secrets go to the keychain of this phone alone, and a refusal is not ignored', async () => {
    const save = native.RNKeychainManager.setGenericPasswordForOptions;
    await secrets.set('refresh', 'token');
    expect(save.mock.calls[0][0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(await secrets.get('refresh')).toBe('token');
    await secrets.remove('refresh');
    expect(await secrets.get('refresh')).toBeNull();

    save.mockResolvedValueOnce(false);
    await expect(secrets.set('refresh', 'token')).rejects.toThrow('keychain');
});

test('text is copied', async () => {
    await copyText('Hợp đồng');
    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('Hợp đồng');
});

test('changes of network are heard, and no outside host is probed', async () => {
    global.fetch = jest.fn();
    const heard = [];
    const stop = presence.onNetworkChange((hasNetwork) => heard.push(hasNetwork));
    const announce = (isConnected) =>
        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
    await new Promise(setImmediate);
    heard.length = 0;
    announce(false);
    announce(true);
    stop();
    announce(false);
    expect([...new Set(heard)]).toEqual([false, true]);
    expect(heard.at(-1)).toBe(true);
    expect(fetch).not.toHaveBeenCalled();
});

test('leaving and returning to the front are heard', () => {
    const heard = [];
    presence.onForegroundChange((inFront) => heard.push(inFront));
    const [, announce] = AppState.addEventListener.mock.calls.at(-1);
    announce('background');
    announce('active');
    expect(heard).toEqual([false, true]);
});

if (Platform.OS === 'android') {
    test('the latest taker of the back button gets it, until it lets go', () => {
        const pressed = [];
        const releases = ['sheet', 'dialog'].map((name) =>
            takeBackButton(() => pressed.push(name)),
        );
        for (const release of releases.reverse()) {
            DeviceEventEmitter.emit('hardwareBackPress');
            release();
        }
        expect(pressed).toEqual(['dialog', 'sheet']);
    });
}
