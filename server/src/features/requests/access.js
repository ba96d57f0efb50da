import { sql } from 'kysely';
import { notFound } from '../../../../domain/errors.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { noteChange } from '../sync/changes.js';

const REQUESTS_ON_DEVICE = 2000;

const stepsOf = (db, actor) =>
    db.selectFrom('requestSteps').select('requestId').where('approverId', '=', actor.id);

/** A request, with its files and comments, is seen by its requester and its approvers. */
function selectVisible(db, actor) {
    const ownStep = stepsOf(db, actor).whereRef('requestId', '=', 'requests.id');
    return db
        .selectFrom('requests')
        .selectAll()
        .where((eb) => eb('requesterId', '=', actor.id).or(eb.exists(ownStep)));
}

/** Only saves work: from one list of ids, a page is read in their order and stops early. */
function selectAllVisible(db, actor) {
    const own = db.selectFrom('requests').select('id').where('requesterId', '=', actor.id);
    return selectVisible(db, actor).where('id', 'in', own.unionAll(stepsOf(db, actor)));
}

function groupByRequest(ids, rows) {
    const groups = new Map(ids.map((id) => [id, []]));
    for (const { requestId, ...row } of rows) groups.get(requestId).push(row);
    return groups;
}

export async function withStepsAndFiles(db, rows) {
    const ids = rows.map(({ id }) => id);
    const stepRows = await db
        .selectFrom('requestSteps')
        .select(['requestId', 'approverId', 'decision', 'comment', 'decidedAt'])
        .where(isAmong(db, 'requestId', ids))
        .orderBy('position')
        .execute();
    const fileRows = await db
        .selectFrom('requestFiles')
        .innerJoin('files', 'files.id', 'fileId')
        .select(['requestId', 'files.id', 'name', 'mime', 'sizeBytes'])
        .where(isAmong(db, 'requestId', ids))
        .orderBy('files.id')
        .execute();

    const [steps, files] = [groupByRequest(ids, stepRows), groupByRequest(ids, fileRows)];
    return rows.map((row) => ({
        ...row,
        steps: steps.get(row.id),
        attachments: files.get(row.id),
        attachmentIds: files.get(row.id).map(({ id }) => id),
    }));
}

/** Those of `ids` that the actor may see, or else all: undecided ones first, then the newest. */
export async function findRequests(db, actor, ids) {
    const visible = ids
        ? selectVisible(db, actor).where(isAmong(db, 'id', ids))
        : selectAllVisible(db, actor);
    const rows = await visible
        .orderBy(sql`status not in ('draft', 'pending')`)
        .orderBy('id', 'desc')
        .limit(REQUESTS_ON_DEVICE)
        .execute();
    return withStepsAndFiles(db, rows);
}

export async function getRequest(db, actor, id) {
    const [request] = await findRequests(db, actor, [id]);
    if (!request) throw notFound('request');
    return request;
}

/** Of a racing approve, reject and withdraw, the later ones wait here and find it decided. */
export async function lockRequest(tx, actor, id) {
    await locked(tx, selectVisible(tx, actor).where('id', '=', id)).execute();
    return getRequest(tx, actor, id);
}

export async function listRequests({ db }, actor, { limit, cursor, ...filters }) {
    const query = selectAllVisible(db, actor).where((eb) => eb.and(filters));
    const page = await selectPage(query, { limit, cursor }, ['id'], 'desc');
    return { ...page, items: await withStepsAndFiles(db, page.items) };
}

export function announceRequest(context, tx, { id, requesterId, steps }) {
    const userIds = [requesterId, ...steps.map((step) => step.approverId)];
    noteChange(context, tx, 'request', id, { userIds });
}

export async function maySeeAttachment(db, actor, file) {
    if (file.purpose !== 'request') return false;
    const holders = db.selectFrom('requestFiles').select('requestId').where('fileId', '=', file.id);
    const visible = selectVisible(db, actor).where('id', 'in', holders).limit(1);
    return Boolean(await visible.executeTakeFirst());
}
