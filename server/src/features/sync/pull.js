import { randomUUID } from 'node:crypto';
import { companyRoom, userRoom } from '../../infra/realtime.js';

/**
 * Adds a part to POST /sync. `pull(actor, from, streams)` is given the device's position, which
 * fits `positionSchema`, or null when it must start from a snapshot. It returns null when there is
 * nothing new, or else `{at, more?, ...}` with the new position.
 */
export function addSyncSource({ hooks }, name, positionSchema, pull) {
    hooks.add('sync:sources', { name, positionSchema, pull });
}

async function readStreams(db, actor) {
    const ids = { user: userRoom(actor.id), company: companyRoom(actor.companyId) };
    const rows = await db
        .selectFrom('streams')
        .selectAll()
        .where('id', 'in', Object.values(ids))
        .execute();
    const stream = (id) => rows.find((row) => row.id === id) ?? { id, head: 0 };
    return { user: stream(ids.user), company: stream(ids.company) };
}

export async function pullChanges({ db, hooks }, actor, cursors) {
    const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirst();
    // Read before any record, so that a write that lands meanwhile is sent again, never skipped.
    const streams = await readStreams(db, actor);

    const updates = {};
    for (const { name, positionSchema, pull } of hooks.list('sync:sources')) {
        const cursor = cursors[name];
        if (cursor === undefined) continue;
        const from = cursor?.epoch === epoch ? positionSchema.safeParse(cursor.at).data : null;
        const update = await pull(actor, from ?? null, streams);
        if (update) updates[name] = update;
    }
    return { epoch, updates };
}

/** Makes every device start again from a snapshot, as it must after a restore. */
export const startNewEpoch = (db) =>
    db.updateTable('installation').set({ epoch: randomUUID() }).execute();
