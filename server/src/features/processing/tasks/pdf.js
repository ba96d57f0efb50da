import { fileURLToPath } from 'node:url';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { MAX_TEXT_LENGTH } from '../../../../../domain/processing.js';
import { TaskFailure } from '../../../infra/workers/pool.js';

// A scanner's stamp or a page number is text too, so a few words do not make a text layer.
const FEW_LETTERS = 200;
const TEXT_TIME_MS = 30_000;

let pdfium;

export async function withPdf(bytes, work) {
    pdfium ??= await PDFiumLibrary.init();
    const document = await pdfium.loadDocument(bytes).catch((error) => {
        throw new TaskFailure(/password|security/i.test(error.message) ? 'locked' : 'damaged');
    });
    try {
        return await work(document);
    } finally {
        document.destroy();
    }
}

export async function renderPage(document, index, longestSide) {
    const page = document.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longestSide / Math.max(originalWidth, originalHeight);
    const [width, height] = [originalWidth, originalHeight].map((side) => Math.ceil(side * scale));
    const { data } = await page.render({ width, height, scale: 1, render: 'bitmap' });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Some fonts hold Chinese, Japanese or Korean by a named table, which only pdf.js carries. */
async function textByCharacterMaps(bytes, deadline) {
    const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const cMapUrl = fileURLToPath(
        new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')),
    );
    const loading = getDocument({ data: new Uint8Array(bytes), cMapUrl, isEvalSupported: false });
    const pages = [];
    try {
        const document = await loading.promise;
        while (pages.length < document.numPages && Date.now() < deadline) {
            const page = await document.getPage(pages.length + 1);
            const { items } = await page.getTextContent();
            const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
            const fields = (await page.getAnnotations()).flatMap(({ fieldType, fieldValue }) =>
                fieldType === 'Tx' || fieldType === 'Ch' ? (fieldValue ?? []) : [],
            );
            pages.push({ text, fields });
            page.cleanup();
        }
    } finally {
        await loading.destroy();
    }
    return pages;
}

const letterCount = (text) => text.replace(/[^\p{L}\p{N}]/gu, '').length;

const hasPicture = (page) => [...page.objects()].some(({ type }) => type !== 'text');

/** The text of each page, from whichever reader finds more, and the pages that look scanned. */
export async function readPdfText(document, bytes) {
    const deadline = Date.now() + TEXT_TIME_MS;
    const pageCount = document.getPageCount();
    const pages = [];
    const drawn = [];
    let length = 0;
    while (pages.length < pageCount && length < MAX_TEXT_LENGTH && Date.now() < deadline) {
        const page = document.getPage(pages.length);
        // PDFium marks a hyphen that only breaks a word across lines.
        const text = page.getText().replaceAll('\ufffe', '').replaceAll('\x02', '');
        if (letterCount(text) < FEW_LETTERS && hasPicture(page)) drawn.push(pages.length);
        length += text.length;
        pages.push(text);
    }
    const second = await textByCharacterMaps(bytes, deadline - TEXT_TIME_MS / 2).catch(() => []);
    for (const [index, { text, fields }] of second.slice(0, pages.length).entries()) {
        const findsMore = letterCount(text) > letterCount(pages[index]) * 1.1;
        pages[index] = [findsMore ? text : pages[index], ...fields].join('\n');
    }
    const scannedPages = drawn.filter((index) => letterCount(pages[index]) < FEW_LETTERS);
    return { text: pages.join('\n\n'), truncated: pages.length < pageCount, scannedPages };
}
