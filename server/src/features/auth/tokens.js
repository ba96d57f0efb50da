import { createHash, randomBytes } from 'node:crypto';
import { now } from '../../infra/ids.js';

const LIFETIMES_MS = { access: 15 * 60_000, confirm: 2 * 60_000 };

export const randomSecret = () => randomBytes(32).toString('base64url');

/** Only this is stored, so that a copy of the database signs nobody in. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export async function issueToken(db, purpose, sessionId) {
    const token = randomSecret();
    const expiresAt = now(LIFETIMES_MS[purpose]);
    await db
        .insertInto('tokens')
        .values({ hash: hashToken(token), purpose, sessionId, expiresAt })
        .execute();
    return token;
}
