import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { copyDatabase } from '../../infra/database/copy.js';
import { now } from '../../infra/ids.js';
import { startProgress } from '../../infra/progress.js';
import { copyBlobs, hashesInUse } from './blobs.js';
import { requireInstallation } from './companies.js';
import { requireEmptyFolder, withFolder } from './folder.js';

/** Written last, so that a backup that was cut short is never taken for a whole one. */
export const MANIFEST = 'backup.json';

/** A backup is laid out like a data folder, wherever the installation keeps its records and bytes. */
export async function backUp(context, folder) {
    await requireInstallation(context);
    requireEmptyFolder(folder, 'the backup folder');
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const takenAt = now();

    const report = await withFolder(context, { records: folder }, async (backup) => {
        await copyDatabase(context.db, backup.db, startProgress);
        const hashes = await hashesInUse(backup);
        return { files: hashes.length, ...(await copyBlobs(context.blobs, backup.blobs, hashes)) };
    });
    await writeFile(path.join(folder, MANIFEST), JSON.stringify({ takenAt, ...report }), {
        flush: true,
    });
    return report;
}
