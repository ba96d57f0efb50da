import { randomUUID } from 'node:crypto';

export async function up(db, { text, primary, required, defaultTo, index }) {
    await db.schema.createTable('installation').addColumn('epoch', text, primary).execute();
    await db.insertInto('installation').values({ epoch: randomUUID() }).execute();

    await db.schema
        .createTable('jobs')
        .addColumn('id', text, primary)
        .addColumn('kind', text, required)
        .addColumn('payload', 'json', required)
        .addColumn('runAt', text, required)
        .addColumn('attempts', 'integer', defaultTo(0))
        .execute();
    await index('jobs', ['kind', 'runAt']);

    await db.schema
        .createTable('streams')
        .addColumn('id', text, primary)
        .addColumn('head', 'bigint', required)
        .execute();

    await db.schema
        .createTable('changes')
        .addColumn('stream', text, required)
        .addColumn('kind', text, required)
        .addColumn('recordId', text, required)
        .addColumn('seq', 'bigint', required)
        .addPrimaryKeyConstraint('changes_key', ['stream', 'kind', 'recordId'])
        .execute();
    await index('changes', ['stream', 'kind', 'seq']);

    await db.schema
        .createTable('queuedWrites')
        .addColumn('userId', text, required)
        .addColumn('key', text, required)
        .addColumn('recordId', text)
        .addColumn('createdAt', text, required)
        .addPrimaryKeyConstraint('queuedWrites_key', ['userId', 'key'])
        .execute();
    await index('queuedWrites', ['createdAt']);
}
