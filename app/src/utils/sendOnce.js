import { ALREADY_SAVED, isTemporary } from '../../../domain/errors.js';
import { newKey } from './keys.js';

/**
 * Returns `sendOnce(values, send)` for one form. Sending the same values after a lost reply makes
 * one record. Changed values are refused if the earlier ones did arrive, so that the user learns
 * of it; sending them again after that is a new write.
 */
export function createSendOnce() {
    let idempotencyKey = newKey();
    let unanswered = [];

    return async (values, send) => {
        const sent = JSON.stringify(values);
        const isCorrection = unanswered.some((earlier) => earlier !== sent);
        try {
            return await send({ ...values, idempotencyKey, isCorrection });
        } catch (error) {
            if (isTemporary(error)) unanswered.push(sent);
            if (error.code === ALREADY_SAVED) [idempotencyKey, unanswered] = [newKey(), []];
            throw error;
        }
    };
}
