import { z } from 'zod';
import { id, queuedWriteFields, text } from './fields.js';
import { MAX_NAME_LENGTH, MAX_UPLOAD_BYTES } from './limits.js';

const PURPOSES = ['document', 'chat', 'request', 'post', 'avatar', 'selfie', 'signature'];

export const UPLOAD_GONE = 'UPLOAD_GONE';
export const UPLOAD_INCOMPLETE = 'UPLOAD_INCOMPLETE';
export const UPLOAD_USED = 'UPLOAD_USED';
export const HASH_MISMATCH = 'HASH_MISMATCH';
export const QUOTA_EXCEEDED = 'QUOTA_EXCEEDED';
export const STORAGE_FULL = 'STORAGE_FULL';

export const FILE_TOO_LARGE_TEXT = `A file can be at most ${MAX_UPLOAD_BYTES / 1024 / 1024} MB`;

/** Control characters, halves of a character, and the overrides that disguise an extension. */
// eslint-disable-next-line no-control-regex
export const UNFIT_IN_NAMES = /[\u0000-\u001f\u007f-\u009f\u202d\u202e\ud800-\udfff]/gu;

export const fileName = text('Name', { max: MAX_NAME_LENGTH }).refine(
    (name) => name.search(UNFIT_IN_NAMES) < 0,
    'A name cannot have line breaks or control characters',
);

export const versionNumber = z.int().min(1).max(1_000_000_000);
export const versionInUrl = z.coerce.number().pipe(versionNumber);

export const onClash = z.enum(['refuse', 'keepBoth']);

export const uploadFields = {
    uploadId: id,
    sha256: z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{64}$/, 'Invalid hash')
        .optional(),
    ...queuedWriteFields,
};

export const newFile = z
    .object({
        ...uploadFields,
        name: fileName,
        purpose: z.enum(PURPOSES).default('document'),
        folderId: id.nullish(),
        onClash: onClash.optional(),
    })
    .refine(({ purpose, folderId }) => purpose === 'document' || !folderId, {
        error: 'Only documents go in folders',
        path: ['folderId'],
    });
