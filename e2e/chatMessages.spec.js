import {
    bubble,
    chatRow,
    makeDirect,
    makeGroup,
    messageAction,
    openChat,
    say,
    sheet,
} from './support/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';

const mark = (page, words, name) => bubble(page, words).getByRole('img', { name, exact: true });

test('messages: mention, markup, react, reply, copy, edit, pin, forward, delete and info', async ({
    company,
    openApp,
}) => {
    const mai = await company.hire({ fullName: 'Mai Anh', role: 'manager' });
    const [lan, tom] = await company.staff('Lan Trần', 'Tom Klein');
    const group = await makeGroup(mai, 'Warehouse', [lan, tom]);
    const maiPage = await openApp(mai, {
        path: group.path,
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    const lanPage = await openApp(lan, { path: group.path });

    await test.step('a mention is picked, and only bold, italic, code and links are markup', async () => {
        await field(maiPage, 'Message').pressSequentially('@tran');
        await expect(button(maiPage, 'Mention Tom Klein')).toBeHidden();
        await button(maiPage, 'Mention Lan Trần').click();
        await maiPage.keyboard.type('*pallet* _14_ `B-7` <b>x</b> https://example.com/note');
        await maiPage.keyboard.press('Enter');

        const said = bubble(lanPage, '@Lan Trần pallet 14 B-7 <b>x</b>');
        await expect(said.getByText('@Lan Trần', { exact: true })).toHaveCSS('font-weight', '700');
        await expect(said.getByText('pallet', { exact: true })).toHaveCSS('font-weight', '700');
        await expect(said.getByText('14', { exact: true })).toHaveCSS('font-style', 'italic');
        await expect(said.getByText('B-7', { exact: true })).toHaveCSS('font-family', /monospace/);
        await lanPage.evaluate(() => (window.open = (url) => (window.opened = url)));
        await said.getByRole('link').click();
        expect(await lanPage.evaluate(() => window.opened)).toBe('https://example.com/note');

        await field(maiPage, 'Message').pressSequentially('@a');
        await button(maiPage, 'Mention everyone').click();
        await button(maiPage, 'Send').click();
        await expect(bubble(lanPage, '@all')).toBeVisible();
        expect((await tom.list('/conversations'))[0].mentionCount).toBe(1);
    });

    await test.step('the sheet opens by a long press, a right click or its button', async () => {
        await say(maiPage, 'Dock 2 is closed');
        await bubble(lanPage, 'Dock 2').getByTestId('bubble').click({ delay: 800 });
        for (const action of ['Edit', 'Delete', 'Create task'])
            await expect(button(sheet(lanPage), action)).toBeHidden();
        await lanPage.getByRole('checkbox', { name: 'React with 👍' }).click();
        await maiPage.getByRole('checkbox', { name: '👍 1' }).click();
        await expect(lanPage.getByRole('checkbox', { name: '👍 2' })).toBeChecked();

        await bubble(maiPage, 'Dock 2').click({ button: 'right' });
        await button(maiPage, 'Copy').click();
        expect(await maiPage.evaluate(() => navigator.clipboard.readText())).toBe(
            'Dock 2 is closed',
        );

        await messageAction(lanPage, 'Dock 2', 'Reply');
        await say(lanPage, 'Until when?');
        await expect(bubble(maiPage, 'Until when?')).toContainText('Dock 2 is closed');
    });

    await test.step('an edit keeps the draft, and reaches quote and pin', async () => {
        await messageAction(maiPage, 'Dock 2', 'Pin');
        await field(maiPage, 'Message').fill('Half a thought');
        await messageAction(maiPage, 'Dock 2', 'Edit');
        await field(maiPage, 'Message').fill('Dock 3 is closed');
        await button(maiPage, 'Save').click();
        await expect(field(maiPage, 'Message')).toHaveValue('Half a thought');
        await expect(bubble(lanPage, 'Dock 3')).toContainText('edited');
        await expect(button(lanPage, 'Pinned: Dock 3 is closed')).toBeVisible();
        await expect(text(lanPage, 'Dock 2')).toHaveCount(0);
    });

    await test.step('info lists who has read it, and the ticks follow', async () => {
        await expect(mark(maiPage, 'Dock 3', 'sent')).toBeVisible();
        await messageAction(maiPage, 'Dock 3', 'Info');
        await expect(sheet(maiPage)).toContainText('Lan Trần');
        await expect(sheet(maiPage)).not.toContainText('Tom Klein');
        const [{ lastMessage }] = await tom.list('/conversations');
        await tom.post(`/conversations/${group.id}/read`, { seq: lastMessage.seq });
        await expect(sheet(maiPage)).toContainText('Tom Klein');
        await button(maiPage, 'Close').click();
        await expect(mark(maiPage, 'Dock 3', 'read')).toBeVisible();
    });

    await test.step('a manager turns a message into a task', async () => {
        await messageAction(maiPage, 'Until when?', 'Create task');
        await expect(field(maiPage, 'Title')).toHaveValue('Until when?');
        await button(maiPage, 'Back').click();
    });

    await test.step('forward, then delete', async () => {
        await messageAction(lanPage, 'Dock 3', 'Forward');
        await lanPage.getByRole('checkbox', { name: /Tom Klein/ }).click();
        await button(lanPage, 'Send to 1 chat').click();
        await expect
            .poll(
                async () =>
                    (await tom.list('/conversations')).find((it) => !it.isGroup)?.lastMessage,
            )
            .toMatchObject({ body: 'Dock 3 is closed', forwarded: true });

        await messageAction(maiPage, 'Dock 3', 'Delete');
        await button(sheet(maiPage, 'Delete this message?'), 'Delete').click();
        await expect(bubble(lanPage, 'Until when?')).toContainText('Message deleted');
        await expect(text(lanPage, 'Dock 3')).toHaveCount(0);
    });

    await test.step('each conversation keeps its own draft, also over a restart', async () => {
        await (await makeDirect(tom, mai)).say(tom, 'Hello');
        await button(maiPage, 'Back').click();
        await openChat(maiPage, 'Tom Klein');
        await expect(field(maiPage, 'Message')).toHaveValue('');
        await button(maiPage, 'Back').click();
        await maiPage.reload();
        await expect(chatRow(maiPage, 'Warehouse')).toContainText('Draft: Half a thought');
        await openChat(maiPage, 'Warehouse');
        await expect(field(maiPage, 'Message')).toHaveValue('Half a thought');
    });

    await test.step('4,001 characters get an error and stay; 4,000 go', async () => {
        await field(maiPage, 'Message').fill('😀'.repeat(4001));
        await button(maiPage, 'Send').click();
        await expect(text(maiPage, 'at most 4,000 characters. Remove 1 character')).toBeVisible();
        await expect(field(maiPage, 'Message')).toHaveValue('😀'.repeat(4001));
        await say(maiPage, '😀'.repeat(4000));
        await expect(bubble(lanPage, '😀😀😀')).toHaveCount(1);
    });
});

test('ask to confirm: the sender sees the count and who is missing, and reminds them', async ({
    company,
    openApp,
}) => {
    const [mai, lan, tom] = await company.staff('Mai Anh', 'Lan Trần', 'Tom Klein');
    const { path } = await makeGroup(mai, 'Safety', [lan, tom]);
    const [maiPage, lanPage, tomPage] = await Promise.all(
        [mai, lan, tom].map((person) => openApp(person, { path })),
    );

    await button(maiPage, 'Attach').click();
    await button(maiPage, 'Ask to confirm').click();
    await say(maiPage, 'Wear a helmet in hall B');
    await button(lanPage, /Tap to confirm/).click();
    await expect(button(lanPage, 'You confirmed · 1 of 2')).toBeVisible();

    await button(maiPage, 'Confirmed by 1 of 2').click();
    await expect(sheet(maiPage)).toContainText('Tom Klein');
    await expect(sheet(maiPage)).not.toContainText('Lan Trần');
    await button(maiPage, 'Remind 1 person').click();
    await expect(bubble(tomPage, 'Reminder')).toContainText('Wear a helmet');

    await button(tomPage, /Tap to confirm/).click();
    await expect(button(maiPage, 'Confirmed by 2 of 2')).toBeVisible();
});
