import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOfMonth, endOfDate, wallClock, weekdayOf } from './companyTime.js';

// Santiago changes its clocks at midnight.
const SANTIAGO = [
    { from: '2027-01-01T00:00:00.000Z', minutes: -180 },
    { from: '2027-04-04T03:00:00.000Z', minutes: -240 },
    { from: '2027-09-05T04:00:00.000Z', minutes: -180 },
];

test('a date ends one second before the next begins, also when the clocks change', () => {
    const dates = ['2027-04', '2027-09'].flatMap(datesOfMonth);
    for (const date of dates) {
        const end = Date.parse(endOfDate(SANTIAGO, date));
        assert.deepEqual(wallClock(SANTIAGO, end), { date, time: '23:59' });
        assert.notEqual(wallClock(SANTIAGO, end + 1000).date, date);
    }
});

test('months have their own lengths, and weeks begin on Monday', () => {
    const lengths = ['2027-02', '2028-02', '2027-04', '2027-12'].map((m) => datesOfMonth(m).length);
    assert.deepEqual(lengths, [28, 29, 30, 31]);
    assert.deepEqual(['2027-03-01', '2027-03-07'].map(weekdayOf), [1, 7]);
});
