import { freeDiskBytes, quotaBytes, usedBytes } from '../files/quota.js';
import { foldersUnder, isLive, readGrantee, toPerson } from './access.js';

const sumBytes = (eb) => eb.fn.sum('fileVersions.sizeBytes').as('bytes');

async function ownTotals(db, actor) {
    const owned = db
        .selectFrom('grants')
        .select('itemId')
        .where((eb) => eb.and({ grantee: toPerson(actor.id), role: 'owner' }));
    const rows = await db
        .selectFrom('documents')
        .innerJoin('fileVersions', 'fileId', 'documents.id')
        .select([isLive().as('isLive'), sumBytes])
        .where('parentId', 'in', foldersUnder(db, owned))
        .groupBy('isLive')
        .execute();
    const total = (some) => some.reduce((sum, { bytes }) => sum + bytes, 0);
    return { ownBytes: total(rows), trashBytes: total(rows.filter((row) => !row.isLive)) };
}

async function companyTotals({ db, settings }, companyId) {
    const purposes = await db
        .selectFrom('files')
        .innerJoin('fileVersions', 'fileId', 'files.id')
        .select(['purpose', sumBytes])
        .where('companyId', '=', companyId)
        .groupBy('purpose')
        .execute();
    const owners = await db
        .selectFrom('grants')
        .innerJoin('folderAncestors', 'ancestorId', 'grants.itemId')
        .innerJoin('documents', 'documents.parentId', 'folderId')
        .innerJoin('fileVersions', 'fileId', 'documents.id')
        .select(['grantee', sumBytes])
        .where((eb) => eb.and({ role: 'owner', 'documents.companyId': companyId }))
        .groupBy('grantee')
        .orderBy('bytes', 'desc')
        .execute();
    return {
        usedBytes: await usedBytes(db, companyId),
        quotaBytes: quotaBytes(settings),
        freeDiskBytes: settings.S3_BUCKET ? null : await freeDiskBytes(settings),
        byPurpose: Object.fromEntries(purposes.map(({ purpose, bytes }) => [purpose, bytes])),
        byPerson: owners
            .map(({ grantee, bytes }) => ({ userId: readGrantee(grantee).userId, bytes }))
            .filter(({ userId }) => userId),
    };
}

/** Totals only: an admin learns how much people keep, and never what. */
export const describeStorage = async (context, actor) => ({
    ...(await ownTotals(context.db, actor)),
    ...(actor.role === 'admin' && (await companyTotals(context, actor.companyId))),
});
