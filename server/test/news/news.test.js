import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';
import { addPhoto, snapshotOf } from '../support/work.js';

const DRILL = { title: 'Fire drill', body: 'Friday at ten' };
let server, admin, manager, outsider;

before(async () => {
    server = await startTestServer();
    const company = await server.company();
    admin = company.admin;
    manager = await company.hire({ role: 'manager' });
    outsider = (await server.company()).admin;
});
after(() => server.stop());

test('only admins publish, edit and remove', async () => {
    const route = `/posts/${(await admin.post('/posts', DRILL)).id}`;
    assert.equal(await manager.status('POST', '/posts', DRILL), 403);
    assert.equal(await manager.status('PATCH', route, { title: 'Mine' }), 403);
    assert.equal(await manager.status('DELETE', route), 403);

    const { title, body, editedAt } = await admin.patch(route, { body: 'Friday at noon' });
    assert.deepEqual([title, body, Boolean(editedAt)], ['Fire drill', 'Friday at noon', true]);
});

test('a post with its image and comments reaches the whole company, and no other', async () => {
    const imageId = await addPhoto(admin, 'post');
    assert.equal(await manager.status('GET', `/files/${imageId}/content`), 404);
    const { id, imageUrl } = await admin.post('/posts', { ...DRILL, imageId });
    const routes = [`/posts/${id}`, imageUrl, `/comments?parentType=post&parentId=${id}`];
    const statuses = (person) => Promise.all(routes.map((route) => person.status('GET', route)));

    assert.deepEqual(await statuses(manager), [200, 200, 200]);
    assert.deepEqual(await statuses(outsider), [404, 404, 404]);
    assert.deepEqual(await snapshotOf(outsider, 'post'), []);

    await manager.put(`/posts/${id}/like`, { liked: true });
    await admin.delete(`/posts/${id}`);
    assert.deepEqual(await statuses(manager), [404, 404, 404]);
});

test('a like or a comment that is sent twice counts once', async () => {
    const { id } = await admin.post('/posts', DRILL);
    const comment = { parentType: 'post', parentId: id, body: 'Thanks', ...queued() };
    const twice = (send) => Promise.all([send(), send()]);
    await twice(() => manager.put(`/posts/${id}/like`, { liked: true }));
    await twice(() => manager.post('/comments', comment));

    const { likeUserIds, commentCount } = await admin.get(`/posts/${id}`);
    assert.deepEqual([likeUserIds, commentCount], [[manager.id], 1]);
    assert.deepEqual((await manager.put(`/posts/${id}/like`, { liked: false })).likeUserIds, []);
});
