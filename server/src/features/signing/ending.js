import { conflict, forbidden } from '../../../../domain/errors.js';
import { isTurnOf } from '../../../../domain/signing.js';
import { changeTree } from '../documents/tree.js';
import { getFlow } from './access.js';
import { endFlow, selectOpenFlows } from './steps.js';

function endBy(context, actor, id, step, whyNotAllowed) {
    return changeTree(context.db, actor.companyId, async (tx) => {
        const flow = await getFlow(tx, actor, id);
        if (flow.status !== 'in_progress') throw conflict('Signing has ended');
        const obstacle = whyNotAllowed(flow);
        if (obstacle) throw forbidden(obstacle);
        await endFlow(context, tx, flow, { userId: actor.id, ...step });
        return getFlow(tx, actor, id);
    });
}

export const decline = (context, actor, id, { reason }) =>
    endBy(
        context,
        actor,
        id,
        { action: 'declined', reason },
        (flow) => !isTurnOf(flow, actor.id) && 'Only the signer whose turn it is can decline',
    );

export const cancel = (context, actor, id, { reason }) =>
    endBy(
        context,
        actor,
        id,
        { action: 'cancelled', reason },
        (flow) =>
            flow.starterId !== actor.id && 'Only the person who asked for signatures can cancel',
    );

/** Nobody is skipped, so a flow that still needs a disabled person cannot be completed. */
export function endFlowsNeeding(context, db, { id: userId, companyId }) {
    return changeTree(db, companyId, async (tx) => {
        const theirs = tx.selectFrom('flowPeople').select('flowId').where('userId', '=', userId);
        for (const flow of await selectOpenFlows(tx).where('id', 'in', theirs).execute()) {
            if (flow.signerIds.indexOf(userId) < flow.currentIndex) continue;
            await endFlow(context, tx, flow, { userId, action: 'signerDisabled' });
        }
    });
}
