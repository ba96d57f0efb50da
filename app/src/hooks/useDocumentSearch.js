import { useEffect, useRef, useState } from 'react';
import { useDebounced } from './useDebounced.js';
import { useChangeCount } from './useDocumentReads.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

const NOTHING = { items: [], nextCursor: null };

/** What matches the typed `text`: `{fromDevice, list}`, with `list` for a `RecordList`. */
export function useDocumentSearch(text, { kind, folderId } = {}) {
    const { documents } = useWorkspace();
    const online = useOnline();
    const changeCount = useChangeCount();
    const q = useDebounced(text.trim());
    const [found, setFound] = useState(NOTHING);
    const [tries, setTries] = useState(0);
    const readMore = useRef(null);
    const asked = JSON.stringify([text.trim(), kind, folderId]);

    useEffect(() => {
        if (!q) return undefined;
        let isWanted = true;
        const answers = JSON.stringify([q, kind, folderId]);

        async function read(before) {
            readMore.current = null;
            try {
                const page = await documents.search({ q, kind, folderId }, before.nextCursor);
                if (!isWanted) return;
                const all = { ...page, answers, items: [...before.items, ...page.items] };
                // A page can be empty though later ones are not.
                if (page.nextCursor && !page.items.length) return read(all);
                setFound(all);
                readMore.current = page.nextCursor && (() => read(all));
            } catch (failure) {
                if (isWanted) setFound({ ...before, answers, failure });
            }
        }
        read(NOTHING);
        return () => {
            isWanted = false;
            readMore.current = null;
        };
    }, [documents, q, kind, folderId, online, changeCount, tries]);

    const { items, failure, fromDevice } = found.answers === asked ? found : NOTHING;
    return {
        fromDevice,
        list: {
            items,
            failure,
            loading: found.answers !== asked,
            onReload: () => setTries(tries + 1),
            onEndReached: () => readMore.current?.(),
        },
    };
}
