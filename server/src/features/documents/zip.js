import { ZipFile } from 'yazl';
import { nameKey, numberedName } from '../../../../domain/documents.js';
import { logActivities } from './activity.js';
import { requireItem } from './records.js';
import { readSubtree } from './subtree.js';
import { changeTree } from './tree.js';

const MAX_ZIPPED_ITEMS = 20_000;

/** A name that every system unpacks as one step of a path, and never as a way out of it. */
const asPathStep = (name) => name.replace(/[/\\:*?"<>|]/g, '_').replace(/[. ]$/, '_');

function pathsOf(folderId, rows) {
    const paths = new Map([[folderId, '']]);
    const taken = new Set();
    for (const { id, kind, name, parentId } of rows) {
        const parent = paths.get(parentId);
        let step = asPathStep(name);
        for (let number = 2; taken.has(nameKey(parent + step)); number += 1) {
            step = numberedName(asPathStep(name), number, kind);
        }
        taken.add(nameKey(parent + step));
        paths.set(id, parent + step + (kind === 'folder' ? '/' : ''));
    }
    return paths;
}

/** Opens one file at a time, as the reader gets to it. */
function streamZip(blobs, rows, paths) {
    const zip = new ZipFile();
    const output = zip.outputStream;
    const fail = (error) => output.destroy(error);
    let current;
    zip.on('error', fail);
    output.on('close', () => current?.destroy());

    for (const { id, kind, sha256, sizeBytes, updatedAt } of rows) {
        const mtime = new Date(updatedAt);
        if (kind === 'folder') {
            zip.addEmptyDirectory(paths.get(id), { mtime });
            continue;
        }
        // Most documents are compressed already, and deflating would take the CPU from chat.
        zip.addReadStreamLazy(paths.get(id), { mtime, size: sizeBytes, compress: false }, (give) =>
            blobs.read(sha256).then((stream) => {
                current = stream.on('error', fail);
                if (output.destroyed) stream.destroy();
                else give(null, stream);
            }, fail),
        );
    }
    zip.end();
    return output;
}

export async function zipFolder({ blobs, db }, actor, id) {
    const { name, rows } = await changeTree(db, actor.companyId, async (tx) => {
        const folder = await requireItem(tx, actor, 'folder', id);
        const rows = await readSubtree(tx, id, { max: MAX_ZIPPED_ITEMS, action: 'zipped' });
        const entries = rows
            .filter(({ kind }) => kind === 'file')
            .map((file) => ({ itemId: file.id, version: file.version }));
        await logActivities(tx, actor, 'downloaded', entries);
        return { name: folder.name, rows };
    });
    return { name: `${name}.zip`, stream: streamZip(blobs, rows, pathsOf(id, rows)) };
}
