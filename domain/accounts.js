import { z } from 'zod';
import { id, text } from './fields.js';
import { plainNumber } from './typedNumbers.js';

export const ROLES = ['employee', 'manager', 'admin'];
export const MIN_PASSWORD_LENGTH = 8;

const handle = (label) =>
    text(label, { max: 64 })
        .toLowerCase()
        .regex(/^[\p{L}\p{N}._@+-]*$/u, `${label} can have letters, digits and . _ @ + - only`);

const anyPassword = z.string('Enter your password').min(1, 'Enter your password').max(1000);
const newPassword = z
    .string('Enter a password')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(200, 'Use at most 200 characters');

// It is read out or copied to its owner, who could not know of a space at either end.
const issuedPassword = newPassword.refine(
    (typed) => typed === typed.trim(),
    'Remove the space at the start or end',
);

const email = text('Email', { max: 254, required: false }).regex(
    /^([^\s@]+@[^\s@]+)?$/,
    'Enter an email address like name@company.com',
);
const phone = text('Phone', { max: 40, required: false })
    .overwrite(plainNumber)
    .regex(/^([+(]*\d[\d\s()./+x#-]*)?$/, 'Enter a phone number like +49 30 1234567');

export const credentials = z.object({
    companyCode: text('Company code', { max: 200 }).toLowerCase(),
    username: text('Username', { max: 200 }).toLowerCase(),
    password: anyPassword,
});

export const passwordChange = z.object({ currentPassword: anyPassword, newPassword });
export const passwordConfirmation = z.object({ password: anyPassword });

const accountDetails = z.object({
    fullName: text('Full name', { max: 120 }),
    role: z.enum(ROLES, 'Choose employee, manager or admin'),
    managerId: id.nullish(),
    email: email.optional(),
    phone: phone.optional(),
});

export const newAccount = accountDetails.extend({
    username: handle('Username'),
    password: issuedPassword,
    mustChangePassword: z.boolean().default(true),
});

export const accountChanges = accountDetails.extend({ active: z.boolean() }).partial();
export const profileChanges = z.object({ phone, avatarId: id.nullable() }).partial();
export const passwordReset = z.object({ password: issuedPassword });

function isTimeZone(timeZone) {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
}

export const newCompany = z.object({
    code: handle('Company code'),
    name: text('Company name', { max: 120 }),
    timezone: text('Time zone', { max: 64 }).refine(
        isTimeZone,
        'Name the time zone like Europe/Berlin',
    ),
    admin: handle('Admin username'),
    password: newPassword,
});
