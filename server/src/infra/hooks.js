/**
 * How a lower feature uses a higher one without importing it: the higher one adds a function under
 * a name, and the lower one runs that name, to announce an event or to ask a rule.
 */
export function createHooks() {
    const added = new Map();
    const list = (name) => added.get(name) ?? [];

    return {
        add: (name, hook) => void added.set(name, [...list(name), hook]),
        list,
        /** One after another, since they often share a transaction. Returns their results. */
        async run(name, ...args) {
            const results = [];
            for (const hook of list(name)) results.push(await hook(...args));
            return results;
        },
    };
}
