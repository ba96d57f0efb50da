import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const DECODERS = { boolean: Boolean, json: JSON.parse };

function encodeValue(value) {
    if (typeof value === 'boolean') return Number(value);
    return value && typeof value === 'object' ? JSON.stringify(value) : value;
}

const encode = (values) => values.map(encodeValue);

/** A statement that takes and gives booleans and JSON as PostgreSQL's driver does. */
function portableStatement(statement) {
    if (!statement.reader) return { reader: false, run: (values) => statement.run(encode(values)) };

    // Making rows here, from arrays, takes half the time that the addon takes to make objects.
    const columns = statement.raw().columns();
    const names = columns.map(({ name }) => name);
    const decoders = columns.map(({ type }) => DECODERS[type?.toLowerCase()]);
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    function toRow(values) {
        const row = { ...blank };
        values.forEach((value, index) => {
            const decode = value !== null && decoders[index];
            row[names[index]] = decode ? decode(value) : value;
        });
        return row;
    }
    return {
        reader: true,
        all: (values) => statement.all(encode(values)).map(toRow),
        *iterate(values) {
            for (const row of statement.iterate(encode(values))) yield toRow(row);
        },
    };
}

class WriteLockingDriver extends SqliteDriver {
    // A deferred transaction fails at once, with no wait, if a command has written since it read.
    async beginTransaction(connection, { accessMode }) {
        const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
        await connection.executeQuery(CompiledQuery.raw(begin));
    }

    // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
    async rollbackTransaction(connection) {
        await super.rollbackTransaction(connection).catch(() => {});
    }
}

export function sqliteDialect(file) {
    const sqlite = new Database(file, { timeout: 15_000 });
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    sqlite.pragma('cache_size = -65536');
    // The same few pages fill the log, so a checkpoint costs little more for being ten times rarer.
    sqlite.pragma('wal_autocheckpoint = 10000');
    // The journal of a statement that inserts many rows would otherwise spill to a file.
    sqlite.pragma('temp_store = MEMORY');

    const statements = new LRUCache({
        max: 1000,
        memoMethod: (query) => portableStatement(sqlite.prepare(query)),
    });
    const database = { prepare: (query) => statements.memo(query), close: () => sqlite.close() };
    const dialect = new SqliteDialect({ database });
    dialect.createDriver = () => new WriteLockingDriver({ database });
    return dialect;
}
