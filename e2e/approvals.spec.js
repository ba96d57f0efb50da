import { hireChain, plainPhoto } from '../server/test/support/work.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { choice, listenForPushes, pickDate } from './support/work.js';

test('check 8: leave that step 1 approves and step 2 rejects is rejected, with a push', async ({
    server,
    company,
    openApp,
}) => {
    const { director, manager, ana } = await hireChain(company);
    await company.admin.patch('/company', { approvalLevels: { leave: 2 } });
    const expectPush = await listenForPushes(server, ana);

    const page = await openApp(ana, { path: 'approvals' });
    await button(page, 'New request').click();
    await pickDate(page, 'First day', '2031-03-05');
    await pickDate(page, 'Last day', '2031-03-03');
    await field(page, 'Reason').fill('Family visit');
    await button(page, 'Submit request').click();
    await expect(text(page, 'The last day cannot be before the first')).toBeVisible();
    await pickDate(page, 'First day', '2031-03-01');
    await expect(text(page, 'The last day cannot be before the first')).toBeHidden();
    await button(page, 'Submit request').dblclick();
    await expect(text(page, 'Approval steps')).toBeVisible();

    for (const [approver, verb, comment] of [
        [manager, 'Approve', 'Fine by me'],
        [director, 'Reject', 'Stocktaking week'],
    ]) {
        const desk = await openApp(approver);
        await button(desk, 'To approve: 1').click();
        await button(desk, verb).click();
        await field(desk, 'Comment (optional)').fill(comment);
        await button(desk, `${verb} request`).click();
        await expect(text(desk, 'Nothing to approve')).toBeVisible();
        await expect(text(page, comment)).toBeVisible();
    }

    const requests = await ana.list('/requests');
    expect(requests).toMatchObject([{ status: 'rejected' }]);
    await expect(text(page, 'Rejected')).toHaveCount(2);
    await expectPush({ type: 'request_decided', itemId: requests[0].id });
});

test('check 10: an expense of 0 shows its error and saves nothing; so does being offline', async ({
    company,
    openApp,
}) => {
    const { ana } = await hireChain(company);
    const page = await openApp(ana, { path: 'write-request' });
    await choice(page, 'Expense').click();
    await field(page, 'Amount').fill('0');
    await field(page, 'Reason').fill('Taxi');
    await button(page, 'Submit request').click();
    await expect(text(page, 'Enter an amount greater than 0')).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue('0');

    await field(page, 'Amount').fill('12,5');
    await goOffline(page);
    await button(page, 'Submit request').click();
    await expect(text(page, "You're offline")).toBeVisible();
    await expect(field(page, 'Reason')).toHaveValue('Taxi');
    expect(await ana.list('/requests')).toEqual([]);
    await goOnline(page);

    await button(page, 'Attach a file').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Files').click();
    const receipt = { name: 'Receipt.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() };
    await (await chooser).setFiles(receipt);
    await expect(text(page, 'Receipt.jpg')).toBeVisible();
    await button(page, 'Save as draft').click();

    await button(page, 'Edit and submit').click();
    await expect(field(page, 'Amount')).toHaveValue('12.50');
    await button(page, 'Submit request').click();
    await button(page, 'Withdraw request').click();
    await button(page, 'Withdraw').click();
    await expect(text(page, 'Withdrawn')).toBeVisible();
    expect(await ana.list('/requests')).toMatchObject([
        { status: 'withdrawn', amount: '12.50', attachments: [{ name: 'Receipt.jpg' }] },
    ]);
});

test('a form whose screen crashes comes back as it was typed', async ({ company, openApp }) => {
    const page = await openApp(await company.hire(), { path: 'approvals' });
    await button(page, 'New request').click();
    await field(page, 'Reason').fill('Family visit');
    await page.evaluate(() => {
        // Formatting a date needs this, and React logs the error that it catches.
        const { padStart } = String.prototype;
        Object.assign(String.prototype, { padStart: null });
        console.error = () => Object.assign(String.prototype, { padStart });
    });
    await pickDate(page, 'First day', '2031-03-05');
    await button(page, 'Go back').click();

    await button(page, 'New request').click();
    await expect(field(page, 'Reason')).toHaveValue('Family visit');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await button(page, 'New request').click();
    await expect(field(page, 'Reason')).toHaveValue('');
});
