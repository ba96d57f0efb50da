import { z } from 'zod';
import { id, idParams, pageQuery } from '../../../../domain/fields.js';
import { newTask, TASK_STATUSES, taskEdit } from '../../../../domain/tasks.js';
import { getTask, listTasks } from './access.js';
import { createTask } from './assign.js';
import { editTask } from './edit.js';

const taskQuery = pageQuery.extend({
    assigneeId: id.optional(),
    creatorId: id.optional(),
    status: z.enum(TASK_STATUSES).optional(),
});

export function routes(app, context) {
    app.get(
        '/tasks',
        { schema: { summary: 'Tasks, newest first', querystring: taskQuery } },
        ({ actor, query }) => listTasks(context, actor, query),
    );
    app.get(
        '/tasks/:id',
        { schema: { summary: 'One task', params: idParams } },
        ({ actor, params }) => getTask(context.db, actor, params.id),
    );
    app.post(
        '/tasks',
        { schema: { summary: 'Create a task (managers and admins)', body: newTask } },
        ({ actor, body }) => createTask(context, actor, body),
    );
    app.patch(
        '/tasks/:id',
        { schema: { summary: 'Edit a task, field by field', params: idParams, body: taskEdit } },
        ({ actor, params, body }) => editTask(context, actor, params.id, body),
    );
}
