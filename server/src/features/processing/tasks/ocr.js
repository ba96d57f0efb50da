import sharp from 'sharp';
import { createWorker, OEM } from 'tesseract.js';
import { toPassages } from './passages.js';
import { renderPage, withPdf } from './pdf.js';
import { openPicture, within } from './pictures.js';

const PAGE_SIDE = 2600;
const SURE = 70;
const READABLE = 55;

let engine;

async function startEngine({ languages, folder }) {
    const options = { langPath: folder, cacheMethod: 'none' };
    const worker = await createWorker(languages, OEM.LSTM_ONLY, options);
    // Sauvola's local threshold, which copes with the shadow of a hand or a phone.
    await worker.setParameters({ thresholding_method: '2', tessedit_pageseg_mode: '3' });
    return worker;
}

async function recognise(image, angle) {
    const turned = angle ? await sharp(image).rotate(angle).png().toBuffer() : image;
    const { data } = await engine.recognize(turned, { rotateAuto: true }, { blocks: true });
    const lines = (data.blocks ?? []).flatMap(({ paragraphs }) =>
        paragraphs.flatMap((p) => p.lines),
    );
    const readable = lines.filter(({ words }) => words.some((word) => word.confidence > READABLE));
    const sureWords = lines.flatMap(({ words }) => words).filter((word) => word.confidence > SURE);
    return {
        text: readable.map((line) => line.text).join(''),
        score: sureWords.filter((word) => word.text.length > 2).length,
        isSettled: !lines.length || data.confidence > SURE,
    };
}

/** A page may have gone through the scanner sideways or upside down. */
async function readPage(picture) {
    const image = await within(picture, PAGE_SIDE).greyscale().png().toBuffer();
    let best;
    for (const angle of [0, 180, 90, 270]) {
        const attempt = await recognise(image, angle);
        if (!best || attempt.score > best.score) best = attempt;
        if (attempt.isSettled) break;
    }
    return best.text;
}

/** Reads `pages` of a PDF or a picture, and returns the passages of `earlierText` followed by them. */
export async function recognisePages({ bytes, mime, pages, earlierText, ...models }) {
    engine ??= await startEngine(models);
    const texts = [earlierText];
    for (const page of pages) {
        const picture =
            mime === 'application/pdf'
                ? await withPdf(bytes, (document) => renderPage(document, page, PAGE_SIDE))
                : await openPicture(bytes, page || undefined);
        texts.push(await readPage(picture));
    }
    return toPassages(texts.filter((text) => text.trim()).join('\n'));
}
