const HEADER_BYTES = 12;
const OPUS_TICKS_PER_MS = 48;

export const OPUS_PAYLOAD_TYPE = 111;

/** RTCP arrives on the same track, with a packet type where RTP has its payload type. */
export const isVoice = (packet) =>
    packet.length > HEADER_BYTES && (packet[1] & 0x7f) === OPUS_PAYLOAD_TYPE;

export const ssrcOf = (seatNumber) => 1000 + seatNumber;

/**
 * Returns `relabel(packet, speaker)`, which rewrites packets in place into one seat's stream. When
 * the speaker changes, numbering carries on from the last one's: SRTP drops a stream that jumps.
 */
export function createSeatStream(seatNumber) {
    const newest = { sequence: 0, timestamp: 0, at: performance.now() };
    let offsets = { speaker: null };

    return (packet, speaker) => {
        const [sequence, timestamp] = [packet.readUInt16BE(2), packet.readUInt32BE(4)];
        if (offsets.speaker !== speaker) {
            const pause = Math.ceil(performance.now() - newest.at) * OPUS_TICKS_PER_MS;
            offsets = {
                speaker,
                sequence: newest.sequence + 1 - sequence,
                timestamp: newest.timestamp + pause - timestamp,
            };
        }
        const written = {
            sequence: (sequence + offsets.sequence) & 0xffff,
            timestamp: (timestamp + offsets.timestamp) >>> 0,
            at: performance.now(),
        };
        const isLate = ((written.sequence - newest.sequence) & 0xffff) >= 0x8000;
        if (!isLate) Object.assign(newest, written);
        packet.writeUInt16BE(written.sequence, 2);
        packet.writeUInt32BE(written.timestamp, 4);
        packet.writeUInt32BE(ssrcOf(seatNumber), 8);
    };
}
