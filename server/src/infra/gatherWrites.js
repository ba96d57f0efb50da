/**
 * Makes all that a connection is sent in one turn of the event loop one TCP write. Engine.IO makes
 * a write of each packet, which is most of the cost of delivering a batch of messages.
 */
export function gatherWrites(connection) {
    const tcpSocket = () => connection.transport.socket?._socket;

    // While its transport is not writable, Engine.IO keeps packets in a buffer of its own.
    connection.on('packetCreate', () => {
        const { transport } = connection;
        if (!transport.writable || !tcpSocket()) return;
        transport.writable = false;
        process.nextTick(() => {
            transport.writable = true;
            connection.flush();
        });
    });
    connection.on('flush', () => tcpSocket()?.cork());
    connection.on('drain', () => tcpSocket()?.uncork());
}
