import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
    createGroup,
    numbered,
    say,
    samplePhoto,
    sayMany,
    textsOf,
    wholeHistory,
} from '../../../../server/test/support/chat.js';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startGateway } from '../../../../server/test/support/gateway.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import {
    chatOf,
    connected,
    rowOf,
    scrollToTop,
    settled,
    shownTexts,
    startScene,
    stateOf,
    timelineOf,
} from '../../support/chat.js';
import { startPhone } from '../../support/phone.js';

let server, gateway;
before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
});
after(() => server.stop().then(gateway.stop));

/** A push for a later message shows that all earlier ones have been handled. */
async function pushedItems(sender, person, pushes) {
    const marker = await createGroup(sender, [person]);
    await say(sender, marker, 'marker');
    await eventually(() => pushes().some(({ itemId }) => itemId === marker.id));
    return pushes()
        .map(({ itemId }) => itemId)
        .filter((id) => id !== marker.id);
}

test('C1: a send whose acknowledgement is lost, by socket and by REST, is one message and one push', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const pushes = await gateway.device(bob);
    const attempts = [];
    phone.proxy.fault = ({ kind, event, text, url }) => {
        if (event === 'message:send') attempts.push('socket');
        if (kind === 'down' && text.includes('"status":"sent"')) {
            if (event === 'ack') phone.proxy.cutLinks();
            return { drop: true };
        }
        if (!url?.endsWith('/messages')) return undefined;
        attempts.push('rest');
        return { dropReply: attempts.filter((way) => way === 'socket').length < 2 };
    };
    await chatOf(phone).send(group.id, { body: 'Only once' });
    await settled(phone);

    assert.deepEqual([attempts[0], attempts.at(-1)], ['socket', 'rest']);
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), ['Only once']);
    assert.deepEqual(shownTexts(phone, group), ['Only once']);
    assert.deepEqual(await pushedItems(ann, bob, pushes), [group.id]);
});

const ORDERS = ['hea', 'hae', 'eha', 'eah', 'ahe', 'aeh'];
const ARRIVALS = { h: 'history', e: 'event', a: 'acknowledgement' };

for (const order of ORDERS.map((letters) => [...letters].map((letter) => ARRIVALS[letter]))) {
    test(`C2: one's own message is one bubble when it returns by ${order.join(', ')}`, async (t) => {
        const { group, phone } = await startScene(t, server);
        const { sync, realtime, outbox } = phone.workspace;
        const keysShown = new Set();
        chatOf(phone).subscribe(() => {
            const bubbles = timelineOf(phone, group).filter(({ kind }) => kind === 'text');
            keysShown.add(bubbles.map(({ key }) => key).join());
        });
        const frames = {};
        phone.proxy.fault = ({ kind, event, text }) => {
            if (kind !== 'down' || !text.includes('"status":"sent"')) return undefined;
            frames[event === 'ack' ? 'acknowledgement' : 'event'] = text;
            return { drop: true };
        };
        const { id: key } = await chatOf(phone).send(group.id, { body: 'Mine' });
        await eventually(() => Boolean(frames.event && frames.acknowledgement));

        const heard = new Promise((resolve) => realtime.on('message:new', resolve));
        const deliver = {
            history: () => sync.pull(),
            event: () => (phone.proxy.sendDown(frames.event), heard),
            acknowledgement() {
                phone.proxy.sendDown(frames.acknowledgement);
                return eventually(() => !outbox.getState().items.length);
            },
        };
        for (const arrival of order) {
            await deliver[arrival]();
            assert.equal(timelineOf(phone, group).at(-1).status, 'sent');
        }
        assert.deepEqual([...keysShown], [key]);
    });
}

test('C3: an answer from a phone whose clock is 10 minutes slow is last, and unread', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    const slow = await startPhone(t, server, bob, { clockSkewMs: -600_000 });
    chatOf(slow).open(group.id);
    await chatOf(phone).send(group.id, { body: 'Question' });
    await eventually(() => shownTexts(slow, group).length === 1);
    await chatOf(slow).send(group.id, { body: 'Answer' });
    assert.deepEqual(shownTexts(slow, group), ['Question', 'Answer']);

    await settled(slow).then(() => settled(phone));
    for (const device of [phone, slow]) {
        assert.deepEqual(shownTexts(device, group), ['Question', 'Answer']);
    }
    const [question, answer] = timelineOf(phone, group).slice(-2);
    assert.ok(answer.sentAt >= question.sentAt);
    assert.equal(rowOf(phone, group).unreadCount, 1);
});

test('C4: a delayed long message is not overtaken by two short ones', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    phone.proxy.socketsBlocked = true;
    phone.proxy.cutLinks();
    phone.proxy.fault = ({ body }) => (body?.length > 4000 ? { delayMs: 400 } : undefined);
    const typed = ['x'.repeat(4000), 'two', 'three'];
    await Promise.all(typed.map((body) => chatOf(phone).send(group.id, { body })));
    await settled(phone);
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), typed);
    assert.deepEqual(shownTexts(phone, group), typed);
});

test('C5: a text and a photo queued offline both go after a restart, with no chat opened', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const other = await createGroup(ann, [bob]);
    await settled(phone);
    phone.setOnline(false);
    await chatOf(phone).send(group.id, { body: 'From the tunnel' });
    const photo = phone.platform.pick('site.png', await samplePhoto());
    await chatOf(phone).sendFiles(other.id, [photo], { body: 'The site' });

    await phone.restart();
    assert.deepEqual(
        [group, other].map((one) => rowOf(phone, one).unsent.message.status),
        ['queued', 'queued'],
    );
    phone.setOnline(true);
    await settled(phone);
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), ['From the tunnel']);
    const [, ...sent] = await wholeHistory(bob, other);
    assert.deepEqual(
        sent.map(({ kind, body, attachment }) => [kind, body, attachment.name]),
        [['image', 'The site', 'site.png']],
    );
    assert.equal(rowOf(phone, other).unsent, null);
});

for (const missed of [150, 300]) {
    test(`C6: ${missed} missed messages and a live one are all there once, also after a restart`, async (t) => {
        const { bob, group, phone } = await startScene(t, server);
        await say(bob, group, 'before');
        await settled(phone);
        phone.setOnline(false);
        await sayMany(bob, group, numbered(missed));
        // The live message comes before the phone has caught up.
        phone.proxy.fault = ({ url }) => (url === '/sync' ? { drop: true } : undefined);
        phone.setOnline(true);
        await connected(phone);
        const heard = new Promise((resolve) => phone.workspace.realtime.on('message:new', resolve));
        await Promise.all([say(bob, group, 'live'), heard]);
        assert.deepEqual(shownTexts(phone, group), ['before']);

        phone.proxy.fault = null;
        await eventually(() => shownTexts(phone, group).at(-1) === 'live');
        const all = ['before', ...numbered(missed), 'live'];
        await scrollToTop(phone, group);
        assert.deepEqual(shownTexts(phone, group), all);
        assert.equal(rowOf(phone, group).unreadCount, all.length);

        await phone.restart();
        chatOf(phone).open(group.id);
        await scrollToTop(phone, group);
        assert.deepEqual(shownTexts(phone, group), all);
    });
}

test('C7: history shows and goes on when the newest message was sent and deleted meanwhile', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    await say(bob, group, 'earlier');
    await phone.restart(async () => bob.delete(`/messages/${(await say(bob, group, 'oops')).id}`));
    chatOf(phone).open(group.id);
    await settled(phone);
    assert.deepEqual([shownTexts(phone, group), rowOf(phone, group).unreadCount], [['earlier'], 1]);
    await say(bob, group, 'later');
    await eventually(() => assert.deepEqual(shownTexts(phone, group), ['earlier', 'later']));
});

test('C8: wording deleted or edited while offline is gone from chat, preview, quotes, search and disk', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const deleted = await say(bob, group, 'obsolete figure');
    await sayMany(bob, group, numbered(220));
    await bob.put(`/messages/${deleted.id}/pin`, { pinned: true });
    const edited = await say(bob, group, 'obsolete date');
    await say(bob, group, 'See this', { replyToId: deleted.id });
    await say(bob, group, 'And this', { replyToId: edited.id });
    const found = () => chatOf(phone).searchCache((text) => text.includes('obsolete'));
    await phone.restart();
    await settled(phone);
    assert.equal(found().length, 1);
    assert.match(JSON.stringify(stateOf(phone)), /obsolete figure/);

    phone.setOnline(false);
    await bob.delete(`/messages/${deleted.id}`);
    await bob.patch(`/messages/${edited.id}`, { body: 'new date' });
    phone.setOnline(true);
    chatOf(phone).open(group.id);
    await settled(phone);
    await phone.workspace.cache.flush();

    assert.equal(rowOf(phone, group).lastMessage.quote.body, 'new date');
    assert.deepEqual(found(), []);
    assert.doesNotMatch(JSON.stringify(stateOf(phone)) + phone.platform.dump(), /obsolete/);
    await eventually(async () => (await ann.list('/search?type=message&q=new+date')).length === 1);
    assert.deepEqual(await ann.list('/search?type=message&q=obsolete'), []);
});

test('C9: an expired token is refreshed once, and a lost refresh reply loses no queued message', async (t) => {
    const { bob, group, phone } = await startScene(t, server);
    const { db } = server.context;
    const ownSessions = db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', phone.workspace.userId);
    const expire = () => db.deleteFrom('tokens').where('sessionId', 'in', ownSessions).execute();
    const refreshes = () => phone.proxy.requests.filter((line) => line.endsWith('/auth/refresh'));

    await expire();
    phone.workspace.realtime.disconnect();
    const requests = numbered(5).map(() => phone.workspace.http.get('/conversations'));
    await Promise.all([...requests, phone.workspace.realtime.connect()]);
    await connected(phone);
    assert.equal(refreshes().length, 1);

    phone.setOnline(false);
    await chatOf(phone).send(group.id, { body: 'Kept' });
    await expire();
    phone.proxy.fault = ({ url }) => ({
        dropReply: url === '/auth/refresh' && refreshes().length < 2,
    });
    phone.setOnline(true);
    await settled(phone);
    assert.equal(refreshes().length, 3);
    assert.deepEqual(textsOf(await wholeHistory(bob, group)), ['Kept']);
});

for (const isOnline of [true, false]) {
    test(`C10: nothing of a person who signs out ${isOnline ? 'online' : 'offline'} reaches the next one`, async (t) => {
        const { company, ann, bob, group, phone } = await startScene(t, server);
        const pushToken = `token-of-${ann.id}`;
        await phone.workspace.http.post('/devices', { pushToken, platform: 'android' });
        const file = await bob.addFile('private.txt', 'private bytes', { purpose: 'chat' });
        await say(bob, group, 'private caption', { kind: 'file', attachmentId: file.id });
        await phone.workspace.downloads.keep(file);
        await settled(phone);

        phone.setOnline(isOnline);
        const chat = chatOf(phone);
        chat.saveDraft(group.id, { text: 'private draft' });
        if (!isOnline) await chat.send(group.id, { body: 'private and unsent' });
        await phone.client.signOut();
        chat.saveDraft(group.id, { text: 'private, as the composer closes' });
        phone.setOnline(true);
        const next = await company.hire();
        await phone.client.signIn(next.credentials);
        await settled(phone);

        assert.deepEqual([stateOf(phone).list, stateOf(phone).drafts], [[], {}]);
        assert.doesNotMatch(phone.platform.dump(), /private/);
        assert.deepEqual(phone.platform.localFiles.dump(), {});
        assert.deepEqual(textsOf(await wholeHistory(bob, group)), []);
        await eventually(async () => (await ann.list('/auth/sessions')).length === 1);
        await pushedItems(bob, ann, await gateway.device(ann));
        assert.ok(
            !gateway.received.some(
                (push) => push.pushToken === pushToken && push.itemId !== group.id,
            ),
        );
    });
}

test('C12: three messages in a muted group and one elsewhere give one push and a badge of 1', async (t) => {
    const { ann, bob, group, phone } = await startScene(t, server);
    const elsewhere = await createGroup(ann, [bob]);
    const pushes = await gateway.device(ann);
    await chatOf(phone).changeSettings(group.id, { muted: true });
    await settled(phone);
    await sayMany(bob, group, numbered(3));
    await say(bob, elsewhere, 'Hello');
    await settled(phone);

    assert.deepEqual([stateOf(phone).badge, rowOf(phone, group).unreadCount], [1, 3]);
    assert.deepEqual(await pushedItems(bob, ann, pushes), [elsewhere.id]);
});
