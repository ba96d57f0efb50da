import { RequestForm } from '../../components/requests/RequestForm.js';
import { Page } from '../../components/ui/Page.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

export const RequestEditScreen = ({ navigation, route: { params = {} } }) => {
    const { requests } = useWorkspace();
    const found = useRecord(requests, '/requests', params.id);

    async function create(details) {
        const { id } = await requests.create(details);
        navigation.replace('Request', { id });
    }
    async function rewrite(details) {
        await requests.rewriteDraft(params.id, details);
        navigation.goBack();
    }

    return params.id ? (
        <RecordPage title="Edit draft" found={found}>
            {(draft) => <RequestForm saved={draft} onSubmit={rewrite} />}
        </RecordPage>
    ) : (
        <Page scroll title="New request">
            <RequestForm onSubmit={create} />
        </Page>
    );
};
