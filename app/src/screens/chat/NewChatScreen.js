import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { groupChanges } from '../../../../domain/chat.js';
import { ColleagueChooser } from '../../components/chat/ColleagueChooser.js';
import { GroupRules } from '../../components/chat/GroupRules.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { AboveKeyboard } from '../../components/ui/AboveKeyboard.js';
import { Card } from '../../components/ui/Card.js';
import { Page } from '../../components/ui/Page.js';
import { Sheet } from '../../components/ui/Sheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSelection } from '../../hooks/useSelection.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted } from '../../utils/wording.js';

export const NewChatScreen = ({ navigation }) => {
    const { chat, userId } = useWorkspace();
    const selection = useSelection();
    const { ids } = selection;
    const [isNaming, setIsNaming] = useState(false);
    const isColleague = useCallback(({ id, active }) => active && id !== userId, [userId]);
    const enter = ({ id }) => navigation.replace('Conversation', { id });

    const [startDirect, starting] = useAction(() => chat.openDirect(ids[0]).then(enter));
    const form = useSchemaForm({
        schema: groupChanges,
        defaults: { title: '', historyVisible: false, adminsOnly: false },
        async onSubmit(details) {
            const group = await chat.createGroup({ ...details, memberIds: ids });
            setIsNaming(false);
            enter(group);
        },
    });
    const [historyVisible, adminsOnly] = useWatch({
        control: form.control,
        name: ['historyVisible', 'adminsOnly'],
    });

    return (
        <AboveKeyboard>
            <Page title="New chat">
                <ColleagueChooser include={isColleague} selection={selection}>
                    {ids.length === 1 && (
                        <ActionButton title="Start chat" busy={starting} onPress={startDirect} />
                    )}
                    <ActionButton
                        kind={ids.length === 1 ? 'soft' : 'primary'}
                        title="New group"
                        onPress={() => setIsNaming(true)}
                    />
                </ColleagueChooser>
                {isNaming && (
                    <Sheet title="New group" onClose={() => setIsNaming(false)}>
                        <FormField
                            form={form}
                            name="title"
                            label="Group name"
                            hint={`You and ${counted(ids.length, 'colleague')}`}
                            autoFocus
                            onSubmitEditing={form.submit}
                        />
                        <Card flush>
                            <GroupRules
                                historyVisible={historyVisible}
                                adminsOnly={adminsOnly}
                                onChange={(rule) => form.setValue(...Object.entries(rule)[0])}
                            />
                        </Card>
                        <SubmitButton form={form} title="Create group" />
                    </Sheet>
                )}
            </Page>
        </AboveKeyboard>
    );
};
