import { z } from 'zod';
import { id, pageQuery, text as typedText } from './fields.js';
import { foldText } from './text.js';

export const MAX_QUERY_LENGTH = 200;
// Longer words are compared by their start, which keeps a pasted hash or image out of the index.
const MAX_WORD_LENGTH = 32;
const SNIPPET = { length: 160, lead: 36, reach: 120 };

// Han, kana, Hangul, Thai, Lao, Khmer and Burmese: a word may begin at any of their letters.
const UNSPACED =
    '\\u0e00-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u2e80-\\u2fdf\\u3005-\\u3007' +
    '\\u3040-\\u30ff\\u3130-\\u318f\\u31f0-\\u31ff\\u3400-\\u9fff\\uac00-\\ud7ff\\uf900-\\ufaff' +
    '\\u{20000}-\\u{3ffff}';
// Latin with digits, Greek, Cyrillic, Armenian, Hebrew, Arabic, and the scripts of South Asia.
const SPACED = [
    '0-9a-z\\u00aa-\\u02af\\u1e00-\\u1eff',
    '\\u0370-\\u03ff',
    '\\u0400-\\u052f',
    '\\u0530-\\u058f',
    '\\u0590-\\u05ff',
    '\\u0600-\\u077f',
    '\\u0900-\\u0dff',
];
const SCRIPTS = [UNSPACED, ...SPACED];
const BEYOND_ASCII = /[\u0080-\uffff]/;
const LETTERS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/* eslint-disable no-misleading-character-class */
const ONE_SCRIPT = new RegExp(
    [...SCRIPTS.map((script) => `[${script}]+`), `[^${SCRIPTS.join('')}]+`].join('|'),
    'gu',
);
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
// Soft hyphens, joiners, variation selectors and Arabic's stretching line sit inside words.
const INVISIBLE = /[\u00ad\u0640\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]/g;
const LETTER_WITH_MARKS = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
/* eslint-enable no-misleading-character-class */

const fold = (text) => foldText(text).replace(INVISIBLE, '');

export const isUnspaced = (word) => STARTS_UNSPACED.test(word);

/** The words of folded text as `{word, at}`. A change of script starts a new one. */
function findWords(folded) {
    const words = [];
    for (const run of folded.matchAll(LETTERS)) {
        for (const part of run[0].matchAll(ONE_SCRIPT)) {
            const isShort = part[0].length <= MAX_WORD_LENGTH || isUnspaced(part[0]);
            const word = isShort ? part[0] : [...part[0]].slice(0, MAX_WORD_LENGTH).join('');
            words.push({ word, at: run.index + part.index });
        }
    }
    return words;
}

export function searchWords(text) {
    if (BEYOND_ASCII.test(text)) return findWords(fold(text)).map(({ word }) => word);
    // The same result, ten times sooner.
    return (text.toLowerCase().match(/[0-9a-z]+/g) ?? []).map((word) =>
        word.slice(0, MAX_WORD_LENGTH),
    );
}

export const queryTerms = (query) => [...new Set(searchWords(query))];

/** Where a term begins in a word: at its start, or anywhere in a script without spaces. */
function offsetsIn(word, term) {
    if (!isUnspaced(term)) return word.startsWith(term) ? [0] : [];
    const offsets = [];
    for (let at = word.indexOf(term); at >= 0; at = word.indexOf(term, at + 1)) offsets.push(at);
    return offsets;
}

export function matchesTerms(text, terms) {
    const words = searchWords(text);
    const isFound = (term) => words.some((word) => offsetsIn(word, term).length);
    return terms.length > 0 && terms.every(isFound);
}

/** Folded text, and for each of its code units the range of the original that it came from. */
function foldWithOrigins(text) {
    let folded = '';
    const origins = [];
    for (const { 0: letter, index } of text.matchAll(LETTER_WITH_MARKS)) {
        folded += fold(letter);
        while (origins.length < folded.length) origins.push([index, index + letter.length]);
    }
    return { folded, origins };
}

/** The `[start, end]` ranges of `text` that match any term, in order and apart. */
export function highlightRanges(text, terms) {
    const { folded, origins } = foldWithOrigins(text);
    const found = findWords(folded).flatMap(({ word, at }) =>
        terms.flatMap((term) =>
            offsetsIn(word, term).map((offset) => [
                origins[at + offset][0],
                origins[at + offset + term.length - 1][1],
            ]),
        ),
    );
    const ranges = [];
    for (const [start, end] of found.sort((a, b) => a[0] - b[0])) {
        const last = ranges[ranges.length - 1];
        if (last && start <= last[1]) last[1] = Math.max(last[1], end);
        else ranges.push([start, end]);
    }
    return ranges;
}

/** The start of the match that has the most different matches shortly after it. */
function richestMatch(line, ranges) {
    const variety = (from) => {
        const near = ranges.filter(([start]) => start >= from && start < from + SNIPPET.reach);
        return new Set(near.map((range) => fold(line.slice(...range)))).size;
    };
    const scored = ranges.slice(0, 100).map(([start]) => ({ start, score: variety(start) }));
    return scored.reduce((best, next) => (next.score > best.score ? next : best)).start;
}

/** Moves a cut to the next space if there is one nearby, and never leaves it inside a letter. */
function cutNear(line, at) {
    if (at <= 0 || at >= line.length) return Math.min(Math.max(at, 0), line.length);
    const space = line.slice(at, at + 12).indexOf(' ');
    if (space >= 0) return at + space;
    return at + line.slice(at, at + 8).match(/^[\udc00-\udfff]?\p{M}*/u)[0].length;
}

/** One short line of `text` around its best match, and the ranges of it to highlight. */
export function makeSnippet(text, terms) {
    const line = text.replace(/\s+/g, ' ').trim();
    const ranges = highlightRanges(line, terms);
    const from = cutNear(line, ranges.length ? richestMatch(line, ranges) - SNIPPET.lead : 0);
    const to = cutNear(line, from + SNIPPET.length);
    const opening = from > 0 ? '…' : '';
    const start = line[from] === ' ' ? from + 1 : from;
    const shift = opening.length - start;
    return {
        snippet: opening + line.slice(start, to) + (to < line.length ? '…' : ''),
        highlights: ranges
            .filter((range) => range[1] > start && range[0] < to)
            .map((range) => [Math.max(range[0], start) + shift, Math.min(range[1], to) + shift]),
    };
}

export const FILE_KINDS = [
    { id: 'pdf', label: 'PDFs', pattern: /^pdf$/ },
    { id: 'image', label: 'Images', pattern: /^(jpe?g|png|gif|webp|hei[cf]|avif|tiff?|bmp|svg)$/ },
    { id: 'word', label: 'Documents', pattern: /^(do[ct][xm]?|o[dt]t|rtf)$/ },
    { id: 'sheet', label: 'Spreadsheets', pattern: /^(xl[st][xmb]?|o[dt]s|csv|tsv)$/ },
    { id: 'slides', label: 'Slides', pattern: /^(pp[st][xm]?|o[dt]p)$/ },
    { id: 'text', label: 'Text', pattern: /^(txt|md|log|json|xml|ya?ml|html?)$/ },
    { id: 'other', label: 'Other', pattern: /^/ },
];

export function searchKindOf({ name, mime = '' }) {
    if (mime === 'application/pdf') return 'pdf';
    if (mime.startsWith('image/')) return 'image';
    const extension = name.match(/\.(\w+)$/)?.[1].toLowerCase() ?? '';
    return FILE_KINDS.find(({ pattern }) => pattern.test(extension)).id;
}

export const searchQuery = pageQuery.extend({
    q: typedText('The search', { max: MAX_QUERY_LENGTH, required: false }),
    type: z.enum(['message', 'file']),
    conversationId: id.optional(),
    folderId: id.optional(),
    kind: z.enum(FILE_KINDS.map((kind) => kind.id)).optional(),
});
