import { hasRole, STALE_VERSION } from '../../../../domain/documents.js';
import { conflict } from '../../../../domain/errors.js';
import { inChunks } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { announceTo } from './announce.js';
import { requireDocument, requireItem } from './records.js';
import { changeTree } from './tree.js';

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

/** Records, once, that the actor confirms the version that they read, if it is still current. */
export const confirmVersion = (context, actor, id, version, db = context.db) =>
    changeTree(db, actor.companyId, async (tx) => {
        const file = await requireDocument(tx, actor, 'file', id);
        const own = selectConfirmations(tx, id).where((eb) =>
            eb.and({ actorId: actor.id, version }),
        );
        const earlier = await own.executeTakeFirst();
        if (earlier) return earlier;
        if (version !== file.version) {
            throw conflict('This is not the newest version. Read that first.', STALE_VERSION);
        }
        await logActivity(tx, actor, 'confirmed', id, { version });
        const { grants } = await requireItem(tx, actor, 'file', id);
        await announceTo(context, tx, actor.companyId, grants);
        return own.executeTakeFirstOrThrow();
    });

export async function listConfirmations({ db }, actor, id, paging) {
    await requireItem(db, actor, 'file', id);
    return selectPage(selectConfirmations(db, id), paging, ['id'], 'desc');
}
