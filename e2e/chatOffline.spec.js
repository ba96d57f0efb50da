import { textsOf, wholeHistory } from '../server/test/support/chat.js';
import {
    bubble,
    chatRow,
    makeDirect,
    makeGroup,
    messageAction,
    openChat,
    say,
} from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { cutOffServer, goOffline, goOnline } from './support/network.js';

const bodies = async (person, chat) => textsOf(await wholeHistory(person, chat));

test('check 7: a text sent in airplane mode shows "sending", and is sent within 10 s of the network returning', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeDirect(mai, lan);
    const page = await openApp(mai, { path: chat.path });
    await expect(text(page, 'No messages yet')).toBeVisible();

    await goOffline(page);
    await say(page, 'Scanning it now');
    await expect(bubble(page, 'Scanning it now')).toContainText('sending');
    expect(await bodies(lan, chat)).toEqual([]);

    await page.context().setOffline(false);
    await expect(bubble(page, 'Scanning it now').getByRole('img', { name: 'sent' })).toBeVisible({
        timeout: 10_000,
    });
    await expect(text(page, 'sending')).toBeHidden();
    await expect(text(page, 'No connection')).toBeHidden();
    expect(await bodies(lan, chat)).toEqual(['Scanning it now']);
});

test('offline: the app starts and reads, changes queue, and two tabs neither lose nor double them', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeGroup(lan, 'Warehouse', [mai]);
    await chat.say(mai, 'Dock 2 is closed');
    await chat.say(mai, 'Sent by mistake');
    const first = await openApp(mai, { path: chat.path });
    const device = first.context();
    await expect(bubble(first, 'Sent by mistake')).toBeVisible();
    await button(first, 'Back').click();
    await tab(first, 'Chats').click();
    await chat.say(lan, 'Pallets counted');
    await expect(chatRow(first, 'Warehouse')).toContainText('Pallets counted');

    const restore = await cutOffServer(device);
    const second = await device.newPage();
    await expect(async () => {
        await second.goto('/app/chats');
        await expect(chatRow(second, 'Warehouse')).toContainText('Pallets counted', {
            timeout: 2000,
        });
    }, 'the first tab has saved it').toPass();
    await first.reload();
    await expect(text(first, 'No connection')).toBeVisible();
    await openChat(first, 'Warehouse');
    await openChat(second, 'Warehouse');

    await messageAction(first, 'Dock 2', 'Edit');
    await field(first, 'Message').fill('Dock 3 is closed');
    await button(first, 'Save').click();
    await messageAction(second, 'Sent by mistake', 'Delete');
    await button(second, 'Delete').click();
    await bubble(first, 'Pallets counted').click({ button: 'right' });
    await first.getByRole('checkbox', { name: 'React with 👍' }).click();
    await expect(first.getByRole('checkbox', { name: '👍 1' })).toBeVisible();
    const typed = ['First tab, one', 'Second tab, two', 'First tab, three', 'Second tab, four'];
    for (const [index, words] of typed.entries()) await say(index % 2 ? second : first, words);
    await button(first, 'Back').click();
    await expect(chatRow(first, 'Warehouse').getByRole('img', { name: 'sending' })).toBeVisible();

    await restore();
    await expect
        .poll(() => bodies(lan, chat))
        .toEqual(['Dock 3 is closed', 'Pallets counted', ...typed]);
    const lanPage = await openApp(lan, { path: chat.path });
    await expect(lanPage.getByRole('checkbox', { name: '👍 1' })).toBeVisible();
    await expect(
        bubble(lanPage, 'Pallets counted').getByRole('img', { name: 'read' }),
    ).toBeVisible();
    await openChat(first, 'Warehouse');
    for (const page of [first, second]) {
        await expect(text(page, 'sending')).toHaveCount(0);
        for (const words of typed) await expect(bubble(page, words)).toHaveCount(1);
    }

    await test.step('a refusal shows "Not sent" with its reason, Retry and Discard', async () => {
        await second.close();
        await goOffline(first);
        await say(first, 'Worth keeping');
        await say(first, 'Never mind');
        await lan.patch(`/conversations/${chat.id}`, { adminsOnly: true });
        await goOnline(first);
        await expect(bubble(first, 'Never mind')).toContainText('Not sentOnly admins can post');
        await button(bubble(first, 'Never mind'), 'Discard').click();
        await button(first, 'Back').click();
        await expect(chatRow(first, 'Warehouse')).toContainText('Not sent');

        await lan.patch(`/conversations/${chat.id}`, { adminsOnly: false });
        await openChat(first, 'Warehouse');
        await button(bubble(first, 'Worth keeping'), 'Retry').click();
        await expect(bubble(lanPage, 'Worth keeping')).toBeVisible();
        expect(await bodies(lan, chat)).not.toContain('Never mind');
    });
});
