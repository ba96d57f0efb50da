import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { requestDetails, statusAfter } from './requests.js';

const expense = (amount) => requestDetails.safeParse({ type: 'expense', reason: 'Taxi', amount });
const badFields = (details) =>
    requestDetails
        .safeParse(details)
        .error?.issues.map(({ path }) => path[0])
        .sort() ?? [];

test('every amount keeps its exact value, typed with a point or a comma', () => {
    const cents = fc.bigInt(1n, 10n ** 14n - 1n);
    const keepsValue = (value, mark) => {
        const parts = [value / 100n, `${value % 100n}`.padStart(2, '0')];
        return expense(parts.join(mark)).data.amount === parts.join('.');
    };
    fc.assert(fc.property(cents, fc.constantFrom('.', ','), keepsValue), { seed: 1 });
    assert.equal(expense(' 012,5 ').data.amount, '12.50');
});

test('an expense needs an amount above 0 with at most 2 decimals', () => {
    for (const amount of ['0', '0.00', '-5', '1.005', '1,250', '1e3', 'ten', '', null, 12.5]) {
        assert.deepEqual(badFields({ type: 'expense', reason: 'Taxi', amount }), ['amount']);
    }
    assert.deepEqual(badFields({ type: 'expense', amount: '0' }), ['amount', 'reason']);
});

test('leave needs real dates in order, but a draft may be unfinished', () => {
    const leave = (startDate, endDate) => ({ type: 'leave', reason: 'Rest', startDate, endDate });
    assert.deepEqual(badFields(leave('2027-03-01', '2027-03-01')), []);
    assert.deepEqual(badFields(leave('2027-03-02', '2027-03-01')), ['endDate']);
    assert.deepEqual(badFields(leave('2027-02-30', '2027-03-01')), ['startDate']);
    assert.deepEqual(badFields(leave('2027-03-01', '2029-03-01')), ['endDate']);
    assert.deepEqual(badFields(leave()), ['endDate', 'startDate']);
    assert.deepEqual(badFields({ type: 'leave', draft: true }), []);
});

test('zero steps is never approval', () => assert.equal(statusAfter([]), 'pending'));
