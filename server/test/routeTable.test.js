import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fillSampleCompany, SECRET } from './support/sampleCompany.js';
import { startTestServer } from './support/server.js';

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

let server, routes, samples, outsider, insiders;

before(async () => {
    server = await startTestServer();
    const filled = await fillSampleCompany(server);
    ({ routes, samples } = filled);
    insiders = [...filled.people.map(({ id }) => id), filled.people[0].user.companyId];
    outsider = (await server.company()).admin;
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
