import { createStore } from 'zustand/vanilla';
import { isTemporary, Refusal } from '../../../domain/errors.js';
import { backoffMs } from '../utils/backoff.js';
import { newKey } from '../utils/keys.js';
import { readJson } from '../utils/storedJson.js';
import { createTurns } from '../utils/turns.js';

/** What lets the server take a queued write once, and date it despite the device's clock. */
export const stampOf = ({ id, madeAt }, device) => ({
    idempotencyKey: id,
    deviceTime: madeAt,
    deviceNow: new Date(device.now()).toISOString(),
});

/**
 * Writes that wait for the server, sent one at a time in the order made. State: `{items}`, each
 * `{id, type, payload, madeAt, order, failure}`; `id` is the idempotency key, and `failure` is the
 * `{code, message}` of a refusal for good.
 *
 * Each item has a key of its own on disk, and the disk is the truth, so that two browser tabs can
 * add and send at once.
 */
export function createOutbox({ disk, device }) {
    const store = createStore(() => ({ items: [] }));
    const types = new Map();
    const { inTurn, settled } = createTurns();
    let lastOrder = 0;
    let running = false;
    let draining = null;
    let drainAgain = false;
    let failures = 0;
    let timer;

    const items = () => store.getState().items;
    function show(list) {
        lastOrder = list.reduce((last, { order }) => Math.max(last, order), lastOrder);
        store.setState({ items: list.sort((a, b) => a.order - b.order) });
    }
    const others = (id) => items().filter((item) => item.id !== id);
    const readItem = (id) => readJson(disk, id);

    async function save(item) {
        await disk.setItem(item.id, JSON.stringify(item));
        show([...others(item.id), item]);
        return item;
    }

    const change = (id, changes) =>
        inTurn(async () => {
            const item = await readItem(id);
            if (item) await save({ ...item, ...changes });
        });

    const remove = (id) =>
        inTurn(async () => {
            await disk.removeItem(id);
            show(others(id));
        });

    const load = () =>
        inTurn(async () => {
            const stored = Object.values(await disk.getMany(await disk.getAllKeys())).filter(
                Boolean,
            );
            const held = new Map(items().map((item) => [JSON.stringify(item), item]));
            if (stored.length === held.size && stored.every((json) => held.has(json))) return;
            show(stored.map((json) => held.get(json) ?? JSON.parse(json)));
        });

    function nextToSend() {
        const blockedLanes = new Set();
        return items().find((item) => {
            const { isReady, lane } = types.get(item.type);
            const laneName = lane?.(item.payload);
            if (item.failure || blockedLanes.has(laneName)) return false;
            if (!isReady || isReady(item.payload, item)) return true;
            if (laneName) blockedLanes.add(laneName);
            return false;
        });
    }

    async function deliver({ id, type }) {
        const item = await inTurn(() => readItem(id));
        if (!item) return remove(id);
        const stamp = stampOf(item, device);
        try {
            await types.get(type).send(item.payload, stamp, item);
        } catch (error) {
            if (!running || !(error instanceof Refusal) || isTemporary(error)) throw error;
            return change(id, { failure: { code: error.code, message: error.message } });
        }
        if (running) await remove(id);
    }

    async function drain() {
        clearTimeout(timer);
        try {
            while (running && drainAgain) {
                drainAgain = false;
                await load();
                for (let item; running && (item = nextToSend()); failures = 0) await deliver(item);
            }
        } catch (error) {
            if (!(error instanceof Refusal)) console.warn(error);
            if (running) timer = setTimeout(wake, drainAgain ? 0 : backoffMs(failures++));
        }
        draining = null;
    }

    function wake() {
        drainAgain = true;
        if (running) draining ??= drain();
    }

    return {
        ...store,
        /**
         * `send(payload, stamp, item)` makes the request with `stamp` in its body, and resolves once
         * the stores show the result; it may be called again for the same item. Optional: an item
         * waits while `isReady(payload)` is false (call `wake` when that changes), and then holds
         * up only later items with the same `lane(payload)`. `describe(payload)` names it to the
         * user. `onDiscard(payload)` frees what it owns.
         */
        define: (type, definition) => void types.set(type, definition),
        describe: ({ type, payload }) => types.get(type).describe?.(payload) ?? 'A change',
        /** Resolves with the item once it is on disk. */
        async add(type, payload, { id = newKey() } = {}) {
            const madeAt = new Date(device.now()).toISOString();
            // By the clock, to fall in with other tabs' items, but never backwards.
            const order = (lastOrder = Math.max(lastOrder + 1, device.now()));
            const item = await inTurn(() =>
                save({ id, type, payload, madeAt, order, failure: null }),
            );
            wake();
            return item;
        },
        rewrite: (id, payload) => change(id, { payload }).then(wake),
        retry: (id) => change(id, { failure: null }).then(wake),
        async discard(id) {
            const item = items().find((held) => held.id === id);
            await remove(id);
            if (item) await types.get(item.type).onDiscard?.(item.payload);
            wake();
        },
        load,
        wake,
        start() {
            running = true;
            wake();
        },
        stop() {
            running = false;
            clearTimeout(timer);
            return settled();
        },
    };
}
