import { useChat } from '../../hooks/useChat.js';
import { usePerson } from '../../hooks/usePeople.js';
import { Avatar, PersonAvatar } from '../ui/Avatar.js';

export const ColleagueAvatar = ({ id, size }) => (
    <PersonAvatar person={usePerson(id)} online={useChat(({ online }) => online[id])} size={size} />
);

export const ConversationAvatar = ({ conversation, size = 46 }) => {
    const { id, isGroup, peerId, pictureId, adminsOnly } = conversation;
    if (!isGroup) return <ColleagueAvatar id={peerId} size={size} />;
    const icon = adminsOnly ? 'bullhorn' : 'account-group';
    return <Avatar id={id} imageId={pictureId} icon={icon} size={size} />;
};
