import path from 'node:path';
import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const SQLITE_FILE = 'workspace.sqlite';

export async function openDatabase({ DATABASE_URL, DATA_DIR }, log) {
    const dialect = DATABASE_URL
        ? postgresDialect(DATABASE_URL, log)
        : sqliteDialect(path.join(DATA_DIR, SQLITE_FILE));
    const db = new Kysely({ dialect });
    try {
        await migrate(db);
        return db;
    } catch (error) {
        await db.destroy();
        throw error;
    }
}
