import { notFound } from '../../../../domain/errors.js';
import { userRoom } from '../../infra/realtime.js';
import { findColleagues } from '../people/directory.js';
import { readAudience } from './audience.js';

const WATCHERS = 'presence:';

export async function announceTyping({ db, realtime }, actor, conversationId) {
    const { byId, rooms } = await readAudience(db, conversationId);
    if (!byId.has(actor.id)) throw notFound('conversation');
    const others = rooms.filter((room) => room !== userRoom(actor.id));
    realtime.emit(others, 'conversation:typing', { conversationId, userId: actor.id });
}

/** Online means having a socket, on whichever server. */
async function findOnline({ realtime }, userIds) {
    if (!userIds.length) return [];
    const sockets = await realtime.io.in(userIds.map(userRoom)).fetchSockets();
    return [...new Set(sockets.map(({ data }) => data.actor.id))];
}

/**
 * Replaces the colleagues whose coming and going this socket hears of. Telling the whole company
 * would cost the square of its size each morning.
 */
export async function watchPresence(context, actor, userIds, socket) {
    const colleagueIds = (await findColleagues(context.db, actor, userIds)).map(({ id }) => id);
    if (!socket.connected) return { onlineIds: [] };
    for (const room of [...socket.rooms]) if (room.startsWith(WATCHERS)) socket.leave(room);
    socket.join(colleagueIds.map((id) => WATCHERS + id));
    return { onlineIds: await findOnline(context, colleagueIds) };
}

export function setUpPresence(context) {
    const announce = (userId, online) =>
        context.realtime.emit(WATCHERS + userId, 'presence:changed', { userId, online });

    context.hooks.add('socket:connected', ({ data }) => announce(data.actor.id, true));
    context.hooks.add('socket:disconnected', ({ data }) => {
        findOnline(context, [data.actor.id]).then(
            (onlineIds) => onlineIds.length || announce(data.actor.id, false),
            // Watchers ask again every half minute, which makes up for a server that did not answer.
            (err) => context.log.debug({ err }, 'could not tell who is online'),
        );
    });
}
