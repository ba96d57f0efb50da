import { strFromU8, unzipSync } from 'fflate';

const DAY_MINUTES = 24 * 60;

/** Formats that a workbook names only by number: the first, the last, and a format of their kind. */
const BUILT_IN = [
    [9, 10, '0%'],
    [14, 17, 'd'],
    [18, 21, 'h'],
    [22, 22, 'd'],
    [27, 31, 'd'],
    [46, 46, '[h]'],
    [57, 58, 'd'],
];
// Fixed words, colours and currencies, whose letters say nothing of the kind of number.
const ORNAMENTS = /&quot;.*?&quot;|[\\_*].|\[(?!h+\]).*?\]/gi;

const tagsIn = (xml, name) => xml.match(new RegExp(`<${name}\\b[^>]*>`, 'g')) ?? [];
const attribute = (tag, name) => new RegExp(`^[^>]*\\s${name}="([^"]*)"`).exec(tag)?.[1];

function formatsByStyle(styles) {
    const idOf = (tag) => Number(attribute(tag, 'numFmtId'));
    const section = (name) => new RegExp(`<${name}\\b[^]*?</${name}>`).exec(styles)?.[0] ?? '';
    const custom = new Map(
        tagsIn(section('numFmts'), 'numFmt').map((tag) => [
            idOf(tag),
            attribute(tag, 'formatCode')?.replace(ORNAMENTS, '').toLowerCase(),
        ]),
    );
    return tagsIn(section('cellXfs'), 'xf')
        .map(idOf)
        .map((id) => custom.get(id) ?? BUILT_IN.find(([from, to]) => id >= from && id <= to)?.[2]);
}

// Excel stores 17 digits and shows 15.
const rounded = (value) => String(Number(value.toPrecision(15)));

function spell(stored, format = '', dayZero) {
    const value = Number(stored);
    if (format.includes('%')) return `${rounded(value * 100)}%`;

    const minutes = Math.round(value * DAY_MINUTES);
    const moment = value >= 0 && new Date(dayZero + minutes * 60_000).toJSON();
    if (!moment || /[0#]/.test(format) || !/[dhy]/.test(format))
        return stored.includes('.') ? rounded(value) : stored;

    const [day, time] = moment.slice(0, -8).split('T');
    if (format.includes('[h')) return `${Math.floor(minutes / 60)}${time.slice(2)}`;
    if (!/[dy]/.test(format)) return time;
    return time === '00:00' ? day : `${day} ${time}`;
}

/**
 * The parser gives numbers as Excel stores them: 46392 for a date, and 19.989999999999998 for
 * 19.99. This rewrites them as people read them, in sheets that were parsed with their raw content.
 */
export function spellOutNumbers(sheets, bytes) {
    const names = ['xl/styles.xml', 'xl/workbook.xml'];
    const parts = unzipSync(bytes, { filter: ({ name }) => names.includes(name) });
    const [styles, workbook] = names.map((name) => (parts[name] ? strFromU8(parts[name]) : ''));
    const formats = formatsByStyle(styles);
    const dayZero = Date.parse(/date1904="(1|true)"/.test(workbook) ? '1904-01-01' : '1899-12-30');

    const cells = sheets.flatMap(({ children }) => children).flatMap((row) => row.children ?? []);
    for (const { text, rawContent, children } of cells) {
        if ((attribute(rawContent, 't') ?? 'n') !== 'n') continue;
        children[0].text = spell(text, formats[attribute(rawContent, 's') ?? 0], dayZero);
    }
}
