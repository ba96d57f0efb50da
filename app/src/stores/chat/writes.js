import { EMPTY_MESSAGE, messageText, quoteOf } from '../../../../domain/chat.js';
import { invalid, parseInput } from '../../../../domain/errors.js';
import { newKey } from '../../utils/keys.js';
import {
    CONFIRM,
    DELETE,
    EDIT,
    isAbout,
    PIN,
    REACT,
    READ,
    SEND,
    SETTINGS,
    UPLOAD_TAG,
} from './pending.js';

function checkedText(body, { required }) {
    const text = parseInput(messageText, body);
    if (required && !text) throw invalid(EMPTY_MESSAGE, 'body');
    return text;
}

// An SVG can hold scripts, so it is never drawn as a photo.
const isPhoto = ({ mime }) => /^image\/(?!svg)/.test(mime);

/** The actions that work offline. Each resolves once its write is on disk. */
export function createWrites({ outbox, transfers, userId }, store, { findMessage, leaveWindow }) {
    const queuedReads = new Map();

    function payloadOf(conversationId, { kind, body, replyToId, ...message }) {
        const quoted = replyToId && findMessage(conversationId, replyToId);
        return {
            conversationId,
            message: { ...message, kind, body, replyToId: replyToId ?? undefined },
            quote: quoted ? quoteOf(quoted) : null,
        };
    }

    function queueSend(payload) {
        const key = newKey();
        return outbox.add(SEND, { ...payload, key }, { id: key });
    }

    const revise = (type, { conversationId, id }, change) =>
        outbox.add(type, { conversationId, messageId: id, ...change });

    // A screen may hold an older copy than the store's, as in a sheet that has been open a while.
    const current = (message) => findMessage(message.conversationId, message.key) ?? message;

    const isUploading = ({ key }) => transfers.getState().items.some(({ id }) => id === key);

    const failedWrites = (message) =>
        outbox
            .getState()
            .items.filter((write) => write.id === message.key || isAbout(write, message))
            .filter(({ failure }) => failure);

    const changeSettings = (conversationId, settings) =>
        outbox.add(SETTINGS, { conversationId, settings });

    async function queueRead(conversationId, seq) {
        queuedReads.set(conversationId, seq);
        try {
            await outbox.add(READ, { conversationId, seq });
        } finally {
            if (queuedReads.get(conversationId) === seq) queuedReads.delete(conversationId);
        }
        const isOvertaken = ({ type, payload }) =>
            type === READ && payload.conversationId === conversationId && payload.seq < seq;
        for (const { id } of outbox.getState().items.filter(isOvertaken)) await outbox.discard(id);
    }

    return {
        async send(conversationId, { body = '', document, replyToId, asksConfirmation }) {
            const message = {
                kind: document ? 'file' : 'text',
                body: checkedText(body, { required: !document }),
                attachmentId: document?.id,
                replyToId,
                asksConfirmation,
            };
            leaveWindow(conversationId);
            return queueSend(payloadOf(conversationId, message));
        },
        async sendFiles(conversationId, files, { body = '', replyToId, asksConfirmation } = {}) {
            const first = { body: checkedText(body, {}), replyToId, asksConfirmation };
            leaveWindow(conversationId);
            const uploads = [];
            for (const file of files) {
                const kind = isPhoto(file) ? 'image' : 'file';
                const message = { kind, ...(file === files[0] ? first : { body: '' }) };
                const meta = payloadOf(conversationId, message);
                const target = { purpose: 'chat' };
                uploads.push(await transfers.add(file, { tag: UPLOAD_TAG, target, meta }));
            }
            return uploads;
        },
        forward({ kind, body, attachmentId, attachment }, conversationIds) {
            const message = { kind, body, attachmentId, forwarded: true };
            return Promise.all(
                conversationIds.map((id) => queueSend({ conversationId: id, message, attachment })),
            );
        },
        edit: async (message, body) =>
            revise(EDIT, message, {
                body: checkedText(body, { required: message.kind === 'text' }),
            }),
        async remove(message) {
            // Even a waiting message may have reached the server, with the answer lost.
            await revise(DELETE, message);
            if (isUploading(message)) await transfers.cancel(message.key);
            await outbox.discard(message.key);
        },
        react(message, emoji) {
            const same = current(message).reactions.find((reaction) => reaction.emoji === emoji);
            return revise(REACT, message, { emoji, on: !same?.userIds.includes(userId) });
        },
        pin: (message, pinned) => revise(PIN, message, { pinned }),
        confirm: (message) =>
            revise(CONFIRM, message, {
                editedAt: message.editedAt,
                fileVersion: store.getState().documents[message.attachmentId]?.version,
            }),
        async retry(message) {
            if (isUploading(message)) await transfers.retry(message.key);
            for (const { id } of failedWrites(message)) await outbox.retry(id);
        },
        async discard(message) {
            if (isUploading(message)) await transfers.cancel(message.key);
            for (const { id } of failedWrites(message)) await outbox.discard(id);
        },
        changeSettings,
        async markRead(conversationId, seq) {
            const conversation = store.getState().conversations[conversationId];
            if (!conversation) return;
            const known = Math.max(conversation.readSeq, queuedReads.get(conversationId) ?? 0);
            if (seq > known) await queueRead(conversationId, seq);
            else if (conversation.markedUnread) {
                await changeSettings(conversationId, { markedUnread: false });
            }
        },
    };
}
