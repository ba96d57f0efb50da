import { ALREADY_SAVED } from '../../../../domain/errors.js';
import { withChanges } from '../../../../domain/tasks.js';
import { createRecordStore } from '../records.js';

export const TASK_EDIT = 'task:edit';

/** A task as it will be once its queued edits have been sent. */
export const withQueuedEdits = (task, queued) =>
    queued
        .filter(({ payload }) => payload.id === task.id)
        .reduce(
            (edited, { payload, madeAt }) => ({
                ...withChanges(edited, payload.changes, madeAt),
                sending: true,
            }),
            task,
        );

const REPHRASED = {
    status: (status) => `Status: ${status.replace('_', ' ')}`,
    title: (title) => `Title: ${title}`,
    description: (description) => `Description: ${description}`,
    priority: (priority) => `Priority: ${priority}`,
    assigneeId: () => 'Assignee changed',
    dueAt: () => 'Due date changed',
    checklist: (items) =>
        items.map(({ text }) => (text ? `New item: ${text}` : 'Checklist changed')).join('\n'),
};

/** With the words that were typed, which exist nowhere else if the edit is refused. */
export const describeTaskEdit = ({ title, changes }) =>
    [
        `Task "${title}"`,
        ...Object.entries(changes).map(([name, value]) => REPHRASED[name](value)),
    ].join('\n');

export function createTasks(workspace) {
    const { http, sync, outbox } = workspace;

    // Only after this device's own "done". Any other reply may show a "done" from elsewhere, which
    // the edits behind it never saw and must not undo.
    async function baseLaterEditsOn(reply, sent) {
        await outbox.load();
        for (const { id, type, payload, order } of outbox.getState().items) {
            if (type === TASK_EDIT && payload.id === reply.id && order > sent.order) {
                await outbox.rewrite(id, { ...payload, baseVersion: reply.version });
            }
        }
    }

    outbox.define(TASK_EDIT, {
        describe: describeTaskEdit,
        async send({ id, baseVersion, changes }, stamp, item) {
            const reply = await http
                .patch(`/tasks/${id}`, { ...changes, baseVersion, ...stamp })
                .catch((error) => {
                    // The first reply was lost, and the task has since left this person's sight.
                    if (error.code !== ALREADY_SAVED) throw error;
                });
            await sync.pull();
            if (reply && changes.status === 'done') await baseLaterEditsOn(reply, item);
        },
    });

    /** `changes` has only the fields that changed, and `checklist` only such items. */
    const edit = ({ id, title, version }, changes) =>
        outbox.add(TASK_EDIT, { id, title, baseVersion: version, changes });

    return {
        ...createRecordStore(workspace, 'task'),
        create: (details) => sync.after(http.post('/tasks', details)),
        edit,
        /** Queues those of a form's `values` that differ from `before`, and gives back the task. */
        async amend(task, values, before = task) {
            const changes = Object.entries(values).filter(
                ([name, value]) => value !== before[name],
            );
            if (changes.length) await edit(task, Object.fromEntries(changes));
            return task;
        },
    };
}
