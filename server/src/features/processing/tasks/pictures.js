import sharp from 'sharp';
import { TaskFailure } from '../../../infra/workers/pool.js';

const MAX_PIXELS = 250_000_000;
const THUMBNAIL_SIDE = 480;
export const PREVIEW_SIDE = 2048;
// The tag of EXIF's GPS directory, in both byte orders.
const GPS_TAGS = ['8825', '2588'].map((hex) => Buffer.from(hex, 'hex'));

sharp.cache(false);
sharp.concurrency(1);

const load = (bytes, page) => sharp(bytes, { failOn: 'none', limitInputPixels: false, page });

/** The picture as it is meant to be seen, turned and mirrored as its camera noted. */
export async function openPicture(bytes, page) {
    const { width, height, compression } = await load(bytes, page).metadata();
    if (width * height > MAX_PIXELS) throw new TaskFailure('tooComplex');
    if (compression !== 'hevc') return load(bytes, page).autoOrient();

    const { default: decodeHeic } = await import('heic-decode');
    const { data, ...size } = await decodeHeic({ buffer: bytes });
    return sharp(data, { raw: { ...size, channels: 4 } });
}

export const within = (picture, side) =>
    picture
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' });

export async function previewsOf(picture) {
    const preview = await within(picture, PREVIEW_SIDE).jpeg({ quality: 82 }).toBuffer();
    const thumbnail = await within(sharp(preview), THUMBNAIL_SIDE).jpeg().toBuffer();
    return { preview, thumbnail };
}

export const countPictures = async (bytes) => {
    const { format, pages = 1 } = await load(bytes).metadata();
    return format === 'tiff' ? pages : 1;
};

export async function hasLocation(bytes) {
    const { exif, xmp } = await load(bytes).metadata();
    return GPS_TAGS.some((tag) => exif?.includes(tag)) || Boolean(xmp?.includes('GPS'));
}

/** The same picture, upright, with no metadata but its colour profile. */
export async function withoutMetadata({ bytes, mime }) {
    const picture = (await openPicture(bytes)).keepIccProfile();
    const keepsFormat = /png|webp/.test(mime);
    return (keepsFormat ? picture : picture.jpeg({ quality: 92 })).toBuffer();
}
