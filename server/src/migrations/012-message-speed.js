import { sql } from 'kysely';
import { isPostgres } from '../infra/database/dialect.js';

export async function up(db) {
    await db.schema.alterTable('messageBacklog').renameColumn('follower', 'change').execute();
    for (const [follower, change] of Object.entries({ push: 'sent', search: 'revised' })) {
        await db
            .updateTable('messageBacklog')
            .set({ change, id: sql`id || ${sql.lit(`.${change}`)}` })
            .where('change', '=', follower)
            .execute();
    }
    if (isPostgres(db)) return;

    // Left to itself, FTS5 writes a large batch out in pieces, and merges in bursts that stall chat.
    const options = { hashsize: 16_000_000, automerge: 0, usermerge: 8, crisismerge: 32 };
    for (const table of ['searchIndexMessagesWords', 'searchIndexFilesWords'].map((n) =>
        sql.id(n),
    )) {
        for (const [name, value] of Object.entries(options)) {
            await sql`insert into ${table} (${table}, rank) values (${name}, ${sql.lit(value)})`.execute(
                db,
            );
        }
    }
}
