import { Refusal } from '../../../../domain/errors.js';
import { newId } from '../../infra/ids.js';
import { toSocketError } from '../../infra/refusals.js';
import { selectLiveCalls } from './access.js';

const hostLost = () =>
    new Refusal(503, 'NO_AUDIO', 'The server that carries this call does not answer');

/**
 * This server as the carrier of the calls that were started on it. A participant's socket may be
 * on any server, so steps of the negotiation are relayed to the call's host.
 */
export function createHost({ db, log, realtime: { io }, settings }) {
    const id = newId();
    const hasPeers = Boolean(settings.REDIS_URL);
    let forwarder;

    const pruneHere = () =>
        forwarder
            ?.prune(() => selectLiveCalls(db).where('hostId', '=', id).execute())
            .catch((err) => log.warn({ err }, 'could not check who has left a call'));

    function answerRelayed({ hostId, step, input }, reply) {
        if (hostId !== id) return reply(null);
        try {
            reply({ result: forwarder[step](input) });
        } catch (error) {
            reply({ error: toSocketError(error, log) });
        }
    }

    async function relay(request) {
        const replies = hasPeers
            ? await io.serverSideEmitWithAck('call:audio', request).catch(() => [])
            : [];
        const { result, error } = replies.find(Boolean) ?? { error: hostLost() };
        if (error) throw new Refusal(error.status, error.code, error.message, error.fields);
        return result;
    }

    return {
        id,
        hasPeers,
        /** `step` is the forwarder's 'offer' or 'answer'. */
        negotiate: (hostId, step, input) =>
            hostId === id ? forwarder[step](input) : relay({ hostId, step, input }),
        /** Has a host cut the audio of those who left. */
        prune(hostId) {
            if (hostId === id) return pruneHere();
            if (hasPeers) io.serverSideEmit('call:prune', hostId);
        },
        async start() {
            // Loaded here, so that commands do without the native library.
            const { startForwarder } = await import('./audio/forwarder.js');
            forwarder = await startForwarder(settings);
            io.on('call:audio', answerRelayed);
            io.on('call:prune', (hostId) => hostId === id && pruneHere());
        },
        stop: () => forwarder?.stop(),
    };
}
