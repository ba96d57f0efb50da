import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isQuiet, quietHours } from './notifications.js';

const DAY = 24 * 60;
const clock = (minute) => new Date((minute % DAY) * 60_000).toISOString().slice(11, 16);

test('quiet hours last from their start for their length, across midnight or not', () => {
    const minute = fc.nat(DAY - 1);
    const length = fc.integer({ min: 1, max: DAY - 1 });
    const holds = fc.property(minute, length, minute, (start, minutes, later) => {
        const hours = { from: clock(start), to: clock(start + minutes) };
        const settings = { quietHours: hours, quietDays: [] };
        const quietAfter = (passed) =>
            isQuiet(settings, { weekday: 3, time: clock(start + passed) });
        assert.deepEqual([0, minutes, later].map(quietAfter), [true, false, later < minutes]);
    });
    fc.assert(holds, { seed: 7, numRuns: 500 });
});

test('a quiet day is quiet outside the quiet hours too', () => {
    const settings = { quietHours: { from: '22:00', to: '07:00' }, quietDays: [0, 6] };
    assert.equal(isQuiet(settings, { weekday: 6, time: '12:00' }), true);
    assert.equal(isQuiet(settings, { weekday: 5, time: '12:00' }), false);
});

test('quiet hours need two different times of day', () => {
    for (const [from, to] of [
        ['22:00', '22:00'],
        ['24:00', '07:00'],
        ['7:00', '08:00'],
        ['', '08:00'],
    ]) {
        assert.equal(quietHours.safeParse({ from, to }).success, false, `${from} to ${to}`);
    }
});
