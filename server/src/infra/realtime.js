import { Server } from 'socket.io';
import { MAX_JSON_BYTES } from '../../../domain/limits.js';

export const companyRoom = (companyId) => `company:${companyId}`;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;

/** Live events. They only make things quick: whatever they tell must also be found by a sync. */
export function createRealtime() {
    const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_JSON_BYTES });

    return {
        io,
        emit(rooms, event, payload) {
            // To Socket.IO, an empty list of rooms means everyone.
            if (rooms.length) io.to(rooms).emit(event, payload);
        },
        disconnect(rooms) {
            if (rooms.length) io.in(rooms).disconnectSockets(true);
        },
        async close() {
            io.engine?.close();
        },
    };
}
