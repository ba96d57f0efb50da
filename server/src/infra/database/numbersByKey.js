import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

/**
 * An object of whole numbers as a table `(key, value)` to join with. It travels as one parameter,
 * so one prepared statement serves any number of rows.
 */
export function numbersByKey(db, numbers, alias) {
    const entries = isPostgres(db) ? sql`json_each_text` : sql`json_each`;
    return sql`(select key, cast(value as bigint) as value from ${entries}(${numbers}))`.as(alias);
}
