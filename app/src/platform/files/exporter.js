import { copyFile, stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { newPassingPlace, placeOf, uriOf } from './places.js';

// A phone's file system takes 255 bytes, and a character up to four.
const MAX_STEM_LENGTH = 55;

function asFileName(name) {
    const [, stem, extension] = name.replace(/[/\\:*?"<>|]/g, '_').match(/^([^]*?)(\.\w{1,10})?$/);
    return (
        [...stem].slice(0, MAX_STEM_LENGTH).join('').replace(/^\.*$/, 'file') + (extension ?? '')
    );
}

/** Other apps take a file's name and type from its path, and may read only the cache folder. */
async function namedCopy(path, name) {
    const place = await newPassingPlace(asFileName(name));
    await copyFile(placeOf(path), place);
    return uriOf(place);
}

/** Each hands a local copy to the device, and says whether the user went through with it. */
export const exporter = {
    async save(path, { name, mime }) {
        const sourceUris = [await namedCopy(path, name)];
        const options = { sourceUris, fileName: asFileName(name), mimeType: mime, copy: true };
        try {
            const [{ error }] = await saveDocuments(options);
            // Android reports an empty file as a failure to copy, though it has made the file.
            if (error && (await stat(placeOf(path))).size)
                throw new Error(`The file could not be saved: ${error}`);
            return true;
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) return false;
            throw error;
        }
    },
    async share(path, { name, mime }) {
        const url = await namedCopy(path, name);
        return (await Share.open({ url, type: mime, failOnCancel: false })).success;
    },
};
