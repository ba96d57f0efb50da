import LinkifyIt from 'linkify-it';

// Without a scheme or "www.", file names such as notes.md would pass for addresses.
const linkify = new LinkifyIt({ fuzzyLink: false }).add('ftp:', null).add('//', null);
linkify.add('www.', {
    validate: (text, from, self) =>
        Math.max(0, self.testSchemaAt(`//${text.slice(from)}`, 'http:', 0) - 2),
    normalize: (match) => (match.url = `https://${match.url}`),
});

const CODE = /```\n?([^]+?)\n?```|`([^`\n]+)`/g;
// Letters and digits of scripts that put spaces between words, so 2*3*4 and a_b_c stay as typed.
const WORD = '0-9A-Za-z\\u00c0-\\u0dff\\u1e00-\\u1fff';
const pairOf = (sign, count) => {
    const marker = sign.repeat(count);
    const edge = `[^\\s${sign}]`;
    const inside = `${edge}(?:[^\\n${sign}]*${edge})?`;
    const outside = `${WORD}${sign}`;
    return new RegExp(`(^|[^${outside}])${marker}(${inside})${marker}(?![${outside}])`, 'g');
};
const EMPHASES = [
    { pattern: pairOf('\\*', 2), width: 2, style: { bold: true } },
    { pattern: pairOf('\\*', 1), width: 1, style: { bold: true } },
    { pattern: pairOf('_', 1), width: 1, style: { italic: true } },
];
const MARKER = { isMarker: true };

/** Gives each position of a text a style. What is claimed is hidden from later patterns. */
function createCanvas(text) {
    const styles = new Array(text.length).fill({});
    const canvas = {
        styles,
        unclaimed: text,
        paint(start, end, style) {
            for (let at = start; at < end; at++) styles[at] = { ...styles[at], ...style };
        },
        claim(start, end) {
            const { unclaimed } = canvas;
            canvas.unclaimed =
                unclaimed.slice(0, start) + '\ufffc'.repeat(end - start) + unclaimed.slice(end);
        },
        enclose(start, end, [before, after], style) {
            canvas.paint(start, end, style);
            canvas.paint(start, start + before, MARKER);
            canvas.paint(end - after, end, MARKER);
        },
    };
    return canvas;
}

function markCode(canvas) {
    for (const { 0: whole, 1: block, 2: inline, index } of canvas.unclaimed.matchAll(CODE)) {
        const before = inline ? 1 : whole.indexOf(block, 3);
        const after = whole.length - before - (block ?? inline).length;
        canvas.enclose(index, index + whole.length, [before, after], { code: true });
        canvas.claim(index, index + whole.length);
    }
}

/** A sign that ends an address is part of it, unless it closes one opened earlier on the line. */
function closingSigns(before, address) {
    const [signs] = address.match(/[*_]*$/);
    const line = before.slice(before.lastIndexOf('\n') + 1);
    const isOpen = (sign) => new RegExp(`(^|[\\s*_])\\${sign}[^${sign}]*$`).test(line);
    return signs && [...signs].some(isOpen) ? signs.length : 0;
}

function markLinks(canvas) {
    const spaced = canvas.unclaimed.replace(/\ufffc/g, ' ').replace(/(^|\s)[*_]+/g, blank);
    for (const { index, lastIndex, raw, url } of linkify.match(spaced) ?? []) {
        const cut = closingSigns(canvas.unclaimed.slice(0, index), raw);
        canvas.paint(index, lastIndex - cut, { href: url.slice(0, url.length - cut) });
        canvas.claim(index, lastIndex - cut);
    }
}

const blank = (signs) => ' '.repeat(signs.length);

function markMentions(canvas, mentions) {
    for (const { start, end, userId } of mentions) {
        canvas.paint(start, end, { mention: userId });
        canvas.claim(start, end);
    }
}

function markEmphasis(canvas) {
    for (const { pattern, width, style } of EMPHASES) {
        for (const { 0: whole, 1: lead, index } of canvas.unclaimed.matchAll(pattern)) {
            const [start, end] = [index + lead.length, index + whole.length];
            canvas.enclose(start, end, [width, width], style);
            canvas.claim(start, start + width);
            canvas.claim(end - width, end);
        }
    }
}

const KEYS = ['bold', 'italic', 'code', 'href', 'mention'];

/**
 * A message as runs of `{text, bold?, italic?, code?, href?, mention?}`. A link always shows its
 * own address, and `mentions` are the `{start, end, userId}` to mark. Everything else stays as
 * typed.
 */
export function parseMarkup(text, mentions = []) {
    const canvas = createCanvas(text);
    markCode(canvas);
    markLinks(canvas);
    markMentions(canvas, mentions);
    markEmphasis(canvas);

    const runs = [];
    canvas.styles.forEach((style, at) => {
        if (style.isMarker) return;
        const last = runs[runs.length - 1];
        if (last && KEYS.every((key) => last[key] === style[key])) last.text += text[at];
        else runs.push({ ...style, text: text[at] });
    });
    return runs;
}

/** A message on one line and without its markers, for previews and quotes. */
export const plainText = (text) =>
    parseMarkup(text)
        .map((run) => run.text)
        .join('')
        .replace(/\s+/g, ' ');
