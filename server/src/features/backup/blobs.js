import { referencedBlobs } from '../../infra/blobs/references.js';
import { sha256Of } from '../../infra/blobs/sha256Of.js';
import { startProgress } from '../../infra/progress.js';

const AT_ONCE = 8;

export async function hashesInUse(source) {
    const hashes = [];
    for await (const sha256 of referencedBlobs(source)) hashes.push(sha256);
    return hashes;
}

/** Reads each blob into `hashOf(stream)`, and names those that are missing or have changed. */
async function readEach(blobs, hashes, hashOf) {
    const faults = { missing: [], changed: [] };
    const progress = startProgress('Files', hashes.length);
    const queue = hashes.values();
    async function takeTurns() {
        for (const sha256 of queue) {
            const stream = await blobs.read(sha256).catch((error) => {
                if (error.code !== 'ENOENT') throw error;
            });
            if (!stream) faults.missing.push(sha256);
            else if ((await hashOf(stream)) !== sha256) faults.changed.push(sha256);
            progress.increment(1);
        }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, takeTurns)).finally(() => progress.stop());
    return faults;
}

export const copyBlobs = (from, to, hashes) =>
    readEach(from, hashes, async (stream) => (await to.put(stream)).sha256);

export const rehashBlobs = (blobs, hashes) => readEach(blobs, hashes, sha256Of);
