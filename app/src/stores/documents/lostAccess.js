import { MAX_CHECKED_IDS } from '../../../../domain/documents.js';
import { isPlace, parentIdOf } from './locations.js';

/** Those of `ids` that this person can still see, as they now are, by id. */
export async function stillVisible(http, ids) {
    const distinct = [...new Set(ids)];
    const visible = new Map();
    for (let start = 0; start < distinct.length; start += MAX_CHECKED_IDS) {
        const part = distinct.slice(start, start + MAX_CHECKED_IDS);
        const { items } = await http.post('/documents/check', { ids: part });
        for (const item of items) visible.set(item.id, item);
    }
    return visible;
}

/** Removes from the device the bytes and the names of all that this person can no longer see. */
export async function removeWhatIsLost({ http, downloads }, listings) {
    const { saved } = listings;
    // A listing that was asked for before the loss could still bring it back.
    await listings.settled();

    const folderIds = saved.all().flatMap(([location]) => (isPlace(location) ? [] : [location]));
    const fileIds = await downloads.heldIds();
    const above = saved.all().flatMap(([, { folder }]) => folder?.path.map(({ id }) => id) ?? []);
    const visible = await stillVisible(http, [...folderIds, ...fileIds, ...above]);
    for (const id of folderIds) if (!visible.has(id)) saved.drop(id);
    for (const id of fileIds) if (!visible.has(id)) await downloads.forget(id);
    for (const [id, { folder, ...listing }] of saved.all()) {
        const path = folder?.path.filter(
            (step) => visible.has(step.id) || !above.includes(step.id),
        );
        if (path?.length !== folder?.path.length)
            saved.put(id, { ...listing, folder: { ...folder, path } });
    }

    // Access is inherited, so all in a folder that is both visible and unchanged is visible too.
    const doubtful = new Set(
        saved
            .all()
            .filter(([id, { folder }]) => !folder || visible.get(id)?.revision !== folder.revision)
            .flatMap(([, { items }]) => items.map(({ id }) => id)),
    );
    const current = await stillVisible(http, doubtful);
    saved.changeItems((item, location) => {
        if (!doubtful.has(item.id)) return item;
        const now = current.get(item.id);
        return now && (isPlace(location) || parentIdOf(now) === location) ? now : undefined;
    });
}
