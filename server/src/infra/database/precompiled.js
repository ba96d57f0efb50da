import { isPostgres } from './dialect.js';

class Slot {
    constructor(name) {
        this.name = name;
    }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * For the few queries that every request or message runs, where building the SQL would cost more
 * than running it. `build(db, slots)` is called once, with a stand-in for each value, so it may only
 * pass them on. Returns `run(db, values)`, which gives the rows.
 */
export function precompiled(build) {
    const byDialect = new Map();
    return async (db, values) => {
        const dialect = isPostgres(db);
        if (!byDialect.has(dialect)) byDialect.set(dialect, build(db, slots).compile());
        const query = byDialect.get(dialect);
        const parameters = query.parameters.map((value) =>
            value instanceof Slot ? values[value.name] : value,
        );
        return (await db.getExecutor().executeQuery({ ...query, parameters })).rows;
    };
}
