import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { passwordReset } from '../../../../domain/accounts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { AS_TYPED, FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { confirm } from '../ui/confirm.js';
import { Group } from '../ui/Group.js';
import { Row } from '../ui/Row.js';
import { Sheet } from '../ui/Sheet.js';
import { toast } from '../ui/toast.js';

export const IssuedPasswordField = ({ form }) => (
    <FormField
        form={form}
        name="password"
        label="Temporary password"
        hint="Give it to them yourself. They replace it when they sign in."
        autoComplete="off"
        {...AS_TYPED}
    />
);

const ResetSheet = ({ person, onClose }) => {
    const { people } = useWorkspace();
    const form = useSchemaForm({
        schema: passwordReset,
        defaults: { password: '' },
        async onSubmit({ password }) {
            await people.resetPassword(person.id, password);
            toast.success(`${person.fullName} is signed out, and has the new password`);
            onClose();
        },
    });
    return (
        <Sheet title={`New password for ${person.fullName}`} onClose={onClose}>
            <IssuedPasswordField form={form} />
            <SubmitButton form={form} title="Reset" />
        </Sheet>
    );
};

/** What an admin can do to an account. */
export const AccountControls = ({ person }) => {
    const { id, active, fullName } = person;
    const navigation = useNavigation();
    const { people } = useWorkspace();
    const [resetting, setResetting] = useState(false);
    const [toggleActive] = useAction(async () => {
        const question = {
            title: `Disable ${fullName}?`,
            text: 'They are signed out at once, and their devices are wiped. Their name stays in history.',
            action: 'Disable',
            danger: true,
        };
        if (!active || (await confirm(question)))
            await people.changeAccount(id, { active: !active });
    });

    return (
        <Group title="Account">
            <Row
                icon="account-edit"
                title="Edit account"
                detail="Name, role and manager"
                chevron
                onPress={() => navigation.navigate('Account', { id })}
            />
            {active ? (
                <>
                    <Row
                        icon="lock-reset"
                        tone="warning"
                        title="Reset password"
                        onPress={() => setResetting(true)}
                    />
                    <Row icon="account-off" danger title="Disable account" onPress={toggleActive} />
                </>
            ) : (
                <>
                    <Row
                        icon="folder-move"
                        tone="warning"
                        title="Hand over documents"
                        chevron
                        onPress={() => navigation.navigate('HandOver', { id })}
                    />
                    <Row
                        icon="account-check"
                        tone="success"
                        title="Enable account"
                        onPress={toggleActive}
                    />
                </>
            )}
            {resetting && <ResetSheet person={person} onClose={() => setResetting(false)} />}
        </Group>
    );
};
