import { Spinner } from '../common/Spinner.js';
import { Page } from './Page.js';
import { FailurePlaceholder } from './Placeholder.js';

/** A scrolling page about one record, `found` by `useRecord`. `children` is given the record. */
export const RecordPage = ({ found: { record, failure, onRetry }, children, ...header }) => {
    const missing = failure ? (
        <FailurePlaceholder failure={failure} onRetry={onRetry} />
    ) : (
        <Spinner />
    );
    return (
        <Page scroll {...header}>
            {record ? children(record) : missing}
        </Page>
    );
};
