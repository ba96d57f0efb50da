import { blobs } from './blobs.web.js';

const broken = () => Object.assign(new Error('The link broke'), { code: 'NETWORK' });

function headersOf(xhr) {
    const lines = xhr.getAllResponseHeaders().trim().split('\r\n');
    return Object.fromEntries(lines.map((line) => line.split(/: (.*)/)));
}

// fetch cannot report the progress of an upload.
function send({ method, url, headers, onProgress, signal }, body) {
    return new Promise((resolve, reject) => {
        if (signal.aborted) throw broken();
        const xhr = new XMLHttpRequest();
        xhr.open(method, url);
        xhr.responseType = 'blob';
        for (const header of Object.entries(headers)) xhr.setRequestHeader(...header);
        (body ? xhr.upload : xhr).onprogress = ({ loaded }) => onProgress(loaded);
        xhr.onload = () => resolve(xhr);
        xhr.onerror = xhr.onabort = () => reject(broken());
        signal.addEventListener('abort', () => xhr.abort());
        xhr.send(body);
    });
}

export const wire = {
    stallMs: 30_000,
    async request({ slice, into, ...request }) {
        const body = slice && (await blobs.at(slice.path)).slice(slice.start, slice.end);
        const xhr = await send(request, body);
        const isStored = into && xhr.status < 300;
        if (isStored) await blobs.put(into, xhr.response);
        const text = isStored ? '' : await xhr.response.text();
        return { status: xhr.status, headers: headersOf(xhr), text };
    },
};
