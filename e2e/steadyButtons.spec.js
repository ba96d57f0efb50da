import { choose, item, openDocuments, pickFiles, sheet } from './support/documents.js';
import { button, expect, tab, test, text } from './support/fixtures.js';
import { picture } from './support/samples.js';

/** Keeps the answers to `url` back until the returned function is called. */
async function holdBack(page, url) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.context().route(url, (route) => released.then(() => route.continue()));
    return release;
}

/** Runs in a page: from now on, it notes whatever lies over `control` in any frame. */
function watchCovers(control) {
    const { x, y, width, height } = control.getBoundingClientRect();
    window.covers = new Set();
    (function look() {
        const topmost = document.elementFromPoint(x + width / 2, y + height / 2);
        const note = topmost.closest('[role=alert]');
        if (note) window.covers.add(note.textContent);
        requestAnimationFrame(look);
    })();
}

test("a toast never lies over the header's buttons", async ({ company, openApp }) => {
    const [ana] = await company.staff('Ana Owner');
    await ana.addFile('Note.txt', 'x');
    const page = await openDocuments(openApp, ana);
    await button(page, 'More').evaluate(watchCovers);

    await choose(page, 'Note.txt', 'Move to trash');
    await button(page, 'Undo').click();
    await expect(item(page, 'Note.txt')).toBeVisible();
    expect(await page.evaluate(() => [...window.covers])).toEqual([]);

    await button(page, 'More').click();
    await expect(button(sheet(page), 'Select')).toBeVisible();
});

test('a folder that turns out empty takes no Add button away', async ({ company, openApp }) => {
    const page = await openApp(await company.hire());
    const release = await holdBack(page, /\/documents\?/);
    await tab(page, 'Documents').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(button(page, 'Add')).toBeHidden();

    release();
    await expect(text(page, 'No files yet')).toBeVisible();
    await expect(button(page, 'Add')).toBeVisible();
});

test("Publish stays in place while a post's image loads", async ({ company, openApp }) => {
    const page = await openApp(company.admin, { path: 'news' });
    const release = await holdBack(page, /\/files\/[^/]+\/preview/);
    await button(page, 'Compose').click();
    await button(page, 'Add an image').click();
    const buffer = await picture(300, 400).jpeg().toBuffer();
    await pickFiles(page, button(page, 'Photos'), {
        name: 'tall.jpg',
        mimeType: 'image/jpeg',
        buffer,
    });
    await expect(button(page, 'Remove image')).toBeVisible();
    await expect(page.locator('img')).toHaveCount(0);
    const place = await button(page, 'Publish').boundingBox();

    release();
    await page.locator('img').evaluate((image) => image.decode());
    expect(await button(page, 'Publish').boundingBox()).toEqual(place);
});
