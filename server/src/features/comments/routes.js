import { commentParent, newComment } from '../../../../domain/comments.js';
import { pageQuery } from '../../../../domain/fields.js';
import { addComment, listComments } from './comments.js';

export function routes(app, context) {
    app.get(
        '/comments',
        {
            schema: {
                summary: 'The comments on a post, task or request, newest first',
                querystring: pageQuery.extend(commentParent.shape),
            },
        },
        ({ actor, query }) => listComments(context, actor, query),
    );
    app.post(
        '/comments',
        { schema: { summary: 'Comment on a post, task or request', body: newComment } },
        ({ actor, body }) => addComment(context, actor, body),
    );
}
