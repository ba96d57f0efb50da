import { makeGroup, openChat } from './support/chat.js';
import { choose, expectListed, item, openDocuments, sheet } from './support/documents.js';
import { button, expect, tab, test, text } from './support/fixtures.js';

test('access: share, see who and why, be warned before a move, and revoke', async ({
    company,
    openApp,
}) => {
    const [ana, ben] = await company.staff('Ana Owner', 'Ben Colleague');
    const folder = await ana.post('/folders', { name: 'Tenders' });
    await ana.addFile('Offer.txt', 'walnut pallets', { folderId: folder.id });
    const owner = await openDocuments(openApp, ana);
    const colleague = await openDocuments(openApp, ben);
    await tab(colleague, 'Shared').click();
    await expect(text(colleague, 'Nothing shared with you')).toBeVisible();

    await choose(owner, 'Tenders', 'Share');
    await button(owner, 'Add people').click();
    await item(owner, 'Ben Colleague', 'checkbox').click();
    await button(owner, 'Share with 1 person').click();
    await expect(sheet(owner)).toHaveAccessibleName('Share “Tenders”');
    await expect(item(owner, 'Ben Colleague')).toContainText('Can view');

    await item(colleague, 'Tenders').click();
    await button(colleague, 'Actions for Offer.txt').click();
    await expect(button(colleague, 'Rename')).toBeHidden();
    await button(colleague, 'Who can see').click();
    await expect(text(colleague, 'From the folder “Tenders”')).toBeVisible();
    await button(colleague, 'Close').click();
    await expect(button(colleague, 'Add')).toBeHidden();

    await item(owner, 'Ben Colleague').click();
    await button(owner, 'Allow editing').click();
    await expect(button(colleague, 'Add')).toBeVisible();
    await button(owner, 'Close').click();

    await item(owner, 'Tenders').click();
    await choose(owner, 'Offer.txt', 'Move');
    await expect(button(owner, 'Move here')).toBeDisabled();
    await owner.getByRole('radio', { name: 'My files' }).click();
    await button(owner, 'Move here').click();
    await expect(sheet(owner)).toContainText('Ben Colleague will lose access.');
    await button(owner, 'Move anyway').click();
    await expect(text(colleague, 'This folder is empty')).toBeVisible();
    await button(owner, 'Undo').click();
    await expectListed(colleague, ['Offer.txt']);

    await button(owner, 'Back').click();
    await choose(owner, 'Tenders', 'Share');
    await item(owner, 'Ben Colleague').click();
    await button(owner, 'Remove access').click();
    await expect(text(colleague, 'This folder is not available')).toBeVisible();
    await button(owner, 'Everyone').click();
    await button(owner, 'Share with everyone').click();
    await expectListed(colleague, ['Offer.txt']);
});

test('joined to chat: a group has its folder, and a sent document is offered to it', async ({
    company,
    openApp,
}) => {
    const [ana, ben] = await company.staff('Ana Owner', 'Ben Colleague');
    const group = await makeGroup(ana, 'Warehouse', [ben]);
    await ana.addFile('Rota.txt', 'early shift', { folderId: group.folderId });
    const rules = await ana.addFile('Rules.txt', 'wear a helmet');
    await ana.post('/folders', { name: 'Manuals' });
    const owner = await openDocuments(openApp, ana);

    await choose(owner, 'Manuals', 'Share');
    await button(owner, 'Add a group').click();
    await item(owner, 'Warehouse').click();
    await button(owner, 'Share with this group').click();
    await expect(sheet(owner)).toHaveAccessibleName('Share “Manuals”');
    await expect(item(owner, 'Members of Warehouse')).toContainText('Can view');
    await button(owner, 'Close').click();
    await choose(owner, 'Rules.txt', 'Send to a chat');
    await expect(sheet(owner).getByRole('switch', { name: 'Let them view it' })).toBeChecked();
    await item(owner, 'Warehouse', 'checkbox').click();
    await button(owner, 'Send to 1 chat').click();

    const member = await openDocuments(openApp, ben);
    await tab(member, 'Shared').click();
    await expectListed(member, ['Manuals', 'Rules.txt']);
    await member.getByRole('radio', { name: 'Groups' }).click();
    await item(member, 'Warehouse').click();
    await expectListed(member, ['Rota.txt']);
    const asking = { kind: 'file', attachmentId: rules.id, asksConfirmation: true };
    const request = await group.say(ana, 'Please read', asking);
    await ben.post(`/messages/${request.id}/confirmation`, { fileVersion: 1 });
    await ana.delete(`/conversations/${group.id}/members/${ben.id}`);
    await expect(text(member, 'This folder is not available')).toBeVisible();

    await choose(owner, 'Rules.txt', 'Details');
    await tab(owner, 'Confirmed').click();
    await expect(text(owner, 'Confirmed version 1')).toBeVisible();
    await button(owner, 'Back').click();
    await openChat(owner, 'Warehouse');
    await expect(owner.getByRole('article').filter({ hasText: 'Rules.txt' })).toHaveCount(2);
});

test('storage: an admin sees totals, and hands over the documents of a leaver', async ({
    company,
    openApp,
}) => {
    const [ana, ben] = await company.staff('Ana Leaver', 'Ben Colleague');
    const file = await ana.addFile('Customers.txt', 'x'.repeat(2048));
    await company.admin.patch(`/users/${ana.id}`, { active: false });
    const page = await openApp(company.admin, { path: 'company-storage' });

    await expect(item(page, 'Ana Leaver (inactive)')).toContainText('2 KB');
    await expect(text(page, 'Customers')).toBeHidden();
    await item(page, 'Ana Leaver (inactive)').click();
    await button(page, 'Hand over documents').click();
    await expect(text(page, 'Choose who takes the documents')).toBeVisible();
    await button(page, /^New owner/).click();
    await item(page, 'Ben Colleague').click();
    await button(page, 'Hand over documents').click();
    await button(page, 'Hand over').click();

    await expect(text(page, '1 item handed over to Ben Colleague')).toBeVisible();
    await expect(text(page, 'Ana Leaver')).toBeHidden();
    expect((await ben.get(`/files/${file.id}`)).role).toBe('owner');
});
