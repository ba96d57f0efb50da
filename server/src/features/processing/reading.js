import { inChunks } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId } from '../../infra/ids.js';
import { TaskFailure } from '../../infra/workers/pool.js';
import { setProcessing } from '../files/store.js';
import { readerOf } from './formats.js';
import { ocrModels } from './ocrModels.js';
import { lockFile, readText, selectReading, writeText } from './readings.js';
import { taskFile } from './workers.js';

export const READ_JOB = 'read-file';
export const OCR_JOB = 'recognise-pages';
const OCR_PAGES_PER_JOB = 3;

async function pictureColumns({ blobs }, name, bytes) {
    if (!bytes) return {};
    const { sha256, sizeBytes } = await blobs.put(bytes);
    return { [`${name}Sha256`]: sha256, [`${name}Bytes`]: sizeBytes };
}

export async function saveReading(context, file, result) {
    const { problem, pageCount, truncated = false, scannedPages = [] } = result;
    const pictures = {
        ...(await pictureColumns(context, 'thumbnail', result.thumbnail)),
        ...(await pictureColumns(context, 'preview', result.preview)),
    };
    await inTransaction(context.db, async (tx) => {
        const { id: fileId, version } = file;
        await setProcessing(context, tx, fileId, version, problem ? 'failed' : 'done');
        if (!(await lockFile(tx, fileId))) return;
        if (await selectReading(tx, fileId, version).executeTakeFirst()) return;

        const reading = { id: newId(), fileId, version, problem, pageCount, truncated };
        await tx
            .insertInto('readings')
            .values({ ...reading, ...pictures })
            .execute();
        await writeText(context, tx, fileId, reading.id, result);
        if (file.purpose !== 'document') return;
        for (const [index, pages] of inChunks(scannedPages, OCR_PAGES_PER_JOB).entries()) {
            // Spread out, so that another file's first pages pass a long scan's last.
            await context.jobs.enqueue(tx, OCR_JOB, { file, pages }, { delayMs: index * 3000 });
        }
    });
}

async function runReader({ blobs, workers }, { mime, purpose, sha256, sizeBytes }) {
    if (!sizeBytes || !readerOf(mime)) return {};
    const input = { bytes: await blobs.readAll(sha256), mime, wantsText: purpose === 'document' };
    return workers.reading.run(taskFile('read'), 'readFile', input).catch((error) => {
        if (error instanceof TaskFailure) return { problem: error.problem };
        throw error;
    });
}

export const readFile = async (context, file) =>
    saveReading(context, file, await runReader(context, file));

export async function recognisePages(context, { file, pages }) {
    const { db, blobs, workers, settings } = context;
    const reading = await selectReading(db, file.id, file.version).executeTakeFirst();
    if (!reading) return;

    const earlierText = await readText(db, reading.id);
    const result = await workers.ocr.run(taskFile('ocr'), 'recognisePages', {
        ...(await ocrModels(settings)),
        bytes: await blobs.readAll(file.sha256),
        mime: file.mime,
        pages,
        earlierText,
    });
    await inTransaction(db, async (tx) => {
        if (!(await lockFile(tx, file.id))) return;
        const isOvertaken = (await readText(tx, reading.id)) !== earlierText;
        if (isOvertaken) await context.jobs.enqueue(tx, OCR_JOB, { file, pages });
        else await writeText(context, tx, file.id, reading.id, result);
    });
}
