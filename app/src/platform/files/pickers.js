import { read, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_UPLOAD_BYTES } from '../../../../domain/limits.js';
import { photoName } from '../../utils/photoName.js';
import { PHOTO_QUALITY, SCALED_SIDE } from './photoSize.js';
import { asPicked, newPassingPlace, placeAt, uriOf } from './places.js';

const MAX_PHOTOS_AT_ONCE = 30;
const SCALED = {
    maxWidth: SCALED_SIDE,
    maxHeight: SCALED_SIDE,
    quality: PHOTO_QUALITY,
    assetRepresentationMode: 'compatible',
};
const ORIGINAL = { assetRepresentationMode: 'current' };
// iOS keeps a photo's real name to itself.
const MADE_UP_NAME = /^[\dA-F-]{36}\.(\w+)$/;
// The library calls a HEIC photo a JPEG on iOS, and on Android keeps its name after converting it.
const MISNAMED = [
    { start: /^\xff\xd8/, mime: 'image/jpeg', extension: 'jpg', ending: /\.jpe?g$/i },
    { start: /^[^]{4}ftyphei/, mime: 'image/heic', extension: 'heic', ending: /\.hei[cf]$/i },
];

async function fetchChosen({ uri, name, type, size }) {
    const shownName = name ?? 'Unnamed file';
    // It will be refused, so it is not worth copying first.
    if (size > MAX_UPLOAD_BYTES) return { uri, name: shownName, mime: type, sizeBytes: size };
    // Android gives a content:// address, readable only for now. A failed copy resolves too.
    const files = [{ uri, fileName: 'picked.bin' }];
    const [copy] = await keepLocalCopy({ files, destination: 'cachesDirectory' });
    if (copy.status === 'success') return asPicked(copy.localUri, shownName, type);
    // Android counts an empty file as a failed copy.
    if (size !== 0 || !copy.copyError.startsWith('No data was copied')) {
        throw new Error(`"${shownName}" could not be read`);
    }
    const empty = await newPassingPlace();
    await writeFile(empty, '');
    return asPicked(uriOf(empty), shownName, type);
}

async function fetchPhoto({ uri, fileName, type }, at) {
    const extension = fileName.match(MADE_UP_NAME)?.[1];
    const name = extension ? photoName({ extension, at }) : fileName;
    const firstBytes = await read(placeAt(uri), 12, 0, 'ascii');
    const kind = MISNAMED.find(({ start }) => start.test(firstBytes));
    if (!kind) return asPicked(uri, name, type);
    const trueName = kind.ending.test(name)
        ? name
        : name.replace(/(\.\w+)?$/, `.${kind.extension}`);
    return asPicked(uri, trueName, kind.mime);
}

/** Each gives `{uri, name, mime, sizeBytes}` for what was chosen, or nothing if cancelled. */
export const pickers = {
    async files({ multiple = false }) {
        const chosen = await pick({ allowMultiSelection: multiple }).catch((error) => {
            if (error.code === errorCodes.OPERATION_CANCELED) return [];
            throw error;
        });
        return Promise.all(chosen.map(fetchChosen));
    },
    async photos({ multiple, scaleDown }) {
        const { assets = [], errorCode } = await launchImageLibrary({
            mediaType: 'photo',
            selectionLimit: multiple ? MAX_PHOTOS_AT_ONCE : 1,
            ...(scaleDown ? SCALED : ORIGINAL),
        });
        if (errorCode) throw new Error('The photos could not be opened');
        return Promise.all(assets.map(fetchPhoto));
    },
};
