import { NAME_TAKEN, nameKey, numberedName, sortKey } from '../../../../domain/documents.js';
import { conflict } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';

const NUMBERS_AT_ONCE = 100;

export const nameColumns = (name) => ({ name, nameKey: nameKey(name), sortKey: sortKey(name) });

/** Files and folders share one set of names, and what was trashed gives its name up. */
export const findNamesakes = (db, parentId, names) =>
    db
        .selectFrom('documents')
        .select(['id', 'nameKey'])
        .where('parentId', '=', parentId)
        .where(isAmong(db, 'nameKey', names.map(nameKey)))
        .where('trashedAt', 'is', null)
        .execute();

/** The name that `item` (`{id?, kind, name}`) gets in a folder. A clash is never an overwrite. */
export async function settleName(db, parentId, { id, kind, name }, onClash = 'refuse') {
    const [namesake] = await findNamesakes(db, parentId, [name]);
    if (!namesake || namesake.id === id) return name;
    if (onClash === 'refuse') {
        const message = `There is already something called “${name}” here`;
        throw conflict(message, NAME_TAKEN, { name: message });
    }
    for (let first = 2; ; first += NUMBERS_AT_ONCE) {
        const candidates = Array.from({ length: NUMBERS_AT_ONCE }, (_, index) =>
            numberedName(name, first + index, kind),
        );
        const namesakes = await findNamesakes(db, parentId, candidates);
        const taken = new Set(namesakes.map((other) => other.nameKey));
        const free = candidates.find((candidate) => !taken.has(nameKey(candidate)));
        if (free) return free;
    }
}
