import { ALREADY_SAVED, isTemporary } from '../../../domain/errors.js';
import { newKey } from './keys.js';

/**
 * Returns `sendOnce(values, send, amend?)` for one form. Sending again after a lost reply makes one
 * record. If the values have changed since, `amend(record, values)` applies them to it. With
 * no `amend` they are refused if the earlier ones did arrive, so that the user learns of it; sending
 * them again after that is a new write.
 */
export function createSendOnce() {
    let idempotencyKey = newKey();
    let unanswered = [];

    return async (values, send, amend) => {
        const sent = JSON.stringify(values);
        const isCorrection = unanswered.some((earlier) => earlier !== sent);
        try {
            const saved = await send({
                ...values,
                idempotencyKey,
                isCorrection: isCorrection && !amend,
            });
            return isCorrection && amend ? await amend(saved, values) : saved;
        } catch (error) {
            if (isTemporary(error)) unanswered.push(sent);
            if (error.code === ALREADY_SAVED) [idempotencyKey, unanswered] = [newKey(), []];
            throw error;
        }
    };
}
