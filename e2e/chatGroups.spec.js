import sharp from 'sharp';
import {
    bubble,
    chatAction,
    chatRow,
    makeDirect,
    makeGroup,
    messageAction,
    openChat,
    say,
    sheet,
} from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const toggle = (page, name) => page.getByRole('switch', { name }).click();

test('groups: create, rename, picture, members, admins, announcements, history, pins and leaving', async ({
    company,
    openApp,
}) => {
    const [mai, lan, tom] = await company.staff('Mai Anh', 'Lan Trần', 'Tom Klein', 'Omar Haddad');
    const [maiPage, lanPage, tomPage] = await Promise.all(
        [mai, lan, tom].map((person) => openApp(person, { path: 'chats' })),
    );

    await expect(text(maiPage, 'No chats yet')).toBeVisible();
    await button(maiPage, 'Start a chat').click();
    await tick(maiPage, 'Lan Trần');
    await tick(maiPage, 'Omar Haddad');
    await button(maiPage, 'New group').click();
    await button(maiPage, 'Create group').click();
    await expect(text(maiPage, 'Group name is required')).toBeVisible();
    await field(maiPage, 'Group name').fill('Dock');
    await button(maiPage, 'Create group').click();
    await say(maiPage, 'Said before Tom');
    await messageAction(maiPage, 'Said before Tom', 'Pin');
    await openChat(lanPage, 'Dock');

    await test.step('an admin renames it and gives it a picture', async () => {
        await button(maiPage, 'Chat info').click();
        await button(maiPage, 'Rename').click();
        await field(maiPage, 'Group name').fill('Dock crew');
        await button(maiPage, 'Save').click();
        await expect(lanPage.getByRole('heading', { name: 'Dock crew' })).toBeVisible();

        const create = { width: 64, height: 64, channels: 3, background: 'teal' };
        const buffer = await sharp({ create }).png().toBuffer();
        await button(maiPage, 'Picture').click();
        const chooser = maiPage.waitForEvent('filechooser');
        await button(maiPage, 'Photos').click();
        await (await chooser).setFiles({ name: 'dock.png', mimeType: 'image/png', buffer });
        await expect(text(lanPage, 'Mai Anh changed the group picture')).toBeVisible();
    });

    await test.step('a newcomer reads from when they joined', async () => {
        await button(maiPage, 'Add members').click();
        await tick(maiPage, 'Tom Klein');
        await button(maiPage, 'Add 1 colleague').click();
        await openChat(tomPage, 'Dock crew');
        await expect(text(tomPage, 'Mai Anh added Tom Klein')).toBeVisible();
        await expect(text(tomPage, 'Said before Tom')).toHaveCount(0);
    });

    await test.step('only admins post in an announcement group', async () => {
        await toggle(maiPage, 'Only admins post');
        await expect(text(lanPage, 'Only admins can post in this group')).toBeVisible();
        await expect(field(lanPage, 'Message')).toBeHidden();
        await button(maiPage, /^Lan Trần/).click();
        await button(maiPage, 'Make admin').click();
        await say(lanPage, 'Now I can');
        await expect(bubble(tomPage, 'Now I can')).toBeVisible();
    });

    await test.step('a removed member loses it, and gets all history once that is shown', async () => {
        await button(maiPage, /^Tom Klein/).click();
        await button(maiPage, 'Remove from group').click();
        await button(maiPage, 'Remove').click();
        await expect(text(tomPage, 'You are not in this chat')).toBeVisible();
        await button(tomPage, 'Go to Chats').click();

        await toggle(maiPage, 'Share history');
        await expect(text(maiPage, 'Newcomers can read earlier messages')).toBeVisible();
        await button(maiPage, 'Add members').click();
        await tick(maiPage, 'Tom Klein');
        await button(maiPage, 'Add 1 colleague').click();
        await openChat(tomPage, 'Dock crew');
        await expect(bubble(tomPage, 'Said before Tom')).toBeVisible();
    });

    await test.step('pins and the folder are in the info, and anyone may leave', async () => {
        await button(tomPage, 'Chat info').click();
        await expect(button(tomPage, 'Rename')).toBeHidden();
        await button(tomPage, 'Group folder').click();
        await expect(tomPage).toHaveURL(/folders/);
        await button(tomPage, 'Back').click();
        await button(tomPage, /^Pinned messages/).click();
        await button(sheet(tomPage), /Said before Tom/).click();
        await expect(bubble(tomPage, 'Said before Tom')).toHaveAttribute('aria-current', 'true');

        await button(tomPage, 'Chat info').click();
        await button(tomPage, 'Leave group').click();
        await button(tomPage, 'Leave').click();
        await expect(text(tomPage, 'No chats yet')).toBeVisible();
        await expect(text(lanPage, 'Tom Klein left')).toBeVisible();
    });
});

test('the list: filters, pin, mute, mark unread, archive, previews and the badge', async ({
    company,
    openApp,
}) => {
    const [mai, lan, tom] = await company.staff('Mai Anh', 'Lan Trần', 'Tom Klein');
    const finance = await makeGroup(lan, 'Finance', [mai]);
    const warehouse = await makeGroup(lan, 'Warehouse', [mai]);
    await finance.say(lan, 'Figures are *final*');
    await finance.say(lan, 'Really');
    await warehouse.say(lan, '@Mai Anh the note?');
    const page = await openApp(mai, { path: 'chats' });
    const otherDevice = await openApp(mai, { path: 'chats' });
    const filter = (name) => page.getByRole('radio', { name }).click();
    const badge = (count) => expect(tab(otherDevice, `Chats, ${count} new`)).toBeVisible();

    async function expectRows(...titles) {
        const shown = async () => {
            const rows = await button(page, /^Options for /).evaluateAll((all) =>
                all.map((it) => [
                    it.getBoundingClientRect().y,
                    it.ariaLabel.slice('Options for '.length),
                ]),
            );
            return rows.sort(([a], [b]) => a - b).map(([, title]) => title);
        };
        await expect.poll(shown).toEqual(titles);
    }

    await button(page, /^(New|Start a chat)$/).click();
    await tick(page, 'Tom Klein');
    await button(page, 'Start chat').click();
    await say(page, 'Hello *Tom*');
    await button(page, 'Back').click();
    await expect(chatRow(page, 'Tom Klein')).toContainText('Hello Tom');
    await expect(chatRow(page, 'Finance')).toContainText('Lan: Really');
    await expectRows('Tom Klein', 'Warehouse', 'Finance');
    await badge(3);

    await filter('Unread 2');
    await expectRows('Warehouse', 'Finance');
    await filter('Mentions 1');
    await expectRows('Warehouse');
    await filter('Groups');
    await expectRows('Warehouse', 'Finance');
    await filter('All');

    await chatAction(page, 'Finance', 'Pin');
    await expectRows('Finance', 'Tom Klein', 'Warehouse');
    await chatAction(page, 'Finance', 'Mute');
    await badge(1);
    await chatAction(page, 'Tom Klein', 'Mark as unread');
    await badge(2);
    await chatAction(page, 'Warehouse', 'Mark as read');
    await badge(1);
    await openChat(page, 'Tom Klein');
    await expect(tab(otherDevice, 'Chats')).toHaveAccessibleName('Chats');
    await button(page, 'Back').click();

    await chatRow(page, 'Tom Klein').hover();
    await button(page, 'Options for Tom Klein').click();
    await button(page, 'Archive').click();
    await expectRows('Finance', 'Warehouse');
    await button(otherDevice, /^Archived/).click();
    await expect(chatRow(otherDevice, 'Tom Klein')).toBeVisible();
    await (await makeDirect(tom, mai)).say(tom, 'Still there?');
    await expectRows('Finance', 'Tom Klein', 'Warehouse');
    await expect(text(otherDevice, 'Nothing is archived')).toBeVisible();
});

test('a group of 1,000 is made, mentioned in and looked through', async ({
    server,
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const crowd = Array.from({ length: 997 }, (_, index) => ({
        id: `${company.code}-${index}`,
        companyId: mai.user.companyId,
        username: `worker${index}`,
        fullName: `Worker ${index}`,
        role: 'employee',
        passwordHash: '',
        mustChangePassword: false,
        createdAt: new Date().toISOString(),
    }));
    await server.context.db.insertInto('users').values(crowd).execute();
    const page = await openApp(mai, { path: 'chats/new' });

    await button(page, 'Choose everyone').click();
    await button(page, 'New group').click();
    await field(page, 'Group name').fill('All staff');
    await button(page, 'Create group').click();
    await expect(text(page, '1,000 members')).toBeVisible();

    await button(page, 'Attach').click();
    await button(page, 'Ask to confirm').click();
    await field(page, 'Message').pressSequentially('@worker 996');
    await button(page, 'Mention Worker 996').click();
    await button(page, 'Send').click();
    const lanPage = await openApp(lan, { path: 'chats' });
    await openChat(lanPage, 'All staff');
    await button(lanPage, /Tap to confirm/).click();
    await button(page, 'Confirmed by 1 of 999').click();
    await expect(button(page, 'Remind 998 people')).toBeVisible();

    await button(lanPage, 'Chat info').click();
    await field(lanPage, 'Search members').fill('worker 996');
    await expect(button(lanPage, /^Worker/)).toHaveCount(1);
});
