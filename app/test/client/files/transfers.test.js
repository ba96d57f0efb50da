import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../../../domain/limits.js';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { sha256 } from '../../../../server/test/support/sha256.js';
import { createClient } from '../../../src/stores/client.js';
import { startPhone } from '../../support/phone.js';

const MB = 1024 * 1024;

let server;
let company;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
after(() => server.stop());

// The documents store defines its tag as the app starts, which a queue that survives a restart needs.
const AS_DOCUMENT = { tag: 'document', target: { purpose: 'document' }, meta: {} };

async function start(t) {
    const person = await company.hire();
    const phone = await startPhone(t, server, person);
    const queue = () => phone.workspace.transfers.getState().items;
    return {
        person,
        phone,
        queue,
        add: (name, content, options = AS_DOCUMENT) =>
            phone.workspace.transfers.add(phone.platform.pick(name, content), options),
        drained: () => eventually(() => queue().length === 0),
        failed: () => eventually(() => queue().find((item) => item.failure) ?? null),
        count: (prefix) => phone.proxy.requests.filter((line) => line.startsWith(prefix)).length,
    };
}

/** Notes the size of each chunk that arrives, and applies `fault` to it once `afterBytes` are through. */
function meterChunks(proxy, afterBytes = Infinity, fault = null) {
    const meter = { passedBytes: 0, faults: 0, largest: 0 };
    proxy.fault = ({ method, body }) => {
        if (method !== 'PATCH') return undefined;
        meter.largest = Math.max(meter.largest, body.length);
        const outcome = meter.passedBytes >= afterBytes && fault(meter.faults++);
        if (!outcome?.drop) meter.passedBytes += body.length;
        return outcome || undefined;
    };
    return meter;
}

test('D6: a 40 MB upload cut at 60 % resumes after a restart, to one file with the right hash', async (t) => {
    const { person, phone, add, drained, count } = await start(t);
    const content = randomBytes(40 * MB);
    const beforeCut = meterChunks(phone.proxy, 24 * MB, () => ({ drop: true }));
    await add('Survey.bin', content);
    await eventually(() => beforeCut.faults > 0);
    assert.deepEqual(await person.list('/files'), []);

    let afterRestart;
    await phone.restart(() => (afterRestart = meterChunks(phone.proxy)));
    await drained();

    const files = await person.list('/files');
    assert.deepEqual(
        files.map((file) => [file.name, file.sha256]),
        [['Survey.bin', sha256(content)]],
    );
    assert.equal(afterRestart.passedBytes, 16 * MB);
    assert.ok(afterRestart.largest <= 4 * MB);
    assert.equal(count('POST /uploads'), 1);
});

test('D6: a link that stalls without closing is given up, and the upload goes on', async (t) => {
    const { person, phone, add, drained, count } = await start(t);
    const content = randomBytes(9 * MB);
    const { wire } = phone.platform;
    const { request } = wire;
    let chunks = 0;
    wire.stallMs = 1500;
    // The second chunk sends a part and falls silent, and the server never learns that it was given up.
    wire.request = (options) => {
        if (!options.slice || ++chunks !== 2) return request(options);
        const url = options.url.replace(phone.proxy.url, server.url);
        request({ ...options, url, signal: t.signal, stallAfterBytes: MB }).catch(() => {});
        return once(options.signal, 'abort').then(() => request(options));
    };

    await add('Stalled.bin', content);
    await drained();

    assert.equal((await person.list('/files'))[0].sha256, sha256(content));
    assert.equal(count('POST /uploads'), 1);
    assert.ok(count('HEAD /uploads') >= 1);
});

test('work queued offline goes in order on reconnecting, empty files included', async (t) => {
    const { phone, add, drained, queue } = await start(t);
    const arrived = [];
    phone.workspace.transfers.define('test', { onDone: ({ file }) => arrived.push(file.name) });
    phone.setOnline(false);
    const options = { tag: 'test', target: { purpose: 'chat' } };
    await Promise.all([
        add('1.txt', 'x'.repeat(MB), options),
        add('2.txt', '', options),
        add('3.txt', 'y', options),
    ]);
    assert.deepEqual(
        queue().map(({ name, failure }) => [name, failure]),
        [
            ['1.txt', null],
            ['2.txt', null],
            ['3.txt', null],
        ],
    );

    phone.setOnline(true);
    await drained();
    assert.deepEqual(arrived, ['1.txt', '2.txt', '3.txt']);
});

test('lost replies at every step make one file, and no byte is sent twice', async (t) => {
    const { person, phone, add, drained, count } = await start(t);
    const lost = new Set();
    phone.proxy.fault = ({ method, url = '' }) => {
        const step = `${method} ${url.split('/')[1]}`;
        if (!/uploads|POST files/.test(step) || lost.has(step)) return undefined;
        lost.add(step);
        return { dropReply: true };
    };
    await add('Once.txt', 'only once');
    await drained();

    assert.equal(lost.size, 4);
    assert.equal((await person.list('/files')).length, 1);
    assert.equal(count('PATCH /uploads'), 1);
});

test("a captive portal's page is not taken for the server's answer", async (t) => {
    const { person, phone, add, drained } = await start(t);
    let answered = 0;
    phone.proxy.fault = ({ url }) =>
        url?.startsWith('/uploads') && answered++ < 2
            ? { reply: { status: 200, body: '<h1>Hotel</h1>' } }
            : undefined;
    await add('Through.txt', 'at last');
    await drained();
    assert.equal((await person.list('/files'))[0].sha256, sha256('at last'));
});

test("a proxy's size limit is reported, not retried for ever", async (t) => {
    const { phone, add, failed } = await start(t);
    meterChunks(phone.proxy, 0, () => ({ reply: { status: 413, body: '<h1>Too Large</h1>' } }));
    await add('Big.txt', 'big');
    assert.match((await failed()).failure.message, /proxy/);
});

test('a name clash is settled without sending the bytes again, and holds up nothing', async (t) => {
    const { person, phone, add, drained, failed, count } = await start(t);
    const original = await person.addFile('Plan.txt', 'first');
    await add('plan.txt', 'second');
    await add('Other.txt', 'other');
    const refused = await failed();
    assert.equal(refused.failure.code, 'NAME_TAKEN');
    await eventually(async () => (await person.list('/files')).length === 2);

    await phone.restart();
    await phone.workspace.transfers.retry(refused.id, { fileId: original.id, baseVersion: 1 });
    await drained();

    const file = await person.get(`/files/${original.id}`);
    assert.deepEqual([file.version, file.sha256], [2, sha256('second')]);
    assert.equal(count('PATCH /uploads'), 2);
});

test('bytes that the server has dropped meanwhile are sent again', async (t) => {
    const { person, phone, add, drained, failed } = await start(t);
    await person.addFile('Plan.txt', 'first');
    await add('Plan.txt', 'second');
    const { id, uploadId } = await failed();
    await person.must('DELETE', `/uploads/${uploadId}`, undefined, { 'tus-resumable': '1.0.0' });

    await phone.workspace.transfers.retry(id, { purpose: 'document', name: 'Plan B.txt' });
    await drained();
    const file = (await person.list('/files')).find(({ name }) => name === 'Plan B.txt');
    assert.equal(file.sha256, sha256('second'));
});

test('a file over 50 MB is refused at once, even if its picker understated it', async (t) => {
    const { phone, queue, count } = await start(t);
    const picked = phone.platform.pick('Film.mp4', Buffer.alloc(MAX_UPLOAD_BYTES + 1));
    for (const sizeBytes of [picked.sizeBytes, null]) {
        await assert.rejects(phone.workspace.transfers.add({ ...picked, sizeBytes }, AS_DOCUMENT), {
            status: 413,
            message: '"Film.mp4" is over the limit of 50 MB for one file',
        });
    }
    assert.deepEqual(
        [queue(), phone.platform.localFiles.dump(), count('POST /uploads')],
        [[], {}, 0],
    );
});

test('cancelling stops the upload and frees its copy', async (t) => {
    const { person, phone, add, drained } = await start(t);
    const meter = meterChunks(phone.proxy, 0, () => ({ drop: true }));
    const { id, path } = await add('Mistake.txt', 'oops');
    await eventually(() => meter.faults > 0);
    await phone.workspace.transfers.cancel(id);
    phone.proxy.fault = null;
    await add('Right.txt', 'fine');
    await drained();

    assert.deepEqual(
        (await person.list('/files')).map(({ name }) => name),
        ['Right.txt'],
    );
    assert.equal(path in phone.platform.localFiles.dump(), false);
});

test('two tabs that share the queue make each file once', async (t) => {
    const { person, phone, add, drained } = await start(t);
    phone.setOnline(false);
    for (const name of ['a.bin', 'b.bin', 'c.bin']) await add(name, randomBytes(5 * MB));
    const otherTab = createClient(phone.platform);
    t.after(otherTab.stop);
    await otherTab.start();

    phone.setOnline(true);
    await drained();
    await eventually(() => otherTab.getState().workspace.transfers.getState().items.length === 0);
    assert.deepEqual(
        (await person.list('/files')).map(({ name }) => name),
        ['a.bin', 'b.bin', 'c.bin'],
    );
});

test('an upload that is not queued fails at once offline, and leaves nothing behind', async (t) => {
    const { phone } = await start(t);
    const upload = () =>
        phone.workspace.transfers.uploadNow(phone.platform.pick('a.txt', 'abc'), {
            bytesOnly: true,
        });
    assert.equal((await upload()).sha256, sha256('abc'));
    phone.setOnline(false);
    await assert.rejects(upload(), { message: "You're offline" });
    assert.deepEqual(phone.platform.localFiles.dump(), {});
});
