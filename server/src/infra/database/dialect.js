import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the selected rows until the transaction ends. SQLite has one writer, so needs no lock. */
export const locked = (db, query) => (isPostgres(db) ? query.forUpdate() : query);

/**
 * `column` is one of `values`, which are strings. They travel as one parameter, so there may be
 * none or thousands, and the statement is prepared once.
 */
export const isAmong = (db, column, values) =>
    isPostgres(db)
        ? sql`${sql.ref(column)} = any(${values})`
        : sql`${sql.ref(column)} in (select value from json_each(${values}))`;

/** Splits rows so that an insert stays under both databases' limit on parameters. */
export function inChunks(rows, size = 500) {
    return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
        rows.slice(index * size, (index + 1) * size),
    );
}
