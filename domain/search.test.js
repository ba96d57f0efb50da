import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { makeSnippet, matchesTerms, queryTerms, searchWords } from './search.js';
import { prefixesOf, tokensOf } from './searchTokens.js';

function marked(text, query) {
    const { snippet, highlights } = makeSnippet(text, queryTerms(query));
    return highlights.map((range) => snippet.slice(...range));
}

test('matching ignores case and accents, and marks the letters as they were written', () => {
    assert.deepEqual(marked('Große Straße in Łódź, Tromsø', 'strasse LODZ tromso'), [
        'Straße',
        'Łódź',
        'Tromsø',
    ]);
    assert.deepEqual(marked('请签署合同书吧', '合同'), ['合同']);
    assert.deepEqual(marked('계약서를', '약서'), ['약서']);
    assert.deepEqual(marked('สัญญาเช่าบ้าน', 'เช่า'), ['เช่า']);
    assert.deepEqual(marked('预算budgetотчёт', 'budg отчет'), ['budg', 'отчёт']);
    assert.deepEqual(marked('contract', 'tract'), []);
});

test('a snippet is cut around the place where most words match', () => {
    const text = `lease ${'filler '.repeat(80)}the lease renewal ${'filler '.repeat(80)}`;
    assert.deepEqual(marked(text, 'lease renewal'), ['lease', 'renewal']);
    assert.match(makeSnippet(text, ['renewal']).snippet, /^….{100,175}…$/);
});

test('whatever matches is found through the index and gets a highlight', () => {
    const letters = [...'aAéßđ1 -合同书한ก́я😀'];
    const text = fc.string({ unit: fc.constantFrom(...letters), maxLength: 60 });
    const property = fc.property(text, fc.nat(20), fc.nat(9), (body, from, length) => {
        const terms = queryTerms([...body].slice(from, from + length).join(''));
        if (!matchesTerms(body, terms)) return;
        const tokens = tokensOf(body);
        for (const prefix of prefixesOf(terms))
            assert.ok(tokens.some((token) => token.startsWith(prefix)));
        const { snippet, highlights } = makeSnippet(body, terms);
        assert.ok(highlights.length && snippet.isWellFormed());
    });
    fc.assert(property, { seed: 11, numRuns: 1000 });
});

test('plain ASCII is split into the same words as text with other letters in it', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.stringMatching(/^\w{25,45}$/));
    const property = fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join('');
        assert.deepEqual([...searchWords(text), 'я'], searchWords(`${text} я`));
    });
    fc.assert(property, { seed: 12, numRuns: 500 });
});
