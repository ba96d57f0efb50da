import { createStore } from 'zustand/vanilla';

/**
 * One kind of record that the server keeps in step on this device, read from the cache first.
 * State: `{byId, loaded}`. Only a sync changes it, so a late reply can never bring back old data:
 * follow a write with `sync.after(request)`, or in an outbox type with `await sync.pull()`.
 */
export function createRecordStore({ cache, sync, lifecycle }, kind) {
    const store = createStore(() => ({ byId: {}, loaded: false }));
    const key = `records/${kind}`;
    let cursor = null;

    lifecycle.on('load', async () => {
        const cached = await cache.read(key);
        if (!cached) return;
        cursor = cached.cursor;
        store.setState({ byId: cached.byId, loaded: true });
    });

    sync.addSource(kind, {
        cursor: () => cursor,
        apply({ snapshot, records, removedIds }, newCursor) {
            cursor = newCursor;
            if (!snapshot && !records.length && !removedIds.length) return;
            const byId = snapshot ? {} : { ...store.getState().byId };
            for (const record of records) byId[record.id] = record;
            for (const id of removedIds) delete byId[id];
            store.setState({ byId, loaded: true });
            cache.write(key, { cursor, byId });
        },
    });
    return store;
}
