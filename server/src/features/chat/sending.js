import { whyCannotPost } from '../../../../domain/chat.js';
import { forbidden, notFound, Refusal } from '../../../../domain/errors.js';
import { createBatcher } from '../../infra/batcher.js';
import { isAmong } from '../../infra/database/dialect.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { attach } from './attachments.js';
import { standingOf } from './audience.js';
import { getMessage } from './history.js';
import { mentionFinder } from './mentions.js';
import { findQuoted, repliedToIds, toMessage } from './messages.js';
import { appendMessages, openForPosting } from './posting.js';

const MAX_BATCH = 250;

const keyOf = (senderId, clientKey) => `${senderId} ${clientKey}`;

const findByKeys = precompiled((tx, { keys }) =>
    tx
        .selectFrom('messages')
        .select(['id', 'senderId', 'clientKey'])
        .where(isAmong(tx, 'clientKey', keys)),
);

async function findEarlierSends(tx, sends) {
    const keys = sends.map(({ idempotencyKey }) => idempotencyKey).filter(Boolean);
    const rows = await findByKeys(tx, { keys });
    return new Map(rows.map((row) => [keyOf(row.senderId, row.clientKey), row]));
}

export function requireMayPost(conversation, audience, actor) {
    const reason = whyCannotPost(conversation, standingOf(audience, actor.id));
    if (reason) throw forbidden(reason);
}

function draftOf(send, conversation, quotable, mentionsIn) {
    const member = conversation?.audience.byId.get(send.actor.id);
    if (!member?.active) throw notFound('conversation');
    requireMayPost(conversation, conversation.audience, send.actor);

    const quoted = quotable.get(send.replyToId);
    const seesQuoted =
        quoted?.conversationId === conversation.id && quoted.seq > member.visibleAfterSeq;
    if (send.replyToId && !seesQuoted) throw notFound('message');

    return {
        conversationId: conversation.id,
        senderId: send.actor.id,
        clientKey: send.idempotencyKey,
        kind: send.kind,
        body: send.body,
        mentions: send.forwarded ? null : mentionsIn(conversation, send.body),
        forwarded: send.forwarded,
        asksConfirmation: send.asksConfirmation,
        quoted,
    };
}

/** For each send: its refusal, `{message}`, or `{repeatOf}` with the id of the first of its key. */
async function storeBatch(context, tx, sends) {
    const ids = [...new Set(sends.map(({ conversationId }) => conversationId))];
    const conversations = await openForPosting(tx, ids);
    const known = await findEarlierSends(tx, sends);
    const quotable = await findQuoted(() => tx.selectFrom('messages'), tx, repliedToIds(sends));
    const mentionsIn = await mentionFinder(tx, sends);

    const drafts = [];
    const outcomes = [];
    for (const send of sends) {
        const key = send.idempotencyKey && keyOf(send.actor.id, send.idempotencyKey);
        if (known.has(key)) {
            outcomes.push({ earlier: known.get(key) });
            continue;
        }
        try {
            const conversation = conversations.get(send.conversationId);
            const draft = draftOf(send, conversation, quotable, mentionsIn);
            if (send.attachmentId)
                Object.assign(draft, await attach(context, tx, send.actor, send));
            if (key) known.set(key, draft);
            outcomes.push({ index: drafts.push(draft) - 1 });
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            outcomes.push({ error });
        }
    }

    const rows = await appendMessages(context, tx, conversations, drafts);
    return outcomes.map(({ error, earlier, index }) => {
        if (earlier) return { repeatOf: earlier.id ?? rows[drafts.indexOf(earlier)].id };
        return error ?? { message: toMessage(rows[index], drafts[index]) };
    });
}

/** Returns `send(actor, conversationId, input)`, which resolves once the message is on disk. */
export function createSender(context) {
    const submit = createBatcher(
        (sends) => inTransaction(context.db, (tx) => storeBatch(context, tx, sends)),
        MAX_BATCH,
    );
    return async (actor, conversationId, input) => {
        const { message, repeatOf } = await submit({ actor, conversationId, ...input });
        return message ?? getMessage(context.db, actor, repeatOf);
    };
}
