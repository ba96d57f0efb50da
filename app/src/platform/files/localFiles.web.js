import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { asPicked, blobs } from './blobs.web.js';

const HASH_STEP_BYTES = 1024 * 1024;

const asDataUrl = (blob) =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });

export const localFiles = {
    copyIn: (picked, path) => blobs.put(path, picked.blob),
    async fromBase64(base64) {
        const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        const { uri, blob, sizeBytes } = asPicked(new Blob([bytes]));
        return { uri, blob, sizeBytes };
    },
    append: async (path, fromPath) =>
        blobs.put(path, new Blob([(await blobs.find(path)) ?? '', await blobs.at(fromPath)])),
    exists: async (path) => Boolean(await blobs.find(path)),
    sizeOf: async (path) => (await blobs.at(path)).size,
    // The browser's own digest wants the whole file in memory, and a page served by HTTPS.
    async sha256(path) {
        const blob = await blobs.at(path);
        const hash = sha256.create();
        for (let start = 0; start < blob.size; start += HASH_STEP_BYTES) {
            const step = blob.slice(start, start + HASH_STEP_BYTES);
            hash.update(new Uint8Array(await step.arrayBuffer()));
        }
        return bytesToHex(hash.digest());
    },
    readText: async (path) => (await blobs.at(path)).text(),
    async readBase64(path, start, end) {
        const url = await asDataUrl((await blobs.at(path)).slice(start, end));
        return url.slice(url.indexOf(',') + 1);
    },
    async lendUri(path) {
        const uri = URL.createObjectURL(await blobs.at(path));
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    list: async (folder) =>
        (await blobs.pathsIn(folder)).map((path) => path.slice(folder.length + 1)),
    remove: blobs.remove,
    erase: async (folder) => blobs.removeAll(await blobs.pathsIn(folder)),
    /** One tab at a time. Locks need HTTPS; without them tabs repeat work, but double nothing. */
    exclusively: (name, signal, work) =>
        navigator.locks ? navigator.locks.request(name, { signal }, work) : work(),
};
