import { button, expect, field, submitSignIn, test, text } from './support/fixtures.js';

test('check 1: a wrong password is refused, and the user stays on Sign-in', async ({
    company,
    openApp,
}) => {
    const page = await openApp();
    const { credentials } = company.admin;
    await submitSignIn(page, { ...credentials, password: 'not the password' });
    await expect(text(page, 'Wrong username or password')).toBeVisible();
    await expect(field(page, 'Username')).toHaveValue(credentials.username);

    await page.context().setOffline(true);
    await submitSignIn(page, credentials);
    await expect(text(page, "You're offline")).toBeVisible();

    await button(page, 'Forgot password').click();
    await expect(text(page, 'Contact your admin')).toBeVisible();
});

test('an admin issues, resets and disables an account', async ({ company, openApp }) => {
    const admin = await openApp(company.admin, { path: 'directory' });
    await button(admin, 'Issue account').click();
    await field(admin, 'Full name').fill('Lan Trần');
    await field(admin, 'Username').fill('chief');
    await field(admin, 'Temporary password').fill('issued password');
    await button(admin, 'Create account').click();
    await expect(text(admin, 'Someone already has this username')).toBeVisible();
    await expect(field(admin, 'Username')).toBeFocused();
    await field(admin, 'Username').fill('lan');
    await button(admin, 'Create account').dblclick();

    const lan = await openApp();
    const credentials = { companyCode: company.code, username: 'lan' };
    await field(admin, 'Search colleagues').fill('tran');
    await button(admin, /Lan Trần/).click();
    await submitSignIn(lan, { ...credentials, password: 'issued password' });
    await field(lan, 'New password').fill('my own password');
    await field(lan, 'Repeat it').fill('my own password');
    await button(lan, 'Save and continue').click();
    await expect(button(lan, 'Profile')).toBeVisible();

    await button(admin, 'Reset password').click();
    await field(admin, 'Temporary password').fill('issued afresh');
    await button(admin, 'Reset').click();
    await expect(text(lan, 'Your sign-in has ended')).toBeVisible();

    await button(admin, 'Disable account').click();
    await button(admin, 'Disable').click();
    await expect(text(admin, 'Lan Trần (inactive)')).toBeVisible();
    await submitSignIn(lan, { ...credentials, password: 'issued afresh' });
    await expect(text(lan, 'account disabled')).toBeVisible();

    await admin.goto('/app/audit');
    await expect(text(admin, 'Account disabled')).toBeVisible();
    await expect(text(admin, 'Account password reset')).toBeVisible();
});

test('a person keeps their profile, signs another device out, and signs out', async ({
    company,
    openApp,
}) => {
    const [mai] = await company.staff('Mai Anh');
    const page = await openApp(mai, { path: 'profile', permissions: ['camera'] });
    await button(page, /^Phone/).click();
    await field(page, 'Phone').fill('call me');
    await button(page, 'Save').click();
    await expect(text(page, 'Enter a phone number')).toBeVisible();
    await field(page, 'Phone').fill('+49 30 1234');
    await button(page, 'Save').click();
    await expect(button(page, /^Phone \+49 30 1234/)).toBeVisible();

    await button(page, 'Picture').click();
    await button(page, 'Camera').click();
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').click();
    const avatarSeenByAdmin = async () => {
        const { avatarUrl } = await company.admin.get(`/users/${mai.id}`);
        return avatarUrl && company.admin.status('GET', avatarUrl);
    };
    await expect.poll(avatarSeenByAdmin).toBe(200);

    await button(page, 'Signed-in devices').click();
    await button(page, 'Sign out Unnamed device').click();
    await button(page, 'Sign out').click();
    await expect(text(page, 'Unnamed device')).toBeHidden();
    await expect.poll(() => mai.status('GET', '/users')).toBe(401);

    await button(page, 'Back').click();
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(field(page, 'Company code')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Company code')).toBeVisible();
});
