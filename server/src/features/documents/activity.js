import { hasRole } from '../../../../domain/documents.js';
import { inChunks } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { announceTo } from './announce.js';
import { requireItem, traceItem } from './records.js';

const REPEAT_MS = 10 * 60_000;
const SHOWN_TO_VIEWERS = ['added', 'versionAdded', 'versionRestored', 'confirmed'];

/** Each entry is `{itemId, version?, details?}`. */
export async function logActivities(tx, actor, action, entries) {
    const rows = entries.map(({ itemId, version = null, details = {} }) => ({
        id: newId(),
        itemId,
        actorId: actor.id,
        action,
        version,
        details: JSON.stringify(details),
        at: now(),
    }));
    for (const chunk of inChunks(rows)) {
        await tx.insertInto('documentActivity').values(chunk).execute();
    }
}

export const logActivity = (tx, actor, action, itemId, more) =>
    logActivities(tx, actor, action, [{ itemId, ...more }]);

export const markRecent = (tx, actor, itemId) =>
    tx
        .insertInto('recentDocuments')
        .values({ userId: actor.id, itemId, at: now() })
        .onConflict((clash) => clash.columns(['itemId', 'userId']).doUpdateSet({ at: now() }))
        .execute();

const selectEntries = (db, itemId) =>
    db
        .selectFrom('documentActivity')
        .select(['id', 'actorId', 'action', 'version', 'details', 'at'])
        .where('itemId', '=', itemId);

/** Notes that a file was 'opened' or 'downloaded'. A viewer's many ranges make one entry. */
export async function logReading(db, actor, { id, version }, action) {
    const repeated = await selectEntries(db, id)
        .where((eb) => eb.and({ action, actorId: actor.id, version }))
        .where('at', '>', now(-REPEAT_MS))
        .limit(1)
        .executeTakeFirst();
    if (repeated && action !== 'opened') return;
    await inTransaction(db, async (tx) => {
        if (!repeated) await logActivity(tx, actor, action, id, { version });
        if (action === 'opened') await markRecent(tx, actor, id);
    });
}

export async function listActivity({ db }, actor, kind, id, paging) {
    const { role } = await requireItem(db, actor, kind, id);
    const entries = selectEntries(db, id).$if(!hasRole(role, 'editor'), (query) =>
        query.where((eb) => eb('action', 'in', SHOWN_TO_VIEWERS).or('actorId', '=', actor.id)),
    );
    return selectPage(entries, paging, ['id'], 'desc');
}

const selectConfirmations = (db, fileId) =>
    db
        .selectFrom('documentActivity')
        .select(['id', 'actorId as userId', 'version', 'at'])
        .where((eb) => eb.and({ itemId: fileId, action: 'confirmed' }));

/** Kept with the document, so that it outlives the message that asked for it. */
export async function logConfirmation(context, tx, actor, { id, version }) {
    const item = await traceItem(tx, actor, id);
    const earlier = await selectConfirmations(tx, id)
        .where((eb) => eb.and({ actorId: actor.id, version }))
        .executeTakeFirst();
    if (!item?.role || earlier) return;
    await logActivity(tx, actor, 'confirmed', id, { version });
    await announceTo(context, tx, actor.companyId, item.grants);
}

export async function listConfirmations({ db }, actor, id, paging) {
    await requireItem(db, actor, 'file', id);
    return selectPage(selectConfirmations(db, id), paging, ['id'], 'desc');
}
