const TUS = { 'tus-resumable': '1.0.0' };

export default async function samples({ member, manager, SECRET }) {
    const folder = await member.post('/folders', { name: SECRET });
    const file = await member.addFile(`${SECRET}.txt`, SECRET, { folderId: folder.id });
    const uploadId = await member.upload(SECRET);
    const share = { role: 'viewer', everyone: true };
    const upload = { params: { id: uploadId }, headers: TUS };
    const ofFile = { params: { id: file.id } };
    const ofFolder = { params: { id: folder.id } };

    async function itemSamples(route, { id }) {
        const params = { id };
        const grant = await member.post(`${route}/${id}/grants`, share);
        return {
            [`GET ${route}/:id`]: { params },
            [`PATCH ${route}/:id`]: { params, body: { name: 'taken' } },
            [`DELETE ${route}/:id`]: { params },
            [`GET ${route}/:id/move-preview`]: { params },
            [`POST ${route}/:id/copy`]: { params, body: {} },
            [`POST ${route}/:id/restore`]: { params },
            [`DELETE ${route}/:id/permanent`]: { params },
            [`PUT ${route}/:id/star`]: { params, body: { starred: true } },
            [`GET ${route}/:id/grants`]: { params },
            [`POST ${route}/:id/grants`]: { params, body: share },
            [`DELETE ${route}/:id/grants/:grantId`]: { params: { id, grantId: grant.id } },
            [`GET ${route}/:id/activity`]: { params },
        };
    }

    return {
        ...(await itemSamples('/files', file)),
        ...(await itemSamples('/folders', folder)),
        'POST /uploads': { headers: { ...TUS, 'upload-length': 1 } },
        'HEAD /uploads/:id': upload,
        'PATCH /uploads/:id': upload,
        'DELETE /uploads/:id': upload,
        'POST /files': { body: { uploadId, name: 'taken.txt' } },
        'GET /files': { query: { folderId: folder.id } },
        'GET /files/:id/content': ofFile,
        'GET /files/:id/path': ofFile,
        'GET /files/:id/versions': ofFile,
        'POST /files/:id/versions': { ...ofFile, body: { uploadId, baseVersion: 1 } },
        'POST /files/:id/versions/:version/restore': { params: { id: file.id, version: 1 } },
        'POST /files/:id/activity': { ...ofFile, body: { action: 'opened' } },
        'GET /files/:id/confirmations': ofFile,
        'GET /folders': { query: { parentId: folder.id } },
        'POST /folders': { body: { name: 'taken', parentId: folder.id } },
        'GET /folders/:id/files': ofFolder,
        'GET /folders/:id/zip': ofFolder,
        'GET /documents': { query: { folderId: folder.id } },
        'GET /documents/name': { query: { folderId: folder.id, name: 'taken' } },
        // It answers for any id, so what it tells an outsider has a test of its own.
        'POST /documents/check': { body: { ids: ['unknown'] } },
        'POST /users/:id/handover': { params: { id: member.id }, body: { toUserId: manager.id } },
    };
}
