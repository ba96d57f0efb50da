import { mayShare } from '../stores/documents/rights.js';
import { useWorkspace } from './useWorkspace.js';

const NEEDS_CONNECTION =
    "You're offline, so access cannot be given. Switch that off to send only the link.";

/** Whether sending this document here comes with the offer to let the chat view it. */
export const mayOfferAccess = (file, conversation) =>
    mayShare(file) && file.conversationId !== conversation.id;

/**
 * A function that sends a document as a live link, after the grant if its owner chose to give one.
 */
export function useSendDocument() {
    const { chat, connection, documents, http } = useWorkspace();

    async function letView(file, { id, isGroup, peerId }) {
        if (!connection.getState().online) throw new Error(NEEDS_CONNECTION);
        const [field, grantee] = isGroup ? ['conversationId', id] : ['userId', peerId];
        const { items } = await http.get(`/files/${file.id}/grants`);
        // A second grant replaces the first, which would turn an editor into a viewer.
        if (items.some((grant) => grant[field] === grantee && !grant.inherited)) return;
        await documents.grant(file, { role: 'viewer', [field]: grantee });
    }

    return async (conversation, { file, grants }, message) => {
        if (grants && mayOfferAccess(file, conversation)) await letView(file, conversation);
        await chat.send(conversation.id, { ...message, document: file });
    };
}
