import { sql } from 'kysely';
import { isPostgres } from '../infra/database/dialect.js';

/** Views of the tokens in each full-text index. They store nothing. */
export async function up(db) {
    if (isPostgres(db)) return;
    for (const index of ['searchIndexMessages', 'searchIndexFiles']) {
        await sql`create virtual table ${sql.id(`${index}Tokens`)}
            using fts5vocab(${sql.id(`${index}Words`)}, instance)`.execute(db);
    }
}
