import { COMPANY_TOP } from '../../../../domain/documents.js';
import { isAmong } from '../../infra/database/dialect.js';
import { foreignCursor, selectPage } from '../../infra/database/paging.js';
import {
    grantedItems,
    isGranted,
    isInGrantedFolder,
    isInside,
    isLive,
    isReadable,
} from './access.js';
import { companyAnchor, findAnchored, homeAnchor } from './places.js';
import { requireItem, selectItems, toRecords } from './records.js';

const SORT_COLUMNS = { name: 'sortKey', updatedAt: 'updatedAt', size: 'sizeBytes' };

const childrenOf = (db, parentId = '') => selectItems(db).where('parentId', '=', parentId);
const among = (db, ids) => selectItems(db).where('documents.id', 'in', ids);
const fixedItems = (db, actor) => grantedItems(db, actor).where('isFixed', '=', true);

const PLACES = {
    mine: async (db, actor) => childrenOf(db, await findAnchored(db, homeAnchor(actor.id))),
    company: async (db, actor) =>
        childrenOf(db, await findAnchored(db, companyAnchor(actor.companyId))).where(
            isReadable(db, actor),
        ),
    groups: (db, actor) => among(db, fixedItems(db, actor)).where('anchor', 'is not', null),
    // What was shared with the actor and is reached through no other place or shared folder.
    async shared(db, actor) {
        const companyTop = await findAnchored(db, companyAnchor(actor.companyId));
        // As a list, since PostgreSQL would read every document to join them with a subquery.
        const shares = await grantedItems(db, actor).except(fixedItems(db, actor)).execute();
        return selectItems(db)
            .where(
                isAmong(
                    db,
                    'documents.id',
                    shares.map(({ itemId }) => itemId),
                ),
            )
            .where((eb) => eb.not(isInGrantedFolder(db, actor)))
            .where('parentId', 'is distinct from', companyTop ?? '')
            .where(isLive());
    },
    starred(db, actor) {
        const stars = db.selectFrom('starredDocuments').select('itemId');
        return among(db, stars.where('userId', '=', actor.id)).where(isReadable(db, actor));
    },
};

async function selectPlace(db, actor, { place, folderId }) {
    if (!folderId) return PLACES[place](db, actor);
    if (folderId === COMPANY_TOP) return PLACES.company(db, actor);
    await requireItem(db, actor, 'folder', folderId);
    return childrenOf(db, folderId);
}

/** Folders, then files. A cursor names the kind that it is in, then the position among those. */
async function pageByKind(items, { kind, sort, direction, limit, cursor }) {
    const kinds = kind ? [kind] : ['folder', 'file'];
    const [startKind, position] = cursor ? cursor.split('.') : kinds;
    if (!kinds.includes(startKind)) throw foreignCursor();

    const rows = [];
    for (const current of kinds.slice(kinds.indexOf(startKind))) {
        const ofKind = items.where('kind', '=', current).where('inTrash', '=', false);
        if (rows.length === limit) {
            const next = await ofKind.limit(1).executeTakeFirst();
            return { items: rows, nextCursor: next ? `${current}.` : null };
        }
        // Folders have no size, so they keep the order of their names.
        const byName = current === 'folder' && sort === 'size';
        const page = await selectPage(
            ofKind,
            { limit: limit - rows.length, cursor: cursor && current === startKind && position },
            [SORT_COLUMNS[byName ? 'name' : sort], 'id'],
            byName ? 'asc' : direction,
        );
        rows.push(...page.items);
        if (page.nextCursor) return { items: rows, nextCursor: `${current}.${page.nextCursor}` };
    }
    return { items: rows, nextCursor: null };
}

export const selectTrash = (db, actor, role) =>
    selectItems(db)
        .where('companyId', '=', actor.companyId)
        .where('trashedAt', 'is not', null)
        .where(isGranted(db, actor, role));

async function pageOf(db, actor, query) {
    const { place, folderId, kind } = query;
    const ofKind = (items) => (kind ? items.where('kind', '=', kind) : items);
    if (!folderId && place === 'trash') {
        const trash = ofKind(selectTrash(db, actor, 'editor'));
        return selectPage(trash, query, ['trashedAt', 'id'], 'desc');
    }
    if (!folderId && place === 'recent') {
        const recent = ofKind(selectItems(db))
            .innerJoin('recentDocuments', 'itemId', 'documents.id')
            .select(['at', 'itemId'])
            .where('userId', '=', actor.id)
            .where(isReadable(db, actor));
        return selectPage(recent, query, ['at', 'itemId'], 'desc');
    }
    return pageByKind(await selectPlace(db, actor, query), query);
}

export async function listDocuments({ db, hooks }, actor, query) {
    const page = await pageOf(db, actor, query);
    const items = await toRecords(db, actor, page.items);
    const trashed = items.filter(({ trashedAt }) => trashedAt).map(({ id }) => id);
    const kept = trashed.length ? await keptAmong(hooks, db, trashed) : new Set();
    for (const item of items) if (kept.has(item.id)) item.expiresAt = null;
    return { ...page, items };
}

/** The files that may never be deleted for good, such as signed ones. */
export async function keptAmong(hooks, db, fileIds) {
    const answers = await hooks.run('documents:kept', db, fileIds);
    return new Set(answers.flatMap((answer) => [...answer]));
}

export async function listFilesInside({ db }, actor, folderId, paging) {
    await requireItem(db, actor, 'folder', folderId);
    const files = selectItems(db)
        .where(isInside(db, folderId))
        .where('kind', '=', 'file')
        .where('inTrash', '=', false)
        .where(isLive());
    const page = await selectPage(files, paging, ['parentId', 'sortKey', 'id']);
    return { ...page, items: await toRecords(db, actor, page.items) };
}
