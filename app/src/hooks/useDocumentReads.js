import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useFetched } from './useFetched.js';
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

/** `useFetched` for a GET, repeated when any document changes. */
export function useDocumentReply(url, findSaved) {
    const { http } = useWorkspace();
    const load = useCallback(() => http.get(url), [http, url]);
    return useFetched(load, useChangeCount(), findSaved);
}
