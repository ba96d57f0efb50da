import { choose, item, openDocuments, sheet } from './support/documents.js';
import { button, expect, test } from './support/fixtures.js';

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
