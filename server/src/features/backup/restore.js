import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { copyDatabase } from '../../infra/database/copy.js';
import { SQLITE_FILE } from '../../infra/database/open.js';
import { startProgress } from '../../infra/progress.js';
import { startNewEpoch } from '../sync/pull.js';
import { MANIFEST } from './backUp.js';
import { copyBlobs, hashesInUse } from './blobs.js';
import { holdsCompany } from './companies.js';
import { withFolder } from './folder.js';

// Bytes first: until the records follow, in one transaction, the installation is still empty.
async function takeOver(context, source) {
    if (await holdsCompany(context.db)) {
        throw new Error('the database at DATABASE_URL already holds a company');
    }
    if (!(await holdsCompany(source.db))) {
        throw new Error(`the ${SQLITE_FILE} to copy from holds no company`);
    }
    const hashes = await hashesInUse(source);
    const faults = await copyBlobs(source.blobs, context.blobs, hashes);
    await copyDatabase(source.db, context.db, startProgress);
    await context.hooks.run('database:copied', context.db);
    return { files: hashes.length, ...faults };
}

export function requireBackup(folder) {
    if (!existsSync(path.join(folder, MANIFEST))) {
        throw new Error(`${folder} is not a whole backup: it has no ${MANIFEST}`);
    }
}

export async function restore(context, folder) {
    // Opening a database migrates it, and a backup must stay as it was taken.
    const records = await mkdtemp(path.join(context.settings.DATA_DIR, 'restoring-'));
    try {
        await copyFile(path.join(folder, SQLITE_FILE), path.join(records, SQLITE_FILE));
        return await withFolder(context, { records, bytes: folder }, async (backup) => {
            await startNewEpoch(backup.db);
            return takeOver(context, backup);
        });
    } finally {
        await rm(records, { recursive: true, force: true });
    }
}

/** Copies the installation in DATA_DIR to PostgreSQL and S3, and leaves the folder as it is. */
export function moveOutOfFolder(context) {
    const { DATA_DIR, DATABASE_URL } = context.settings;
    if (!DATABASE_URL)
        throw new Error('set DATABASE_URL, and the S3 settings, to where it should go');
    if (!existsSync(path.join(DATA_DIR, SQLITE_FILE)))
        throw new Error(`${DATA_DIR} has no ${SQLITE_FILE}`);
    return withFolder(context, { records: DATA_DIR }, (source) => takeOver(context, source));
}
