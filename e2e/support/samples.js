import { buffer } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import yazl from 'yazl';

/** A PDF whose pages say "Clause 1", "Clause 2" and so on. */
export async function clausesPdf(pageCount, { password } = {}) {
    const pdf = await PDFDocument.create();
    for (let page = 1; page <= pageCount; page += 1) {
        pdf.addPage([600, 800]).drawText(`Clause ${page}`, { x: 60, y: 700 });
    }
    if (password) pdf.encrypt({ userPassword: password });
    return Buffer.from(await pdf.save());
}

export const picture = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });

export function wordFile(words) {
    const schemas = 'http://schemas.openxmlformats.org';
    const parts = {
        '[Content_Types].xml': `<Types xmlns="${schemas}/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
        'word/document.xml': `<w:document xmlns:w="${schemas}/wordprocessingml/2006/main"><w:body><w:p><w:r><w:t>${words}</w:t></w:r></w:p></w:body></w:document>`,
    };
    const zip = new yazl.ZipFile();
    for (const [name, xml] of Object.entries(parts)) zip.addBuffer(Buffer.from(xml), name);
    zip.end();
    return buffer(zip.outputStream);
}
