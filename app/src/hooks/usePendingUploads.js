import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SCAN } from '../stores/documents/scans.js';
import { DOCUMENT_UPLOAD, uploadLocation } from '../stores/documents/uploads.js';
import { useWorkspace } from './useWorkspace.js';

/** Documents not yet on the server, refused ones first: `{id, location, failure, upload | scan}`. */
export function usePendingUploads() {
    const { transfers, outbox } = useWorkspace();
    const queued = useStore(transfers, ({ items }) => items);
    const scans = useStore(
        outbox,
        useShallow(({ items }) => items.filter(({ type }) => type === SCAN)),
    );

    const entries = [
        ...scans.map((scan) => {
            const pages = queued.filter(({ meta }) => meta?.scanId === scan.id);
            const { failure } = [scan, ...pages].find((part) => part.failure) ?? {};
            return { id: scan.id, location: scan.payload.location, failure, scan };
        }),
        ...queued
            .filter(({ tag }) => tag === DOCUMENT_UPLOAD)
            .map((upload) => {
                const { id, failure } = upload;
                return { id, location: uploadLocation(upload), failure, upload };
            }),
    ];
    return [...entries.filter((e) => e.failure), ...entries.filter((e) => !e.failure)];
}
