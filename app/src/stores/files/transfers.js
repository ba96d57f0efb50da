import { createStore } from 'zustand/vanilla';
import { isTemporary, Refusal } from '../../../../domain/errors.js';
import { stopIfCancelled } from '../../services/transfers.link.service.js';
import { backoffMs } from '../../utils/backoff.js';
import { newKey } from '../../utils/keys.js';
import { createLedger } from './ledger.js';

const MAX_AT_ONCE = 3;
const UNREADABLE = {
    code: 'UNREADABLE',
    message: 'This file could not be read from the device. Remove it and add it again.',
};

const isIdle = ({ failure, isDelivered }) => Boolean(failure || isDelivered);

/**
 * Uploads that wait for the server, beside the outbox so that they hold up no text. State:
 * `{items}`, oldest first, each with its `status` ('waiting', 'sending' or 'failed'), `sentBytes`
 * and `failure`. The disk is the truth, so that two browser tabs can share the queue.
 */
export function createTransfers(workspace, { uploader, copies }) {
    const { localFiles, device } = workspace.platform;
    const ledger = createLedger(workspace.openDisk('transfers'));
    const store = createStore(() => ({ items: [] }));
    const handlers = new Map();
    const active = new Map();
    const resting = new Map();
    let running = false;
    let failures = 0;
    let lastOrder = 0;

    const items = () => store.getState().items;
    const find = (id) => items().find((item) => item.id === id);
    const laneOf = (item) => `${item.tag}/${handlers.get(item.tag).lane?.(item)}`;

    const show = (id, changes) =>
        store.setState({
            items: items().map((item) => (item.id === id ? { ...item, ...changes } : item)),
        });

    async function load() {
        const stored = (await ledger.all()).sort((a, b) => a.order - b.order);
        lastOrder = Math.max(lastOrder, stored[stored.length - 1]?.order ?? 0);
        const shown = new Map(items().map((item) => [item.id, item]));
        const next = stored.map((record) => {
            const held = shown.get(record.id);
            if (held && isIdle(held) === isIdle(record) && !held.failure === !record.failure)
                return held;
            const sentBytes = record.isSent ? record.sizeBytes : 0;
            return { ...record, sentBytes, status: record.failure ? 'failed' : 'waiting' };
        });
        const isSame = next.length === shown.size && next.every((item, at) => item === items()[at]);
        if (!isSame) store.setState({ items: next });
    }

    async function remove({ id, path }) {
        await ledger.remove(id);
        await load();
        if (!copies.owns(path)) await localFiles.remove(path);
    }

    async function deliver(id, stopper) {
        const { signal } = stopper;
        const item = await ledger.read(id);
        if (!item || isIdle(item)) return;
        async function note(changes) {
            // Another tab has cancelled it.
            if (!(await ledger.change(id, changes))) stopper.abort();
        }
        const onProgress = (sentBytes) => show(id, { sentBytes, status: 'sending' });

        const result = item.result ?? (await uploader.send(item, { note, onProgress, signal }));
        await note({ result });
        stopIfCancelled(signal);
        if (result.file) await copies.adopt(result.file, item);
        const { onDone, staysUntilCancelled } = handlers.get(item.tag);
        await onDone(result, item);
        await (staysUntilCancelled ? note({ isDelivered: true }) : remove(item));
        failures = 0;
    }

    async function handleFailure(item, lane, error) {
        const isRefusal = error instanceof Refusal;
        if (!isRefusal) console.warn(error);
        if (isRefusal && isTemporary(error)) {
            show(item.id, { status: 'waiting' });
            const endRest = () => resting.delete(lane) && advance();
            resting.set(lane, setTimeout(endRest, backoffMs(failures++)));
        } else {
            await ledger.change(item.id, { failure: isRefusal ? error.toJSON() : UNREADABLE });
        }
    }

    function begin(item, lane) {
        const stopper = new AbortController();
        const done = localFiles
            .exclusively(item.path, stopper.signal, () => deliver(item.id, stopper))
            .catch((error) => stopper.signal.aborted || handleFailure(item, lane, error))
            .then(load)
            .catch((error) => console.warn(error))
            .then(() => {
                active.delete(lane);
                advance();
            });
        active.set(lane, { id: item.id, stopper, done });
    }

    function advance() {
        for (const item of items()) {
            if (!running || active.size >= MAX_AT_ONCE) return;
            const lane = laneOf(item);
            if (!isIdle(item) && !active.has(lane) && !resting.has(lane)) begin(item, lane);
        }
    }

    function endRests() {
        resting.forEach((timer) => clearTimeout(timer));
        resting.clear();
    }

    async function wake() {
        await load();
        endRests();
        advance();
    }

    workspace.lifecycle.on('load', load);
    workspace.lifecycle.on('start', () => {
        running = true;
        advance();
    });
    workspace.lifecycle.on('resume', wake);
    workspace.lifecycle.on('stop', () => {
        running = false;
        endRests();
        active.forEach(({ stopper }) => stopper.abort());
        return ledger.settled();
    });

    return {
        ...store,
        /**
         * `onDone({file, uploadId, sha256}, item)` runs at least once, and the item stays until it
         * resolves. Optional: `onCancel(item)`, and `lane(item)`; a lane's items go in order.
         * With `staysUntilCancelled`, a delivered item keeps its bytes, for `sendAgain`.
         */
        define: (tag, handler) => void handlers.set(tag, handler),
        /**
         * Resolves once the bytes are the app's own. `target` is the body of `POST /files`, or
         * `{fileId, baseVersion}` for a new version, or `{bytesOnly: true}`.
         */
        async add(picked, { tag, target, meta, id = newKey() }) {
            const order = (lastOrder = Math.max(lastOrder + 1, device.now()));
            const upload = await uploader.prepare(picked, { id, target });
            await ledger.write({ ...upload, tag, meta, order, failure: null });
            await load();
            const item = find(id);
            advance();
            return item;
        },
        /** With a new `target`, the bytes that the server already has are used for that. */
        async retry(id, target) {
            await ledger.change(id, { failure: null, ...(target && { target, result: null }) });
            await wake();
        },
        async sendAgain(id) {
            await ledger.change(id, {
                isDelivered: false,
                isSent: false,
                uploadId: null,
                result: null,
            });
            await wake();
        },
        async cancel(id) {
            const item = find(id);
            if (!item) return;
            await remove(item);
            active.forEach((attempt) => attempt.id === id && attempt.stopper.abort());
            await handlers.get(item.tag).onCancel?.(item);
        },
    };
}
