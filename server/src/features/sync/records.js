import { z } from 'zod';
import { EVERY_RECORD } from './changes.js';
import { addSyncSource } from './pull.js';

const MAX_CHANGES = 1000;

const position = z.object({ user: z.int().min(0), company: z.int().min(0) });

async function changedIds(db, kind, streams, from) {
    const ids = new Set();
    for (const name of ['user', 'company']) {
        if (from[name] === streams[name].head) continue;
        const rows = await db
            .selectFrom('changes')
            .select('recordId')
            .where('stream', '=', streams[name].id)
            .where('kind', '=', kind)
            .where('seq', '>', from[name])
            .limit(MAX_CHANGES + 1)
            .execute();
        for (const { recordId } of rows) ids.add(recordId);
    }
    return [...ids];
}

/**
 * Keeps a kind of record in step on devices. `select(db, actor, ids)` returns those of `ids` that
 * the actor may see, or with no `ids`, all that a device should hold. Writes call `noteChange`.
 */
export function syncRecords(context, kind, select) {
    const { db } = context;

    addSyncSource(context, kind, position, async (actor, from, streams) => {
        const at = { user: streams.user.head, company: streams.company.head };
        if (from?.user === at.user && from.company === at.company) return null;

        const canCatchUp = from && from.user <= at.user && from.company <= at.company;
        const ids = canCatchUp ? await changedIds(db, kind, streams, from) : [EVERY_RECORD];
        if (ids.includes(EVERY_RECORD) || ids.length > MAX_CHANGES) {
            return { at, snapshot: true, records: await select(db, actor), removedIds: [] };
        }
        const records = ids.length ? await select(db, actor, ids) : [];
        const visible = new Set(records.map(({ id }) => id));
        return { at, snapshot: false, records, removedIds: ids.filter((id) => !visible.has(id)) };
    });
}
