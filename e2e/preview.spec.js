import { readFileSync } from 'node:fs';
import { button, expect, field, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { clausesPdf, picture, wordFile } from './support/samples.js';

const pagesOf = (page) => page.frameLocator('iframe[title="PDF pages"]');
const widthOf = async (locator) => (await locator.boundingBox()).width;

/** Goes to a screen without loading the app again, so that it also works offline. */
const visit = (page, address) =>
    page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${address}`);

async function downloadBy(page, name) {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        button(page, name).click(),
    ]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('D2: a PDF shows its page count, draws pages as they come, zooms and downloads', async ({
    company,
    openApp,
}) => {
    const person = await company.hire();
    const [name, bytes] = ['Báo cáo 报告 #2, 50% + tax.pdf', await clausesPdf(60)];
    const file = await person.addFile(name, bytes);
    const page = await openApp(person, { path: `files/${file.id}` });
    const pages = pagesOf(page);

    await expect(text(page, '1 of 60')).toBeVisible();
    await expect(pages.getByText('Clause 1', { exact: true })).toBeVisible();
    expect(await pages.locator('canvas').count()).toBeLessThan(6);

    await button(page, /Go to a page/).click();
    await field(page, 'Page').fill('61');
    await button(page, 'Go').click();
    await expect(text(page, 'Enter a page from 1 to 60')).toBeVisible();
    await field(page, 'Page').fill('42');
    await button(page, 'Go').click();
    await expect(pages.getByText('Clause 42')).toBeInViewport();
    await expect(text(page, '42 of 60')).toBeVisible();

    const sheet = pages.locator('.page[data-page-number="42"]');
    const fitted = await widthOf(sheet);
    await button(page, 'Zoom in').click();
    await expect.poll(() => widthOf(sheet)).toBeGreaterThan(fitted * 1.4);
    await expect(text(page, '42 of 60')).toBeVisible();

    expect(await downloadBy(page, 'Download')).toEqual({ name, bytes });
});

test('pictures, text, CSV and Office files are shown, and again offline', async ({
    company,
    openApp,
}) => {
    const person = await company.hire();
    const add = (...args) => person.addFile(...args);
    // No browser here can show a TIFF itself, just as Android cannot show every HEIC.
    const photo = await add(
        'Dock.tiff',
        await picture(400, 200).withMetadata({ orientation: 6 }).tiff().toBuffer(),
    );
    const notes = await add('Notes.html', '<script>alert(1)</script>\nĐà Nẵng');
    const table = await add('Stock.csv', 'Item;Count\n"Pallet; blue";14\n');
    const legacy = await add('Menu.txt', Buffer.from('Café', 'latin1'));
    const letter = await add('Letter.docx', await wordFile('Dear colleagues'));
    const contract = await add('Contract.pdf', await clausesPdf(2));
    const unopened = await add('Unopened.txt', 'not yet');
    const page = await openApp(person);

    const image = page.getByRole('img', { name: 'Dock.tiff' });
    const shown = [
        [photo, image],
        [notes, text(page, '<script>alert(1)</script>')],
        [table, text(page, 'Pallet; blue', { exact: true })],
        [legacy, text(page, 'This file is not UTF-8 text')],
        [letter, text(page, 'Dear colleagues')],
        [contract, pagesOf(page).getByText('Clause 1')],
    ];
    async function openEach() {
        for (const [file, content] of shown) {
            await visit(page, `files/${file.id}`);
            await expect(content).toBeVisible({ timeout: 45_000 });
        }
    }
    await openEach();

    await visit(page, `files/${photo.id}`);
    const { width, height } = await image.boundingBox();
    expect(height / width).toBeCloseTo(2, 1);
    await button(page, 'Zoom in').click();
    await expect.poll(() => widthOf(image)).toBeGreaterThan(width * 1.4);

    await visit(page, `files/${letter.id}`);
    expect((await downloadBy(page, 'Open in another app')).name).toBe('Letter.docx');

    await goOffline(page);
    await openEach();
    await visit(page, `files/${unopened.id}`);
    await expect(text(page, 'Not on this device yet')).toBeVisible();
    await goOnline(page);
    await expect(text(page, 'not yet', { exact: true })).toBeVisible();
});

test('a locked, damaged or unknown file says so, and still downloads', async ({
    company,
    openApp,
}) => {
    const person = await company.hire();
    const page = await openApp(person);
    for (const [name, bytes, notice] of [
        ['Payroll.pdf', await clausesPdf(1, { password: 'secret' }), 'This file is locked'],
        ['Torn.pdf', Buffer.from('%PDF-1.7\nand no more'), 'This file is damaged'],
        ['Torn.docx', (await wordFile('Lost')).subarray(0, 200), 'This file is damaged'],
        ['Backup.dat', Buffer.from([0, 1, 2]), 'No preview'],
    ]) {
        await visit(page, `files/${(await person.addFile(name, bytes)).id}`);
        await expect(page.getByRole('heading', { name })).toBeVisible();
        await expect(text(page, notice, { exact: true })).toBeVisible({ timeout: 45_000 });
        expect(await downloadBy(page, 'Download')).toEqual({ name, bytes });
    }
});

test("the viewer runs from file://, as in a phone's WebView", async ({ page }) => {
    const bytes = await clausesPdf(3);
    await page.exposeFunction('readBase64', (start, end) =>
        bytes.subarray(start, end).toString('base64'),
    );
    await page.addInitScript((length) => {
        // As Android's WebView delivers a message.
        const post = (message) =>
            document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
        window.heard = [];
        window.ReactNativeWebView = {
            async postMessage(json) {
                const { type, start, end } = JSON.parse(json);
                window.heard.push(JSON.parse(json));
                if (type === 'ready') post({ type: 'open', length, initialPage: 'last' });
                if (type === 'need')
                    post({ type: 'bytes', start, base64: await window.readBase64(start, end) });
            },
        };
    }, bytes.length);
    await page.setViewportSize({ width: 390, height: 600 });
    const built = new URL('../app/dist/', import.meta.url);
    const [viewer] = readFileSync(new URL('index.html', built), 'utf8').match(
        /assets\/\w+\/pdf-viewer\//,
    );
    await page.goto(new URL(`${viewer}index.html`, built).href);
    await expect(page.getByText('Clause 3')).toBeInViewport();

    const sheet = page.locator('.page[data-page-number="3"]');
    const { width, height } = await sheet.boundingBox();
    await sheet.click({ position: { x: width / 4, y: height / 2 } });
    expect(await page.evaluate(() => window.heard.at(-1))).toEqual({
        type: 'tap',
        page: 3,
        x: expect.closeTo(0.25),
        y: expect.closeTo(0.5),
    });
});
