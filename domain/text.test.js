import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { text } from './fields.js';
import { madeAtOf } from './queuedTime.js';
import { countCharacters, foldText } from './text.js';

const SEEDED = { seed: 7, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme' });

test('folding drops case and accents, also of letters that do not decompose', () => {
    assert.equal(
        foldText('Hợp đồng ĐÀ Straße Søren Łódź İzmir'),
        'hop dong da strasse soren lodz izmir',
    );
    assert.equal(foldText('한국어 がぎ ไทย'), '한국어 がぎ ไทย');
});

test('composed and decomposed text count and fold alike', () => {
    fc.assert(
        fc.property(anyText, (typed) => {
            assert.equal(countCharacters(typed.normalize('NFD')), countCharacters(typed));
            assert.equal(foldText(typed.normalize('NFD')), foldText(typed));
        }),
        SEEDED,
    );
});

test('a limit counts code points, and refuses rather than cuts', () => {
    const note = text('Note', { max: 3 });
    assert.equal(note.parse(' 😀😀e\u0301 '), '😀😀é');
    assert.equal(
        note.safeParse('abcd').error.issues[0].message,
        'Note can have at most 3 characters',
    );
});

test("a device clock that is steadily wrong does not change a write's time", () => {
    const serverNow = Date.parse('2027-03-10T12:00:00Z');
    const iso = (ms) => new Date(ms).toISOString();
    fc.assert(
        fc.property(
            fc.integer({ min: -1e10, max: 1e10 }),
            fc.integer({ min: -1e6, max: 1e9 }),
            (skew, waited) => {
                const stamp = {
                    deviceTime: iso(serverNow + skew - waited),
                    deviceNow: iso(serverNow + skew),
                };
                assert.equal(madeAtOf(stamp, serverNow), iso(serverNow - Math.max(0, waited)));
            },
        ),
        SEEDED,
    );
});
