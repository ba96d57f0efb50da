import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway.js';
import { startTestServer } from '../support/server.js';
import { addPhoto, hireChain, snapshotOf } from '../support/work.js';

const EXPENSE = { type: 'expense', reason: 'Taxi', amount: '12,5' };
const OVERTIME = { type: 'overtime', reason: 'Stocktaking' };
let gateway, server, admin, director, manager, ana, ben, rival;

before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
    const company = await server.company();
    admin = company.admin;
    ({ director, manager, ana, ben, rival } = await hireChain(company));
    await admin.patch('/company', { approvalLevels: { overtime: 3 } });
});
after(() => server.stop().then(gateway.stop));

const approversOf = ({ steps }) => steps.map(({ approverId }) => approverId);
const decide = (person, { id }, decision) =>
    person.request('POST', `/requests/${id}/decision`, { decision });

test('steps follow the chain that there is, run in order, and each turn is pushed', async () => {
    const [toAna, toManager, toDirector] = await Promise.all(
        [ana, manager, director].map((person) => gateway.device(person)),
    );
    const request = await ana.post('/requests', OVERTIME);
    assert.deepEqual(approversOf(request), [manager.id, director.id]);
    await eventually(() => toManager('approval_needed').length === 1);
    assert.deepEqual(toDirector(), []);

    assert.equal((await decide(ana, request, 'approved')).status, 403);
    assert.equal((await decide(director, request, 'approved')).status, 403);
    assert.equal((await decide(manager, request, 'approved')).json.status, 'pending');
    assert.equal((await decide(manager, request, 'approved')).status, 409);
    await eventually(() => toDirector('approval_needed').length === 1);
    assert.deepEqual(toAna(), []);

    assert.equal((await decide(director, request, 'approved')).json.status, 'approved');
    await eventually(() => toAna('request_decided')[0]?.itemId === request.id);
});

test('with no manager an admin decides, and with no other admin nothing is saved', async () => {
    assert.deepEqual(approversOf(await rival.post('/requests', OVERTIME)), [admin.id]);

    const { status, json } = await admin.request('POST', '/requests', OVERTIME);
    assert.equal(status, 422);
    assert.match(json.error.message, /Nobody can approve/);
    assert.deepEqual(await admin.list(`/requests?requesterId=${admin.id}`), []);
});

test('of a racing approve, reject and withdraw, one wins', async () => {
    const request = await ana.post('/requests', EXPENSE);
    assert.equal(request.amount, '12.50');
    assert.equal(await manager.status('POST', `/requests/${request.id}/withdraw`), 403);

    const replies = await Promise.all([
        decide(manager, request, 'approved'),
        decide(manager, request, 'rejected'),
        ana.request('POST', `/requests/${request.id}/withdraw`),
    ]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
    const winner = replies.find(({ status }) => status === 200).json;
    assert.deepEqual(await ana.get(`/requests/${request.id}`), winner);
});

test('a request, its files and comments reach its requester and approvers, and nobody else', async () => {
    const fileId = await addPhoto(ana, 'request');
    const { id } = await ana.post('/requests', { ...EXPENSE, attachmentIds: [fileId] });
    await manager.post('/comments', { parentType: 'request', parentId: id, body: 'Which trip?' });
    const routes = [
        `/requests/${id}`,
        `/files/${fileId}/content`,
        `/comments?parentType=request&parentId=${id}`,
    ];
    const statuses = (person) => Promise.all(routes.map((route) => person.status('GET', route)));

    for (const person of [ana, manager]) assert.deepEqual(await statuses(person), [200, 200, 200]);
    for (const person of [director, ben, rival, admin]) {
        assert.deepEqual(await statuses(person), [404, 404, 404]);
        assert.equal((await decide(person, { id }, 'approved')).status, 404);
        const seen = [await person.list('/requests'), await snapshotOf(person, 'request')];
        assert.ok(!JSON.stringify(seen).includes(id));
    }
    assert.equal(
        await ben.status('POST', '/requests', { ...EXPENSE, attachmentIds: [fileId] }),
        404,
    );
});

test('a draft is private, keeps its files when it is submitted, and is then fixed', async () => {
    const attachmentIds = [await addPhoto(ana, 'request')];
    const draft = await ana.post('/requests', { type: 'expense', draft: true, attachmentIds });
    const route = `/requests/${draft.id}`;
    assert.equal(await manager.status('GET', route), 404);
    assert.equal(await ana.status('PUT', route, { type: 'expense', reason: 'Taxi' }), 400);

    await ana.put(route, { ...EXPENSE, attachmentIds });
    const submitted = await manager.get(route);
    assert.deepEqual([submitted.status, submitted.attachmentIds], ['pending', attachmentIds]);
    assert.equal(await ana.status('PUT', route, EXPENSE), 409);
    assert.equal(await ana.status('DELETE', route), 409);

    const unwanted = await ana.post('/requests', { type: 'leave', draft: true });
    await ana.delete(`/requests/${unwanted.id}`);
    assert.equal(await ana.status('GET', `/requests/${unwanted.id}`), 404);
});

test("a disabled approver's step moves up the chain, then to an admin", async () => {
    const company = await server.company();
    const chain = await hireChain(company);
    await company.admin.patch('/company', { approvalLevels: { overtime: 2 } });
    const disable = ({ id }) => company.admin.patch(`/users/${id}`, { active: false });
    const submit = () => chain.ana.post('/requests', OVERTIME);
    const reread = ({ id }) => chain.ana.get(`/requests/${id}`);

    const [untouched, halfway] = [await submit(), await submit()];
    await decide(chain.manager, halfway, 'approved');
    await disable(chain.manager);
    assert.deepEqual(approversOf(await reread(untouched)), [chain.director.id]);
    assert.deepEqual(approversOf(await submit()), [chain.director.id]);

    await disable(chain.director);
    assert.deepEqual(approversOf(await reread(untouched)), [company.admin.id]);
    assert.deepEqual(approversOf(await reread(halfway)), [chain.manager.id, company.admin.id]);
    assert.equal((await decide(company.admin, halfway, 'approved')).json.status, 'approved');
});

test('a manager who is made an employee loses pending steps, and is given no new ones', async () => {
    const company = await server.company();
    const chain = await hireChain(company);
    const earlier = await chain.ana.post('/requests', EXPENSE);

    await company.admin.patch(`/users/${chain.manager.id}`, { role: 'employee' });
    for (const { id } of [earlier, await chain.ana.post('/requests', EXPENSE)]) {
        assert.deepEqual(approversOf(await chain.ana.get(`/requests/${id}`)), [chain.director.id]);
        assert.equal((await decide(chain.manager, { id }, 'approved')).status, 404);
    }
});

test("replacing a disabled approver keeps a later approver's step", async () => {
    const company = await server.company();
    const chain = await hireChain(company);
    await company.admin.patch('/company', { approvalLevels: { overtime: 2 } });
    const { id } = await chain.ana.post('/requests', OVERTIME);

    await company.admin.patch(`/users/${chain.manager.id}`, { managerId: null });
    await company.admin.patch(`/users/${chain.manager.id}`, { active: false });
    const request = await chain.director.get(`/requests/${id}`);
    assert.deepEqual(approversOf(request), [company.admin.id, chain.director.id]);
});
