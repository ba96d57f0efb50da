import { createHash } from 'node:crypto';
import http from 'node:http';

const MIMES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png', txt: 'text/plain' };

function memoryFiles(stored) {
    function bytesAt(path) {
        if (!stored.has(path)) throw new Error(`No local file ${path}`);
        return stored.get(path);
    }
    const inFolder = (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));
    return {
        copyIn: async ({ bytes }, path) => void stored.set(path, bytes),
        fromBase64: async (base64) => describe(Buffer.from(base64, 'base64')),
        append: async (path, fromPath) =>
            void stored.set(
                path,
                Buffer.concat([stored.get(path) ?? Buffer.alloc(0), bytesAt(fromPath)]),
            ),
        exists: async (path) => stored.has(path),
        sizeOf: async (path) => bytesAt(path).length,
        sha256: async (path) => createHash('sha256').update(bytesAt(path)).digest('hex'),
        readText: async (path) => bytesAt(path).toString(),
        list: async (folder) => inFolder(folder).map((path) => path.slice(folder.length + 1)),
        remove: async (path) => void stored.delete(path),
        erase: async (folder) => inFolder(folder).forEach((path) => stored.delete(path)),
        exclusively: (_name, _signal, work) => work(),
        dump: () => Object.fromEntries(stored),
    };
}

const describe = (bytes) => ({ uri: 'picked:', bytes, sizeBytes: bytes.length });

function nodeWire(stored) {
    async function request({ method, url, headers, slice, into, onProgress, signal, ...faults }) {
        const body = slice && stored.get(slice.path).subarray(slice.start, slice.end);
        const length = body && { 'content-length': body.length };
        try {
            const reply = await new Promise((resolve, reject) => {
                const options = {
                    method,
                    headers: { ...headers, ...length },
                    signal,
                    agent: false,
                };
                const sending = http.request(url, options, resolve).on('error', reject);
                if (faults.stallAfterBytes) sending.write(body.subarray(0, faults.stallAfterBytes));
                else sending.end(body, () => body && onProgress(body.length));
            });
            const bytes = Buffer.concat(await reply.toArray());
            const isStored = into && reply.statusCode < 300;
            if (isStored) stored.set(into, bytes);
            const text = isStored ? '' : bytes.toString();
            return { status: reply.statusCode, headers: reply.headers, text };
        } catch (cause) {
            throw Object.assign(new Error('The link broke', { cause }), { code: 'NETWORK' });
        }
    }
    return { stallMs: 30_000, request };
}

export function testFileAdapters() {
    const stored = new Map();
    const exported = [];
    const denied = new Set();
    const isGranted = async (name) => !denied.has(name);
    const exportBy =
        (how) =>
        async (path, { name }) =>
            Boolean(exported.push({ how, name, bytes: stored.get(path) }));

    return {
        localFiles: memoryFiles(stored),
        wire: nodeWire(stored),
        exporter: { save: exportBy('save'), share: exportBy('share') },
        permissions: {
            denied,
            check: isGranted,
            request: isGranted,
            openSettings: async () => true,
        },
        exported,
        /** What a picker would give for this content. */
        pick: (
            name,
            content,
            mime = MIMES[name.split('.').pop()] ?? 'application/octet-stream',
        ) => ({
            name,
            mime,
            ...describe(Buffer.from(content)),
        }),
    };
}
