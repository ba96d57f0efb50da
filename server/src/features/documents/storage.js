import { sql } from 'kysely';
import { freeDiskBytes, quotaBytes, usedBytes } from '../files/quota.js';
import { readGrantee, toPerson } from './access.js';

const total = (rows) => rows.reduce((sum, { bytes }) => sum + bytes, 0);

/** Each owner's grant joined to the folders below it, so that their files are summed from an index. */
const selectOwnedFolders = (db) =>
    db
        .selectFrom('grants')
        .innerJoin('folderAncestors', 'ancestorId', 'grants.itemId')
        .innerJoin('documents as folder', 'folder.id', 'folderId')
        .where('role', '=', 'owner');

const filesInFolder = (eb) =>
    eb
        .selectFrom('documents')
        .select(({ fn }) => fn.sum('documents.storedBytes').as('bytes'))
        .whereRef('documents.parentId', '=', 'folder.id');

const sumOf = (eb, bytes) => eb.fn.coalesce(eb.fn.sum(bytes), eb.lit(0));

function ownTotals(db, actor) {
    const trashed = (eb) =>
        filesInFolder(eb).where(sql`("folder"."inTrash" or "documents"."inTrash")`);
    return selectOwnedFolders(db)
        .select((eb) => [
            sumOf(eb, filesInFolder(eb)).as('ownBytes'),
            sumOf(eb, trashed(eb)).as('trashBytes'),
        ])
        .where('grantee', '=', toPerson(actor.id))
        .executeTakeFirst();
}

async function companyTotals({ db, settings }, companyId) {
    const owners = await selectOwnedFolders(db)
        .select((eb) => ['grantee', sumOf(eb, filesInFolder(eb)).as('bytes')])
        .where('folder.companyId', '=', companyId)
        .groupBy('grantee')
        .orderBy('bytes', 'desc')
        .execute();
    // Only documents have more than one version.
    const others = await db
        .selectFrom('files')
        .select((eb) => ['purpose', sumOf(eb, 'sizeBytes').as('bytes')])
        .where('companyId', '=', companyId)
        .where('purpose', '!=', 'document')
        .groupBy('purpose')
        .execute();
    const purposes = [{ purpose: 'document', bytes: total(owners) }, ...others];
    return {
        usedBytes: await usedBytes(db, companyId),
        quotaBytes: quotaBytes(settings),
        freeDiskBytes: settings.S3_BUCKET ? null : await freeDiskBytes(settings),
        byPurpose: Object.fromEntries(
            purposes.filter(({ bytes }) => bytes).map(({ purpose, bytes }) => [purpose, bytes]),
        ),
        byPerson: owners
            .map(({ grantee, bytes }) => ({ userId: readGrantee(grantee).userId, bytes }))
            .filter(({ userId, bytes }) => userId && bytes),
    };
}

/** Totals only: an admin learns how much people keep, and never what. */
export const describeStorage = async (context, actor) => ({
    ...(await ownTotals(context.db, actor)),
    ...(actor.role === 'admin' && (await companyTotals(context, actor.companyId))),
});
