import { randomInt } from 'node:crypto';
import { PeerConnection } from 'node-datachannel';
import { releasedOnClose, trackReleasedOnClose } from '../../src/features/calls/audio/release.js';

// Silence is counted in packets, since all callers of a test send at one pace however slow it runs.
const PACKETS_OF_SILENCE = 50;

/**
 * Connects a participant's audio on loopback, and keeps sending `word` as their voice until the
 * test `t` ends. The result has the set of words that they have heard, and tells whether all voices
 * have stopped. The connection's state cannot: it shows a hang-up only after a timeout of 30 seconds.
 */
export async function speak(t, live, callId, word) {
    const heard = new Set();
    let sentSinceHearing = 0;
    const ssrc = randomInt(2000, 1e9);
    const connection = releasedOnClose(
        new PeerConnection(word, { iceServers: [], bindAddress: '127.0.0.1' }),
    );
    const tracks = [];
    connection.onTrack((track) => {
        tracks.push(trackReleasedOnClose(track));
        track.onMessage((packet) => {
            heard.add(packet.subarray(12).toString());
            sentSinceHearing = 0;
        });
    });
    const answering = new Promise((resolve) => connection.onLocalDescription(resolve));
    connection.setRemoteDescription((await live.ask('call:offer', { callId })).sdp, 'offer');
    const sdp = (await answering).replace('a=mid:microphone', `$&\r\na=ssrc:${ssrc} cname:${word}`);
    const { candidates } = await live.ask('call:answer', { callId, sdp });
    for (const candidate of candidates) connection.addRemoteCandidate(candidate, 'microphone');

    let sequence = randomInt(30_000);
    const timer = setInterval(() => {
        sentSinceHearing += 1;
        const packet = Buffer.concat([
            Buffer.from([0x80, 111]),
            Buffer.alloc(10),
            Buffer.from(word),
        ]);
        packet.writeUInt16BE((sequence += 1) & 0xffff, 2);
        packet.writeUInt32BE(ssrc, 8);
        const microphone = tracks.find((track) => track.mid() === 'microphone');
        try {
            if (microphone?.isOpen()) microphone.sendMessageBinary(packet);
        } catch {
            // The server hung up between the two calls.
        }
    }, 20);
    t.after(() => {
        clearInterval(timer);
        for (const track of tracks) track.close();
        connection.close();
    });
    return { heard, hearsNobody: () => sentSinceHearing > PACKETS_OF_SILENCE };
}
