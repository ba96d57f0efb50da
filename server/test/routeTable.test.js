import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { importFolder } from '../src/infra/modules.js';
import { startTestServer } from './support/server.js';

// Each file in routeSamples fills one company with records whose text holds SECRET, and returns a
// valid `{params, query, body, headers}` that names those records for each of its routes.
const SECRET = 'zxconfidential';
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const PUBLIC_ROUTES = [
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /health',
    'GET /openapi.json',
    'GET /ready',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
];

let server, routes, outsider, insiders;
const samples = {};

before(async () => {
    server = await startTestServer();
    const { admin, hire } = await server.company({ name: SECRET });
    const manager = await hire({ fullName: SECRET, role: 'manager' });
    const member = await hire({ fullName: SECRET, managerId: manager.id });
    insiders = [admin.id, manager.id, member.id, admin.user.companyId];
    outsider = (await server.company()).admin;
    for (const [, file] of await importFolder(new URL('./routeSamples/', import.meta.url))) {
        Object.assign(samples, await file.default({ server, admin, manager, member, SECRET }));
    }

    const table = server.app.routeTable.flatMap((route) =>
        [route.method]
            .flat()
            .map((method) => ({ ...route, method, name: `${method} ${route.url}` })),
    );
    const isAddedForGet = ({ method, url }) =>
        method === 'HEAD' && table.some(({ name }) => name === `GET ${url}`);
    routes = table.filter((route) => !isAddedForGet(route));
});
after(() => server.stop());

const guardedRoutes = () => routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name));

async function requestFor({ name, method, url }) {
    const { params = {}, query, body, headers } = samples[name] ?? {};
    const path = url.replace(/:(\w+)/g, (_, param) => {
        assert.ok(param in params, `${name} needs a sample in routeSamples`);
        return params[param];
    });
    const route = query ? `${path}?${new URLSearchParams(query)}` : path;
    if (name !== 'POST /sync') return [method, route, body, headers];
    const sources = server.context.hooks.list('sync:sources').map((source) => [source.name, null]);
    return [method, route, { cursors: Object.fromEntries(sources) }];
}

test('only the listed routes are public', () => {
    const open = routes.filter(({ config }) => config?.public).map(({ name }) => name);
    assert.deepEqual(open.sort(), PUBLIC_ROUTES);
});

test('every other route refuses a signed-out caller and a made-up token', async () => {
    for (const route of guardedRoutes()) {
        const [method, url, body, headers] = await requestFor(route);
        for (const token of [{}, { authorization: 'Bearer made-up' }]) {
            const { status } = await server.request(method, url, body, { ...headers, ...token });
            assert.equal(status, 401, route.name);
        }
    }
});

test("every route refuses another company's admin, and shows them nothing", async () => {
    for (const route of guardedRoutes()) {
        const { status, bytes, json } = await outsider.request(...(await requestFor(route)));
        const says = `${route.name} answered ${status} ${bytes.subarray(0, 200)}`;
        assert.notEqual(json?.error?.code, 'MALFORMED', `${says}: it needs a valid sample`);
        assert.ok(status < 500, says);
        for (const secret of [SECRET, ...insiders]) assert.ok(!bytes.includes(secret), says);

        const { params, query, body } = samples[route.name] ?? {};
        if (params) assert.equal(status, 404, says);
        else if (UUID.test(JSON.stringify([query, body]))) assert.ok(status >= 400, says);
    }
});

test('the OpenAPI document has a summary for every guarded route', async () => {
    const { paths } = (await server.request('GET', '/openapi.json')).json;
    for (const { name, method, url } of guardedRoutes().filter(({ method }) => method !== 'HEAD')) {
        assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary, name);
    }
});
