import { z } from 'zod';
import { isAmong } from '../../infra/database/dialect.js';
import { noteChange } from '../sync/changes.js';
import { addSyncSource } from '../sync/pull.js';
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

async function changesSince(db, streams, from) {
    const since = (eb, name) => eb('stream', '=', streams[name].id).and('seq', '>', from[name]);
    const rows = await db
        .selectFrom('changes')
        .select('recordId')
        .where('kind', '=', KIND)
        .where((eb) => eb.or([since(eb, 'user'), since(eb, 'company')]))
        .execute();
    return rows.map(({ recordId }) => recordId);
}

export function addDocumentsSync(context) {
    const position = z.object({ user: z.int().min(0), company: z.int().min(0) });

    addSyncSource(context, KIND, position, async (_actor, from, streams) => {
        const at = { user: streams.user.head, company: streams.company.head };
        if (from?.user === at.user && from.company === at.company) return null;

        const canCatchUp = from && from.user <= at.user && from.company <= at.company;
        const changes = canCatchUp ? await changesSince(context.db, streams, from) : [ACCESS];
        return { at, changed: changes.length > 0, accessChanged: changes.includes(ACCESS) };
    });
}
