import { z } from 'zod';
import { id, queuedWriteFields } from './fields.js';
import { fileName } from './files.js';

/** What to tell a person about a file that the server could not read, by its `problem`. */
export const PROBLEM_TEXT = {
    locked: 'This file is locked with a password, so it has no preview. It still downloads.',
    damaged: 'This file looks damaged, so it has no preview. It still downloads.',
    tooComplex: 'This file is too complex to preview. It still downloads.',
};

export const MAX_SCAN_PAGES = 50;
export const MAX_OCR_PAGES = 200;
export const MAX_TEXT_LENGTH = 4_000_000;

export const newScan = z.object({
    uploadIds: z
        .array(id)
        .min(1, 'Add at least one page')
        .max(MAX_SCAN_PAGES, `A scan can have at most ${MAX_SCAN_PAGES} pages`),
    name: fileName,
    folderId: id.nullish(),
    ...queuedWriteFields,
});
