import { truncate, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../domain/limits.js';
import {
    choose,
    downloaded,
    expectListed,
    item,
    openDocuments,
    pickFiles,
    sheet,
    textFile,
    upload,
} from './support/documents.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

async function drop(page, target, name) {
    const dataTransfer = await page.evaluateHandle((fileName) => {
        const carried = new DataTransfer();
        carried.items.add(new File(['dropped'], fileName, { type: 'text/plain' }));
        return carried;
    }, name);
    await target.dispatchEvent('dragover', { dataTransfer });
    await target.dispatchEvent('drop', { dataTransfer });
}

async function photo(name, width, height) {
    const create = { width, height, channels: 3, background: 'ivory' };
    return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}

test('transfers: too large, offline, cancel, retry, drop, save and zip', async ({
    company,
    openApp,
}, testInfo) => {
    const [ana] = await company.staff('Ana Owner');
    await ana.post('/folders', { name: 'Inbox' });
    const page = await openDocuments(openApp, ana);

    const huge = testInfo.outputPath('Huge.bin');
    await writeFile(huge, '');
    await truncate(huge, MAX_UPLOAD_BYTES + 1);
    await upload(page, huge);
    await expect(page.getByRole('alert')).toContainText(/Huge\.bin.*50 MB/);

    await goOffline(page);
    await upload(page, [textFile('Báo cáo 报告.txt', 'wanted'), textFile('Slip.txt', 'unwanted')]);
    await expect(text(page, 'Waiting for a connection')).toHaveCount(2);
    await button(page, 'Cancel upload of Slip.txt').click();
    await expect(text(page, 'Slip.txt')).toBeHidden();

    const error = { code: 'QUOTA_EXCEEDED', message: 'The storage is full' };
    await page.route('**/files', (route) => route.fulfill({ status: 413, json: { error } }));
    await goOnline(page);
    await expect(text(page, 'The storage is full')).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await button(page, 'Retry Báo cáo 报告.txt').click();
    await expectListed(page, ['Inbox', 'Báo cáo 报告.txt']);

    await drop(page, item(page, 'Báo cáo 报告.txt'), 'Here.txt');
    await drop(page, item(page, 'Inbox'), 'Inside.txt');
    await expect(item(page, 'Inbox')).toContainText('1 item');
    await expectListed(page, ['Inbox', 'Báo cáo 报告.txt', 'Here.txt']);

    const saved = await downloaded(page, () => choose(page, 'Báo cáo 报告.txt', 'Save to device'));
    expect([saved.name, String(saved.bytes)]).toEqual(['Báo cáo 报告.txt', 'wanted']);
    const exported = await downloaded(page, () => choose(page, 'Here.txt', 'Export'));
    expect(String(exported.bytes)).toBe('dropped');
    const zip = await downloaded(page, () => choose(page, 'Inbox', 'Download as zip'));
    expect(zip.name).toBe('Inbox.zip');
    expect(String(zip.bytes)).toMatch(/^PK[^]*Inside\.txt/);
});

test('scan: photographed pages, reordered and thinned, become one PDF', async ({
    company,
    openApp,
}) => {
    const [ana] = await company.staff('Ana Owner');
    const page = await openDocuments(openApp, ana, { permissions: ['camera'] });
    await button(page, 'Add').click();
    await button(sheet(page), 'Scan').click();

    const photos = [await photo('square.jpg', 300, 300), await photo('tall.jpg', 300, 600)];
    await pickFiles(page, button(page, 'Choose photos'), photos);
    await button(page, 'Take photos').click();
    await button(page, 'Take photo').click();
    await button(page, 'Done').click();
    await button(page, 'Move page 3 up').click();
    await button(page, 'Remove page 1').click();

    await button(page, 'Back').click();
    await button(sheet(page), 'Cancel').click();
    await field(page, 'Name').fill('Delivery note');
    await button(page, 'Save 2 pages as PDF').click();
    await expectListed(page, ['Delivery note.pdf']);

    const [file] = await ana.list('/files');
    const pdf = await PDFDocument.load((await ana.must('GET', `/files/${file.id}/content`)).bytes);
    expect(pdf.getPages().map((each) => each.getWidth() > each.getHeight())).toEqual([true, false]);
});
