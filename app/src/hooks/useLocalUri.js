import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace.js';

/** An address by which an `Image` can show a local file, or undefined until there is one. */
export function useLocalUri(path) {
    const { localFiles } = useWorkspace().platform;
    const [lent, setLent] = useState({});

    useEffect(() => {
        if (!path) return undefined;
        let isWanted = true;
        // The file may have been evicted or cancelled in the meantime.
        const lending = localFiles.lendUri(path).catch(() => null);
        lending.then((loan) => isWanted && setLent({ path, uri: loan?.uri }));
        return () => {
            isWanted = false;
            setLent({});
            lending.then((loan) => loan?.release());
        };
    }, [localFiles, path]);

    return lent.path === path ? lent.uri : undefined;
}
