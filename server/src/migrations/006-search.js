import { sql } from 'kysely';
import { isPostgres } from '../infra/database/dialect.js';

/** Keys rise as items are added, so the order of keys is the order of age. */
async function createIndex(db, { text }, table) {
    const entries = db.schema
        .createTable(table)
        .addColumn('key', isPostgres(db) ? 'bigserial' : 'integer', (column) => column.primaryKey())
        .addColumn('id', text, (column) => column.notNull().unique());
    if (isPostgres(db)) {
        await entries.addColumn('words', sql`tsvector`).execute();
        const words = db.schema.createIndex(`${table}_words`).on(table);
        return words.using('gin').column('words').execute();
    }
    await entries.execute();
    // Each length of prefix that is indexed slows every write, so only the shortest are.
    await sql`create virtual table ${sql.id(`${table}Words`)} using fts5(
        words, content = '', contentless_delete = 1, detail = none,
        prefix = '1 2 3', tokenize = "ascii tokenchars '_#'")`.execute(db);
}

export async function up(db, kit) {
    const { text, primary, required, defaultTo, references, index } = kit;

    await db.schema
        .createTable('readings')
        .addColumn('id', text, primary)
        .addColumn('fileId', text, references('files'))
        .addColumn('version', 'integer', required)
        .addColumn('problem', text)
        .addColumn('pageCount', 'integer')
        .addColumn('truncated', 'boolean', defaultTo(false))
        .addColumn('thumbnailSha256', text)
        .addColumn('thumbnailBytes', 'integer')
        .addColumn('previewSha256', text)
        .addColumn('previewBytes', 'integer')
        .addColumn('words', text, defaultTo(''))
        .addUniqueConstraint('readings_version', ['fileId', 'version'])
        .execute();
    await index('readings', ['thumbnailSha256']);
    await index('readings', ['previewSha256']);

    await db.schema
        .createTable('passages')
        .addColumn('readingId', text, references('readings'))
        .addColumn('part', 'integer', required)
        .addColumn('words', text, required)
        .addColumn('text', text, required)
        .addPrimaryKeyConstraint('passages_key', ['readingId', 'part'])
        .execute();

    await createIndex(db, kit, 'searchIndexMessages');
    await createIndex(db, kit, 'searchIndexFiles');
}
