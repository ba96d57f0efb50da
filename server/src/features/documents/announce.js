import { isAmong } from '../../infra/database/dialect.js';
import { noteChange } from '../sync/changes.js';
import { syncNotedChanges } from '../sync/noted.js';
import { expandGrants, isInside } from './access.js';

// A device holds only the listings that it opened and the files that it keeps, so it is told no
// more than that something changed, and whether that may have taken anything away.
const KIND = 'documents';
const CONTENT = 'content';
const ACCESS = 'access';

export const announceToPeople = (context, tx, userIds, { access } = {}) =>
    noteChange(context, tx, KIND, access ? ACCESS : CONTENT, { userIds });

export async function announceTo(context, tx, companyId, grants, { access } = {}) {
    const { people, everyone } = await expandGrants(tx, grants);
    const audience = everyone ? { companyId } : { userIds: [...people.keys()] };
    noteChange(context, tx, KIND, access ? ACCESS : CONTENT, audience);
}

const grantsInside = (tx, folderId) =>
    tx
        .selectFrom('grants')
        .innerJoin('documents', 'documents.id', 'grants.itemId')
        .select(['grantee', 'role'])
        .distinct()
        .where(isInside(tx, folderId))
        .execute();

/** Tells all who see a traced item that it changed, and raises the revision of its folders. */
export async function announce(context, tx, item, { access } = {}) {
    const folderIds = item.line.filter(({ kind }) => kind === 'folder').map(({ id }) => id);
    await tx
        .updateTable('documents')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where(isAmong(tx, 'id', folderIds))
        .execute();
    const inside = access && item.kind !== 'file' ? await grantsInside(tx, item.id) : [];
    await announceTo(context, tx, item.companyId, [...item.grants, ...inside], { access });
}

export const addDocumentsSync = (context) =>
    syncNotedChanges(context, KIND, (_actor, ids) => ({
        changed: !ids || ids.length > 0,
        accessChanged: !ids || ids.includes(ACCESS),
    }));
