import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export const BUFFER_BYTES = 1024 * 1024;
const ABANDONED_AFTER_MS = 24 * 3_600_000;
const FLUSH_EVERY_BYTES = 8 * BUFFER_BYTES;

const spoolFolder = ({ DATA_DIR }) => path.join(DATA_DIR, 'tmp');

/** Has the disk work while later chunks arrive, so that the last flush finds little left to do. */
async function* flushingTo(handle, chunks) {
    let flushing;
    let unflushed = 0;
    for await (const chunk of chunks) {
        if (unflushed >= FLUSH_EVERY_BYTES) {
            await flushing;
            // A failure is raised where it is next awaited.
            (flushing = handle.datasync()).catch(() => {});
            unflushed = 0;
        }
        unflushed += chunk.length;
        yield chunk;
    }
    await flushing;
}

/** Writes chunks to a temporary file, lets `use(file)` move or send it, and leaves nothing. */
export async function withSpooled(settings, chunks, use) {
    const file = path.join(spoolFolder(settings), randomUUID());
    await mkdir(path.dirname(file), { recursive: true });
    try {
        const handle = await open(file, 'wx', 0o600);
        const toFile = handle.createWriteStream({ highWaterMark: 4 * BUFFER_BYTES });
        await pipeline(flushingTo(handle, chunks), toFile);
        return await use(file);
    } finally {
        await rm(file, { force: true });
    }
}

/** Removes what a killed process was writing. */
export async function sweepSpool(settings) {
    const folder = spoolFolder(settings);
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
        const file = path.join(folder, name);
        const stats = await stat(file).catch(() => null);
        if (stats?.mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(file, { force: true });
    }
}
