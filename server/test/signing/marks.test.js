import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { MARK } from '../../../domain/signing.js';
import { startTestServer } from '../support/server.js';
import { sha256 } from '../support/sha256.js';
import { pdfOf, signAs, startSigning } from '../support/signing.js';

// Red to the left of blue, so that its direction can be read from the page.
const RED_THEN_BLUE =
    '<rect x="8" y="8" width="112" height="64" fill="red"/><rect x="120" y="8" width="112" height="64" fill="blue"/>';

let server, company;
before(async () => {
    server = await startTestServer();
    company = await server.company();
});
after(() => server.stop());

async function fetchPdf(person, { fileId, version }) {
    const { bytes } = await person.must('GET', `/files/${fileId}/content?version=${version}`);
    const file = path.join(server.settings.DATA_DIR, `${fileId}.pdf`);
    writeFileSync(file, bytes);
    return { bytes, file };
}

/** Where poppler shows pure red and pure blue on a page, as fractions of it. */
async function inkOn(file, page) {
    const png = execFileSync('pdftoppm', [
        '-png',
        '-cropbox',
        '-scale-to',
        '600',
        '-f',
        page,
        '-l',
        page,
        file,
    ]);
    const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
    const ink = { red: [], blue: [] };
    for (let pixel = 0; pixel < info.width * info.height; pixel += 1) {
        const [red, green, blue] = data.subarray(pixel * info.channels);
        const point = {
            x: (pixel % info.width) / info.width,
            y: Math.floor(pixel / info.width) / info.height,
        };
        if (green < 40 && Math.abs(red - blue) > 200) ink[red > blue ? 'red' : 'blue'].push(point);
    }
    return ink;
}

test('S1: the mark is upright and where it was placed, on turned and cropped pages', async () => {
    const { admin } = company;
    const pages = [0, 90, 180, 270, -90].map((rotation) => ({ rotation }));
    pages.push({ crop: [100, 300, 300, 400] }, { rotation: 90, crop: [100, 300, 300, 400] });
    const pdf = await pdfOf(...pages);
    for (let page = 1; page <= pages.length; page += 1) {
        const flow = await startSigning(admin, [admin], pdf, `Turned ${page}.pdf`);
        const signed = await signAs(admin, flow, {
            drawing: RED_THEN_BLUE,
            placement: { page, x: 0.6, y: 0.2 },
        });
        const { red, blue } = await inkOn((await fetchPdf(admin, signed.events.at(-1))).file, page);

        // The caption takes the lower third of the box.
        const isInBox = ({ x, y }) =>
            x > 0.59 && x < 0.61 + MARK.width && y > 0.19 && y < 0.205 + MARK.height * 0.7;
        assert.ok(red.length && blue.length && [...red, ...blue].every(isInBox), `page ${page}`);
        assert.ok(
            Math.max(...red.map(({ x }) => x)) <= Math.min(...blue.map(({ x }) => x)),
            `page ${page}`,
        );
    }
});

test('S2: any name can sign, and one that the font lacks is printed as the username', async () => {
    const signers = [
        await company.hire({ fullName: 'Đặng Thị Hồng' }),
        await company.hire({ fullName: '王小明', username: 'xiaoming' }),
        await company.hire({ fullName: 'عمر حداد' }),
    ];
    let flow = await startSigning(company.admin, signers, await pdfOf({}), 'Names.pdf');
    for (const signer of signers) flow = await signAs(signer, flow);

    const { file } = await fetchPdf(signers[0], flow.events.at(-1));
    const printed = String(execFileSync('pdftotext', [file, '-'])).normalize('NFKC');
    assert.equal(flow.status, 'completed');
    for (const name of ['Đặng Thị Hồng', 'xiaoming', 'حداد'])
        assert.ok(printed.includes(name), printed);
});

test('S3: three marks show, each version matches its hash, and a certificate stays valid', async () => {
    const certified = readFileSync(new URL('../fixtures/certificate-signed.pdf', import.meta.url));
    const signers = await company.staff('One', 'Two', 'Three');
    let flow = await startSigning(company.admin, signers, certified, 'Certified.pdf');
    for (const signer of signers) flow = await signAs(signer, flow, { drawing: RED_THEN_BLUE });

    let latest = { bytes: certified };
    for (const step of flow.events) {
        const version = await fetchPdf(signers[0], step);
        assert.equal(sha256(version.bytes), step.sha256);
        assert.ok(version.bytes.subarray(0, latest.bytes.length).equals(latest.bytes));
        latest = version;
    }
    const { red } = await inkOn(latest.file, 1);
    assert.deepEqual([...new Set(red.map(({ x }) => Math.floor(x * 4)))].sort(), [0, 1, 2]);
    assert.match(
        String(spawnSync('pdfsig', ['-nocert', latest.file]).stdout),
        /Signature is Valid/,
    );
});
