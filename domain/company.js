import { z } from 'zod';
import { queuedWriteFields, text } from './fields.js';
import { REQUEST_TYPES } from './requests.js';
import { plainNumber, ungrouped } from './typedNumbers.js';

export const APPROVAL_LEVELS = [1, 2, 3];
export const DEFAULT_RADIUS_M = 150;
export const MAX_SITES = 1000;

export function withDefaultSettings({ approvalLevels, ...settings }) {
    const oneLevelEach = Object.fromEntries(REQUEST_TYPES.map((type) => [type, 1]));
    return {
        allowCheckInWithoutPhoto: false,
        workingDays: [1, 2, 3, 4, 5],
        ...settings,
        approvalLevels: { ...oneLevelEach, ...approvalLevels },
    };
}

export const settingChanges = z
    .object({
        approvalLevels: z.partialRecord(
            z.enum(REQUEST_TYPES),
            z.literal(APPROVAL_LEVELS, 'Choose 1, 2 or 3 approval levels'),
        ),
        allowCheckInWithoutPhoto: z.boolean(),
        workingDays: z
            .array(z.int().min(1).max(7))
            .min(1, 'Choose at least one working day')
            .max(7)
            .transform((days) => [...new Set(days)].sort()),
    })
    .partial();

/** A number, or text that `read` makes one of. */
const typedNumber = (read, min, max, message) =>
    z.preprocess(
        (value) => (typeof value === 'string' ? read(plainNumber(value)) : value),
        z.number(message).min(min, message).max(max, message),
    );

/** Reads degrees with a sign, or with the letter of the `positive` or `negative` hemisphere. */
const degrees = (positive, negative) => (typed) => {
    const [, sign, digits, letter] =
        /^([+-]?)(\d+(?:[.,]\d+)?) ?°? ?([A-Z]?)$/.exec(typed.toUpperCase()) ?? [];
    if (!digits || (letter && (sign || ![positive, negative].includes(letter)))) return NaN;
    return Number((letter === negative ? '-' : sign) + digits.replace(',', '.'));
};

export const position = {
    lat: typedNumber(degrees('N', 'S'), -90, 90, 'Enter a latitude from -90 to 90, like 52.52'),
    lng: typedNumber(
        degrees('E', 'W'),
        -180,
        180,
        'Enter a longitude from -180 to 180, like 13.405',
    ),
};

const RADIUS_RULE = 'Enter whole metres from 1 to 100000';
const metres = (typed) => Number(/^\d+$/.exec(ungrouped(typed))?.[0]);
const radiusM = typedNumber(metres, 1, 100_000, RADIUS_RULE).refine(Number.isInteger, RADIUS_RULE);
const site = z.object({ name: text('Name', { max: 120 }), ...position, radiusM });

export const newSite = site.extend({
    radiusM: radiusM.default(DEFAULT_RADIUS_M),
    ...queuedWriteFields,
});
export const siteChanges = site.partial();
