import { conflict, invalid } from '../../../../domain/errors.js';
import { whyNotSignable } from '../../../../domain/signing.js';
import { newId, now } from '../../infra/ids.js';
import { requireDocument } from '../documents/records.js';
import { changeTree } from '../documents/tree.js';
import { requireActiveColleagues } from '../people/directory.js';
import { getFlow } from './access.js';
import { inWorker } from './pdfWork.js';
import { callSigner, endFlow, lendFile, noteFlow, openFlowsOfFile, peopleOf } from './steps.js';

async function makeWay(context, tx, actor, file) {
    for (const open of await openFlowsOfFile(tx, file.id)) {
        if (open.version === file.version) throw conflict('This file is already out for signing');
        await endFlow(context, tx, open, { userId: actor.id, action: 'replaced' });
    }
}

export async function startFlow(context, actor, { fileId, signerIds }) {
    const file = await requireDocument(context.db, actor, 'file', fileId, 'editor');
    const obstacle = whyNotSignable(file);
    if (obstacle) throw invalid(obstacle);
    const { pageCount, takenBoxes } = await inWorker(
        context,
        'inspect',
        await context.blobs.readAll(file.sha256),
    );

    return changeTree(context.db, actor.companyId, async (tx) => {
        const { version } = await requireDocument(tx, actor, 'file', fileId, 'editor');
        if (version !== file.version) throw conflict('The file was just changed. Try again.');
        await requireActiveColleagues(tx, actor, signerIds, 'signerIds');
        await makeWay(context, tx, actor, file);

        const flow = { id: newId(), starterId: actor.id, signerIds };
        const started = {
            userId: actor.id,
            action: 'started',
            at: now(),
            sha256: file.sha256,
            fileId,
            version,
        };
        await tx
            .insertInto('signatureFlows')
            .values({
                ...flow,
                companyId: actor.companyId,
                fileId,
                fileName: file.name,
                version,
                signerIds: JSON.stringify(signerIds),
                currentIndex: 0,
                status: 'in_progress',
                currentSha256: file.sha256,
                pageCount,
                takenBoxes: JSON.stringify(takenBoxes),
                events: JSON.stringify([started]),
                createdAt: started.at,
            })
            .execute();
        await tx
            .insertInto('flowPeople')
            .values(peopleOf(flow).map((userId) => ({ userId, flowId: flow.id })))
            .execute();
        await lendFile(tx, flow.id, fileId, version);
        await callSigner(context, tx, flow, 0);
        noteFlow(context, tx, flow);
        return getFlow(tx, actor, flow.id);
    });
}
