import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../utils/backoff.js';

const POLL_MS = 3000;
// An event can be lost with no later one to show the gap.
const CONNECTED_POLL_MS = 60_000;

/** Asks the server for what each source lacks. State: `{failure}`, that of the last attempt. */
export function createSync({ http, realtime }) {
    const store = createStore(() => ({ failure: null }));
    const sources = new Map();
    let current = Promise.resolve();
    let next = null;
    let running = false;
    let failures = 0;
    let timer;

    async function pullPages() {
        for (let more = true; more;) {
            const asked = [...sources].map(([name, source]) => [name, source.cursor()]);
            const cursors = Object.fromEntries(asked);
            const { epoch, updates } = await http.post('/sync', { cursors });
            for (const [name, update] of Object.entries(updates)) {
                await sources.get(name).apply(update, { epoch, at: update.at }, cursors[name]);
            }
            more = Object.values(updates).some((update) => update.more);
        }
    }

    async function attempt() {
        next = null;
        clearTimeout(timer);
        try {
            await pullPages();
            failures = 0;
            if (store.getState().failure) store.setState({ failure: null });
        } catch (failure) {
            failures += 1;
            store.setState({ failure });
            throw failure;
        } finally {
            const pause = realtime.isConnected() ? CONNECTED_POLL_MS : POLL_MS;
            if (running) timer = setTimeout(nudge, failures ? backoffMs(failures) : pause);
        }
    }

    /** Resolves once a pull that began after this call has been applied. One runs at a time. */
    function pull() {
        if (!next) {
            next = current.then(attempt);
            current = next.catch(() => {});
        }
        return next;
    }

    /** `pull` for callers who leave a failure to the next attempt. */
    const nudge = () => (running ? pull().catch(() => {}) : Promise.resolve());

    for (const event of ['connect', 'disconnect', 'sync:changed']) realtime.on(event, nudge);

    return {
        ...store,
        /**
         * `cursor()` gives `{epoch, at}`, or null for a snapshot. `apply(update, newCursor,
         * sentCursor)` takes what the server's source of this name returned.
         */
        addSource: (name, source) => void sources.set(name, source),
        pull,
        nudge,
        /** For a write made online: gives its reply once the stores show it. */
        async after(write) {
            const reply = await write;
            await nudge();
            return reply;
        },
        start() {
            running = true;
            nudge();
        },
        stop() {
            running = false;
            clearTimeout(timer);
        },
    };
}
