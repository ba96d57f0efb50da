import { namedBy } from '../database/namedBy.js';

const BATCH = 1000;

/** Which of these hashes some row names. Features declare the columns as `blobs:references`. */
export const referencedAmong = ({ db, hooks }, hashes) =>
    namedBy(db, hooks.list('blobs:references'), hashes);

/** Every hash that some row names, once each. */
export async function* referencedBlobs({ db, hooks }) {
    const columns = hooks.list('blobs:references');
    for (const [index, { table, column }] of columns.entries()) {
        for (let last = ''; last !== undefined;) {
            const rows = await db
                .selectFrom(table)
                .select(`${column} as sha256`)
                .distinct()
                .where(column, '>', last)
                .orderBy(column)
                .limit(BATCH)
                .execute();
            const hashes = rows.map(({ sha256 }) => sha256);
            const given = await namedBy(db, columns.slice(0, index), hashes);
            yield* hashes.filter((sha256) => !given.has(sha256));
            last = hashes.at(-1);
        }
    }
}
