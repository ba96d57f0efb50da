import { DataStore, Server, Upload } from '@tus/server';
import { Refusal } from '../../../../domain/errors.js';
import { newId } from '../../infra/ids.js';
import {
    appendPart,
    discardUpload,
    findUpload,
    getOwnUpload,
    openUpload,
    uploadGone,
} from './uploads.js';

const PART_BYTES = 4 * 1024 * 1024;
const STALLED_AFTER_MS = 60_000;
const FORWARDED_HEADERS = ['tus-resumable', 'upload-length', 'upload-offset'];

async function* inParts(stream) {
    const chunks = [];
    let bytes = 0;
    for await (const chunk of stream) {
        chunks.push(chunk);
        bytes += chunk.length;
        if (bytes < PART_BYTES) continue;
        yield Buffer.concat(chunks.splice(0));
        bytes = 0;
    }
    if (bytes) yield Buffer.concat(chunks);
}

/**
 * tus over our own parts. Its file store hides a full disk, and its S3 store needs a lock across
 * servers and can misreport the offset after a kill.
 */
class PartStore extends DataStore {
    extensions = ['creation', 'termination'];

    constructor(context) {
        super();
        this.context = context;
    }

    async getUpload(id) {
        const upload = await findUpload(this.context.db, id);
        if (!upload) throw uploadGone();
        return new Upload({ id, size: upload.sizeBytes, offset: upload.receivedBytes });
    }

    /** Stores two parts at a time while the next arrives. */
    async write(stream, id, start) {
        let [earlier, latest] = [start, start];
        for await (const part of inParts(stream)) {
            await earlier;
            [earlier, latest] = [latest, appendPart(this.context, id, latest, part)];
            // A failure is raised where it is next awaited.
            latest.catch(() => {});
        }
        return latest;
    }

    remove(id) {
        return discardUpload(this.context, id);
    }
}

async function* bodyUntilCut(raw) {
    raw.setTimeout(STALLED_AFTER_MS);
    try {
        yield* raw.iterator({ destroyOnReturn: false });
    } catch {
        // What arrived before the link broke is kept, for the next request to go on from.
    }
}

function toWebRequest({ method, params, headers, raw }) {
    const hasBody = method === 'PATCH';
    const names = [...FORWARDED_HEADERS, ...(hasBody ? ['content-type', 'content-length'] : [])];
    return new Request(`http://localhost/uploads/${params.id ?? ''}`, {
        method,
        headers: names.filter((name) => name in headers).map((name) => [name, headers[name]]),
        ...(hasBody && { body: ReadableStream.from(bodyUntilCut(raw)), duplex: 'half' }),
    });
}

/** The handler of every tus route. Only its uploader can reach an upload. */
export function createTusHandler(context) {
    const calls = new WeakMap();
    const tus = new Server({
        path: '/uploads',
        relativeLocation: true,
        allowedOrigins: () => false,
        // How long a stalled request may keep a newer one for the same upload waiting.
        lockDrainTimeout: 50,
        datastore: new PartStore(context),
        namingFunction: () => newId(),
        async onUploadCreate(webRequest, { id, size }) {
            await openUpload(context, calls.get(webRequest).actor, id, size);
            return {};
        },
        onResponseError(webRequest, error) {
            if (!error.status_code) calls.get(webRequest).error = error;
        },
    });

    return async (request, reply) => {
        const { actor, params } = request;
        if (params.id) await getOwnUpload(context.db, actor, params.id);

        const webRequest = toWebRequest(request);
        const call = { actor };
        calls.set(webRequest, call);
        const response = await tus.handleWeb(webRequest);
        reply.header('tus-resumable', '1.0.0');
        if (response.ok) {
            return reply.code(response.status).headers(Object.fromEntries(response.headers)).send();
        }
        // A body that was left half read would block the connection's next request.
        if (request.raw.readableDidRead) reply.header('connection', 'close');
        const reason = (await response.text()).trim();
        throw call.error ?? new Refusal(response.status, 'UPLOAD_REFUSED', reason);
    };
}
