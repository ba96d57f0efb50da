import { Refusal } from '../../../../domain/errors.js';
import { backoffMs } from '../../utils/backoff.js';

/**
 * Background work that must end up done. Returns a function that asks for a run of
 * `work(isRunning)`: runs never overlap, and one that fails is repeated.
 */
export function repeatable(lifecycle, work) {
    let running = false;
    let busy = false;
    let due = false;
    let failures = 0;
    let timer;

    async function runIfDue() {
        if (busy) return;
        busy = true;
        clearTimeout(timer);
        try {
            while (running && due) {
                due = false;
                await work(() => running);
                failures = 0;
            }
        } catch (error) {
            if (!(error instanceof Refusal)) console.warn(error);
            const pause = due ? 0 : backoffMs(failures++, { maxMs: 60_000 });
            due = true;
            if (running) timer = setTimeout(runIfDue, pause);
        }
        busy = false;
    }

    lifecycle.on('start', () => void (running = true));
    lifecycle.on('resume', () => void runIfDue());
    lifecycle.on('stop', () => {
        running = false;
        clearTimeout(timer);
    });

    return () => {
        due = true;
        runIfDue();
    };
}
