import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../../domain/errors.js';
import { createGroup, openDirect } from '../../../../server/test/support/chat.js';
import { eventually } from '../../../../server/test/support/eventually.js';
import { chatOf, stateOf } from '../chat.js';
import { USER_ACTIONS } from './actions.js';
import { compareWithFreshSignIn } from './compare.js';
import { createLedger } from './ledger.js';
import { createRandom } from './random.js';
import { startUser } from './user.js';

// Comparing often matters: a later snapshot would cover up what had gone wrong before it.
const MAX_ROUND = 1000;
const MAX_QUEUED_WHILE_ONLINE = 12;

const MISHAPS = {
    goOffline: [6, ({ user }) => user.phone.setOnline(false)],
    goOnline: [30, ({ user: { phone } }) => phone.proxy.offline && phone.setOnline(true)],
    loseOrRegainSockets: [
        8,
        ({ user: { phone }, random }) => {
            phone.proxy.socketsBlocked = random.chance(0.25);
            phone.proxy.cutLinks();
        },
    ],
    restartApp: [6, ({ user, random }) => user.restart({ isKill: random.chance(0.5) })],
    restartServer: [2, ({ server }) => server.restart()],
};

const WEIGHTED = Object.entries({ ...USER_ACTIONS, ...MISHAPS }).flatMap(([name, [weight, act]]) =>
    Array(weight).fill({ name, act }),
);

const queuedItems = ({ workspace }) =>
    [workspace.outbox, workspace.transfers].flatMap((queue) => queue.getState().items);

/** As a return to the foreground does, so that the run does not sit out each backoff. */
const hurry = (phone) => phone.platform.setInFront(true);

async function emptyQueues({ phone }) {
    await eventually(async () => {
        const items = queuedItems(phone);
        for (const { id, failure } of items) if (failure) await phone.workspace.outbox.discard(id);
        if (items.length) hurry(phone);
        return !items.length;
    }, 120_000);
}

async function populate(server) {
    const people = await (await server.company()).staff('Ann Lee', 'Bob Ray', 'Cyd Roe', 'Dan Poe');
    const [ann, bob, cyd, dan] = people;
    const team = await createGroup(ann, [bob, cyd, dan]);
    await createGroup(bob, [ann, cyd], { historyVisible: true });
    await Promise.all([openDirect(ann, bob), openDirect(cyd, dan)]);
    for (const person of people) {
        person.document = await person.addFile('Plan.bin', person.id);
        const grant = { role: 'viewer', conversationId: team.id };
        await person.post(`/files/${person.document.id}/grants`, grant);
    }
    return people;
}

/**
 * Five phones, two of them one person's, take random actions over bad links. The seed fixes the
 * stream of choices; the timing is real. Returns how often each thing happened.
 */
export async function simulate(server, { seed, actionCount, problems }) {
    const counts = {};
    const tally = (name) => (counts[name] = (counts[name] ?? 0) + 1);
    const random = createRandom(seed);
    const ledger = createLedger(tally);
    const people = await populate(server);
    const world = { server, tally, problems, linkRandom: createRandom(~seed) };
    const users = [];
    for (const person of [...people, people[0]]) {
        const user = await startUser({ ...world, onRefused: ledger.refused }, person, users.length);
        users.push(Object.assign(user, { hasTwoDevices: person === people[0] }));
    }

    const running = new Set();
    function background(work) {
        const done = work
            .catch((error) => error instanceof Refusal || problems.push(error))
            .then(() => running.delete(done));
        running.add(done);
    }

    async function takeAction() {
        const user = random.pick(users);
        const { phone } = user;
        const { list, conversations } = stateOf(phone);
        if (!list.length) {
            // Killed before its first list reached the cache, so there is nothing to act on yet.
            phone.setOnline(true);
            return sleep(25, false);
        }
        if (!conversations[user.shownId]) user.show(random.pick(list).id);
        const conversation = conversations[user.shownId];
        const { messages } = stateOf(phone).timelines[user.shownId];
        const { name, act } = random.pick(WEIGHTED);
        const moment = { server, random, ledger, people, background, user, conversation, messages };
        if ((await act({ ...moment, chat: chatOf(phone) })) === false) return false;
        tally(name);

        const waiting = queuedItems(phone).filter(({ failure }) => !failure).length;
        const isBehind = !phone.proxy.offline && waiting > MAX_QUEUED_WHILE_ONLINE;
        if (isBehind || random.chance(0.1)) hurry(phone);
        await sleep(isBehind ? 25 : 1);
        return true;
    }

    async function calmAndCompare(isLast) {
        for (const user of users) {
            user.setFaulty(false);
            user.phone.proxy.socketsBlocked = false;
            user.phone.setOnline(true);
        }
        await Promise.all([...running, ...users.map(emptyQueues)]);
        // Longer than any delay that a link still holds.
        await sleep(100);
        for (const { phone } of users) await eventually(() => phone.workspace.sync.pull());
        ledger.check(await server.context.db.selectFrom('messages').selectAll().execute());
        for (const user of users) await compareWithFreshSignIn(server, user, isLast);
        tally('comparisons');
    }

    try {
        for (let left = actionCount; left > 0;) {
            const round = Math.min(left, 100 + random.below(Math.min(MAX_ROUND, actionCount / 3)));
            users.forEach((user) => user.setFaulty(true));
            for (let taken = 0; taken < round && !problems.length;) taken += await takeAction();
            if (problems.length) throw problems[0];
            left -= round;
            await calmAndCompare(left === 0);
        }
        if (problems.length) throw problems[0];
        return counts;
    } finally {
        await Promise.all(users.map(({ phone }) => phone.stop()));
    }
}
