import { PARENT_FIELD } from '../../../../domain/documents.js';
import { invalid } from '../../../../domain/errors.js';
import { newId } from '../../infra/ids.js';
import { getFile, isPersonal } from '../files/access.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { logActivities } from './activity.js';
import { addDocument, placeItem } from './add.js';
import { requireDestination } from './places.js';
import { requireDocument, requireItem } from './records.js';
import { readSubtree } from './subtree.js';
import { changeTree, requireDepth } from './tree.js';

const MAX_COPIED_ITEMS = 2000;

/** A copy is as good as a download, so the original's owner learns of it. */
const logCopied = (tx, actor, files) =>
    logActivities(
        tx,
        actor,
        'copied',
        files.map(({ id, version }) => ({ itemId: id, version })),
    );

async function copyFile(context, tx, actor, id, { name, ...placement }) {
    const file = await getFile(context, tx, actor, id);
    if (isPersonal(file)) throw invalid(`A ${file.purpose} cannot be saved to Documents`);
    if (file.purpose === 'document') await logCopied(tx, actor, [file]);
    return addDocument(context, tx, actor, {
        ...placement,
        name: name ?? file.name,
        content: file,
    });
}

async function copyFolder(context, tx, actor, id, { name, folderId, onClash }) {
    const folder = await requireItem(tx, actor, 'folder', id);
    const target = await requireDestination(tx, actor, folderId, 'folder');
    if (target.line.some((node) => node.id === id)) {
        throw invalid('A folder cannot be copied into itself', 'parentId');
    }
    const rows = await readSubtree(tx, id, { max: MAX_COPIED_ITEMS, action: 'copied' });
    const depths = rows.filter(({ kind }) => kind === 'folder').map(({ depth }) => depth);
    requireDepth(target, 1 + Math.max(0, ...depths));

    const copyIds = new Map([folder, ...rows].map((row) => [row.id, newId()]));
    const below = rows.map((row) => ({
        id: copyIds.get(row.id),
        parentId: copyIds.get(row.parentId),
        kind: row.kind,
        name: row.name,
        content: row.kind === 'file' ? row : undefined,
    }));
    const files = rows.filter(({ kind }) => kind === 'file');
    await logCopied(tx, actor, files);
    const top = { id: copyIds.get(id), kind: 'folder', name: name ?? folder.name };
    return placeItem(context, tx, actor, target, top, { onClash, below });
}

/** Copies current versions only, and no grants. */
export async function copyItem(context, actor, kind, id, body) {
    const { name, onClash = 'keepBoth', [PARENT_FIELD[kind]]: folderId } = body;
    const copy = kind === 'file' ? copyFile : copyFolder;
    const copyId = await writeOnce(context.db, actor, body, (db) =>
        changeTree(db, actor.companyId, (tx) =>
            copy(context, tx, actor, id, { name, folderId, onClash }),
        ),
    );
    return requireDocument(context.db, actor, kind, copyId);
}
