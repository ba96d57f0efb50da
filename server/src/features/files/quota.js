import { statfs } from 'node:fs/promises';
import { Refusal } from '../../../../domain/errors.js';
import { QUOTA_EXCEEDED, STORAGE_FULL } from '../../../../domain/files.js';

const MB = 1024 * 1024;

/** Selfies and signatures up to this size pass the quota, so that check-in and signing go on. */
export const MAX_BYTES_PAST_QUOTA = 2 * MB;

export const quotaBytes = ({ COMPANY_QUOTA_MB }) =>
    COMPANY_QUOTA_MB ? COMPANY_QUOTA_MB * MB : null;

export async function freeDiskBytes({ DATA_DIR }) {
    const { bavail, bsize } = await statfs(DATA_DIR);
    return bavail * bsize;
}

export async function usedBytes(db, companyId) {
    const row = await db
        .selectFrom('storageUse')
        .select('usedBytes')
        .where('companyId', '=', companyId)
        .executeTakeFirst();
    return row?.usedBytes ?? 0;
}

export function requireWithinQuota(settings, totalBytes) {
    if (totalBytes <= (quotaBytes(settings) ?? Infinity)) return;
    const message = "Your company's storage is full. Empty the trash, or tell your admin.";
    throw new Refusal(413, QUOTA_EXCEEDED, message);
}

/** Keeps a floor of free disk, so that messages can still be stored when files no longer can. */
export async function requireFreeDisk(settings, bytes) {
    if ((await freeDiskBytes(settings)) - bytes >= settings.MIN_FREE_DISK_MB * MB) return;
    const message = 'The server has no room for more files. Tell your admin.';
    throw new Refusal(413, STORAGE_FULL, message);
}

/** Refuses, before any work is done, bytes that there would be no room for. */
export async function requireRoom({ db, settings }, companyId, bytes) {
    requireWithinQuota(settings, (await usedBytes(db, companyId)) + bytes);
    await requireFreeDisk(settings, bytes);
}

/**
 * Moves a company's total and returns it, holding its row until the transaction ends. Every version
 * counts in full, so the total tells nobody that the same bytes were already here.
 */
export async function addUsage(tx, companyId, bytes) {
    const row = await tx
        .insertInto('storageUse')
        .values({ companyId, usedBytes: bytes })
        .onConflict((conflict) =>
            conflict
                .column('companyId')
                .doUpdateSet((eb) => ({ usedBytes: eb('storageUse.usedBytes', '+', bytes) })),
        )
        .returning('usedBytes')
        .executeTakeFirstOrThrow();
    return row.usedBytes;
}
