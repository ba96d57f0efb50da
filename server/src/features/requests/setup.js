import { allowCommentsOn } from '../comments/comments.js';
import { keepFilesNamedIn } from '../files/sweep.js';
import { syncRecords } from '../sync/records.js';
import { announceRequest, findRequests, getRequest, maySeeAttachment } from './access.js';
import { replaceFormerApprovers } from './steps.js';

export function setup(context) {
    const { hooks } = context;
    syncRecords(context, 'request', findRequests);
    allowCommentsOn(context, 'request', {
        table: 'requests',
        get: getRequest,
        announce: (tx, request) => announceRequest(context, tx, request),
    });
    hooks.add('file:readable', maySeeAttachment);
    keepFilesNamedIn(context, 'requestFiles', 'fileId');
    // Any change may free a step that nobody could take: a new admin, or a manager for the leaver.
    hooks.add('account:changed', (tx, { after }) =>
        replaceFormerApprovers(context, tx, after.companyId),
    );
}
