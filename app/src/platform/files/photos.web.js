import { PHOTO_QUALITY, SCALED_SIDE } from './photoSize.js';

/** A bitmap or a video's frame as an image file whose longer side is at most `maxSide`. */
export function encodePicture(source, { width, height, maxSide, type }) {
    const scale = Math.min(1, maxSide / Math.max(width, height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(width * scale));
    canvas.height = Math.max(1, Math.round(height * scale));
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, canvas.width, canvas.height);
    return new Promise((resolve) => canvas.toBlob(resolve, type, PHOTO_QUALITY));
}

/** Leaves alone what is small already, may be animated, or the browser cannot read. */
export async function scaledDown(file) {
    if (!['image/jpeg', 'image/png'].includes(file.type)) return file;
    const bitmap = await createImageBitmap(file).catch(() => null);
    if (!bitmap) return file;
    const { width, height } = bitmap;
    const scaled =
        Math.max(width, height) > SCALED_SIDE &&
        (await encodePicture(bitmap, { width, height, maxSide: SCALED_SIDE, type: file.type }));
    bitmap.close();
    return scaled || file;
}
