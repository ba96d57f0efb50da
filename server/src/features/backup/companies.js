import path from 'node:path';

export const holdsCompany = async (db) =>
    Boolean(await db.selectFrom('companies').select('id').executeTakeFirst());

/** A wrong or forgotten setting opens a new, empty database, which would pass for the real one. */
export async function requireInstallation({ db, settings: { DATABASE_URL, DATA_DIR } }) {
    if (await holdsCompany(db)) return;
    const place = DATABASE_URL ? 'the database at DATABASE_URL' : path.resolve(DATA_DIR);
    throw new Error(`${place} holds no company: use the server's DATA_DIR and other settings`);
}
