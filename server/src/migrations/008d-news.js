export async function up(db, { text, primary, required, defaultTo, references, index }) {
    await db.schema
        .createTable('posts')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('authorId', text, references('users'))
        .addColumn('title', text, required)
        .addColumn('body', text, required)
        .addColumn('imageId', text)
        .addColumn('commentCount', 'integer', defaultTo(0))
        .addColumn('publishedAt', text, required)
        .addColumn('editedAt', text)
        .execute();
    await index('posts', ['companyId', 'id']);
    await index('posts', ['imageId']);

    await db.schema
        .createTable('postLikes')
        .addColumn('postId', text, references('posts'))
        .addColumn('userId', text, references('users'))
        .addPrimaryKeyConstraint('postLikes_key', ['postId', 'userId'])
        .execute();
}
