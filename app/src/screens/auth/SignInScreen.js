import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { credentials } from '../../../../domain/accounts.js';
import { ServerSheet } from '../../components/auth/ServerSheet.js';
import { WelcomePage } from '../../components/auth/WelcomePage.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { AS_TYPED, FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { Type } from '../../components/common/Type.js';
import { Card } from '../../components/ui/Card.js';
import { Notice } from '../../components/ui/Notice.js';
import { Sheet } from '../../components/ui/Sheet.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useClient } from '../../hooks/useWorkspace.js';

export const SignInScreen = () => {
    const client = useClient();
    const { notice, serverUrl, returning } = useStore(client);
    const [sheet, setSheet] = useState(serverUrl ? null : 'server');
    const closeSheet = () => setSheet(null);
    const form = useSchemaForm({
        schema: credentials,
        defaults: { companyCode: '', username: '', password: '', ...returning },
        onSubmit: (values) => (serverUrl ? client.signIn(values) : setSheet('server')),
    });
    const thenFocus = (name) => ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(name),
    });

    return (
        <WelcomePage title="Employee Workflow" text="Sign in with the account from your employer.">
            {notice && <Notice tone="warning" text={notice} />}
            <Card>
                <FormField
                    form={form}
                    name="companyCode"
                    label="Company code"
                    icon="domain"
                    {...AS_TYPED}
                    {...thenFocus('username')}
                />
                <FormField
                    form={form}
                    name="username"
                    label="Username"
                    icon="account-outline"
                    autoComplete="username"
                    {...AS_TYPED}
                    {...thenFocus('password')}
                />
                <FormField
                    form={form}
                    name="password"
                    label="Password"
                    icon="lock-outline"
                    secret
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                />
                <SubmitButton form={form} title="Sign in" style={styles.submit} />
            </Card>
            <View style={styles.links}>
                <ActionButton
                    kind="text"
                    title="Forgot password"
                    onPress={() => setSheet('forgot')}
                />
                <ActionButton kind="text" title="Server" onPress={() => setSheet('server')} />
            </View>

            {sheet === 'server' && <ServerSheet onClose={closeSheet} />}
            {sheet === 'forgot' && (
                <Sheet title="Forgot password" onClose={closeSheet}>
                    <Type variant="reading">
                        Contact your admin. They can give you a new password, which you replace with
                        your own when you sign in.
                    </Type>
                    <ActionButton kind="soft" title="OK" onPress={closeSheet} />
                </Sheet>
            )}
        </WelcomePage>
    );
};

const styles = StyleSheet.create({
    submit: { marginTop: 4 },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
