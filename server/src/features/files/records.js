import { isAmong } from '../../infra/database/dialect.js';

export const toFile = ({ attachedAt, ...row }) => ({
    ...row,
    kind: 'file',
    storageKey: row.sha256,
    ownerId: row.createdById,
    folderId: null,
    sharedWithIds: [],
});

export const selectFiles = (db, ids) =>
    db
        .selectFrom('files')
        .selectAll()
        .where(isAmong(db, 'id', ids));

/** Files by id with no access check: for the attachments of something that the caller may see. */
export async function describeFiles(db, ids) {
    const rows = ids.length ? await selectFiles(db, ids).execute() : [];
    return new Map(rows.map((row) => [row.id, toFile(row)]));
}

/** The file as it was at a version, or undefined if it never had that one. */
export async function asOfVersion(db, file, version) {
    if (version === file.version) return file;
    const row = await db
        .selectFrom('fileVersions')
        .select(['version', 'sha256', 'sizeBytes', 'mime', 'createdAt as updatedAt'])
        .where((eb) => eb.and({ fileId: file.id, version }))
        .executeTakeFirst();
    return row && { ...file, ...row, storageKey: row.sha256 };
}
