import sharp from 'sharp';
import { bubble, chatRow, makeGroup, messageAction, openChat, say, sheet } from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { cutOffServer } from './support/network.js';

async function photo(name, width, height) {
    const create = { width, height, channels: 3, background: 'teal' };
    return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}
const textFile = (name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(`About ${name}`) });

async function attach(page, source, files) {
    await button(page, 'Attach').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, source).click();
    await (await chooser).setFiles(files);
    await expect(button(page, `Remove ${files.at(-1).name}`)).toBeVisible();
}

const picture = (page, name) => button(page, `Open photo ${name}`).locator('img');

test('attachments: several with a caption, scaled down, queued offline, cancelled, viewed and saved', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeGroup(mai, 'Warehouse', [lan]);
    const maiPage = await openApp(mai, { path: chat.path, permissions: ['camera'] });
    const lanPage = await openApp(lan, { path: chat.path });

    await test.step('photos go with their caption, smaller than they were', async () => {
        await attach(maiPage, 'Photos', [
            await photo('front.jpg', 4000, 3000),
            await photo('side.jpg', 300, 400),
        ]);
        await button(maiPage, 'Back').click();
        await button(maiPage.getByRole('dialog', { name: /^Discard 2 unsent/ }), 'Cancel').click();
        await say(maiPage, 'Pallet 14');
        await expect(picture(bubble(lanPage, 'Pallet 14'), 'front.jpg')).toBeAttached();
        await expect(button(lanPage, 'Open photo side.jpg')).toBeInViewport({ ratio: 1 });

        const messages = await lan.list(`/conversations/${chat.id}/messages`);
        const { attachmentId } = messages.find(({ body }) => body === 'Pallet 14');
        const { bytes } = await lan.must('GET', `/files/${attachmentId}/content`);
        expect((await sharp(bytes).metadata()).width).toBeLessThan(4000);

        await button(lanPage, 'Open photo front.jpg').click();
        await button(lanPage, 'Zoom in').click();
        await button(lanPage, 'Back').click();
    });

    await test.step('offline they show from the local copy, and go after a restart', async () => {
        const restore = await cutOffServer(maiPage.context());
        await maiPage.reload();
        await button(maiPage, 'Attach').click();
        await button(maiPage, 'Camera').click();
        await button(maiPage, 'Take photo').click();
        await button(maiPage, 'Use photo').click();
        await say(maiPage, 'From the dock');
        await expect(bubble(maiPage, 'From the dock').locator('img')).toBeAttached();
        await expect(bubble(maiPage, 'From the dock')).toContainText('sending');

        await attach(maiPage, 'Files', [textFile('count.txt'), textFile('wrong.txt')]);
        await button(maiPage, 'Send').click();
        await expect(bubble(maiPage, 'count.txt').getByRole('progressbar')).toBeAttached();
        await button(bubble(maiPage, 'wrong.txt'), 'Cancel upload').click();
        await expect(bubble(maiPage, 'wrong.txt')).toBeHidden();

        await maiPage.goto('/app/chats');
        await expect(chatRow(maiPage, 'Warehouse')).toContainText('Sending file…');
        await restore();
        await expect(bubble(lanPage, 'count.txt')).toHaveCount(1);
        await expect(bubble(lanPage, 'From the dock')).toHaveCount(1);
        await expect(bubble(lanPage, 'wrong.txt')).toHaveCount(0);
    });

    await test.step('a refused upload is retried', async () => {
        const error = { code: 'QUOTA_EXCEEDED', message: 'The storage is full' };
        await maiPage.route(
            '**/uploads',
            (route) => route.fulfill({ status: 413, json: { error } }),
            { times: 1 },
        );
        await openChat(maiPage, 'Warehouse');
        await attach(maiPage, 'Files', [textFile('late.txt')]);
        await button(maiPage, 'Send').click();
        await expect(bubble(maiPage, 'late.txt')).toContainText('Not sentThe storage is full');
        await button(maiPage, 'Retry').click();
        await expect(button(lanPage, 'Open late.txt')).toBeVisible();
    });

    await test.step('a file is saved to Documents, and all are listed in the info', async () => {
        await messageAction(lanPage, 'count.txt', 'Save to Documents');
        await button(sheet(lanPage), 'Save here').click();
        await expect.poll(() => lan.list('/files')).toMatchObject([{ name: 'count.txt' }]);

        await button(lanPage, 'Chat info').click();
        await button(lanPage, 'Photos and files').click();
        await expect(button(lanPage, /^Open photo/)).toHaveCount(3);
        await tab(lanPage, 'Files').click();
        await button(lanPage, /^count\.txt/).click();
        await expect(text(lanPage, 'About count.txt')).toBeVisible();
    });
});

test('a document in a chat is a live link, and is restricted unless its owner gives access', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeGroup(mai, 'Warehouse', [lan]);
    const rules = await mai.addFile('Rules.txt', 'Drive slowly');
    await mai.addFile('Salaries.txt', 'Private');
    const maiPage = await openApp(mai, { path: chat.path });
    const lanPage = await openApp(lan, { path: chat.path });

    async function stage(name) {
        await button(maiPage, 'Attach').click();
        await button(maiPage, 'From Documents').click();
        await button(sheet(maiPage), new RegExp(`^${name}`)).click();
    }

    await stage('Salaries.txt');
    await maiPage.getByRole('switch', { name: 'Let them view it' }).click();
    await button(maiPage, 'Send').click();
    await expect(bubble(lanPage, 'Restricted file')).toBeVisible();
    await expect(lanPage.getByText('Salaries')).toHaveCount(0);

    await stage('Rules.txt');
    await field(maiPage, 'Message').fill('Please read');
    await button(maiPage, 'Send').click();
    await expect(bubble(lanPage, 'Please read')).toContainText('Rules.txtVersion 1');
    await mai.post(`/files/${rules.id}/versions`, {
        uploadId: await mai.upload('Walk'),
        baseVersion: 1,
    });
    await expect(bubble(lanPage, 'Please read')).toContainText('Version 2');
    await button(lanPage, 'Open Rules.txt').click();
    await expect(text(lanPage, 'Walk', { exact: true })).toBeVisible();
});
