import { hasRole } from '../../../../domain/documents.js';
import { forbidden, invalid, notFound } from '../../../../domain/errors.js';
import { now } from '../../infra/ids.js';
import { asOfVersion, selectFiles, toFile } from './records.js';

export const isPersonal = ({ purpose }) => purpose === 'selfie' || purpose === 'signature';

/** The versions that a file's uploader, or whatever it is attached to, lets the actor read. */
async function lentVersions({ hooks }, db, actor, row) {
    const isStillOwn = row.purpose !== 'document' && (!row.attachedAt || isPersonal(row));
    if (row.createdById === actor.id && isStillOwn) return [row.version];

    const answers = await hooks.run('file:readable', db, actor, row);
    return answers.flatMap((answer) => (answer === true ? row.version : answer || []));
}

/** Those of `ids` that the actor may read, in that order. This is the rule for every file. */
export async function findFiles(context, db, actor, ids) {
    if (!ids.length) return [];
    const rows = await selectFiles(db, ids).execute();
    const ours = rows.filter(({ companyId }) => companyId === actor.companyId);
    const documentIds = ours.filter(({ purpose }) => purpose === 'document').map(({ id }) => id);
    const documents = (await context.hooks.run('documents:find', db, actor, documentIds)).flat();

    const found = new Map(documents.map((file) => [file.id, file]));
    for (const row of ours.filter(({ id }) => !found.has(id))) {
        const versions = await lentVersions(context, db, actor, row);
        if (!versions.length) continue;
        found.set(row.id, await asOfVersion(db, toFile(row), Math.max(...versions)));
    }
    return [...new Set(ids)].map((id) => found.get(id)).filter(Boolean);
}

export async function getFile(context, db, actor, id) {
    const [file] = await findFiles(context, db, actor, [id]);
    if (!file) throw notFound('file');
    return file;
}

/** The file as of a version, by default the newest that the actor may read. */
export async function getFileVersion(context, db, actor, id, version) {
    const file = await getFile(context, db, actor, id);
    const wanted = await asOfVersion(db, file, version ?? file.version);
    if (!wanted) throw notFound('version');
    if (wanted === file || hasRole(file.role, 'editor')) return wanted;

    const row = await selectFiles(db, [id]).executeTakeFirstOrThrow();
    if ((await lentVersions(context, db, actor, row)).includes(version)) return wanted;
    throw file.role ? forbidden('Only an editor can open earlier versions') : notFound('version');
}

/**
 * Refuses unless the actor may attach the file to something that takes these purposes. From then
 * on, the uploader too reads it only through that thing, so leaving a chat ends their access.
 */
export async function requireAttachable(context, tx, actor, fileId, purposes, field) {
    const file = await getFile(context, tx, actor, fileId);
    if (![purposes].flat().includes(file.purpose)) {
        throw invalid('This file was uploaded for something else', field);
    }
    if (isPersonal(file) && file.createdById !== actor.id) {
        throw invalid(`Use your own ${file.purpose}`, field);
    }
    // Also locks the row against a sweep that is about to take it.
    const marked = await tx
        .updateTable('files')
        .set({ attachedAt: now() })
        .where('id', '=', fileId)
        .returning('id')
        .executeTakeFirst();
    if (!marked) throw notFound('file');
    return file;
}

export async function isShownAsAvatar(db, _actor, file) {
    if (file.purpose !== 'avatar') return false;
    const showing = db.selectFrom('users').select('id').where('avatarId', '=', file.id).limit(1);
    return Boolean(await showing.executeTakeFirst());
}
