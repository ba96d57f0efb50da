import { sql } from 'kysely';
import { importFolder } from '../modules.js';
import { columnKit } from './columns.js';
import { isPostgres } from './dialect.js';

const MIGRATION_LOCK = 7_301_204;

/**
 * Applies the migrations that the database lacks, all or none. Kysely's own migrator uses no
 * transaction on SQLite, so a kill or a second process could leave half a schema.
 */
export async function migrate(db) {
    const migrations = new Map(await importFolder(new URL('../../migrations/', import.meta.url)));

    await db.transaction().execute(async (tx) => {
        if (isPostgres(tx)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
        await tx.schema
            .createTable('migrations')
            .ifNotExists()
            .addColumn('name', 'text', (column) => column.primaryKey())
            .execute();
        const rows = await tx.selectFrom('migrations').select('name').execute();
        const applied = rows.map(({ name }) => name);

        const unknown = applied.find((name) => !migrations.has(name));
        if (unknown) {
            throw new Error(`the database is newer than this program (it has ${unknown}): upgrade`);
        }
        for (const [name, { up }] of migrations) {
            if (applied.includes(name)) continue;
            await up(tx, columnKit(tx));
            await tx.insertInto('migrations').values({ name }).execute();
        }
    });
}
