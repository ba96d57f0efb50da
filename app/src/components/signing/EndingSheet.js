import { ending } from '../../../../domain/signing.js';
import { useCloseGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';

export const EndingSheet = ({ title, action, onEnd, onClose }) => {
    const form = useSchemaForm({
        schema: ending,
        defaults: { reason: '' },
        onSubmit: ({ reason }) => onEnd(reason).then(onClose),
    });
    const close = useCloseGuard(form, onClose);

    return (
        <Sheet title={title} onClose={close}>
            <FormField
                form={form}
                name="reason"
                label="Reason"
                hint="This ends the signing for everyone."
                multiline
            />
            <SubmitButton form={form} kind="danger" title={action} />
        </Sheet>
    );
};
