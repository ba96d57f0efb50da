const OFFICE_FORMATS = [
    [/wordprocessingml|ms-word\.(document|template)/, 'docx'],
    [/spreadsheetml|ms-excel\.(sheet|template)\.macro/, 'xlsx'],
    [/presentationml|ms-powerpoint\.(presentation|slideshow|template)/, 'pptx'],
    [/opendocument\.text/, 'odt'],
    [/opendocument\.spreadsheet/, 'ods'],
    [/opendocument\.presentation/, 'odp'],
    [/\/rtf$/, 'rtf'],
];

export const officeFormatOf = (mime) => OFFICE_FORMATS.find(([types]) => types.test(mime))?.[1];

// SVG is left out on purpose: it is a program for a renderer, and uploads are never run.
export const isPicture = (mime) => /^image\/(jpeg|png|webp|gif|tiff|avif|hei[cf])/.test(mime);

/** Which reader a file needs, if the server has one. */
export function readerOf(mime) {
    if (mime === 'application/pdf') return 'pdf';
    if (isPicture(mime)) return 'picture';
    if (officeFormatOf(mime)) return 'office';
    return /^text\/|^application\/(json|xml|x-sql|sql|toml)$/.test(mime) ? 'text' : undefined;
}
