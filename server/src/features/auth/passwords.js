import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { tooFast } from '../../../../domain/errors.js';
import { now } from '../../infra/ids.js';

const MAX_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MS = 10 * 60_000;
// Guesses at many accounts at once would otherwise queue up behind the slow hash without end.
const MAX_CHECKS_WAITING = 300;
// No look-alikes, since an issued password is read from paper or over the phone.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

let checksWaiting = 0;

export const hashPassword = (password) => hash(password.normalize('NFKC'));

export function generatePassword() {
    const pick = () => ALPHABET[randomInt(ALPHABET.length)];
    return Array.from({ length: 4 }, () => pick() + pick() + pick() + pick()).join('-');
}

export const forgetAttempts = (db, account) =>
    db.deleteFrom('passwordAttempts').where('account', '=', account).execute();

// Counted before the password is checked, so that guesses sent all at once count too.
async function countAttempt(db, account) {
    await db
        .deleteFrom('passwordAttempts')
        .where('account', '=', account)
        .where('expiresAt', '<', now())
        .execute();
    const { count, expiresAt } = await db
        .insertInto('passwordAttempts')
        .values({ account, count: 1, expiresAt: now(ATTEMPT_WINDOW_MS) })
        .onConflict((conflict) =>
            conflict
                .column('account')
                .doUpdateSet((eb) => ({ count: eb('passwordAttempts.count', '+', 1) })),
        )
        .returningAll()
        .executeTakeFirst();
    if (count <= MAX_ATTEMPTS) return;
    const minutes = Math.ceil((Date.parse(expiresAt) - Date.now()) / 60_000);
    throw tooFast(`Too many wrong passwords. Try again in ${minutes} min, or ask your admin.`);
}

/** Throttled per account. One that does not exist takes as long, and is throttled alike. */
export async function isRightPassword(db, { id, passwordHash }, password) {
    if (checksWaiting >= MAX_CHECKS_WAITING) throw tooFast('The server is busy. Try again.');
    checksWaiting += 1;
    try {
        await countAttempt(db, id);
        if (!passwordHash) return await hashPassword(password).then(() => false);
        const isRight = await verify(passwordHash, password.normalize('NFKC'));
        if (isRight) await forgetAttempts(db, id);
        return isRight;
    } finally {
        checksWaiting -= 1;
    }
}
