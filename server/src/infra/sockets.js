import { parseInput, tooFast, unavailable } from '../../../domain/errors.js';
import { companyRoom, sessionRoom, userRoom } from './realtime.js';
import { toSocketError } from './refusals.js';

const MAX_SOCKETS_PER_PERSON = 30;

/**
 * Accepts signed-in sockets, and returns `onEvent(name, schema, handler)`. A handler is given
 * `(actor, input, socket)`; its result or its refusal is the acknowledgement.
 */
export function serveSockets(app, { realtime, hooks, rateLimit, log }, identify) {
    const { io } = realtime;
    const handlers = new Map();
    app.decorate('eventTable', handlers);

    async function answer(socket, name, input) {
        try {
            const { schema, handler } = handlers.get(name);
            rateLimit(socket.data.actor.id);
            return (await handler(socket.data.actor, parseInput(schema, input), socket)) ?? {};
        } catch (error) {
            return { error: toSocketError(error, log) };
        }
    }

    const announce = (event, socket) =>
        hooks.run(event, socket).catch((err) => log.error({ err }, `${event} failed`));

    io.attach(app.server);
    io.use(async (socket, next) => {
        try {
            const actor = await identify(socket.handshake.auth.token);
            rateLimit(actor.id);
            if (!realtime.isReady()) throw unavailable('Live events are unavailable');
            if (io.sockets.adapter.rooms.get(userRoom(actor.id))?.size >= MAX_SOCKETS_PER_PERSON) {
                throw tooFast('Too many open connections for this account');
            }
            socket.data.actor = actor;
            next();
        } catch (error) {
            const data = toSocketError(error, log);
            next(Object.assign(new Error(data.message), { data }));
        }
    });
    io.on('connection', (socket) => {
        const { id, companyId, sessionId } = socket.data.actor;
        socket.join([userRoom(id), companyRoom(companyId), sessionRoom(sessionId)]);
        socket.onAny(async (name, ...args) => {
            if (!handlers.has(name)) return;
            const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
            const reply = await answer(socket, name, args[0] ?? {});
            acknowledge?.(reply);
        });
        socket.on('disconnect', () => announce('socket:disconnected', socket));
        announce('socket:connected', socket);
    });

    return (name, schema, handler) => void handlers.set(name, { schema, handler });
}
