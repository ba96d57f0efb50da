/** A well-formed answer from a device that never sends a packet. */
export const answerTo = (offer) =>
    offer
        .replaceAll('actpass', 'active')
        .replace(/a=ice-ufrag:\S+/g, 'a=ice-ufrag:test')
        .replace(/a=(send|recv)only/g, (_, way) => (way === 'send' ? 'a=recvonly' : 'a=sendonly'));
