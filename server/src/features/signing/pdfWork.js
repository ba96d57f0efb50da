import { invalid } from '../../../../domain/errors.js';
import { TaskFailure } from '../../infra/workers/pool.js';

const TASKS = new URL('./tasks/stamp.js', import.meta.url);
const REASONS = {
    locked: 'This PDF is locked, so it cannot be signed. Save a copy without protection.',
    certified: "This PDF's certificate forbids any change, so it cannot be signed",
    damaged: 'This PDF is damaged, so it cannot be signed',
    tooComplex: 'This PDF is too complex to sign',
    badImage: 'The signature is not a readable PNG picture',
};

/** Runs an export of tasks/stamp.js in a worker. What it cannot do becomes a refusal. */
export const inWorker = ({ workers }, task, input) =>
    workers.requests.run(TASKS, task, input).catch((error) => {
        throw error instanceof TaskFailure ? invalid(REASONS[error.problem]) : error;
    });
