import { gatherWrites } from '../../infra/gatherWrites.js';
import { addSyncSource } from '../sync/pull.js';
import { setUpAttachments } from './attachments.js';
import { createBacklog } from './backlog.js';
import { keepAdminsAfterAccountChange } from './members.js';
import { setUpPresence } from './presence.js';
import { chatPosition, pullConversations } from './pull.js';
import { pushMessages } from './pushes.js';
import { createSender } from './sending.js';

export function setup(context) {
    context.sendMessage = createSender(context);
    addSyncSource(context, 'chat', chatPosition, (actor, from) =>
        pullConversations(context, actor, from),
    );
    context.messageBacklog = createBacklog(context);
    context.hooks.add('messages:sent', (tx, rows) => pushMessages(context, tx, rows));
    context.hooks.add('account:changed', (tx, change) =>
        keepAdminsAfterAccountChange(context, tx, change),
    );
    context.hooks.add('socket:connected', ({ conn }) => gatherWrites(conn));
    setUpAttachments(context);
    setUpPresence(context);
}
