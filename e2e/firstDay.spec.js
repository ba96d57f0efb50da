import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { bubble, openChat, say } from './support/chat.js';
import { choose, item, upload } from './support/documents.js';
import { button, expect, field, submitSignIn, tab, test, text } from './support/fixtures.js';
import { clausesPdf } from './support/samples.js';

const ISSUED = 'issued password';

test('an admin issues two accounts, the three chat, and one shares a PDF that another reads', async ({
    company,
    openApp,
}) => {
    // FIRST_DAY_PDF names a file to use instead. It needs text on its first and last pages.
    const { FIRST_DAY_PDF } = process.env;
    const pdf = Buffer.from(await (FIRST_DAY_PDF ? readFile(FIRST_DAY_PDF) : clausesPdf(5)));
    const pageCount = (await PDFDocument.load(pdf)).getPageCount();
    const admin = await openApp(company.admin);

    async function welcome(fullName, username) {
        await button(admin, 'Issue account').click();
        await field(admin, 'Full name').fill(fullName);
        await field(admin, 'Username').fill(username);
        await field(admin, 'Temporary password').fill(ISSUED);
        await button(admin, 'Create account').click();
        await expect(button(admin, new RegExp(`^${fullName}`))).toBeVisible();

        const page = await openApp();
        await submitSignIn(page, { companyCode: company.code, username, password: ISSUED });
        await field(page, 'New password').fill(`${username} alone knows`);
        await field(page, 'Repeat it').fill(`${username} alone knows`);
        await button(page, 'Save and continue').click();
        return page;
    }
    await button(admin, 'Profile').click();
    await button(admin, /^Directory/).click();
    const lan = await welcome('Lan Trần', 'lan');
    const tom = await welcome('Tom Klein', 'tom');

    await tab(lan, 'Chats').click();
    await button(lan, 'Start a chat').click();
    for (const name of ['chief', 'Tom Klein']) await item(lan, name, 'checkbox').click();
    await button(lan, 'New group').click();
    await field(lan, 'Group name').fill('First day');
    await button(lan, 'Create group').click();
    await admin.goto('/app/');
    for (const page of [admin, tom]) await openChat(page, 'First day');
    const greetings = new Map([
        [lan, 'Xin chào'],
        [tom, 'Guten Morgen'],
        [admin, 'Welcome, both'],
    ]);
    for (const [page, words] of greetings) await say(page, words);
    for (const page of greetings.keys()) {
        for (const words of greetings.values()) await expect(bubble(page, words)).toBeVisible();
    }

    await lan.goto('/app/documents');
    await upload(lan, { name: 'Handbook.pdf', mimeType: 'application/pdf', buffer: pdf });
    await choose(lan, 'Handbook.pdf', 'Share');
    await button(lan, 'Add people').click();
    await item(lan, 'Tom Klein', 'checkbox').click();
    await button(lan, 'Share with 1 person').click();

    await tom.goto('/app/documents');
    await tab(tom, 'Shared').click();
    await item(tom, 'Handbook.pdf').click();
    const wordsOn = (number) =>
        tom
            .frameLocator('iframe[title="PDF pages"]')
            .locator(`.page[data-page-number="${number}"] .textLayer`);
    await expect(text(tom, `1 of ${pageCount}`)).toBeVisible();
    await expect(wordsOn(1)).toContainText(/\p{L}{4}/u);
    await button(tom, /Go to a page/).click();
    await field(tom, 'Page').fill(String(pageCount));
    await button(tom, 'Go').click();
    await expect(wordsOn(pageCount)).toContainText(/\p{L}{4}/u);
});
