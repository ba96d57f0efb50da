export async function up(db, { text, primary, required, defaultTo, references, index }) {
    await db.schema
        .createTable('comments')
        .addColumn('id', text, primary)
        .addColumn('parentType', text, required)
        .addColumn('parentId', text, required)
        .addColumn('authorId', text, references('users'))
        .addColumn('body', text, required)
        .addColumn('clientKey', text)
        .addColumn('createdAt', text, required)
        .execute();
    await index('comments', ['parentId', 'id']);

    await db.schema
        .createTable('tasks')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('title', text, required)
        .addColumn('description', text, defaultTo(''))
        .addColumn('creatorId', text, references('users'))
        .addColumn('assigneeId', text, references('users'))
        .addColumn('dueAt', text)
        .addColumn('priority', text, defaultTo('normal'))
        .addColumn('status', text, defaultTo('todo'))
        .addColumn('checklist', 'json', required)
        .addColumn('commentCount', 'integer', defaultTo(0))
        .addColumn('version', 'integer', defaultTo(1))
        .addColumn('statusVersion', 'integer', defaultTo(1))
        .addColumn('lastEdits', 'json', required)
        .addColumn('completedAt', text)
        .addColumn('createdAt', text, required)
        .addColumn('updatedAt', text, required)
        .execute();
    await index('tasks', ['assigneeId', 'id']);
    await index('tasks', ['creatorId', 'id']);
}
