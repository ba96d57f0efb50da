import {
    canDelete,
    canEdit,
    canPin,
    EMPTY_MESSAGE,
    MAX_PINNED_MESSAGES,
    MAX_REACTION_KINDS,
    withReaction,
} from '../../../../domain/chat.js';
import { conflict, forbidden, invalid } from '../../../../domain/errors.js';
import { afterCommit } from '../../infra/database/transaction.js';
import { now } from '../../infra/ids.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { lockMessage } from './access.js';
import { emitMessage, readAudience, roomsSeeing } from './audience.js';
import { getMessage } from './history.js';
import { mentionFinder } from './mentions.js';
import { findConfirmedIds, findQuoted, repliedToIds } from './messages.js';
import { requireMayPost } from './sending.js';
import { readPins } from './summaries.js';

/** A queued write to one message. `change(tx, row, membership)` runs with its conversation locked. */
export async function writeToMessage({ db }, actor, id, input, change) {
    const messageId = await writeOnce(db, actor, input, async (tx) => {
        const { row, membership } = await lockMessage(tx, actor, id);
        await change(tx, row, membership);
        return row.id;
    });
    return getMessage(db, actor, messageId);
}

async function storeRevision(tx, row, changes) {
    const { head } = await tx
        .updateTable('conversations')
        .set((eb) => ({ head: eb('head', '+', 1) }))
        .where('id', '=', row.conversationId)
        .returning('head')
        .executeTakeFirstOrThrow();
    return tx
        .updateTable('messages')
        .set({ ...changes, changedSeq: head })
        .where('id', '=', row.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function revise(context, tx, row, changes) {
    const revised = await storeRevision(tx, row, changes);
    const audience = await readAudience(tx, row.conversationId);
    const quoted = await findQuoted(() => tx.selectFrom('messages'), tx, repliedToIds([revised]));
    const confirmed = await findConfirmedIds(tx, [revised]);
    const extras = { quoted: quoted.get(revised.replyToId), confirmedIds: confirmed.get(row.id) };
    afterCommit(tx, () => emitMessage(context, audience, 'message:changed', revised, extras));
}

/** For what each of a thousand members may do to one message: the event carries only the change. */
export async function mark({ realtime }, tx, row, changes, event, details) {
    const { id, conversationId, seq, changedSeq: rev } = await storeRevision(tx, row, changes);
    const rooms = roomsSeeing(await readAudience(tx, conversationId), seq);
    afterCommit(tx, () => realtime.emit(rooms, event, { id, conversationId, rev, ...details }));
}

// Confirmations go too, since they were given for the wording that is gone.
async function replaceWording(context, tx, row, changes) {
    await tx.deleteFrom('confirmations').where('messageId', '=', row.id).execute();
    await revise(context, tx, row, changes);
    await context.messageBacklog.add(tx, 'revised', [row.id]);
}

export const editMessage = (context, actor, id, input) =>
    writeToMessage(context, actor, id, input, async (tx, row, membership) => {
        if (row.deletedAt) throw conflict('This message was deleted', 'MESSAGE_DELETED');
        if (!canEdit(row, actor.id)) throw forbidden('You can edit only what you wrote');
        requireMayPost(membership, await readAudience(tx, row.conversationId), actor);
        const { body } = input;
        if (!body && row.kind === 'text') throw invalid(EMPTY_MESSAGE, 'body');
        if (body === row.body) return;

        const mentionsIn = await mentionFinder(tx, [{ ...row, body }]);
        const mentions = mentionsIn(membership, body);
        await replaceWording(context, tx, row, {
            body,
            mentions: mentions && JSON.stringify(mentions),
            editedAt: now(),
        });
    });

const EMPTIED = {
    body: '',
    attachmentId: null,
    attachment: null,
    replyToId: null,
    mentions: null,
    reactions: null,
    pinnedAt: null,
    asksConfirmation: false,
};

export const deleteMessage = (context, actor, id) =>
    writeToMessage(context, actor, id, {}, async (tx, row, { isAdmin }) => {
        if (row.deletedAt) return;
        if (!canDelete(row, actor.id, isAdmin)) {
            throw forbidden("Only its sender or the group's admins can delete a message");
        }
        await replaceWording(context, tx, row, { ...EMPTIED, deletedAt: now() });
    });

function requireNoSystemLine({ kind }) {
    if (kind === 'system') throw invalid('This line only logs a change to the group');
}

export const reactToMessage = (context, actor, id, input) =>
    writeToMessage(context, actor, id, input, async (tx, row) => {
        requireNoSystemLine(row);
        const change = { userId: actor.id, emoji: input.emoji, on: input.on };
        const before = row.reactions ?? [];
        const reactions = withReaction(before, change);
        if (row.deletedAt || reactions === before) return;
        if (reactions.length > MAX_REACTION_KINDS) {
            throw invalid(`A message can have at most ${MAX_REACTION_KINDS} different reactions`);
        }
        const changes = { reactions: JSON.stringify(reactions) };
        await mark(context, tx, row, changes, 'message:reacted', change);
    });

// Pins from before the member joined do not count, since they could not take those down.
async function requireRoomForPin(tx, actor, conversationId) {
    const pins = await readPins(tx, actor, [conversationId]);
    if (pins.get(conversationId).length >= MAX_PINNED_MESSAGES) {
        throw invalid(`At most ${MAX_PINNED_MESSAGES} messages can be pinned. Unpin one first.`);
    }
}

export const pinMessage = (context, actor, id, input) =>
    writeToMessage(context, actor, id, input, async (tx, row, membership) => {
        requireNoSystemLine(row);
        if (!canPin(membership, membership.isAdmin)) {
            throw forbidden('Only admins can pin messages in this group');
        }
        if (row.deletedAt || Boolean(row.pinnedAt) === input.pinned) return;
        if (input.pinned) await requireRoomForPin(tx, actor, row.conversationId);
        await revise(context, tx, row, { pinnedAt: input.pinned ? now() : null });
    });
