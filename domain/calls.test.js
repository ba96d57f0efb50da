import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeCall } from './calls.js';

test("a call's message gives its length, or says that it was missed", () => {
    const answeredAt = '2027-01-06T09:00:00.000Z';
    const lasting = (ms) =>
        describeCall({ answeredAt, endedAt: new Date(Date.parse(answeredAt) + ms).toISOString() });
    assert.deepEqual([0, 59_600, 151_000, 3_725_000].map(lasting), [
        'Call, 1 s',
        'Call, 1 min 0 s',
        'Call, 2 min 31 s',
        'Call, 1 h 2 min',
    ]);
    assert.equal(describeCall({ answeredAt: null, endedAt: answeredAt }), 'Missed call');
});
