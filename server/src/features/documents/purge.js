import { KEPT } from '../../../../domain/documents.js';
import { conflict } from '../../../../domain/errors.js';
import { inChunks, isAmong } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { now } from '../../infra/ids.js';
import { removeFiles } from '../files/store.js';
import { isInside } from './access.js';
import { announceTo } from './announce.js';
import { keptAmong, selectTrash } from './listings.js';
import { requireItem, selectItems, traceItem, TRASH_MS } from './records.js';
import { changeTree } from './tree.js';

const DEPENDENTS = [
    ['grants', 'itemId'],
    ['documentActivity', 'itemId'],
    ['starredDocuments', 'itemId'],
    ['recentDocuments', 'itemId'],
    ['folderAncestors', 'folderId'],
    ['documents', 'id'],
];

async function deleteRows(tx, ids) {
    for (const [table, column] of DEPENDENTS) {
        await tx
            .deleteFrom(table)
            .where(isAmong(tx, column, ids))
            .execute();
    }
}

/** Deletes a traced item for good, but for kept files and their folders. True if it all went. */
async function purge(context, tx, item) {
    const inside = await tx
        .selectFrom('documents')
        .select(['id', 'kind', 'parentId'])
        .where(isInside(tx, item.id))
        .execute();
    const rows = new Map([item, ...inside].map((row) => [row.id, row]));
    const idsOf = (kind) =>
        [...rows.values()].filter((row) => row.kind === kind).map(({ id }) => id);

    const spared = new Set();
    for (const fileIds of inChunks(idsOf('file'))) {
        for (const keptId of await keptAmong(context.hooks, tx, fileIds)) {
            for (let row = rows.get(keptId); row; row = rows.get(row.parentId)) spared.add(row.id);
        }
        const doomed = fileIds.filter((id) => !spared.has(id));
        await deleteRows(tx, doomed);
        await removeFiles(context, tx, item.companyId, doomed);
    }
    await deleteRows(
        tx,
        idsOf('folder').filter((id) => !spared.has(id)),
    );
    if (spared.size < rows.size) await announceTo(context, tx, item.companyId, item.grants);
    return !spared.size;
}

export const deleteForGood = (context, actor, kind, id) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const item = await requireItem(tx, actor, kind, id, 'owner', { orInTrash: true });
        if (!item.inTrash) throw conflict('Move it to the trash first');
        if (await purge(context, tx, item)) return { id };
        throw conflict('Documents that were signed are kept, and cannot be deleted for good', KEPT);
    });

/** Purges each row of a query in a transaction of its own, if the query still has it by then. */
async function purgeEach(context, selectDue, actor) {
    let removed = 0;
    let page = {};
    do {
        const paging = { limit: 200, cursor: page.nextCursor };
        page = await selectPage(selectDue(context.db), paging, ['companyId', 'trashedAt', 'id']);
        for (const { id, companyId, trashedById } of page.items) {
            const isGone = await changeTree(context.db, companyId, async (tx) => {
                if (!(await selectDue(tx).where('id', '=', id).executeTakeFirst())) return false;
                const item = await traceItem(tx, actor ?? { id: trashedById, companyId }, id);
                return purge(context, tx, item);
            });
            if (isGone) removed += 1;
        }
    } while (page.nextCursor);
    return { removed };
}

export const emptyTrash = (context, actor) =>
    purgeEach(context, (db) => selectTrash(db, actor, 'owner'), actor);

export const expireTrash = (context) =>
    purgeEach(context, (db) => selectItems(db).where('trashedAt', '<', now(-TRASH_MS)));
