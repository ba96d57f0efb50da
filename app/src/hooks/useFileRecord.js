import { useEffect, useState } from 'react';
import { isTemporary } from '../../../domain/errors.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

/** `{file, failure, retry}`: the record as last seen on this device, then as the server has it. */
export function useFileRecord(id, version) {
    const { downloads } = useWorkspace();
    const online = useOnline();
    const [tries, setTries] = useState(0);
    const [outcome, setOutcome] = useState(() => ({ file: downloads.recall(id, version) }));

    useEffect(() => {
        let isWanted = true;
        downloads.describe(id, version).then(
            (file) => isWanted && setOutcome({ file }),
            (failure) =>
                isWanted &&
                setOutcome(({ file }) => (file && isTemporary(failure) ? { file } : { failure })),
        );
        return () => void (isWanted = false);
    }, [downloads, id, version, online, tries]);

    return { ...outcome, retry: () => setTries(tries + 1) };
}
