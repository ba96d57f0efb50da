import { passwordChange } from '../../../../domain/accounts.js';
import { NewPasswordFields, typedTwice } from '../../components/auth/NewPasswordFields.js';
import { WelcomePage } from '../../components/auth/WelcomePage.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { Card } from '../../components/ui/Card.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useClient } from '../../hooks/useWorkspace.js';

const schema = typedTwice(passwordChange.pick({ newPassword: true }));

export const OwnPasswordScreen = () => {
    const client = useClient();
    const form = useSchemaForm({
        schema,
        defaults: { newPassword: '', repeated: '' },
        onSubmit: ({ newPassword }) => client.replaceIssuedPassword(newPassword),
    });

    return (
        <WelcomePage
            title="Choose your password"
            text="Your password also confirms your signature, so only you should know it."
        >
            <Card>
                <NewPasswordFields form={form} />
                <SubmitButton form={form} title="Save and continue" />
            </Card>
            <ActionButton kind="text" title="Back to sign-in" onPress={client.cancelSignIn} />
        </WelcomePage>
    );
};
