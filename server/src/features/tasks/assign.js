import { newId, now } from '../../infra/ids.js';
import { requireManagerOrAdmin } from '../people/access.js';
import { requireActiveColleagues } from '../people/directory.js';
import { queuePush } from '../push/queue.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { announceTask, getTask } from './access.js';

/** Checks a task's new assignee, and tells them unless they chose themselves. */
export async function handOver(context, tx, actor, { id, assigneeId }) {
    await requireActiveColleagues(tx, actor, [assigneeId], 'assigneeId');
    if (assigneeId === actor.id) return;
    await queuePush(context, tx, { userIds: [assigneeId], type: 'task_assigned', itemId: id });
}

export async function createTask(context, actor, input) {
    requireManagerOrAdmin(actor);
    const { title, description, assigneeId, dueAt, priority, checklist } = input;

    const id = await writeOnce(context.db, actor, input, async (tx) => {
        const task = {
            id: newId(),
            companyId: actor.companyId,
            creatorId: actor.id,
            ...{ title, description, assigneeId, dueAt, priority },
            checklist: JSON.stringify(checklist.map((item) => ({ id: newId(), ...item }))),
            lastEdits: '{}',
            createdAt: now(),
            updatedAt: now(),
        };
        await handOver(context, tx, actor, task);
        await tx.insertInto('tasks').values(task).execute();
        await announceTask(context, tx, task);
        return task.id;
    });
    return getTask(context.db, actor, id);
}
