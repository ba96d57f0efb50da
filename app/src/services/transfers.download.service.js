import { offline, Refusal } from '../../../domain/errors.js';
import { refuse } from './transfers.link.service.js';

// The most that an interruption can cost.
const PIECE_BYTES = 4 * 1024 * 1024;

// A captive portal answers anything with its own page, which must not be stored as the file.
const IS_GENUINE = {
    content: (headers) => Boolean(headers['content-disposition']),
    thumbnail: (headers) => headers['content-type']?.startsWith('image/'),
    preview: (headers) => headers['content-type']?.startsWith('image/'),
    text: (headers) => headers['content-type']?.startsWith('application/json'),
};

const damaged = () =>
    new Refusal(502, 'DAMAGED', 'The download was damaged on its way. Try again.');
const noRoom = () => new Refusal(400, 'NO_ROOM', 'This device has no room for the file.');

/**
 * Returns `download(route, {variant, file?, onProgress?, signal?})`, giving `{path, sizeBytes}`.
 * With the `file` whose content it is, the bytes are checked, and a large one resumes.
 */
export function createDownloader({ platform: { localFiles } }, { vault, exchange }) {
    async function fetchBody(route, { variant, headers, onProgress, signal }) {
        const path = vault.newPath();
        try {
            const request = { method: 'GET', route, headers, into: path, onProgress, signal };
            const isPart = await exchange(request, (reply) => {
                if (![200, 206].includes(reply.status)) refuse(reply);
                if (!IS_GENUINE[variant](reply.headers)) throw offline();
                return reply.status === 206;
            });
            return { path, isPart };
        } catch (error) {
            await localFiles.remove(path);
            throw error;
        }
    }

    async function fetchInPieces(route, { file, onProgress, ...options }) {
        const path = await vault.pathFor(file);
        const measure = async () => ((await localFiles.exists(path)) ? localFiles.sizeOf(path) : 0);
        for (let held = await measure(); held < file.sizeBytes;) {
            const start = held;
            onProgress(start);
            const piece = await fetchBody(route, {
                ...options,
                headers: { range: `bytes=${start}-${start + PIECE_BYTES - 1}` },
                onProgress: (bytes) => onProgress(start + bytes),
            });
            // A proxy may ignore the range, and send it all.
            if (!piece.isPart) return localFiles.remove(path).then(() => piece);
            await localFiles.append(path, piece.path).finally(() => localFiles.remove(piece.path));
            held = await measure();
            // iOS reports no error when it cannot append.
            if (held <= start) throw noRoom();
        }
        return { path };
    }

    return async (route, options) => {
        const { file, signal } = options;
        const { path } = await (file?.sizeBytes > PIECE_BYTES
            ? localFiles.exclusively(`download ${file.id}`, signal, () =>
                  fetchInPieces(route, options),
              )
            : fetchBody(route, options));
        if (file && file.sha256 !== (await localFiles.sha256(path))) {
            await localFiles.remove(path);
            throw damaged();
        }
        return { path, sizeBytes: await localFiles.sizeOf(path) };
    };
}
