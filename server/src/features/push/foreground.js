// Being in front is membership of a room, so it ends with the socket, whether the app or its
// server died, and Socket.IO's adapter makes it known to every server.
const frontRoom = (sessionId) => `front:${sessionId}`;

export async function setInFront(socket, inFront) {
    const room = frontRoom(socket.data.actor.sessionId);
    await (inFront ? socket.join(room) : socket.leave(room));
}

/** Those of the sign-ins whose app is in front. */
export async function findInFront({ io }, sessionIds) {
    const sockets = await io.in(sessionIds.map(frontRoom)).fetchSockets();
    return new Set(sockets.map(({ data }) => data.actor.sessionId));
}
