import { unavailable } from '../../../../domain/errors.js';
import { UPLOAD_GONE } from '../../../../domain/files.js';
import { newKey } from '../../utils/keys.js';
import { destinationOf } from './locations.js';

export const SCAN = 'scan';

/**
 * A scan waits in the outbox, as `{name, location, uploadIds}`, while its pages go up beside it. The
 * server then makes them into one PDF.
 */
export function createScans({ http, outbox, transfers }, showChanges) {
    const pagesOf = (scanId) =>
        transfers.getState().items.filter(({ meta }) => meta?.scanId === scanId);

    const dropPages = ({ scanId }) =>
        Promise.all(pagesOf(scanId).map(({ id }) => transfers.cancel(id)));

    async function sendPagesAgain(payload) {
        await outbox.rewrite(payload.scanId, {
            ...payload,
            uploadIds: payload.uploadIds.map(() => null),
        });
        for (const { id } of pagesOf(payload.scanId)) await transfers.sendAgain(id);
        // Temporary, so that the scan stays queued.
        throw unavailable('The pages are being sent again');
    }

    outbox.define(SCAN, {
        describe: ({ name }) => `Scan “${name}”`,
        isReady: ({ uploadIds }) => uploadIds.every(Boolean),
        async send(payload, stamp) {
            const { scanId, name, location, uploadIds } = payload;
            const folderId = destinationOf(location);
            await http.post('/scans', { name, folderId, uploadIds, ...stamp }).catch((error) => {
                if (error.code !== UPLOAD_GONE || !pagesOf(scanId).length) throw error;
                return sendPagesAgain(payload);
            });
            await dropPages(payload);
            showChanges();
        },
        onDiscard: dropPages,
    });

    const find = (scanId) => outbox.getState().items.find(({ id }) => id === scanId);

    transfers.define(SCAN, {
        // The server keeps an unused upload for a week, and a scan may wait longer.
        staysUntilCancelled: true,
        async onDone({ uploadId }, { meta: { scanId, page } }) {
            await outbox.load();
            const payload = find(scanId)?.payload;
            if (!payload) return;
            const uploadIds = payload.uploadIds.map((id, index) =>
                index === page ? uploadId : id,
            );
            await outbox.rewrite(scanId, { ...payload, uploadIds });
        },
    });

    return {
        async add(pages, name, location) {
            const scanId = newKey();
            const uploadIds = pages.map(() => null);
            await outbox.add(SCAN, { scanId, name, location, uploadIds }, { id: scanId });
            try {
                for (const [page, picked] of pages.entries()) {
                    const meta = { scanId, page };
                    await transfers.add(picked, { tag: SCAN, target: { bytesOnly: true }, meta });
                }
            } catch (error) {
                await outbox.discard(scanId);
                throw error;
            }
        },
        /** Tries again whatever part of it was refused, in another `location` if one is given. */
        async retry({ id, payload }, location = payload.location) {
            await outbox.rewrite(id, { ...payload, location });
            for (const page of pagesOf(id)) if (page.failure) await transfers.retry(page.id);
            await outbox.retry(id);
        },
    };
}
