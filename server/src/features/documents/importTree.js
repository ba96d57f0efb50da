import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { invalid, Refusal, tooLarge } from '../../../../domain/errors.js';
import {
    FILE_TOO_LARGE_TEXT,
    QUOTA_EXCEEDED,
    STORAGE_FULL,
    UNFIT_IN_NAMES,
} from '../../../../domain/files.js';
import { MAX_UPLOAD_BYTES } from '../../../../domain/limits.js';
import { sha256Of } from '../../infra/blobs/sha256Of.js';
import { storeContent } from '../files/content.js';
import { requireRoom } from '../files/quota.js';
import { placeItem } from './add.js';
import { requireDestination } from './places.js';
import { selectItems, traceItem } from './records.js';
import { changeTree, requireDepth } from './tree.js';
import { addVersion } from './versions.js';

const SYSTEM_LITTER = /^(\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
const UNREADABLE = ['EACCES', 'EPERM', 'ENOENT', 'EIO'];

const nameOf = (source) =>
    path.basename(source).normalize('NFC').replace(UNFIT_IN_NAMES, ' ').trim() || 'Unnamed';

async function scan(source, entry) {
    if (entry.isFile()) return { source, kind: 'file', count: 1 };
    if (!entry.isDirectory()) {
        return { source, count: 1, fault: invalid('Links and special files are not imported') };
    }
    try {
        const entries = await readdir(source, { withFileTypes: true });
        const children = [];
        for (const child of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
            if (SYSTEM_LITTER.test(child.name)) continue;
            children.push(await scan(path.join(source, child.name), child));
        }
        const count = children.reduce((sum, child) => sum + child.count, 1);
        return { source, kind: 'folder', children, count };
    } catch (fault) {
        return { source, count: 1, fault };
    }
}

/** The tree under a folder on this machine. `count` is how many entries it has. */
export async function scanFolder(folder) {
    const stats = await stat(folder).catch(() => null);
    if (!stats?.isDirectory()) throw invalid(`${folder} is not a folder`);
    return scan(await realpath(folder), stats);
}

async function hasVersion(db, fileId, source) {
    const sha256 = await sha256Of(createReadStream(source));
    const version = db.selectFrom('fileVersions').select('version');
    return Boolean(await version.where((eb) => eb.and({ fileId, sha256 })).executeTakeFirst());
}

async function readContent(context, owner, source) {
    const { size } = await stat(source);
    if (size > MAX_UPLOAD_BYTES) throw tooLarge(FILE_TOO_LARGE_TEXT);
    await requireRoom(context, owner.companyId, size);
    return storeContent(context, createReadStream(source), nameOf(source));
}

/**
 * Each item remembers where it came from, so a later run finds it even if it has been renamed,
 * moved or trashed since, and never mistakes someone's own file of that name for it.
 */
async function importEntry(context, owner, { source, kind, fault }, folderId) {
    if (fault) throw fault;
    const { db } = context;
    const importKey = createHash('sha256').update(`${owner.id} ${kind} ${source}`).digest('hex');
    const known = await selectItems(db).where('importKey', '=', importKey).executeTakeFirst();
    if (known && (await traceItem(db, owner, known.id)).inTrash) return { outcome: 'inTrash' };
    if (known && (kind === 'folder' || (await hasVersion(db, known.id, source)))) {
        return { id: known.id, outcome: 'unchanged' };
    }

    const content = kind === 'file' ? await readContent(context, owner, source) : undefined;
    return changeTree(db, owner.companyId, async (tx) => {
        if (known) {
            await addVersion(context, tx, owner, known.id, content);
            return { outcome: 'updated' };
        }
        const parent = await requireDestination(tx, owner, folderId, kind);
        if (kind === 'folder') requireDepth(parent, 1);
        const item = { kind, name: nameOf(source), content, importKey };
        const id = await placeItem(context, tx, owner, parent, item, { onClash: 'keepBoth' });
        return { id, outcome: 'added' };
    });
}

const concernsOneEntry = (error) =>
    error instanceof Refusal
        ? ![QUOTA_EXCEEDED, STORAGE_FULL].includes(error.code)
        : UNREADABLE.includes(error.code);

/** Brings a scanned tree into the owner's My files. What cannot come in is listed in `refused`. */
export async function importTree(context, owner, tree, onProgress) {
    const report = { added: 0, updated: 0, unchanged: 0, inTrash: 0, refused: [] };

    async function visit(entry, folderId) {
        const { id, outcome } = await importEntry(context, owner, entry, folderId).catch(
            (error) => {
                if (!concernsOneEntry(error)) throw error;
                report.refused.push({ source: entry.source, reason: error.message });
                return {};
            },
        );
        const settled = id ? 1 : entry.count;
        if (outcome) report[outcome] += settled;
        onProgress(settled);
        if (id) for (const child of entry.children ?? []) await visit(child, id);
    }
    await visit(tree, null);
    return report;
}
