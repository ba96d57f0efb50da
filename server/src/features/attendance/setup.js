import { syncRecords } from '../sync/records.js';
import { findOwnRecords, maySeeSelfie, selfiesInUse } from './records.js';

export function setup(context) {
    syncRecords(context, 'attendance', findOwnRecords);
    context.hooks.add('file:readable', maySeeSelfie);
    context.hooks.add('files:inUse', selfiesInUse);
}
