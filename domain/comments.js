import { z } from 'zod';
import { id, queuedWriteFields, text } from './fields.js';

export const commentParent = z.object({
    parentType: z.enum(['post', 'task', 'request']),
    parentId: id,
});

export const commentText = z.object({ body: text('Comment', { max: 4000 }) });

export const newComment = commentParent.extend({ ...commentText.shape, ...queuedWriteFields });
