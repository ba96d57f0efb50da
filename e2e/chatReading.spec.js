import { sayMany } from '../server/test/support/chat.js';
import { bubble, chatRow, makeDirect, makeGroup, openChat, say } from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const note = (number) => `Note ${number}.${' Lines differ in height.'.repeat(number % 5)}`;
const numbered = (page, number) => bubble(page, `Note ${number}.`);

const fill = (chat, person, from, to) =>
    sayMany(
        person,
        chat,
        Array.from({ length: to - from + 1 }, (_, index) => note(from + index)),
    );

const topOf = async (locator) => (await locator.boundingBox()).y;

test('reading: first unread, only what was seen is read, jump to latest, typing and presence', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeDirect(lan, mai);
    const sent = await fill(chat, lan, 1, 100);
    await mai.post(`/conversations/${chat.id}/read`, { seq: sent[29].seq });
    const unread = async () => (await mai.list('/conversations'))[0].unreadCount;
    const phone = await openApp(mai, { path: 'chats' });
    const desk = await openApp(mai, { path: 'chats' });
    await expect(tab(desk, 'Chats, 70 new')).toBeVisible();

    await openChat(phone, 'Lan Trần');
    await expect(text(phone, 'New messages')).toBeInViewport();
    await expect(numbered(phone, 31)).toBeInViewport();
    await expect.poll(unread).toBeLessThan(70);
    const left = await unread();
    await expect(numbered(phone, 100 - left)).toBeInViewport();
    await expect(numbered(phone, 101 - left)).not.toBeInViewport({ ratio: 1 });
    await expect(tab(desk, `Chats, ${left} new`)).toBeVisible();

    await test.step('what arrives below moves nothing, and adds to the count', async () => {
        const before = await topOf(numbered(phone, 31));
        await chat.say(lan, 'One more');
        await expect(button(phone, `Jump to latest, ${left + 1} unread`)).toBeVisible();
        expect(await topOf(numbered(phone, 31))).toBe(before);
        await button(phone, /^Jump to latest/).click();
        await expect(bubble(phone, 'One more')).toBeInViewport();
        await expect(button(phone, /^Jump to latest/)).toBeHidden();
        await expect(tab(desk, 'Chats')).toHaveAccessibleName('Chats');
    });

    await test.step('typing and being online show', async () => {
        const lanPage = await openApp(lan, { path: chat.path });
        await expect(text(phone, 'online', { exact: true })).toBeVisible();
        await field(lanPage, 'Message').pressSequentially('On my');
        await expect(text(phone, 'typing…')).toBeVisible();
        await expect(chatRow(desk, 'Lan Trần')).toContainText('typing…');
        await say(lanPage, 'On my way');
        await expect(bubble(phone, 'On my way')).toBeInViewport({ ratio: 1 });
        await expect(text(phone, 'typing…')).toBeHidden();
        await expect.poll(unread).toBe(0);
    });

    await test.step('nothing is read behind another screen', async () => {
        await button(phone, 'Chat info').click();
        await fill(chat, lan, 101, 130);
        await expect(tab(desk, 'Chats, 30 new')).toBeVisible();
        await button(phone, 'Back').click();
        await expect(numbered(phone, 101)).toBeInViewport();
        await expect(text(phone, 'New messages')).toBeInViewport();
        expect(await unread()).toBeGreaterThan(10);
    });

    await test.step('a link to a later message does not read what it skips', async () => {
        await button(phone, 'Back').click();
        const [last] = await fill(chat, lan, 131, 131);
        const before = await unread();
        await desk.goto(`/app/${chat.path}?messageId=${last.id}`);
        await expect(numbered(desk, 131)).toBeInViewport();
        await expect(numbered(desk, 131)).toHaveAttribute('aria-current', 'false');
        await button(desk, `Jump to latest, ${before} unread`).click();
        await expect.poll(unread).toBe(0);
    });
});

test('reading: older pages move nothing, and a quote leads to its message however old', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const chat = await makeGroup(lan, 'Warehouse', [mai]);
    const sent = await fill(chat, lan, 1, 220);
    await chat.say(mai, 'About this', { replyToId: sent[2].id });
    await mai.post(`/conversations/${chat.id}/read`, { seq: sent.at(-1).seq });
    const page = await openApp(mai, { path: 'chats' });

    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(/\/messages\?.*before=/, (route) => held.then(() => route.continue()));
    await openChat(page, 'Warehouse');
    await expect(bubble(page, 'About this')).toBeInViewport({ ratio: 1 });

    const spinner = page.getByLabel('Loading earlier messages');
    await page.mouse.move(195, 400);
    await expect(async () => {
        await page.mouse.wheel(0, -2000);
        await expect(spinner).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass();
    const anchor = numbered(page, 176);
    await anchor.hover();
    const before = await topOf(anchor);
    release();
    await expect(spinner).not.toBeInViewport();
    await expect(numbered(page, 170)).toBeAttached();
    expect(await topOf(anchor)).toBeCloseTo(before, 0);

    await test.step('the place is kept behind another screen', async () => {
        await button(page, 'Chat info').click();
        await button(page, 'Back').click();
        await expect(anchor).toBeInViewport();
        await expect.poll(() => topOf(anchor)).toBeCloseTo(before, -1);
    });

    await button(page, /^Jump to latest/).click();
    await button(page, /^Go to the quoted message/).click();
    await expect(numbered(page, 3)).toBeInViewport({ ratio: 1 });
    await expect(numbered(page, 3)).toHaveAttribute('aria-current', 'true');
    await expect(text(page, 'Today')).toHaveCount(1);
    await expect(page.getByRole('article').filter({ hasText: 'Lan Trần' })).toHaveCount(1);

    await say(page, 'Back at the end');
    await expect(bubble(page, 'Back at the end')).toBeInViewport({ ratio: 1 });
});

test('search: one box for chats, people and messages, one in a chat, and the cache when offline', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần', 'Đặng Hoa');
    const group = await makeGroup(lan, 'Đà Nẵng office', [mai]);
    await group.say(lan, 'Hợp đồng Đà Nẵng is signed');
    await fill(group, lan, 1, 120);
    const direct = await makeDirect(lan, mai);
    await direct.say(lan, 'Bring the hợp đồng tomorrow');
    await expect.poll(() => mai.list('/search?type=message&q=hop')).toHaveLength(2);
    const page = await openApp(mai, { path: 'search' });
    const box = field(page, 'Search chats and messages');

    await box.fill('da');
    await expect(chatRow(page, 'Đà Nẵng office')).toBeVisible();
    await expect(button(page, /^Đặng Hoa/)).toBeVisible();

    await box.fill('hop dong');
    await expect(button(page, /tomorrow/)).toBeVisible();
    await expect(button(page, /is signed/).getByText('Hợp', { exact: true })).toBeVisible();
    await button(page, /is signed/).click();
    await expect(bubble(page, 'is signed')).toBeInViewport();
    await expect(numbered(page, 1)).toBeInViewport();

    await button(page, 'Chat info').click();
    await button(page, 'Search this chat').click();
    await field(page, 'Search this chat').fill('hop');
    await expect(button(page, /is signed/)).toBeVisible();
    await expect(button(page, /tomorrow/)).toBeHidden();
    await field(page, 'Search this chat').fill('note 90');
    await button(page, /Note 90\./).click();
    await expect(numbered(page, 90)).toBeInViewport();

    await page.goto('/app/chats');
    await openChat(page, 'Lan Trần');
    await expect(bubble(page, 'tomorrow')).toBeVisible();
    await button(page, 'Back').click();
    await goOffline(page);
    await box.fill('HOP DONG');
    await expect(text(page, 'Only messages saved on this device were searched')).toBeVisible();
    await button(page, /^Lan Trần Bring the/).click();
    await expect(bubble(page, 'tomorrow')).toBeInViewport();
});

test('reading: a few unread messages show at the end, and those not on the device stay unread', async ({
    company,
    openApp,
}) => {
    const [mai, lan] = await company.staff('Mai Anh', 'Lan Trần');
    const [few, many] = await Promise.all(
        ['Few', 'Many'].map((title) => makeGroup(lan, title, [mai])),
    );
    const sent = await fill(few, lan, 1, 80);
    await mai.post(`/conversations/${few.id}/read`, { seq: sent[77].seq });
    await fill(many, lan, 101, 180);
    const page = await openApp(mai, { path: 'chats' });

    await openChat(page, 'Few');
    await expect(text(page, 'New messages')).toBeInViewport();
    await expect(numbered(page, 80)).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Jump to latest/)).toBeHidden();
    await fill(few, lan, 81, 82);
    await expect(numbered(page, 82)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 390, height: 500 });
    await expect(numbered(page, 82), 'as when a keyboard opens').toBeInViewport({ ratio: 1 });
    await button(page, 'Back').click();

    await goOffline(page);
    await openChat(page, 'Many');
    await expect(text(page, 'Could not load earlier messages')).toBeVisible();
    await expect(text(page, 'New messages'), 'the first unread is not here').toBeHidden();
    await expect(button(page, 'Jump to latest, 80 unread')).toBeVisible();
    await goOnline(page);
    await expect(text(page, 'Could not load earlier messages')).toBeHidden();
    await expect(button(page, 'Jump to latest, 80 unread')).toBeVisible();
});
