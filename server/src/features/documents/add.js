import { newId, now } from '../../infra/ids.js';
import { insertFiles } from '../files/store.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { logActivities, markRecent } from './activity.js';
import { announce } from './announce.js';
import { settleName } from './names.js';
import { companyFolderGrants, isCompanyTop, requireDestination } from './places.js';
import { requireDocument, traceItem } from './records.js';
import { changeTree, insertItems, putGrant, requireDepth } from './tree.js';

export const touchFolder = (tx, id) =>
    tx.updateTable('documents').set({ updatedAt: now() }).where('id', '=', id).execute();

/**
 * Puts a new `{kind, name, content?}` in a traced folder and returns its id. `below` is what a
 * copied folder holds, parents first.
 */
export async function placeItem(context, tx, actor, parent, item, options = {}) {
    const { onClash, below = [], pastQuota } = options;
    const name = await settleName(tx, parent.id, item, onClash);
    const top = { ...item, id: item.id ?? newId(), parentId: parent.id, name };
    const items = [top, ...below];
    const files = items
        .filter(({ kind }) => kind === 'file')
        .map((file) => ({ ...file, purpose: 'document' }));

    await insertItems(tx, actor, parent.line, items);
    if (files.length) await insertFiles(context, tx, actor, files, { pastQuota });
    const grants = isCompanyTop(parent) ? companyFolderGrants(actor) : [];
    for (const grant of grants) await putGrant(tx, top.id, grant);

    const entries = items.map(({ id, content }) => ({ itemId: id, version: content && 1 }));
    await logActivities(tx, actor, 'added', entries);
    await touchFolder(tx, parent.id);
    await announce(context, tx, { ...parent, grants: [...parent.grants, ...grants] });
    return top.id;
}

/** Files stored `content` in a folder that the actor can edit, and returns the file's id. */
export const addDocument = (context, db, actor, { name, content, folderId, onClash }) =>
    changeTree(db, actor.companyId, async (tx) => {
        const parent = await requireDestination(tx, actor, folderId, 'file');
        const file = { kind: 'file', name, content };
        const id = await placeItem(context, tx, actor, parent, file, { onClash });
        await markRecent(tx, actor, id);
        return id;
    });

/**
 * Files what the server made of a document next to it, under a free name. Neither the actor's
 * access nor the quota can stop it. If that folder is in the trash, it goes in the nearest above.
 */
export const addDocumentBeside = (context, db, actor, originalId, { name, content }) =>
    changeTree(db, actor.companyId, async (tx) => {
        const folders = (await traceItem(tx, actor, originalId)).line.slice(0, -1);
        const firstTrashed = folders.findIndex(({ trashedAt }) => trashedAt);
        const nearest = firstTrashed < 0 ? folders.at(-1) : folders[firstTrashed - 1];
        const parent = await traceItem(tx, actor, nearest.id);
        const options = { onClash: 'keepBoth', pastQuota: true };
        return placeItem(context, tx, actor, parent, { kind: 'file', name, content }, options);
    });

export async function createFolder(context, actor, body) {
    const { name, parentId, onClash } = body;
    const id = await writeOnce(context.db, actor, body, (db) =>
        changeTree(db, actor.companyId, async (tx) => {
            const parent = await requireDestination(tx, actor, parentId, 'folder');
            requireDepth(parent, 1);
            return placeItem(context, tx, actor, parent, { kind: 'folder', name }, { onClash });
        }),
    );
    return requireDocument(context.db, actor, 'folder', id);
}
