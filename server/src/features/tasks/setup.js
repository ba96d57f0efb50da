import { allowCommentsOn } from '../comments/comments.js';
import { managersAbove } from '../people/hierarchy.js';
import { EVERY_RECORD, noteChange } from '../sync/changes.js';
import { syncRecords } from '../sync/records.js';
import { announceTask, findTasks, getTask } from './access.js';

async function whoseTeamChanged(tx, before, after) {
    const userIds = before.role === after.role ? [] : [after.id];
    if (before.managerId === after.managerId) return userIds;
    for (const managerId of [before.managerId, after.managerId].filter(Boolean)) {
        userIds.push(managerId, ...(await managersAbove(tx, managerId)).map(({ id }) => id));
    }
    return userIds;
}

export function setup(context) {
    syncRecords(context, 'task', findTasks);
    allowCommentsOn(context, 'task', {
        table: 'tasks',
        get: getTask,
        announce: (tx, task) => announceTask(context, tx, task),
    });
    context.hooks.add('account:changed', async (tx, { before, after }) => {
        const userIds = await whoseTeamChanged(tx, before, after);
        noteChange(context, tx, 'task', EVERY_RECORD, { userIds });
    });
}
