import { currentStep, statusAfter } from '../../../../domain/requests.js';
import { locked } from '../../infra/database/dialect.js';
import { now } from '../../infra/ids.js';
import { markLeave } from '../attendance/leave.js';
import { managersAbove } from '../people/hierarchy.js';
import { queuePush } from '../push/queue.js';
import { announceRequest, withStepsAndFiles } from './access.js';

const mayApprove = ({ active, role }) => active && role !== 'employee';

/**
 * Up to `count` pending steps for the active managers above `belowId`, or else one for an admin.
 * The requester is never asked, and those with an `earlier` step only if nobody else is left.
 */
export async function chooseSteps(tx, { companyId, requesterId }, belowId, count, earlier = []) {
    const isOther = ({ id }) => id !== requesterId;
    const isFresh = (person) => isOther(person) && !earlier.some((s) => s.approverId === person.id);

    const chain = (await managersAbove(tx, belowId)).filter(mayApprove);
    let approvers = chain.filter(isFresh).slice(0, count);
    if (!approvers.length) {
        const admins = await tx
            .selectFrom('users')
            .select('id')
            .where((eb) => eb.and({ companyId, role: 'admin', active: true }))
            .orderBy('id')
            .execute();
        approvers = [admins.find(isFresh) ?? admins.find(isOther)].filter(Boolean);
    }
    return approvers.map(({ id }) => ({ approverId: id, decision: 'pending' }));
}

/** Stores a request's new steps and the status that follows from them, and tells who must know. */
export async function saveSteps(context, tx, before, steps) {
    const { id, requesterId } = before;
    const status = statusAfter(steps);
    const currentApproverId = currentStep({ status, steps })?.approverId ?? null;

    await tx.deleteFrom('requestSteps').where('requestId', '=', id).execute();
    await tx
        .insertInto('requestSteps')
        .values(steps.map((step, position) => ({ ...step, requestId: id, position })))
        .execute();
    await tx
        .updateTable('requests')
        .set({ status, currentApproverId, updatedAt: now() })
        .where('id', '=', id)
        .execute();
    announceRequest(context, tx, { ...before, steps: [...before.steps, ...steps] });

    const push = (userId, type) => queuePush(context, tx, { userIds: [userId], type, itemId: id });
    if (status !== 'pending') await push(requesterId, 'request_decided');
    else if (currentApproverId !== before.currentApproverId) {
        await push(currentApproverId, 'approval_needed');
    }
    if (status === 'approved' && before.type === 'leave') {
        await markLeave(context, tx, requesterId, before.startDate, before.endDate);
    }
}

const isPending = ({ decision }) => decision === 'pending';

async function withStepMoved(tx, request, steps, stuck) {
    const earlier = steps.slice(0, steps.indexOf(stuck));
    const [moved] = await chooseSteps(tx, request, stuck.approverId, 1, earlier);
    if (!moved) return steps;

    const others = steps.filter((step) => step !== stuck);
    const hasStep = others.some(({ approverId }) => approverId === moved.approverId);
    // The last pending step is never dropped, or disabling an account would approve the request.
    if (hasStep && others.some(isPending)) return others;
    return steps.map((step) => (step === stuck ? moved : step));
}

/** Moves disabled or demoted approvers' steps up the chain. With nobody to take one, it waits. */
export async function replaceFormerApprovers(context, tx, companyId) {
    const pending = tx
        .selectFrom('requests')
        .selectAll()
        .where((eb) => eb.and({ companyId, status: 'pending' }));
    const cannotApprove = (eb) => eb.or({ active: false, role: 'employee' });
    const stuckSteps = tx
        .selectFrom('requestSteps')
        .innerJoin('users', 'users.id', 'approverId')
        .select('approverId')
        .whereRef('requestId', '=', 'requests.id')
        .where('decision', '=', 'pending')
        .where(cannotApprove);
    const query = pending.where((eb) => eb.exists(stuckSteps));
    const requests = await withStepsAndFiles(tx, await locked(tx, query).execute());
    if (!requests.length) return;

    const former = await tx
        .selectFrom('users')
        .select('id')
        .where('companyId', '=', companyId)
        .where(cannotApprove)
        .execute();
    const formerIds = new Set(former.map(({ id }) => id));

    for (const request of requests) {
        let { steps } = request;
        const stuck = steps.filter((step) => isPending(step) && formerIds.has(step.approverId));
        for (const step of stuck) steps = await withStepMoved(tx, request, steps, step);
        if (steps !== request.steps) await saveSteps(context, tx, request, steps);
    }
}
