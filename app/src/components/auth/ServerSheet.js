import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useClient } from '../../hooks/useWorkspace.js';
import { AS_TYPED, FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';

const schema = z.object({
    serverUrl: z
        .string()
        .trim()
        .toLowerCase()
        // People paste the browser app's address, or leave the scheme out.
        .transform((typed) =>
            typed.replace(/(\/app(\/.*)?|\/+)$/, '').replace(/^(?!\w+:\/\/)/, 'https://'),
        )
        .pipe(
            z.string().regex(/^https?:\/\/[^\s/@?#]+$/, 'Enter an address like work.company.com'),
        ),
});

export const ServerSheet = ({ onClose }) => {
    const client = useClient();
    const form = useSchemaForm({
        schema,
        defaults: { serverUrl: client.getState().serverUrl },
        onSubmit: ({ serverUrl }) => client.changeServer(serverUrl).then(onClose),
    });

    return (
        <Sheet title="Server" onClose={onClose}>
            <FormField
                form={form}
                name="serverUrl"
                label="Server address"
                hint="Your admin can tell you the address."
                inputMode="url"
                onSubmitEditing={form.submit}
                {...AS_TYPED}
            />
            <SubmitButton form={form} title="Use this server" />
        </Sheet>
    );
};
