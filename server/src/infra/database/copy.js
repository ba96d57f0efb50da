import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const BATCH_ROWS = 250;
// The search index differs between the two databases, and is built again from what is copied.
const NOT_COPIED = /^(migrations$|searchIndex)/;

async function* batchesOf(tx, table) {
    if (isPostgres(tx)) {
        await sql`declare reading cursor for select * from ${sql.table(table)}`.execute(tx);
        const fetch = () => sql`fetch ${sql.lit(BATCH_ROWS)} from reading`.execute(tx);
        for (let rows; (rows = (await fetch()).rows).length;) yield rows;
        return sql`close reading`.execute(tx);
    }
    const rows = [];
    for await (const row of tx.selectFrom(table).selectAll().stream()) {
        if (rows.push(row) === BATCH_ROWS) yield rows.splice(0);
    }
    if (rows.length) yield rows;
}

/** Runs `work` with foreign keys checked only at its end, so that rows may come in any order. */
async function withLateForeignKeys(tx, work) {
    if (!isPostgres(tx)) return sql`pragma defer_foreign_keys = on`.execute(tx).then(work);

    const { rows: keys } = await sql`
        select conrelid::regclass::text as "table", conname as name from pg_constraint
        where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(tx);
    async function alterAll(mode) {
        for (const { table, name } of keys) {
            await sql`alter table ${sql.raw(table)} alter constraint ${sql.id(name)} ${mode}`.execute(
                tx,
            );
        }
    }
    await alterAll(sql`deferrable initially deferred`);
    await work();
    await sql`set constraints all immediate`.execute(tx);
    await alterAll(sql`not deferrable`);
}

async function countRows(tx, tables) {
    let total = 0;
    for (const { name } of tables) {
        const query = tx.selectFrom(name).select((eb) => eb.fn.countAll().as('count'));
        total += (await query.executeTakeFirst()).count;
    }
    return total;
}

async function copyTable(reading, writing, { name, columns }, progress) {
    const jsonColumns = columns.filter(({ dataType }) => dataType.toLowerCase() === 'json');
    for await (const rows of batchesOf(reading, name)) {
        for (const { name: column } of jsonColumns) {
            for (const row of rows)
                if (row[column] !== null) row[column] = JSON.stringify(row[column]);
        }
        await writing.insertInto(name).values(rows).execute();
        progress.increment(rows.length);
    }
}

/**
 * Replaces the rows of `target` with those of `source` as of one moment, all or none, without
 * holding up the source's writers. Both are migrated, and each is SQLite or PostgreSQL.
 */
export async function copyDatabase(source, target, startProgress) {
    const sqlite = isPostgres(source) ? target : source;
    const tables = (await sqlite.introspection.getTables()).filter(
        ({ name }) => !NOT_COPIED.test(name),
    );

    const snapshot = source
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only');
    await snapshot.execute(async (reading) => {
        const progress = startProgress('Records', await countRows(reading, tables));
        await target.transaction().execute((writing) =>
            withLateForeignKeys(writing, async () => {
                for (const { name } of tables) await writing.deleteFrom(name).execute();
                for (const table of tables) await copyTable(reading, writing, table, progress);
            }),
        );
        progress.stop();
    });
}
