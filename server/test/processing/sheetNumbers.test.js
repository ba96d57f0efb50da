import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { readFile } from '../../src/features/processing/tasks/read.js';

const mime = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The text of a workbook of one cell, whose `format` is a built-in one's number or a pattern. */
async function textOf(stored, format, properties = '') {
    const id = Number.isInteger(format) ? format : 164;
    const parts = {
        'xl/workbook.xml': `<workbook><workbookPr ${properties}/></workbook>`,
        'xl/styles.xml':
            `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts>` +
            `<cellXfs><xf numFmtId="0"/><xf numFmtId="${id}"/></cellXfs></styleSheet>`,
        'xl/worksheets/sheet1.xml':
            '<worksheet><sheetData><row r="1">' +
            `<c r="A1" s="1"><v>${stored}</v></c><c r="B1" s="1"/>` +
            '</row></sheetData></worksheet>',
    };
    const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
    const { passages } = await readFile({
        bytes: Buffer.from(zipSync(Object.fromEntries(entries))),
        mime,
    });
    return passages[0].text.trim();
}

test('the numbers of a workbook read as Excel shows them, not as it stores them', async () => {
    for (const [stored, format, shown] of [
        ['46392', 14, '2027-01-05'],
        ['46392', '[$-F800]dddd\\,\\ mmmm\\ dd', '2027-01-05'],
        ['46392.354166666664', 22, '2027-01-05 08:30'],
        ['0.35416666666666669', 'h:mm', '08:30'],
        ['1.6875', '[h]:mm', '40:30'],
        ['7.0000000000000007E-2', 9, '7%'],
        ['19.989999999999998', '0.00 &quot;days&quot;', '19.99'],
        ['46392', '[Red]General', '46392'],
        ['1234567890123456', 0, '1234567890123456'],
    ]) {
        assert.equal(await textOf(stored, format), shown);
    }
    assert.equal(await textOf('44930', 14, 'date1904="1"'), '2027-01-05');
});
