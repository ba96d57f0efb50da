import { copyFile, exists, read, readdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {
    describe,
    newPassingPlace,
    newPlaceOf,
    PASSING,
    placeAt,
    placeOf,
    removeIfPresent,
    uriOf,
} from './places.js';

/** The app's own copies of files, each at a `path` of the form "folder/name". */
export const localFiles = {
    copyIn: async (picked, path) => copyFile(placeAt(picked.uri), await newPlaceOf(path)),
    async fromBase64(base64) {
        const place = await newPassingPlace();
        await writeFile(place, base64, 'base64');
        return describe(place);
    },
    /** Adds one copy's bytes to the end of another, which is made if it is missing. */
    append: async (path, fromPath) =>
        void (await BlobUtil.fs.appendFile(await newPlaceOf(path), placeOf(fromPath), 'uri')),
    exists: (path) => exists(placeOf(path)),
    sizeOf: async (path) => (await describe(placeOf(path))).sizeBytes,
    sha256: (path) => BlobUtil.fs.hash(placeOf(path), 'sha256'),
    readText: (path) => readFile(placeOf(path), 'utf8'),
    readBase64: (path, start, end) => read(placeOf(path), end - start, start, 'base64'),
    lendUri: async (path) => ({ uri: uriOf(placeOf(path)), release() {} }),
    list: async (folder) => ((await exists(placeOf(folder))) ? readdir(placeOf(folder)) : []),
    remove: (path) => removeIfPresent(placeOf(path)),
    erase: (folder) => Promise.all([placeOf(folder), PASSING].map(removeIfPresent)),
    /** A phone runs one copy of the app. */
    exclusively: (_name, _signal, work) => work(),
};
