import { parse } from 'csv-parse/sync';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { invalid } from '../../../../domain/errors.js';
import { foldText } from '../../../../domain/text.js';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;
const MAX_TITLE_ROWS = 50;

const COLUMNS = {
    username: 'username',
    login: 'username',
    fullname: 'fullName',
    name: 'fullName',
    email: 'email',
    emailaddress: 'email',
    phone: 'phone',
    phonenumber: 'phone',
    role: 'role',
    manager: 'manager',
    managerusername: 'manager',
};

const columnOf = (heading) => {
    const name = foldText(heading).replace(/[^a-z]/g, '');
    return Object.hasOwn(COLUMNS, name) ? COLUMNS[name] : undefined;
};
const isHeader = (cells) =>
    ['username', 'fullName'].every((name) => cells.map(columnOf).includes(name));
const CSV = {
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
};

function findHeader(text) {
    const lines = text.split(/\r\n|\n|\r/, MAX_TITLE_ROWS);
    for (const [index, line] of lines.entries()) {
        const delimiter = [',', ';', '\t'].find((separator) => isHeader(line.split(separator)));
        if (delimiter) return { delimiter, titleRows: index };
    }
    throw invalid(
        'no header row names the columns "username" and "full name", separated by commas, semicolons or tabs',
    );
}

/** The rows of a staff list as `{line, cells}`. `cells` has only the columns that the file has. */
export function readStaffList(bytes) {
    const text = legacyHookDecode(bytes, 'utf-8');
    const garbled = text.search(/[\ufffd\0]/);
    if (garbled >= 0) {
        const line = text.slice(0, garbled).split('\n').length;
        throw invalid(
            `line ${line} is not UTF-8 text: save the list as "CSV UTF-8" or "Unicode text"`,
        );
    }

    const { delimiter, titleRows } = findHeader(text);
    const body = text
        .split(/\r\n|\n|\r/)
        .slice(titleRows)
        .join('\n');
    const [header, ...records] = parse(body, { ...CSV, delimiter });
    const columns = header.record.map(columnOf);
    const repeated = columns.find((name, index) => name && columns.indexOf(name) < index);
    if (repeated) throw invalid(`the header has two columns for ${repeated}`);

    return records
        .filter(({ record }) => record.some(Boolean) && !isHeader(record))
        .map(({ record, info }) => ({
            line: titleRows + info.lines,
            overflows: record.slice(columns.length).some(Boolean),
            cells: Object.fromEntries(
                columns
                    .map((name, index) => [name, (record[index] ?? '').replace(/\s+/g, ' ').trim()])
                    .filter(([name]) => name),
            ),
        }));
}
