import { io } from 'socket.io-client';
import { offline, Refusal } from '../../../domain/errors.js';
import { backoffMs } from '../utils/backoff.js';

const TIMEOUT_MS = 8000;

const refusalOf = ({ status, code, message, fields }) => new Refusal(status, code, message, fields);

/** The socket, kept connected. Besides the server's events, `on` has 'connect' and 'disconnect'. */
export function createRealtime({ account, tokens, connection }) {
    const socket = io(account.serverUrl, {
        autoConnect: false,
        forceNew: true,
        reconnection: false,
        timeout: TIMEOUT_MS,
        transports: ['websocket'],
    });
    let running = false;
    let connecting = false;
    let failures = 0;
    let timer;

    function openWith(token) {
        return new Promise((resolve, reject) => {
            const outcomes = {
                connect: () => settle(resolve),
                connect_error: ({ data }) => settle(reject, data ? refusalOf(data) : offline()),
            };
            // Socket.IO's own timeout does not cover a handshake that stalls or is cut.
            const deadline = setTimeout(() => settle(reject, offline()), TIMEOUT_MS);
            deadline.unref?.();
            function settle(finish, error) {
                clearTimeout(deadline);
                for (const [event, listener] of Object.entries(outcomes))
                    socket.off(event, listener);
                if (error) socket.disconnect();
                finish(error);
            }
            for (const [event, listener] of Object.entries(outcomes)) socket.on(event, listener);
            socket.auth = { token };
            socket.connect();
        });
    }

    function connectLater() {
        clearTimeout(timer);
        if (running) timer = setTimeout(connect, backoffMs(failures++, { maxMs: 15_000 }));
    }

    async function connect() {
        if (!running || connecting || socket.connected) return;
        connecting = true;
        try {
            await tokens.use(openWith);
            failures = 0;
            connection.report(true);
        } catch {
            connectLater();
        } finally {
            connecting = false;
        }
    }

    socket.on('disconnect', connectLater);

    return {
        isConnected: () => socket.connected,
        on(event, listener) {
            socket.on(event, listener);
            return () => socket.off(event, listener);
        },
        /** For what is worthless later, such as typing: dropped unless connected. */
        tell: (event, payload) => void (socket.connected && socket.emit(event, payload)),
        /** Gives the acknowledgement, or throws a `Refusal` as a request would. */
        async ask(event, payload) {
            if (!socket.connected) throw offline();
            const { id } = socket;
            const reply = await socket
                .timeout(TIMEOUT_MS)
                .emitWithAck(event, payload)
                .catch(() => {
                    // A link that died silently would otherwise look connected for most of a minute.
                    if (socket.id === id) socket.disconnect();
                    throw offline();
                });
            if (reply.error) throw refusalOf(reply.error);
            return reply;
        },
        connect,
        disconnect: () => void socket.disconnect(),
        start() {
            running = true;
            connect();
        },
        stop() {
            running = false;
            clearTimeout(timer);
            socket.disconnect();
        },
    };
}
