import { createRecordStore } from '../records.js';

export function addSigning(workspace) {
    const { http, sync, transfers } = workspace;
    const act = (id, action, body) =>
        sync.after(http.post(`/signature-flows/${id}/${action}`, body));
    const saveSignature = (signatureImageId) =>
        sync.after(http.put('/me/signature', { signatureImageId }));

    async function upload(pngBase64) {
        const picked = await transfers.pickedFromBase64(pngBase64, {
            name: 'signature.png',
            mime: 'image/png',
        });
        return (await transfers.uploadNow(picked, { purpose: 'signature' })).file.id;
    }

    workspace.savedSignatures = {
        ...createRecordStore(workspace, 'savedSignature'),
        save: async (pngBase64) => saveSignature(await upload(pngBase64)),
        remove: () => saveSignature(null),
    };
    workspace.signing = {
        ...createRecordStore(workspace, 'signatureFlow'),
        start: (details) => sync.after(http.post('/signature-flows', details)),
        /** With `savedImageId`, or else `drawing`, a PNG in base64. `flow` is what was on screen. */
        async sign(flow, { password, savedImageId, drawing, placement }) {
            const { confirmToken } = await http.post('/auth/confirm', { password });
            const signatureImageId = savedImageId ?? (await upload(drawing));
            return act(flow.id, 'sign', {
                confirmToken,
                sha256: flow.currentSha256,
                signatureImageId,
                placement,
            });
        },
        decline: (id, reason) => act(id, 'decline', { reason }),
        cancel: (id, reason) => act(id, 'cancel', { reason }),
    };
}
