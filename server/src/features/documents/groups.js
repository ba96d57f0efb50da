import { toAdmins, toMembers } from './access.js';
import { announce, announceToPeople } from './announce.js';
import { handOverTop, hasActiveMember } from './handover.js';
import { writeName } from './move.js';
import { ensureAnchored, findAnchored, groupAnchor } from './places.js';
import { traceItem } from './records.js';
import { changeTree } from './tree.js';

const folderNameOf = ({ title }) => title?.replace(/\s+/g, ' ') || 'Group files';

async function traceFolder(tx, { id, companyId }) {
    const folderId = await findAnchored(tx, groupAnchor(id));
    return folderId && traceItem(tx, { id: '', companyId }, folderId);
}

export async function createGroupFolder(context, tx, group) {
    const folder = { anchor: groupAnchor(group.id), kind: 'folder', name: folderNameOf(group) };
    const id = await ensureAnchored(tx, { id: null, companyId: group.companyId }, folder, [
        { grantee: toAdmins(group.id), role: 'owner' },
        { grantee: toMembers(group.id), role: 'editor' },
    ]);
    await announce(context, tx, await traceFolder(tx, group));
    return id;
}

export const renameGroupFolder = (context, db, group) =>
    changeTree(db, group.companyId, async (tx) => {
        const folder = await traceFolder(tx, group);
        if (!folder) return;
        await writeName(context, tx, folder, folderNameOf(group));
        await announce(context, tx, folder);
    });

/** Access follows membership by itself. This tells devices, and finds the folder its last owner. */
export const followMembers = (context, db, { conversation, addedIds = [], removedIds = [] }) =>
    changeTree(db, conversation.companyId, async (tx) => {
        announceToPeople(context, tx, addedIds);
        announceToPeople(context, tx, removedIds, { access: true });
        const folder = await traceFolder(tx, conversation);
        if (!folder) return;

        if (!removedIds.length || (await hasActiveMember(tx, folder)))
            return announce(context, tx, folder);
        const heir = { id: removedIds.at(-1), companyId: conversation.companyId };
        await handOverTop(context, tx, heir, folder.id, heir, folder.name);
    });
