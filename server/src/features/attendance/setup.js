import { keepFilesNamedIn } from '../files/sweep.js';
import { syncRecords } from '../sync/records.js';
import { findOwnRecords, maySeeSelfie } from './records.js';

export function setup(context) {
    syncRecords(context, 'attendance', findOwnRecords);
    context.hooks.add('file:readable', maySeeSelfie);
    keepFilesNamedIn(context, 'attendance', 'checkInPhotoId');
    keepFilesNamedIn(context, 'attendance', 'checkOutPhotoId');
}
