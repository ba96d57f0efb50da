import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_JSON_BYTES } from '../../domain/limits.js';
import { startTestServer } from './support/server.js';

let server, admin;
before(async () => {
    server = await startTestServer();
    ({ admin } = await server.company());
});
after(() => server.stop());

const send = (text, type = 'application/json') =>
    admin.request('POST', '/users', Buffer.from(text), { 'content-type': type });

test('broken JSON, another content type and a huge body each get a clear 4xx', async () => {
    const replies = [
        await send('{"username":'),
        await send('<a/>', 'text/xml'),
        await send(' '.repeat(MAX_JSON_BYTES + 1)),
    ];
    assert.deepEqual(
        replies.map(({ status }) => status),
        [400, 415, 413],
    );
    assert.match(replies[0].json.error.message, /not valid JSON/);
    assert.equal(replies[2].json.error.code, 'TOO_LARGE');
});

test('a wrong type is named by its field', async () => {
    const { status, json } = await admin.request('POST', '/users', {
        username: 7,
        fullName: 'Lan',
        role: 'boss',
    });
    assert.equal(status, 400);
    assert.deepEqual(json.error.fields, {
        role: 'Choose employee, manager or admin',
        username: 'Username must be text',
        password: 'Enter a password',
    });
});

test('an unknown route and a broken address answer in the one error shape', async () => {
    assert.equal((await admin.request('GET', '/nothing')).json.error.code, 'NO_SUCH_ROUTE');
    assert.equal((await admin.request('GET', '/users/%ff')).json.error.code, 'MALFORMED');
});

test('past the rate limit a person is refused, and their colleagues are not', async (t) => {
    const limited = await startTestServer({ RATE_LIMIT_PER_MINUTE: 5 });
    t.after(limited.stop);
    const company = await limited.company();
    const busy = await company.hire();
    // More than two windows' worth, in case the minute turns meanwhile.
    const statuses = await Promise.all(
        Array.from({ length: 12 }, () => busy.status('GET', '/users')),
    );
    assert.deepEqual([...new Set(statuses)].sort(), [200, 429]);
    assert.equal(await company.admin.status('GET', '/users'), 200);
});
