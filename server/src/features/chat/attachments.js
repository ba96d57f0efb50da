import { createHash } from 'node:crypto';
import { z } from 'zod';
import { MAX_WATCHED_DOCUMENTS } from '../../../../domain/chat.js';
import { id as idField } from '../../../../domain/fields.js';
import { findFiles, requireAttachable } from '../files/access.js';
import { keepFilesNamedIn } from '../files/sweep.js';
import { addSyncSource } from '../sync/pull.js';
import { selectMemberships, selectVisibleMessages } from './access.js';

/**
 * The columns of a message with this file. Of a document only the id is kept, since who may know
 * its name is decided each time that it is shown.
 */
export async function attach(context, tx, actor, { kind, attachmentId }) {
    const purposes = ['chat', 'document'];
    const file = await requireAttachable(
        context,
        tx,
        actor,
        attachmentId,
        purposes,
        'attachmentId',
    );
    if (file.purpose === 'document') return { kind: 'file', attachmentId };
    const { id, name, mime, sizeBytes, version } = file;
    return {
        kind: mime.startsWith('image/') ? kind : 'file',
        attachmentId,
        attachment: { id, name, mime, sizeBytes, version },
    };
}

async function isReadableThroughChat(db, actor, file) {
    if (file.purpose !== 'chat') return false;
    const exists = (query, column) =>
        query.select('id').where(column, '=', file.id).limit(1).executeTakeFirst();
    return Boolean(
        (await exists(selectVisibleMessages(db, actor), 'attachmentId')) ??
        (await exists(selectMemberships(db, actor), 'pictureId')),
    );
}

const cardStamps = z
    .record(idField, z.string())
    .refine((stamps) => Object.keys(stamps).length <= MAX_WATCHED_DOCUMENTS);

const stampOf = (card) =>
    createHash('sha256').update(JSON.stringify(card)).digest('base64url').slice(0, 12);

/** A device names the linked documents that it shows, and gets those that differ from its copy. */
async function pullCards(context, actor, from) {
    if (!from) return { at: {}, cards: {}, more: true };
    const ids = Object.keys(from);
    const files = await findFiles(context, context.db, actor, ids);
    const at = {};
    const cards = {};
    for (const id of ids) {
        const card = files.find((file) => file.id === id) ?? { restricted: true };
        at[id] = stampOf(card);
        if (at[id] !== from[id]) cards[id] = card;
    }
    return Object.keys(cards).length ? { at, cards } : null;
}

export function setUpAttachments(context) {
    context.hooks.add('file:readable', isReadableThroughChat);
    keepFilesNamedIn(context, 'messages', 'attachmentId');
    keepFilesNamedIn(context, 'conversations', 'pictureId');
    addSyncSource(context, 'chatDocuments', cardStamps, (actor, from) =>
        pullCards(context, actor, from),
    );
}
