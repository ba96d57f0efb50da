import { conflict, forbidden, invalid } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { findFiles } from '../files/access.js';
import { lockMessage, requireMessage, selectMembers } from './access.js';
import { readAudience } from './audience.js';
import { getMessage } from './history.js';
import { postDraft } from './posting.js';
import { mark, writeToMessage } from './revising.js';
import { requireMayPost } from './sending.js';

const REMINDER_PAUSE_MINUTES = 10;

const linksDocument = (row) => Boolean(row.attachmentId) && !row.attachment;

async function linkedDocument(context, db, actor, row) {
    if (!linksDocument(row)) return undefined;
    const [document] = await findFiles(context, db, actor, [row.attachmentId]);
    return document;
}

/** The server's side of `audienceOf`: who is to read the message, and how far each has got. */
const readReceipts = (db, { id, conversationId, seq, senderId }) =>
    selectMembers(db, [conversationId])
        .leftJoin('confirmations', (join) =>
            join.on('messageId', '=', id).onRef('confirmations.userId', '=', 'users.id'),
        )
        .select(['users.id as userId', 'readSeq', 'confirmedAt', 'fileVersion'])
        .where('active', '=', true)
        .where('users.id', '!=', senderId)
        .where('joinedSeq', '<', seq)
        .orderBy('users.id')
        .execute();

export async function describeReceipts(context, actor, id) {
    const { db } = context;
    const row = await requireMessage(db, actor, id);
    const document = await linkedDocument(context, db, actor, row);
    const receipts = await readReceipts(db, row);
    return {
        people: receipts.map(({ userId, readSeq, confirmedAt, fileVersion }) => ({
            userId,
            read: readSeq >= row.seq || Boolean(confirmedAt),
            confirmedAt,
            fileVersion: document ? fileVersion : null,
        })),
        fileVersion: document?.version ?? null,
        remindedAt: row.remindedAt,
    };
}

async function versionConfirmed(context, tx, actor, row, seenVersion) {
    if (!linksDocument(row)) return null;
    const document = await linkedDocument(context, tx, actor, row);
    if (!document) throw forbidden('Ask for access to the document before you confirm it');
    if (seenVersion > document.version) throw invalid('There is no such version', 'fileVersion');
    return seenVersion ?? document.version;
}

/** `editedAt` and `fileVersion` say what the person had in front of them, perhaps long ago. */
export const confirmMessage = (context, actor, id, input) =>
    writeToMessage(context, actor, id, input, async (tx, row) => {
        if (row.deletedAt) return;
        if (!row.asksConfirmation) throw invalid('This message does not ask to be confirmed');
        if (row.senderId === actor.id) throw forbidden('You cannot confirm your own message');
        if (input.editedAt !== undefined && input.editedAt !== row.editedAt) {
            throw conflict(
                'The message was edited. Read it again, then confirm.',
                'MESSAGE_EDITED',
            );
        }
        const fileVersion = await versionConfirmed(context, tx, actor, row, input.fileVersion);
        const confirmation = { confirmedAt: now(), fileVersion };
        const isNew = await tx
            .insertInto('confirmations')
            .values({ messageId: row.id, userId: actor.id, ...confirmation })
            .onConflict((earlier) =>
                earlier
                    .columns(['messageId', 'userId'])
                    .doUpdateSet(confirmation)
                    .whereRef('confirmations.fileVersion', '<', 'excluded.fileVersion'),
            )
            .returning('userId')
            .executeTakeFirst();
        if (!isNew) return;
        await mark(context, tx, row, {}, 'message:confirmed', { userId: actor.id });
        const document = { id: row.attachmentId, version: fileVersion };
        if (fileVersion) await context.hooks.run('file:confirmed', tx, actor, document);
    });

/** A reminder is a reply that mentions whoever is missing, so it is counted and pushed like one. */
export function remindOfMessage(context, actor, id) {
    return inTransaction(context.db, async (tx) => {
        const { row, membership } = await lockMessage(tx, actor, id);
        if (!row.asksConfirmation) throw invalid('This message does not ask to be confirmed');
        if (row.senderId !== actor.id) throw forbidden('Only its sender can send a reminder');
        requireMayPost(membership, await readAudience(tx, row.conversationId), actor);

        const missing = (await readReceipts(tx, row)).filter(({ confirmedAt }) => !confirmedAt);
        if (!missing.length) throw conflict('Everyone has confirmed', 'ALL_CONFIRMED');
        if (row.remindedAt > now(-REMINDER_PAUSE_MINUTES * 60_000)) {
            const wait = `You can send one reminder every ${REMINDER_PAUSE_MINUTES} minutes`;
            throw conflict(wait, 'JUST_REMINDED');
        }
        await tx
            .updateTable('messages')
            .set({ remindedAt: now() })
            .where('id', '=', row.id)
            .execute();
        const reminder = await postDraft(context, tx, {
            conversationId: row.conversationId,
            senderId: actor.id,
            kind: 'text',
            body: 'Reminder: please confirm this message.',
            mentions: missing.map(({ userId }) => userId),
            quoted: row,
        });
        return getMessage(tx, actor, reminder.id);
    });
}
