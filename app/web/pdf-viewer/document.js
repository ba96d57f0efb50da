import {
    getDocument,
    GlobalWorkerOptions,
    PDFDataRangeTransport,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { tell } from './host.js';

const RANGE_BYTES = 512 * 1024;
const beside = (name) => new URL(name, location.href).href;

async function startWorker() {
    const src = 'pdfjsWorker.js';
    if (location.protocol !== 'file:') {
        GlobalWorkerOptions.workerPort = new Worker(src);
        return;
    }
    // A page from file:// may start no worker. pdf.js then uses the script's global in its place.
    await new Promise((onload, onerror) =>
        document.head.append(
            Object.assign(document.createElement('script'), { src, onload, onerror }),
        ),
    );
}

let transport;

/** Opens a PDF of this length, asking the app for only those parts that are needed. */
export async function openDocument(length) {
    await startWorker();
    transport = new PDFDataRangeTransport(length, null);
    transport.requestDataRange = (start, end) => tell('need', { start, end });
    return getDocument({
        range: transport,
        rangeChunkSize: RANGE_BYTES,
        disableAutoFetch: true,
        disableStream: true,
        isEvalSupported: false,
        cMapUrl: beside('cmaps/'),
        standardFontDataUrl: beside('standard_fonts/'),
        wasmUrl: beside('wasm/'),
        // This also turns off colour profiles, some of which crash pdf.js and leave a blank picture.
        useWorkerFetch: false,
        verbosity: 0,
    }).promise;
}

export function receiveBytes({ start, base64 }) {
    const letters = atob(base64);
    const bytes = new Uint8Array(letters.length);
    for (let at = 0; at < bytes.length; at += 1) bytes[at] = letters.charCodeAt(at);
    transport.onDataRange(start, bytes);
}
