import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayState, hoursWorked, locate, metresBetween, totalHours } from './attendance.js';

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const shiftOf = (seconds) => ({
    checkInAt: '2027-03-01T08:00:00.000Z',
    checkOutAt: new Date(Date.parse('2027-03-01T08:00:00Z') + seconds * 1000).toISOString(),
});

test('a degree of the equator is 111.195 km, across the date line too', () => {
    const metres = metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
    assert.equal(Math.round(metres), 111_195);
});

test('exactly on the radius is inside, anywhere on Earth', () => {
    const isInside = (a, b) => !locate(a, [{ ...b, radiusM: metresBetween(a, b) }]).outside;
    fc.assert(fc.property(point, point, isInside), { seed: 1 });
});

test('the nearest site that holds the point wins, and with no sites it is outside', () => {
    const kiosk = { lat: 0.001, lng: 0, radiusM: 20 };
    const yard = { lat: 0.002, lng: 0, radiusM: 500 };
    const campus = { lat: 0.003, lng: 0, radiusM: 5000 };
    const here = { lat: 0, lng: 0 };
    assert.equal(locate(here, [campus, kiosk, yard]).site, yard);
    assert.equal(locate(here, [kiosk]).outside, true);
    assert.deepEqual(locate(here, []), { outside: true });
});

test('hours are rounded to 0.01, and a total is the sum of what is shown', () => {
    assert.deepEqual([17, 18, 3618, 30_600].map(shiftOf).map(hoursWorked), [0, 0.01, 1.01, 8.5]);
    assert.equal(totalHours([shiftOf(360), shiftOf(720), { checkInAt: '2027-03-02' }]), 0.3);
});

test('only past working days since the account was issued are absent', () => {
    const calendar = { today: '2027-03-09', issuedOn: '2027-03-04', workingDays: [1, 2, 3, 4, 5] };
    const states = ['03', '04', '06', '08', '09'].map((day) =>
        dayState(undefined, `2027-03-${day}`, calendar),
    );
    assert.deepEqual(states, [null, 'absent', null, 'absent', null]);

    const open = { checkInAt: '2027-03-08T08:00:00.000Z' };
    assert.equal(dayState(open, '2027-03-08', calendar), 'incomplete');
    assert.equal(dayState(open, '2027-03-09', calendar), 'checked_in');
});
