export async function up(db, kit) {
    const { text, primary, required, defaultTo, references, mayReference, index } = kit;

    await db.schema
        .createTable('companies')
        .addColumn('id', text, primary)
        .addColumn('code', text, (column) => column.notNull().unique())
        .addColumn('name', text, required)
        .addColumn('timezone', text, required)
        .addColumn('settings', 'json', required)
        .addColumn('createdAt', text, required)
        .execute();

    await db.schema
        .createTable('users')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('username', text, required)
        .addColumn('fullName', text, required)
        .addColumn('email', text, defaultTo(''))
        .addColumn('phone', text, defaultTo(''))
        .addColumn('avatarId', text)
        .addColumn('role', text, required)
        .addColumn('managerId', text, mayReference('users'))
        .addColumn('active', 'boolean', defaultTo(true))
        .addColumn('passwordHash', text, required)
        .addColumn('mustChangePassword', 'boolean', required)
        .addColumn('passwordResetAt', text)
        .addColumn('createdAt', text, required)
        .addUniqueConstraint('users_username', ['companyId', 'username'])
        .execute();
    await index('users', ['managerId']);

    await db.schema
        .createTable('sessions')
        .addColumn('id', text, primary)
        .addColumn('userId', text, references('users'))
        .addColumn('deviceName', text, required)
        .addColumn('salt', text, required)
        .addColumn('refreshHash', text, required)
        .addColumn('previousHash', text)
        .addColumn('createdAt', text, required)
        .addColumn('refreshedAt', text, required)
        .addColumn('endedAt', text)
        .execute();
    await index('sessions', ['userId']);

    await db.schema
        .createTable('tokens')
        .addColumn('hash', text, primary)
        .addColumn('purpose', text, required)
        .addColumn('sessionId', text, references('sessions'))
        .addColumn('expiresAt', text, required)
        .execute();

    await db.schema
        .createTable('passwordAttempts')
        .addColumn('account', text, primary)
        .addColumn('count', 'integer', required)
        .addColumn('expiresAt', text, required)
        .execute();

    await db.schema
        .createTable('auditEntries')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('actorId', text, mayReference('users'))
        .addColumn('action', text, required)
        .addColumn('subjectId', text)
        .addColumn('details', 'json', required)
        .addColumn('at', text, required)
        .execute();
    await index('auditEntries', ['companyId', 'id']);
}
