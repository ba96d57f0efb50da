import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import contentDisposition from 'content-disposition';
import { samplePhoto } from '../support/chat.js';
import { startTestServer } from '../support/server.js';
import { bytesOf, makeFolder, makeGroup, namesIn, refused, share } from './support.js';

let server, admin, ann, bob;
before(async () => {
    server = await startTestServer();
    const company = await server.company();
    admin = company.admin;
    [ann, bob] = await company.staff('Ann', 'Bob');
});
after(() => server.stop());

/** The entries of a zip that is stored without compression, by their paths. */
function unzip(zip) {
    const entries = {};
    let at = zip.readUInt32LE(zip.length - 6);
    while (zip.readUInt32LE(at) === 0x02014b50) {
        const [nameLength, extra, comment] = [28, 30, 32].map((n) => zip.readUInt16LE(at + n));
        const local = zip.readUInt32LE(at + 42);
        const start = local + 30 + zip.readUInt16LE(local + 26) + zip.readUInt16LE(local + 28);
        const name = zip.toString('utf8', at + 46, at + 46 + nameLength);
        entries[name] = zip.toString('utf8', start, start + zip.readUInt32LE(at + 24));
        at += 46 + nameLength + extra + comment;
    }
    return entries;
}

test('D2: awkward names come back readable, with the same bytes', async () => {
    for (const name of ['Q1 #2, 50% + tax.pdf', 'Báo cáo 报告.pdf', 'Résumé "final"; %41.pdf']) {
        const bytes = randomBytes(1000);
        const file = await ann.addFile(name.normalize('NFD'), bytes);
        const reply = await ann.must('GET', `/files/${file.id}/content`);
        const { parameters } = contentDisposition.parse(reply.headers.get('content-disposition'));
        assert.deepEqual([file.name, parameters.filename], [name, name]);
        assert.deepEqual(reply.bytes, bytes);
    }
});

test('content is served by range, and not at all if the device has it', async () => {
    const file = await ann.addFile('digits.txt', '0123456789');
    const get = (headers, method = 'GET') =>
        ann.request(method, `/files/${file.id}/content`, undefined, headers);
    const answers = { '2-4': '234', '7-': '789', '-2': '89', '8-99': '89', '-99': '0123456789' };
    for (const [range, text] of Object.entries(answers)) {
        assert.equal(String((await get({ range: `bytes=${range}` })).bytes), text, range);
    }
    const part = await get({ range: 'bytes=2-4' });
    assert.deepEqual([part.status, part.headers.get('content-range')], [206, 'bytes 2-4/10']);
    await refused(get({ range: 'bytes=10-' }), 416, 'BAD_RANGE');
    assert.equal((await get({ range: 'bytes=2-4', 'if-range': '"older"' })).status, 200);
    assert.equal((await get({ 'if-none-match': `"${file.sha256}"` })).status, 304);
    assert.equal((await get({}, 'HEAD')).headers.get('content-length'), '10');
});

test('an empty file is a file', async () => {
    const file = await ann.addFile('empty.txt', '');
    assert.deepEqual([file.sizeBytes, (await bytesOf(ann, file)).length], [0, 0]);
});

test('HTML and SVG are served so that no browser runs them', async () => {
    for (const name of ['page.html', 'logo.svg', 'feed.xml', 'code.js']) {
        const file = await ann.addFile(name, '<svg onload="alert(1)"/>');
        const { headers } = await ann.must('GET', `/files/${file.id}/content`);
        assert.equal(headers.get('content-type'), 'application/octet-stream');
        assert.equal(headers.get('x-content-type-options'), 'nosniff');
        assert.match(headers.get('content-disposition'), /^attachment/);
        assert.match(headers.get('content-security-policy'), /sandbox/);
    }
});

test('a picture is known by its bytes, and other files by their names', async () => {
    assert.equal((await ann.addFile('misnamed.jpg', await samplePhoto())).mime, 'image/png');
    assert.equal((await ann.addFile('cars.csv', 'BMW,3\nAudi,4')).mime, 'text/csv');
    assert.equal((await ann.addFile('pdf', 'words')).mime, 'application/octet-stream');
});

test('an attachment is read only through what it is attached to', async () => {
    const file = await bob.addFile('note.txt', 'for the group', { purpose: 'chat' });
    const statuses = () =>
        Promise.all([ann, bob, admin].map((who) => who.status('GET', `/files/${file.id}/content`)));
    assert.deepEqual(await statuses(), [404, 200, 404]);
    assert.deepEqual(await namesIn(bob), []);

    const group = await makeGroup(ann, 'Notes', [bob]);
    const message = { kind: 'file', body: '', attachmentId: file.id };
    await bob.post(`/conversations/${group.id}/messages`, message);
    assert.deepEqual(await statuses(), [200, 200, 404]);
    const saved = await ann.post(`/files/${file.id}/copy`);
    assert.deepEqual([saved.purpose, saved.role], ['document', 'owner']);

    await ann.delete(`/conversations/${group.id}/members/${bob.id}`);
    assert.deepEqual(await statuses(), [200, 404, 404]);
});

test('a selfie or signature goes nowhere else', async () => {
    const group = await makeGroup(ann, 'Faces', [bob]);
    for (const purpose of ['selfie', 'signature']) {
        const { id } = await ann.addFile('me.png', await samplePhoto(), { purpose });
        const message = { kind: 'image', body: '', attachmentId: id };
        await refused(ann.request('POST', `/conversations/${group.id}/messages`, message), 422);
        await refused(ann.request('POST', `/files/${id}/copy`), 422);
        await refused(
            ann.request('POST', `/files/${id}/grants`, { role: 'viewer', everyone: true }),
            404,
        );
    }
});

test('a folder downloads as a zip whose paths cannot leave it', async () => {
    const top = await makeFolder(ann, 'Hồ sơ');
    const dots = await makeFolder(ann, '..', top);
    await makeFolder(ann, 'Empty', top);
    await ann.addFile('a/b.txt', 'slash', { folderId: top.id });
    await ann.addFile('a_b.txt', 'underscore', { folderId: top.id });
    await ann.addFile('报告.txt', 'inner', { folderId: dots.id });
    await ann.delete(`/files/${(await ann.addFile('old.txt', 'x', { folderId: top.id })).id}`);
    await share(ann, top, bob);

    const entries = unzip((await bob.must('GET', `/folders/${top.id}/zip`)).bytes);
    const paths = ['._/', '._/报告.txt', 'Empty/', 'a_b (2).txt', 'a_b.txt'];
    assert.deepEqual(Object.keys(entries).sort(), paths);
    assert.deepEqual(Object.values(entries).sort(), ['', '', 'inner', 'slash', 'underscore']);
});
