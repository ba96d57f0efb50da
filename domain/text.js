/** The length that every text limit refers to: code points after NFC. */
export const countCharacters = (text) => [...text.normalize('NFC')].length;

// These carry no combining mark for decomposition to strip.
const PLAIN_LETTERS = { đ: 'd', ð: 'd', ß: 'ss', ø: 'o', ł: 'l', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Accents, and the optional vowel marks of Hebrew and Arabic. Marks that spell a word stay.
// eslint-disable-next-line no-misleading-character-class
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f\u0670]/g;

/** Text without case or accents, for matching and sorting. */
export const foldText = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
        .normalize('NFC');
