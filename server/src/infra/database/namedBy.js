import { isAmong } from './dialect.js';

/** The set of those `values` that some row holds in one of `columns`, each `{table, column}`. */
export async function namedBy(db, columns, values) {
    const named = new Set();
    for (const { table, column } of columns) {
        const rows = await db
            .selectFrom(table)
            .select(`${column} as value`)
            .distinct()
            .where(isAmong(db, column, values))
            .execute();
        for (const { value } of rows) named.add(value);
    }
    return named;
}
