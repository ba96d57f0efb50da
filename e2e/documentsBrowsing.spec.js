import sharp from 'sharp';
import {
    choose,
    chooseInMenu,
    expectListed,
    item,
    openDocuments,
    pickFiles,
    sheet,
    textFile,
    upload,
} from './support/documents.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

test('browse: folders, sorting, grid, selecting several, rename, move, copy and Undo', async ({
    company,
    openApp,
}) => {
    const [ana] = await company.staff('Ana Owner');
    const page = await openDocuments(openApp, ana);
    await expect(text(page, 'No files yet')).toBeVisible();

    await button(page, 'Add').click();
    await button(sheet(page), 'New folder').click();
    await field(page, 'Name').fill('x'.repeat(256));
    await button(page, 'Create').click();
    await expect(text(page, 'Name can have at most 255 characters')).toBeVisible();
    await field(page, 'Name').fill('Báo cáo 报告');
    await button(page, 'Create').click();

    const create = { width: 90, height: 60, channels: 3, background: 'teal' };
    await ana.addFile('Dock.png', await sharp({ create }).png().toBuffer());
    await ana.addFile('Note 10.txt', 'x'.repeat(5000));
    await ana.addFile('Note 2.txt', 'x');
    await expectListed(page, ['Báo cáo 报告', 'Dock.png', 'Note 2.txt', 'Note 10.txt']);
    await button(page, /^Sort/).click();
    await button(page, 'Largest first').click();
    await expectListed(page, ['Báo cáo 报告', 'Note 10.txt', 'Dock.png', 'Note 2.txt']);

    await chooseInMenu(page, 'Show as a grid');
    await expect(page.getByRole('img', { name: 'Thumbnail of Dock.png' }).first()).toBeAttached();
    await chooseInMenu(page, 'Show as a list');

    await chooseInMenu(page, 'Select');
    await item(page, 'Note 2.txt', 'checkbox').click();
    await item(page, 'Note 10.txt', 'checkbox').click();
    await expect(text(page, '2 selected')).toBeVisible();
    await button(page, 'Move').click();
    await page.getByRole('radio', { name: 'Báo cáo 报告' }).click();
    await button(page, 'Move here').click();
    await expectListed(page, ['Báo cáo 报告', 'Dock.png']);

    await item(page, 'Báo cáo 报告').click();
    await expectListed(page, ['Note 10.txt', 'Note 2.txt']);
    await page.goBack();
    await expectListed(page, ['Báo cáo 报告', 'Dock.png']);
    await page.goForward();
    await choose(page, 'Note 2.txt', 'Rename');
    await field(page, 'Name').fill('note 10.TXT');
    await button(page, 'Rename').click();
    await expect(sheet(page).getByRole('alert')).toContainText('already');
    await field(page, 'Name').fill('Q1 #2, 50% + tax.txt');
    await button(page, 'Rename').click();
    await choose(page, 'Q1 #2, 50% + tax.txt', 'Star');
    await choose(page, 'Note 10.txt', 'Copy');
    await page.getByRole('radio', { name: 'My files' }).click();
    await button(page, 'Copy here').click();
    await expect(text(page, 'copied to My files')).toBeVisible();
    await button(page, 'Go to My files').click();
    await expectListed(page, ['Báo cáo 报告', 'Note 10.txt', 'Dock.png']);

    await choose(page, 'Báo cáo 报告', 'Move to trash');
    await expectListed(page, ['Note 10.txt', 'Dock.png']);
    await expect(page.getByRole('alert')).toContainText('moved to the trash');
    await button(page, 'Undo').click();
    await expectListed(page, ['Báo cáo 报告', 'Note 10.txt', 'Dock.png']);

    await tab(page, 'Recent').click();
    await expect(item(page, 'Dock.png')).toBeVisible();
    await tab(page, 'Starred').click();
    await expectListed(page, ['Q1 #2, 50% + tax.txt']);
    await choose(page, 'Q1 #2, 50% + tax.txt', 'Show in folder');
    await expectListed(page, ['Note 10.txt', 'Q1 #2, 50% + tax.txt']);
});

test('D1: a name clash asks, and versions, activity and the trash keep everything', async ({
    company,
    openApp,
}) => {
    const [ana] = await company.staff('Ana Owner');
    const plan = await ana.addFile('Plan.txt', 'first wording');
    const page = await openDocuments(openApp, ana);

    await upload(page, textFile('plan.txt', 'second wording'));
    await expect(sheet(page)).toContainText('“plan.txt” already exists');
    await button(page, 'New version').click();
    await expect(item(page, 'Plan.txt')).toContainText('Version 2');
    await upload(page, textFile('PLAN.txt', 'another plan'));
    await button(page, 'Keep both').click();
    await choose(page, 'PLAN (2).txt', 'Rename');
    await field(page, 'Name').fill('Plan (2).txt');
    await button(page, 'Rename').click();
    await expectListed(page, ['Plan (2).txt', 'Plan.txt']);

    await choose(page, 'Plan.txt', 'Details');
    await tab(page, 'Versions').click();
    await button(page, 'Upload new version').click();
    await pickFiles(page, button(sheet(page), 'Files'), textFile('draft.txt', 'third wording'));
    await expect(item(page, 'Version 3')).toContainText('Current');
    await choose(page, 'Version 1', 'Open');
    await expect(text(page, 'first wording')).toBeVisible();
    await button(page, 'Back').click();
    await choose(page, 'Version 1', 'Restore this version');
    await expect(item(page, 'Version 4, from version 1')).toBeVisible();
    expect(String((await ana.must('GET', `/files/${plan.id}/content`)).bytes)).toBe(
        'first wording',
    );
    await tab(page, 'Activity').click();
    await expect(text(page, 'Uploaded version 3')).toBeVisible();
    await expect(text(page, 'Restored version 1 as 4')).toBeVisible();
    await button(page, 'Back').click();

    await chooseInMenu(page, 'Select');
    await button(page, 'Select all').click();
    await button(page, 'Trash').click();
    await chooseInMenu(page, 'Trash');
    await expect(item(page, 'Plan.txt')).toContainText('Trashed by you · 30 days left');
    await choose(page, 'Plan (2).txt', 'Delete for good');
    await button(page, 'Delete for good').click();
    await expectListed(page, ['Plan.txt']);
    await choose(page, 'Plan.txt', 'Restore');
    await expect(text(page, 'Nothing in the trash')).toBeVisible();
    await button(page, 'Back').click();
    await expectListed(page, ['Plan.txt']);

    await test.step('one answer settles several clashes, and the trash is emptied', async () => {
        await ana.addFile('Rota.txt', 'May');
        await goOffline(page);
        await upload(page, [textFile('Plan.txt', 'fifth'), textFile('Rota.txt', 'June')]);
        await goOnline(page);
        await page.getByRole('switch', { name: 'The same for 1 other' }).click();
        await button(page, 'New version').click();
        await expect(item(page, 'Plan.txt')).toContainText('Version 5');
        await expect(item(page, 'Rota.txt')).toContainText('Version 2');

        await choose(page, 'Rota.txt', 'Move to trash');
        await chooseInMenu(page, 'Trash');
        await button(page, 'Empty trash').click();
        await button(page, 'Delete for good').click();
        await expect(text(page, 'Nothing in the trash')).toBeVisible();
    });
});

test('search finds names and contents by type and folder; offline, what is saved and kept', async ({
    company,
    openApp,
}) => {
    const [ana] = await company.staff('Ana Owner');
    const folder = await ana.post('/folders', { name: 'Contracts' });
    await ana.addFile('Carrier.txt', 'Hợp đồng Đà Nẵng, signed in May', { folderId: folder.id });
    await ana.addFile('Hop dong.bin', Buffer.from([0, 1, 2]));
    const page = await openDocuments(openApp, ana);
    const box = field(page, 'Search names and contents');
    const pill = (name) => page.getByRole('radio', { name });

    await item(page, 'Contracts').click();
    await box.fill('hop dong');
    await expectListed(page, ['Hop dong.bin', 'Carrier.txt']);
    await expect(item(page, 'Carrier.txt').getByTestId('highlight')).toContainText(['Hợp']);
    await pill('In “Contracts”').click();
    await expectListed(page, ['Carrier.txt']);
    await pill('PDFs').click();
    await expect(text(page, 'Nothing matches')).toBeVisible();
    await pill('All').click();
    await pill('Everywhere').click();
    await button(page, 'Clear').click();

    await button(page, 'Go to My files').click();
    await choose(page, 'Contracts', 'Keep offline');
    await expect(item(page, 'Contracts')).toContainText('Offline');
    await goOffline(page);
    await box.fill('carr');
    await expect(text(page, 'only the names saved on this device were searched')).toBeVisible();
    await item(page, 'Carrier.txt').click();
    await expect(text(page, 'Hợp đồng Đà Nẵng, signed in May')).toBeVisible();
    await button(page, 'Back').click();

    await chooseInMenu(page, 'Offline files');
    await expect(item(page, 'Contracts')).toContainText('Up to date · 1 file');
    await button(page, 'Remove all').click();
    await button(page, 'Remove').click();
    await expect(text(page, 'Nothing is kept offline')).toBeVisible();
    await expect(text(page, '0 B')).toHaveCount(3);
});
