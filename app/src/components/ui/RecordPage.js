import { Page } from './Page.js';
import { NotLoaded } from './Placeholder.js';

/** A scrolling page about one record, `found` by `useRecord`. `children` is given the record. */
export const RecordPage = ({ found: { record, failure, onRetry }, children, ...header }) => (
    <Page scroll {...header}>
        {record ? children(record) : <NotLoaded failure={failure} onRetry={onRetry} />}
    </Page>
);
