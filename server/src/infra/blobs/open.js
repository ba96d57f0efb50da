import { createHash } from 'node:crypto';
import path from 'node:path';
import { openFolderObjects } from './folderObjects.js';
import { withSpooled } from './spool.js';

const blobKey = (sha256) => `blobs/${sha256.slice(0, 2)}/${sha256}`;
const partKey = (name) => `uploads/${name}`;

async function openObjects(settings) {
    if (!settings.S3_BUCKET) return openFolderObjects(settings);
    // Loaded only when needed, since the SDK is slow to start.
    const { openS3Objects } = await import('./s3Objects.js');
    return openS3Objects(settings);
}

/**
 * File bytes, immutable and addressed by their SHA-256: in S3 if the settings name a bucket, and
 * else under DATA_DIR. `beforePut(sha256)` is awaited before bytes take their place.
 */
export async function openBlobStore(settings, { beforePut } = {}) {
    const objects = await openObjects(settings);
    const read = (sha256, range) => objects.read(blobKey(sha256), range);

    return {
        /** Known bytes are written again, so that timing tells nobody what others have stored. */
        put(source) {
            const hash = createHash('sha256');
            let sizeBytes = 0;
            async function* measured() {
                for await (const chunk of source instanceof Uint8Array ? [source] : source) {
                    hash.update(chunk);
                    sizeBytes += chunk.length;
                    yield chunk;
                }
            }
            return withSpooled(settings, measured(), async (file) => {
                const sha256 = hash.digest('hex');
                await beforePut?.(sha256);
                await objects.adopt(blobKey(sha256), file);
                return { sha256, sizeBytes };
            });
        },
        /** `range` is `{start, end}`, both included. Rejects with the code ENOENT if missing. */
        read,
        readAll: async (sha256) => Buffer.concat(await (await read(sha256)).toArray()),
        remove: (sha256) => objects.remove(blobKey(sha256)),
        async *list() {
            for await (const { key, sizeBytes } of objects.list('blobs')) {
                const sha256 = path.basename(key);
                if (/^[0-9a-f]{64}$/.test(sha256)) yield { sha256, sizeBytes };
            }
        },
        /** The pieces of unfinished uploads, by name. They are no part of a backup. */
        parts: {
            put: (name, chunks) =>
                withSpooled(settings, chunks, (file) => objects.adopt(partKey(name), file)),
            read: (name) => objects.read(partKey(name)),
            remove: (name) => objects.remove(partKey(name)),
            async *list() {
                for await (const { key } of objects.list('uploads')) yield path.basename(key);
            },
        },
        close: objects.close,
    };
}
