export async function up(db, { text, primary, required, references, index }) {
    await db.schema
        .createTable('signatureFlows')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('fileId', text, required)
        .addColumn('fileName', text, required)
        .addColumn('version', 'integer', required)
        .addColumn('starterId', text, references('users'))
        .addColumn('signerIds', 'json', required)
        .addColumn('currentIndex', 'integer', required)
        .addColumn('status', text, required)
        .addColumn('currentSha256', text, required)
        .addColumn('signedFileId', text)
        .addColumn('pageCount', 'integer', required)
        .addColumn('takenBoxes', 'json', required)
        .addColumn('events', 'json', required)
        .addColumn('createdAt', text, required)
        .execute();

    await db.schema
        .createTable('flowPeople')
        .addColumn('userId', text, references('users'))
        .addColumn('flowId', text, references('signatureFlows'))
        .addPrimaryKeyConstraint('flowPeople_key', ['userId', 'flowId'])
        .execute();
    await index('flowPeople', ['flowId']);

    // Each PDF of a flow: the original, one for each signature, and of those the last is the signed copy.
    await db.schema
        .createTable('flowFiles')
        .addColumn('fileId', text, required)
        .addColumn('flowId', text, references('signatureFlows'))
        .addColumn('version', 'integer', required)
        .addPrimaryKeyConstraint('flowFiles_key', ['fileId', 'flowId'])
        .execute();
    await index('flowFiles', ['flowId']);

    await db.schema
        .createTable('savedSignatures')
        .addColumn('id', text, (column) => primary(column).references('users.id'))
        .addColumn('signatureImageId', text, required)
        .execute();
    await index('savedSignatures', ['signatureImageId']);
}
