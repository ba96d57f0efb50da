import { stripLocation } from './location.js';
import { requireOcrModels } from './ocrModels.js';
import { OCR_JOB, READ_JOB, readFile, recognisePages, saveReading } from './reading.js';
import { removeReadings } from './readings.js';
import { createWorkers, READERS_AT_ONCE } from './workers.js';

export function setup(context) {
    const { hooks, jobs, settings } = context;

    context.workers = createWorkers();
    const stopWorkers = () => Object.values(context.workers).forEach((pool) => pool.close());
    hooks.add('server:starting', () => requireOcrModels(settings));
    hooks.add('server:stopping', stopWorkers);

    // Shutdown waits for running jobs, so their workers are ended first. The jobs stay queued.
    const interruptible =
        (work) =>
        (payload, { signal }) => {
            signal.addEventListener('abort', stopWorkers);
            return work(context, payload);
        };
    jobs.define(READ_JOB, {
        concurrency: READERS_AT_ONCE,
        run: interruptible(readFile),
        giveUp: (file) => saveReading(context, file, { problem: 'tooComplex' }),
    });
    jobs.define(OCR_JOB, { maxAttempts: 3, run: interruptible(recognisePages) });

    hooks.add('file:versionAdded', (tx, { id, version, purpose, mime, sha256, sizeBytes }) =>
        jobs.enqueue(tx, READ_JOB, { id, version, purpose, mime, sha256, sizeBytes }),
    );
    hooks.add('file:beforeStore', (content) => stripLocation(context, content));
    hooks.add('files:removing', removeReadings);
    for (const column of ['thumbnailSha256', 'previewSha256']) {
        hooks.add('blobs:references', { table: 'readings', column });
    }
}
