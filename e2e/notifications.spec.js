import { PDFDocument } from '@cantoo/pdf-lib';
import { bubble, makeDirect, makeGroup } from './support/chat.js';
import { button, expect, test, text } from './support/fixtures.js';
import { watchNotifications } from './support/notifications.js';

const ALLOWED = { permissions: ['notifications'] };

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const titlesOf = (tray) => expect.poll(async () => (await tray.list()).map(({ title }) => title));

const whenRegistered = ({ context }, { id }) =>
    expect
        .poll(async () => {
            const devices = await context.db
                .selectFrom('devices')
                .select('sessionId')
                .where('userId', '=', id)
                .execute();
            return devices.some(({ sessionId }) =>
                context.realtime.io.sockets.adapter.rooms.has(`front:${sessionId}`),
            );
        })
        .toBe(true);

const setVisibility = (page, value) =>
    page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, value);

test('each of the six kinds of notification opens its item, also when no tab is open', async ({
    server,
    company,
    openApp,
}) => {
    const grace = await company.hire({ fullName: 'Grace Hall', role: 'manager' });
    const mai = await company.hire({ fullName: 'Mai Anh', role: 'manager', managerId: grace.id });
    const tom = await company.hire({ fullName: 'Tom Klein', managerId: mai.id });
    const [direct, other] = [await makeDirect(tom, mai), await makeDirect(grace, mai)];
    const page = await openApp(mai, ALLOWED);
    const tray = await watchNotifications(page);
    await whenRegistered(server, mai);
    async function opens(title, id, words) {
        await tray.tap(title);
        await expect(page).toHaveURL(new RegExp(id));
        await expect(text(page, words).first()).toBeVisible();
        await titlesOf(tray).not.toContain(title);
    }

    await direct.say(tom, 'Pallet 14 is here');
    await opens('Tom Klein', direct.id, 'Pallet 14 is here');
    await direct.say(tom, 'Already on screen');
    await other.say(grace, 'Not on screen');
    await titlesOf(tray).toEqual(['Grace Hall']);

    const task = await grace.post('/tasks', { title: 'Count the stock', assigneeId: mai.id });
    await opens('New task for you', task.id, 'Count the stock');

    const toDecide = await tom.post('/requests', { type: 'other', reason: 'A second monitor' });
    await opens('Approval needed', toDecide.id, 'A second monitor');

    const own = await mai.post('/requests', { type: 'other', reason: 'A standing desk' });
    await grace.post(`/requests/${own.id}/decision`, { decision: 'approved' });
    await opens('Your request was approved', own.id, 'A standing desk');

    const pdf = await PDFDocument.create();
    pdf.addPage();
    const file = await grace.addFile('Lease.pdf', await pdf.save());
    const flow = await grace.post('/signature-flows', { fileId: file.id, signerIds: [mai.id] });
    await opens('Signature needed', flow.id, 'Lease.pdf');

    await setVisibility(page, 'hidden');
    const caller = await tom.connect();
    const call = await caller.ask('call:start', { conversationId: direct.id });
    await titlesOf(tray).toContain('Incoming call');
    await caller.ask('call:leave', { callId: call.id });
    await expect(page).not.toHaveURL(new RegExp(call.id));
    await opens('Missed call', call.id, 'Call back');

    const fresh = await page.context().newPage();
    await page.close();
    await expect.poll(tray.countTabs).toBe(0);
    await fresh.goto(await tray.tap('Grace Hall'));
    await expect(bubble(fresh, 'Not on screen')).toBeVisible();
});

test('settings decide what notifies, and C10: signing out clears what did', async ({
    server,
    company,
    openApp,
}) => {
    const [mai, tom, lan] = await company.staff('Mai Anh', 'Tom Klein', 'Lan Trần');
    const [group, direct] = [await makeGroup(mai, 'Dock', [tom, lan]), await makeDirect(lan, tom)];
    const page = await openApp(tom, {
        ...ALLOWED,
        path: 'notifications',
        timezoneId: 'Asia/Dubai',
    });
    const tray = await watchNotifications(page);
    const saved = () => expect.poll(() => tom.get('/notification-settings'));
    await whenRegistered(server, tom);

    await toggle(page, 'Mentions only').click();
    await toggle(page, 'Tasks assigned to you').click();
    await saved().toMatchObject({ mentionsOnly: true, types: { task_assigned: false } });
    await group.say(mai, 'Morning all');
    await direct.say(lan, 'Lunch?');
    await titlesOf(tray).toEqual(['Lan Trần']);
    await group.say(mai, '@Tom Klein the keys?');
    await expect.poll(tray.list).toContainEqual({
        title: 'Dock (2)',
        body: 'Mai Anh: @Tom Klein the keys?',
        tag: group.id,
    });

    await toggle(page, 'Quiet hours').click();
    await button(page, /^22:00 to 07:00/).click();
    await page.getByLabel('Until').fill('22:00');
    await button(page, 'Save').click();
    await expect(text(page, 'The end must differ from the start')).toBeVisible();
    await page.getByLabel('Until').fill('06:30');
    await button(page, 'Save').click();
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await saved().toMatchObject({
        quietHours: { from: '22:00', to: '06:30' },
        quietDays: [0],
        timezone: 'Asia/Dubai',
    });

    await page.reload();
    await expect(page.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
    await button(page, /^Allowed on this device/).click();
    await titlesOf(tray).toContain('Notifications work on this device');

    await button(page, 'Back').click();
    await button(page, 'Profile').click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await titlesOf(tray).toEqual([]);
});
