import { z } from 'zod';
import {
    listingQuery,
    MAX_CHECKED_IDS,
    newFolder,
    newGrant,
    newVersion,
    PARENT_FIELD,
    placementOf,
    sortedPageQuery,
} from '../../../../domain/documents.js';
import { id, idParams, pageQuery } from '../../../../domain/fields.js';
import { fileName, versionInUrl, versionNumber } from '../../../../domain/files.js';
import { getFileVersion } from '../files/access.js';
import { sendAsDownload } from '../files/send.js';
import { listActivity, listConfirmations, logReading } from './activity.js';
import { createFolder } from './add.js';
import { checkHeld, describeClash } from './checks.js';
import { copyItem } from './copy.js';
import { explainAccess, grantAccess, revokeAccess } from './grants.js';
import { handOverDocuments } from './handover.js';
import { listDocuments, listFilesInside } from './listings.js';
import { moveOrRename, previewMove } from './move.js';
import { deleteForGood, emptyTrash } from './purge.js';
import { pathOf, requireDocument, requireItem } from './records.js';
import { setStarred } from './stars.js';
import { describeStorage } from './storage.js';
import { restoreItem, trashItem } from './trash.js';
import { listVersions, restoreVersion, uploadVersion } from './versions.js';
import { zipFolder } from './zip.js';

const about = (summary, schemas) => ({ schema: { summary, ...schemas } });
const aboutOne = (summary, schemas) => about(summary, { params: idParams, ...schemas });
const paged = { querystring: pageQuery };

function itemRoutes(app, context, kind) {
    const one = `/${kind}s/:id`;
    const placement = { body: placementOf(kind) };
    const using = (work, input) => (request) =>
        work(context, request.actor, kind, request.params.id, input?.(request));
    const [body, query] = [(request) => request.body, (request) => request.query];

    app.get(
        `/${kind}s`,
        about(`The ${kind}s in a folder, or at the top of My files`, {
            querystring: sortedPageQuery.extend({ [PARENT_FIELD[kind]]: id.optional() }),
        }),
        ({ actor, query: { [PARENT_FIELD[kind]]: folderId, ...paging } }) =>
            listDocuments(context, actor, { ...paging, kind, folderId, place: 'mine' }),
    );
    app.patch(one, aboutOne(`Rename or move a ${kind}`, placement), using(moveOrRename, body));
    app.get(
        `${one}/move-preview`,
        aboutOne('Who would gain or lose access', { querystring: z.object({ to: id.optional() }) }),
        using(previewMove, (request) => request.query.to),
    );
    app.post(`${one}/copy`, aboutOne(`Copy a ${kind}`, placement), using(copyItem, body));
    app.delete(one, aboutOne(`Move a ${kind} to the trash`), using(trashItem));
    app.post(`${one}/restore`, aboutOne(`Bring a ${kind} back from the trash`), using(restoreItem));
    app.delete(`${one}/permanent`, aboutOne(`Delete a ${kind} for good`), using(deleteForGood));
    app.put(
        `${one}/star`,
        aboutOne(`Star or unstar a ${kind}`, { body: z.object({ starred: z.boolean() }) }),
        using(setStarred, (request) => request.body.starred),
    );
    app.get(`${one}/grants`, aboutOne(`Who can see a ${kind}, and why`), using(explainAccess));
    app.post(
        `${one}/grants`,
        aboutOne(`Share a ${kind}`, { body: newGrant }),
        using(grantAccess, body),
    );
    app.delete(
        `${one}/grants/:grantId`,
        about('End a share', { params: idParams.extend({ grantId: id }) }),
        using(revokeAccess, (request) => request.params.grantId),
    );
    app.get(`${one}/activity`, aboutOne('Who did what', paged), using(listActivity, query));
}

function fileRoutes(app, context) {
    const { db } = context;
    app.get('/files/:id/path', aboutOne('The folders above a file'), async ({ actor, params }) => ({
        items: pathOf(await requireItem(db, actor, 'file', params.id)),
        nextCursor: null,
    }));
    app.get(
        '/files/:id/versions',
        aboutOne("A file's versions", paged),
        ({ actor, params, query }) => listVersions(context, actor, params.id, query),
    );
    app.post(
        '/files/:id/versions',
        aboutOne('Make a finished upload the next version', { body: newVersion }),
        ({ actor, params, body }) => uploadVersion(context, actor, params.id, body),
    );
    app.post(
        '/files/:id/versions/:version/restore',
        about('Make a new version of an old one', {
            params: idParams.extend({ version: versionInUrl }),
        }),
        ({ actor, params }) => restoreVersion(context, actor, params.id, params.version),
    );
    app.post(
        '/files/:id/activity',
        aboutOne("Report that a device's own copy was opened or saved", {
            body: z.object({
                action: z.enum(['opened', 'downloaded']),
                version: versionNumber.optional(),
            }),
        }),
        async ({ actor, params, body }) => {
            const file = await getFileVersion(context, db, actor, params.id, body.version);
            if (file.purpose === 'document') await logReading(db, actor, file, body.action);
            return { id: file.id };
        },
    );
    app.get(
        '/files/:id/confirmations',
        aboutOne('Who confirmed which version', paged),
        ({ actor, params, query }) => listConfirmations(context, actor, params.id, query),
    );
}

function folderRoutes(app, context) {
    const { db } = context;
    app.post('/folders', about('Make a folder', { body: newFolder }), ({ actor, body }) =>
        createFolder(context, actor, body),
    );
    app.get('/folders/:id', aboutOne('One folder, with its path'), async ({ actor, params }) => ({
        ...(await requireDocument(db, actor, 'folder', params.id)),
        path: pathOf(await requireItem(db, actor, 'folder', params.id)),
    }));
    app.get(
        '/folders/:id/files',
        aboutOne('Every file in a folder, at any depth', paged),
        ({ actor, params, query }) => listFilesInside(context, actor, params.id, query),
    );
    app.get(
        '/folders/:id/zip',
        { ...aboutOne('A folder as a zip'), exposeHeadRoute: false },
        async ({ actor, params }, reply) => {
            const { name, stream } = await zipFolder(context, actor, params.id);
            return sendAsDownload(reply, { mime: 'application/zip', name }).send(stream);
        },
    );
}

export function routes(app, context) {
    itemRoutes(app, context, 'file');
    itemRoutes(app, context, 'folder');
    fileRoutes(app, context);
    folderRoutes(app, context);

    app.get(
        '/documents',
        about('A place or a folder: folders, then files', { querystring: listingQuery }),
        ({ actor, query }) => listDocuments(context, actor, query),
    );
    app.get(
        '/documents/name',
        about('What has a name in a folder, and a free name like it', {
            querystring: z.object({
                folderId: id.optional(),
                name: fileName,
                kind: z.enum(['file', 'folder']).default('file'),
            }),
        }),
        ({ actor, query }) => describeClash(context, actor, query),
    );
    app.post(
        '/documents/check',
        about('How the files and folders that a device holds now stand', {
            body: z.object({ ids: z.array(id).max(MAX_CHECKED_IDS) }),
        }),
        ({ actor, body }) => checkHeld(context, actor, body.ids),
    );
    app.delete(
        '/documents/trash',
        about('Delete for good what you own in the trash'),
        ({ actor }) => emptyTrash(context, actor),
    );
    app.get('/storage', about('Storage totals'), ({ actor }) => describeStorage(context, actor));
    app.post(
        '/users/:id/handover',
        aboutOne("Hand a disabled person's documents to a colleague (admins)", {
            body: z.object({ toUserId: id }),
        }),
        ({ actor, params, body }) => handOverDocuments(context, actor, params.id, body),
    );
}
