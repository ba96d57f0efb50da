import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useOnline, useWorkspace } from './useWorkspace.js';

const NOTHING_YET = { items: [], nextCursor: null, loading: true, failure: null };

/**
 * A list that lives on the server alone, as the props of a `RecordList`. It loads when its screen
 * comes to the front and when the connection returns. With no `url` it is empty.
 */
export function usePagedList(url, params = {}) {
    const { http } = useWorkspace();
    const online = useOnline();
    const source = JSON.stringify([url, params]);
    const [stored, setStored] = useState({ ...NOTHING_YET, source });
    const latest = useRef(0);

    const load = useCallback(
        async (cursor) => {
            const [path, query] = JSON.parse(source);
            const request = (latest.current += 1);
            const update = (change) =>
                request === latest.current &&
                setStored((old) => {
                    const base = old.source === source ? old : NOTHING_YET;
                    return { ...base, source, loading: false, failure: null, ...change(base) };
                });
            try {
                const page = path ? await http.get(path, { ...query, cursor }) : { items: [] };
                update(({ items }) => ({
                    items: cursor ? [...items, ...page.items] : page.items,
                    nextCursor: page.nextCursor,
                }));
            } catch (failure) {
                update(() => ({ failure }));
            }
        },
        [http, source],
    );
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a change of `online` is a reason to load
    useFocusEffect(useCallback(() => void load(), [load, online]));

    const { items, nextCursor, loading, failure } = stored.source === source ? stored : NOTHING_YET;
    return {
        items,
        loading,
        failure,
        onReload: () => load(),
        onEndReached: () => nextCursor && load(nextCursor),
    };
}
