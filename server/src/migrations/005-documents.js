import { sql } from 'kysely';

export async function up(db, kit) {
    const { text, primary, required, defaultTo, references, mayReference, index } = kit;

    // The tree. A file's row has the file's id, and repeats its name, size and time for sorting.
    await db.schema
        .createTable('documents')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('kind', text, required)
        .addColumn('parentId', text, mayReference('documents'))
        .addColumn('anchor', text)
        .addColumn('name', text, required)
        .addColumn('nameKey', text, required)
        .addColumn('sortKey', text, required)
        .addColumn('sizeBytes', 'bigint', defaultTo(0))
        .addColumn('revision', 'bigint', defaultTo(1))
        .addColumn('createdById', text, mayReference('users'))
        .addColumn('createdAt', text, required)
        .addColumn('updatedAt', text, required)
        .addColumn('inTrash', 'boolean', defaultTo(false))
        .addColumn('trashedAt', text)
        .addColumn('trashedById', text, mayReference('users'))
        .addColumn('importKey', text)
        .execute();
    const whereSet = (column) => (builder) => builder.where(sql.ref(column), 'is not', null);
    await index('documents', ['parentId', 'nameKey'], (builder) =>
        builder.unique().where(sql.ref('trashedAt'), 'is', null),
    );
    for (const column of ['sortKey', 'updatedAt', 'sizeBytes']) {
        await index('documents', ['parentId', 'kind', 'inTrash', column, 'id']);
    }
    for (const column of ['anchor', 'importKey']) {
        await index('documents', [column], (builder) => whereSet(column)(builder.unique()));
    }
    await index('documents', ['companyId', 'trashedAt', 'id'], whereSet('trashedAt'));

    await db.schema
        .createTable('folderAncestors')
        .addColumn('folderId', text, references('documents'))
        .addColumn('ancestorId', text, references('documents'))
        .addPrimaryKeyConstraint('folderAncestors_key', ['folderId', 'ancestorId'])
        .execute();
    await index('folderAncestors', ['ancestorId', 'folderId']);

    await db.schema
        .createTable('grants')
        .addColumn('id', text, primary)
        .addColumn('itemId', text, references('documents'))
        .addColumn('grantee', text, required)
        .addColumn('role', text, required)
        .addColumn('isFixed', 'boolean', required)
        .addUniqueConstraint('grants_once', ['itemId', 'grantee'])
        .execute();
    await index('grants', ['grantee', 'itemId']);

    await db.schema
        .createTable('documentActivity')
        .addColumn('id', text, primary)
        .addColumn('itemId', text, references('documents'))
        .addColumn('actorId', text, references('users'))
        .addColumn('action', text, required)
        .addColumn('version', 'integer')
        .addColumn('details', 'json', required)
        .addColumn('at', text, required)
        .execute();
    await index('documentActivity', ['itemId', 'id']);
    await index('documentActivity', ['itemId', 'action', 'actorId', 'at']);

    for (const table of ['starredDocuments', 'recentDocuments']) {
        await db.schema
            .createTable(table)
            .addColumn('userId', text, references('users'))
            .addColumn('itemId', text, references('documents'))
            .addColumn('at', text, required)
            .addPrimaryKeyConstraint(`${table}_key`, ['itemId', 'userId'])
            .execute();
        await index(table, ['userId', 'at', 'itemId']);
    }
}
