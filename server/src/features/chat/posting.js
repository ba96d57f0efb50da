import { isWritten } from '../../../../domain/chat.js';
import { insertRows } from '../../infra/database/insertRows.js';
import { numbersByKey } from '../../infra/database/numbersByKey.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { afterCommit } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { lockConversations } from './access.js';
import { emitMessage, readAudiences } from './audience.js';

const advanceHeads = precompiled((tx, { heads, sentAt }) =>
    tx
        .updateTable('conversations')
        .from(numbersByKey(tx, heads, 'heads'))
        .set(({ ref }) => ({
            head: ref('heads.value'),
            lastSeq: ref('heads.value'),
            lastMessageAt: sentAt,
        }))
        .whereRef('conversations.id', '=', 'heads.key'),
);

/** Locks conversations for posting: a map from each id to its row, with its `audience`. */
export async function openForPosting(tx, ids) {
    const rows = await lockConversations(tx, ids);
    const audiences = await readAudiences(tx, ids);
    return new Map(rows.map((row) => [row.id, { ...row, audience: audiences.get(row.id) }]));
}

/**
 * Stores drafts in conversations that `openForPosting` gave, all at once, and tells the
 * members once they are on disk. A draft's `quoted` is the row that it replies to.
 */
export async function appendMessages(context, tx, conversations, drafts) {
    if (!drafts.length) return [];
    const sentAt = now();
    const heads = {};
    const rows = drafts.map((draft) => ({
        id: newId(),
        conversationId: draft.conversationId,
        seq: (heads[draft.conversationId] = ++conversations.get(draft.conversationId).head),
        senderId: draft.senderId,
        clientKey: draft.clientKey ?? null,
        kind: draft.kind,
        body: draft.body ?? '',
        attachmentId: draft.attachmentId ?? null,
        attachment: draft.attachment ?? null,
        replyToId: draft.quoted?.id ?? null,
        mentions: draft.mentions ?? null,
        event: draft.event ?? null,
        forwarded: draft.forwarded ?? false,
        asksConfirmation: draft.asksConfirmation ?? false,
        sentAt,
    }));
    await insertRows(tx, 'messages', rows);
    await advanceHeads(tx, { heads, sentAt });
    const writtenIds = rows.filter(isWritten).map(({ id }) => id);
    await context.messageBacklog.add(tx, 'sent', writtenIds);

    afterCommit(tx, () =>
        rows.forEach((row, index) => {
            const { audience } = conversations.get(row.conversationId);
            emitMessage(context, audience, 'message:new', row, drafts[index]);
        }),
    );
    return rows;
}

/** Posts what the server itself has decided on, with no check of the sender. */
export async function postDraft(context, tx, draft) {
    const conversations = await openForPosting(tx, [draft.conversationId]);
    const [row] = await appendMessages(context, tx, conversations, [draft]);
    return row;
}

export const postCallMessage = (context, tx, { conversationId, senderId, body, event }) =>
    postDraft(context, tx, { conversationId, senderId, kind: 'call', body, event });

/** Logs a change to a group, after it is made. Devices that hear the line fetch the group again. */
export async function postSystemLine(context, tx, conversationId, senderId, event) {
    const { seq } = await postDraft(context, tx, {
        conversationId,
        senderId,
        kind: 'system',
        event,
    });
    await tx
        .updateTable('conversations')
        .set({ rosterSeq: seq })
        .where('id', '=', conversationId)
        .execute();
}
