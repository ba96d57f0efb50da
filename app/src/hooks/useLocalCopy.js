import { useCallback, useEffect, useState } from 'react';
import { isTemporary } from '../../../domain/errors.js';
import { backoffMs } from '../utils/backoff.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

const isBeingMade = (error) => error.code === 'PROCESSING';

/**
 * `{copy, failure, retry}` for one variant of a file, or for nothing without a `fileId`. It waits
 * while the server is making that variant, and tries again by itself when a failure may pass. Give
 * the `file` record too if it should be remembered for opening offline.
 */
export function useLocalCopy({ fileId, version, variant, file }) {
    const { downloads } = useWorkspace();
    const online = useOnline();
    const [tries, setTries] = useState(0);
    const [outcome, setOutcome] = useState({});
    const wanted = `${fileId}/${version}/${variant}/${tries}`;
    const { copy, failure } = outcome.wanted === wanted ? outcome : {};
    const isSettled = Boolean(copy) || !fileId;

    useEffect(() => {
        if (isSettled) return undefined;
        let isWanted = true;
        let timer;
        async function attempt(failures) {
            try {
                const found = await downloads.obtain({ fileId, version, variant, file });
                if (isWanted) setOutcome({ wanted, copy: found });
            } catch (error) {
                if (!isWanted) return;
                if (!isBeingMade(error)) setOutcome({ wanted, failure: error });
                if (isBeingMade(error) || (online && isTemporary(error))) {
                    const pause = backoffMs(failures, { maxMs: 15_000 });
                    timer = setTimeout(() => attempt(failures + 1), pause);
                }
            }
        }
        attempt(0);
        return () => {
            isWanted = false;
            clearTimeout(timer);
        };
    }, [downloads, fileId, version, variant, file, wanted, online, isSettled]);

    return { copy, failure, retry: useCallback(() => setTries((count) => count + 1), []) };
}

export const useOpenedCopy = (file, variant) =>
    useLocalCopy({ fileId: file.id, version: file.version, variant, file });
