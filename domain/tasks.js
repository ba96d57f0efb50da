import { z } from 'zod';
import { id, instant, queuedWriteFields, text } from './fields.js';

export const TASK_STATUSES = ['todo', 'in_progress', 'done', 'cancelled'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const MAX_CHECKLIST_ITEMS = 100;
export const CHECKLIST_FULL = `A checklist has at most ${MAX_CHECKLIST_ITEMS} items`;

export const checklistText = z.object({ text: text('Item', { max: 500 }) });

export const taskDetails = z.object({
    title: text('Title', { max: 200 }),
    description: text('Description', { max: 10_000, required: false }).optional(),
    assigneeId: z.string('Choose who will do it').pipe(id),
    dueAt: instant.nullish(),
    priority: z.enum(PRIORITIES, 'Choose low, normal or high').optional(),
});

export const newTask = taskDetails.extend({
    checklist: z
        .array(checklistText.extend({ done: z.boolean().default(false) }))
        .max(MAX_CHECKLIST_ITEMS, CHECKLIST_FULL)
        .default([]),
    ...queuedWriteFields,
});

const itemChange = checklistText
    .extend({ done: z.boolean(), removed: z.boolean() })
    .partial()
    .extend({ id });

export const taskEdit = taskDetails
    .extend({
        status: z.enum(TASK_STATUSES, 'Choose todo, in_progress, done or cancelled'),
        checklist: z.array(itemChange).max(2 * MAX_CHECKLIST_ITEMS),
    })
    .partial()
    .extend({ baseVersion: z.int().min(0), ...queuedWriteFields });

export const isOpen = ({ status }) => status === 'todo' || status === 'in_progress';

export const isOverdue = (task, now) =>
    isOpen(task) && Boolean(task.dueAt) && Date.parse(task.dueAt) < now;

const NEXT_STATUS = { todo: 'in_progress', in_progress: 'done', done: 'in_progress' };
export const nextStatus = ({ status }) => NEXT_STATUS[status];

/** `managesAssignee`: whether the person is a manager above the task's assignee. */
export const mayReassign = (task, userId, managesAssignee) =>
    task.creatorId === userId || managesAssignee;

/** Whoever sees a task may reopen it, since it may not be done to their satisfaction. */
export function maySetStatus(task, status, userId) {
    if (status === 'cancelled') return task.creatorId === userId;
    return task.assigneeId === userId || task.status === 'done';
}

function changeItem(items, { removed, ...change }) {
    if (removed) return items.filter((item) => item.id !== change.id);
    if (items.some((item) => item.id === change.id)) {
        return items.map((item) => (item.id === change.id ? { ...item, ...change } : item));
    }
    // With no text it is a tick on an item that someone has removed since.
    return change.text ? [...items, { done: false, ...change }] : items;
}

/** The task after an edit made at the instant `madeAt`. */
export function withChanges(task, { checklist = [], ...fields }, madeAt) {
    const changed = { ...task, ...fields, checklist: checklist.reduce(changeItem, task.checklist) };
    if (changed.status === task.status) return changed;
    return { ...changed, completedAt: changed.status === 'done' ? madeAt : null };
}

/** The dashboard's figures. `dateOf` gives the company's date of an instant. */
export function taskReport(tasks, { now, dates, dateOf }) {
    const count = (test) => tasks.filter(test).length;
    const finishedOn = tasks.filter((task) => task.completedAt).map((t) => dateOf(t.completedAt));
    return {
        byStatus: Object.fromEntries(
            TASK_STATUSES.map((status) => [status, count((task) => task.status === status)]),
        ),
        overdue: count((task) => isOverdue(task, now)),
        completed: dates.map((date) => ({
            date,
            count: finishedOn.filter((day) => day === date).length,
        })),
    };
}
