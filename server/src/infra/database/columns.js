import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

/**
 * What migrations write tables with. Instants are ISO 8601 text in UTC. Text compares by code
 * point on both databases. JSON columns are written with JSON.stringify and read back parsed.
 */
export function columnKit(db) {
    return {
        text: isPostgres(db) ? sql`text collate "C"` : 'text',
        primary: (column) => column.primaryKey().notNull(),
        required: (column) => column.notNull(),
        defaultTo: (value) => (column) => column.notNull().defaultTo(value),
        references: (table) => (column) => column.notNull().references(`${table}.id`),
        mayReference: (table) => (column) => column.references(`${table}.id`),
        index: (table, columns, refine = (index) => index) =>
            refine(
                db.schema
                    .createIndex([table, ...columns].join('_'))
                    .on(table)
                    .columns(columns),
            ).execute(),
    };
}
