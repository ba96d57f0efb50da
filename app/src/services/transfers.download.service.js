import { offline, Refusal } from '../../../domain/errors.js';
import { refuse } from './transfers.link.service.js';

// A captive portal answers anything with its own page, which must not be stored as the file.
const IS_GENUINE = {
    content: (headers) => Boolean(headers['content-disposition']),
    thumbnail: (headers) => headers['content-type']?.startsWith('image/'),
    preview: (headers) => headers['content-type']?.startsWith('image/'),
    text: (headers) => headers['content-type']?.startsWith('application/json'),
};

const damaged = () =>
    new Refusal(502, 'DAMAGED', 'The download was damaged on its way. Try again.');

/** Returns `download(route, {variant, sha256?, onProgress?, signal?})`, giving `{path, sizeBytes}`. */
export function createDownloader({ platform: { localFiles } }, { vault, exchange }) {
    return async (route, { variant, sha256, onProgress, signal }) => {
        const path = vault.newPath();
        try {
            await exchange({ method: 'GET', route, into: path, onProgress, signal }, (reply) => {
                if (reply.status !== 200) refuse(reply);
                if (!IS_GENUINE[variant](reply.headers)) throw offline();
            });
            if (sha256 && sha256 !== (await localFiles.sha256(path))) throw damaged();
            return { path, sizeBytes: await localFiles.sizeOf(path) };
        } catch (error) {
            await localFiles.remove(path);
            throw error;
        }
    };
}
