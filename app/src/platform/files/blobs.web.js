import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('local-files', 'blobs');

/** The browser's stand-in for a folder. It keeps blobs on disk, and reads them only on demand. */
export const blobs = {
    find: (path) => get(path, store),
    async at(path) {
        const blob = await get(path, store);
        if (!blob) throw new Error('This file is no longer on the device');
        return blob;
    },
    // Without a type, an uploaded page or SVG can never be run from its blob's address.
    put: (path, blob) => set(path, new Blob([blob]), store),
    remove: (path) => del(path, store),
    removeAll: (paths) => delMany(paths, store),
    pathsIn: async (folder) => (await keys(store)).filter((path) => path.startsWith(`${folder}/`)),
};

export const asPicked = (blob, name = blob.name) => ({
    uri: URL.createObjectURL(blob),
    blob,
    name,
    mime: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
});
