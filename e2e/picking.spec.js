import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { makeDirect } from './support/chat.js';
import { button, expect, test, text } from './support/fixtures.js';
import { cutOffServer } from './support/network.js';
import { picture } from './support/samples.js';

async function choose(page, [opener, source], files) {
    await button(page, opener).click();
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, source).click(),
    ]);
    await chooser.setFiles(files);
}

test('D5: a large gallery photo is sent scaled down and upright', async ({ company, openApp }) => {
    const [sender, colleague] = await company.staff('Lan Trần', 'Tom Klein');
    const chat = await makeDirect(sender, colleague);
    const page = await openApp(sender, { path: chat.path });
    const buffer = await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    await choose(page, ['Attach', 'Photos'], { name: 'Dock.jpg', mimeType: 'image/jpeg', buffer });
    await expect(button(page, /Dock\.jpg/)).toBeVisible();
    await button(page, 'Send').click();

    const sent = async () =>
        (await colleague.list(`/conversations/${chat.id}/messages`))[0]?.attachmentId;
    await expect.poll(sent).toBeTruthy();
    const { bytes } = await colleague.must('GET', `/files/${await sent()}/content`);
    expect((await sharp(bytes).metadata()).autoOrient).toEqual({ width: 1536, height: 2048 });
});

test('a refused camera offers the settings, and an allowed one takes a photo', async ({
    company,
    openApp,
}) => {
    const person = await company.hire();
    const page = await openApp(person, { path: 'documents', permissions: [] });
    const openCamera = async () => {
        await button(page, 'Add').click();
        await button(page, 'Camera').click();
    };

    await openCamera();
    await expect(text(page, 'The camera is not available')).toBeVisible();
    await button(page, 'Open settings').click();
    await expect(text(page, /beside the address bar/)).toBeVisible();

    await page.context().grantPermissions(['camera']);
    await openCamera();
    await button(page, 'Take photo').click();
    await button(page, 'Retake').click();
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').click();
    await expect.poll(() => person.list('/files')).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('an upload queued offline outlives a reload, and two tabs send it once', async ({
    company,
    openApp,
}) => {
    const person = await company.hire();
    const page = await openApp(person, { path: 'documents' });
    const context = page.context();
    const reconnect = await cutOffServer(context);
    await page.reload();
    const buffer = randomBytes(6 * 1024 * 1024);
    await choose(page, ['Add', 'Files'], {
        name: 'Survey.bin',
        mimeType: 'application/octet-stream',
        buffer,
    });
    await expect(text(page, /Waiting for a connection/)).toBeVisible();

    await page.reload();
    const otherTab = await context.newPage();
    await otherTab.goto(page.url());
    const cancelButtons = [page, otherTab].map((tab) => button(tab, 'Cancel upload of Survey.bin'));
    for (const cancel of cancelButtons) await expect(cancel).toBeVisible();

    let created = 0;
    context.on('response', (reply) => (created += reply.url().endsWith('/uploads') ? 1 : 0));
    reconnect();
    for (const cancel of cancelButtons) await expect(cancel).toBeHidden({ timeout: 45_000 });
    const sha256 = createHash('sha256').update(buffer).digest('hex');
    expect(await person.list('/files')).toMatchObject([{ name: 'Survey.bin', sha256 }]);
    expect(created).toBe(1);
});
