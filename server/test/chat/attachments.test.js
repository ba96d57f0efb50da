import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
    createGroup,
    openDirect,
    samplePhoto,
    say,
    summaryOf,
    wholeHistory,
} from '../support/chat.js';
import { startTestServer } from '../support/server.js';

let server, ann, bob, cyd;
before(async () => {
    server = await startTestServer();
    [ann, bob, cyd] = await (await server.company()).staff('Ann Lee', 'Bob Ray', 'Cyd Roe');
});
after(() => server.stop());

const sendFile = (person, chat, { id }, details) =>
    say(person, chat, '', { kind: 'file', attachmentId: id, ...details });
const opens = async (person, { id }) =>
    (await person.status('GET', `/files/${id}/content`)) === 200;

test('an upload is open to members through each message that holds it, until that is deleted', async () => {
    const [chat, other] = [await openDirect(ann, bob), await openDirect(bob, cyd)];
    const file = await ann.addFile('note.txt', 'for two', { purpose: 'chat' });
    const stolen = { kind: 'file', attachmentId: file.id };
    assert.equal(await bob.status('POST', `/conversations/${other.id}/messages`, stolen), 404);

    const message = await sendFile(ann, chat, file, { kind: 'image' });
    assert.deepEqual([message.kind, message.attachment.name], ['file', 'note.txt']);
    assert.deepEqual([await opens(bob, file), await opens(cyd, file)], [true, false]);

    await sendFile(bob, other, file, { forwarded: true });
    await ann.delete(`/messages/${message.id}`);
    assert.deepEqual([await opens(ann, file), await opens(cyd, file)], [false, true]);
});

test('a selfie cannot be sent', async () => {
    const chat = await openDirect(ann, bob);
    const { id } = await ann.addFile('me.png', await samplePhoto(), { purpose: 'selfie' });
    const body = { kind: 'image', attachmentId: id };
    assert.equal(await ann.status('POST', `/conversations/${chat.id}/messages`, body), 422);
});

test("a group's picture and media are for its members", async () => {
    const group = await createGroup(ann, [bob]);
    const picture = await ann.addFile('team.png', await samplePhoto(), { purpose: 'chat' });
    await ann.patch(`/conversations/${group.id}`, { pictureId: picture.id });
    assert.deepEqual([await opens(bob, picture), await opens(cyd, picture)], [true, false]);

    const image = await sendFile(bob, group, picture, { kind: 'image' });
    await say(bob, group, 'No media');
    const media = (kind) => ann.list(`/conversations/${group.id}/media?kind=${kind}`);
    assert.deepEqual([await media('image'), await media('file')], [[image], []]);
});

test('a linked document grants nothing and carries no name', async () => {
    const group = await createGroup(ann, [bob]);
    const document = await ann.addFile('Salaries.txt', 'figures');
    await sendFile(ann, group, document);
    assert.doesNotMatch(JSON.stringify(await wholeHistory(bob, group)), /Salaries/);
    assert.equal(await opens(bob, document), false);
});

test('confirmations record who confirmed which version, and a reminder names who is missing', async () => {
    const group = await createGroup(ann, [bob, cyd]);
    const policy = await ann.addFile('Policy.txt', 'one');
    const { id } = await sendFile(ann, group, policy, { asksConfirmation: true });
    const route = `/messages/${id}/confirmation`;
    assert.equal(await bob.status('POST', route), 403);
    assert.equal(await ann.status('POST', route), 403);

    await ann.post(`/files/${policy.id}/grants`, { role: 'viewer', conversationId: group.id });
    const revision = { uploadId: await ann.upload('two'), baseVersion: 1 };
    await ann.post(`/files/${policy.id}/versions`, revision);
    assert.equal(await bob.status('POST', route, { fileVersion: 3 }), 422);
    assert.deepEqual((await bob.post(route, { fileVersion: 1 })).confirmedIds, [bob.id]);
    const versions = async () => {
        const { people } = await ann.get(`/messages/${id}/receipts`);
        return Object.fromEntries(people.map(({ userId, fileVersion }) => [userId, fileVersion]));
    };
    assert.deepEqual(await versions(), { [bob.id]: 1, [cyd.id]: null });

    assert.equal(await bob.status('POST', `/messages/${id}/reminder`), 403);
    const reminder = await ann.post(`/messages/${id}/reminder`);
    assert.deepEqual([reminder.mentionIds, reminder.replyToId], [[cyd.id], id]);
    assert.equal((await summaryOf(cyd, group)).namedCount, 1);
    assert.equal(await ann.status('POST', `/messages/${id}/reminder`), 409);

    await bob.post(route);
    await bob.post(route, { fileVersion: 1 });
    assert.deepEqual(await versions(), { [bob.id]: 2, [cyd.id]: null });
    const recorded = await ann.list(`/files/${policy.id}/confirmations`);
    assert.deepEqual(recorded.map(({ version }) => version).sort(), [1, 2]);
});

test('an edit withdraws confirmations, and one made for the old wording is refused', async () => {
    const group = await createGroup(ann, [bob, cyd]);
    const { id } = await say(ann, group, 'Start at 9', { asksConfirmation: true });
    await bob.post(`/messages/${id}/confirmation`, { editedAt: null });
    const edited = await ann.patch(`/messages/${id}`, { body: 'Start at 6' });
    assert.deepEqual(edited.confirmedIds, []);
    assert.equal(await cyd.status('POST', `/messages/${id}/confirmation`, { editedAt: null }), 409);
    await cyd.post(`/messages/${id}/confirmation`, { editedAt: edited.editedAt });
});
