import { pdfOf, signAs, startSigning } from '../server/test/support/signing.js';
import { choose, item, openDocuments } from './support/documents.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

async function scrawl(page) {
    const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
    await page.mouse.move(pad.x + 40, pad.y + 100);
    await page.mouse.down();
    for (const [x, y] of [
        [80, 30],
        [110, 120],
        [160, 50],
        [240, 100],
    ])
        await page.mouse.move(pad.x + x, pad.y + y, { steps: 3 });
    await page.mouse.up();
}

test('check 9: the second of three signers waits for the first, and then signs', async ({
    company,
    openApp,
}) => {
    const [owner, ...signers] = await company.staff(
        'Olga Owner',
        'Ana First',
        'Ben Second',
        'Cy Third',
    );
    await owner.addFile('Lease.pdf', await pdfOf({ words: 'Lease of dock 2' }));
    const olga = await openDocuments(openApp, owner);
    await choose(olga, 'Lease.pdf', 'Request signatures');
    await expect(text(olga, 'Signers, in order')).toBeVisible();
    await expect(text(olga, 'Lease.pdf')).toBeVisible();
    await button(olga, 'Send for signing').click();
    await expect(text(olga, 'Add at least one signer')).toBeVisible();
    for (const name of ['Ben Second', 'Ana First', 'Cy Third']) {
        await button(olga, 'Add a signer').click();
        await item(olga, name).click();
    }
    await button(olga, 'Move Ana First up').click();
    await button(olga, 'Send for signing').click();
    await expect(text(olga, 'Waiting for Ana First')).toBeVisible();

    const ben = await openApp(signers[1], { path: 'signatures' });
    await item(ben, 'Lease.pdf').click();
    await expect(text(ben, 'Waiting for previous signer')).toBeVisible();
    await expect(text(ben, 'You are signer 2')).toBeVisible();
    await expect(button(ben, 'Sign')).toBeDisabled();

    const [flow] = await owner.list('/signature-flows');
    await signAs(signers[0], flow);
    const pages = ben.frameLocator('iframe[title="PDF pages"]');
    await expect(pages.getByText('Sign here')).toBeVisible();
    const sheet = pages.locator('.page');
    const { width, height } = await sheet.boundingBox();
    await sheet.click({ position: { x: width / 2, y: height / 2 } });
    await expect
        .poll(async () => (await pages.getByText('Sign here').boundingBox()).x)
        .toBeGreaterThan(width * 0.35);

    await button(ben, 'Sign').click();
    await field(ben, 'Your password').fill('not the password');
    await button(ben, 'Confirm and sign').click();
    await expect(text(ben, 'Draw your signature first')).toBeVisible();
    await scrawl(ben);
    await button(ben, 'Confirm and sign').click();
    await expect(text(ben, 'Wrong password')).toBeVisible();
    await field(ben, 'Your password').fill(signers[1].credentials.password);
    await button(ben, 'Confirm and sign').click();
    await expect(text(ben, 'You have signed. Waiting for Cy Third')).toBeVisible();

    const { takenBoxes, currentSha256 } = await signAs(signers[2], flow);
    expect(takenBoxes[1].x + takenBoxes[1].width / 2).toBeCloseTo(0.5, 1);
    expect(takenBoxes[1].y + takenBoxes[1].height / 2).toBeCloseTo(0.5, 1);
    await expect(text(olga, 'Everyone has signed')).toBeVisible();
    await button(olga, 'Signing trail').click();
    await expect(text(olga, currentSha256)).toBeVisible();
    await button(olga, 'Close').click();
    await button(olga, 'Back').click();
    await expect(item(olga, 'Lease (signed).pdf')).toBeVisible();
});

test('a saved signature signs from Home, offline says so, and a decline gives its reason', async ({
    company,
    openApp,
}) => {
    const [signer] = await company.staff('Ana Signer');
    const refused = await startSigning(company.admin, [signer], undefined, 'Overtime.pdf');
    await startSigning(company.admin, [signer], undefined, 'Handbook.pdf');
    const page = await openApp(signer, { path: 'signature' });
    await scrawl(page);
    await button(page, 'Save signature').click();
    await expect(button(page, 'Remove signature')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, /To sign/).click();
    await item(page, 'Handbook.pdf').click();
    await expect(button(page, 'Sign')).toBeEnabled();
    await goOffline(page);
    await expect(text(page, "You're offline")).toBeVisible();
    await goOnline(page);
    await button(page, 'Sign').click();
    await field(page, 'Your password').fill(signer.credentials.password);
    await button(page, 'Confirm and sign').click();
    await expect(button(page, 'Open the signed copy')).toBeVisible();

    await page.goto(`/app/signatures/${refused.id}`);
    await button(page, 'Decline').click();
    await field(page, 'Reason').fill('Wrong month');
    await button(page, 'Decline to sign').click();
    await expect(text(page, 'Ana Signer declined · Wrong month')).toBeVisible();
});
