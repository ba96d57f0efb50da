import { hasRole, STALE_VERSION } from '../../../../domain/documents.js';
import { conflict, notFound } from '../../../../domain/errors.js';
import { selectPage } from '../../infra/database/paging.js';
import { saveUpload } from '../files/fromUpload.js';
import { asOfVersion } from '../files/records.js';
import { insertVersion } from '../files/store.js';
import { findUpload } from '../files/uploads.js';
import { logActivity, markRecent } from './activity.js';
import { announce } from './announce.js';
import { requireDocument, requireItem } from './records.js';
import { changeTree } from './tree.js';

/** Gives a file that the actor can edit new content. Call it inside `changeTree`. */
export async function addVersion(context, tx, actor, id, content, restoredFrom) {
    const item = await requireItem(tx, actor, 'file', id, 'editor');
    await context.hooks.run('document:replacing', tx, id);
    const row = await insertVersion(context, tx, actor, id, content, { restoredFrom });
    const { version, sizeBytes, updatedAt } = row;
    await tx
        .updateTable('documents')
        .set((eb) => ({ sizeBytes, updatedAt, storedBytes: eb('storedBytes', '+', sizeBytes) }))
        .where('id', '=', id)
        .execute();
    const action = restoredFrom ? 'versionRestored' : 'versionAdded';
    await logActivity(tx, actor, action, id, { version, details: { from: restoredFrom } });
    await markRecent(tx, actor, id);
    await announce(context, tx, item);
}

export async function uploadVersion(context, actor, id, body) {
    const file = await requireDocument(context.db, actor, 'file', id, 'editor');
    // A repeat whose reply was lost would otherwise be refused as stale against its own version.
    const upload = await findUpload(context.db, body.uploadId);
    if (upload?.userId === actor.id && upload.fileId === id) return file;

    return saveUpload(context, actor, { ...body, name: file.name }, (db, content) =>
        changeTree(db, actor.companyId, async (tx) => {
            const { version } = await requireDocument(tx, actor, 'file', id, 'editor');
            if (version !== body.baseVersion) {
                const message = `“${file.name}” has changed since the version that yours is based on`;
                throw conflict(message, STALE_VERSION);
            }
            await addVersion(context, tx, actor, id, content);
            return id;
        }),
    );
}

export const restoreVersion = (context, actor, id, version) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const file = await requireDocument(tx, actor, 'file', id, 'editor');
        const earlier = await asOfVersion(tx, file, version);
        if (!earlier) throw notFound('version');
        if (earlier === file) return file;
        await addVersion(context, tx, actor, id, earlier, version);
        return requireDocument(tx, actor, 'file', id);
    });

export async function listVersions({ db }, actor, id, paging) {
    const file = await requireDocument(db, actor, 'file', id);
    const versions = db
        .selectFrom('fileVersions')
        .selectAll()
        .where('fileId', '=', id)
        .$if(!hasRole(file.role, 'editor'), (query) => query.where('version', '=', file.version));
    return selectPage(versions, paging, ['version'], 'desc');
}
