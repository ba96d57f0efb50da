import { EVERY_RECORD } from './changes.js';
import { syncNotedChanges } from './noted.js';

/**
 * Keeps a kind of record in step on devices. `select(db, actor, ids)` returns those of `ids` that
 * the actor may see, or with no `ids`, all that a device should hold. Writes call `noteChange`.
 */
export function syncRecords(context, kind, select) {
    const { db } = context;

    syncNotedChanges(context, kind, async (actor, ids) => {
        if (!ids || ids.includes(EVERY_RECORD)) {
            return { snapshot: true, records: await select(db, actor), removedIds: [] };
        }
        const records = ids.length ? await select(db, actor, ids) : [];
        const visible = new Set(records.map(({ id }) => id));
        return { snapshot: false, records, removedIds: ids.filter((id) => !visible.has(id)) };
    });
}
