import { conflict } from '../../../../../domain/errors.js';
import { openPeer } from './peer.js';
import { openAudioPort } from './port.js';
import { createSeatStream } from './rtp.js';

/** Passes each participant's packets to the others of their call, without decoding them. */
export async function startForwarder(settings) {
    const port = await openAudioPort(settings);
    const rooms = new Map();

    function roomOf(callId) {
        if (!rooms.has(callId)) rooms.set(callId, { peers: new Map(), streams: new Map() });
        return rooms.get(callId);
    }

    function forward({ peers, streams }, speaker, packet) {
        if (peers.get(speaker.number) !== speaker) return;
        streams.get(speaker.number)(packet, speaker);
        for (const peer of peers.values()) if (peer !== speaker) peer.play(speaker.number, packet);
    }

    return {
        /** Replaces whatever connection the seat had. */
        offer({ callId, seat: { id, number } }) {
            const room = roomOf(callId);
            const onVoice = (packet) => forward(room, peer, packet);
            const link = openPeer({
                config: port.config,
                publicIp: settings.RTC_PUBLIC_IP,
                onVoice,
            });
            const peer = { ...link, id, number };
            room.peers.get(number)?.close();
            room.peers.set(number, peer);
            if (!room.streams.has(number)) room.streams.set(number, createSeatStream(number));
            return { sdp: peer.offer };
        },
        answer({ callId, seat, sdp }) {
            const peer = rooms.get(callId)?.peers.get(seat.number);
            if (peer?.id !== seat.id) throw conflict('Ask for an offer first');
            peer.accept(sdp);
            return { candidates: peer.candidates };
        },
        /** Closes the connections whose seat is not among those that `readLiveCalls` finds. */
        async prune(readLiveCalls) {
            // Listed first, so that whoever connects during the read is not judged by it.
            const held = [...rooms].map(([id, room]) => [id, room, [...room.peers.values()]]);
            if (!held.length) return;
            const calls = await readLiveCalls();
            for (const [callId, room, peers] of held) {
                const call = calls.find(({ id }) => id === callId);
                for (const peer of peers) {
                    if (call?.seats.some(({ id }) => id === peer.id)) continue;
                    peer.close();
                    if (room.peers.get(peer.number) === peer) room.peers.delete(peer.number);
                }
                if (!call && !room.peers.size) rooms.delete(callId);
            }
        },
        stop() {
            for (const { peers } of rooms.values()) for (const peer of peers.values()) peer.close();
            rooms.clear();
            port.close();
        },
    };
}
