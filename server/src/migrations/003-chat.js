export async function up(db, kit) {
    const { text, primary, required, defaultTo, references, index } = kit;
    const having = (column) => (partial) => partial.where(column, 'is not', null);

    await db.schema
        .createTable('conversations')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('isGroup', 'boolean', required)
        // The two members' ids in order, which makes a direct conversation unique.
        .addColumn('pair', text, (column) => column.unique())
        .addColumn('title', text)
        .addColumn('pictureId', text)
        .addColumn('folderId', text)
        .addColumn('historyVisible', 'boolean', defaultTo(false))
        .addColumn('adminsOnly', 'boolean', defaultTo(false))
        // Stream numbers: of the latest change, the latest message and the latest change of members.
        .addColumn('head', 'bigint', defaultTo(0))
        .addColumn('lastSeq', 'bigint', defaultTo(0))
        .addColumn('rosterSeq', 'bigint', defaultTo(0))
        .addColumn('lastMessageAt', text, required)
        .addColumn('createdAt', text, required)
        .execute();
    await index('conversations', ['pictureId'], having('pictureId'));

    await db.schema
        .createTable('conversationMembers')
        .addColumn('conversationId', text, references('conversations'))
        .addColumn('userId', text, references('users'))
        .addColumn('isAdmin', 'boolean', defaultTo(false))
        .addColumn('joinedAt', text, required)
        .addColumn('joinedSeq', 'bigint', defaultTo(0))
        .addColumn('visibleAfterSeq', 'bigint', defaultTo(0))
        .addColumn('readSeq', 'bigint', defaultTo(0))
        .addColumn('muted', 'boolean', defaultTo(false))
        .addColumn('pinned', 'boolean', defaultTo(false))
        .addColumn('markedUnread', 'boolean', defaultTo(false))
        .addColumn('archivedSeq', 'bigint')
        // Counts changes to the member's own read position and settings.
        .addColumn('version', 'bigint', defaultTo(0))
        .addPrimaryKeyConstraint('conversationMembers_key', ['conversationId', 'userId'])
        .execute();
    await index('conversationMembers', ['userId']);
    await index('conversationMembers', ['conversationId', 'readSeq']);

    await db.schema
        .createTable('messages')
        .addColumn('id', text, primary)
        .addColumn('conversationId', text, references('conversations'))
        .addColumn('seq', 'bigint', required)
        // The stream number of the latest change since it was sent.
        .addColumn('changedSeq', 'bigint')
        .addColumn('senderId', text, references('users'))
        .addColumn('clientKey', text)
        .addColumn('kind', text, required)
        .addColumn('body', text, required)
        .addColumn('attachmentId', text)
        .addColumn('attachment', 'json')
        .addColumn('replyToId', text)
        .addColumn('mentions', 'json')
        .addColumn('reactions', 'json')
        .addColumn('event', 'json')
        .addColumn('forwarded', 'boolean', defaultTo(false))
        .addColumn('asksConfirmation', 'boolean', defaultTo(false))
        .addColumn('sentAt', text, required)
        .addColumn('editedAt', text)
        .addColumn('deletedAt', text)
        .addColumn('pinnedAt', text)
        .addColumn('remindedAt', text)
        .execute();
    await index('messages', ['conversationId', 'seq'], (all) => all.unique());
    await index('messages', ['clientKey', 'senderId'], (all) => all.unique());
    // Partial, so that a plain text adds to none of them.
    await index('messages', ['conversationId', 'changedSeq'], having('changedSeq'));
    await index('messages', ['conversationId', 'pinnedAt'], having('pinnedAt'));
    await index('messages', ['conversationId', 'seq', 'senderId'], having('mentions'));
    await index('messages', ['conversationId', 'kind', 'seq'], having('attachmentId'));
    await index('messages', ['attachmentId'], having('attachmentId'));

    await db.schema
        .createTable('confirmations')
        .addColumn('messageId', text, references('messages'))
        .addColumn('userId', text, references('users'))
        .addColumn('confirmedAt', text, required)
        .addColumn('fileVersion', 'integer')
        .addPrimaryKeyConstraint('confirmations_key', ['messageId', 'userId'])
        .execute();

    await db.schema
        .createTable('messageBacklog')
        .addColumn('follower', text, required)
        .addColumn('id', text, required)
        .addColumn('messageIds', 'json', required)
        .addPrimaryKeyConstraint('messageBacklog_key', ['follower', 'id'])
        .execute();
}
