import { ACCOUNT_DISABLED, signInNeeded } from '../../../domain/errors.js';
import { createTransport } from './http.service.js';

/**
 * Lends the access token, and renews it. `onEnded(reason)` is called when the server says that the
 * sign-in is over ('expired' or 'disabled'), or another tab signed out ('signedOut').
 */
export function createTokens({ account, signIns, connection, initial, onEnded }) {
    const send = createTransport(account.serverUrl);
    let { accessToken } = initial;
    let renewing = null;
    let stopped = false;

    async function readStored() {
        const stored = !stopped && (await signIns.readTokens(account));
        if (stored) return stored;
        onEnded('signedOut');
        throw signInNeeded();
    }

    async function renew() {
        const { refreshToken } = await readStored();
        const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
        const renewed = await connection.watch(send(request)).catch((error) => error);
        // Another tab may have renewed or signed in afresh meanwhile, and its tokens are newer.
        const stored = await readStored();
        if (stored.refreshToken !== refreshToken) return (accessToken = stored.accessToken);
        if (renewed instanceof Error) {
            if (renewed.status === 401) onEnded('expired');
            throw renewed;
        }
        await signIns.saveTokens(account, renewed);
        return (accessToken = renewed.accessToken);
    }

    async function attemptTwice(attempt) {
        if (stopped) throw signInNeeded();
        const used = accessToken;
        try {
            return await attempt(used);
        } catch (error) {
            if (error.status !== 401) throw error;
            if (used === accessToken) await (renewing ??= renew().finally(() => (renewing = null)));
            return attempt(accessToken);
        }
    }

    return {
        /** Runs `attempt(accessToken)`, and once more after a renewal if it throws a 401. */
        use: (attempt) =>
            attemptTwice(attempt).catch((error) => {
                if (error.code === ACCOUNT_DISABLED) onEnded('disabled');
                throw error;
            }),
        stop: () => void (stopped = true),
    };
}
