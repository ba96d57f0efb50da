import { invalid, Refusal, tooLarge } from '../../../domain/errors.js';

const UNSTORABLE_TEXT = ['22021', '22P05'];
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** Turns whatever was thrown into the one error shape. Only our own faults are logged. */
export function toRefusal(error, log) {
    if (error instanceof Refusal) return error;
    if (error.statusCode === 413) return tooLarge('The request is too large');
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new Refusal(error.statusCode, 'MALFORMED', error.message);
    }
    if (UNSTORABLE_TEXT.includes(error.code)) {
        return invalid('The text contains a character we cannot store');
    }
    log.error({ err: error }, 'request failed');
    return DISK_FULL.includes(error.code)
        ? new Refusal(507, 'DISK_FULL', "The server's disk is full. Tell your admin.")
        : new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server. Try again.');
}

/** The same for a socket, where no HTTP status travels beside it. */
export function toSocketError(error, log) {
    const refusal = toRefusal(error, log);
    return { ...refusal.toJSON(), status: refusal.status };
}
