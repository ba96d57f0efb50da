import { setTimeout as sleep } from 'node:timers/promises';
import { isAmong } from '../database/dialect.js';
import { now } from '../ids.js';
import { referencedAmong } from './references.js';

// Long enough for a write to record the bytes that it stored, and for a backup to copy its files.
const GRACE_MS = 24 * 3_600_000;
const REMOVAL_LEASE_MS = 10 * 60_000;
const BATCH = 500;

/** Takes bytes that are being stored again off the sweep's list, or waits out their removal. */
export async function spareBlob(db, sha256) {
    const entry = db.selectFrom('looseBlobs').select('sha256').where('sha256', '=', sha256);
    while (await entry.executeTakeFirst()) {
        const spared = await db
            .deleteFrom('looseBlobs')
            .where('sha256', '=', sha256)
            .where((eb) =>
                eb('removingAt', 'is', null).or('removingAt', '<', now(-REMOVAL_LEASE_MS)),
            )
            .returning('sha256')
            .executeTakeFirst();
        if (!spared) await sleep(50);
    }
}

async function removeIfStillLoose(context, sha256) {
    const { db, blobs } = context;
    const claimed = await db
        .updateTable('looseBlobs')
        .set({ removingAt: now() })
        .where('sha256', '=', sha256)
        .where('noticedAt', '<', now(-GRACE_MS))
        .returning('sha256')
        .executeTakeFirst();
    if (!claimed) return;
    try {
        if (!(await referencedAmong(context, [sha256])).size) await blobs.remove(sha256);
    } finally {
        await db.deleteFrom('looseBlobs').where('sha256', '=', sha256).execute();
    }
}

async function sweepBatch(context, hashes) {
    const { db } = context;
    const referenced = await referencedAmong(context, hashes);
    await db
        .deleteFrom('looseBlobs')
        .where(isAmong(db, 'sha256', [...referenced]))
        .execute();
    const loose = hashes.filter((sha256) => !referenced.has(sha256));
    if (!loose.length) return;
    await db
        .insertInto('looseBlobs')
        .values(loose.map((sha256) => ({ sha256, noticedAt: now() })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    for (const sha256 of loose) await removeIfStillLoose(context, sha256);
}

/** Removes bytes that no row named at an earlier sweep, a day or more ago, and none names now. */
export async function sweepBlobs(context) {
    const batch = [];
    for await (const { sha256 } of context.blobs.list()) {
        if (batch.push(sha256) === BATCH) await sweepBatch(context, batch.splice(0));
    }
    await sweepBatch(context, batch);
}
