import {
    accountDisabled,
    PASSWORD_CHANGE_REQUIRED,
    Refusal,
    signInNeeded,
} from '../../../../domain/errors.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { now } from '../../infra/ids.js';
import { hashToken } from './tokens.js';

const findAccess = precompiled((db, { hash }) =>
    db
        .selectFrom('tokens')
        .innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'companyId', 'role', 'sessionId'])
        .select(['active', 'mustChangePassword', 'endedAt', 'expiresAt'])
        .where('hash', '=', hash)
        .where('purpose', '=', 'access'),
);

/** The actor `{id, companyId, role, sessionId}` behind an access token, as of this moment. */
export async function authenticate({ db }, token, { beforePasswordChange = false } = {}) {
    if (typeof token !== 'string') throw signInNeeded('Sign in first');
    const [found] = await findAccess(db, { hash: hashToken(token) });
    if (!found) throw signInNeeded();

    const { active, mustChangePassword, endedAt, expiresAt, ...actor } = found;
    if (!active) throw accountDisabled();
    if (endedAt || expiresAt <= now()) throw signInNeeded();
    if (mustChangePassword && !beforePasswordChange) {
        throw new Refusal(403, PASSWORD_CHANGE_REQUIRED, 'Choose a password of your own first');
    }
    return actor;
}
