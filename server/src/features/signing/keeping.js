import { conflict } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { noteFlow } from './steps.js';

const selectLent = (db, fileIds) =>
    db
        .selectFrom('flowFiles')
        .innerJoin('signatureFlows', 'signatureFlows.id', 'flowFiles.flowId')
        .where(isAmong(db, 'flowFiles.fileId', fileIds));

/** Files that are out for signing, or that someone signed. */
export async function keptAmong(db, fileIds) {
    const rows = await selectLent(db, fileIds)
        .select('flowFiles.fileId')
        .where((eb) => eb('status', '=', 'in_progress').or('currentIndex', '>', 0))
        .execute();
    return rows.map(({ fileId }) => fileId);
}

/** A signed copy has one version, so that whoever opens it sees what was signed. */
export async function refuseIfSignedCopy(db, fileId) {
    const flow = await selectLent(db, [fileId])
        .select('flowId')
        .where('signedFileId', '=', fileId)
        .executeTakeFirst();
    if (flow) throw conflict('A signed copy cannot be changed. Upload this as a new file.');
}

/** A flow that ended before anyone signed goes with its file. */
export async function removeFlowsOf(context, tx, fileIds) {
    const flows = await selectLent(tx, fileIds).selectAll('signatureFlows').execute();
    if (!flows.length) return;
    const ids = flows.map(({ id }) => id);
    for (const table of ['flowFiles', 'flowPeople'])
        await tx
            .deleteFrom(table)
            .where(isAmong(tx, 'flowId', ids))
            .execute();
    await tx
        .deleteFrom('signatureFlows')
        .where(isAmong(tx, 'id', ids))
        .execute();
    for (const flow of flows) noteFlow(context, tx, flow);
}
