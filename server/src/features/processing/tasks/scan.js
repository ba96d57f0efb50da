import { PDFDocument } from '@cantoo/pdf-lib';
import { openPicture, within } from './pictures.js';

// About 200 dots an inch on A4, whose long side the pages take.
const PAGE_PIXELS = 2400;
const PAGE_POINTS = 842;

export const toScannedPage = async (bytes) =>
    within(await openPicture(bytes), PAGE_PIXELS)
        .jpeg({ quality: 75 })
        .toBuffer();

export async function bindPages(jpegs) {
    const document = await PDFDocument.create();
    for (const jpeg of jpegs) {
        const image = await document.embedJpg(new Uint8Array(jpeg));
        const size = image.scaleToFit(PAGE_POINTS, PAGE_POINTS);
        document.addPage([size.width, size.height]).drawImage(image, size);
    }
    return Buffer.from(await document.save());
}
