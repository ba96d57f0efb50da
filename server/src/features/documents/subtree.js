import { tooLarge } from '../../../../domain/errors.js';
import { isInside, isLive } from './access.js';

/** What a folder holds outside the trash, each after its parent, with a file's current content. */
export async function readSubtree(db, folderId, { max, action }) {
    const rows = await db
        .selectFrom('documents')
        .leftJoin('files', 'files.id', 'documents.id')
        .select(['documents.id', 'kind', 'parentId', 'documents.name', 'documents.updatedAt'])
        .select(['sha256', 'files.sizeBytes', 'mime', 'version'])
        .where(isInside(db, folderId))
        .where(isLive())
        .limit(max + 1)
        .execute();
    if (rows.length > max) {
        const limit = max.toLocaleString('en-US');
        throw tooLarge(`A folder of more than ${limit} items cannot be ${action} in one go`);
    }
    const children = new Map(rows.map(({ parentId }) => [parentId, []]));
    for (const row of rows) children.get(row.parentId).push(row);
    const below = (id, depth) =>
        (children.get(id) ?? []).flatMap((row) => [{ ...row, depth }, ...below(row.id, depth + 1)]);
    return below(folderId, 1);
}
