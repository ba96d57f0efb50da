import AxeBuilder from '@axe-core/playwright';
import { seedDemo } from '../scripts/demo/company.js';
import { expect, test } from './support/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };

async function addressesOf(mai) {
    const first = async (route) => (await mai.list(route))[0].id;
    const group = (await mai.list('/conversations')).find(({ isGroup }) => isGroup);
    const file = await first('/documents?place=recent');
    return [
        ...[
            'home',
            'chats',
            'documents',
            'tasks',
            'news',
            'profile',
            'directory',
            'unsent',
            'devices',
        ],
        ...['chats/new', `chats/${group.id}`, `files/${file}`, `directory/${mai.id}`],
        ...[
            'dashboard',
            'write-task',
            `tasks/${await first('/tasks')}`,
            `news/${await first('/posts')}`,
        ],
        ...['attendance', 'approvals', 'write-request', `requests/${await first('/requests')}`],
        ...['signatures', 'signature', `signatures/${await first('/signature-flows')}`],
    ];
}

test('the demo company opens on a small phone, with nothing serious for axe', async ({
    server,
    openApp,
}) => {
    test.slow();
    const { people, admin } = await seedDemo(server);
    const visits = [
        [people.mai, await addressesOf(people.mai)],
        [admin, ['account', 'audit', 'sites', 'site', 'company', 'write-post']],
    ];
    const faults = [];
    for (const [person, addresses] of visits) {
        const page = await openApp(person, { viewport: SMALL_PHONE });
        for (const address of addresses) {
            await page.goto(`/app/${address}`);
            await expect(page.getByRole('heading').first()).toBeVisible();
            await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
            const { violations } = await new AxeBuilder({ page })
                .options({ iframes: false })
                .setLegacyMode()
                .analyze();
            for (const { id, nodes } of violations.filter(({ impact }) =>
                /serious|critical/.test(impact),
            )) {
                faults.push(
                    `${address}: ${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)} ${nodes[0].any[0]?.message ?? ''}`,
                );
            }
            await page.screenshot({
                path: test.info().outputPath(`${address.replace('/', '-').slice(0, 16)}.png`),
            });
        }
    }
    expect(faults).toEqual([]);
});
