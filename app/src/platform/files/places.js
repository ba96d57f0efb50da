import {
    CachesDirectoryPath,
    DocumentDirectoryPath,
    exists,
    mkdir,
    moveFile,
    stat,
    unlink,
} from '@dr.pogodin/react-native-fs';
import { newKey } from '../../utils/keys.js';

// Paths are recorded without this root, because iOS moves the app's folders at each update.
const ROOT = `${DocumentDirectoryPath}/files`;

/** For files on their way in from a picker, or out to another app. The system may clear it. */
export const PASSING = `${CachesDirectoryPath}/passing`;

export const placeOf = (path) => `${ROOT}/${path}`;
export const uriOf = (place) => `file://${place.split('/').map(encodeURIComponent).join('/')}`;
export const placeAt = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Makes the folder for a new local copy, and gives the copy's place. */
export async function newPlaceOf(path) {
    const place = placeOf(path);
    await mkdir(place.slice(0, place.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
    return place;
}

export async function newPassingPlace(name = 'picked.bin') {
    const folder = `${PASSING}/${newKey()}`;
    await mkdir(folder);
    return `${folder}/${name}`;
}

export const describe = async (place) => ({
    uri: uriOf(place),
    sizeBytes: Number((await stat(place)).size),
});

/** Moves what a picker or the camera left to where signing out will erase it. */
export async function asPicked(uri, name, mime) {
    const place = await newPassingPlace();
    await moveFile(placeAt(uri), place);
    return { name, mime: mime ?? 'application/octet-stream', ...(await describe(place)) };
}

export async function removeIfPresent(place) {
    if (await exists(place)) await unlink(place);
}
