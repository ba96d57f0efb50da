import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { MAX_OCR_PAGES } from '../../../../../domain/processing.js';
import { TaskFailure } from '../../../infra/workers/pool.js';
import { officeFormatOf, readerOf } from '../formats.js';
import { toPassages } from './passages.js';

const ENCRYPTED_OFFICE = Buffer.from('EncryptedPackage', 'utf16le');

async function isLockedOpenDocument(bytes) {
    const { unzipSync } = await import('fflate');
    const entries = unzipSync(bytes, { filter: ({ name }) => name === 'META-INF/manifest.xml' });
    return Object.values(entries).some((entry) => Buffer.from(entry).includes('encryption-data'));
}

// Each loads its library on first use, so that a new worker starts quickly.
const READERS = {
    async picture({ bytes }) {
        const { countPictures, openPicture, previewsOf } = await import('./pictures.js');
        const previews = await previewsOf(await openPicture(bytes));
        return { ...previews, scannedPages: [...Array(await countPictures(bytes)).keys()] };
    },
    async pdf({ bytes, wantsText }) {
        const { PREVIEW_SIDE, previewsOf } = await import('./pictures.js');
        const { readPdfText, renderPage, withPdf } = await import('./pdf.js');
        return withPdf(bytes, async (document) => ({
            pageCount: document.getPageCount(),
            ...(await previewsOf(await renderPage(document, 0, PREVIEW_SIDE))),
            ...(wantsText && (await readPdfText(document, bytes))),
        }));
    },
    async office({ bytes, mime }) {
        const fileType = officeFormatOf(mime);
        const isLocked = fileType.startsWith('od')
            ? await isLockedOpenDocument(bytes)
            : bytes.includes(ENCRYPTED_OFFICE);
        if (isLocked) throw new TaskFailure('locked');
        const { parseOffice } = await import('officeparser');
        const isExcel = fileType === 'xlsx';
        const options = { fileType, ignoreSlideMasters: true, includeRawContent: isExcel };
        const document = await parseOffice(bytes, options);
        if (isExcel) {
            const { spellOutNumbers } = await import('./sheetNumbers.js');
            spellOutNumbers(document.content, bytes);
        }
        return { text: (await document.to('text')).value };
    },
    text: ({ bytes }) => ({ text: legacyHookDecode(bytes, 'utf-8') }),
};

export async function readFile(file) {
    const read = await READERS[readerOf(file.mime)](file);
    const { text = '', truncated = false, scannedPages = [], ...rest } = read;
    const { isCut, ...stored } = toPassages(text);
    return {
        ...rest,
        ...stored,
        truncated: truncated || isCut,
        scannedPages: scannedPages.slice(0, MAX_OCR_PAGES),
    };
}
