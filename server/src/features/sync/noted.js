import { z } from 'zod';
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
    return ids.size > MAX_CHANGES ? null : [...ids];
}

/**
 * A sync source that follows `noteChange`. `toUpdate(actor, ids)` is given the ids noted since the
 * device's position, or null if it has none or is too far behind.
 */
export function syncNotedChanges(context, kind, toUpdate) {
    addSyncSource(context, kind, position, async (actor, from, streams) => {
        const at = { user: streams.user.head, company: streams.company.head };
        if (from?.user === at.user && from.company === at.company) return null;

        const canCatchUp = from && from.user <= at.user && from.company <= at.company;
        const ids = canCatchUp ? await changedIds(context.db, kind, streams, from) : null;
        return { at, ...(await toUpdate(actor, ids)) };
    });
}
