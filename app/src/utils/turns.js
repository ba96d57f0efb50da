/** `inTurn(work)` runs steps one at a time, in order; `settled()` waits for those begun so far. */
export function createTurns() {
    let last = Promise.resolve();
    return {
        inTurn(work) {
            const done = last.then(work);
            last = done.catch(() => {});
            return done;
        },
        settled: () => last,
    };
}
