import { sql } from 'kysely';
import { isPostgres } from '../../infra/database/dialect.js';

const LONGEST_INDEXED_PREFIX = 3;
// For one search. Each costs a seek here and another in the search, so more would save nothing.
export const MAX_COMPLETIONS = 40;

/** The prefix itself, then the tokens that go on from it: `limit` in all, at one seek each. */
async function tokensFrom(db, tokensTable, prefix, limit) {
    // A plain "greater than" would read every row that holds the token before.
    const { rows } = await sql`with recursive found (token) as (
            select ${prefix}
            union all
            select (select term from ${sql.id(tokensTable)}
                where term >= token || ' ' and term <= ${`${prefix}\u{10ffff}`}
                order by term limit 1)
            from found where token is not null
            limit ${limit})
        select token from found where token is not null`.execute(db);
    return rows.map(({ token }) => token);
}

/**
 * FTS5 reads every match of a long prefix before it gives the first, but reads whole tokens only as
 * far as they are needed. This maps each such prefix to all its tokens, unless they are many.
 */
export async function findCompletions(db, tokensTable, prefixes) {
    const completions = new Map();
    if (isPostgres(db)) return completions;

    let left = MAX_COMPLETIONS;
    for (const prefix of new Set(prefixes)) {
        if ([...prefix].length <= LONGEST_INDEXED_PREFIX) continue;
        const tokens = await tokensFrom(db, tokensTable, prefix, left + 1);
        if (tokens.length > left) continue;
        completions.set(prefix, tokens);
        left -= tokens.length;
    }
    return completions;
}
