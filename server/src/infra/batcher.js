/**
 * Returns `submit(input)`. Inputs that arrive together, or while a batch runs, go to one call of
 * `run(inputs)`, which gives a result or an Error for each.
 */
export function createBatcher(run, maxSize) {
    const waiting = [];
    let running = false;

    async function settle(batch) {
        try {
            const results = await run(batch.map(({ input }) => input));
            batch.forEach(({ resolve, reject }, index) =>
                (results[index] instanceof Error ? reject : resolve)(results[index]),
            );
        } catch (error) {
            if (batch.length === 1) return batch[0].reject(error);
            // One input may be the cause, and must not take the others with it.
            for (const entry of batch) await settle([entry]);
        }
    }

    async function runNext() {
        await settle(waiting.splice(0, maxSize));
        running = waiting.length > 0;
        if (running) setImmediate(runNext);
    }

    return (input) =>
        new Promise((resolve, reject) => {
            waiting.push({ input, resolve, reject });
            if (!running) setImmediate(runNext);
            running = true;
        });
}
