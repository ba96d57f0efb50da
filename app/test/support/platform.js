import { EventEmitter } from 'node:events';
import { testCallAdapters } from './adapters/calls.js';
import { testFileAdapters } from './adapters/files.js';

function memoryDisk(values) {
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
        getMany: async (keys) =>
            Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        setMany: async (entries) =>
            Object.entries(entries).forEach((entry) => values.set(...entry)),
        removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
        getAllKeys: async () => [...values.keys()],
        clear: async () => values.clear(),
    };
}

/** The adapters of one device, for Node. What it stores outlives the clients that are run on it. */
export function createTestPlatform(serverUrl, { clockSkewMs = 0 } = {}) {
    const disks = new Map();
    const keychain = new Map();
    const signals = new EventEmitter();
    const listen = (signal) => (listener) => {
        signals.on(signal, listener);
        return () => signals.off(signal, listener);
    };
    let inFront = true;

    return {
        device: {
            name: 'Test phone',
            platform: 'android',
            defaultServerUrl: serverUrl,
            now: () => Date.now() + clockSkewMs,
            handOverTo: () => false,
        },
        storage: {
            open: (name) => memoryDisk(disks.get(name) ?? disks.set(name, new Map()).get(name)),
        },
        secrets: {
            get: async (name) => keychain.get(name) ?? null,
            set: async (name, value) => void keychain.set(name, value),
            remove: async (name) => void keychain.delete(name),
        },
        presence: {
            isInFront: () => inFront,
            onForegroundChange: listen('foreground'),
            onNetworkChange: listen('network'),
        },
        ...testFileAdapters(),
        ...testCallAdapters(),

        setInFront: (value) => signals.emit('foreground', (inFront = value)),
        announceNetwork: (hasNetwork) => signals.emit('network', hasNetwork),
        /** All that is stored, as one text to search. */
        dump: () => [...disks.values(), keychain].flatMap((values) => [...values]).join('\n'),
    };
}
