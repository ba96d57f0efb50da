import { answerPermission, native } from '../support/nativeModules.js';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';
import { filesOnPhone, folders, leaveInCache } from '../support/fileModules.js';
import { exporter } from '../../../src/platform/files/exporter.js';
import { localFiles } from '../../../src/platform/files/localFiles.js';
import { pickers } from '../../../src/platform/files/pickers.js';
import { wire } from '../../../src/platform/files/wire.js';
import { permissions } from '../../../src/platform/permissions.js';

const { RNDocumentPicker, ImagePicker, RNShare, RNPermissions } = native;
const CANCELLED = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

const contentAt = (uri) => readFileSync(fileURLToPath(uri), 'utf8');
const store = (path, content) =>
    localFiles.copyIn({ uri: leaveInCache('50% #1.txt', content) }, path);

afterEach(async () => {
    jest.clearAllMocks();
    await localFiles.erase('me');
});

describe('local files', () => {
    test('are copied in, read in parts, hashed and kept out of backups', async () => {
        await store('me/a.bin', 'abc');
        expect(await localFiles.sizeOf('me/a.bin')).toBe(3);
        expect(await localFiles.readBase64('me/a.bin', 1, 3)).toBe(btoa('bc'));
        expect(await localFiles.sha256('me/a.bin')).toMatch(/^ba7816bf8f01cfea/);
        expect(contentAt((await localFiles.lendUri('me/a.bin')).uri)).toBe('abc');
        expect(native.ReactNativeFs.mkdir).toHaveBeenCalledWith(
            `${folders.DocumentDirectoryPath}/files/me`,
            {
                NSURLIsExcludedFromBackupKey: true,
            },
        );
    });

    test('are joined from pieces', async () => {
        await store('me/piece.bin', 'abc');
        await localFiles.append('me/whole.bin', 'me/piece.bin');
        await localFiles.append('me/whole.bin', 'me/piece.bin');
        expect(await localFiles.readText('me/whole.bin')).toBe('abcabc');
    });

    test('hold text in any script, and a drawing made in the app', async () => {
        const text = 'Báo cáo 报告 🙂';
        await localFiles.copyIn(
            await localFiles.fromBase64(Buffer.from(text).toString('base64')),
            'me/a.bin',
        );
        expect(await localFiles.readText('me/a.bin')).toBe(text);
    });

    test('can be listed and removed when absent, and erased with all that was passing through', async () => {
        expect(await localFiles.list('me')).toEqual([]);
        await localFiles.remove('me/never.bin');
        const before = filesOnPhone();
        await localFiles.copyIn(await localFiles.fromBase64('AAAA'), 'me/a.bin');
        expect(await localFiles.list('me')).toEqual(['a.bin']);
        await localFiles.erase('me');
        expect(filesOnPhone()).toEqual(before);
    });
});

describe('the file picker', () => {
    const chosen = {
        uri: 'content://documents/7',
        name: 'Q1 #2, 50%.pdf',
        type: 'application/pdf',
        size: null,
    };

    test('gives a local copy under the chosen name, with its true size', async () => {
        RNDocumentPicker.pick.mockResolvedValue([chosen]);
        RNDocumentPicker.keepLocalCopy.mockImplementation(
            async ({ files: [{ uri, fileName }] }) => [
                { status: 'success', sourceUri: uri, localUri: leaveInCache(fileName, '%PDF') },
            ],
        );
        const [picked] = await pickers.files({ multiple: true });
        expect(RNDocumentPicker.pick.mock.calls[0][0].allowMultiSelection).toBe(true);
        expect(picked).toMatchObject({ name: chosen.name, mime: 'application/pdf', sizeBytes: 4 });
        expect(contentAt(picked.uri)).toBe('%PDF');
    });

    test('gives nothing when cancelled, and reports a copy that failed', async () => {
        RNDocumentPicker.pick.mockRejectedValueOnce(CANCELLED).mockResolvedValueOnce([chosen]);
        RNDocumentPicker.keepLocalCopy.mockResolvedValue([
            { status: 'error', copyError: 'ENOSPC' },
        ]);
        expect(await pickers.files({})).toEqual([]);
        await expect(pickers.files({})).rejects.toThrow('"Q1 #2, 50%.pdf" could not be read');
    });

    test('gives an empty file, which Android refuses to copy', async () => {
        RNDocumentPicker.pick.mockResolvedValue([{ ...chosen, size: 0 }]);
        RNDocumentPicker.keepLocalCopy.mockResolvedValue([
            { status: 'error', copyError: 'No data was copied to the destination file' },
        ]);
        expect(contentAt((await pickers.files({}))[0].uri)).toBe('');
    });

    test('does not copy what is too large to upload', async () => {
        RNDocumentPicker.pick.mockResolvedValue([{ ...chosen, size: 2 ** 31 }]);
        expect(await pickers.files({})).toMatchObject([{ sizeBytes: 2 ** 31 }]);
        expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
    });
});

describe('the gallery', () => {
    const answer = (response) =>
        ImagePicker.launchImageLibrary.mockImplementationOnce((_options, done) => done(response));
    const JPEG = '\xff\xd8\xff';
    const asset = (fileName, bytes = JPEG, type = 'image/jpg') => ({
        uri: leaveInCache(fileName, Buffer.from(bytes, 'latin1')),
        fileName,
        type,
    });

    test('scales on request, and names what iOS leaves nameless', async () => {
        answer({ assets: [asset('IMG_1.jpg'), asset('0B5C7E1A-3F2D-4C6B-9A8E-1D2F3A4B5C6D.jpg')] });
        const picked = await pickers.photos({ multiple: true, scaleDown: true });
        expect(ImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
            maxWidth: 2048,
            maxHeight: 2048,
            selectionLimit: 30,
        });
        expect(picked.map(({ name }) => name)).toEqual([
            'IMG_1.jpg',
            expect.stringMatching(/^Photo .* \(2\)\.jpg$/),
        ]);
    });

    test('names a photo for what it holds', async () => {
        answer({
            assets: [
                asset('Converted.HEIC', JPEG, 'image/heic'),
                asset('Original.jpg', '\0\0\0\x18ftypheic'),
                asset('Kept.JPEG'),
                asset('Kept.png', '\x89PNG', 'image/png'),
            ],
        });
        expect(await pickers.photos({ multiple: true })).toMatchObject([
            { name: 'Converted.jpg', mime: 'image/jpeg' },
            { name: 'Original.heic', mime: 'image/heic' },
            { name: 'Kept.JPEG', mime: 'image/jpeg' },
            { name: 'Kept.png', mime: 'image/png' },
        ]);
    });

    test('otherwise asks for the original, and tells cancelling from failing', async () => {
        answer({ didCancel: true });
        expect(await pickers.photos({})).toEqual([]);
        expect(ImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
            maxWidth: 0,
            quality: 1,
            selectionLimit: 1,
        });
        answer({ errorCode: 'others' });
        await expect(pickers.photos({})).rejects.toThrow('could not be opened');
    });
});

describe('handing a file to the device', () => {
    const file = { name: 'Báo cáo #2, 50%.pdf', mime: 'application/pdf' };
    const dialog = Platform.select({
        android: RNDocumentPicker.saveDocument,
        ios: RNDocumentPicker.writeDocuments,
    });
    const sharedUri = () => RNShare.open.mock.calls.map(([{ url, urls }]) => url ?? urls[0]).at(-1);
    beforeEach(() => store('me/a.bin', 'bytes'));

    test('saves it under its name, and tells cancelling from failing', async () => {
        RNDocumentPicker.writeDocuments.mockResolvedValue([
            { uri: 'content://saved', error: null },
        ]);
        expect(await exporter.save('me/a.bin', file)).toBe(true);
        const [
            {
                sourceUris: [uri],
                ...options
            },
        ] = dialog.mock.calls[0];
        expect(options).toMatchObject({ fileName: file.name, mimeType: file.mime });
        expect([fileURLToPath(uri).split('/').pop(), contentAt(uri)]).toEqual([file.name, 'bytes']);

        dialog.mockRejectedValueOnce(CANCELLED);
        expect(await exporter.save('me/a.bin', file)).toBe(false);
        RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No space' }]);
        await expect(exporter.save('me/a.bin', file)).rejects.toThrow('No space');

        await store('me/empty.bin', '');
        RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
        expect(await exporter.save('me/empty.bin', file)).toBe(true);
    });

    test.each([
        ['../../secret.pdf', '.._.._secret.pdf'],
        ['..', 'file'],
        [`${'报'.repeat(250)}.pdf`, `${'报'.repeat(55)}.pdf`],
    ])('shares it from the cache folder, whatever its name (%#)', async (name, safeName) => {
        RNShare.open.mockResolvedValue({ success: false, message: 'dismissed' });
        expect(await exporter.share('me/a.bin', { ...file, name })).toBe(false);
        const [folder, , shared] = fileURLToPath(sharedUri())
            .replace(`${folders.CachesDirectoryPath}/`, '')
            .split('/');
        expect([folder, shared]).toEqual(['passing', safeName]);
    });
});

describe('the wire', () => {
    let answer;
    const server = http.createServer((request, response) => answer(request, response));
    beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => server.close().closeAllConnections());
    const request = (options) =>
        wire.request({
            method: 'GET',
            url: `http://127.0.0.1:${server.address().port}/`,
            headers: {},
            onProgress() {},
            signal: new AbortController().signal,
            ...options,
        });

    test('sends a slice with progress, follows no redirect, and leaves no chunk behind', async () => {
        await store('me/a.bin', '0123456789');
        const before = filesOnPhone();
        answer = async (incoming, response) =>
            response.setHeader('upload-offset', 4).end(Buffer.concat(await incoming.toArray()));
        const onProgress = jest.fn();
        const reply = await request({
            method: 'PATCH',
            slice: { path: 'me/a.bin', start: 0, end: 4 },
            onProgress,
        });

        expect(reply).toMatchObject({
            status: 200,
            text: '0123',
            headers: { 'upload-offset': '4' },
        });
        expect(onProgress).toHaveBeenCalledWith(4);
        expect(native.ReactNativeBlobUtil.fetchBlob.mock.calls[0][0].followRedirect).toBe(false);
        expect(filesOnPhone()).toEqual(before);
    });

    test('downloads into a file, and gives the text of a refusal', async () => {
        answer = (_incoming, response) => response.end('content');
        await request({ into: 'me/a.bin' });
        expect(await localFiles.readText('me/a.bin')).toBe('content');
        expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(0);
        answer = (_incoming, response) => response.writeHead(404).end('{"error":"Không có"}');
        expect(await request({ into: 'me/b.bin' })).toMatchObject({
            status: 404,
            text: '{"error":"Không có"}',
        });
    });

    test('reports a cut link and an abort alike', async () => {
        answer = (_incoming, response) => response.destroy();
        await expect(request()).rejects.toMatchObject({ code: 'NETWORK' });
        const stopper = new AbortController();
        answer = () => stopper.abort();
        await expect(request({ signal: stopper.signal })).rejects.toMatchObject({
            code: 'NETWORK',
        });
    });
});

describe('permissions', () => {
    test('an approximate location is enough', async () => {
        answerPermission.mockImplementation((name) => (/FINE/.test(name) ? 'denied' : 'granted'));
        expect(await permissions.request('location')).toBe(true);
        expect(answerPermission.mock.calls.map(([name]) => name.split('.').pop())).toEqual(
            Platform.select({
                android: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
                ios: ['LOCATION_WHEN_IN_USE'],
            }),
        );
    });

    test('a call asks for Bluetooth headsets on Android, but needs only the microphone', async () => {
        answerPermission.mockImplementation((name) => (/BLUE/.test(name) ? 'denied' : 'granted'));
        expect(await permissions.request('microphone')).toBe(true);
        expect(answerPermission.mock.calls.map(([name]) => name.split('.').pop())).toEqual(
            Platform.select({
                android: ['RECORD_AUDIO', 'BLUETOOTH_CONNECT'],
                ios: ['MICROPHONE'],
            }),
        );
        answerPermission.mockReturnValueOnce('denied').mockImplementation(() => 'granted');
        expect(await permissions.request('microphone')).toBe(false);
    });

    test.each(['denied', 'blocked', 'unavailable'])(
        '%s is a refusal, and checking never prompts',
        async (status) => {
            answerPermission.mockReturnValueOnce(status);
            expect(await permissions.check('camera')).toBe(false);
            expect(answerPermission.mock.calls).toEqual([
                [`${Platform.OS}.permission.CAMERA`, 'check'],
            ]);
        },
    );

    test('notifications are asked for, and the settings open', async () => {
        expect(await permissions.request('notifications')).toBe(true);
        expect(await permissions.openSettings()).toBe(true);
        expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
    });
});
