import { parseInput } from '../../../../domain/errors.js';
import { fileName } from '../../../../domain/files.js';
import { destinationOf, locationOf } from './locations.js';

export const DOCUMENT_UPLOAD = 'document';

/** Where an upload is bound for. */
export const uploadLocation = ({ target, meta }) =>
    target.fileId ? meta.location : (target.folderId ?? 'mine');

const newFile = (location, name, onClash) => ({
    purpose: 'document',
    folderId: destinationOf(location),
    name,
    onClash,
});

/** Documents on their way up, through the device's durable queue. */
export function createUploads({ http, transfers }, showChanges) {
    transfers.define(DOCUMENT_UPLOAD, { onDone: showChanges });

    const queue = (picked, target, location) =>
        transfers.add(picked, { tag: DOCUMENT_UPLOAD, target, meta: { location } });
    const asVersion = ({ id, version }) => ({ fileId: id, baseVersion: version });

    return {
        add: async (picked, location) =>
            queue(picked, newFile(location, parseInput(fileName, picked.name)), location),
        addVersion: (picked, file) => queue(picked, asVersion(file), locationOf(file)),

        /** For an upload refused as a namesake or as stale: the item in its way, and a free name. */
        async findClash(upload) {
            const { fileId, folderId, name } = upload.target;
            if (fileId) return { existing: await http.get(`/files/${fileId}`) };
            return http.get('/documents/name', { folderId: folderId ?? undefined, name });
        },
        retryAsVersion: (upload, file) => transfers.retry(upload.id, asVersion(file)),
        /** As a file of its own in `location`, under a free name if its own is taken. */
        retryAsCopy: (upload, location = uploadLocation(upload)) =>
            transfers.retry(upload.id, newFile(location, upload.name, 'keepBoth')),
    };
}
