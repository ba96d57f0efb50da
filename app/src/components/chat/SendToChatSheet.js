import { useState } from 'react';
import { useSendDocument } from '../../hooks/useSendDocument.js';
import { mayShare } from '../../stores/documents/rights.js';
import { AccessOffer } from './AccessOffer.js';
import { ChatChooser } from './ChatChooser.js';

export const SendToChatSheet = ({ file, onClose }) => {
    const sendDocument = useSendDocument();
    const [grants, setGrants] = useState(true);

    return (
        <ChatChooser
            title={`Send “${file.name}”`}
            onSend={(conversation) => sendDocument(conversation, { file, grants }, { body: '' })}
            onClose={onClose}
        >
            {mayShare(file) && <AccessOffer value={grants} onChange={setGrants} />}
        </ChatChooser>
    );
};
