import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newestFirst } from '../utils/newestFirst.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

const NOTHING = {};

/** All that a synced store holds, newest first. */
export function useRecords(store) {
    const byId = useStore(store, (state) => state.byId);
    return useMemo(() => Object.values(byId).sort(newestFirst), [byId]);
}

/**
 * `{record, failure, onRetry}` for one record of a synced store. One that the device does not hold,
 * because it is old or has only just been made, is fetched from `route`.
 */
export function useRecord(store, route, id) {
    const { http } = useWorkspace();
    const online = useOnline();
    const held = useStore(store, ({ byId }) => byId[id]);
    const [fetched, setFetched] = useState(NOTHING);
    const [attempt, setAttempt] = useState(0);
    const isMissing = Boolean(id) && !held;

    useEffect(() => {
        if (!isMissing) return setFetched(NOTHING);
        let wanted = true;
        http.get(`${route}/${encodeURIComponent(id)}`).then(
            (record) => wanted && setFetched({ record }),
            (failure) => wanted && setFetched({ failure }),
        );
        return () => void (wanted = false);
    }, [http, route, id, isMissing, online, attempt]);

    const onRetry = useCallback(() => setAttempt((count) => count + 1), []);
    return { ...(held ? { record: held } : fetched), onRetry };
}

/** The outbox's items of one type that are still on their way, in the order made. */
export const useQueued = (type) =>
    useStore(
        useWorkspace().outbox,
        useShallow(({ items }) => items.filter((item) => item.type === type && !item.failure)),
    );
