import { z } from 'zod';
import { MAX_WATCHED_PEOPLE, newMessage, streamNumber } from '../../../../domain/chat.js';
import { id } from '../../../../domain/fields.js';
import { announceTyping, watchPresence } from './presence.js';
import { markRead } from './reading.js';

export function events(onEvent, context) {
    onEvent('message:send', newMessage.safeExtend({ conversationId: id }), async (actor, input) => {
        const message = await context.sendMessage(actor, input.conversationId, input);
        return { id: message.id, seq: message.seq, status: 'sent' };
    });
    onEvent('message:read', z.object({ conversationId: id, seq: streamNumber }), (actor, input) =>
        markRead(context, actor, input.conversationId, input.seq),
    );
    onEvent('conversation:typing', z.object({ conversationId: id }), (actor, input) =>
        announceTyping(context, actor, input.conversationId),
    );
    onEvent(
        'presence:watch',
        z.object({ userIds: z.array(id).max(MAX_WATCHED_PEOPLE) }),
        (actor, input, socket) => watchPresence(context, actor, input.userIds, socket),
    );
}
