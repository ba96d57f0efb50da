import { PDFArray, PDFDict, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { freeSlot, MARK } from '../../../../../domain/signing.js';
import { TaskFailure } from '../../../infra/workers/pool.js';
import { renderPage, withPdf } from '../../processing/tasks/pdf.js';
import { drawMark } from './mark.js';
import { spaceOf } from './pageSpace.js';

const PRINTED_AND_LOCKED = 4 | 64 | 128;
const ANNOTATIONS_ALLOWED = 3;
const MAX_TAKEN_BOXES = 200;

const follow = (start, ...keys) =>
    keys.reduce(
        (node, key) => node?.lookup?.(typeof key === 'string' ? PDFName.of(key) : key),
        start,
    );

async function load(pdf) {
    const options = {
        forIncrementalUpdate: true,
        updateMetadata: false,
        ignoreEncryption: true,
        preserveXFA: true,
    };
    const document = await PDFDocument.load(pdf, options);
    // The library would write unencrypted objects into it, which no reader can open.
    if (document.isEncrypted) throw new TaskFailure('locked');
    return document;
}

/** Appends a signature as an annotation, so the bytes before it and their certificates stay valid. */
export async function stamp({ pdf, placement, ...signer }) {
    const document = await load(pdf);
    const { context } = document;
    const page = document.getPage(placement.page - 1);
    const { rotation, shownSize, toRect } = spaceOf(page);
    const size = { width: MARK.width * shownSize[0], height: MARK.height * shownSize[1], rotation };

    const annotation = context.obj({
        Type: 'Annot',
        Subtype: 'Stamp',
        Rect: toRect({ ...placement, ...MARK }),
        F: PRINTED_AND_LOCKED,
        P: page.ref,
        T: PDFHexString.fromText(signer.names[0]),
        Contents: PDFHexString.fromText(`Signed by ${signer.names[0]} at ${signer.at}`),
        M: PDFString.fromDate(new Date(signer.at)),
        AP: { N: await drawMark(document, signer, size) },
    });
    // Not addAnnot, which also rewrites the page's contents.
    const earlier = page.node.Annots()?.asArray() ?? [];
    page.node.set(PDFName.of('Annots'), context.obj([...earlier, context.register(annotation)]));
    return document.save({ useObjectStreams: false });
}

function requireChangesAllowed({ catalog }) {
    const certification = follow(catalog, 'Perms', 'DocMDP');
    const allowed = follow(certification, 'Reference', 0, 'TransformParams', 'P')?.asNumber();
    if (certification && allowed !== ANNOTATIONS_ALLOWED) throw new TaskFailure('certified');
}

function boxesTaken(page, number) {
    const { toBox } = spaceOf(page);
    return (page.node.Annots()?.asArray() ?? [])
        .map((entry) => page.doc.context.lookup(entry))
        .filter(
            (annotation) =>
                annotation instanceof PDFDict && /Stamp|Widget/.test(follow(annotation, 'Subtype')),
        )
        .map((annotation) => follow(annotation, 'Rect'))
        .filter((rect) => rect instanceof PDFArray && rect.size() === 4)
        .slice(0, MAX_TAKEN_BOXES)
        .map((rect) => ({ page: number, ...toBox(rect.asRectangle()) }));
}

const lastPageOf = (pdf) =>
    withPdf(pdf, async (document) => {
        const pageCount = document.getPageCount();
        return {
            pageCount,
            pixels: await (await renderPage(document, pageCount - 1, 200)).toBuffer(),
        };
    });

/** Tries a signature, so that a PDF on which it would not show is refused before anyone is asked. */
export async function inspect(pdf) {
    const before = await lastPageOf(pdf);
    const document = await load(pdf);
    requireChangesAllowed(document);
    const pageCount = document.getPageCount();
    const layout = {
        pageCount,
        takenBoxes: boxesTaken(document.getPage(pageCount - 1), pageCount),
    };

    const image = await sharp({
        create: { width: 90, height: 30, channels: 3, background: '#c0f' },
    })
        .png()
        .toBuffer();
    const trial = {
        pdf,
        image,
        names: ['Trial'],
        at: new Date().toISOString(),
        placement: freeSlot(layout),
    };
    const after = await lastPageOf(await stamp(trial));
    const isSound =
        before.pageCount === pageCount &&
        after.pageCount === pageCount &&
        !after.pixels.equals(before.pixels);
    if (!isSound) throw new TaskFailure('damaged');
    return layout;
}
