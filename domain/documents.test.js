import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nameKey, numberedName, sortKey } from './documents.js';
import { fileName } from './files.js';

test('names clash by case, and not by accent', () => {
    assert.equal(nameKey('BÁO CÁO.PDF'), nameKey('báo cáo.pdf'));
    assert.equal(nameKey('ΟΔΟΣ'), nameKey('οδοσ'));
    assert.notEqual(nameKey('má'), nameKey('ma'));
    assert.notEqual(nameKey('Maße'), nameKey('Masse'));
});

test('names sort as people expect', () => {
    const expected = ['Ärger', 'budget', 'Page 2', 'page 10', 'Zebra'];
    const sorted = [...expected].reverse().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
    assert.deepEqual(sorted, expected);
});

test('a number goes before the extension, and replaces an earlier number', () => {
    assert.equal(numberedName('Plan.pdf', 2), 'Plan (2).pdf');
    assert.equal(numberedName('Plan (2).pdf', 3), 'Plan (3).pdf');
    assert.equal(numberedName('Budget (2027).xlsx', 2), 'Budget (2027) (2).xlsx');
    assert.equal(numberedName('logs.tar.gz', 2), 'logs (2).tar.gz');
    assert.equal(numberedName('.profile', 2), '.profile (2)');
    assert.equal(numberedName('Release 1.2', 2, 'folder'), 'Release 1.2 (2)');
});

test('a numbered name is always a valid name', () => {
    const names = fc
        .string({ unit: 'grapheme', minLength: 1, maxLength: 255, size: 'max' })
        .map((name) => fileName.safeParse(`${name}.pdf`).data)
        .filter(Boolean);
    const isValid = (name, number) => fileName.safeParse(numberedName(name, number)).success;
    fc.assert(fc.property(names, fc.integer({ min: 2, max: 99_999 }), isValid), { seed: 4 });
    assert.ok(isValid(`${'😀'.repeat(251)}.pdf`, 2));
});

test('a name is refused when empty, too long or holding control characters', () => {
    for (const name of [' ', 'x'.repeat(256), 'a\nb', 'invoice\u202efdp.exe']) {
        assert.equal(fileName.safeParse(name).success, false, JSON.stringify(name));
    }
    assert.equal(fileName.parse('half\ud83d'), 'half\ufffd');
    assert.equal(fileName.parse(` ${'Báo cáo 😀'.normalize('NFD')} `), 'Báo cáo 😀');
});
