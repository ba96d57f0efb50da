import { createRecordStore } from '../records.js';

export const POST_LIKE = 'post:like';

/** A post as it will be once the person's queued likes have been sent. */
export function withQueuedLikes(post, queued, userId) {
    const last = queued.filter(({ payload }) => payload.id === post.id).pop();
    if (!last) return post;
    const others = post.likeUserIds.filter((id) => id !== userId);
    return { ...post, likeUserIds: last.payload.liked ? [...others, userId] : others };
}

export function createNews(workspace) {
    const { http, sync, outbox } = workspace;

    outbox.define(POST_LIKE, {
        describe: ({ title }) => `Like of "${title}"`,
        async send({ id, liked }) {
            await http.put(`/posts/${id}/like`, { liked });
            await sync.pull();
        },
    });

    return {
        ...createRecordStore(workspace, 'post'),
        publish: (post) => sync.after(http.post('/posts', post)),
        change: ({ id }, changes) => sync.after(http.patch(`/posts/${id}`, changes)),
        remove: (id) => sync.after(http.delete(`/posts/${id}`)),
        setLiked: ({ id, title }, liked) => outbox.add(POST_LIKE, { id, title, liked }),
    };
}
