import { notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { isGranted } from '../documents/access.js';
import { getFile } from '../files/access.js';

const ENDED_ON_A_DEVICE = 100;

const flowsOf = (db, userId) =>
    db.selectFrom('flowPeople').select('flowId').where('userId', '=', userId);

/** The rule: a flow is seen by its starter, its signers, and the editors of its file. */
function selectVisible(db, actor) {
    const editsItsFile = db
        .selectFrom('documents')
        .select('documents.id')
        .whereRef('documents.id', '=', 'signatureFlows.fileId')
        .where(isGranted(db, actor, 'editor'));
    return db
        .selectFrom('signatureFlows')
        .innerJoin('files', 'files.id', 'signatureFlows.fileId')
        .selectAll('signatureFlows')
        .select('files.version as latestVersion')
        .where('signatureFlows.companyId', '=', actor.companyId)
        .where((eb) =>
            eb('signatureFlows.id', 'in', flowsOf(db, actor.id)).or(eb.exists(editsItsFile)),
        );
}

const selectOwn = (db, actor) =>
    selectVisible(db, actor).where('signatureFlows.id', 'in', flowsOf(db, actor.id));

const toFlow = ({ latestVersion, ...flow }) => ({
    ...flow,
    fileChanged: latestVersion !== flow.version,
});

export async function getFlow(db, actor, id) {
    const row = await selectVisible(db, actor)
        .where('signatureFlows.id', '=', id)
        .executeTakeFirst();
    if (!row) throw notFound('signing request');
    return toFlow(row);
}

/** Those that the actor started or signs, or with `fileId`, all of that file that they may see. */
export async function listFlows(context, actor, { fileId, ...paging }) {
    const { db } = context;
    let query = selectOwn(db, actor);
    if (fileId) {
        await getFile(context, db, actor, fileId);
        const ofFile = db.selectFrom('flowFiles').select('flowId').where('fileId', '=', fileId);
        query = selectVisible(db, actor).where('signatureFlows.id', 'in', ofFile);
    }
    const page = await selectPage(query, paging, ['signatureFlows.id'], 'desc');
    return { ...page, items: page.items.map(toFlow) };
}

export async function flowsForDevice(db, actor, ids) {
    const own = selectOwn(db, actor);
    if (ids) return (await own.where(isAmong(db, 'signatureFlows.id', ids)).execute()).map(toFlow);
    const open = await own.where('status', '=', 'in_progress').execute();
    const ended = await own
        .where('status', '!=', 'in_progress')
        .orderBy('signatureFlows.id', 'desc')
        .limit(ENDED_ON_A_DEVICE)
        .execute();
    return [...open, ...ended].map(toFlow);
}

/** The versions of a PDF that a flow lets the actor read. */
export async function versionsLent(db, actor, { id, purpose }) {
    if (purpose !== 'signing' && purpose !== 'document') return false;
    // Whoever sees a flow reads what it made. Editors read the original by their own grant.
    const flows = selectVisible(db, actor)
        .clearSelect()
        .select('signatureFlows.id')
        .where((eb) =>
            eb('signatureFlows.fileId', '!=', id).or(
                'signatureFlows.id',
                'in',
                flowsOf(db, actor.id),
            ),
        );
    const rows = await db
        .selectFrom('flowFiles')
        .select('version')
        .where('fileId', '=', id)
        .where('flowId', 'in', flows)
        .execute();
    return rows.map(({ version }) => version);
}
