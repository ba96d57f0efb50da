import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { removeComments } from '../comments/comments.js';
import { requireAttachable } from '../files/access.js';
import { requireAdmin } from '../people/access.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { announcePost, getPost, lockPost } from './feed.js';

const requireImage = (context, tx, actor, imageId) =>
    imageId && requireAttachable(context, tx, actor, imageId, ['post'], 'imageId');

export async function publishPost(context, actor, input) {
    requireAdmin(actor);
    const { title, body, imageId } = input;
    const id = await writeOnce(context.db, actor, input, async (tx) => {
        await requireImage(context, tx, actor, imageId);
        const origin = { companyId: actor.companyId, authorId: actor.id, publishedAt: now() };
        const post = { id: newId(), ...origin, title, body, imageId };
        await tx.insertInto('posts').values(post).execute();
        announcePost(context, tx, post);
        return post.id;
    });
    return getPost(context.db, actor, id);
}

export function changePost(context, actor, id, changes) {
    requireAdmin(actor);
    return inTransaction(context.db, async (tx) => {
        const post = await lockPost(tx, actor, id);
        if (changes.imageId !== post.imageId)
            await requireImage(context, tx, actor, changes.imageId);
        await tx
            .updateTable('posts')
            .set({ ...changes, editedAt: now() })
            .where('id', '=', id)
            .execute();
        announcePost(context, tx, post);
        return getPost(tx, actor, id);
    });
}

export function removePost(context, actor, id) {
    requireAdmin(actor);
    return inTransaction(context.db, async (tx) => {
        announcePost(context, tx, await lockPost(tx, actor, id));
        await removeComments(tx, id);
        await tx.deleteFrom('postLikes').where('postId', '=', id).execute();
        await tx.deleteFrom('posts').where('id', '=', id).execute();
        return { id };
    });
}

export const setLiked = (context, actor, id, liked) =>
    inTransaction(context.db, async (tx) => {
        announcePost(context, tx, await lockPost(tx, actor, id));
        const like = { postId: id, userId: actor.id };
        await tx
            .deleteFrom('postLikes')
            .where((eb) => eb.and(like))
            .execute();
        if (liked) await tx.insertInto('postLikes').values(like).execute();
        return getPost(tx, actor, id);
    });
