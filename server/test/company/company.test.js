import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../support/server.js';
import { HEAD_OFFICE, punchBody } from '../support/work.js';

let server, admin, manager;

before(async () => {
    server = await startTestServer();
    const company = await server.company();
    admin = company.admin;
    manager = await company.hire({ role: 'manager' });
});
after(() => server.stop());

test('an admin changes one setting at a time, and the others stay', async () => {
    assert.equal(await manager.status('PATCH', '/company', { workingDays: [1] }), 403);
    assert.equal(await admin.status('PATCH', '/company', { approvalLevels: { leave: 4 } }), 400);
    await Promise.all([
        admin.patch('/company', { approvalLevels: { leave: 2 } }),
        admin.patch('/company', { approvalLevels: { expense: 3 }, workingDays: [7, 1, 1] }),
    ]);

    const { approvalLevels, workingDays, allowCheckInWithoutPhoto } = await manager.get('/company');
    assert.deepEqual(approvalLevels, { leave: 2, expense: 3, overtime: 1, other: 1 });
    assert.deepEqual([workingDays, allowCheckInWithoutPhoto], [[1, 7], false]);
});

test('only admins set sites, each change is audited, and a check-in outlives its site', async () => {
    assert.equal(await manager.status('POST', '/sites', HEAD_OFFICE), 403);
    for (const lat of [91, '', null, 'north']) {
        assert.equal(await admin.status('POST', '/sites', { ...HEAD_OFFICE, lat }), 400);
    }
    const site = await admin.post('/sites', HEAD_OFFICE);
    const route = `/sites/${site.id}`;
    assert.equal(site.radiusM, 150);
    assert.equal(await manager.status('PATCH', route, { radiusM: 9000 }), 403);
    assert.equal(await manager.status('DELETE', route), 403);
    assert.deepEqual(await admin.patch(route, { radiusM: 300 }), { ...site, radiusM: 300 });

    await manager.post('/attendance/check-in', await punchBody(manager));
    await admin.delete(route);
    assert.deepEqual(await manager.list('/sites'), []);
    assert.equal((await manager.list('/attendance'))[0].checkInSiteName, 'Head office');

    const actions = (await admin.list('/audit?limit=3')).map(({ action }) => action);
    assert.deepEqual(actions, ['site.removed', 'site.changed', 'site.added']);
});
