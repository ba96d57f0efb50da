import { syncRecords } from '../sync/records.js';
import { describeCompany } from './company.js';
import { findSites } from './sites.js';

export function setup(context) {
    syncRecords(context, 'company', async (db, actor) => [await describeCompany(db, actor)]);
    syncRecords(context, 'site', findSites);
}
