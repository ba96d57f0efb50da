// Import this first to run the whole app: the views that only a phone can measure get stand-ins.
import { native } from './nativeModules.js';
import './phoneRuntime.js';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import '@shopify/flash-list/jestSetup';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
configure({ asyncUtilTimeout: 30_000 });

export { native };

const stateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_change, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
};

/** Takes 'background' or 'active'. */
export function moveApp(state) {
    AppState.currentState = state;
    return act(async () => stateListeners.forEach((listener) => listener(state)));
}

/** Starts the real server before this file's tests. What is returned is filled in by then. */
export function withSampleServer() {
    const sample = {};
    let child;
    beforeAll(async () => {
        child = fork(path.join(__dirname, 'sampleServer.js'), { execArgv: [] });
        const died = once(child, 'exit').then(() =>
            Promise.reject(new Error('The server stopped')),
        );
        Object.assign(sample, (await Promise.race([once(child, 'message'), died]))[0]);
        await native.RNAsyncStorage.setValues('device', [
            { key: 'serverUrl', value: JSON.stringify(sample.url) },
        ]);
    });
    afterAll(() => {
        child.disconnect();
        return once(child, 'exit');
    });
    return sample;
}

export async function press(name, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => fireEvent.press(control));
}

export const type = async (label, words) =>
    fireEvent.changeText(await screen.findByLabelText(label), words);

export async function signIn({ credentials }) {
    await type('Company code', credentials.companyCode);
    await type('Username', credentials.username);
    await type('Password', credentials.password);
    await press('Sign in');
    await screen.findByRole('tab', { name: /^Chats/ });
}

/** As when the system hands the app a link. */
export function openLink(address) {
    const [, hear] = Linking.addEventListener.mock.calls.at(-1);
    return act(async () => hear({ url: `employeeworkflow://app/${address}` }));
}

// It counts them, because a failed comparison of elements spends seconds printing them.
export const loaded = () =>
    waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
