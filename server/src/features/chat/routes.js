import { z } from 'zod';
import {
    groupChanges,
    memberList,
    messageText,
    newConversation,
    newMessage,
    ownSettings,
    reaction,
    streamNumber,
} from '../../../../domain/chat.js';
import { id, idParams, instant, pageQuery, queuedWriteFields } from '../../../../domain/fields.js';
import { FOREIGN_CURSOR } from '../../infra/database/paging.js';
import { confirmMessage, describeReceipts, remindOfMessage } from './confirmations.js';
import { changeGroup, startConversation } from './conversations.js';
import { getMessage, listMedia, listMessages } from './history.js';
import { addMembers, removeMember, setAdmin } from './members.js';
import { changeOwnSettings, markRead } from './reading.js';
import { deleteMessage, editMessage, pinMessage, reactToMessage } from './revising.js';
import { getConversation, listConversations } from './summaries.js';

const memberParams = z.object({ id, userId: id });
const seqInQuery = z.coerce.number().int().min(0).optional();
const historyQuery = pageQuery.extend({
    before: seqInQuery,
    after: seqInQuery,
    around: seqInQuery,
    cursor: z
        .string()
        .regex(/^(before|after):\d{1,15}$/, FOREIGN_CURSOR)
        .transform((cursor) => cursor.split(':'))
        .transform(([direction, seq]) => ({ [direction]: Number(seq) }))
        .optional(),
});
const queuedWrite = (fields) => z.object({ ...fields, ...queuedWriteFields });
const about = (summary, schemas) => ({ schema: { summary, params: idParams, ...schemas } });

function conversationRoutes(app, context) {
    app.get(
        '/conversations',
        { schema: { summary: 'My conversations, latest first', querystring: pageQuery } },
        ({ actor, query }) => listConversations(context, actor, query),
    );
    app.post(
        '/conversations',
        { schema: { summary: 'Open a direct chat, or create a group', body: newConversation } },
        ({ actor, body }) => startConversation(context, actor, body),
    );
    app.get('/conversations/:id', about('One conversation'), ({ actor, params }) =>
        getConversation(context.db, actor, params.id),
    );
    app.patch(
        '/conversations/:id',
        about("Change a group's name, picture or rules (its admins)", { body: groupChanges }),
        ({ actor, params, body }) => changeGroup(context, actor, params.id, body),
    );
    app.put(
        '/conversations/:id/settings',
        about('Mute, pin, archive or mark unread, for myself', { body: ownSettings }),
        ({ actor, params, body }) => changeOwnSettings(context, actor, params.id, body),
    );
    app.post(
        '/conversations/:id/read',
        about('Move my read position forward', { body: z.object({ seq: streamNumber }) }),
        ({ actor, params, body }) => markRead(context, actor, params.id, body.seq),
    );
}

function memberRoutes(app, context) {
    app.post(
        '/conversations/:id/members',
        about('Add people to a group (its admins)', { body: z.object({ userIds: memberList }) }),
        ({ actor, params, body }) => addMembers(context, actor, params.id, body.userIds),
    );
    app.patch(
        '/conversations/:id/members/:userId',
        about('Make a member an admin, or no longer (its admins)', {
            params: memberParams,
            body: z.object({ isAdmin: z.boolean() }),
        }),
        ({ actor, params, body }) =>
            setAdmin(context, actor, params.id, params.userId, body.isAdmin),
    );
    app.delete(
        '/conversations/:id/members/:userId',
        about('Leave a group, or remove a member (its admins)', { params: memberParams }),
        ({ actor, params }) => removeMember(context, actor, params.id, params.userId),
    );
}

function messageRoutes(app, context) {
    const act = (work) => (request) =>
        work(context, request.actor, request.params.id, request.body);

    app.get(
        '/conversations/:id/messages',
        about('A page of history, oldest first', { querystring: historyQuery }),
        ({ actor, params, query }) => listMessages(context, actor, params.id, query),
    );
    app.get(
        '/conversations/:id/media',
        about("A conversation's photos or files, newest first", {
            querystring: pageQuery.extend({ kind: z.enum(['image', 'file']) }),
        }),
        ({ actor, params, query }) => listMedia(context, actor, params.id, query),
    );
    app.post(
        '/conversations/:id/messages',
        about('Send a message', { body: newMessage }),
        ({ actor, params, body }) => context.sendMessage(actor, params.id, body),
    );
    app.get('/messages/:id', about('One message'), ({ actor, params }) =>
        getMessage(context.db, actor, params.id),
    );
    app.patch(
        '/messages/:id',
        about('Edit my message', { body: queuedWrite({ body: messageText }) }),
        act(editMessage),
    );
    app.delete('/messages/:id', about('Delete a message for everyone'), act(deleteMessage));
    app.put(
        '/messages/:id/reaction',
        about('Add or take back a reaction', { body: reaction }),
        act(reactToMessage),
    );
    app.put(
        '/messages/:id/pin',
        about('Pin or unpin a message', { body: queuedWrite({ pinned: z.boolean() }) }),
        act(pinMessage),
    );
    app.post(
        '/messages/:id/confirmation',
        about('Confirm a message that asks for it', {
            body: queuedWrite({
                editedAt: instant.nullish(),
                fileVersion: z.int32().min(1).optional(),
            }),
        }),
        act(confirmMessage),
    );
    app.post(
        '/messages/:id/reminder',
        about('Remind those who have not confirmed (its sender)'),
        act(remindOfMessage),
    );
    app.get(
        '/messages/:id/receipts',
        about('Who has read and confirmed a message'),
        act(describeReceipts),
    );
}

export function routes(app, context) {
    conversationRoutes(app, context);
    memberRoutes(app, context);
    messageRoutes(app, context);
}
