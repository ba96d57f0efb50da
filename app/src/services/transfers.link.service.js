import { offline, signInNeeded, tooLarge } from '../../../domain/errors.js';
import { readReply } from './http.service.js';

const CANCELLED = 'CANCELLED';

export const isCancelled = (error) => error.code === CANCELLED;

export function stopIfCancelled(signal) {
    if (signal?.aborted)
        throw Object.assign(new Error('The transfer was stopped'), { code: CANCELLED });
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** Throws what an unexpected reply stands for: the server's refusal, or else being offline. */
export function refuse({ status, text }) {
    const data = parseJson(text);
    // Trying again would never help, and would cost the user's data each time.
    if (status === 413 && !data) {
        throw tooLarge('A proxy in front of the server refuses large uploads. Tell your admin.');
    }
    readReply(Math.max(status, 300), data);
}

/**
 * Returns `exchange({method, route, headers, slice, into, onProgress, signal}, read)`, a request
 * whose body comes from a `slice` of a local file or goes `into` one. It gives what `read` makes of
 * the reply, `{status, headers, text}`. A link on which nothing moves counts as being offline.
 */
export function createLink({ platform: { wire }, account, tokens, connection }) {
    async function attempt({ route, headers, onProgress, signal, ...request }, token) {
        stopIfCancelled(signal);
        const stopper = new AbortController();
        const stop = () => stopper.abort();
        let watchdog = setTimeout(stop, wire.stallMs);
        signal?.addEventListener('abort', stop);
        try {
            return await wire.request({
                ...request,
                url: account.serverUrl + route,
                headers: { ...headers, authorization: `Bearer ${token}` },
                signal: stopper.signal,
                onProgress(bytes) {
                    clearTimeout(watchdog);
                    watchdog = setTimeout(stop, wire.stallMs);
                    onProgress?.(bytes);
                },
            });
        } catch (error) {
            stopIfCancelled(signal);
            throw error.code === 'NETWORK' ? offline() : error;
        } finally {
            clearTimeout(watchdog);
            signal?.removeEventListener('abort', stop);
        }
    }

    async function attemptAndRead(request, read, token) {
        const reply = await attempt(request, token);
        // The answer to HEAD has no body to name the refusal.
        if (reply.status === 401) throw signInNeeded();
        return read(reply);
    }

    return (request, read) =>
        tokens.use((token) => connection.watch(attemptAndRead(request, read, token)));
}
