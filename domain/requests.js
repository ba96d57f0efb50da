import { z } from 'zod';
import { calendarDate, countDates } from './companyTime.js';
import { id, queuedWriteFields, text } from './fields.js';
import { plainNumber, ungrouped } from './typedNumbers.js';

export const REQUEST_TYPES = ['leave', 'expense', 'overtime', 'other'];
export const REQUEST_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'];
const MAX_REQUEST_FILES = 10;
const MAX_REQUEST_DAYS = 366;

const AMOUNT_RULE = 'Enter an amount greater than 0 with at most 2 decimals, like 12.50';

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function withTwoDecimals(typed) {
    const [whole, cents = ''] = typed.split(/[.,]/);
    return `${Number(whole)}.${cents.padEnd(2, '0')}`;
}

// Text from end to end, since a binary fraction cannot hold every amount.
const amount = z
    .string(AMOUNT_RULE)
    .max(40, AMOUNT_RULE)
    .overwrite(plainNumber)
    .refine(
        (typed) => !THOUSANDS_OR_DECIMALS.test(typed),
        'Use at most 2 decimals. Write thousands like 1250 or 1,250.00',
    )
    .overwrite(ungrouped)
    .refine(
        (typed) => !typed || (/^\d{0,12}([.,]\d{0,2})?$/.test(typed) && /[1-9]/.test(typed)),
        AMOUNT_RULE,
    )
    .transform((typed) => (typed ? withTwoDecimals(typed) : null));

const date = calendarDate('Choose a date').nullable().default(null);

function problemsOf({ type, reason, startDate, endDate, amount, draft }) {
    const isLeave = !draft && type === 'leave';
    const days = startDate && endDate ? countDates(startDate, endDate) : 1;
    return [
        !draft && !reason && ['reason', 'Reason is required'],
        isLeave && !startDate && ['startDate', 'Choose the first day'],
        isLeave && !endDate && ['endDate', 'Choose the last day'],
        days < 1 && ['endDate', 'The last day cannot be before the first'],
        days > MAX_REQUEST_DAYS && ['endDate', `A request covers at most ${MAX_REQUEST_DAYS} days`],
        !draft && type === 'expense' && amount === null && ['amount', AMOUNT_RULE],
    ].filter(Boolean);
}

/** A `draft` may be unfinished, but what it has must be valid. */
export const requestDetails = z
    .object({
        type: z.enum(REQUEST_TYPES, 'Choose leave, expense, overtime or other'),
        reason: text('Reason', { max: 4000, required: false }).default(''),
        startDate: date,
        endDate: date,
        amount: amount.nullable().default(null),
        attachmentIds: z
            .array(id)
            .max(MAX_REQUEST_FILES, `Attach at most ${MAX_REQUEST_FILES} files`)
            .default([]),
        draft: z.boolean().default(false),
        ...queuedWriteFields,
    })
    .superRefine(
        (details, check) => {
            for (const [field, message] of problemsOf(details)) {
                check.addIssue({ code: 'custom', path: [field], message });
            }
        },
        // Also beside a bad amount, so that a form shows all of its problems at once.
        { when: ({ issues }) => issues.every(({ path }) => path?.[0] === 'amount') },
    );

export const decision = z.object({
    decision: z.enum(['approved', 'rejected'], 'Choose approved or rejected'),
    comment: text('Comment', { max: 2000, required: false }).nullish(),
});

export function statusAfter(steps) {
    if (steps.some((step) => step.decision === 'rejected')) return 'rejected';
    const allApproved = steps.length > 0 && steps.every((step) => step.decision === 'approved');
    return allApproved ? 'approved' : 'pending';
}

export const currentStep = ({ status, steps }) =>
    status === 'pending' ? steps.find((step) => step.decision === 'pending') : undefined;

export const awaitsDecisionBy = (request, userId) => currentStep(request)?.approverId === userId;
