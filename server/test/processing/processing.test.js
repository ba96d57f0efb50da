import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { renderPage, withPdf } from '../../src/features/processing/tasks/pdf.js';
import { createWorkerPool } from '../../src/infra/workers/pool.js';
import { createGroup, say } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { queued } from '../support/person.js';
import { startTestServer } from '../support/server.js';

let server, mai, tom;
before(async () => {
    server = await startTestServer();
    [mai, tom] = await (await server.company()).staff('Mai', 'Tom');
});
after(() => server.stop());

const SLOW_MS = 120_000;
const bytesOf = async ({ id }, part) => (await mai.must('GET', `/files/${id}/${part}`)).bytes;
const processed = (file) =>
    eventually(async () => {
        const { processing } = await mai.get(`/files/${file.id}`);
        return (
            processing !== 'pending' && {
                ...file,
                processing,
                ...(await mai.get(`/files/${file.id}/text`)),
            }
        );
    }, SLOW_MS);
const add = async (...args) => processed(await mai.addFile(...args));

async function pdfSaying(text, change) {
    const document = await PDFDocument.create();
    document.addPage([595, 842]).drawText(text, { x: 60, y: 700, size: 18 });
    change?.(document);
    return Buffer.from(await document.save());
}

// Which corner of the stored pixels is the top left of the picture, for each EXIF orientation.
const CORNERS = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
];
const plain = (width, height, background) =>
    sharp({ create: { width, height, channels: 3, background } });

async function photo(orientation) {
    const [width, height] = orientation > 4 ? [80, 120] : [120, 80];
    const input = await plain(width / 2, height / 2, 'black')
        .png()
        .toBuffer();
    return plain(width, height, 'white')
        .composite([{ input, gravity: CORNERS[orientation - 1] }])
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .jpeg()
        .toBuffer();
}

async function assertUpright(picture, what) {
    const { width, height } = await picture.metadata();
    const quarters = await picture
        .resize(2, 2, { fit: 'fill' })
        .removeAlpha()
        .greyscale()
        .raw()
        .toBuffer();
    assert.deepEqual(
        [...quarters].map((grey) => grey < 128),
        [true, false, false, false],
        what,
    );
    assert.equal((width / height).toFixed(1), '1.5', what);
}

test('D5: each EXIF orientation is upright in thumbnail, viewer, avatar, selfie and scan', async () => {
    const uploadIds = [];
    for (let orientation = 1; orientation <= 8; orientation += 1) {
        const original = await photo(orientation);
        uploadIds.push(await mai.upload(original));
        for (const purpose of ['document', 'avatar', 'selfie']) {
            const file = await add(`${orientation}.jpg`, original, { purpose });
            for (const part of ['thumbnail', 'preview']) {
                await assertUpright(
                    sharp(await bytesOf(file, part)),
                    `${purpose} ${part} ${orientation}`,
                );
            }
            const content = await bytesOf(file, 'content');
            if (purpose === 'document') assert.ok(content.equals(original));
            else assert.equal((await sharp(content).metadata()).exif, undefined, 'GPS is gone');
        }
    }
    const request = { uploadIds, name: 'Pages', ...queued() };
    const scan = await mai.post('/scans', request);
    assert.equal((await mai.post('/scans', request)).id, scan.id);
    await withPdf(await bytesOf(scan, 'content'), async (document) => {
        assert.equal(document.getPageCount(), 8);
        for (const page of uploadIds.keys())
            await assertUpright(await renderPage(document, page, 120));
    });
});

test('a scanned page with no text layer is found by a word, even upside down', async () => {
    const source = await pdfSaying(
        'The warehouse lease for the harbour building\nends in December next year.',
    );
    const page = await withPdf(source, (document) => renderPage(document, 0, 1400));
    const uploadIds = [await mai.upload(await page.rotate(180).jpeg().toBuffer())];
    const scan = await mai.post('/scans', { uploadIds, name: 'Letter.pdf' });
    const hits = () => mai.list('/search?type=file&q=warehouse');
    await eventually(async () => (await hits())[0]?.id === scan.id, SLOW_MS);
});

test('the text of PDF, form fields, Word and UTF-16 files is read', async () => {
    const withField = (document) => {
        const field = document.getForm().createTextField('who');
        field.setText('Okonkwo');
        field.addToPage(document.getPage(0));
    };
    assert.match(
        (await add('form.pdf', await pdfSaying('Tenant', withField))).text,
        /Tenant\s+Okonkwo/,
    );

    const xml =
        '<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">' +
        '<w:body><w:p><w:r><w:t>Báo cáo</w:t></w:r></w:p></w:body></w:document>';
    assert.match(
        (await add('a.docx', zipSync({ 'word/document.xml': strToU8(xml) }))).text,
        /Báo cáo/,
    );

    const table = '"name"\t"city"\r\nZoë\t北京\r\n'.repeat(500);
    assert.equal((await add('a.csv', Buffer.from(`\ufeff${table}`, 'utf16le'))).text, table);
});

test('a locked or damaged file says so and downloads unchanged', async () => {
    const locked = await pdfSaying('Secret', (pdf) =>
        pdf.encrypt({ userPassword: 'a', ownerPassword: 'b' }),
    );
    const samples = [
        ['locked.pdf', locked, 'locked'],
        ['cut.pdf', locked.subarray(0, 40), 'damaged'],
        ['broken.xlsx', Buffer.from('not a workbook'), 'damaged'],
        ['broken.png', Buffer.from('not a picture'), 'damaged'],
    ];
    for (const [name, bytes, problem] of samples) {
        const file = await add(name, bytes);
        assert.deepEqual([file.processing, file.problem], ['failed', problem], name);
        assert.equal(await mai.status('GET', `/files/${file.id}/thumbnail`), 404);
        assert.ok((await bytesOf(file, 'content')).equals(bytes));
    }
});

/** Makes the server's next reader run away instead, and resolves `started` when it does. */
function runAwayOnce(task, limits) {
    const { workers } = server.context;
    const [real, pool] = [workers.reading, createWorkerPool({ size: 1, ...limits })];
    workers.runaway = pool;
    return new Promise((started) => {
        const run = () => {
            workers.reading = real;
            started();
            return pool.run(new URL('./runaway.js', import.meta.url), task);
        };
        workers.reading = { ...real, run };
    });
}

test('a file that hangs or exhausts its worker is marked failed', async () => {
    const runaways = {
        hang: { timeLimitMs: 1000, memoryLimitMb: 1024 },
        swell: { timeLimitMs: 10 * SLOW_MS, memoryLimitMb: 200 },
    };
    for (const [task, limits] of Object.entries(runaways)) {
        runAwayOnce(task, limits);
        const { processing, problem } = await add(`${task}.txt`, task);
        assert.deepEqual([processing, problem], ['failed', 'tooComplex']);
    }
});

test('chat and other files go on beside a hung worker, whose job resumes after a restart', async () => {
    const started = runAwayOnce('hang', { timeLimitMs: SLOW_MS, memoryLimitMb: 1024 });
    const stuck = await mai.addFile('stuck.txt', 'at last');
    await started;
    await say(mai, await createGroup(mai, [tom]), 'Still here');
    assert.equal((await add('other.txt', 'fine')).text, 'fine');
    assert.equal(await mai.status('GET', `/files/${stuck.id}/text`), 409);

    await server.restart();
    assert.equal((await processed(stuck)).text, 'at last');
});
