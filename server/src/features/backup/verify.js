import { sql } from 'kysely';
import { isPostgres } from '../../infra/database/dialect.js';
import { hashesInUse, rehashBlobs } from './blobs.js';
import { requireInstallation } from './companies.js';

async function databaseFaults(db) {
    if (isPostgres(db)) return [];
    const { rows } = await sql`pragma integrity_check`.execute(db);
    return rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok');
}

export async function verify(context) {
    await requireInstallation(context);
    const stored = [];
    for await (const { sha256 } of context.blobs.list()) stored.push(sha256);
    const hashes = await hashesInUse(context);
    const { missing, changed } = await rehashBlobs(context.blobs, hashes);

    // The server may be running, so only what is still in use counts as missing.
    const stillInUse = new Set(await hashesInUse(context));
    return {
        files: hashes.length,
        missing: missing.filter((sha256) => stillInUse.has(sha256)),
        changed,
        orphaned: stored.filter((sha256) => !stillInUse.has(sha256)),
        database: await databaseFaults(context.db),
    };
}
