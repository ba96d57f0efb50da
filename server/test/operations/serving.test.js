import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withContext } from '../../src/context.js';
import { runCommand, spawnServer } from '../support/command.js';
import { scratchInstallation } from '../support/installation.js';
import { freePort } from '../support/services.js';

async function installation(t) {
    const { settings, remove } = await scratchInstallation();
    t.after(remove);
    return settings;
}

test('a bad setting stops the start, with its name', async (t) => {
    const settings = await installation(t);
    const { ok, err } = await runCommand({ ...settings, PORT: 'eighty' }, ['serve']);
    assert.deepEqual([ok, /bad setting PORT/.test(err)], [false, true]);
    const halfAStore = { ...settings, S3_ENDPOINT: '', S3_BUCKET: 'files' };
    await assert.rejects(
        withContext(halfAStore, () => {}),
        /S3_ENDPOINT: needed with S3_BUCKET/,
    );
});

test('a database from a newer release is refused', async (t) => {
    const settings = await installation(t);
    await withContext(settings, ({ db }) =>
        db.insertInto('migrations').values({ name: '999-later' }).execute(),
    );
    await assert.rejects(
        withContext(settings, () => {}),
        /newer than this program/,
    );
});

test('serve is ready, keeps its metrics off the public port, and stops cleanly', async (t) => {
    const METRICS_PORT = await freePort();
    const server = await spawnServer({ ...(await installation(t)), METRICS_PORT });
    try {
        await (await server.admin()).connect();
        assert.equal((await fetch(`${server.url}/ready`)).status, 200);
        assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
        const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
        assert.match(metrics, /^workflow_sockets 1$/m);
        assert.match(metrics, /route="\/auth\/login",status="200"/);
    } finally {
        assert.equal(await server.stop(), 0);
    }
});
