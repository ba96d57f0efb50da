import { z } from 'zod';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { Type } from '../../components/common/Type.js';
import { PersonRow } from '../../components/people/PeopleList.js';
import { PersonField } from '../../components/people/PersonField.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Notice } from '../../components/ui/Notice.js';
import { Page } from '../../components/ui/Page.js';
import { toast } from '../../components/ui/toast.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted } from '../../utils/wording.js';

const heir = z.object({ toUserId: z.string({ error: 'Choose who takes the documents' }) });

export const HandOverScreen = ({ route, navigation }) => {
    const { documents, people } = useWorkspace();
    const leaver = usePerson(route.params.id);

    const form = useSchemaForm({
        schema: heir,
        defaults: { toUserId: null },
        async onSubmit({ toUserId }) {
            const { fullName } = people.getState().byId[toUserId];
            const question = {
                title: `Hand over to ${fullName}?`,
                text: 'They will own and see all of it, private files included. This cannot be undone.',
                action: 'Hand over',
            };
            if (!(await confirm(question))) return;
            const { itemCount } = await documents.handOver(route.params.id, toUserId);
            toast.success(`${counted(itemCount, 'item')} handed over to ${fullName}`);
            navigation.goBack();
        },
    });

    return (
        <Page scroll title="Hand over documents">
            <Card flush>
                <PersonRow person={leaver} />
            </Card>
            <Type variant="reading" muted>
                All that this person owns goes to one colleague. What they shared stays shared, and
                the hand-over is written to the audit log.
            </Type>
            {leaver?.active ? (
                <Notice text="Documents can be handed over once this account is disabled." />
            ) : (
                <>
                    <PersonField form={form} name="toUserId" label="New owner" />
                    <SubmitButton form={form} title="Hand over documents" />
                </>
            )}
        </Page>
    );
};
