import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.js';
import { countCharacters } from './text.js';

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Invalid id');
export const idParams = z.object({ id });

/** An ISO 8601 instant with any offset, given back in UTC. */
export const instant = z.iso
    .datetime({ offset: true })
    .transform((value) => new Date(value).toISOString());

/** Typed text, trimmed and in NFC. It is refused past `max` characters and never cut. */
export function text(label, { max, required = true }) {
    const limit = max.toLocaleString('en-US');
    const missing = `${label} is required`;
    const schema = z
        .string({ error: ({ input }) => (input == null ? missing : `${label} must be text`) })
        .trim()
        .normalize('NFC')
        // Half of a surrogate pair is no character, and the databases would not agree on it.
        .overwrite((value) => value.replace(/\p{Cs}/gu, '\ufffd'))
        .refine((value) => value.length <= max || countCharacters(value) <= max, {
            error: `${label} can have at most ${limit} characters`,
        })
        .refine((value) => !value.includes('\0'), `${label} contains a character we cannot store`);
    return required ? schema.min(1, missing) : schema;
}

export const pageQuery = z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(4000).optional(),
});

/** Spread into the body of every write that the outbox may send. */
export const queuedWriteFields = {
    isCorrection: z.boolean().optional(),
    idempotencyKey: z
        .string()
        .regex(/^[ -~]{1,200}$/, 'Invalid key')
        .optional(),
    deviceTime: instant.optional(),
    deviceNow: instant.optional(),
};
