import { Refusal } from '../../../../domain/errors.js';
import { inChunks, isAmong } from '../../infra/database/dialect.js';
import { getFileVersion } from '../files/access.js';
import { lockFiles } from '../files/store.js';

export const selectReading = (db, fileId, version) =>
    db
        .selectFrom('readings')
        .select(['id', 'problem', 'pageCount', 'truncated'])
        .select(['thumbnailSha256', 'thumbnailBytes', 'previewSha256', 'previewBytes'])
        .where((eb) => eb.and({ fileId, version }));

/** False if the file was deleted for good while a worker had it. */
export const lockFile = async (tx, id) => (await lockFiles(tx, [id])).length > 0;

export async function readText(db, readingId) {
    const passages = await db
        .selectFrom('passages')
        .select('text')
        .where('readingId', '=', readingId)
        .orderBy('part')
        .execute();
    return passages.map(({ text }) => text).join('');
}

export async function writeText({ hooks }, tx, fileId, readingId, { passages = [], words = '' }) {
    await tx.deleteFrom('passages').where('readingId', '=', readingId).execute();
    const rows = passages.map((passage, part) => ({ ...passage, readingId, part }));
    for (const chunk of inChunks(rows)) await tx.insertInto('passages').values(chunk).execute();
    await tx.updateTable('readings').set({ words }).where('id', '=', readingId).execute();
    await hooks.run('file:textChanged', tx, { id: fileId });
}

export async function removeReadings(tx, fileIds) {
    const ofFiles = isAmong(tx, 'fileId', fileIds);
    const ids = tx.selectFrom('readings').select('id').where(ofFiles);
    await tx.deleteFrom('passages').where('readingId', 'in', ids).execute();
    await tx.deleteFrom('readings').where(ofFiles).execute();
}

export async function requireReading(context, actor, id, version) {
    const file = await getFileVersion(context, context.db, actor, id, version);
    const reading = await selectReading(context.db, id, file.version).executeTakeFirst();
    if (!reading) throw new Refusal(409, 'PROCESSING', 'This file is still being read');
    return reading;
}
