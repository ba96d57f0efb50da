import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A PDF of blank pages, each `{rotation?, crop?, words?}`. */
export async function pdfOf(...pages) {
    const document = await PDFDocument.create();
    for (const { rotation = 0, crop, words } of pages) {
        const page = document.addPage([595, 842]);
        page.setRotation(degrees(rotation));
        if (crop) page.setCropBox(...crop);
        if (words) page.drawText(words, { x: 60, y: 760, size: 16, lineHeight: 26 });
    }
    return Buffer.from(await document.save());
}

const SCRAWL =
    '<path d="M10 70C40 0 50 90 70 50S100 20 110 60 150 10 160 55 200 70 230 30" fill="none" stroke="#1e40af" stroke-width="4"/>';

export const signaturePng = (drawing = SCRAWL) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="80">${drawing}</svg>`,
        ),
    )
        .png()
        .toBuffer();

export async function startSigning(starter, signers, pdf, name = 'Contract.pdf') {
    const file = await starter.addFile(name, pdf ?? (await pdfOf({ words: 'Terms' })));
    return starter.post('/signature-flows', {
        fileId: file.id,
        signerIds: signers.map(({ id }) => id),
    });
}

export async function signingBody(person, flow, { drawing, ...extra } = {}) {
    const image = await person.addFile('signature.png', await signaturePng(drawing), {
        purpose: 'signature',
    });
    const { confirmToken } = await person.post('/auth/confirm', person.credentials);
    const { currentSha256 } = await person.get(`/signature-flows/${flow.id}`);
    return { confirmToken, sha256: currentSha256, signatureImageId: image.id, ...extra };
}

export const signAs = async (person, flow, extra) =>
    person.post(`/signature-flows/${flow.id}/sign`, await signingBody(person, flow, extra));
