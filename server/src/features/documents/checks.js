import { findFiles } from '../files/access.js';
import { findNamesakes, settleName } from './names.js';
import { requireDestination } from './places.js';
import { findDocuments } from './records.js';

/** How the files and folders that a device holds now stand, and which it must drop. */
export async function checkHeld(context, actor, ids) {
    const { db } = context;
    const documents = await findDocuments(db, actor, ids);
    const without = (found) => {
        const foundIds = new Set(found.map(({ id }) => id));
        return ids.filter((id) => !foundIds.has(id));
    };
    const items = [...documents, ...(await findFiles(context, db, actor, without(documents)))];
    return { items, goneIds: without(items) };
}

export async function describeClash({ db }, actor, { folderId, name, kind }) {
    const parent = await requireDestination(db, actor, folderId, kind);
    const namesakeIds = (await findNamesakes(db, parent.id, [name])).map(({ id }) => id);
    const [existing = null] = await findDocuments(db, actor, namesakeIds);
    return { existing, freeName: await settleName(db, parent.id, { kind, name }, 'keepBoth') };
}
