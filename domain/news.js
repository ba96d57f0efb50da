import { z } from 'zod';
import { id, queuedWriteFields, text } from './fields.js';

/** How many of the newest posts a device is given to keep. */
export const POSTS_ON_DEVICE = 100;

const post = z.object({
    title: text('Title', { max: 200 }),
    body: text('Text', { max: 20_000 }),
    imageId: id.nullish(),
});

export const newPost = post.extend(queuedWriteFields);
export const postChanges = post.partial();
