import { Refusal } from '../../../../domain/errors.js';
import { isCancelled } from '../../services/transfers.link.service.js';
import { shownVariant } from '../../utils/fileKinds.js';
import { copyId } from './copies.js';

/**
 * Fetches files into the local store, and hands them to the device. State: that of the copies, and
 * `progress`, which maps the id of a file being fetched to `{receivedBytes, sizeBytes}`.
 */
export function createDownloads({ platform, http, lifecycle }, { download, copies, vault }) {
    const { localFiles, exporter } = platform;
    const { store } = copies;
    const active = new Map();
    store.setState({ progress: {} });

    const copiesOf = (fileId) => copies.where((copy) => copy.fileId === fileId);

    function showProgress(fileId, progress) {
        const { [fileId]: _replaced, ...others } = store.getState().progress;
        store.setState({ progress: progress ? { ...others, [fileId]: progress } : others });
    }

    async function fetchCopy(wanted, route, signal) {
        const { fileId, variant, file } = wanted;
        const held = await copies.use(wanted);
        if (held && file) await copies.change([held], { file });
        if (held) return held;
        if (variant !== 'content' || !file) {
            return copies.add({ ...wanted, ...(await download(route, { variant, signal })) });
        }
        const { sizeBytes } = file;
        const onProgress = (receivedBytes) => showProgress(fileId, { receivedBytes, sizeBytes });
        onProgress(0);
        try {
            const fetched = await download(route, { variant, file, onProgress, signal });
            return await copies.add({ ...wanted, ...fetched });
        } finally {
            showProgress(fileId, null);
        }
    }

    /** The local copy of `{fileId, version?, variant, file?}`, fetched once however many ask. */
    function obtain(wanted, intent = 'open') {
        const { fileId, version, variant } = wanted;
        const id = copyId(wanted);
        if (!active.has(id)) {
            const query = [
                version && `version=${version}`,
                variant === 'content' && `intent=${intent}`,
            ];
            const route = `/files/${fileId}/${variant}?${query.filter(Boolean).join('&')}`;
            const stopper = new AbortController();
            const done = fetchCopy(wanted, route, stopper.signal).finally(() => active.delete(id));
            active.set(id, { fileId, stopper, done });
        }
        return active.get(id).done;
    }

    const take = (file, variant = 'content') =>
        obtain({ fileId: file.id, version: file.version, variant, file }, 'download');

    /** For a document's history, since a copy that is already here is not fetched again. */
    function noteActivity({ id, version, purpose }, action) {
        if (purpose !== 'document') return;
        http.post(`/files/${id}/activity`, { action, version }).catch(() => {});
    }

    const cancel = (fileId) =>
        active.forEach((fetching) => fetching.fileId === fileId && fetching.stopper.abort());

    async function forget(fileId) {
        cancel(fileId);
        await copies.load();
        await copies.drop(copiesOf(fileId));
        await vault.dropPieces(copies.owns, fileId);
    }

    async function atVersion(file, version) {
        if (!version || version === file.version) return file;
        for (let cursor; cursor !== null;) {
            const page = await http.get(`/files/${file.id}/versions`, { cursor, limit: 200 });
            const found = page.items.find((item) => item.version === version);
            if (found) {
                const { sizeBytes, sha256, mime = file.mime } = found;
                return { ...file, version, sizeBytes, sha256, mime, latestVersion: file.version };
            }
            cursor = page.nextCursor ?? null;
        }
        throw new Refusal(404, 'NO_SUCH_VERSION', 'This version of the file is no longer kept');
    }

    const handOver =
        (how) =>
        async (file, { version } = {}) => {
            const chosen = await atVersion(file, version);
            const copy = await take(chosen).catch((error) => {
                if (!isCancelled(error)) throw error;
            });
            const isDone = Boolean(copy) && (await exporter[how](copy.path, chosen));
            if (isDone) noteActivity(chosen, 'downloaded');
            return isDone;
        };

    lifecycle.on('stop', () => active.forEach(({ stopper }) => stopper.abort()));

    return {
        ...store,
        obtain,
        noteActivity,
        cancel,
        forget,
        save: handOver('save'),
        share: handOver('share'),
        async saveRoute(route, details) {
            const { path } = await download(route, { variant: 'content' });
            return exporter.save(path, details).finally(() => localFiles.remove(path));
        },

        /** The file's record as it was when last opened or kept, or null. */
        recall(fileId, version) {
            const opened = copiesOf(fileId).filter(
                ({ file }) => file && (version ? file.version === version : !file.latestVersion),
            );
            return opened.sort((a, b) => b.version - a.version)[0]?.file ?? null;
        },
        /** The record from the server, at that version. Copies go if it is out of reach now. */
        async describe(fileId, version) {
            const file = await http.get(`/files/${fileId}`).catch(async (error) => {
                if (error.status === 404) await forget(fileId);
                throw error;
            });
            return atVersion(file, version);
        },

        /** Pins this version with all that the viewer needs, in place of an older one. */
        async keep(file) {
            if (shownVariant(file)) {
                await take(file, shownVariant(file)).catch((error) => {
                    // A file without a preview can still be kept.
                    if (![404, 409].includes(error.status)) throw error;
                });
            }
            await take(file);
            const isCurrent = (copy) => copy.version === file.version;
            await copies.change(copiesOf(file.id).filter(isCurrent), { kept: true });
            await copies.drop(copiesOf(file.id).filter((copy) => copy.kept && !isCurrent(copy)));
        },
        release: (fileId) => copies.change(copiesOf(fileId), { kept: false }),
        heldIds: () => [...new Set(copies.where(Boolean).map(({ fileId }) => fileId))],
        async clear({ kept = false } = {}) {
            await copies.load();
            await copies.drop(copies.where((copy) => kept || !copy.kept));
            if (!active.size) await vault.dropPieces(copies.owns);
        },
    };
}
