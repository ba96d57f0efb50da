// Arabic, Persian and full-width digits. Each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const MARKS = [
    // Contact lists wrap a copied number in invisible direction marks.
    [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
    [/[\u2010-\u2015\u2212\uff0d]/g, '-'],
    [/[\u066b\uff0e]/g, '.'],
    [/[\u066c\uff0c]/g, ','],
    [/\u2019/g, "'"],
    [/\s/g, ' '],
];

/** A number from any keypad or clipboard, in ASCII digits and marks. */
export const plainNumber = (typed) =>
    MARKS.reduce((text, [found, plain]) => text.replace(found, plain), typed)
        .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
        .trim();

const GROUPED = /^[1-9]\d{0,2}([ '.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** `1,250.50`, `1.250,50` and `1 250,50` without their thousands marks. Other text is unchanged. */
export function ungrouped(typed) {
    const mark = GROUPED.exec(typed)?.[1];
    return mark ? typed.split(mark).join('') : typed;
}
