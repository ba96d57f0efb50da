import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'kysely';
import { isAmong, isPostgres } from '../../infra/database/dialect.js';
import { findCompletions } from './completions.js';

const MAX_BATCH = 1000;
// Each write pays for this much merging: more than it will ever cause, so that merges keep up.
const CHARACTERS_PER_MERGED_PAGE = 300;
// FTS5 reads forwards much faster than backwards, so its rows are numbered down from here.
const LAST_ROW = sql.lit(2 ** 35 - 1);

// Tokens hold only letters, digits, '_' and '#', so quoting them needs no escapes.
const SYNTAX = {
    sqlite: {
        exact: (t) => `"${t}"`,
        prefix: (t) => `"${t}"*`,
        and: ' AND ',
        or: ' OR ',
        not: 'NOT',
    },
    postgres: { exact: (t) => `'${t}'`, prefix: (t) => `'${t}':*`, and: '&', or: '|', not: '&!' },
};

/** Every one of `prefixes`, a token from each list in `scopes`, and not every one of `unless`. */
function expressionOf(db, { prefixes, scopes, unless }, completions) {
    const { exact, prefix, and, or, not } = isPostgres(db) ? SYNTAX.postgres : SYNTAX.sqlite;
    const anyOf = (tokens) => `(${tokens.map(exact).join(or)})`;
    const startingWith = (start) =>
        completions.has(start) ? anyOf(completions.get(start)) : prefix(start);
    const all = (starts) => `(${starts.map(startingWith).join(and)})`;
    const wanted = `(${[all(prefixes), ...scopes.map(anyOf)].join(and)})`;
    return unless ? `${wanted} ${not} ${all(unless)}` : wanted;
}

/** A token that narrows a search inside the index. It only saves work: access is checked after. */
export const scopeToken = (id, kind = '') => `#${id.replace(/\W/g, '').slice(-12)}${kind}`;

/** One full-text index: FTS5 on SQLite, a tsvector with a GIN index on PostgreSQL. */
export function fullTextIndex(table) {
    const wordsTable = `${table}Words`;

    const putInPostgres = (tx, entries) =>
        sql`insert into ${sql.id(table)} (id, words)
            select id, array_to_tsvector(string_to_array(words, ' '))
            from json_to_recordset(${JSON.stringify(entries)}) as given (id text, words text)
            on conflict (id) do update set words = excluded.words`.execute(tx);

    async function putInSqlite(tx, entries) {
        const wordsById = Object.fromEntries(entries.map(({ id, words }) => [id, words]));
        const given = sql`json_each(${JSON.stringify(wordsById)}) as given`;
        const index = sql.id(wordsTable);
        await sql`insert or ignore into ${sql.id(table)} (id) select key from ${given}`.execute(tx);
        await sql`insert or replace into ${index} (rowid, words)
            select ${LAST_ROW} - entry.key, given.value from ${given}
            cross join ${sql.id(table)} as entry on entry.id = given.key
            order by entry.key desc`.execute(tx);

        const characters = entries.reduce((sum, { words }) => sum + words.length, 0);
        const pages = Math.ceil(characters / CHARACTERS_PER_MERGED_PAGE);
        await sql`insert into ${index} (${index}, rank) values ('merge', ${pages})`.execute(tx);
    }

    async function candidates(db, expression, before, limit) {
        const query = isPostgres(db)
            ? sql`select key, id from ${sql.id(table)}
                where words @@ ${expression}::tsquery and key < ${before}
                order by key desc limit ${limit}`
            : sql`select entry.key, entry.id from ${sql.id(wordsTable)} as hit
                cross join ${sql.id(table)} as entry on entry.key = ${LAST_ROW} - hit.rowid
                where hit.${sql.id(wordsTable)} match ${expression}
                and hit.rowid > ${LAST_ROW} - cast(${before} as integer)
                order by hit.rowid limit ${limit}`;
        return (await query.execute(db)).rows;
    }

    return {
        /** Adds or replaces `{id, words}` entries. A replaced one keeps its place in the order. */
        async put(tx, entries) {
            if (entries.length) await (isPostgres(tx) ? putInPostgres : putInSqlite)(tx, entries);
        },

        async remove(tx, ids) {
            if (!ids.length) return;
            const isRemoved = isAmong(tx, 'id', ids);
            if (!isPostgres(tx)) {
                const row = sql`${LAST_ROW} - key`.as('row');
                const rows = tx.selectFrom(table).select(row).where(isRemoved);
                await tx.deleteFrom(wordsTable).where('rowid', 'in', rows).execute();
            }
            await tx.deleteFrom(table).where(isRemoved).execute();
        },

        /** The key of the earliest entry among `ids`, a subquery, or null if none is indexed. */
        async earliestKey(db, ids) {
            const { key } = await db
                .selectFrom(table)
                // Of a bare min(), both databases would look for the first key that qualifies.
                .select(sql`min(key + 0)`.as('key'))
                .where('id', 'in', ids)
                .executeTakeFirst();
            return key;
        },

        /**
         * Up to `count` of `{key, item}`, newest first. `load(ids)` applies the access rule, and
         * the search goes on past what it leaves out, so that hidden matches leave no trace.
         * Before it does, `narrow(key)` may give fewer scopes for the entries before that key.
         */
        async find(db, match, { before = Number.MAX_SAFE_INTEGER, count, load, narrow }) {
            const found = [];
            const starts = [...match.prefixes, ...(match.unless ?? [])];
            const completions = await findCompletions(db, `${table}Tokens`, starts);
            let { scopes } = match;
            for (let size = count; ; size = Math.min(size * 4, MAX_BATCH)) {
                if (scopes.some((tokens) => !tokens.length)) return found;
                const expression = expressionOf(db, { ...match, scopes }, completions);
                const batch = await candidates(db, expression, before, size);
                const items = batch.length ? await load(batch.map(({ id }) => id)) : [];
                const byId = new Map(items.map((item) => [item.id, item]));
                for (const { key, id } of batch) {
                    if (byId.has(id)) found.push({ key, item: byId.get(id) });
                }
                if (found.length >= count || batch.length < size) return found.slice(0, count);
                before = batch.at(-1).key;
                scopes = (await narrow?.(before)) ?? scopes;
                await breathe();
            }
        },
    };
}
