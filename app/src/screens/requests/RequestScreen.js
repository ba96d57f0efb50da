import { useState } from 'react';
import { Comments } from '../../components/comments/Comments.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { AttachmentRow } from '../../components/requests/Attachments.js';
import { DecisionButtons, DecisionSheet } from '../../components/requests/Decision.js';
import { RequestFacts } from '../../components/requests/RequestFacts.js';
import { Steps } from '../../components/requests/Steps.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Group } from '../../components/ui/Group.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useAction } from '../../hooks/useAction.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const WITHDRAW_QUESTION = {
    title: 'Withdraw this request?',
    text: 'It can no longer be approved. You can make a new one.',
    action: 'Withdraw',
    danger: true,
};
const DELETE_QUESTION = { title: 'Delete this draft?', action: 'Delete', danger: true };

const RequesterButtons = ({ request: { id, status }, navigation }) => {
    const { requests } = useWorkspace();
    const [withdraw, withdrawing] = useAction(async () => {
        if (await confirm(WITHDRAW_QUESTION)) await requests.withdraw(id);
    });
    const [remove] = useAction(async () => {
        if (!(await confirm(DELETE_QUESTION))) return;
        await requests.removeDraft(id);
        navigation.goBack();
    });

    if (status === 'pending') {
        return (
            <ActionButton
                kind="outline"
                title="Withdraw request"
                busy={withdrawing}
                onPress={withdraw}
            />
        );
    }
    return (
        status === 'draft' && (
            <>
                <ActionButton
                    title="Edit and submit"
                    onPress={() => navigation.navigate('RequestEdit', { id })}
                />
                <ActionButton kind="outline" title="Delete draft" onPress={remove} />
            </>
        )
    );
};

export const RequestScreen = ({ navigation, route: { params } }) => {
    const { requests, userId } = useWorkspace();
    const [deciding, setDeciding] = useState(null);

    return (
        <RecordPage title="Request" found={useRecord(requests, '/requests', params.id)}>
            {(request) => (
                <>
                    <Card>
                        <RequestFacts request={request} />
                        <DecisionButtons request={request} onChoose={setDeciding} />
                        {request.requesterId === userId && (
                            <RequesterButtons request={request} navigation={navigation} />
                        )}
                    </Card>
                    {request.attachments.length > 0 && (
                        <Group title="Attachments" icon="paperclip">
                            {request.attachments.map((file) => (
                                <AttachmentRow key={file.id} file={file} />
                            ))}
                        </Group>
                    )}
                    <Steps request={request} />
                    {request.status !== 'draft' && (
                        <Comments parentType="request" record={request} />
                    )}
                    {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(null)} />}
                </>
            )}
        </RecordPage>
    );
};
