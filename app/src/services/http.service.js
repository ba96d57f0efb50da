import axios from 'axios';
import { offline, Refusal } from '../../../domain/errors.js';

const TIMEOUT_MS = 15_000;

/**
 * The data of a reply from our server, or else throws its refusal. Anything that is not in our
 * shape came from a proxy or a captive portal, and so counts as being offline.
 */
export function readReply(status, data) {
    if (status < 300 && typeof data === 'object' && data !== null) return data;
    const { code, message, fields } = data?.error ?? {};
    if (status >= 400 && code && message) throw new Refusal(status, code, message, fields);
    throw offline();
}

/** Returns `send({method, url, data, params, headers, signal})` for paths on one server. */
export function createTransport(serverUrl) {
    const client = axios.create({
        baseURL: serverUrl,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        // A token must reach no other host.
        allowAbsoluteUrls: false,
        proxy: false,
    });
    return async (request) => {
        const { status, data } = await client.request(request).catch((error) => {
            throw axios.isCancel(error) ? error : offline();
        });
        return readReply(status, data);
    };
}

/** The API as the signed-in person. Each call gives the reply's JSON, or throws a `Refusal`. */
export function createHttp({ account, tokens, connection }) {
    const send = createTransport(account.serverUrl);
    const request = (options) =>
        tokens.use((token) =>
            connection.watch(send({ ...options, headers: { authorization: `Bearer ${token}` } })),
        );
    const write =
        (method) =>
        (url, data = {}) =>
            request({ method, url, data });

    return {
        get: (url, params, { signal } = {}) => request({ method: 'GET', url, params, signal }),
        post: write('POST'),
        put: write('PUT'),
        patch: write('PATCH'),
        delete: write('DELETE'),
    };
}
