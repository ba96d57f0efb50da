import { conflict, forbidden, invalid } from '../../../../domain/errors.js';
import { MAX_NAME_LENGTH } from '../../../../domain/limits.js';
import { freeSlot, keptOnPage, MARK, whyCannotSign } from '../../../../domain/signing.js';
import { now } from '../../infra/ids.js';
import { spendConfirmation } from '../auth/ownPassword.js';
import { addDocumentBeside } from '../documents/add.js';
import { changeTree } from '../documents/tree.js';
import { storeContent } from '../files/content.js';
import { requireFreeDisk } from '../files/quota.js';
import { insertFile } from '../files/store.js';
import { getFlow } from './access.js';
import { inWorker } from './pdfWork.js';
import { requireOwnSignature } from './savedSignatures.js';
import { callSigner, lendFile, recordStep } from './steps.js';

const RESET_NOTED_MS = 3 * 24 * 3_600_000;
const SIGNED_ENDING = ' (signed).pdf';

const signedName = (name) =>
    [...name.replace(/\.pdf$/i, '')].slice(0, MAX_NAME_LENGTH - SIGNED_ENDING.length).join('') +
    SIGNED_ENDING;

async function requireTurn(db, actor, id, shownSha256) {
    const flow = await getFlow(db, actor, id);
    const obstacle = whyCannotSign(flow, actor.id);
    if (obstacle) throw (flow.signerIds.includes(actor.id) ? conflict : forbidden)(obstacle);
    if (shownSha256 !== flow.currentSha256)
        throw conflict('This is not the version that you were shown. Open it again.');
    const { inTrash } = await db
        .selectFrom('documents')
        .select('inTrash')
        .where('id', '=', flow.fileId)
        .executeTakeFirst();
    if (inTrash) throw conflict('The file is in the trash, so it cannot be signed');
    return flow;
}

export async function sign(
    context,
    actor,
    id,
    { confirmToken, sha256, signatureImageId, placement: wanted },
) {
    const { db, blobs } = context;
    const shown = await requireTurn(db, actor, id, sha256);
    const image = await requireOwnSignature(context, db, actor, signatureImageId);
    const placement = keptOnPage(wanted ?? freeSlot(shown));
    if (placement.page > shown.pageCount) throw invalid('The PDF has no such page', 'placement');

    const signer = await db
        .selectFrom('users')
        .select(['fullName', 'username', 'passwordResetAt'])
        .where('id', '=', actor.id)
        .executeTakeFirst();
    const at = now();
    const stamped = await inWorker(context, 'stamp', {
        pdf: await blobs.readAll(sha256),
        image: await blobs.readAll(image.sha256),
        names: [signer.fullName, signer.username, `Signer ${shown.currentIndex + 1}`],
        at,
        placement,
    });
    const name = signedName(shown.fileName);
    await requireFreeDisk(context.settings, stamped.byteLength);
    const content = await storeContent(context, Buffer.from(stamped), name);

    return changeTree(db, actor.companyId, async (tx) => {
        // Again, since stamping took a while: of two taps, only the first gets past here.
        const flow = await requireTurn(tx, actor, id, sha256);
        await spendConfirmation(tx, actor, confirmToken);

        const currentIndex = flow.currentIndex + 1;
        const isLast = currentIndex === flow.signerIds.length;
        const interim = { purpose: 'signing', name: flow.fileName, content };
        const fileId = isLast
            ? await addDocumentBeside(context, tx, actor, flow.fileId, { name, content })
            : await insertFile(context, tx, actor, interim, { pastQuota: true });
        await lendFile(tx, id, fileId, 1);

        const step = {
            userId: actor.id,
            action: 'signed',
            at,
            sha256: content.sha256,
            fileId,
            version: 1,
        };
        if (signer.passwordResetAt > now(-RESET_NOTED_MS))
            step.passwordResetAt = signer.passwordResetAt;
        await recordStep(context, tx, flow, step, {
            currentIndex,
            currentSha256: content.sha256,
            takenBoxes: JSON.stringify([...flow.takenBoxes, { ...placement, ...MARK }]),
            ...(isLast && { status: 'completed', signedFileId: fileId }),
        });
        if (!isLast) await callSigner(context, tx, flow, currentIndex);
        return getFlow(tx, actor, id);
    });
}
