import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MAX_SIGNERS, newFlow } from '../../../../domain/signing.js';
import { Labelled } from '../../components/common/Labelled.js';
import { RoundButton } from '../../components/common/RoundButton.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { PeopleList, PersonRow } from '../../components/people/PeopleList.js';
import { Card } from '../../components/ui/Card.js';
import { Line } from '../../components/ui/Line.js';
import { Page } from '../../components/ui/Page.js';
import { Row } from '../../components/ui/Row.js';
import { Sheet } from '../../components/ui/Sheet.js';
import { useFileRecord } from '../../hooks/useFileRecord.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { byteSize, nameOf } from '../../utils/wording.js';

const Signer = ({ id, index, onMoveUp, onRemove }) => {
    const person = usePerson(id);
    const controls = (
        <Line gap={0}>
            {index > 0 && (
                <RoundButton
                    kind="plain"
                    icon="arrow-up"
                    label={`Move ${nameOf(person)} up`}
                    onPress={onMoveUp}
                />
            )}
            <RoundButton
                kind="plain"
                icon="close"
                label={`Remove ${nameOf(person)}`}
                onPress={onRemove}
            />
        </Line>
    );
    return <PersonRow person={person} detail={`Signer ${index + 1}`} control={controls} />;
};

export const RequestSignaturesScreen = ({ navigation, route: { params } }) => {
    const { signing } = useWorkspace();
    const { file } = useFileRecord(params.fileId);
    const [isPicking, setPicking] = useState(false);
    const form = useSchemaForm({
        schema: newFlow,
        defaults: { fileId: params.fileId, signerIds: [] },
        onSubmit: async (details) =>
            navigation.replace('Sign', { id: (await signing.start(details)).id }),
    });
    useLeaveGuard(form);
    const { field, fieldState } = useController({ control: form.control, name: 'signerIds' });
    const { value: ids, onChange } = field;
    const without = (id) => ids.filter((other) => other !== id);
    const moveUp = (index) =>
        onChange([...ids.slice(0, index - 1), ids[index], ids[index - 1], ...ids.slice(index + 1)]);

    function add({ id }) {
        onChange([...ids, id]);
        setPicking(false);
    }

    return (
        <Page scroll title="Request signatures">
            {file && (
                <Card flush>
                    <Row
                        icon="file-pdf-box"
                        tone="error"
                        title={file.name}
                        detail={byteSize(file.sizeBytes)}
                    />
                </Card>
            )}
            <Labelled
                label="Signers, in order"
                hint="Each of them can read this PDF and its signed copy."
                error={fieldState.error?.message}
            >
                <Card flush>
                    {ids.map((id, index) => (
                        <Signer
                            key={id}
                            id={id}
                            index={index}
                            onMoveUp={() => moveUp(index)}
                            onRemove={() => onChange(without(id))}
                        />
                    ))}
                    {ids.length < MAX_SIGNERS && (
                        <Row
                            icon="account-plus"
                            title="Add a signer"
                            onPress={() => setPicking(true)}
                        />
                    )}
                </Card>
            </Labelled>
            <SubmitButton form={form} title="Send for signing" />
            {isPicking && (
                <Sheet tall title="Add a signer" onClose={() => setPicking(false)}>
                    <PeopleList
                        include={({ id, active }) => active && !ids.includes(id)}
                        onPress={add}
                    />
                </Sheet>
            )}
        </Page>
    );
};
