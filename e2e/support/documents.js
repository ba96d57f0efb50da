import { button, expect, tab } from './fixtures.js';

const escaped = (words) => words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The topmost sheet. */
export const sheet = (page) => page.getByRole('dialog').last();

/** A file or folder in a list, as a button or, while several are being chosen, a checkbox. */
export const item = (page, name, role = 'button') =>
    page.getByRole(role, { name: new RegExp(`^(Thumbnail of \\S+ )?${escaped(name)}( |$)`) });

export async function openDocuments(openApp, person, options) {
    const page = await openApp(person, options);
    await tab(page, 'Documents').click();
    return page;
}

export async function choose(page, name, action) {
    const menu = button(page, `Actions for ${name}`);
    await menu.waitFor();
    // An upload's row can outlast its file's arrival, and the list moves up when it goes.
    await expect(page.getByRole('progressbar', { name: /^Upload of/ })).toHaveCount(0);
    await menu.click();
    await button(sheet(page), action).click();
}

export async function chooseInMenu(page, action) {
    await button(page, 'More').click();
    await button(sheet(page), action).click();
}

export const textFile = (name, content) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
});

export async function pickFiles(page, control, files) {
    const chooser = page.waitForEvent('filechooser');
    await control.click();
    await (await chooser).setFiles(files);
}

export async function upload(page, files, source = 'Files') {
    await button(page, 'Add').click();
    await pickFiles(page, button(sheet(page), source), files);
}

/** Waits until exactly these items are listed, in this order from the top. */
export async function expectListed(page, names) {
    const listed = async () => {
        const shown = await button(page, /^Actions for /).evaluateAll((buttons) =>
            buttons.map((each) => [each.getBoundingClientRect(), each.ariaLabel]),
        );
        return shown
            .sort(([a], [b]) => a.y - b.y || a.x - b.x)
            .map(([, label]) => label.replace('Actions for ', ''));
    };
    await expect.poll(listed).toEqual(names);
}

export async function downloaded(page, start) {
    const [download] = await Promise.all([page.waitForEvent('download'), start()]);
    const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
    return { name: download.suggestedFilename(), bytes };
}
