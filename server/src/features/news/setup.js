import { allowCommentsOn } from '../comments/comments.js';
import { keepFilesNamedIn } from '../files/sweep.js';
import { syncRecords } from '../sync/records.js';
import { announcePost, findPosts, getPost, maySeePostImage } from './feed.js';

export function setup(context) {
    syncRecords(context, 'post', findPosts);
    allowCommentsOn(context, 'post', {
        table: 'posts',
        get: getPost,
        announce: (tx, post) => announcePost(context, tx, post),
    });
    context.hooks.add('file:readable', maySeePostImage);
    keepFilesNamedIn(context, 'posts', 'imageId');
}
