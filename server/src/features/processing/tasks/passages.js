import { MAX_TEXT_LENGTH } from '../../../../../domain/processing.js';
import { tokensOf } from '../../../../../domain/searchTokens.js';

// Ends at a space where there is one, so that no word is cut and the passages add up to the text.
const PASSAGE = /[^]{1,2000}$|[^]{1,2000}[\s,;。]|[^]{1,2000}/gu;
// PostgreSQL holds at most 1 MB of distinct words for one row.
const MAX_WORD_BYTES = 800_000;

/** Text as it is stored: in short passages to take snippets from, with its distinct words. */
export function toPassages(fullText) {
    const text = fullText.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '').toWellFormed();
    const distinct = new Set();
    let bytes = 0;
    const passages = (text.match(PASSAGE) ?? []).map((passage) => {
        const tokens = tokensOf(passage);
        for (const token of tokens) {
            if (distinct.has(token) || bytes > MAX_WORD_BYTES) continue;
            distinct.add(token);
            bytes += Buffer.byteLength(token) + 1;
        }
        return { text: passage, words: ` ${tokens.join(' ')}` };
    });
    return { passages, words: [...distinct].join(' '), isCut: fullText.length > MAX_TEXT_LENGTH };
}
