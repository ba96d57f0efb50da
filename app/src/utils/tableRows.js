import Papa from 'papaparse';

// The comma is last, and loses a tie, since it also stands in "1,50" and "Weber, Jonas".
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

const parse = (text, delimiter) => Papa.parse(text, { delimiter, skipEmptyLines: true }).data;

/** The cells of delimited text, by the separator that divides the most rows. */
export function tableRows(text) {
    const lines = text.replace(/\r\n?/g, '\n');
    // Papa's own guess wants rows of equal length, so a title above the table misleads it.
    const divided = SEPARATORS.map(
        (separator) =>
            parse(lines.slice(0, SAMPLE_LENGTH), separator).filter((row) => row.length > 1).length,
    );
    return parse(lines, SEPARATORS[divided.indexOf(Math.max(...divided))]);
}
