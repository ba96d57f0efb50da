import { plainPhoto } from '../server/test/support/work.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

test('an admin posts news that a colleague likes and comments on, then edits and removes it', async ({
    company,
    openApp,
}) => {
    const desk = await openApp(company.admin, { path: 'news' });
    const reader = await openApp(await company.hire(), { path: 'news' });
    await expect(text(reader, 'No news yet')).toBeVisible();
    await expect(button(reader, 'Compose')).toBeHidden();

    await button(desk, 'Compose').click();
    await field(desk, 'Title').fill('Fire drill');
    await field(desk, 'Text').fill('Friday at ten');
    await button(desk, 'Add an image').click();
    const chooser = desk.waitForEvent('filechooser');
    await button(desk, 'Photos').click();
    const photo = { name: 'exit.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() };
    await (await chooser).setFiles(photo);
    await expect(button(desk, 'Remove image')).toBeVisible();
    await button(desk, 'Publish').click();

    await button(reader, 'Like, 0 likes').click();
    await tab(reader, 'Home').click();
    await button(reader, /Fire drill.*Today · 1 like/).click();
    await expect(button(reader, 'Open the image').locator('img')).toBeAttached();
    await field(reader, 'Write a comment').fill('Which exit?');
    await button(reader, 'Send comment').click();
    await expect(field(reader, 'Write a comment')).toHaveValue('');

    await button(desk, '1 comment').click();
    await expect(text(desk, 'Which exit?')).toBeVisible();
    await button(desk, 'More').click();
    await button(desk, 'Edit post').click();
    await field(desk, 'Text').fill('Friday at noon');
    await button(desk, 'Save').click();
    await expect(text(reader, 'Friday at noon')).toBeVisible();

    await button(desk, 'More').click();
    await button(desk, 'Remove post').click();
    await button(desk, 'Remove').click();
    await expect(text(reader, 'This post does not exist')).toBeVisible();
    await expect(button(desk, 'Compose')).toBeVisible();
});
