import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passwordReset, profileChanges } from './accounts.js';
import { newSite } from './company.js';
import { requestDetails } from './requests.js';

const REFUSED = undefined;

function assertReads(schema, others, name, cases) {
    for (const [typed, value] of Object.entries(cases)) {
        assert.equal(schema.safeParse({ ...others, [name]: typed }).data?.[name], value, typed);
    }
}

test('an amount may have thousands marks, unless they could be decimals', () =>
    assertReads(requestDetails, { type: 'expense', reason: 'Taxi' }, 'amount', {
        '1,250.50': '1250.50',
        '1.250,5': '1250.50',
        '1\u202f250,00': '1250.00',
        '1’250.00': '1250.00',
        '1 250': '1250.00',
        '2.500.000': '2500000.00',
        '.50': '0.50',
        '12.': '12.00',
        '١٢٫٥': '12.50',
        '１２０': '120.00',
        '1,250': REFUSED,
        '1.250': REFUSED,
        '1,250,50': REFUSED,
        '1,250.505': REFUSED,
        '12 50': REFUSED,
        '.': REFUSED,
    }));

test('a radius of 1,000 is a kilometre, and coordinates are read as maps write them', () => {
    const site = { name: 'Depot', lat: 1, lng: 1 };
    assertReads(newSite, site, 'radiusM', { '1,000': 1000, '1.000': 1000, '1,5': REFUSED });
    assertReads(newSite, site, 'lat', {
        '52,520': 52.52,
        '−33.87': -33.87,
        '33.87° S': -33.87,
        '+52.52°': 52.52,
        '-33.87 S': REFUSED,
        '13.4° E': REFUSED,
    });
    assertReads(newSite, site, 'lng', { '74.006° w': -74.006, '13.405°E': 13.405 });
});

test('a phone number may be pasted from a contact list', () =>
    assertReads(profileChanges, {}, 'phone', {
        '\u202a+49\u00a030 123\u20114567\u202c': '+49 30 123-4567',
        'call me': REFUSED,
    }));

test('a password to pass on has no space at either end, where nobody would see it', () =>
    assertReads(passwordReset, {}, 'password', {
        'blue door 7': 'blue door 7',
        'bluedoor7 ': REFUSED,
    }));
