import { wallClock } from '../domain/companyTime.js';
import { queued } from '../server/test/support/person.js';
import {
    AT_THE_DOOR,
    HEAD_OFFICE,
    hireChain,
    punchBody,
    TWO_KM_AWAY,
} from '../server/test/support/work.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const standingAt = ({ lat, lng }, permissions = ['geolocation', 'camera']) => ({
    geolocation: { latitude: lat, longitude: lng },
    permissions,
});

async function takeSelfie(page) {
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').click();
}

async function onlyRecordOf(person, fields) {
    await expect.poll(() => person.list('/attendance')).toMatchObject([fields]);
    return (await person.list('/attendance'))[0];
}

// A zone in which it is now about noon, so that no test meets the company's midnight.
function atNoon(server) {
    const hoursBehind = new Date().getUTCHours() - 12;
    return server.company({ timezone: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}` });
}

test('check 4: inside a site that the admin set, Check-in makes one record', async ({
    server,
    openApp,
}) => {
    const { admin } = await atNoon(server);
    const page = await openApp(admin, { path: 'sites', ...standingAt(AT_THE_DOOR) });
    await button(page, 'Add site').click();
    await field(page, 'Name').fill('Head office');
    await field(page, 'Latitude').fill('95');
    await button(page, 'Save site').click();
    await expect(text(page, 'Enter a latitude from -90 to 90')).toBeVisible();
    await button(page, 'Use my location').click();
    await expect(field(page, 'Latitude')).toHaveValue('52.520500');
    await button(page, 'Save site').click();
    await expect(button(page, /Head office.*150 m radius/)).toBeVisible();

    await page.goto('/app/');
    await button(page, 'Check-in').dblclick();
    await takeSelfie(page);
    const fields = { state: 'checked_in', outsideSite: false, checkInPhotoId: expect.any(String) };
    const { checkInAt } = await onlyRecordOf(admin, fields);
    const { time } = wallClock((await admin.get('/company')).utcOffsets, checkInAt);
    await expect(text(page, `Checked in ${time}`)).toBeVisible();
    await expect(text(page, 'Head office', { exact: true })).toBeVisible();
});

test('check 5: 2 km from every site, and offline, it is saved and the manager sees a flag', async ({
    server,
    openApp,
}) => {
    const company = await atNoon(server);
    const { manager, ana } = await hireChain(company);
    await company.admin.post('/sites', HEAD_OFFICE);

    const page = await openApp(ana, standingAt(TWO_KM_AWAY));
    await expect(button(page, 'Check-in')).toBeEnabled();
    await goOffline(page);
    await button(page, 'Check-in').click();
    await takeSelfie(page);
    await expect(text(page, '2.0 km from Head office · sending')).toBeVisible();
    await goOnline(page);
    await onlyRecordOf(ana, { state: 'checked_in', outsideSite: true });

    const boss = await openApp(manager, { path: 'attendance' });
    await tab(boss, 'Team').click();
    await expect(button(boss, /Ben Cole.*No check-in/)).toBeVisible();
    await button(boss, /Ana Silva.*Outside site/).click();
    await expect(text(boss, '2.0 km from Head office')).toBeVisible();
    await expect(button(boss, 'Check-in selfie').locator('img')).toBeAttached();
});

test('check 6: once checked in there is only Check-out, and then the hours', async ({
    server,
    openApp,
}) => {
    const { admin } = await atNoon(server);
    await admin.post('/attendance/check-in', await punchBody(admin, queued({ agoMs: 9_000_000 })));

    const page = await openApp(admin, { path: 'attendance', ...standingAt(AT_THE_DOOR) });
    await expect(button(page, 'Check-out')).toBeVisible();
    await expect(button(page, 'Check-in')).toBeHidden();
    await button(page, 'Check-out').click();
    await takeSelfie(page);

    const { checkInAt, checkOutAt, hours } = await onlyRecordOf(admin, { state: 'complete' });
    const exactHours = (Date.parse(checkOutAt) - Date.parse(checkInAt)) / 3_600_000;
    expect(hours).toBe(Math.round(exactHours * 100) / 100);
    await expect(text(page, `${hours.toFixed(2)} h`, { exact: true })).toHaveCount(3);
    await expect(button(page, /^Check-(in|out)$/)).toBeHidden();
});

test('check 12: with location denied, Check-in offers Open settings and saves nothing', async ({
    company: { admin },
    openApp,
}) => {
    const page = await openApp(admin, { permissions: ['camera'] });
    await button(page, 'Check-in').click();
    await expect(text(page, 'Location permission is off')).toBeVisible();
    await expect(button(page, 'Open settings')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(text(page, 'Not checked in')).toBeVisible();
    expect(await admin.list('/attendance')).toEqual([]);
});

test('a lost position can be retried, and a denied camera blocks until the company allows it', async ({
    server,
    openApp,
}) => {
    const { admin } = await atNoon(server);
    const page = await openApp(admin, { permissions: ['geolocation'] });
    await page.context().setGeolocation(null);
    await button(page, 'Check-in').click();
    await expect(text(page, 'Your position could not be found')).toBeVisible({ timeout: 30_000 });
    await page.context().setGeolocation(standingAt(AT_THE_DOOR).geolocation);
    await button(page, 'Retry').click();
    await expect(text(page, 'Camera permission is off')).toBeVisible();
    expect(await admin.list('/attendance')).toEqual([]);

    await page.goto('/app/company');
    await page.getByRole('switch', { name: 'Check-in without a selfie' }).click();
    await button(page, 'Save settings').click();
    await button(page, 'Check-in').click();
    await onlyRecordOf(admin, { state: 'checked_in', checkInPhotoId: null });
});
