import { Server } from 'socket.io';
import { MAX_JSON_BYTES } from '../../../domain/limits.js';

export const companyRoom = (companyId) => `company:${companyId}`;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;

const ALONE = { isReady: () => true, close() {} };

/** Live events. They only make things quick: whatever they tell must also be found by a sync. */
export async function createRealtime({ REDIS_URL }, log) {
    const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_JSON_BYTES });
    const peers = REDIS_URL
        ? await (await import('./redisPeers.js')).joinPeers(io, REDIS_URL, log)
        : ALONE;

    return {
        io,
        isReady: peers.isReady,
        emit(rooms, event, payload) {
            // To Socket.IO, an empty list of rooms means everyone.
            if (rooms.length) io.to(rooms).emit(event, payload);
        },
        disconnect(rooms) {
            if (!rooms.length) return;
            io.local.in(rooms).disconnectSockets(true);
            if (REDIS_URL) io.in(rooms).disconnectSockets(true);
        },
        closeSockets: () => void io.engine.close(),
        close: peers.close,
    };
}
