import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMarkup, plainText } from './markup.js';

const links = (text) => parseMarkup(text).flatMap(({ href }) => href ?? []);

test('bold, italic and code lose their markers, and nest', () => {
    assert.deepEqual(parseMarkup('*a* **b _c_** `*d*`'), [
        { text: 'a', bold: true },
        { text: ' ' },
        { text: 'b ', bold: true },
        { text: 'c', bold: true, italic: true },
        { text: ' ' },
        { text: '*d*', code: true },
    ]);
    assert.deepEqual(parseMarkup('```\nls `x`\ncd\n```'), [{ text: 'ls `x`\ncd', code: true }]);
    assert.deepEqual(parseMarkup('这是*重要*的')[1], { text: '重要', bold: true });
});

test('nothing else is markup', () => {
    for (const text of [
        '2*3*4 and 2 * 3 * 4',
        'stock_count_q4.xlsx, notes.md and __init__',
        '<b>bold</b> <script>alert(1)</script> &amp;',
        '# title\n> quote\n* one\n* two\n~gone~',
        '[pay here](javascript:alert(1)) file:///etc/hosts //host.example',
        '*never\nacross lines* *** `nor\ncode`',
        'www. is not an address',
    ]) {
        assert.deepEqual(parseMarkup(text), [{ text }]);
    }
});

test('a link is exactly its address', () => {
    assert.deepEqual(links('See https://a.example/x_(y)_z?q=*1*2.'), [
        'https://a.example/x_(y)_z?q=*1*2',
    ]);
    assert.deepEqual(links('(www.example.com/a), mai@example.com'), [
        'https://www.example.com/a',
        'mailto:mai@example.com',
    ]);
    assert.deepEqual(links('https://a.example/v_ `https://b.example`'), ['https://a.example/v_']);
    assert.deepEqual(parseMarkup('*https://a.example/x*'), [
        { text: 'https://a.example/x', href: 'https://a.example/x', bold: true },
    ]);
});

test('a mention keeps the signs in its name, and can be emphasised', () => {
    assert.deepEqual(parseMarkup('_ask @m_t_ now_', [{ start: 5, end: 10, userId: 'u1' }]), [
        { text: 'ask ', italic: true },
        { text: '@m_t_', italic: true, mention: 'u1' },
        { text: ' now', italic: true },
    ]);
});

test('no character but a marker is ever lost, and links are web or mail addresses', () => {
    const pieces = ['*', '**', '_', '`', '```', ' ', '\n', 'a', '报', '😀', '@a', '.', '\ufffc'];
    const unit = fc.constantFrom(...pieces, 'https://a.example/', 'www.b.com', 'javascript:');
    const withoutMarkers = (text) => text.replace(/[*_`\s]/g, '');
    fc.assert(
        fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
            assert.equal(withoutMarkers(plainText(text)), withoutMarkers(text));
            for (const href of links(text)) assert.match(href, /^(https?:\/\/|mailto:)/);
        }),
        { seed: 3, numRuns: 2000 },
    );
});
