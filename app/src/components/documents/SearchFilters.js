import { FILE_KINDS } from '../../../../domain/search.js';
import { Notice } from '../ui/Notice.js';
import { Pills } from '../ui/Pills.js';
import { quoted } from './report.js';

const KINDS = [{ label: 'All' }, ...FILE_KINDS.map(({ id, label }) => ({ value: id, label }))];

/** `filters` is `{kind?, isNarrowed?}`: a narrowed search stays inside the open `folder`. */
export const SearchFilters = ({ filters, folder, fromDevice, onChange }) => (
    <>
        <Pills
            label="Type"
            options={KINDS}
            value={filters.kind}
            onChange={(kind) => onChange({ ...filters, kind })}
        />
        {folder && (
            <Pills
                label="Where"
                options={[
                    { value: false, label: 'Everywhere' },
                    { value: true, label: `In ${quoted(folder.name)}` },
                ]}
                value={Boolean(filters.isNarrowed)}
                onChange={(isNarrowed) => onChange({ ...filters, isNarrowed })}
            />
        )}
        {fromDevice && (
            <Notice
                tone="neutral"
                icon="cloud-off-outline"
                text="You're offline, so only the names saved on this device were searched."
            />
        )}
    </>
);
