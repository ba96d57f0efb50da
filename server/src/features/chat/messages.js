import { EVERYONE } from '../../../../domain/chatText.js';
import { quoteOf } from '../../../../domain/chat.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectVisibleMessages } from './access.js';

/** A row as the API gives it. `rev` is the stream number of its latest change. */
export const toMessage = (row, { quoted, confirmedIds = [] } = {}) => ({
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    rev: row.changedSeq ?? row.seq,
    senderId: row.senderId,
    clientKey: row.clientKey,
    kind: row.kind,
    body: row.body,
    status: 'sent',
    sentAt: row.sentAt,
    editedAt: row.editedAt ?? null,
    deletedAt: row.deletedAt ?? null,
    pinnedAt: row.pinnedAt ?? null,
    forwarded: row.forwarded,
    attachmentId: row.attachmentId,
    attachment: row.attachment,
    replyToId: row.replyToId,
    quote: quoted ? quoteOf(quoted) : null,
    mentionIds: row.mentions?.filter((id) => id !== EVERYONE) ?? [],
    mentionsAll: row.mentions?.includes(EVERYONE) ?? false,
    reactions: row.reactions ?? [],
    asksConfirmation: row.asksConfirmation,
    confirmedIds,
    event: row.event,
});

/** `select()` starts the query, and is called only if there is something to find. */
export async function findQuoted(select, db, ids) {
    if (!ids.length) return new Map();
    const rows = await select()
        .select(['id', 'messages.conversationId', 'seq', 'senderId', 'kind', 'body', 'deletedAt'])
        .where(isAmong(db, 'id', ids))
        .execute();
    return new Map(rows.map((row) => [row.id, row]));
}

export const repliedToIds = (rows) => rows.map(({ replyToId }) => replyToId).filter(Boolean);

export async function findConfirmedIds(db, rows) {
    const asking = new Map(rows.filter((row) => row.asksConfirmation).map(({ id }) => [id, []]));
    if (!asking.size) return asking;
    const confirmations = await db
        .selectFrom('confirmations')
        .select(['messageId', 'userId'])
        .where(isAmong(db, 'messageId', [...asking.keys()]))
        .orderBy('userId')
        .execute();
    for (const { messageId, userId } of confirmations) asking.get(messageId).push(userId);
    return asking;
}

/** Rows that the actor may see, as messages. A quote from before they joined is left out. */
export async function presentMessages(db, actor, rows) {
    const quoted = await findQuoted(() => selectVisibleMessages(db, actor), db, repliedToIds(rows));
    const confirmed = await findConfirmedIds(db, rows);
    return rows.map((row) =>
        toMessage(row, { quoted: quoted.get(row.replyToId), confirmedIds: confirmed.get(row.id) }),
    );
}

export const withStatus = (message, actor, othersReadSeq) =>
    message.senderId === actor.id && message.seq <= othersReadSeq
        ? { ...message, status: 'read' }
        : message;
