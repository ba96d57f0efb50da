import { notFound } from '../../../../domain/errors.js';
import { selectPage } from '../../infra/database/paging.js';
import { newId, now } from '../../infra/ids.js';
import { writeOnce } from '../sync/queuedWrites.js';

/**
 * Lets people comment on a kind of record, whose `table` has a `commentCount`. `get(db, actor, id)`
 * is its access rule, and `announce(tx, record)` tells devices that it changed.
 */
export function allowCommentsOn({ hooks }, parentType, { table, get, announce }) {
    hooks.add('comments:parents', { parentType, table, get, announce });
}

const kindOf = ({ hooks }, parentType) =>
    hooks.list('comments:parents').find((kind) => kind.parentType === parentType);

const selectComments = (db, parentId) =>
    db.selectFrom('comments').selectAll().where('parentId', '=', parentId);

export async function listComments(context, actor, { parentType, parentId, ...paging }) {
    await kindOf(context, parentType).get(context.db, actor, parentId);
    return selectPage(selectComments(context.db, parentId), paging, ['id'], 'desc');
}

export async function addComment(context, actor, input) {
    const { db } = context;
    const { parentType, parentId, body } = input;
    const { table, get, announce } = kindOf(context, parentType);

    const id = await writeOnce(db, actor, input, async (tx) => {
        await tx
            .updateTable(table)
            .set((eb) => ({ commentCount: eb('commentCount', '+', 1) }))
            .where((eb) => eb.and({ id: parentId, companyId: actor.companyId }))
            .execute();
        // Checked while the update holds the row, so that it cannot be removed meanwhile.
        await announce(tx, await get(tx, actor, parentId));
        const comment = { id: newId(), parentType, parentId, authorId: actor.id, body };
        await tx
            .insertInto('comments')
            .values({ ...comment, clientKey: input.idempotencyKey, createdAt: now() })
            .execute();
        return comment.id;
    });
    await get(db, actor, parentId);
    return selectComments(db, parentId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('comment'));
}

export const removeComments = (tx, parentId) =>
    tx.deleteFrom('comments').where('parentId', '=', parentId).execute();
