import { createCache } from '../services/cache.service.js';
import { createConnection } from '../services/connection.service.js';
import { createHttp } from '../services/http.service.js';
import { createOutbox } from '../services/outbox.service.js';
import { createRealtime } from '../services/realtime.service.js';
import { createSync } from '../services/sync.service.js';
import { createTokens } from '../services/tokens.service.js';
import { addCalls } from './calls/index.js';
import { addChat } from './chat/index.js';
import { addDocuments } from './documents/index.js';
import { addFiles } from './files/index.js';
import { addNotifications } from './notifications/index.js';
import { addPeople } from './people/index.js';
import { addSigning } from './signing/index.js';
import { addWork } from './work/index.js';

// Each adds its stores to the workspace, and may use those before it.
const FEATURES = [
    addPeople,
    addFiles,
    addChat,
    addDocuments,
    addWork,
    addSigning,
    addCalls,
    addNotifications,
];

/**
 * 'load' reads the disk before any screen shows; 'start' and 'stop' begin and end all timers and
 * traffic; 'resume' is a return to the foreground or the network. After 'stop', 'signOut' marks
 * any end of the sign-in, and 'erase' one that takes the data with it.
 */
function createLifecycle() {
    const listeners = { load: [], start: [], resume: [], stop: [], signOut: [], erase: [] };
    return {
        on: (phase, listener) => void listeners[phase].push(listener),
        run: (phase) => Promise.all(listeners[phase].map((listener) => listener())),
    };
}

/** Everything of one signed-in person: their services, stores and data on this device. */
export function createWorkspace({ platform, account, signIns, initialTokens, onEnded }) {
    const { device, storage, presence } = platform;
    const lifecycle = createLifecycle();

    /** Storage that belongs to this account, and is erased when it signs out. */
    function openDisk(name) {
        const disk = storage.open(`${account.scope}-${name}`);
        lifecycle.on('erase', () => disk.clear());
        return disk;
    }

    const connection = createConnection();
    const tokens = createTokens({ account, signIns, connection, initial: initialTokens, onEnded });
    const http = createHttp({ account, tokens, connection });
    const realtime = createRealtime({ account, tokens, connection });
    const sync = createSync({ http, realtime });
    const cache = createCache(openDisk('cache'));
    const outbox = createOutbox({ disk: openDisk('outbox'), device });

    const listening = [];
    lifecycle.on('load', outbox.load);
    lifecycle.on('start', () => {
        const resume = () => lifecycle.run('resume');
        listening.push(
            presence.onForegroundChange((inFront) => (inFront ? resume() : cache.flush())),
            presence.onNetworkChange((hasNetwork) => {
                if (!hasNetwork) realtime.disconnect();
                resume();
            }),
            connection.subscribe(({ online }) => online && resume()),
        );
        for (const service of [realtime, sync, outbox]) service.start();
    });
    lifecycle.on('resume', () => {
        realtime.connect();
        outbox.wake();
        sync.nudge();
    });
    lifecycle.on('stop', () => {
        listening.forEach((stopListening) => stopListening());
        const stopped = [tokens, sync, realtime, outbox].map((service) => service.stop());
        return Promise.all([...stopped, cache.close()]);
    });

    const workspace = {
        platform,
        account,
        userId: account.user.id,
        lifecycle,
        openDisk,
        connection,
        tokens,
        http,
        realtime,
        sync,
        cache,
        outbox,
    };
    for (const addFeature of FEATURES) addFeature(workspace);
    return workspace;
}
