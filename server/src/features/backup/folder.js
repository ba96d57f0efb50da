import { existsSync, readdirSync } from 'node:fs';
import { openBlobStore } from '../../infra/blobs/open.js';
import { openDatabase } from '../../infra/database/open.js';

export function requireEmptyFolder(folder, label) {
    // A freshly formatted volume has this and nothing else.
    if (existsSync(folder) && readdirSync(folder).some((name) => name !== 'lost+found')) {
        throw new Error(`${label} must be empty, and ${folder} is not`);
    }
}

/** Runs `work({db, blobs, hooks})` on records in one folder and bytes in another, by default the same. */
export async function withFolder({ hooks, log }, { records, bytes = records }, work) {
    const db = await openDatabase({ DATA_DIR: records }, log);
    const blobs = await openBlobStore({ DATA_DIR: bytes });
    try {
        return await work({ db, blobs, hooks });
    } finally {
        await db.destroy();
        await blobs.close();
    }
}
