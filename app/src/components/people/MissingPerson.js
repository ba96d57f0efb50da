import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { Spinner } from '../common/Spinner.js';
import { Page } from '../ui/Page.js';
import { FailurePlaceholder, Placeholder } from '../ui/Placeholder.js';

export const MissingPerson = () => {
    const { loading, failure, onReload } = useSyncStatus(useWorkspace().people);
    return (
        <Page title="Colleague">
            {loading && <Spinner />}
            {failure && <FailurePlaceholder failure={failure} onRetry={onReload} />}
            {!loading && !failure && (
                <Placeholder
                    icon="account-question-outline"
                    title="Not in the directory"
                    text="Go back and search by name."
                />
            )}
        </Page>
    );
};
