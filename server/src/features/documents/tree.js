import { invalid } from '../../../../domain/errors.js';
import { MAX_FOLDER_DEPTH } from '../../../../domain/limits.js';
import { inChunks } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { addUsage } from '../files/quota.js';
import { foldersUnder } from './access.js';
import { nameColumns } from './names.js';

/**
 * Runs `work(tx)` as the only change to a company's tree, so that what it checks stays true: two
 * moves cannot make a circle, nor can a file land in a folder that is being trashed.
 */
export const changeTree = (db, companyId, work) =>
    inTransaction(db, async (tx) => {
        await addUsage(tx, companyId, 0);
        return work(tx);
    });

/** Inserts `{id, kind, parentId, name, …}` rows, each after its parent. `line` leads to the first. */
export async function insertItems(tx, { id: createdById, companyId }, line, items) {
    const lines = new Map([[line.at(-1)?.id, line.map(({ id }) => id)]]);
    const links = [];
    for (const { id, parentId } of items.filter(({ kind }) => kind !== 'file')) {
        lines.set(id, [...lines.get(parentId), id]);
        links.push(...lines.get(id).map((ancestorId) => ({ folderId: id, ancestorId })));
    }
    const rows = items.map(({ id, kind, parentId, name, anchor, importKey, content }) => ({
        ...nameColumns(name),
        id,
        companyId,
        kind,
        parentId,
        anchor,
        importKey,
        sizeBytes: content?.sizeBytes ?? 0,
        storedBytes: content?.sizeBytes ?? 0,
        createdById,
        createdAt: now(),
        updatedAt: now(),
    }));
    for (const chunk of inChunks(rows)) await tx.insertInto('documents').values(chunk).execute();
    for (const chunk of inChunks(links)) {
        await tx.insertInto('folderAncestors').values(chunk).execute();
    }
}

/** Gives `{grantee, role, isFixed?}` on an item, in place of what that grantee had there. */
export const putGrant = (tx, itemId, { grantee, role, isFixed = false }) =>
    tx
        .insertInto('grants')
        .values({ id: newId(), itemId, grantee, role, isFixed })
        .onConflict((conflict) =>
            conflict.columns(['itemId', 'grantee']).doUpdateSet({ role, isFixed }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();

/** Hangs an item, and all below it, under another folder. */
export async function reparent(tx, item, parent, name) {
    await tx
        .updateTable('documents')
        .set({ parentId: parent.id, anchor: null, ...nameColumns(name) })
        .where('id', '=', item.id)
        .execute();
    if (item.kind === 'file') return;

    const subtree = foldersUnder(tx, [item.id]);
    await tx
        .deleteFrom('folderAncestors')
        .where('folderId', 'in', subtree)
        .where('ancestorId', 'not in', subtree)
        .execute();
    const pairs = tx
        .selectFrom(['folderAncestors as below', 'folderAncestors as above'])
        .select(['below.folderId', 'above.ancestorId'])
        .where('below.ancestorId', '=', item.id)
        .where('above.folderId', '=', parent.id);
    await tx
        .insertInto('folderAncestors')
        .columns(['folderId', 'ancestorId'])
        .expression(pairs)
        .execute();
}

/** How many levels of folders an item is, itself included. */
export async function heightOf(db, item) {
    if (item.kind === 'file') return 0;
    const deepest = await db
        .selectFrom('folderAncestors')
        .select((eb) => eb.fn.countAll().as('depth'))
        .where('folderId', 'in', foldersUnder(db, [item.id]))
        .groupBy('folderId')
        .orderBy('depth', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
    return deepest.depth - item.line.length + 1;
}

export function requireDepth(parent, height) {
    const depth = parent.line.filter(({ kind }) => kind === 'folder').length;
    if (!height || depth + height <= MAX_FOLDER_DEPTH) return;
    throw invalid(`Folders can be nested at most ${MAX_FOLDER_DEPTH} deep`, 'parentId');
}
