import { syncRecords } from '../sync/records.js';
import { findColleagues } from './directory.js';

export function setup(context) {
    syncRecords(context, 'user', findColleagues);
}
