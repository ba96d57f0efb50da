import { createWorkerPool } from '../../infra/workers/pool.js';

const LIMITS = { timeLimitMs: 60_000, memoryLimitMb: 1024 };
export const READERS_AT_ONCE = 2;

export const taskFile = (name) => new URL(`./tasks/${name}.js`, import.meta.url);

/** Apart, so that a long scan delays no thumbnail, and neither delays someone who is waiting. */
export function createWorkers() {
    return {
        reading: createWorkerPool({ ...LIMITS, size: READERS_AT_ONCE }),
        ocr: createWorkerPool({ ...LIMITS, size: 1, timeLimitMs: 5 * LIMITS.timeLimitMs }),
        requests: createWorkerPool({ ...LIMITS, size: 2 }),
    };
}
