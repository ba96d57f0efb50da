import { z } from 'zod';
import { id, idParams, pageQuery } from '../../../../domain/fields.js';
import { newPost, postChanges } from '../../../../domain/news.js';
import { getPost, listPosts } from './feed.js';
import { changePost, publishPost, removePost, setLiked } from './publish.js';

export function routes(app, context) {
    app.get(
        '/posts',
        {
            schema: {
                summary: 'The news, newest first',
                querystring: pageQuery.extend({ before: id.optional() }),
            },
        },
        ({ actor, query }) => listPosts(context, actor, query),
    );
    app.get(
        '/posts/:id',
        { schema: { summary: 'One post', params: idParams } },
        ({ actor, params }) => getPost(context.db, actor, params.id),
    );
    app.post(
        '/posts',
        { schema: { summary: 'Publish a post (admins)', body: newPost } },
        ({ actor, body }) => publishPost(context, actor, body),
    );
    app.patch(
        '/posts/:id',
        { schema: { summary: 'Edit a post (admins)', params: idParams, body: postChanges } },
        ({ actor, params, body }) => changePost(context, actor, params.id, body),
    );
    app.delete(
        '/posts/:id',
        { schema: { summary: 'Remove a post and its comments (admins)', params: idParams } },
        ({ actor, params }) => removePost(context, actor, params.id),
    );
    app.put(
        '/posts/:id/like',
        {
            schema: {
                summary: 'Like a post, or take the like back',
                params: idParams,
                body: z.object({ liked: z.boolean() }),
            },
        },
        ({ actor, params, body }) => setLiked(context, actor, params.id, body.liked),
    );
}
