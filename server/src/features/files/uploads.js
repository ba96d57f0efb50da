import { conflict, Refusal, tooFast, tooLarge } from '../../../../domain/errors.js';
import {
    FILE_TOO_LARGE_TEXT,
    UPLOAD_GONE,
    UPLOAD_INCOMPLETE,
    UPLOAD_USED,
} from '../../../../domain/files.js';
import { MAX_UPLOAD_BYTES } from '../../../../domain/limits.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { MAX_BYTES_PAST_QUOTA, requireFreeDisk, requireRoom } from './quota.js';

// An upload is a row and a run of immutable parts. A part counts only once the row's offset has
// moved past it, so any server can take the next request, and a stalled one can spoil nothing.

const MAX_OPEN_UPLOADS = 1000;

export const uploadGone = () =>
    new Refusal(404, UPLOAD_GONE, 'This upload is no longer on the server. Send the file again.');

export const uploadOfPart = (key) => key.split('.')[0];

export const findUpload = (db, id) =>
    db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst();

export async function getOwnUpload(db, actor, id) {
    const upload = await findUpload(db, id);
    if (upload?.userId !== actor.id) throw uploadGone();
    return upload;
}

export async function openUpload(context, actor, id, sizeBytes) {
    if (sizeBytes > MAX_UPLOAD_BYTES) throw tooLarge(FILE_TOO_LARGE_TEXT);
    const { companyId } = actor;
    // Its purpose is not known yet, so a small one meets the quota only when it is saved.
    if (sizeBytes <= MAX_BYTES_PAST_QUOTA) await requireFreeDisk(context.settings, sizeBytes);
    else await requireRoom(context, companyId, sizeBytes);
    const { open } = await context.db
        .selectFrom('uploads')
        .select((eb) => eb.fn.countAll().as('open'))
        .where((eb) => eb.and({ companyId, userId: actor.id }))
        .where('fileId', 'is', null)
        .executeTakeFirst();
    if (open >= MAX_OPEN_UPLOADS) throw tooFast('Too many unfinished uploads. Cancel some first.');

    await context.db
        .insertInto('uploads')
        .values({ id, companyId, userId: actor.id, sizeBytes, touchedAt: now() })
        .execute();
}

/** Stores the bytes that follow the offset that `previous` resolves to, and returns the new offset. */
export async function appendPart({ blobs, db, settings }, uploadId, previous, bytes) {
    await requireFreeDisk(settings, bytes.length);
    const key = `${uploadId}.${newId()}`;
    await blobs.parts.put(key, [bytes]);

    const start = await Promise.resolve(previous).catch(async (error) => {
        await blobs.parts.remove(key);
        throw error;
    });
    const end = start + bytes.length;
    const isNext = await inTransaction(db, async (tx) => {
        const moved = await tx
            .updateTable('uploads')
            .set({ receivedBytes: end, touchedAt: now() })
            .where((eb) => eb.and({ id: uploadId, receivedBytes: start }))
            .returning('id')
            .executeTakeFirst();
        if (moved) await tx.insertInto('uploadParts').values({ uploadId, start, key }).execute();
        return moved;
    });
    if (isNext) return end;
    await blobs.parts.remove(key);
    throw conflict('Another request has continued this upload. Ask for its offset.');
}

async function removeParts(blobs, parts) {
    for (const { key } of parts) await blobs.parts.remove(key);
}

/** Changes the upload's row with `change(tx)` and drops its parts. */
async function dropParts({ blobs, db, log }, uploadId, change) {
    const parts = await inTransaction(db, async (tx) => {
        // Written first to lock the row, so that no part is added meanwhile.
        await tx
            .updateTable('uploads')
            .set({ touchedAt: now() })
            .where('id', '=', uploadId)
            .execute();
        const dropped = await tx
            .deleteFrom('uploadParts')
            .where('uploadId', '=', uploadId)
            .returning('key')
            .execute();
        await change(tx).where('id', '=', uploadId).execute();
        return dropped;
    });
    // Nobody waits for this, and the sweep takes what it misses.
    removeParts(blobs, parts).catch((err) => log.warn({ err }, 'could not remove upload parts'));
}

export const discardUpload = (context, id) =>
    dropParts(context, id, (tx) => tx.deleteFrom('uploads'));

async function joinParts({ blobs, db }, uploadId) {
    const parts = await db
        .selectFrom('uploadParts')
        .select('key')
        .where('uploadId', '=', uploadId)
        .orderBy('start')
        .execute();
    async function* joined() {
        for (const { key } of parts) yield* await blobs.parts.read(key);
    }
    return blobs.put(joined()).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
    });
}

/** Turns a finished upload into a blob, once, and returns its `{sha256, sizeBytes}`. */
export async function sealUpload(context, actor, id) {
    const { sha256, sizeBytes, receivedBytes } = await getOwnUpload(context.db, actor, id);
    if (sha256) return { sha256, sizeBytes };
    if (receivedBytes < sizeBytes) {
        throw conflict('Not all of this file has arrived yet', UPLOAD_INCOMPLETE);
    }
    const blob = await joinParts(context, id);
    if (blob?.sizeBytes === sizeBytes) {
        await dropParts(context, id, (tx) =>
            tx.updateTable('uploads').set({ sha256: blob.sha256 }),
        );
        return blob;
    }
    // Parts are missing: a repeat of this request has just sealed it, or a backup was restored.
    const latest = await getOwnUpload(context.db, actor, id);
    if (latest.sha256) return { sha256: latest.sha256, sizeBytes };
    await discardUpload(context, id);
    throw uploadGone();
}

/** Each upload makes one file or version. */
export async function spendUpload(tx, id, fileId) {
    const spent = await tx
        .updateTable('uploads')
        .set({ fileId })
        .where('id', '=', id)
        .where('fileId', 'is', null)
        .returning('id')
        .executeTakeFirst();
    if (!spent) throw conflict('This upload has already been saved', UPLOAD_USED);
}
