export async function up(db, { text, primary, required, defaultTo, references, index }) {
    await db.schema
        .createTable('files')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('purpose', text, required)
        .addColumn('name', text, required)
        .addColumn('mime', text, required)
        .addColumn('sizeBytes', 'bigint', required)
        .addColumn('sha256', text, required)
        .addColumn('version', 'integer', required)
        .addColumn('processing', text, required)
        .addColumn('createdById', text, references('users'))
        .addColumn('createdAt', text, required)
        .addColumn('updatedAt', text, required)
        .addColumn('attachedAt', text)
        .execute();
    await index('files', ['companyId', 'purpose']);
    await index('users', ['avatarId']);

    await db.schema
        .createTable('fileVersions')
        .addColumn('fileId', text, references('files'))
        .addColumn('version', 'integer', required)
        .addColumn('sha256', text, required)
        .addColumn('sizeBytes', 'bigint', required)
        .addColumn('mime', text, required)
        .addColumn('createdById', text, references('users'))
        .addColumn('createdAt', text, required)
        .addColumn('restoredFrom', 'integer')
        .addPrimaryKeyConstraint('fileVersions_key', ['fileId', 'version'])
        .execute();
    await index('fileVersions', ['sha256']);

    await db.schema
        .createTable('storageUse')
        .addColumn('companyId', text, (column) => primary(references('companies')(column)))
        .addColumn('usedBytes', 'bigint', required)
        .execute();

    await db.schema
        .createTable('uploads')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('userId', text, references('users'))
        .addColumn('sizeBytes', 'bigint', required)
        .addColumn('receivedBytes', 'bigint', defaultTo(0))
        .addColumn('sha256', text)
        .addColumn('fileId', text)
        .addColumn('touchedAt', text, required)
        .execute();
    await index('uploads', ['companyId', 'fileId']);
    await index('uploads', ['sha256']);
    await index('uploads', ['touchedAt']);

    await db.schema
        .createTable('uploadParts')
        .addColumn('uploadId', text, references('uploads'))
        .addColumn('start', 'bigint', required)
        .addColumn('key', text, required)
        .addPrimaryKeyConstraint('uploadParts_key', ['uploadId', 'start'])
        .execute();

    await db.schema
        .createTable('looseBlobs')
        .addColumn('sha256', text, primary)
        .addColumn('noticedAt', text, required)
        .addColumn('removingAt', text)
        .execute();
}
