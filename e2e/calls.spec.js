import { makeDirect, makeGroup } from './support/chat.js';
import { button, expect, test, text } from './support/fixtures.js';
import { goOffline } from './support/network.js';
import { giveTone, heardTones, readLinks } from './support/tones.js';

const TONES = [500, 1100, 1900];
const [LOW, MIDDLE, HIGH] = TONES;

const toggle = (page, name) => page.getByRole('switch', { name });
const hears = (page, tones) =>
    expect.poll(() => heardTones(page), { timeout: 30_000 }).toEqual(tones);

test('check 11: a group call rings all, each hears exactly the others, and the caller ends it', async ({
    company,
    openApp,
}) => {
    const people = await company.staff('Mai Anh', 'Jonas Weber', 'Lan Trần');
    const { path } = await makeGroup(people[0], 'Warehouse team', people.slice(1));
    const pages = [];
    for (const [index, person] of people.entries()) {
        const page = await openApp(person, { path, permissions: ['microphone'] });
        await giveTone(page, TONES[index], TONES);
        await expect(button(page, 'Call')).toBeVisible();
        pages.push(page);
    }
    const [mai, jonas, lan] = pages;

    await button(mai, 'Call').click();
    await expect(text(mai, 'Ringing…')).toBeVisible();
    for (const page of [jonas, lan]) await expect(text(page, 'Mai Anh is calling')).toBeVisible();
    await button(jonas, 'Accept').click();
    await button(lan, 'Decline').click();
    await hears(mai, [MIDDLE]);

    await button(lan, 'Join call').click();
    await expect(text(mai, 'In the call (3)')).toBeVisible();
    await expect(mai.getByRole('timer')).toHaveText(/^\d\d:\d\d$/);
    await hears(mai, [MIDDLE, HIGH]);
    await hears(jonas, [LOW, HIGH]);
    await hears(lan, [LOW, MIDDLE]);

    await toggle(jonas, 'Mute').click();
    await hears(mai, [HIGH]);
    await hears(lan, [LOW]);
    await expect(text(mai, 'Muted')).toBeVisible();
    await toggle(jonas, 'Mute').click();
    await hears(mai, [MIDDLE, HIGH]);

    await button(lan, 'Back').click();
    await hears(lan, [LOW, MIDDLE]);
    await button(lan, 'Return to call').click();
    for (const page of pages) {
        expect(await readLinks(page)).toEqual({
            iceServers: [],
            local: ['127.0.0.1'],
            remote: ['127.0.0.1'],
        });
    }

    await button(mai, 'Hang up').click();
    for (const page of pages) {
        await expect(text(page, /^Call, (\d+ min )?\d+ s/)).toHaveCount(1);
        await expect(button(page, 'Hang up')).toBeHidden();
    }
});

test('a refused microphone and no connection each say so, and a declined call is missed', async ({
    company,
    openApp,
}) => {
    const [mai, jonas] = await company.staff('Mai Anh', 'Jonas Weber');
    const { id: conversationId, path } = await makeDirect(mai, jonas);
    const page = await openApp(jonas, { path, permissions: [] });
    await button(page, 'Call').click();
    await expect(button(page, 'Open settings')).toBeVisible();

    await (await mai.connect()).ask('call:start', { conversationId });
    await expect(text(page, 'Incoming call')).toBeVisible();
    await button(page, 'Decline').click();
    await expect(text(page, /^Missed call/)).toBeVisible();

    await goOffline(page);
    await button(page, 'Call').click();
    await expect(text(page, "You're offline")).toBeVisible();
});
