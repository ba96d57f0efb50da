import { useEffect, useState } from 'react';
import { isTemporary } from '../../../domain/errors.js';

/**
 * `{reply, failure, retry}` of `load()`, asked again when it or `cue` changes. `findSaved()` gives
 * what to show until it answers, and a passing failure does not take that away.
 */
export function useFetched(load, cue, findSaved) {
    const [tries, setTries] = useState(0);
    const [outcome, setOutcome] = useState(() => ({ reply: findSaved?.() }));
    useEffect(() => {
        let isWanted = true;
        load().then(
            (reply) => isWanted && setOutcome({ reply }),
            (failure) =>
                isWanted &&
                setOutcome(({ reply }) =>
                    reply && isTemporary(failure) ? { reply } : { failure },
                ),
        );
        return () => void (isWanted = false);
    }, [load, cue, tries]);
    return { ...outcome, retry: () => setTries(tries + 1) };
}
