const KINDS = [
    ['pdf', /^application\/pdf$/, 'pdf'],
    ['image', /^image\/(?!svg)/, 'jpg jpeg png gif webp heic heif avif tif tiff'],
    ['csv', /^text\/(csv|tab-separated)/, 'csv tsv'],
    ['word', /wordprocessing|msword|opendocument\.text|rtf/, 'doc docx odt rtf'],
    ['sheet', /spreadsheet|ms-excel/, 'xls xlsx ods'],
    ['slides', /presentation|powerpoint/, 'ppt pptx odp'],
    ['archive', /zip|x-tar|x-7z|rar/, 'zip tar gz 7z rar'],
    ['audio', /^audio\//, 'mp3 m4a wav ogg'],
    ['video', /^video\//, 'mp4 mov webm'],
    ['text', /^text\/|json|xml/, 'txt md log json xml html svg'],
];

/** By its extension, since that is what its sender meant it to be, or else by its type. */
export function fileKind({ name = '', mime }) {
    const extension = name.match(/\.([^.]+)$/)?.[1].toLowerCase();
    const [kind] = KINDS.find(([, , extensions]) => extensions.split(' ').includes(extension)) ??
        KINDS.find(([, pattern]) => pattern.test(mime ?? '')) ?? ['other'];
    return kind;
}

const SHOWN_VARIANTS = {
    pdf: 'content',
    image: 'preview',
    text: 'text',
    csv: 'text',
    word: 'text',
    sheet: 'text',
    slides: 'text',
};

/** What the viewer fetches to show this file, if it can show it at all. */
export const shownVariant = (file) => SHOWN_VARIANTS[fileKind(file)];

/** What a preview of this text leaves out, if anything. */
export function whatIsLost(kind, text) {
    if (!['csv', 'text'].includes(kind))
        return 'This is the text alone, without layout or pictures.';
    return text.includes('\ufffd') && 'This file is not UTF-8 text, so some of it cannot be shown.';
}
