import { useController } from 'react-hook-form';
import { quietHours } from '../../../../domain/notifications.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { TimeInput } from '../../platform/inputs/TimeInput.js';
import { Labelled } from '../common/Labelled.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';

const TimeField = ({ form, name, label, hint }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <Labelled label={label} error={fieldState.error?.message} hint={hint}>
            <TimeInput label={label} value={field.value} onChange={field.onChange} />
        </Labelled>
    );
};

export const QuietHoursSheet = ({ hours, onSave, onClose }) => {
    const form = useSchemaForm({
        schema: quietHours,
        defaults: hours,
        onSubmit: (values) => onSave(values).then(onClose),
    });
    return (
        <Sheet title="Quiet hours" onClose={onClose}>
            <TimeField form={form} name="from" label="From" />
            <TimeField
                form={form}
                name="to"
                label="Until"
                hint="An earlier time means the next day."
            />
            <SubmitButton form={form} title="Save" />
        </Sheet>
    );
};
