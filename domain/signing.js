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

export const savedSignature = z.object({ signatureImageId: id.nullable() });

/** The box of one signature, as fractions of the page as shown. A placement is its top left. */
export const MARK = { width: 0.22, height: 0.07 };

export const keptOnPage = ({ page, x, y }) => ({
    page,
    x: Math.max(0, Math.min(x, 1 - MARK.width)),
    y: Math.max(0, Math.min(y, 1 - MARK.height)),
});

const overlaps = (a, b) =>
    a.page === b.page &&
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height;

/** The first free slot from the foot of the last page up, four to a row. */
export function freeSlot({ pageCount, takenBoxes }) {
    const slots = Array.from({ length: 48 }, (_, index) => ({
        page: pageCount,
        x: 0.03 + (index % 4) * 0.24,
        y: 0.91 - Math.floor(index / 4) * 0.075,
    }));
    return (
        slots.find((slot) => !takenBoxes.some((box) => overlaps({ ...slot, ...MARK }, box))) ??
        slots[0]
    );
}

export const FILE_CHANGED = 'The file was changed after signing started, so it cannot be signed';

/** Why this person cannot sign now, or null if they can. */
export function whyCannotSign(flow, userId) {
    const place = flow.signerIds.indexOf(userId);
    if (place < 0) return 'You are not one of the signers';
    if (place < flow.currentIndex) return 'You have signed';
    if (flow.status !== 'in_progress') return 'Signing has ended';
    if (flow.fileChanged) return FILE_CHANGED;
    return place > flow.currentIndex ? 'Waiting for previous signer' : null;
}
