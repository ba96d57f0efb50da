import { useRef, useState } from 'react';
import { passwordConfirmation } from '../../../../domain/accounts.js';
import { invalid } from '../../../../domain/errors.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSavedSignatureId } from '../../hooks/useSigning.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { ChoiceTiles } from '../common/ChoiceField.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';
import { SavedSignature } from './SavedSignature.js';
import { SignaturePad } from './SignaturePad.js';

const SOURCES = [
    { value: 'saved', label: 'Saved signature' },
    { value: 'drawn', label: 'Draw' },
];

export const SignSheet = ({ flow, placement, onClose }) => {
    const { signing } = useWorkspace();
    const savedId = useSavedSignatureId();
    const [source, setSource] = useState('saved');
    const savedImageId = source === 'saved' ? savedId : undefined;
    const pad = useRef(null);
    const form = useSchemaForm({
        schema: passwordConfirmation,
        defaults: { password: '' },
        async onSubmit({ password }) {
            const drawing = await pad.current?.read();
            if (!savedImageId && !drawing) throw invalid('Draw your signature first');
            await signing.sign(flow, { password, savedImageId, drawing, placement });
            onClose();
        },
    });

    return (
        <Sheet title="Your signature" onClose={onClose}>
            {savedId && (
                <ChoiceTiles
                    label="Signature"
                    options={SOURCES}
                    value={source}
                    onChange={setSource}
                />
            )}
            {savedImageId ? <SavedSignature imageId={savedImageId} /> : <SignaturePad ref={pad} />}
            <FormField
                form={form}
                name="password"
                label="Your password"
                hint="It confirms that this signature is yours."
                secret
                autoComplete="current-password"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} title="Confirm and sign" />
        </Sheet>
    );
};
