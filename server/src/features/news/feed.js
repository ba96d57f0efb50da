import { notFound } from '../../../../domain/errors.js';
import { POSTS_ON_DEVICE } from '../../../../domain/news.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { noteChange } from '../sync/changes.js';

/** News is seen by everyone in the company. */
const selectVisible = (db, actor) =>
    db.selectFrom('posts').selectAll().where('companyId', '=', actor.companyId);

async function withLikes(db, rows) {
    const likers = new Map(rows.map(({ id }) => [id, []]));
    const likes = await db
        .selectFrom('postLikes')
        .selectAll()
        .where(isAmong(db, 'postId', [...likers.keys()]))
        .orderBy('userId')
        .execute();
    for (const { postId, userId } of likes) likers.get(postId).push(userId);

    return rows.map((row) => ({
        ...row,
        imageUrl: row.imageId && `/files/${row.imageId}/content`,
        likeUserIds: likers.get(row.id),
    }));
}

export async function findPosts(db, actor, ids) {
    const all = selectVisible(db, actor);
    const query = ids
        ? all.where(isAmong(db, 'id', ids))
        : all.orderBy('id', 'desc').limit(POSTS_ON_DEVICE);
    return withLikes(db, await query.execute());
}

export async function getPost(db, actor, id) {
    const [post] = await findPosts(db, actor, [id]);
    if (!post) throw notFound('post');
    return post;
}

export const lockPost = (tx, actor, id) =>
    locked(tx, selectVisible(tx, actor).where('id', '=', id)).executeTakeFirstOrThrow(() =>
        notFound('post'),
    );

export async function listPosts({ db }, actor, { before, ...paging }) {
    const query = selectVisible(db, actor).$if(Boolean(before), (q) => q.where('id', '<', before));
    const page = await selectPage(query, paging, ['id'], 'desc');
    return { ...page, items: await withLikes(db, page.items) };
}

export const announcePost = (context, tx, { id, companyId }) =>
    noteChange(context, tx, 'post', id, { companyId });

export async function maySeePostImage(db, actor, file) {
    if (file.purpose !== 'post') return false;
    const showing = selectVisible(db, actor).where('imageId', '=', file.id).limit(1);
    return Boolean(await showing.executeTakeFirst());
}
