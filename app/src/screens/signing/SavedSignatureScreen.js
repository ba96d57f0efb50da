import { useRef } from 'react';
import { invalid } from '../../../../domain/errors.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { Type } from '../../components/common/Type.js';
import { SavedSignature } from '../../components/signing/SavedSignature.js';
import { SignaturePad } from '../../components/signing/SignaturePad.js';
import { confirm } from '../../components/ui/confirm.js';
import { Page } from '../../components/ui/Page.js';
import { useAction } from '../../hooks/useAction.js';
import { useSavedSignatureId } from '../../hooks/useSigning.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

export const SavedSignatureScreen = () => {
    const { savedSignatures } = useWorkspace();
    const imageId = useSavedSignatureId();
    const pad = useRef(null);
    const [save, saving] = useAction(async () => {
        const drawing = await pad.current.read();
        if (!drawing) throw invalid('Draw your signature first');
        await savedSignatures.save(drawing);
    });
    const [remove, removing] = useAction(async () => {
        if (await confirm({ title: 'Remove your signature?', action: 'Remove', danger: true }))
            await savedSignatures.remove();
    });

    return (
        <Page scroll title="Saved signature">
            <Type variant="reading" muted>
                Only you can see it, and each use of it needs your password.
            </Type>
            {imageId ? <SavedSignature imageId={imageId} /> : <SignaturePad ref={pad} />}
            {imageId ? (
                <ActionButton
                    kind="outline"
                    title="Remove signature"
                    busy={removing}
                    onPress={remove}
                />
            ) : (
                <ActionButton title="Save signature" busy={saving} onPress={save} />
            )}
        </Page>
    );
};
