import { now } from '../../infra/ids.js';
import { queuePush } from '../push/queue.js';
import { noteChange } from '../sync/changes.js';

export const peopleOf = (flow) => [...new Set([flow.starterId, ...flow.signerIds])];

export const noteFlow = (context, tx, flow) =>
    noteChange(context, tx, 'signatureFlow', flow.id, { userIds: peopleOf(flow) });

export const callSigner = (context, tx, { id, signerIds }, index) =>
    queuePush(context, tx, { type: 'signature_needed', itemId: id, userIds: [signerIds[index]] });

export const lendFile = (tx, flowId, fileId, version) =>
    tx.insertInto('flowFiles').values({ flowId, fileId, version }).execute();

/** Adds a step to the trail, with changes to the flow. The caller holds the company's tree lock. */
export async function recordStep(context, tx, flow, step, changes) {
    const event = { at: now(), sha256: flow.currentSha256, ...step };
    await tx
        .updateTable('signatureFlows')
        .set({ ...changes, events: JSON.stringify([...flow.events, event]) })
        .where('id', '=', flow.id)
        .execute();
    noteFlow(context, tx, flow);
}

export const endFlow = (context, tx, flow, step) =>
    recordStep(context, tx, flow, step, { status: 'declined' });

export const selectOpenFlows = (db) =>
    db.selectFrom('signatureFlows').selectAll().where('status', '=', 'in_progress');

export const openFlowsOfFile = (db, fileId) =>
    selectOpenFlows(db)
        .where('id', 'in', db.selectFrom('flowFiles').select('flowId').where('fileId', '=', fileId))
        .where('fileId', '=', fileId)
        .execute();
