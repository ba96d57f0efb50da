import { newKey } from '../utils/keys.js';

// Another browser tab may be about to record a file that it has only just written.
const STRAY_AGE_MS = 24 * 3600_000;

/** The folder of one account's local copies. Each has a name of our own, never the user's. */
export function createVault({ platform: { localFiles, device }, account }) {
    const folder = account.scope;
    // iOS looks for "<path>.png" when an image's path has no extension.
    const newPath = (key = newKey()) => `${folder}/${device.now()}-${key}.bin`;
    const pathsWith = async (key) =>
        (await localFiles.list(folder))
            .filter((name) => name.includes(key))
            .map((name) => `${folder}/${name}`);

    return {
        newPath,
        /** Where a version is fetched to in pieces, which is where an earlier try left off. */
        async pathFor({ id, version }) {
            const key = `${id}-version-${version}`;
            return (await pathsWith(`-${key}.`))[0] ?? newPath(key);
        },
        /** Removes the unfinished downloads of one file, or of all. */
        async dropPieces(isFinished, fileId = '') {
            for (const path of await pathsWith(`${fileId}-version-`)) {
                if (!isFinished(path)) await localFiles.remove(path);
            }
        },
        async copyIn(picked) {
            const path = newPath();
            await localFiles.copyIn(picked, path);
            return path;
        },
        /** Removes what a crash left behind. */
        async sweep(pathsInUse) {
            const inUse = new Set(pathsInUse);
            for (const name of await localFiles.list(folder)) {
                const path = `${folder}/${name}`;
                const isOld = parseInt(name, 10) < device.now() - STRAY_AGE_MS;
                if (isOld && !inUse.has(path)) await localFiles.remove(path);
            }
        },
        erase: () => localFiles.erase(folder),
    };
}
