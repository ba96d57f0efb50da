import { pdfOf, signingBody, startSigning } from '../support/signing.js';

export default async function samples({ member, manager, SECRET }) {
    const flow = await startSigning(manager, [member], await pdfOf({}), `${SECRET} to sign.pdf`);
    const body = await signingBody(member, flow);
    const params = { id: flow.id };
    return {
        'GET /signature-flows': { query: { fileId: flow.fileId } },
        'POST /signature-flows': { body: { fileId: flow.fileId, signerIds: [member.id] } },
        'GET /signature-flows/:id': { params },
        'POST /signature-flows/:id/sign': { params, body },
        'POST /signature-flows/:id/decline': { params, body: {} },
        'POST /signature-flows/:id/cancel': { params, body: {} },
        'PUT /me/signature': { body: { signatureImageId: body.signatureImageId } },
    };
}
