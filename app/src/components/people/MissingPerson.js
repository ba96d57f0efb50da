import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { Page } from '../ui/Page.js';
import { NotLoaded, Placeholder } from '../ui/Placeholder.js';

export const MissingPerson = () => {
    const { loading, failure, onReload } = useSyncStatus(useWorkspace().people);
    return (
        <Page title="Colleague">
            {loading || failure ? (
                <NotLoaded failure={failure} onRetry={onReload} />
            ) : (
                <Placeholder
                    icon="account-question-outline"
                    title="Not in the directory"
                    text="Go back and search by name."
                />
            )}
        </Page>
    );
};
