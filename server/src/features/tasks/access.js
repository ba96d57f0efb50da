import { sql } from 'kysely';
import { notFound } from '../../../../domain/errors.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { managersAbove, teamOf } from '../people/hierarchy.js';
import { noteChange } from '../sync/changes.js';

const TASKS_ON_DEVICE = 5000;

/** A task is seen by its creator, its assignee and the managers above its assignee. */
const selectVisible = (db, actor, team) =>
    db
        .selectFrom('tasks')
        .selectAll()
        .where((eb) =>
            eb.or([eb('creatorId', '=', actor.id), isAmong(db, 'assigneeId', [actor.id, ...team])]),
        );

export const toTask = ({ lastEdits, statusVersion, ...task }) => task;

/** Those of `ids` that the actor may see, or else all: open ones first, then the latest changed. */
export async function findTasks(db, actor, ids) {
    const rows = await selectVisible(db, actor, await teamOf(db, actor))
        .$if(Boolean(ids), (query) => query.where(isAmong(db, 'id', ids)))
        .orderBy(sql`status in ('done', 'cancelled')`)
        .orderBy('updatedAt', 'desc')
        .limit(TASKS_ON_DEVICE)
        .execute();
    return rows.map(toTask);
}

export async function getTask(db, actor, id) {
    const [task] = await findTasks(db, actor, [id]);
    if (!task) throw notFound('task');
    return task;
}

export async function lockTask(tx, actor, id) {
    const team = await teamOf(tx, actor);
    const query = selectVisible(tx, actor, team).where('id', '=', id);
    const task = await locked(tx, query).executeTakeFirstOrThrow(() => notFound('task'));
    return { task, managesAssignee: team.includes(task.assigneeId) };
}

export async function listTasks({ db }, actor, { limit, cursor, ...filters }) {
    const query = selectVisible(db, actor, await teamOf(db, actor)).where((eb) => eb.and(filters));
    const page = await selectPage(query, { limit, cursor }, ['id'], 'desc');
    return { ...page, items: page.items.map(toTask) };
}

export async function announceTask(context, tx, { id, creatorId, assigneeId }) {
    const managers = await managersAbove(tx, assigneeId);
    const userIds = [creatorId, assigneeId, ...managers.map((manager) => manager.id)];
    noteChange(context, tx, 'task', id, { userIds });
}
