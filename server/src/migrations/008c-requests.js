export async function up(db, kit) {
    const { text, primary, required, defaultTo, references, mayReference, index } = kit;

    await db.schema
        .createTable('requests')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('requesterId', text, references('users'))
        .addColumn('type', text, required)
        .addColumn('startDate', text)
        .addColumn('endDate', text)
        .addColumn('amount', text)
        .addColumn('reason', text, required)
        .addColumn('status', text, required)
        .addColumn('currentApproverId', text, mayReference('users'))
        .addColumn('commentCount', 'integer', defaultTo(0))
        .addColumn('createdAt', text, required)
        .addColumn('submittedAt', text)
        .addColumn('updatedAt', text, required)
        .execute();
    await index('requests', ['requesterId', 'id']);
    await index('requests', ['companyId', 'status']);

    await db.schema
        .createTable('requestSteps')
        .addColumn('requestId', text, references('requests'))
        .addColumn('position', 'integer', required)
        .addColumn('approverId', text, references('users'))
        .addColumn('decision', text, required)
        .addColumn('comment', text)
        .addColumn('decidedAt', text)
        .addPrimaryKeyConstraint('requestSteps_key', ['requestId', 'position'])
        .execute();
    await index('requestSteps', ['approverId']);

    await db.schema
        .createTable('requestFiles')
        .addColumn('requestId', text, references('requests'))
        .addColumn('fileId', text, required)
        .addPrimaryKeyConstraint('requestFiles_key', ['requestId', 'fileId'])
        .execute();
    await index('requestFiles', ['fileId']);
}
