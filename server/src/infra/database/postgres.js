import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString, log) {
    const types = new pg.TypeOverrides();
    // Counts and sums, which pg would give as strings.
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);

    const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
    // Unheard, a connection that the database drops would end the process.
    pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
    pool.on('connect', (client) => client.on('error', () => {}));
    return new PostgresDialect({ pool });
}
