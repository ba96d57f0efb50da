import { sql } from 'kysely';

export async function up(db, { text, primary, required, references, index }) {
    await db.schema
        .createTable('calls')
        .addColumn('id', text, primary)
        .addColumn('conversationId', text, references('conversations'))
        .addColumn('startedBy', text, references('users'))
        .addColumn('startedAt', text, required)
        .addColumn('answeredAt', text)
        .addColumn('endedAt', text)
        .addColumn('version', 'integer', required)
        .addColumn('seats', 'json', required)
        .addColumn('respondedIds', 'json', required)
        .addColumn('hostId', text, required)
        .addColumn('hostSeenAt', text, required)
        .execute();
    await index('calls', ['conversationId'], (live) =>
        live.unique().where(sql.ref('endedAt'), 'is', null),
    );
}
