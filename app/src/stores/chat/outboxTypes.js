import { OFFLINE } from '../../../../domain/errors.js';
import { CONFIRM, DELETE, EDIT, PIN, REACT, READ, SEND, SETTINGS, UPLOAD_TAG } from './pending.js';

// For writes that hold nothing typed, and have no point once their subject is gone.
const unlessGone = (send) => (payload, stamp) =>
    send(payload, stamp).catch((error) => {
        if (error.code !== 'NOT_FOUND') throw error;
    });

/** Teaches the outbox and the upload queue how to send chat's writes. */
export function defineOutboxTypes({ http, realtime, outbox, sync, transfers }, server) {
    const reach = (conversationId, rev) => server.until(conversationId, ({ head }) => head >= rev);

    /** Both ways carry the same key, so a send whose acknowledgement was lost is not doubled. */
    const bySocketOrRest = (event, conversationId, route, body) =>
        realtime.ask(event, { conversationId, ...body }).catch((error) => {
            if (error.code !== OFFLINE) throw error;
            return http.post(`/conversations/${conversationId}/${route}`, body);
        });

    const isWaitingToBeSent = (key) =>
        [outbox, transfers].some((queue) => queue.getState().items.some(({ id }) => id === key));

    async function discardEditsOf(key) {
        const edits = outbox.getState().items.filter(({ type }) => type === EDIT);
        for (const { id, payload } of edits)
            if (payload.messageId === key) await outbox.discard(id);
    }

    outbox.define(SEND, {
        async send({ conversationId, message }, stamp) {
            const body = { ...message, ...stamp };
            const { seq } = await bySocketOrRest('message:send', conversationId, 'messages', body);
            await reach(conversationId, seq);
        },
        describe: ({ message, attachment }) =>
            `Message: ${message.body || attachment?.name || 'a document'}`,
        onDiscard: ({ key }) => discardEditsOf(key),
    });

    transfers.define(UPLOAD_TAG, {
        lane: ({ meta }) => `${UPLOAD_TAG} ${meta.conversationId}`,
        onDone({ file: { id, name, mime, sizeBytes, version } }, { id: key, meta }) {
            const message = { ...meta.message, attachmentId: id };
            const attachment = { id, name, mime, sizeBytes, version };
            return outbox.add(SEND, { ...meta, key, message, attachment }, { id: key });
        },
        onCancel: ({ id }) => discardEditsOf(id),
    });

    let uploadCount = 0;
    transfers.subscribe(({ items }) => {
        if (items.length < uploadCount) outbox.wake();
        uploadCount = items.length;
    });

    function defineRevision(type, method, route, describe, guard = unlessGone) {
        outbox.define(type, {
            send: guard(async ({ conversationId, messageId, ...change }, stamp) => {
                const url = `/messages/${messageId}${route}`;
                const { rev } = await http[method](url, { ...change, ...stamp });
                await reach(conversationId, rev);
            }),
            isReady: ({ messageId }) => !isWaitingToBeSent(messageId),
            describe,
        });
    }
    const always = (send) => send;
    defineRevision(EDIT, 'patch', '', ({ body }) => `Edited message: ${body}`, always);
    defineRevision(DELETE, 'delete', '', () => 'Deleting a message');
    defineRevision(REACT, 'put', '/reaction', ({ emoji }) => `Reaction ${emoji}`);
    defineRevision(PIN, 'put', '/pin', () => 'A change to pinned messages');
    defineRevision(CONFIRM, 'post', '/confirmation', () => 'Confirming a message');

    outbox.define(READ, {
        send: unlessGone(async ({ conversationId, seq }) => {
            const read = await bySocketOrRest('message:read', conversationId, 'read', { seq });
            await server.until(conversationId, ({ readSeq }) => readSeq >= read.seq);
        }),
        describe: () => 'Marking a chat as read',
    });

    outbox.define(SETTINGS, {
        send: unlessGone(async ({ conversationId, settings }, stamp) => {
            await http.put(`/conversations/${conversationId}/settings`, { ...settings, ...stamp });
            await sync.pull();
        }),
        describe: () => "A change to a chat's settings",
    });
}
