import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isTemporary } from '../../../domain/errors.js';
import { usePagedList } from './usePagedList.js';
import { useSteadyCallback } from './useSteadyCallback.js';
import { useWorkspace } from './useWorkspace.js';

export const useChangeCount = () =>
    useStore(useWorkspace().documents, ({ changeCount }) => changeCount);

/** A `usePagedList` that also loads when any document changes. */
export function useDocumentList(url, params) {
    const list = usePagedList(url, params);
    const { documents } = useWorkspace();
    const reload = useSteadyCallback(() => list.onReload());
    useEffect(() => documents.subscribe(reload), [documents, reload]);
    return list;
}

/**
 * `{reply, failure, retry}` of a GET, repeated when any document changes. `findSaved()` gives what
 * to show until the server answers.
 */
export function useDocumentReply(url, findSaved) {
    const { http } = useWorkspace();
    const changeCount = useChangeCount();
    const [tries, setTries] = useState(0);
    const [outcome, setOutcome] = useState(() => ({ reply: findSaved?.() }));

    useEffect(() => {
        let isWanted = true;
        http.get(url).then(
            (reply) => isWanted && setOutcome({ reply }),
            (failure) =>
                isWanted &&
                setOutcome(({ reply }) =>
                    reply && isTemporary(failure) ? { reply } : { failure },
                ),
        );
        return () => void (isWanted = false);
    }, [http, url, changeCount, tries]);

    return { ...outcome, retry: () => setTries(tries + 1) };
}
