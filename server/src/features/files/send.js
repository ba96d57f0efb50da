import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import parseRange from 'range-parser';
import { Refusal } from '../../../../domain/errors.js';

// Anything that a browser might run, or that a client might parse as an answer of the API.
const ACTIVE_TYPES = /html|[/+]xml$|script|json|css|wasm/;

/** Headers under which a browser saves the bytes and never runs them. */
export function sendAsDownload(reply, { mime, name }) {
    return reply.type(ACTIVE_TYPES.test(mime) ? 'application/octet-stream' : mime).headers({
        'content-disposition': dispositionOf(name),
        'content-security-policy': "sandbox; default-src 'none'",
    });
}

function dispositionOf(name) {
    if (!name) return 'attachment';
    const flatName = name.replace(/[/\\]/g, '_');
    return contentDisposition(flatName, { fallback: flatName.replace(/[^ -~]/g, '_') });
}

/** One satisfiable range, or undefined to send it all, as HTTP allows for any other request. */
function requestedRange({ headers }, reply, sizeBytes, etag) {
    if (!headers.range || !sizeBytes || (headers['if-range'] ?? etag) !== etag) return undefined;
    // A suffix longer than the file means all of it.
    if (Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]) > sizeBytes) return undefined;

    const ranges = parseRange(sizeBytes, headers.range, { combine: true });
    if (ranges === -1) {
        reply.header('content-range', `bytes */${sizeBytes}`);
        throw new Refusal(416, 'BAD_RANGE', 'That range is outside the file');
    }
    return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Answers with a blob, whole or in part. Return its result from the route. */
export async function sendBlob({ blobs }, request, reply, { sha256, sizeBytes, mime, name }) {
    const etag = `"${sha256}"`;
    if (request.headers['if-none-match'] === etag) return reply.code(304).headers({ etag }).send();

    const range = requestedRange(request, reply, sizeBytes, etag);
    const body = request.method === 'HEAD' ? Readable.from([]) : await blobs.read(sha256, range);
    if (range) {
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    }
    const length = range ? range.end - range.start + 1 : sizeBytes;
    return sendAsDownload(reply, { mime, name })
        .headers({ etag, 'accept-ranges': 'bytes', 'content-length': length })
        .send(body);
}
