import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { SourceSheet } from '../files/SourceSheet.js';
import { ActionButton } from './ActionButton.js';

/** Picks files for a form and uploads them at once. It takes the props of a `SourceSheet`. */
export const UploadButton = ({ title, icon, purpose, onUploaded, onBusyChange, ...source }) => {
    const { transfers } = useWorkspace();
    const [choosing, setChoosing] = useState(false);

    const [upload, busy] = useAction(async (pickedFiles) => {
        onBusyChange(true);
        try {
            for (const picked of pickedFiles) {
                onUploaded((await transfers.uploadNow(picked, { purpose })).file);
            }
        } finally {
            onBusyChange(false);
        }
    });

    return (
        <>
            <ActionButton
                kind="soft"
                icon={icon}
                title={busy ? 'Uploading…' : title}
                busy={busy}
                onPress={() => setChoosing(true)}
            />
            {choosing && (
                <SourceSheet
                    title={title}
                    onPicked={(pickedFiles) => void upload(pickedFiles)}
                    onClose={() => setChoosing(false)}
                    {...source}
                />
            )}
        </>
    );
};
