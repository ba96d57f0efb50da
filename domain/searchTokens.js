import { isUnspaced, searchWords } from './search.js';

// A run of letters without spaces is indexed as the few letters that start at each position.
const GRAM = 4;

function gramsOf(word) {
    const letters = [...word];
    return letters.map((_, at) => letters.slice(at, at + GRAM).join(''));
}

/** What an index holds for a text. */
export function tokensOf(text) {
    const tokens = new Set();
    for (const word of searchWords(text)) {
        if (isUnspaced(word)) gramsOf(word).forEach((gram) => tokens.add(gram));
        else tokens.add(word);
    }
    return [...tokens];
}

/** A text matches the terms when each of these is the start of one of its tokens. */
export const prefixesOf = (terms) =>
    terms.flatMap((term) =>
        isUnspaced(term) ? gramsOf(term).slice(0, Math.max(1, [...term].length - GRAM + 1)) : term,
    );
