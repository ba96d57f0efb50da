import { forgetOldKeys } from './queuedWrites.js';

export function setup({ db, jobs }) {
    jobs.every('forget-old-keys', 24 * 3_600_000, () => forgetOldKeys(db));
}
