import { MAX_WATCHED_DOCUMENTS } from '../../../../domain/chat.js';

const CACHE_KEY = 'chat/documents';

/** Keeps `state.documents` live for the linked documents shown last. Returns what adds one. */
export function followDocumentCards({ cache, sync, lifecycle }, store) {
    // From each file's id to the server's stamp of the card held, the most recently shown last.
    let stamps = new Map();
    let epoch = null;

    function save(cards) {
        const known = Object.entries(cards).filter(([id]) => stamps.has(id));
        const documents = Object.fromEntries(known);
        store.setState({ documents });
        cache.write(CACHE_KEY, { epoch, stamps: [...stamps], documents });
    }

    lifecycle.on('load', async () => {
        const cached = await cache.read(CACHE_KEY);
        if (!cached) return;
        epoch = cached.epoch;
        stamps = new Map(cached.stamps);
        store.setState({ documents: cached.documents });
    });

    sync.addSource('chatDocuments', {
        cursor: () =>
            stamps.size ? { epoch: epoch ?? '', at: Object.fromEntries(stamps) } : undefined,
        apply({ at, cards }, cursor) {
            epoch = cursor.epoch;
            for (const id of Object.keys(cards)) if (stamps.has(id)) stamps.set(id, at[id]);
            save({ ...store.getState().documents, ...cards });
        },
    });

    return function watchDocument(fileId) {
        const stamp = stamps.get(fileId);
        stamps.delete(fileId);
        stamps.set(fileId, stamp ?? '');
        if (stamps.size > MAX_WATCHED_DOCUMENTS) {
            stamps.delete(stamps.keys().next().value);
            save(store.getState().documents);
        }
        if (!stamp) sync.nudge();
    };
}
