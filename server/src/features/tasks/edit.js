import { ALREADY_SAVED, conflict, forbidden, invalid, Refusal } from '../../../../domain/errors.js';
import {
    CHECKLIST_FULL,
    MAX_CHECKLIST_ITEMS,
    mayReassign,
    maySetStatus,
    nextStatus,
    withChanges,
} from '../../../../domain/tasks.js';
import { now } from '../../infra/ids.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { announceTask, getTask, lockTask, toTask } from './access.js';
import { handOver } from './assign.js';
import { keepLatest } from './merge.js';

function requireMayEdit(actor, task, managesAssignee, wanted, baseVersion) {
    const wouldChange = (name) => name in wanted && wanted[name] !== task[name];

    if (task.status === 'cancelled') throw conflict('This task was cancelled', 'TASK_CANCELLED');
    if (
        ['assigneeId', 'dueAt'].some(wouldChange) &&
        !mayReassign(task, actor.id, managesAssignee)
    ) {
        throw forbidden('Only the creator or a manager can change the assignee or due date');
    }
    if (!wouldChange('status')) return;
    if (!maySetStatus(task, wanted.status, actor.id)) {
        throw forbidden(
            wanted.status === 'cancelled'
                ? 'Only the creator can cancel a task'
                : 'Only the assignee can move a task on',
        );
    }
    if (task.status === 'done' && baseVersion < task.statusVersion) {
        throw conflict('This task was finished in the meantime', 'STALE_STATUS');
    }
}

function requireValidResult(before, after) {
    if (![before.status, nextStatus(before), 'cancelled'].includes(after.status)) {
        throw invalid('A task goes from to do, to in progress, to done', 'status');
    }
    if (after.checklist.length > MAX_CHECKLIST_ITEMS) throw invalid(CHECKLIST_FULL, 'checklist');
}

export async function editTask(context, actor, id, input) {
    const { baseVersion, idempotencyKey, isCorrection, deviceTime, deviceNow, ...wanted } = input;
    let edited;

    await writeOnce(context.db, actor, input, async (tx, madeAt) => {
        const { task, managesAssignee } = await lockTask(tx, actor, id);
        requireMayEdit(actor, task, managesAssignee, wanted, baseVersion);

        const edit = { at: madeAt, sessionId: actor.sessionId };
        const { changes, lastEdits } = keepLatest(wanted, edit, task.lastEdits);
        // Cancelled is final, so it holds against whatever the assignee did afterwards.
        if (wanted.status === 'cancelled') changes.status = wanted.status;
        edited = { ...withChanges(task, changes, madeAt), version: task.version + 1 };
        requireValidResult(task, edited);

        edited.updatedAt = now();
        if (edited.status !== task.status) edited.statusVersion = edited.version;
        if (edited.assigneeId !== task.assigneeId) {
            await handOver(context, tx, actor, edited);
            await announceTask(context, tx, task);
        }
        const json = {
            checklist: JSON.stringify(edited.checklist),
            lastEdits: JSON.stringify(lastEdits),
        };
        await tx
            .updateTable('tasks')
            .set({ ...edited, ...json })
            .where('id', '=', id)
            .execute();
        await announceTask(context, tx, edited);
        return id;
    });
    // A manager who hands a task to another team no longer sees it, but the edit did succeed.
    if (edited) return toTask(edited);
    return getTask(context.db, actor, id).catch((error) => {
        if (error.status !== 404) throw error;
        throw new Refusal(404, ALREADY_SAVED, 'This was saved, but you no longer see the task');
    });
}
