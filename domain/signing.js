import { z } from 'zod';
import { id, text } from './fields.js';
import { MAX_SIGNABLE_BYTES } from './limits.js';

export const MAX_SIGNERS = 10;

export function whyNotSignable({ mime, sizeBytes }) {
    if (mime !== 'application/pdf') return 'Only PDF files can be signed';
    return sizeBytes > MAX_SIGNABLE_BYTES ? 'Only PDFs up to 25 MB can be signed' : null;
}

export const isTurnOf = (flow, userId) =>
    flow.status === 'in_progress' && flow.signerIds[flow.currentIndex] === userId;

export const newFlow = z.object({
    fileId: id,
    signerIds: z
        .array(id)
        .min(1, 'Add at least one signer')
        .max(MAX_SIGNERS, `A document can have at most ${MAX_SIGNERS} signers`)
        .refine((ids) => new Set(ids).size === ids.length, 'Each person can sign only once'),
});

const fraction = z.number().min(0).max(1);

export const signature = z.object({
    confirmToken: z.string().max(200),
    sha256: z.string().regex(/^[0-9a-f]{64}$/, 'Invalid hash'),
    signatureImageId: id,
    placement: z.object({ page: z.int().min(1), x: fraction, y: fraction }).optional(),
});

export const ending = z.object({
    reason: text('Reason', { max: 500, required: false }).optional(),
});
