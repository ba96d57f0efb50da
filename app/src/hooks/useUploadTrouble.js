import { useIsFocused } from '@react-navigation/native';
import { create, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { NAME_TAKEN, STALE_VERSION } from '../../../domain/documents.js';
import { ClashSheet } from '../components/documents/ClashSheet.js';
import { FolderPicker } from '../components/documents/FolderPicker.js';
import { quoted } from '../components/documents/report.js';
import { DOCUMENT_UPLOAD } from '../stores/documents/uploads.js';
import { useSheet } from './useSheet.js';
import { useWorkspace } from './useWorkspace.js';

const isClash = (failure) => [NAME_TAKEN, STALE_VERSION].includes(failure?.code);
const isOutOfReach = (failure) => ['NOT_FOUND', 'FORBIDDEN'].includes(failure?.code);

// Shared by all screens, so that a question that was put off is not asked again in each folder.
const usePostponed = create(() => ({ ids: [] }));
const setPostponedIds = (ids) => usePostponed.setState({ ids });

/**
 * `{sheets, retry}` for refused uploads. A clash is asked about at once. `retry(entry)` asks again,
 * or asks for another folder if the first is out of reach.
 */
export function useUploadTrouble() {
    const { documents, transfers } = useWorkspace();
    const isFocused = useIsFocused();
    const [picker, show] = useSheet();
    const postponedIds = usePostponed(({ ids }) => ids);
    const clashes = useStore(
        transfers,
        useShallow(({ items }) =>
            items.filter(({ tag, failure }) => tag === DOCUMENT_UPLOAD && isClash(failure)),
        ),
    );
    const [upload, ...others] = clashes.filter(({ id }) => !postponedIds.includes(id));

    function retry({ id, failure, scan, upload: refused }) {
        if (refused && isClash(failure))
            return setPostponedIds(postponedIds.filter((other) => other !== id));
        if (!isOutOfReach(failure)) return scan ? documents.scans.retry(scan) : transfers.retry(id);
        show(FolderPicker, {
            title: `Choose another folder for ${quoted((refused ?? scan.payload).name)}`,
            action: 'Upload here',
            items: [{ kind: 'file' }],
            onChoose: ({ location }) =>
                scan
                    ? documents.scans.retry(scan, location)
                    : documents.uploads.retryAsCopy(refused, location),
        });
    }

    const sheets = (
        <>
            {picker}
            {isFocused && upload && (
                <ClashSheet
                    key={upload.id}
                    upload={upload}
                    others={others}
                    onClose={() => setPostponedIds(clashes.map(({ id }) => id))}
                />
            )}
        </>
    );
    return { sheets, retry };
}
