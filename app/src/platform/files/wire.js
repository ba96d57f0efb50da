import { readFile } from '@dr.pogodin/react-native-fs';
import { DeviceEventEmitter } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { newPassingPlace, newPlaceOf, placeOf, removeIfPresent } from './places.js';

const PROGRESS = { interval: 200 };

const broken = (cause) =>
    Object.assign(new Error('The link broke', { cause }), { code: 'NETWORK' });

const inLowerCase = (headers) =>
    Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

// The library leaves each request's progress listener behind, and they all parse every later event.
let running = 0;
async function sweepingUp(task) {
    running += 1;
    try {
        return await task;
    } finally {
        running -= 1;
        if (!running) DeviceEventEmitter.removeAllListeners('ReactNativeBlobUtilProgress');
    }
}

async function send({ method, url, headers, onProgress, signal }, { from, to }) {
    if (signal.aborted) throw broken();
    // A redirect could take the token to another host, and the system's cache outlives a sign-out.
    const task = BlobUtil.config({ followRedirect: false, ...(to && { path: to }) }).fetch(
        method,
        url,
        { ...headers, 'cache-control': 'no-store' },
        from && BlobUtil.wrap(from),
    );
    task[from ? 'uploadProgress' : 'progress'](PROGRESS, (bytes) => onProgress(bytes));
    signal.addEventListener('abort', () => task.cancel());
    const reply = await sweepingUp(task).catch((cause) => Promise.reject(broken(cause)));

    const { status, headers: replyHeaders } = reply.info();
    let text = '';
    if (!to) text = await reply.text();
    else if (status >= 300) text = await readFile(to, 'utf8').catch(() => '');
    return { status, headers: inLowerCase(replyHeaders), text };
}

/** HTTP with bodies in files, so that no file passes through JavaScript's memory. */
export const wire = {
    stallMs: 30_000,
    async request({ slice, into, ...request }) {
        if (!slice) return send(request, { to: into && (await newPlaceOf(into)) });
        // The library can send only a whole file.
        const from = await newPassingPlace('chunk.bin');
        try {
            await BlobUtil.fs.slice(placeOf(slice.path), from, slice.start, slice.end);
            return await send(request, { from });
        } finally {
            await removeIfPresent(from.slice(0, from.lastIndexOf('/')));
        }
    },
};
