import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { tableRows } from '../../../src/utils/tableRows.js';

test('a title, decimal commas and mixed line ends do not hide the separator', () => {
    assert.deepEqual(tableRows('Prices\r\n\r\nItem;Price\nWeber, Jonas;1,50\r'), [
        ['Prices'],
        ['Item', 'Price'],
        ['Weber, Jonas', '1,50'],
    ]);
});

test('a table reads the same with any separator, line end and title', () => {
    const cell = fc.constantFrom('Film', '1,50', 'a;b', 'a|b', '3" tape', 'two\nlines', '北京');
    const table = fc.array(fc.tuple(cell, cell), { maxLength: 8 });
    const separator = fc.constantFrom(',', ';', '\t', '|');
    const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
    const title = fc.constantFrom([], [['Stock']]);
    fc.assert(
        fc.property(table, separator, lineEnd, title, (body, delimiter, newline, above) => {
            const rows = [...above, ['Item', 'Note'], ...body];
            assert.deepEqual(tableRows(Papa.unparse(rows, { delimiter, newline })), rows);
        }),
        { seed: 1, numRuns: 2000 },
    );
});
