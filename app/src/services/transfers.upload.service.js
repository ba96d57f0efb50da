import { tooLarge } from '../../../domain/errors.js';
import { HASH_MISMATCH, UPLOAD_GONE, UPLOAD_INCOMPLETE } from '../../../domain/files.js';
import { MAX_UPLOAD_BYTES } from '../../../domain/limits.js';
import { byteSize } from '../utils/wording.js';
import { stampOf } from './outbox.service.js';
import { stopIfCancelled } from './transfers.link.service.js';
import { createTus } from './transfers.tus.service.js';

const NEEDS_SENDING_AGAIN = [UPLOAD_GONE, UPLOAD_INCOMPLETE, HASH_MISMATCH];

/** The refusal of a picked file that is too large to upload, or null. */
export const sizeRefusal = ({ name, sizeBytes }) =>
    sizeBytes > MAX_UPLOAD_BYTES
        ? tooLarge(`"${name}" is over the limit of ${byteSize(MAX_UPLOAD_BYTES)} for one file`)
        : null;

/** Takes one file from the picker to the server. When to do so is the caller's business. */
export function createUploader({ platform: { localFiles, device }, http }, { vault, exchange }) {
    const sendBytes = createTus(exchange);

    function record({ id, name, madeAt, sha256, target }, uploadId) {
        const { fileId, bytesOnly, ...details } = target;
        if (bytesOnly) return undefined;
        const body = { ...details, uploadId, sha256, ...stampOf({ id, madeAt }, device) };
        return fileId
            ? http.post(`/files/${fileId}/versions`, body)
            : http.post('/files', { name, ...body });
    }

    async function sendAndRecord(upload, { note, onProgress, signal }) {
        let { uploadId } = upload;
        if (!upload.isSent) {
            const onCreated = (id) => note({ uploadId: id });
            uploadId = await sendBytes(upload, { onCreated, onProgress, signal });
            // If the next reply is lost, the upload may be used up, and must not be sent again.
            await note({ isSent: true });
        }
        stopIfCancelled(signal);
        return { file: await record(upload, uploadId), uploadId, sha256: upload.sha256 };
    }

    return {
        /** Copies a picked file into the app's own storage, and describes the upload to be made. */
        async prepare(picked, { id, target }) {
            if (sizeRefusal(picked)) throw sizeRefusal(picked);
            const path = await vault.copyIn(picked);
            const { name, mime } = picked;
            // Some pickers do not know the size, or know that of the original before conversion.
            const copy = { name, mime, path, sizeBytes: await localFiles.sizeOf(path) };
            if (sizeRefusal(copy)) {
                await localFiles.remove(path);
                throw sizeRefusal(copy);
            }
            return { ...copy, id, target, madeAt: new Date(device.now()).toISOString() };
        },

        /** Gives `{file, uploadId, sha256}`. `note(changes)` keeps what a later try needs. */
        async send(upload, { note = () => {}, onProgress = () => {}, signal }) {
            const sha256 = upload.sha256 ?? (await localFiles.sha256(upload.path));
            await note({ sha256 });
            const options = { note, onProgress, signal };
            try {
                return await sendAndRecord({ ...upload, sha256 }, options);
            } catch (error) {
                if (!NEEDS_SENDING_AGAIN.includes(error.code)) throw error;
                const afresh = { uploadId: null, isSent: false };
                await note(afresh);
                return sendAndRecord({ ...upload, sha256, ...afresh }, options);
            }
        },
    };
}
