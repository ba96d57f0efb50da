import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it neither throws nor returns false or null, and returns its result. */
export async function eventually(check, timeoutMs = 30_000) {
    for (const deadline = Date.now() + timeoutMs; ; await sleep(25)) {
        try {
            const result = await check();
            if (result !== false && result !== null) return result;
            throw new Error(`never became true: ${check}`);
        } catch (error) {
            if (Date.now() > deadline) throw error;
        }
    }
}
