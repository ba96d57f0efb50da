import { Audio, PeerConnection } from 'node-datachannel';
import { MAX_PARTICIPANTS } from '../../../../../domain/calls.js';
import { invalid } from '../../../../../domain/errors.js';
import { releasedOnClose, trackReleasedOnClose } from './release.js';
import { isVoice, OPUS_PAYLOAD_TYPE, ssrcOf } from './rtp.js';

const OPUS_PROFILE = 'minptime=10;useinbandfec=1';
// A voice takes 50 packets a second, and at most 100; the rest is room for bursts.
const MAX_PACKETS_PER_SECOND = 400;
const CANDIDATE = /^a=(candidate:(?:\S+ ){4})(\S+)(.*)/gm;
const CANDIDATE_LINES = /^a=(candidate|end-of-candidates).*\r?\n?/gm;

function opusLine(mid, direction) {
    const line = new Audio(mid, direction);
    line.addOpusCodec(OPUS_PAYLOAD_TYPE, OPUS_PROFILE);
    return line;
}

function addSeatTrack(connection, seatNumber) {
    const name = `seat${seatNumber}`;
    const line = opusLine(name, 'SendOnly');
    line.addSSRC(ssrcOf(seatNumber), name, name, name);
    return trackReleasedOnClose(connection.addTrack(line));
}

function createPacketBudget() {
    let [second, count] = [0, 0];
    return () => {
        const thisSecond = Math.floor(performance.now() / 1000);
        [second, count] = [thisSecond, thisSecond === second ? count + 1 : 1];
        return count <= MAX_PACKETS_PER_SECOND;
    };
}

/**
 * The server's end of one participant's audio. Its offer has a line for each seat from the start,
 * so that people come and go with no new negotiation.
 */
export function openPeer({ config, publicIp, onVoice }) {
    const connection = releasedOnClose(new PeerConnection('participant', config));
    const microphone = trackReleasedOnClose(
        connection.addTrack(opusLine('microphone', 'RecvOnly')),
    );
    const seats = Array.from({ length: MAX_PARTICIPANTS }, (_, number) =>
        addSeatTrack(connection, number),
    );
    const isWithinBudget = createPacketBudget();
    microphone.onMessage((packet) => isVoice(packet) && isWithinBudget() && onVoice(packet));

    function close() {
        for (const track of [microphone, ...seats]) track.close();
        connection.close();
    }

    try {
        // With no STUN server to ask, every candidate is gathered before this returns.
        connection.setLocalDescription('offer');
    } catch (error) {
        close();
        throw error;
    }
    const { sdp } = connection.localDescription();

    return {
        // The addresses follow the answer. A device that connected while the library was still
        // reading its answer would have its certificate refused.
        offer: sdp.replace(CANDIDATE_LINES, ''),
        candidates: [...sdp.matchAll(CANDIDATE)].map(
            ([, start, address, rest]) => start + (publicIp ?? address) + rest,
        ),
        accept(answer) {
            try {
                // The server sends only to where a device's own checks came from, never to an
                // address that it merely names.
                connection.setRemoteDescription(answer.replace(CANDIDATE_LINES, ''), 'answer');
            } catch {
                throw invalid('This answer does not fit the offer', 'sdp');
            }
        },
        play(seatNumber, packet) {
            try {
                if (seats[seatNumber].isOpen()) seats[seatNumber].sendMessageBinary(packet);
            } catch {
                // The link closed on the library's thread, or SRTP refused a repeated packet.
            }
        },
        close,
    };
}
