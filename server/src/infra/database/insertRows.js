import { CompiledQuery } from 'kysely';
import { inChunks, isPostgres } from './dialect.js';

/**
 * Inserts many rows of one shape at a fraction of the query builder's cost for each. JSON columns
 * take their values as they are. Names come from our code, never from input.
 */
export async function insertRows(tx, table, rows) {
    const names = Object.keys(rows[0]);
    const columns = names.map((name) => `"${name}"`).join();
    const run = (source, values) =>
        tx.executeQuery(CompiledQuery.raw(`insert into "${table}" (${columns}) ${source}`, values));

    if (isPostgres(tx)) {
        const source = `select ${columns} from json_populate_recordset(null::"${table}", $1)`;
        return run(source, [JSON.stringify(rows)]);
    }
    const tuple = `(${names.map(() => '?')})`;
    // Small chunks keep down the number of different statements to prepare.
    for (const chunk of inChunks(rows, 32)) {
        await run(`values ${chunk.map(() => tuple)}`, chunk.flatMap(Object.values));
    }
}
