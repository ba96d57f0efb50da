import { allowCommentsOn } from '../comments/comments.js';
import { syncRecords } from '../sync/records.js';
import { announcePost, findPosts, getPost, maySeePostImage, postImagesInUse } from './feed.js';

export function setup(context) {
    syncRecords(context, 'post', findPosts);
    allowCommentsOn(context, 'post', {
        table: 'posts',
        get: getPost,
        announce: (tx, post) => announcePost(context, tx, post),
    });
    context.hooks.add('file:readable', maySeePostImage);
    context.hooks.add('files:inUse', postImagesInUse);
}
