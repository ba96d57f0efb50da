import { sql } from 'kysely';
import { isPostgres } from '../infra/database/dialect.js';
import { newId, now } from '../infra/ids.js';

/** A document's `storedBytes` counts all its versions, so that totals are read from one index. */
async function addStorageTotals(db, { defaultTo, index }) {
    await db.schema
        .alterTable('documents')
        .addColumn('storedBytes', 'bigint', defaultTo(0))
        .execute();
    await sql`update "documents" set "storedBytes" = (
        select coalesce(sum("sizeBytes"), 0) from "fileVersions" where "fileId" = "documents"."id"
    ) where "kind" = 'file'`.execute(db);
    await index('documents', ['parentId', 'inTrash', 'storedBytes']);

    await db.schema.dropIndex('files_companyId_purpose').execute();
    await index('files', ['companyId', 'purpose', 'sizeBytes']);
}

/** Files are now also indexed by their folder. */
async function reindexFiles(db) {
    if (!(await db.selectFrom('searchIndexFiles').select('id').limit(1).executeTakeFirst())) return;
    const payload = JSON.stringify({ source: 'files', afterId: '' });
    await db
        .insertInto('jobs')
        .values({ id: newId(), kind: 'rebuild-search-index', payload, runAt: now() })
        .execute();
}

export async function up(db, kit) {
    const { index } = kit;
    await addStorageTotals(db, kit);
    await reindexFiles(db);

    await db.schema.dropIndex('requestSteps_approverId').execute();
    await index('requestSteps', ['approverId', 'requestId']);

    // So that mentions are counted without reading messages. PostgreSQL limits an index row's size.
    if (isPostgres(db)) return;
    await db.schema.dropIndex('messages_conversationId_seq_senderId').execute();
    await index('messages', ['conversationId', 'seq', 'senderId', 'mentions'], (partial) =>
        partial.where('mentions', 'is not', null),
    );
}
