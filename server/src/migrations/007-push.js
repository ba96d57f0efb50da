export async function up(db, { text, primary, required, references, index }) {
    await db.schema
        .createTable('devices')
        .addColumn('pushToken', text, primary)
        .addColumn('sessionId', text, (column) => references('sessions')(column).unique())
        .addColumn('userId', text, references('users'))
        .addColumn('platform', text, required)
        .addColumn('updatedAt', text, required)
        .execute();
    await index('devices', ['userId']);

    await db.schema
        .createTable('notificationSettings')
        .addColumn('userId', text, (column) => primary(column).references('users.id'))
        .addColumn('settings', 'json', required)
        .execute();
}
