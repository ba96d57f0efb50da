import { invalid } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { requireAttachable } from '../files/access.js';
import { removeFiles } from '../files/store.js';
import { noteChange } from '../sync/changes.js';

export async function requireOwnSignature(context, db, actor, fileId) {
    const image = await requireAttachable(
        context,
        db,
        actor,
        fileId,
        'signature',
        'signatureImageId',
    );
    if (image.mime !== 'image/png')
        throw invalid('A signature must be a PNG picture', 'signatureImageId');
    return image;
}

export const findSavedSignature = (db, actor) =>
    db.selectFrom('savedSignatures').selectAll().where('id', '=', actor.id).execute();

async function removeSavedSignature(context, tx, { id }) {
    await tx.deleteFrom('savedSignatures').where('id', '=', id).execute();
    noteChange(context, tx, 'savedSignature', id, { userIds: [id] });
}

export function saveSignature(context, actor, { signatureImageId }) {
    return inTransaction(context.db, async (tx) => {
        await removeSavedSignature(context, tx, actor);
        if (!signatureImageId) return { signatureImageId };
        await requireOwnSignature(context, tx, actor, signatureImageId);
        await tx
            .insertInto('savedSignatures')
            .values({ id: actor.id, signatureImageId })
            .onConflict((clash) => clash.column('id').doUpdateSet({ signatureImageId }))
            .execute();
        return { signatureImageId };
    });
}

/** Whoever reset a password can sign in with it, and must not find a signature there to use. */
export async function destroySignatures(context, tx, user) {
    await removeSavedSignature(context, tx, user);
    const images = await tx
        .selectFrom('files')
        .select('id')
        .where((eb) =>
            eb.and({ companyId: user.companyId, createdById: user.id, purpose: 'signature' }),
        )
        .execute();
    if (images.length)
        await removeFiles(
            context,
            tx,
            user.companyId,
            images.map(({ id }) => id),
        );
}
