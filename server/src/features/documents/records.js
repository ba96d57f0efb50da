import { hasRole, TRASH_DAYS } from '../../../../domain/documents.js';
import { forbidden, notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { describeFiles } from '../files/records.js';
import { isLive, readGrantee, traceAccess } from './access.js';

export const TRASH_MS = TRASH_DAYS * 24 * 3_600_000;

export const selectItems = (db) => db.selectFrom('documents').selectAll('documents');

/** The folders above an item that the actor can see, from the top down. */
export const pathOf = ({ seenLine }) =>
    seenLine
        .slice(0, -1)
        .filter(({ kind }) => kind === 'folder')
        .map(({ id, name }) => ({ id, name }));

function placeOf({ line, seenLine, grants }) {
    const [type] = line[0].anchor.split(':');
    const holdsTop = grants.some(({ held, isFixed }) => held && isFixed);
    if (type === 'company') return seenLine[0] === line[1] ? 'company' : 'shared';
    if (!holdsTop) return 'shared';
    return type === 'group' ? 'groups' : 'mine';
}

function treeFields(row, access) {
    const owner = readGrantee(access.grants.find(({ role }) => role === 'owner').grantee);
    const place = placeOf(access);
    return {
        role: access.role,
        place,
        ownerId: owner.userId,
        conversationId: place === 'groups' ? owner.conversationId : null,
        isShared: access.grants.length > 1,
        sharedWithIds: access.grants
            .filter(({ itemId, isFixed }) => itemId === row.id && !isFixed)
            .map(({ grantee }) => readGrantee(grantee).userId)
            .filter(Boolean),
        ...(row.trashedAt && {
            trashedAt: row.trashedAt,
            trashedById: row.trashedById,
            expiresAt: new Date(Date.parse(row.trashedAt) + TRASH_MS).toISOString(),
        }),
    };
}

async function countItems(db, folderIds) {
    if (!folderIds.length) return new Map();
    const rows = await db
        .selectFrom('documents')
        .select(['parentId', (eb) => eb.fn.countAll().as('count')])
        .where(isAmong(db, 'parentId', folderIds))
        .where('trashedAt', 'is', null)
        .groupBy('parentId')
        .execute();
    return new Map(rows.map(({ parentId, count }) => [parentId, count]));
}

async function starredAmong(db, actor, ids) {
    const rows = await db
        .selectFrom('starredDocuments')
        .select('itemId')
        .where('userId', '=', actor.id)
        .where(isAmong(db, 'itemId', ids))
        .execute();
    return new Set(rows.map(({ itemId }) => itemId));
}

const toFolder = (row, itemCount = 0) => ({
    id: row.id,
    kind: 'folder',
    companyId: row.companyId,
    name: row.name,
    itemCount,
    revision: row.revision,
    isGroupFolder: Boolean(row.anchor),
    createdById: row.createdById,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
});

/** Rows of the tree as the API shows them to the actor, without those that they have no role on. */
export async function toRecords(db, actor, rows) {
    if (!rows.length) return [];
    const idsOf = (kind) => rows.filter((row) => row.kind === kind).map(({ id }) => id);
    const accessOf = await traceAccess(db, actor, rows);
    const files = await describeFiles(db, idsOf('file'));
    const counts = await countItems(db, idsOf('folder'));
    const starred = await starredAmong(db, actor, [...idsOf('file'), ...idsOf('folder')]);

    return rows.flatMap((row) => {
        const access = accessOf(row);
        if (!access.role || !(row.kind === 'folder' || files.has(row.id))) return [];
        const parentId = pathOf(access).at(-1)?.id ?? null;
        const record =
            row.kind === 'file'
                ? { ...files.get(row.id), folderId: parentId }
                : { ...toFolder(row, counts.get(row.id)), parentId };
        return { ...record, ...treeFields(row, access), starred: starred.has(row.id) };
    });
}

/** The files and folders among `ids` that the actor can see, in that order. */
export async function findDocuments(db, actor, ids) {
    if (!ids.length) return [];
    const rows = await selectItems(db)
        .where(isAmong(db, 'id', ids))
        .where(isLive())
        .execute();
    const live = new Map(rows.map((row) => [row.id, row]));
    const ordered = [...new Set(ids)].map((id) => live.get(id)).filter(Boolean);
    return toRecords(db, actor, ordered);
}

/** A row of the tree with how the actor reaches it, and no check. */
export async function traceItem(db, actor, id) {
    const row = await selectItems(db).where('id', '=', id).executeTakeFirst();
    if (!row) return undefined;
    const access = (await traceAccess(db, actor, [row]))(row);
    return { ...row, ...access, inTrash: access.line.some(({ trashedAt }) => trashedAt) };
}

function requireRole(item, role) {
    if (hasRole(item.role, role)) return item;
    const who = role === 'owner' ? 'its owner' : 'an editor';
    throw forbidden(`Only ${who} can do this with “${item.name}”`);
}

/** The same, refused unless the actor has this role. Only editors see what is in the trash. */
export async function requireItem(db, actor, kind, id, role = 'viewer', { orInTrash } = {}) {
    const item = await traceItem(db, actor, id);
    const isSeen = item?.inTrash ? orInTrash && hasRole(item.role, 'editor') : item?.role;
    if (!isSeen || item.kind !== kind) throw notFound(kind);
    return requireRole(item, role);
}

export async function requireDocument(db, actor, kind, id, role = 'viewer') {
    const [record] = await findDocuments(db, actor, [id]);
    if (record?.kind !== kind) throw notFound(kind);
    return requireRole(record, role);
}
