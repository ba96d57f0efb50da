import { useStore } from 'zustand';
import { whyCannotPost } from '../../../domain/chat.js';
import { titleOf } from '../../../domain/chatText.js';
import { counted, nameOf } from '../utils/wording.js';
import { useWorkspace } from './useWorkspace.js';

export const useChat = (selector) => useStore(useWorkspace().chat, selector);

export const useConversation = (id) => useChat(({ conversations }) => conversations[id]);

export const useChatBadge = () => useChat(({ badge }) => badge);

export const useConversationTitle = (conversation) =>
    useStore(useWorkspace().people, ({ byId }) => titleOf(conversation, byId));

export const postingBar = ({ isAdmin, peerId, ...conversation }, peopleById) =>
    whyCannotPost(conversation, { isAdmin, peerActive: peopleById[peerId]?.active !== false });

/** Why the user cannot write here, or null. */
export const usePostingBar = (conversation) =>
    useStore(useWorkspace().people, ({ byId }) => postingBar(conversation, byId));

/** "You", or a colleague's name. */
export function useSenderName(senderId) {
    const { people, userId } = useWorkspace();
    return useStore(people, ({ byId }) => (senderId === userId ? 'You' : nameOf(byId[senderId])));
}

/** "Lan is typing…", or null. */
export function useTypingLine({ id, isGroup }) {
    const { people } = useWorkspace();
    return useChat(({ typing }) => {
        const typists = typing[id] ?? [];
        if (!typists.length) return null;
        if (!isGroup) return 'typing…';
        if (typists.length > 2) return `${typists.length} people are typing…`;
        const names = typists.map((userId) => firstName(people.getState().byId[userId]));
        return `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'} typing…`;
    });
}

export const firstName = (person) => nameOf(person).split(' ')[0];

/** "12 members, 4 online" for a group; "online" or nothing for one colleague. */
export function usePresenceLine({ isGroup, memberIds }) {
    const { userId } = useWorkspace();
    const others = useChat(
        ({ online }) => memberIds.filter((id) => online[id] && id !== userId).length,
    );
    if (!isGroup) return others ? 'online' : '';
    return `${counted(memberIds.length, 'member')}${others ? `, ${others} online` : ''}`;
}
