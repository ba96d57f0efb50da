import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFile } from '../../../../server/src/features/processing/tasks/read.js';
import { whatIsLost } from '../../../src/utils/fileKinds.js';

async function lostFrom(bytes) {
    const { passages } = await readFile({ bytes, mime: 'text/csv' });
    return whatIsLost('csv', passages.map(({ text }) => text).join(''));
}

test('a preview says that text is not UTF-8 only when it could not be decoded', async () => {
    assert.match(await lostFrom(Buffer.from('Café,12', 'latin1')), /not UTF-8 text/);
    assert.equal(await lostFrom(Buffer.from('Café,12')), false);
    assert.equal(await lostFrom(Buffer.from('\ufeffCafé,12', 'utf16le')), false);
});
