import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';
import { createModel } from './accessModel.js';
import { makeFolder, makeGroup, routeOf } from './support.js';

const SEED = Number(process.env.SEED ?? 2027);
const RUNS = Number(process.env.RUNS ?? 4);
const STEPS = 60;
const CHECK_EVERY = 15;

let server, picture;
before(async () => {
    server = await startTestServer();
    const create = { width: 8, height: 8, channels: 3, background: 'teal' };
    picture = await sharp({ create }).png().toBuffer();
});
after(() => server.stop());

const pick = (choices, number) => choices[number % choices.length];
const idsOf = (items) => items.map(({ id }) => id).sort();

async function startWorld() {
    const { admin, staff } = await server.company();
    const people = [admin, ...(await staff('B', 'C', 'D'))];
    const model = createModel();
    const add = ({ id, kind }, more) => model.add({ id, kind, ...more });

    const conversation = await makeGroup(people[1], 'Team', [people[2]]);
    const group = { id: conversation.id, admin: people[1], members: [people[1], people[2]] };
    const tops = [[people[1], add({ id: conversation.folderId, kind: 'folder' }, { group })]];
    for (const [index, owner] of people.slice(0, 3).entries()) {
        tops.push([owner, add(await makeFolder(owner, `Top ${index}`), { owner })]);
    }
    for (const [index, [person, top]] of tops.entries()) {
        const inner = add(await makeFolder(person, `Inner ${index}`, top), { parent: top });
        for (const parent of [top, inner]) {
            const name = `ledger ${model.items.length}.png`;
            const file = await person.addFile(name, picture, { folderId: parent.id });
            add(file, { parent });
            await eventually(async () => (await person.get(routeOf(file))).processing === 'done');
        }
    }
    return { people, model, group };
}

/** Sends a request, asserts that it succeeds exactly if the model allows it, and gives its answer. */
async function attempt(isAllowed, person, ...request) {
    const { status, json } = await person.request(...request);
    assert.ok(status < 500);
    assert.equal(status < 300, isAllowed, `${request[0]} ${request[1]}: ${json.error?.message}`);
    return isAllowed && json;
}

const ACTIONS = {
    async grant({ model, people, group }, person, item, [first, second]) {
        const to = pick([...people.filter((other) => other !== person), group, 'everyone'], first);
        const role = pick(['viewer', 'editor'], second);
        if (to === item.group) return;
        const body = {
            role,
            [to === group ? 'conversationId' : 'userId']: to.id,
            everyone: !to.id,
        };
        const isAllowed =
            model.may(person, item, 'owner') && (to !== group || group.members.includes(person));
        const grant = await attempt(isAllowed, person, 'POST', `${routeOf(item)}/grants`, body);
        if (!grant) return;
        item.grants = [...item.grants.filter((old) => old.to !== to), { id: grant.id, to, role }];
    },
    async revoke({ model }, person, item, [first]) {
        const grant = pick(item.grants, first);
        if (!grant) return;
        const route = `${routeOf(item)}/grants/${grant.id}`;
        if (await attempt(model.may(person, item, 'owner'), person, 'DELETE', route)) {
            item.grants = item.grants.filter((other) => other !== grant);
        }
    },
    async move({ model, people }, person, item, [first, second]) {
        const choices = second % 4 ? model.visibleTo(person) : model.items;
        const target = pick([undefined, ...choices.filter(({ kind }) => kind === 'folder')], first);
        const isAllowed = model.mayMove(person, item, target);
        const to = target ? `?to=${target.id}` : '';
        const told = await attempt(isAllowed, person, 'GET', `${routeOf(item)}/move-preview${to}`);
        const body = { [item.kind === 'file' ? 'folderId' : 'parentId']: target?.id ?? null };
        if (!(await attempt(isAllowed, person, 'PATCH', routeOf(item), body))) return;

        const readers = () => people.filter((other) => model.may(other, item, 'viewer'));
        const before = readers();
        Object.assign(item, { parent: target, owner: target ? undefined : person });
        const losers = before.filter((other) => !readers().includes(other));
        const gainers = readers().filter((other) => !before.includes(other));
        const toldOf = (side) => told[side].map(({ userId }) => userId).sort();
        if (told.everyone !== 'loses') assert.deepEqual(toldOf('losses'), idsOf(losers));
        if (told.everyone !== 'gains')
            assert.ok(gainers.every(({ id }) => toldOf('gains').includes(id)));
    },
    async trash({ model }, person, item) {
        const wasShown = model.may(person, item, 'viewer');
        const isDone = await attempt(model.mayTrash(person, item), person, 'DELETE', routeOf(item));
        if (isDone && wasShown) item.trashed = true;
    },
    async restore({ model }, person, item) {
        if (
            await attempt(
                model.mayRestore(person, item),
                person,
                'POST',
                `${routeOf(item)}/restore`,
            )
        ) {
            for (const each of model.lineOf(item)) each.trashed = false;
        }
    },
    async joinOrLeave({ group, people }, _person, _item, [first]) {
        const person = pick(people, first);
        const route = `/conversations/${group.id}/members`;
        if (!group.members.includes(person)) {
            await group.admin.post(route, { userIds: [person.id] });
            group.members.push(person);
        } else if (group.members.length > 1) {
            await person.delete(`${route}/${person.id}`);
            group.members = group.members.filter((member) => member !== person);
            [group.admin] = group.members;
        }
    },
};

// Left to pure chance, nearly every step would be refused and nothing would ever be restored.
const LIKELY_ITEMS = {
    revoke: ({ items }) => items.filter(({ grants }) => grants.length),
    restore: ({ items, lineOf }) => items.filter((item) => lineOf(item).some((at) => at.trashed)),
};

function perform(world, { action, numbers: [which, who, ...rest] }) {
    const { model, people } = world;
    const item = pick(LIKELY_ITEMS[action]?.(model) ?? model.items, which) ?? model.items[0];
    const withRole = (...roles) => people.filter((one) => roles.includes(model.roleOf(one, item)));
    const likely = [...withRole('owner'), ...withRole('owner', 'editor')];
    return ACTIONS[action](world, pick([...likely, ...likely, ...people], who), item, rest);
}

async function browse(person, query) {
    const items = await person.list(`/documents?${query}`);
    const folders = items.filter(({ kind }) => kind === 'folder');
    const below = await Promise.all(folders.map(({ id }) => browse(person, `folderId=${id}`)));
    return [...items, ...below.flat()];
}

async function assertAgrees({ model }, person) {
    const visible = model.visibleTo(person);
    const places = ['mine', 'shared', 'groups', 'company'];
    const listed = (await Promise.all(places.map((at) => browse(person, `place=${at}`)))).flat();
    assert.deepEqual(
        listed.map(({ id, role }) => `${id} ${role}`).sort(),
        visible.map((item) => `${item.id} ${model.roleOf(person, item)}`).sort(),
    );
    const trash = await person.list('/documents?place=trash');
    assert.deepEqual(idsOf(trash), idsOf(model.trashOf(person)));

    const isFile = ({ kind }) => kind === 'file';
    const hits = await person.list('/search?type=file&q=ledger');
    assert.deepEqual(idsOf(hits), idsOf(visible.filter(isFile)));
    for (const item of model.items) {
        for (const end of isFile(item) ? ['', '/content', '/thumbnail'] : ['']) {
            const status = await person.status('GET', routeOf(item) + end);
            assert.equal(status, visible.includes(item) ? 200 : 404, routeOf(item) + end);
        }
    }
}

test('what each person can list, open, search and preview is what the rules say', async () => {
    const step = fc.record({
        action: fc.constantFrom('grant', 'grant', 'move', ...Object.keys(ACTIONS)),
        numbers: fc.array(fc.nat(9999), { minLength: 4, maxLength: 4 }),
    });
    const steps = fc.noBias(fc.array(step, { minLength: STEPS, maxLength: STEPS }));
    const agrees = fc.asyncProperty(steps, async (script) => {
        const world = await startWorld();
        for (const [index, next] of script.entries()) {
            await perform(world, next);
            if ((index + 1) % CHECK_EVERY) continue;
            await Promise.all(world.people.map((person) => assertAgrees(world, person)));
        }
    });
    await fc.assert(agrees, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});
