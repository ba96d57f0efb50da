import { readFile } from 'node:fs/promises';
import * as fontkit from '@cantoo/fontkit';
import { degrees, drawImage, drawText, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { TaskFailure } from '../../../infra/workers/pool.js';

const FONT = new URL(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
const UPRIGHT = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };
const INK = rgb(0.07, 0.09, 0.15);

async function embedSignature(document, png) {
    try {
        const picture = sharp(png)
            .trim()
            .resize(600, 300, { fit: 'inside', withoutEnlargement: true });
        return await document.embedPng(await picture.png().toBuffer());
    } catch {
        throw new TaskFailure('badImage');
    }
}

/** The drawing of one signature over its name and time, `width` by `height`, turned to stay upright. */
export async function drawMark(document, { image, names, at }, { width, height, rotation }) {
    document.registerFontkit(fontkit);
    const font = await document.embedFont(await readFile(FONT), { subset: true });
    const known = new Set(font.getCharacterSet());
    const name = names.find((text) =>
        [...text].every((letter) => known.has(letter.codePointAt(0))),
    );
    const signature = await embedSignature(document, image);

    const lineHeight = height * 0.16;
    const write = (text, line) =>
        drawText(font.encodeText(text), {
            ...UPRIGHT,
            font: 'Caption',
            color: INK,
            size: Math.min(lineHeight * 0.8, width / font.widthOfTextAtSize(text, 1)),
            x: 0,
            y: (line + 0.25) * lineHeight,
        });
    const operators = [
        ...drawImage('Signature', {
            ...UPRIGHT,
            x: 0,
            y: 2 * lineHeight,
            ...signature.scaleToFit(width, height - 2 * lineHeight),
        }),
        ...write(name, 1),
        ...write(`${at.slice(0, 10)} ${at.slice(11, 16)} UTC`, 0),
    ];

    const [cos, sin] = [Math.cos, Math.sin].map((part) =>
        Math.round(part((rotation * Math.PI) / 180)),
    );
    return document.context.register(
        document.context.formXObject(operators, {
            BBox: [0, 0, width, height],
            Matrix: [cos, sin, -sin, cos, 0, 0],
            Resources: { XObject: { Signature: signature.ref }, Font: { Caption: font.ref } },
        }),
    );
}
