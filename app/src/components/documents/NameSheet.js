import { z } from 'zod';
import { fileName } from '../../../../domain/files.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';

const schema = z.object({ name: fileName });

/** Asks for a new name for `item`, or without one, for the name of a new folder. */
export const NameSheet = ({ title, action, item, onSubmit, onClose }) => {
    const form = useSchemaForm({
        schema,
        defaults: { name: item?.name ?? '' },
        async onSubmit({ name }) {
            await onSubmit(name);
            onClose();
        },
    });

    return (
        <Sheet title={title} onClose={onClose}>
            <FormField
                form={form}
                name="name"
                label="Name"
                autoFocus
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} title={action} />
        </Sheet>
    );
};
