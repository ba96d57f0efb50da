import { newKey } from '../utils/keys.js';

// Another browser tab may be about to record a file that it has only just written.
const STRAY_AGE_MS = 24 * 3600_000;

/** The folder of one account's local copies. Each has a name of our own, never the user's. */
export function createVault({ platform: { localFiles, device }, account }) {
    const folder = account.scope;
    // iOS looks for "<path>.png" when an image's path has no extension.
    const newPath = () => `${folder}/${device.now()}-${newKey()}.bin`;

    return {
        newPath,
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
