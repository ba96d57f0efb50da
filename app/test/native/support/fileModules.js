// Stand-ins for the native modules that hold and move files, on a real folder and real HTTP. What
// they take, return and refuse follows the libraries' Kotlin, Java and Objective-C sources.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';

const home = fs.mkdtempSync(path.join(tmpdir(), 'phone-'));
afterAll(() => fs.rmSync(home, { recursive: true, force: true }));

export const folders = {
    DocumentDirectoryPath: `${home}/Documents`,
    CachesDirectoryPath: `${home}/Caches`,
    MainBundlePath: '/Apps/Employee Workflow.app',
};

/** Writes a file as a picker or the camera would, and gives its percent-encoded address. */
export function leaveInCache(name, content) {
    const file = path.join(folders.CachesDirectoryPath, randomUUID(), name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
    return pathToFileURL(file).href;
}

export const filesOnPhone = () =>
    fs
        .readdirSync(home, { recursive: true })
        .filter((name) => fs.statSync(path.join(home, name)).isFile());

const part = (file, start, end) => fs.readFileSync(file).subarray(start, end);

const ReactNativeFs = {
    getConstants: () => folders,
    mkdir: jest.fn(async (folder) => void fs.mkdirSync(folder, { recursive: true })),
    exists: async (file) => fs.existsSync(file),
    stat: async (file) => ({ size: fs.statSync(file).size }),
    // iOS refuses to copy onto a file that exists.
    copyFile: async (from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
    moveFile: async (from, to) => fs.renameSync(from, to),
    unlink: async (file) => fs.rmSync(file, { recursive: true }),
    readDir: async (folder) => fs.readdirSync(folder).map((name) => ({ name })),
    readFile: async (file) => fs.readFileSync(file, 'base64'),
    read: async (file, length, start) => part(file, start, start + length).toString('base64'),
    writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
};

const FILE_BODY = 'ReactNativeBlobUtil-file://';
const requests = new Map();
const capitalized = (name) => name.replace(/\b\w/g, (letter) => letter.toUpperCase());

function fetchBlob(options, taskId, method, url, headers, body, done) {
    const asSent = Platform.OS === 'ios' ? JSON.stringify : (details) => details;
    const emit = (event, details) =>
        DeviceEventEmitter.emit(`ReactNativeBlobUtil${event}`, asSent({ taskId, ...details }));
    const sent = body ? fs.readFileSync(body.replace(FILE_BODY, '')) : undefined;

    async function receive(reply) {
        const bytes = Buffer.concat(await reply.toArray());
        const named = Object.entries(reply.headers).map(([name, value]) => [
            capitalized(name),
            value,
        ]);
        emit('State', { status: reply.statusCode, headers: Object.fromEntries(named) });
        emit('Progress', { written: bytes.length });
        if (!options.path) return done(null, 'utf8', bytes.toString());
        // Whatever the status, the body goes to the file.
        fs.writeFileSync(options.path, bytes);
        done(null, 'path', options.path);
    }
    const fail = (error) => done(error.message);
    const request = http
        .request(url, { method, headers, agent: false }, (reply) => receive(reply).catch(fail))
        .on('error', fail)
        .end(sent, () => sent && emit('Progress-upload', { written: sent.length }));
    requests.set(taskId, request);
}

const ReactNativeBlobUtil = {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
    enableProgressReport() {},
    enableUploadProgressReport() {},
    fetchBlob: jest.fn(fetchBlob),
    fetchBlobForm() {},
    cancelRequest: (taskId) => requests.get(taskId).destroy(),
    stat: (file, done) => done(null, { size: String(fs.statSync(file).size) }),
    slice: async (file, to, start, end) => fs.writeFileSync(to, part(file, start, end)),
    // With the encoding 'uri', the data is the path of another file.
    writeFile: async (file, encoding, data, _transform, append) =>
        fs.writeFileSync(
            file,
            encoding === 'uri' ? fs.readFileSync(data) : Buffer.from(data, encoding),
            {
                flag: append ? 'a' : 'w',
            },
        ),
    hash: async (file, algorithm) =>
        createHash(algorithm).update(fs.readFileSync(file)).digest('hex'),
};

export const fileModules = {
    ReactNativeFs,
    ReactNativeBlobUtil,
    RNDocumentPicker: {
        pick: jest.fn(),
        keepLocalCopy: jest.fn(),
        saveDocument: jest.fn(),
        writeDocuments: jest.fn(),
    },
    ImagePicker: { launchImageLibrary: jest.fn() },
    RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
    RNCameraKitModule: { capture: jest.fn() },
    RNCImageEditor: { cropImage: jest.fn() },
};
