import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/server.js';

test('folders are found by name, only by those who can open them', async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const [mai, tom] = await (await server.company()).staff('Mai', 'Tom');
    async function found(person, q, more) {
        const page = await person.get(
            `/search?${new URLSearchParams({ type: 'file', q, ...more })}`,
        );
        return page.folders.map(({ name }) => name);
    }
    const top = await mai.post('/folders', { name: 'Hồ sơ Q4' });
    const inner = await mai.post('/folders', { name: 'Hồ sơ 2026 报告', parentId: top.id });
    assert.deepEqual(await found(mai, 'ho so'), [inner.name, top.name]);
    assert.deepEqual(await found(mai, 'q4'), [top.name]);
    assert.deepEqual(await found(mai, '202 告'), [inner.name]);
    assert.deepEqual(await found(mai, '026'), []);
    assert.deepEqual(await found(mai, 'ho', { folderId: top.id }), [inner.name]);

    assert.deepEqual(await found(tom, 'ho so'), []);
    await mai.post(`/folders/${inner.id}/grants`, { userId: tom.id, role: 'viewer' });
    assert.deepEqual(await found(tom, 'ho so'), [inner.name]);
    await mai.delete(`/folders/${top.id}`);
    assert.deepEqual([await found(mai, 'ho so'), await found(tom, 'ho so')], [[], []]);
});
