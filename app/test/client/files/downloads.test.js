import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { eventually } from '../../../../server/test/support/eventually.js';
import { startTestServer } from '../../../../server/test/support/server.js';
import { startPhone } from '../../support/phone.js';

const MB = 1024 * 1024;

let server;
let company;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
after(() => server.stop());

async function start(t) {
    const person = await company.hire();
    const phone = await startPhone(t, server, person);
    return {
        person,
        phone,
        open: (file) =>
            phone.workspace.downloads.obtain({
                fileId: file.id,
                version: file.version,
                variant: 'content',
                file,
            }),
        async keep(file) {
            await phone.workspace.documents.kept.add(file);
            await eventually(() => phone.workspace.downloads.getState().kept[file.id] === 1);
        },
        stored: () => Object.values(phone.platform.localFiles.dump()).map(String).sort(),
    };
}

test('D2: a saved file has the same bytes and name, and is fetched once', async (t) => {
    const { person, phone } = await start(t);
    for (const name of ['Q1 #2, 50% + tax.bin', 'Báo cáo 报告.bin']) {
        const file = await person.addFile(name, `inside ${name}`);
        await Promise.all([
            phone.workspace.downloads.save(file),
            phone.workspace.downloads.share(file),
        ]);
        const bytes = Buffer.from(`inside ${name}`);
        assert.deepEqual(phone.platform.exported.splice(0), [
            { how: 'save', name, bytes },
            { how: 'share', name, bytes },
        ]);
    }
    assert.equal(phone.proxy.requests.filter((line) => line.includes('/content')).length, 2);
});

test('a file that was opened opens offline after a restart, and an old version stays apart', async (t) => {
    const { person, phone, open } = await start(t);
    const { id } = await person.addFile('Rules.bin', 'one');
    await person.post(`/files/${id}/versions`, {
        uploadId: await person.upload('two'),
        baseVersion: 1,
    });
    await open(await phone.workspace.downloads.describe(id));
    await open(await phone.workspace.downloads.describe(id, 1));
    await phone.restart(() => phone.setOnline(false));

    const read = async (version) => {
        const copy = await open(phone.workspace.downloads.recall(id, version));
        return phone.platform.localFiles.readText(copy.path);
    };
    assert.deepEqual([await read(), await read(1)], ['two', 'one']);
});

test('a large download goes on from where it broke, also after a restart', async (t) => {
    const { person, phone, open } = await start(t);
    const { localFiles } = phone.platform;
    const bytes = randomBytes(9 * MB);
    const file = await person.addFile('Film.bin', bytes);
    const pieces = () => phone.proxy.requests.filter((line) => line.includes('/content')).length;
    async function breakAfter(count) {
        phone.proxy.fault = ({ url }) => ({ drop: url?.includes('/content') && pieces() >= count });
        await assert.rejects(open(file), { code: 'OFFLINE' });
        phone.proxy.fault = null;
    }

    await breakAfter(2);
    await phone.restart();
    const { path } = await open(file);
    assert.equal(pieces(), 3);
    assert.deepEqual(Object.keys(localFiles.dump()), [path]);
    assert.ok(bytes.equals(localFiles.dump()[path]));

    await phone.workspace.downloads.clear();
    await breakAfter(4);
    await phone.workspace.downloads.forget(file.id);
    assert.deepEqual(Object.keys(localFiles.dump()), []);
});

test('neither a captive portal nor damaged bytes are stored as the file', async (t) => {
    const { person, phone, open, stored } = await start(t);
    const file = await person.addFile('Rules.bin', 'the real thing');
    await assert.rejects(open({ ...file, sha256: '0'.repeat(64) }), { code: 'DAMAGED' });
    phone.proxy.fault = () => ({ reply: { status: 200, body: '<h1>Hotel</h1>' } });
    await assert.rejects(open(file), { code: 'OFFLINE' });
    await assert.rejects(
        phone.workspace.downloads.obtain({ fileId: file.id, variant: 'thumbnail' }),
        { code: 'OFFLINE' },
    );
    assert.deepEqual(stored(), []);
});

test('the store evicts what was used longest ago, and never what is kept', async (t) => {
    const { person, phone, open, keep, stored } = await start(t);
    const { downloads } = phone.workspace;
    const { device, localFiles } = phone.platform;
    let now = Date.now();
    device.now = () => (now += 120_000);
    localFiles.sizeOf = async () => 100 * MB;
    const [kept, a, b, c, d] = await Promise.all(
        ['kept', 'a', 'b', 'c', 'd'].map((name) => person.addFile(`${name}.bin`, name)),
    );
    await keep(kept);
    for (const file of [a, b, c, a, d]) await open(file);

    assert.deepEqual(stored(), ['a', 'c', 'd', 'kept']);
    const { cachedBytes, keptBytes } = downloads.getState();
    assert.deepEqual([cachedBytes, keptBytes], [300 * MB, 100 * MB]);
    await downloads.clear();
    assert.deepEqual(stored(), ['kept']);
});

test('keeping a new version replaces the old one', async (t) => {
    const { person, phone, keep, stored } = await start(t);
    const { downloads } = phone.workspace;
    const first = await person.addFile('Rules.bin', 'one');
    await keep(first);
    const uploadId = await person.upload('two');
    await person.post(`/files/${first.id}/versions`, { uploadId, baseVersion: 1 });
    await eventually(() =>
        assert.deepEqual([stored(), downloads.getState().kept], [['two'], { [first.id]: 2 }]),
    );
});

test('a copy goes once the server says that its file is out of reach', async (t) => {
    const { person, phone, open, stored } = await start(t);
    const file = await person.addFile('Secret.bin', 'secret');
    await open(file);
    await person.delete(`/files/${file.id}`);
    await assert.rejects(phone.workspace.downloads.describe(file.id), { status: 404 });
    assert.deepEqual([stored(), phone.workspace.downloads.recall(file.id)], [[], null]);
});

test('C10: signing out erases downloads, kept copies and queued uploads', async (t) => {
    const { person, phone, open, keep, stored } = await start(t);
    await open(await person.addFile('Opened.bin', 'opened'));
    await keep(await person.addFile('Kept.bin', 'kept'));
    phone.setOnline(false);
    const options = { tag: 'document', target: { purpose: 'document' }, meta: {} };
    await phone.workspace.transfers.add(phone.platform.pick('Queued.bin', 'queued'), options);
    assert.deepEqual(stored(), ['kept', 'opened', 'queued']);

    await phone.client.signOut();
    assert.deepEqual(stored(), []);
    assert.doesNotMatch(phone.platform.dump(), /\.bin/);
});
