import { useImperativeHandle, useState } from 'react';
import { useChat } from '../../hooks/useChat.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { SaveToDocumentsSheet } from '../documents/SaveToDocumentsSheet.js';
import { ChatChooser } from './ChatChooser.js';
import { MessageInfoSheet } from './MessageInfoSheet.js';
import { MessageMenu } from './MessageMenu.js';

/** The sheet that is open about one message. Its `ref` has `open(sheet, message)`. */
export const MessageSheets = ({ ref, conversation, onReply, onEdit }) => {
    const { chat } = useWorkspace();
    const [{ sheet, key }, setOpen] = useState({});
    const message = useChat(
        ({ timelines }) => key && timelines[conversation.id]?.messages.find((it) => it.key === key),
    );
    useImperativeHandle(
        ref,
        () => ({ open: (name, about) => setOpen({ sheet: name, key: about.key }) }),
        [],
    );
    if (!message || message.deletedAt) return null;

    const shared = { message, conversation, onClose: () => setOpen({}) };
    function choose(name) {
        if (name === 'reply') onReply(message);
        else if (name === 'edit') onEdit(message);
        else setOpen({ sheet: name, key });
    }

    if (sheet === 'menu') return <MessageMenu {...shared} onChoose={choose} />;
    if (sheet === 'info') return <MessageInfoSheet {...shared} />;
    if (sheet === 'save')
        return <SaveToDocumentsSheet file={message.attachment} onClose={shared.onClose} />;
    return (
        <ChatChooser
            title="Forward to"
            onSend={({ id }) => chat.forward(message, [id])}
            onClose={shared.onClose}
        />
    );
};
