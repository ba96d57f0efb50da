import { passwordChange, profileChanges } from '../../../../domain/accounts.js';
import { useMe } from '../../hooks/usePeople.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { NewPasswordFields, typedTwice } from '../auth/NewPasswordFields.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';
import { toast } from '../ui/toast.js';

export const PhoneSheet = ({ onClose }) => {
    const { people } = useWorkspace();
    const form = useSchemaForm({
        schema: profileChanges,
        defaults: { phone: useMe().phone },
        onSubmit: (changes) => people.changeProfile(changes).then(onClose),
    });
    return (
        <Sheet title="Your phone" onClose={onClose}>
            <FormField
                form={form}
                name="phone"
                label="Phone"
                hint="Everyone in the company can see it."
                inputMode="tel"
                autoFocus
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} title="Save" />
        </Sheet>
    );
};

const newPasswordTwice = typedTwice(passwordChange);

export const PasswordSheet = ({ onClose }) => {
    const { people } = useWorkspace();
    const form = useSchemaForm({
        schema: newPasswordTwice,
        defaults: { currentPassword: '', newPassword: '', repeated: '' },
        async onSubmit({ currentPassword, newPassword }) {
            await people.changePassword({ currentPassword, newPassword });
            toast.success('Password changed. Your other devices are signed out.');
            onClose();
        },
    });
    return (
        <Sheet title="Change password" onClose={onClose}>
            <FormField
                form={form}
                name="currentPassword"
                label="Current password"
                secret
                autoComplete="current-password"
            />
            <NewPasswordFields form={form} />
            <SubmitButton form={form} title="Save password" />
        </Sheet>
    );
};
