import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_SIGNABLE_BYTES } from '../../../domain/limits.js';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway.js';
import { startTestServer } from '../support/server.js';
import { pdfOf, signAs, signingBody, startSigning } from '../support/signing.js';

let server, gateway, admin, hire, owner, first, second;
before(async () => {
    gateway = await startGateway();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
    const company = await server.company();
    ({ admin, hire } = company);
    [owner, first, second] = await company.staff('Owner', 'First', 'Second');
});
after(() => server.stop().then(gateway.stop));

let files = 0;
const start = (...signers) =>
    startSigning(owner, signers, undefined, `Contract ${(files += 1)}.pdf`);
const routeOf = (flow, action = '') => `/signature-flows/${flow.id}${action}`;

async function assertRefused(person, flow, body, status, reason) {
    const unchanged = await owner.get(routeOf(flow));
    const reply = await person.request('POST', routeOf(flow, '/sign'), body);
    assert.equal(reply.status, status);
    assert.match(reply.json.error.message, reason);
    assert.deepEqual(await owner.get(routeOf(flow)), unchanged);
}

test('signers go in order, each is told in turn, and the copy is filed beside the original', async () => {
    const pushes = await gateway.device(second);
    const flow = await start(first, second);
    await assertRefused(
        second,
        flow,
        await signingBody(second, flow),
        409,
        /^Waiting for previous signer$/,
    );
    await assertRefused(owner, flow, await signingBody(owner, flow), 403, /not one of the signers/);
    assert.deepEqual(pushes(), []);

    await signAs(first, flow);
    await eventually(() => pushes('signature_needed').some(({ itemId }) => itemId === flow.id));
    const { status, signedFileId } = await signAs(second, flow);
    const copy = (await owner.list('/files')).find(({ id }) => id === signedFileId);
    assert.deepEqual([status, copy.name], ['completed', `Contract ${files} (signed).pdf`]);

    await owner.delete(`/files/${signedFileId}`);
    assert.equal(await owner.status('DELETE', `/files/${signedFileId}/permanent`), 409);
});

test('a made-up or spent confirmation, another hash and a second tap change nothing', async () => {
    const [flow, other] = [await start(first, second), await start(first)];
    const body = await signingBody(first, flow);
    await assertRefused(first, flow, { ...body, confirmToken: 'made-up' }, 422, /password/);
    await assertRefused(first, flow, { ...body, sha256: '0'.repeat(64) }, 409, /not the version/);
    await assertRefused(
        first,
        flow,
        { ...body, placement: { page: 2, x: 0, y: 0 } },
        422,
        /no such page/,
    );

    const taps = await Promise.all(
        [1, 2].map(() => first.status('POST', routeOf(flow, '/sign'), body)),
    );
    assert.deepEqual(taps.sort(), [200, 409]);
    assert.equal((await owner.get(routeOf(flow))).events.length, 2);
    await assertRefused(first, other, { ...body, sha256: other.currentSha256 }, 422, /password/);
});

test('a changed file cannot be signed, and its signers never see the new version', async () => {
    const flow = await start(first);
    const again = { fileId: flow.fileId, signerIds: [second.id] };
    assert.equal(await owner.status('POST', '/signature-flows', again), 409);
    const uploadId = await owner.upload(await pdfOf({ words: 'Other terms' }));
    await owner.post(`/files/${flow.fileId}/versions`, { uploadId, baseVersion: 1 });

    await assertRefused(
        first,
        flow,
        await signingBody(first, flow),
        409,
        /changed after signing started/,
    );
    assert.equal((await first.get(`/files/${flow.fileId}`)).sha256, flow.currentSha256);
    assert.equal(await first.status('GET', `/files/${flow.fileId}/content?version=2`), 404);
    await owner.post('/signature-flows', again);
    assert.equal((await first.get(routeOf(flow))).events.at(-1).action, 'replaced');
});

test('what cannot be signed properly is refused at the start, with the reason', async () => {
    const pdf = await pdfOf({});
    const [locked, certified] = [await PDFDocument.load(pdf), await PDFDocument.load(pdf)];
    locked.encrypt({ ownerPassword: 'owner', userPassword: '' });
    const permissions = { DocMDP: { Reference: [{ TransformParams: { P: 1 } }] } };
    certified.catalog.set(certified.context.obj('Perms'), certified.context.obj(permissions));
    const unsignable = [
        ['notes.txt', 'plain words', /Only PDF files/],
        ['large.pdf', Buffer.concat([pdf, Buffer.alloc(MAX_SIGNABLE_BYTES)]), /up to 25 MB/],
        ['locked.pdf', await locked.save(), /locked/],
        ['certified.pdf', await certified.save(), /certificate forbids/],
        ['torn.pdf', pdf.subarray(0, 200), /damaged/],
    ];
    const signer = await hire();
    for (const [name, bytes, reason] of unsignable)
        await assert.rejects(startSigning(owner, [signer], bytes, name), reason);
    assert.deepEqual(await signer.list('/signature-flows'), []);
});

test('a decline, a cancel and a disabled signer each end it with the true reason', async () => {
    const leaver = await hire();
    const flows = [await start(first, second), await start(first), await start(first, leaver)];
    assert.equal(await second.status('POST', routeOf(flows[0], '/decline'), {}), 403);
    assert.equal(await first.status('POST', routeOf(flows[1], '/cancel'), {}), 403);
    await first.post(routeOf(flows[0], '/decline'), { reason: 'Wrong price' });
    await owner.post(routeOf(flows[1], '/cancel'), {});
    await admin.patch(`/users/${leaver.id}`, { active: false });

    const ended = await Promise.all(flows.map((flow) => owner.get(routeOf(flow))));
    assert.ok(ended.every(({ status }) => status === 'declined'));
    assert.deepEqual(
        ended.map(({ events }) => events.at(-1).action),
        ['declined', 'cancelled', 'signerDisabled'],
    );
    await assertRefused(first, flows[0], await signingBody(first, flows[0]), 409, /ended/);

    await owner.delete(`/files/${flows[1].fileId}`);
    await owner.delete(`/files/${flows[1].fileId}/permanent`);
    assert.equal(await first.status('GET', routeOf(flows[1])), 404);
});

test("only the starter, the signers and the file's editors see a flow and its PDFs", async () => {
    const boss = await hire({ role: 'manager' });
    const [signer, editor, viewer] = [
        await hire({ managerId: boss.id }),
        await hire(),
        await hire(),
    ];
    const flow = await start(signer, second);
    await owner.post(`/files/${flow.fileId}/grants`, { userId: editor.id, role: 'editor' });
    await owner.post(`/files/${flow.fileId}/grants`, { userId: viewer.id, role: 'viewer' });
    const halfSigned = `/files/${(await signAs(signer, flow)).events.at(-1).fileId}/content`;

    for (const [person, expected] of [
        [editor, 200],
        [second, 200],
        [viewer, 404],
        [boss, 404],
        [admin, 404],
    ]) {
        assert.deepEqual(
            [await person.status('GET', routeOf(flow)), await person.status('GET', halfSigned)],
            [expected, expected],
        );
    }
    const ofFile = `/signature-flows?fileId=${flow.fileId}`;
    assert.deepEqual(
        [(await editor.list(ofFile)).length, (await viewer.list(ofFile)).length],
        [1, 0],
    );
});

test('a saved signature is private; a reset removes it and is noted in the trail', async () => {
    const signer = await hire();
    const flow = await start(signer);
    const { signatureImageId } = await signingBody(signer, flow);
    await signer.put('/me/signature', { signatureImageId });
    const saved = async (person) =>
        (await person.post('/sync', { cursors: { savedSignature: null } })).updates.savedSignature
            .records;
    assert.deepEqual([(await saved(signer)).length, await saved(admin)], [1, []]);
    assert.equal(await admin.status('GET', `/files/${signatureImageId}/content`), 404);

    await admin.post(`/users/${signer.id}/password`, { password: 'issued afresh' });
    const back = await server.signIn(
        signer.credentials.companyCode,
        signer.user.username,
        'issued afresh',
    );
    await back.post('/auth/password', {
        currentPassword: 'issued afresh',
        newPassword: 'my own again',
    });
    back.credentials.password = 'my own again';
    assert.deepEqual(await saved(back), []);
    assert.equal(await back.status('GET', `/files/${signatureImageId}/content`), 404);
    assert.ok((await signAs(back, flow)).events.at(-1).passwordResetAt);
});

test('a signed copy takes no new version, and all who see its flow can read it', async () => {
    const flow = await start(first);
    await owner.post(`/files/${flow.fileId}/grants`, { role: 'editor', userId: second.id });
    const { signedFileId, currentSha256 } = await signAs(first, flow);
    const copy = `/files/${signedFileId}`;
    const uploadId = await owner.upload(await pdfOf({ words: 'Other terms' }));

    assert.equal(await owner.status('POST', `${copy}/versions`, { uploadId, baseVersion: 1 }), 409);
    for (const person of [owner, first, second]) {
        assert.equal((await person.get(copy)).sha256, currentSha256);
    }
    assert.equal(await admin.status('GET', copy), 404);
});
