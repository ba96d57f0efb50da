import { createStore } from 'zustand/vanilla';
import { createLedger } from './ledger.js';

const MAX_CACHED_BYTES = 300 * 1024 * 1024;
const MAX_CACHED_COPIES = 3000;
const USE_NOTED_EVERY_MS = 60_000;
const SHOWN_EVERYWHERE = ['image/jpeg', 'image/png', 'image/webp'];

export const copyId = ({ fileId, version, variant }) =>
    `${fileId}/${version ?? 'current'}/${variant}`;
const bytesOf = (copies) => copies.reduce((sum, copy) => sum + copy.sizeBytes, 0);

/**
 * The index of what was downloaded. A copy is one `variant` of one `version` of a file, with the
 * file's record if it was opened. The least recently used go first, and `kept` ones never.
 * State: `{cachedBytes, keptBytes, kept}`, where `kept` maps a file's id to its version.
 */
export function createCopies(workspace) {
    const { localFiles, device } = workspace.platform;
    const ledger = createLedger(workspace.openDisk('downloads'));
    const store = createStore(() => ({ cachedBytes: 0, keptBytes: 0, kept: {} }));
    let byId = new Map();
    let stopped = false;

    const where = (isWanted) => [...byId.values()].filter(isWanted);

    function publish() {
        const keptCopies = where((copy) => copy.kept);
        const contents = keptCopies.filter(({ variant }) => variant === 'content');
        const kept = Object.fromEntries(contents.map(({ fileId, version }) => [fileId, version]));
        store.setState({
            cachedBytes: bytesOf(where((copy) => !copy.kept)),
            keptBytes: bytesOf(keptCopies),
            ...(JSON.stringify(kept) !== JSON.stringify(store.getState().kept) && { kept }),
        });
    }

    async function load() {
        byId = new Map((await ledger.all()).map((copy) => [copy.id, copy]));
        publish();
    }

    async function drop(copies) {
        for (const { id } of copies) byId.delete(id);
        publish();
        for (const { id, path } of copies) {
            await ledger.remove(id);
            await localFiles.remove(path);
        }
    }

    async function change(copies, changes) {
        for (const { id } of copies) byId.has(id) && byId.set(id, { ...byId.get(id), ...changes });
        publish();
        for (const { id } of copies) await ledger.change(id, changes);
    }

    function surplusBeside(newest) {
        const cached = where((copy) => !copy.kept && copy !== newest);
        let bytes = newest.kept ? 0 : newest.sizeBytes;
        return cached
            .sort((a, b) => b.usedAt - a.usedAt)
            .filter(
                (copy, at) =>
                    (bytes += copy.sizeBytes) > MAX_CACHED_BYTES || at + 1 >= MAX_CACHED_COPIES,
            );
    }

    async function add(details) {
        // Signing out erases the folder, and nothing may be put back afterwards.
        if (stopped) return localFiles.remove(details.path).then(() => details);
        const id = copyId(details);
        const copy = { ...details, id, usedAt: device.now(), kept: byId.get(id)?.kept };
        byId.set(id, copy);
        await ledger.write(copy);
        await drop(surplusBeside(copy));
        return copy;
    }

    workspace.lifecycle.on('load', load);
    workspace.lifecycle.on('stop', () => {
        stopped = true;
        return ledger.settled();
    });

    return {
        store,
        where,
        load,
        add,
        drop,
        change,
        owns: (path) => where((copy) => copy.path === path).length > 0,
        /** The copy, if its bytes are still here: another tab may have fetched or evicted it. */
        async use(wanted) {
            const copy = await ledger.read(copyId(wanted));
            if (!copy || !(await localFiles.exists(copy.path))) return null;
            if (!byId.has(copy.id)) byId.set(copy.id, copy);
            const usedAt = device.now();
            if (usedAt - copy.usedAt > USE_NOTED_EVERY_MS) await change([copy], { usedAt });
            return copy;
        },
        /** Takes over the bytes of a finished upload, so that its sender need not fetch them. */
        async adopt(file, { path, sizeBytes, sha256 }) {
            const copy = { fileId: file.id, path, sizeBytes };
            if (file.purpose !== 'document' && SHOWN_EVERYWHERE.includes(file.mime)) {
                await add({ ...copy, variant: 'thumbnail' });
            } else if (file.sha256 === sha256) {
                await add({ ...copy, variant: 'content', version: file.version, file });
            }
        },
    };
}
