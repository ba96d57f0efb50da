import { PendingRow } from '../../components/documents/PendingRow.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { usePendingUploads } from '../../hooks/usePendingUploads.js';
import { useUploadTrouble } from '../../hooks/useUploadTrouble.js';

const NONE = {
    icon: 'cloud-check-outline',
    tone: 'success',
    title: 'Everything is uploaded',
    text: 'Files that you add while offline wait here, and go up when you are back.',
};

export const UploadsScreen = () => {
    const { sheets, retry } = useUploadTrouble();

    return (
        <Page title="Uploads">
            <RecordList
                items={usePendingUploads()}
                placeholder={NONE}
                renderItem={(entry) => <PendingRow entry={entry} onRetry={retry} />}
            />
            {sheets}
        </Page>
    );
};
