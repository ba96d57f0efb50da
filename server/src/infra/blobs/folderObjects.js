import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { BUFFER_BYTES } from './spool.js';

async function flush(fileOrFolder) {
    const handle = await open(fileOrFolder);
    await handle.sync().finally(() => handle.close());
}

const unlessMissing = (fallback) => (error) => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
};

/** Objects as files under DATA_DIR. s3Objects.js is its twin. */
export function openFolderObjects({ DATA_DIR }) {
    const pathOf = (key) => path.join(DATA_DIR, key);
    const flushedFolders = new Set([DATA_DIR]);

    // A new folder survives a power cut only once its parent has been flushed too.
    async function flushParents(folder) {
        if (flushedFolders.has(folder)) return;
        await flush(path.dirname(folder));
        await flushParents(path.dirname(folder));
        flushedFolders.add(folder);
    }

    const objects = {
        /** Takes over a spooled file. It appears whole or not at all, and is then on disk. */
        async adopt(key, file) {
            const folder = path.dirname(pathOf(key));
            await Promise.all([flush(file), mkdir(folder, { recursive: true })]);
            await rename(file, pathOf(key));
            await Promise.all([flush(folder), flushParents(folder)]);
        },
        async read(key, range) {
            const handle = await open(pathOf(key));
            return handle.createReadStream({ ...range, highWaterMark: BUFFER_BYTES });
        },
        remove: (key) => rm(pathOf(key), { force: true }),
        async *list(prefix) {
            for (const name of await readdir(pathOf(prefix)).catch(unlessMissing([]))) {
                const key = `${prefix}/${name}`;
                const stats = await stat(pathOf(key)).catch(unlessMissing(null));
                if (stats?.isDirectory()) yield* objects.list(key);
                else if (stats) yield { key, sizeBytes: stats.size };
            }
        },
        close() {},
    };
    return objects;
}
