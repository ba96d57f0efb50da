import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { Spinner } from '../common/Spinner.js';
import { Page } from '../ui/Page.js';
import { Placeholder } from '../ui/Placeholder.js';

export const MissingPerson = () => (
    <Page title="Colleague">
        {useSyncStatus(useWorkspace().people).loading ? (
            <Spinner />
        ) : (
            <Placeholder
                icon="account-question-outline"
                title="Not in the directory"
                text="Go back and search by name."
            />
        )}
    </Page>
);
