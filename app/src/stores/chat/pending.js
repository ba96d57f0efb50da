// How writes that still wait in the outbox or the upload queue show on top of what the server said.
import { quoteOf, withReaction } from '../../../../domain/chat.js';
import { countFromTail, countUnread, withConfirmation } from './thread.js';

export const SEND = 'chat.send';
export const EDIT = 'chat.edit';
export const DELETE = 'chat.delete';
export const REACT = 'chat.react';
export const PIN = 'chat.pin';
export const CONFIRM = 'chat.confirm';
export const READ = 'chat.read';
export const SETTINGS = 'chat.settings';
export const UPLOAD_TAG = 'chat';

const REVISIONS = {
    [EDIT]: (message, { payload: { body }, madeAt }) =>
        body !== message.body && { body, editedAt: madeAt, confirmedIds: [] },
    [DELETE]: (_, { madeAt }) => ({
        body: '',
        deletedAt: madeAt,
        attachmentId: null,
        attachment: null,
        replyToId: null,
        quote: null,
        reactions: [],
        pinnedAt: null,
        asksConfirmation: false,
    }),
    [REACT]: ({ reactions }, { payload }, userId) => ({
        reactions: withReaction(reactions, { ...payload, userId }),
    }),
    [PIN]: ({ pinnedAt }, { payload, madeAt }) => ({
        pinnedAt: payload.pinned ? (pinnedAt ?? madeAt) : null,
    }),
    [CONFIRM]: (message, _, userId) => ({ confirmedIds: withConfirmation(message, userId) }),
};

/** A write made before the message had an id names it by the key that it is sent with. */
export const isAbout = ({ payload }, message) =>
    Boolean(payload.messageId) && [message.id, message.key].includes(payload.messageId);

export function withWrites(message, writes, userId) {
    let shown = message;
    for (const write of writes) {
        if (isAbout(write, message) && write.failure) {
            shown = { ...shown, failure: write.failure };
        } else if (isAbout(write, message) && !shown.deletedAt) {
            shown = { ...shown, ...REVISIONS[write.type](shown, write, userId) };
        } else if (shown.quote && isAbout(write, shown.quote) && !write.failure) {
            const isRewording = [EDIT, DELETE].includes(write.type) && !shown.quote.deleted;
            const reworded = isRewording && REVISIONS[write.type](shown.quote, write);
            if (reworded) shown = { ...shown, quote: quoteOf({ ...shown.quote, ...reworded }) };
        }
    }
    return shown;
}

function waitingMessage({ id, madeAt, failure }, payload, senderId, transferId = null) {
    const { conversationId, message, attachment = null, quote = null } = payload;
    return {
        id,
        key: id,
        conversationId,
        seq: null,
        senderId,
        status: failure ? 'failed' : 'queued',
        failure,
        transferId,
        sentAt: madeAt,
        editedAt: null,
        deletedAt: null,
        pinnedAt: null,
        kind: message.kind,
        body: message.body,
        forwarded: message.forwarded ?? false,
        asksConfirmation: message.asksConfirmation ?? false,
        attachmentId: message.attachmentId ?? null,
        replyToId: message.replyToId ?? null,
        attachment,
        quote,
        mentionIds: [],
        mentionsAll: false,
        reactions: [],
        confirmedIds: [],
        event: null,
    };
}

/** Sends in the order that they will go: the outbox, then what is still uploading. */
export function waitingMessages({ writes, uploads }, userId) {
    const queued = writes.filter(({ type }) => type === SEND);
    const uploading = uploads.filter(({ id }) => !queued.some((write) => write.id === id));
    return [
        ...queued.map((write) => waitingMessage(write, write.payload, userId)),
        ...uploading.map((upload) => {
            const { name, mime, sizeBytes } = upload;
            const payload = { ...upload.meta, attachment: { name, mime, sizeBytes } };
            return waitingMessage(upload, payload, userId, upload.id);
        }),
    ];
}

function readUpTo(thread, conversation, readSeq, userId) {
    if (readSeq <= conversation.readSeq) return conversation;
    const passed = (thread.window?.messages ?? []).filter(({ seq }) => seq <= readSeq);
    const counts =
        countFromTail(thread, userId, readSeq) ??
        countUnread(passed, userId, conversation.readSeq, conversation, -1);
    return { ...conversation, ...counts, readSeq, markedUnread: false };
}

/** The conversation with waiting read positions and settings. */
export const withOwnWrites = (thread, writes, userId) =>
    writes.reduce((conversation, { type, payload, failure }) => {
        if (failure) return conversation;
        if (type === READ) return readUpTo(thread, conversation, payload.seq, userId);
        return type === SETTINGS ? { ...conversation, ...payload.settings } : conversation;
    }, thread.conversation);
