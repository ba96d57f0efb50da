import { conflict, invalid } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { removeComments } from '../comments/comments.js';
import { getCompany } from '../company/company.js';
import { requireAttachable } from '../files/access.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { announceRequest, getRequest, lockRequest } from './access.js';
import { chooseSteps, saveSteps } from './steps.js';

const columnsOf = ({ type, reason, startDate, endDate, amount, draft }) => ({
    ...{ type, reason, startDate, endDate, amount },
    submittedAt: draft ? null : now(),
    updatedAt: now(),
});

const detachFiles = (tx, id) => tx.deleteFrom('requestFiles').where('requestId', '=', id).execute();

async function setFiles(context, tx, actor, requestId, attachmentIds) {
    const fileIds = [...new Set(attachmentIds)];
    // Before the old ones are detached, since a draft's files are readable only through it.
    for (const fileId of fileIds) {
        await requireAttachable(context, tx, actor, fileId, ['request'], 'attachmentIds');
    }
    await detachFiles(tx, requestId);
    if (!fileIds.length) return;
    await tx
        .insertInto('requestFiles')
        .values(fileIds.map((fileId) => ({ requestId, fileId })))
        .execute();
}

async function submitUnlessDraft(context, tx, actor, id, { draft, attachmentIds }) {
    await setFiles(context, tx, actor, id, attachmentIds);
    const request = await getRequest(tx, actor, id);
    if (draft) return announceRequest(context, tx, request);

    const { approvalLevels } = await getCompany(tx, actor);
    const steps = await chooseSteps(tx, request, actor.id, approvalLevels[request.type]);
    if (!steps.length) {
        throw invalid('Nobody can approve this: you have no manager, and there is no other admin');
    }
    await saveSteps(context, tx, request, steps);
}

export async function createRequest(context, actor, details) {
    const requestId = await writeOnce(context.db, actor, details, async (tx) => {
        const id = newId();
        const origin = { companyId: actor.companyId, requesterId: actor.id, createdAt: now() };
        await tx
            .insertInto('requests')
            .values({ id, ...origin, ...columnsOf(details), status: 'draft' })
            .execute();
        await submitUnlessDraft(context, tx, actor, id, details);
        return id;
    });
    return getRequest(context.db, actor, requestId);
}

// A draft has no approvers yet, so whoever sees it is its requester.
async function lockDraft(tx, actor, id) {
    const request = await lockRequest(tx, actor, id);
    if (request.status !== 'draft') throw conflict('This request was already submitted');
    return request;
}

export async function rewriteDraft(context, actor, id, details) {
    await writeOnce(context.db, actor, details, async (tx) => {
        await lockDraft(tx, actor, id);
        await tx.updateTable('requests').set(columnsOf(details)).where('id', '=', id).execute();
        await submitUnlessDraft(context, tx, actor, id, details);
        return id;
    });
    return getRequest(context.db, actor, id);
}

export const removeDraft = (context, actor, id) =>
    inTransaction(context.db, async (tx) => {
        const draft = await lockDraft(tx, actor, id);
        await detachFiles(tx, id);
        await removeComments(tx, id);
        await tx.deleteFrom('requests').where('id', '=', id).execute();
        announceRequest(context, tx, draft);
        return draft;
    });
