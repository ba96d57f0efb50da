import { inChunks, isAmong, locked } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { addUsage, requireWithinQuota } from './quota.js';

const contentColumns = ({ sha256, sizeBytes, mime }) => ({ sha256, sizeBytes, mime });

async function recordVersions(context, tx, actor, rows, { restoredFrom, pastQuota } = {}) {
    const bytes = rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const total = await addUsage(tx, actor.companyId, bytes);
    if (bytes && !pastQuota) requireWithinQuota(context.settings, total);

    const versions = rows.map((row) => ({
        ...contentColumns(row),
        fileId: row.id,
        version: row.version,
        createdById: actor.id,
        createdAt: row.updatedAt,
        restoredFrom,
    }));
    for (const chunk of inChunks(versions)) {
        await tx.insertInto('fileVersions').values(chunk).execute();
    }
    for (const row of rows) await context.hooks.run('file:versionAdded', tx, row);
}

/** Records files whose bytes are already stored. Each is `{id, purpose, name, content}`. */
export async function insertFiles(context, tx, actor, files, options) {
    const rows = files.map(({ id, purpose, name, content }) => ({
        ...contentColumns(content),
        id,
        companyId: actor.companyId,
        purpose,
        name,
        version: 1,
        processing: 'pending',
        createdById: actor.id,
        createdAt: now(),
        updatedAt: now(),
    }));
    for (const chunk of inChunks(rows)) await tx.insertInto('files').values(chunk).execute();
    await recordVersions(context, tx, actor, rows, options);
}

/** A file outside the document tree. Returns its id. */
export async function insertFile(context, tx, actor, file, options) {
    const id = newId();
    await insertFiles(context, tx, actor, [{ ...file, id }], options);
    return id;
}

/** Makes `content` the file's next version, and returns its row. */
export async function insertVersion(context, tx, actor, fileId, content, options) {
    const row = await tx
        .updateTable('files')
        .set((eb) => ({
            ...contentColumns(content),
            version: eb('version', '+', 1),
            processing: 'pending',
            updatedAt: now(),
        }))
        .where('id', '=', fileId)
        .returningAll()
        .executeTakeFirstOrThrow();
    await recordVersions(context, tx, actor, [row], options);
    return row;
}

export async function renameFile({ hooks }, tx, { id, companyId }, name) {
    await tx.updateTable('files').set({ name }).where('id', '=', id).execute();
    await hooks.run('file:renamed', tx, { id, companyId, name });
}

/** Says how reading a version went. It has no effect once a newer version exists. */
export const setProcessing = ({ hooks }, db, fileId, version, processing) =>
    inTransaction(db, async (tx) => {
        const row = await tx
            .updateTable('files')
            .set({ processing })
            .where((eb) => eb.and({ id: fileId, version }))
            .returningAll()
            .executeTakeFirst();
        if (row) await hooks.run('file:processed', tx, row);
    });

/** Whatever adds rows that name a file holds this lock. Gives those of the files that still exist. */
export const lockFiles = (tx, ids) =>
    locked(
        tx,
        tx
            .selectFrom('files')
            .select('id')
            .where(isAmong(tx, 'id', ids))
            .orderBy('id'),
    ).execute();

/** Deletes one company's files for good. The sweep takes their bytes if nothing else has them. */
export async function removeFiles({ hooks }, tx, companyId, ids) {
    if (!ids.length) return;
    await lockFiles(tx, ids);
    await hooks.run('files:removing', tx, ids);
    const versions = await tx
        .deleteFrom('fileVersions')
        .where(isAmong(tx, 'fileId', ids))
        .returning('sizeBytes')
        .execute();
    await tx
        .deleteFrom('files')
        .where(isAmong(tx, 'id', ids))
        .execute();
    const freed = versions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    await addUsage(tx, companyId, -freed);
}
