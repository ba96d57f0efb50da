import { z } from 'zod';
import { id, queuedWriteFields, text } from './fields.js';
import { MAX_MESSAGE_LENGTH } from './limits.js';

export const MAX_GROUP_SIZE = 5000;
export const MAX_PINNED_MESSAGES = 50;
export const MAX_REACTION_KINDS = 30;
export const MAX_UNREAD_COUNT = 9999;
export const MAX_WATCHED_PEOPLE = 500;
export const MAX_WATCHED_DOCUMENTS = 100;
const QUOTE_LENGTH = 200;

export const messageText = text('A message', { max: MAX_MESSAGE_LENGTH, required: false });
const groupTitle = text('Group name', { max: 120 });
export const streamNumber = z.int().min(0);

export const TOO_MANY_MEMBERS = `A group can have at most ${MAX_GROUP_SIZE.toLocaleString('en-US')} members`;
export const memberList = z
    .array(id, 'Choose at least one colleague')
    .min(1, 'Choose at least one colleague')
    .max(MAX_GROUP_SIZE, TOO_MANY_MEMBERS);

export const newConversation = z.object({
    memberIds: memberList,
    isGroup: z.boolean().optional(),
    title: groupTitle.optional(),
    historyVisible: z.boolean().default(false),
    adminsOnly: z.boolean().default(false),
    ...queuedWriteFields,
});

export const groupChanges = z
    .object({
        title: groupTitle,
        pictureId: id.nullable(),
        historyVisible: z.boolean(),
        adminsOnly: z.boolean(),
    })
    .partial();

export const ownSettings = z
    .object({
        muted: z.boolean(),
        pinned: z.boolean(),
        archived: z.boolean(),
        markedUnread: z.boolean(),
        ...queuedWriteFields,
    })
    .partial();

export const EMPTY_MESSAGE = 'Type a message first';

export const newMessage = z
    .object({
        kind: z.enum(['text', 'image', 'file']).default('text'),
        body: messageText.default(''),
        attachmentId: id.nullish(),
        replyToId: id.nullish(),
        forwarded: z.boolean().optional(),
        asksConfirmation: z.boolean().optional(),
        // The device's clock plays no part: a message is ordered and dated by the server.
        idempotencyKey: queuedWriteFields.idempotencyKey,
    })
    .refine(({ kind, body }) => kind !== 'text' || body, { error: EMPTY_MESSAGE, path: ['body'] })
    .refine(({ kind, attachmentId }) => (kind === 'text') === !attachmentId, {
        error: 'An image or file message needs an attachment, and a text can have none',
        path: ['attachmentId'],
    });

export const reaction = z.object({
    emoji: z.emoji('React with an emoji').max(32, 'React with one emoji'),
    on: z.boolean(),
    ...queuedWriteFields,
});

/** Whether a person wrote it, as opposed to a line that logs a call or a change to the group. */
export const isWritten = ({ kind }) => kind !== 'system' && kind !== 'call';

export const isUnread = (message, userId, readSeq) =>
    message.seq > readSeq &&
    message.senderId !== userId &&
    message.kind !== 'system' &&
    !message.deletedAt;

export const canEdit = (message, userId) =>
    isWritten(message) && !message.deletedAt && !message.forwarded && message.senderId === userId;

export const canDelete = (message, userId, isAdmin) =>
    isWritten(message) && !message.deletedAt && (message.senderId === userId || isAdmin);

export const canPin = ({ adminsOnly }, isAdmin) => !adminsOnly || isAdmin;

export function whyCannotPost({ isGroup, adminsOnly }, { isAdmin, peerActive }) {
    if (!isGroup) return peerActive ? null : "This colleague's account is disabled";
    return adminsOnly && !isAdmin ? 'Only admins can post in this group' : null;
}

/** Who is to read or confirm a message: the other active members who were there when it was sent. */
export const audienceOf = ({ senderId, seq }, { memberIds, joinedSeqs }, peopleById) =>
    memberIds.filter(
        (userId) =>
            userId !== senderId &&
            peopleById[userId]?.active &&
            (joinedSeqs[userId] ?? 0) < (seq ?? Infinity),
    );

export const quoteOf = (message) => ({
    id: message.id,
    seq: message.seq,
    senderId: message.senderId,
    kind: message.kind,
    body: [...message.body].slice(0, QUOTE_LENGTH).join(''),
    deleted: Boolean(message.deletedAt),
});

/** A message's reactions with one person's emoji added or taken away. */
export function withReaction(reactions, { userId, emoji, on }) {
    const userIds = reactions.find((held) => held.emoji === emoji)?.userIds;
    if (Boolean(userIds?.includes(userId)) === on) return reactions;
    if (!userIds) return [...reactions, { emoji, userIds: [userId] }];
    const changed = on ? [...userIds, userId] : userIds.filter((other) => other !== userId);
    return reactions
        .map((held) => (held.emoji === emoji ? { emoji, userIds: changed } : held))
        .filter((held) => held.userIds.length);
}
