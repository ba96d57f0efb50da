import { z } from 'zod';

export const PUSH_TYPES = [
    'message',
    'call',
    'task_assigned',
    'approval_needed',
    'request_decided',
    'signature_needed',
];

export const deviceRegistration = z.object({
    pushToken: z.string().regex(/^[!-~]{1,1024}$/, 'Invalid token'),
    platform: z.enum(['android', 'ios', 'web']),
});

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 22:00');

export const quietHours = z
    .object({ from: clockTime, to: clockTime })
    .refine(({ from, to }) => from !== to, {
        path: ['to'],
        error: 'The end must differ from the start',
    });

export const settingsChange = z
    .object({
        types: z.partialRecord(z.enum(PUSH_TYPES), z.boolean()),
        mentionsOnly: z.boolean(),
        quietHours: quietHours.nullable(),
        quietDays: z.array(z.int().min(0).max(6)).max(7),
        timezone: z.string().min(1).max(64),
    })
    .partial();

/** `quietDays` count from Sunday, 0. */
export const DEFAULT_SETTINGS = {
    types: Object.fromEntries(PUSH_TYPES.map((type) => [type, true])),
    mentionsOnly: false,
    quietHours: null,
    quietDays: [],
};

export const withChange = (settings, change) => ({
    ...settings,
    ...change,
    types: { ...settings.types, ...change.types },
});

/** Whether a local `weekday` and `time` (22:30) are quiet. The start is, and the end is not. */
export function isQuiet({ quietHours: hours, quietDays }, { weekday, time }) {
    if (quietDays.includes(weekday)) return true;
    if (!hours) return false;
    const [hasBegun, hasEnded] = [time >= hours.from, time >= hours.to];
    return hours.from < hours.to ? hasBegun && !hasEnded : hasBegun || !hasEnded;
}

/** `isAddressed` says that a message is a direct one, or mentions the person. */
export const wantsPush = ({ types, mentionsOnly }, type, isAddressed) =>
    types[type] && (type !== 'message' || !mentionsOnly || isAddressed);
