import { sql } from 'kysely';
import { invalid } from '../../../../domain/errors.js';

export const FOREIGN_CURSOR = 'This cursor is not from this list';
export const foreignCursor = () => invalid(FOREIGN_CURSOR, 'cursor');

const nameInRow = (column) => column.split('.').at(-1);

function readCursor(cursor, columns) {
    try {
        const [order, ...values] = JSON.parse(Buffer.from(cursor, 'base64url'));
        const isPlain = (value) => typeof value === 'string' || Number.isSafeInteger(value);
        if (order === columns.join() && values.length === columns.length && values.every(isPlain)) {
            return values;
        }
    } catch {
        // Refused below, like any other cursor that is not ours.
    }
    throw foreignCursor();
}

/**
 * One page of a query as `{items, nextCursor}`. `columns` give the order: they are selected, never
 * null, and the last is unique, so that rows added meanwhile neither repeat nor hide others.
 */
export async function selectPage(query, { limit, cursor }, columns, direction = 'asc') {
    let paged = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query);
    if (cursor) {
        const position = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
        const last = sql`(${sql.join(readCursor(cursor, columns))})`;
        paged = paged.where(position, direction === 'asc' ? '>' : '<', last);
    }
    const rows = await paged.limit(limit + 1).execute();
    const items = rows.slice(0, limit);
    if (rows.length <= limit) return { items, nextCursor: null };

    const values = columns.map((column) => items.at(-1)[nameInRow(column)]);
    const nextCursor = Buffer.from(JSON.stringify([columns.join(), ...values])).toString(
        'base64url',
    );
    return { items, nextCursor };
}
