import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';

export const PageJumpSheet = ({ pageCount, onJump, onClose }) => {
    const rule = `Enter a page from 1 to ${pageCount}`;
    const form = useSchemaForm({
        schema: z.object({
            page: z.coerce.number(rule).int(rule).min(1, rule).max(pageCount, rule),
        }),
        defaults: { page: '' },
        onSubmit({ page }) {
            onJump(page);
            onClose();
        },
    });

    return (
        <Sheet title="Go to a page" onClose={onClose}>
            <FormField
                form={form}
                name="page"
                label="Page"
                hint={`1 to ${pageCount}`}
                inputMode="numeric"
                autoFocus
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} title="Go" />
        </Sheet>
    );
};
