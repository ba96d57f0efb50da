import { invalid, tooLarge } from '../../../../domain/errors.js';
import { MAX_UPLOAD_BYTES } from '../../../../domain/limits.js';
import { addDocument } from '../documents/add.js';
import { requireDocument } from '../documents/records.js';
import { storeContent, uploadedContent } from '../files/content.js';
import { requireRoom } from '../files/quota.js';
import { findWritten, writeOnce } from '../sync/queuedWrites.js';
import { isPicture } from './formats.js';
import { taskFile } from './workers.js';

async function bindScan(context, actor, { uploadIds, name }) {
    const run = (task, input) => context.workers.requests.run(taskFile('scan'), task, input);
    const pages = [];
    for (const uploadId of uploadIds) {
        const { sha256, mime } = await uploadedContent(context, actor, { uploadId });
        const unreadable = invalid(`Page ${pages.length + 1} is not a readable photo`, 'uploadIds');
        if (!isPicture(mime)) throw unreadable;
        const page = run('toScannedPage', await context.blobs.readAll(sha256));
        pages.push(await page.catch((error) => Promise.reject(error.problem ? unreadable : error)));
    }
    const pdf = await run('bindPages', pages);
    if (pdf.length > MAX_UPLOAD_BYTES) throw tooLarge('This scan is over 50 MB. Use fewer pages.');
    await requireRoom(context, actor.companyId, pdf.length);
    return storeContent(context, pdf, name);
}

export async function saveScan(context, actor, body) {
    const { db } = context;
    // A long scan outlasts the app's patience, and its repeat must not start the work again.
    const earlierId = await findWritten(db, actor, body.idempotencyKey ?? '');
    if (earlierId) return requireDocument(db, actor, 'file', earlierId);

    const name = /\.pdf$/i.test(body.name) ? body.name : `${body.name}.pdf`;
    const content = await bindScan(context, actor, { ...body, name });
    const id = await writeOnce(db, actor, body, (tx) =>
        addDocument(context, tx, actor, {
            name,
            content,
            folderId: body.folderId,
            onClash: 'keepBoth',
        }),
    );
    return requireDocument(db, actor, 'file', id);
}
