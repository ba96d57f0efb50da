import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { newId, now } from '../../src/infra/ids.js';
import { createGroup, openDirect, say, summaryOf } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway.js';
import { startTestServer } from '../support/server.js';

let server, gateway, company, ann, bob, cyd;
before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
    company = await server.company();
    [ann, bob, cyd] = await company.staff('Ann Lee', 'Bob Ray', 'Cyd Roe');
});
after(() => server.stop().then(gateway.stop));

const read = (person, { conversationId, seq }) =>
    person.post(`/conversations/${conversationId}/read`, { seq });
const settings = (person, { id }, changes) => person.put(`/conversations/${id}/settings`, changes);

test('a message is read once every other active member who could see it has read it', async () => {
    const leaver = await company.hire();
    const group = await createGroup(ann, [bob, leaver]);
    const message = await say(ann, group, 'Please read');
    const status = async () => (await ann.get(`/messages/${message.id}`)).status;
    await ann.post(`/conversations/${group.id}/members`, { userIds: [cyd.id] });
    await read(bob, message);

    assert.equal(await status(), 'sent');
    const { people } = await ann.get(`/messages/${message.id}/receipts`);
    assert.deepEqual(Object.fromEntries(people.map((one) => [one.userId, one.read])), {
        [bob.id]: true,
        [leaver.id]: false,
    });
    await company.admin.patch(`/users/${leaver.id}`, { active: false });
    assert.equal(await status(), 'read');
});

test('a read position never moves back, nor past what exists', async () => {
    const group = await createGroup(ann, [bob]);
    const first = await say(ann, group, 'one');
    await read(bob, { ...first, seq: 9_000_000_000 });
    await read(bob, { ...first, seq: 0 });
    await say(ann, group, 'two');
    const { readSeq, unreadCount } = await summaryOf(bob, group);
    assert.deepEqual([readSeq, unreadCount], [first.seq, 1]);
});

test('in a group of 1,000 everyone gets a message, and only its sender hears who reads it', async () => {
    const { companyId } = ann.user;
    const crowd = Array.from({ length: 997 }, (_, index) => ({
        id: newId(),
        companyId,
        username: `crowd${index}`,
        fullName: `Crowd ${index}`,
        role: 'employee',
        passwordHash: '',
        mustChangePassword: false,
        createdAt: now(),
    }));
    await server.context.db.insertInto('users').values(crowd).execute();
    const group = await createGroup(ann, [bob, cyd, ...crowd]);
    const [sender, bystander] = await Promise.all([ann.connect(), cyd.connect()]);

    const message = await say(ann, group, 'Hello @Crowd 996');
    await read(bob, message);
    await say(ann, group, 'That is all');
    await eventually(() => bystander.heard('message:new').length === 2);
    await eventually(() => sender.heard('message:read').length === 1);
    assert.deepEqual(bystander.heard('message:read'), []);
    assert.deepEqual(message.mentionIds, [crowd[996].id]);
    assert.equal((await ann.get(`/messages/${message.id}/receipts`)).people.length, 999);
});

test('an archived chat comes back with a new message unless it is muted', async () => {
    const group = await createGroup(ann, [bob]);
    assert.equal((await settings(bob, group, { archived: true })).archived, true);
    await say(ann, group, 'News');
    assert.equal((await settings(bob, group, { muted: true })).archived, false);
    await settings(bob, group, { archived: true });
    await say(ann, group, 'More news');
    assert.equal((await settings(bob, group, { muted: false })).archived, true);
    assert.equal((await summaryOf(ann, group)).archived, false);
});

test('a muted group pushes only a mention by name, and nobody is pushed their own message', async () => {
    const [dan, eve] = await company.staff('Dan Poe', 'Eve Fox');
    const [toDan, toEve] = [await gateway.device(dan), await gateway.device(eve)];
    const [quiet, named] = [await createGroup(eve, [dan]), await createGroup(eve, [dan])];
    for (const group of [quiet, named]) await settings(dan, group, { muted: true });

    await say(eve, quiet, '@all hello');
    await say(eve, named, '@Dan Poe hello');
    await eventually(() => toDan().length > 0);
    assert.deepEqual([toDan().map(({ itemId }) => itemId), toEve()], [[named.id], []]);
});

test('typing reaches the other members, and presence those who watch', async () => {
    const [dan, eve] = await company.staff('Dan Poe', 'Eve Fox');
    const chat = await openDirect(dan, eve);
    const outsider = await (await server.company()).admin.connect();
    const watcher = await dan.connect();
    assert.deepEqual(await watcher.ask('presence:watch', { userIds: [eve.id] }), { onlineIds: [] });

    const [phone, laptop] = [await eve.connect(), await eve.connect()];
    assert.deepEqual(await outsider.ask('presence:watch', { userIds: [eve.id] }), {
        onlineIds: [],
    });
    phone.socket.disconnect();
    await laptop.ask('conversation:typing', { conversationId: chat.id });
    await eventually(() => watcher.heard('conversation:typing').length === 1);
    assert.ok(watcher.heard('presence:changed').every(({ online }) => online));

    laptop.socket.disconnect();
    await eventually(() => watcher.heard('presence:changed').at(-1).online === false);
    assert.deepEqual(outsider.heard('presence:changed'), []);
});
