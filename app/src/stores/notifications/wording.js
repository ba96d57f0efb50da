import { titleOf } from '../../../../domain/chatText.js';
import { plainText } from '../../../../domain/markup.js';

const ATTACHMENTS = { image: 'Photo', file: 'File' };

export const TEST_PUSH = { type: 'test', itemId: 'test' };

/** Each type's name in the settings, and what its notification says when the item cannot be read. */
export const PUSH_WORDS = {
    message: { name: 'Messages', title: 'New message' },
    call: { name: 'Calls', title: 'Incoming call' },
    task_assigned: { name: 'Tasks assigned to you', title: 'New task for you' },
    approval_needed: { name: 'Requests to approve', title: 'Approval needed' },
    request_decided: { name: 'Decisions on your requests', title: 'Your request was decided' },
    signature_needed: { name: 'Documents to sign', title: 'Signature needed' },
    test: { name: 'Tests', title: 'Notifications work on this device' },
};

/** Returns `describe({type, itemId})`. A push has no content, so the item is read as its user. */
export function createDescriber({ http, sync, people, chat, calls }) {
    const nameOf = (id) => people.getState().byId[id]?.fullName ?? 'Someone';
    const titled = (conversation) => titleOf(conversation, people.getState().byId);

    async function findConversation(id) {
        if (!chat.getState().conversations[id]?.unreadCount) await sync.pull();
        return chat.getState().conversations[id];
    }

    const describers = {
        async message(id) {
            const conversation = await findConversation(id);
            if (!conversation?.unreadCount) return null;
            const { isGroup, unreadCount, lastMessage } = conversation;
            const { senderId, kind, body } = lastMessage ?? {};
            const title = titled(conversation) + (unreadCount > 1 ? ` (${unreadCount})` : '');
            const words = plainText(body ?? '') || ATTACHMENTS[kind];
            if (!words || kind === 'system') return { title };
            return { title, body: isGroup ? `${nameOf(senderId)}: ${words}` : words };
        },
        async call(id) {
            if (!calls.getState().byId[id]) await calls.load(id);
            const { conversationId, startedBy } = calls.getState().byId[id];
            const conversation = chat.getState().conversations[conversationId];
            const place = conversation?.isGroup ? ` in ${titled(conversation)}` : '';
            return { body: nameOf(startedBy) + place };
        },
        task_assigned: async (id) => ({ body: (await http.get(`/tasks/${id}`)).title }),
        async approval_needed(id) {
            const { requesterId, type } = await http.get(`/requests/${id}`);
            return { body: `${nameOf(requesterId)}: ${type} request` };
        },
        async request_decided(id) {
            const { status, reason } = await http.get(`/requests/${id}`);
            return { title: `Your request was ${status}`, body: reason };
        },
        signature_needed: async (id) => ({
            body: (await http.get(`/signature-flows/${id}`)).fileName,
        }),
        test: async () => ({}),
    };

    /** `{title, body}`, or null if there is no longer anything to tell. */
    return async ({ type, itemId }) => {
        const words = await describers[type](itemId).catch((error) =>
            error.status === 404 ? null : {},
        );
        return words && { title: PUSH_WORDS[type].title, body: 'Tap to open', ...words };
    };
}
