import { sweepSpool } from '../../infra/blobs/spool.js';
import { sweepBlobs } from '../../infra/blobs/sweep.js';
import { locked } from '../../infra/database/dialect.js';
import { namedBy } from '../../infra/database/namedBy.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { removeFiles } from './store.js';
import { discardUpload, findUpload, uploadOfPart } from './uploads.js';

// A phone may be offline for days between sending bytes and sending what they are attached to.
const KEEP_UNUSED_MS = 7 * 24 * 3_600_000;
const BATCH = 500;

/** Spares from the sweep each file whose id is in this column. */
export function keepFilesNamedIn({ hooks }, table, column) {
    hooks.add('files:inUse', (db, ids) => namedBy(db, [{ table, column }], ids));
}

async function sweepUploads(context) {
    const { blobs, db } = context;
    const abandoned = db
        .selectFrom('uploads')
        .select('id')
        .where('touchedAt', '<', now(-KEEP_UNUSED_MS))
        .limit(BATCH);
    for (let batch; (batch = await abandoned.execute()).length;) {
        for (const { id } of batch) await discardUpload(context, id);
    }
    for await (const key of blobs.parts.list()) {
        const upload = await findUpload(db, uploadOfPart(key));
        if (!upload || upload.sha256) await blobs.parts.remove(key);
    }
}

/** Removes unused attachments among the next batch, and returns the batch's last id. */
const sweepAttachmentsAfter = (context, lastId) =>
    inTransaction(context.db, async (tx) => {
        const oldEnough = tx
            .selectFrom('files')
            .select(['id', 'companyId'])
            .where('id', '>', lastId)
            .where('purpose', '!=', 'document')
            .where((eb) => eb(eb.fn.coalesce('attachedAt', 'createdAt'), '<', now(-KEEP_UNUSED_MS)))
            .orderBy('id')
            .limit(BATCH);
        const files = await locked(tx, oldEnough).execute();
        if (!files.length) return undefined;

        const ids = files.map(({ id }) => id);
        const answers = await context.hooks.run('files:inUse', tx, ids);
        const inUse = new Set(answers.flatMap((answer) => [...answer]));
        const unused = files.filter(({ id }) => !inUse.has(id));
        for (const companyId of new Set(unused.map((file) => file.companyId))) {
            const own = unused.filter((file) => file.companyId === companyId).map(({ id }) => id);
            await removeFiles(context, tx, companyId, own);
        }
        return ids.at(-1);
    });

/** Frees what nothing uses: abandoned uploads, files attached to nothing, and unnamed bytes. */
export async function sweepStorage(context) {
    await sweepUploads(context);
    for (let lastId = ''; lastId !== undefined;) {
        lastId = await sweepAttachmentsAfter(context, lastId);
    }
    await sweepSpool(context.settings);
    await sweepBlobs(context);
}
