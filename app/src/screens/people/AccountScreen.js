import { accountChanges, newAccount, ROLES } from '../../../../domain/accounts.js';
import { ChoiceField } from '../../components/common/ChoiceField.js';
import { AS_TYPED, FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { IssuedPasswordField } from '../../components/people/AccountControls.js';
import { MissingPerson } from '../../components/people/MissingPerson.js';
import { PersonField } from '../../components/people/PersonField.js';
import { Page } from '../../components/ui/Page.js';
import { toast } from '../../components/ui/toast.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { capitalized } from '../../utils/wording.js';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: capitalized(value) }));
const BLANK = {
    fullName: '',
    username: '',
    password: '',
    role: 'employee',
    managerId: null,
    email: '',
    phone: '',
};

const AccountForm = ({ person, onDone }) => {
    const { people } = useWorkspace();
    const form = useSchemaForm({
        schema: person ? accountChanges : newAccount,
        defaults: person ?? BLANK,
        async onSubmit(values) {
            await (person
                ? people.changeAccount(person.id, form.edited(values))
                : people.issueAccount(values));
            toast.success(
                person ? 'Account saved' : `${values.fullName} can sign in as ${values.username}`,
            );
            onDone();
        },
    });
    useLeaveGuard(form);

    return (
        <Page scroll title={person ? 'Edit account' : 'Issue account'}>
            <FormField form={form} name="fullName" label="Full name" autoCapitalize="words" />
            {!person && <FormField form={form} name="username" label="Username" {...AS_TYPED} />}
            {!person && <IssuedPasswordField form={form} />}
            <ChoiceField form={form} name="role" label="Role" options={ROLE_OPTIONS} />
            <PersonField
                form={form}
                name="managerId"
                label="Reports to"
                optional
                hint="A manager or admin. They approve this person's requests and see their attendance."
                include={({ id, active, role }) =>
                    active && role !== 'employee' && id !== person?.id
                }
            />
            <FormField
                form={form}
                name="email"
                label="Email (optional)"
                inputMode="email"
                {...AS_TYPED}
            />
            <FormField form={form} name="phone" label="Phone (optional)" inputMode="tel" />
            <SubmitButton form={form} title={person ? 'Save' : 'Create account'} />
        </Page>
    );
};

export const AccountScreen = ({ navigation, route }) => {
    const id = route.params?.id;
    const person = usePerson(id);
    if (id && !person) return <MissingPerson />;
    return <AccountForm person={person} onDone={navigation.goBack} />;
};
