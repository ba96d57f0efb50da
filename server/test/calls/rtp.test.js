import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSeatStream, isVoice, ssrcOf } from '../../src/features/calls/audio/rtp.js';

function packetOf(sequence, type = 111) {
    const packet = Buffer.alloc(20);
    packet.set([0x80, type]);
    packet.writeUInt16BE(sequence & 0xffff, 2);
    return packet;
}

test("a seat's numbering has no jump, whoever speaks and wherever their own numbers start", () => {
    const speakers = fc.array(
        fc.record({ first: fc.nat(0xffff), count: fc.integer({ min: 1, max: 20 }) }),
    );
    const holds = fc.property(speakers, (turns) => {
        const relabel = createSeatStream(3);
        let expected = 1;
        for (const speaker of turns) {
            for (let sent = 0; sent < speaker.count; sent += 1, expected += 1) {
                const packet = packetOf(speaker.first + sent);
                relabel(packet, speaker);
                assert.deepEqual(
                    [packet.readUInt16BE(2), packet.readUInt32BE(8)],
                    [expected, ssrcOf(3)],
                );
            }
        }
    });
    fc.assert(holds, { seed: 11 });
});

test('gaps and late packets stay as they came, so that the listener can repair them', () => {
    const relabel = createSeatStream(0);
    const turns = [
        [65535, 'a'],
        [2, 'a'],
        [0, 'a'],
        [900, 'b'],
    ];
    const written = turns.map(([sequence, speaker]) => {
        const packet = packetOf(sequence);
        relabel(packet, speaker);
        return packet.readUInt16BE(2);
    });
    assert.deepEqual(written, [1, 4, 2, 5]);
});

test('reports and scraps are not forwarded', () => {
    const packets = [
        packetOf(1),
        packetOf(1, 111 | 0x80),
        packetOf(1, 200),
        Buffer.from([0x80, 111]),
    ];
    assert.deepEqual(packets.map(isVoice), [true, true, false, false]);
});
