import { hasRole } from '../../../../domain/documents.js';
import { forbidden } from '../../../../domain/errors.js';
import { now } from '../../infra/ids.js';
import { foldersUnder } from './access.js';
import { logActivity } from './activity.js';
import { announce } from './announce.js';
import { requireUnanchored, writeName } from './move.js';
import { settleName } from './names.js';
import { requireDocument, requireItem, traceItem } from './records.js';
import { changeTree } from './tree.js';

// `trashedAt` marks what someone put in the trash. `inTrash` is set on that and on each folder
// below it. Files follow their folder, so trashing 100,000 of them writes none of their rows.

const markFolders = (tx, topId, inTrash) =>
    tx
        .updateTable('documents')
        .set({ inTrash })
        .where('id', 'in', foldersUnder(tx, [topId]));

/** What was trashed on its own, before its folder, stays in the trash. */
function revealFolders(tx, topId) {
    const stillTrashed = tx
        .selectFrom('documents')
        .select('id')
        .where('id', 'in', foldersUnder(tx, [topId]))
        .where('trashedAt', 'is not', null);
    return markFolders(tx, topId, false)
        .where('id', 'not in', foldersUnder(tx, stillTrashed))
        .execute();
}

export const trashItem = (context, actor, kind, id) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const item = await requireItem(tx, actor, kind, id, 'editor', { orInTrash: true });
        requireUnanchored(item);
        if (item.inTrash) return { id };

        await tx
            .updateTable('documents')
            .set({ inTrash: true, trashedAt: now(), trashedById: actor.id })
            .where('id', '=', id)
            .execute();
        if (kind === 'folder') await markFolders(tx, id, true).execute();
        await logActivity(tx, actor, 'trashed', id);
        await announce(context, tx, item, { access: true });
        return { id };
    });

async function bringBack(context, tx, actor, id) {
    const item = await traceItem(tx, actor, id);
    if (!hasRole(item.role, 'editor')) {
        throw forbidden('Its folder is in the trash too. Ask the owner to restore that.');
    }
    const name = await settleName(tx, item.parentId, item, 'keepBoth');
    if (name !== item.name) await writeName(context, tx, item, name);
    await tx
        .updateTable('documents')
        .set({ inTrash: false, trashedAt: null, trashedById: null })
        .where('id', '=', id)
        .execute();
    if (item.kind === 'folder') await revealFolders(tx, id);
    await logActivity(tx, actor, 'restored', id);
    await announce(context, tx, item, { access: true });
}

/** Always into the folder that it was in, which comes back with it, so its audience is the same. */
export const restoreItem = (context, actor, kind, id) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const { line } = await requireItem(tx, actor, kind, id, 'editor', { orInTrash: true });
        for (const node of line.filter(({ trashedAt }) => trashedAt)) {
            await bringBack(context, tx, actor, node.id);
        }
        return requireDocument(tx, actor, kind, id);
    });
