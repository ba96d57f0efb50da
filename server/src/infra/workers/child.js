import { Worker } from 'node:worker_threads';

const maxBytes = Number(process.argv[2]) * 1024 * 1024;

new Worker(new URL('./watchdog.js', import.meta.url), { workerData: { maxBytes } }).unref();

// Ctrl-C reaches the whole process group, and must not look like a file that killed its worker.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

process.on('message', async ({ module, name, input }) => {
    try {
        const result = await (await import(module))[name](input);
        process.send({ done: true, result, isBloated: process.memoryUsage.rss() > maxBytes / 2 });
    } catch (error) {
        process.send({ problem: error?.problem ?? 'damaged', message: error?.message });
    }
});
