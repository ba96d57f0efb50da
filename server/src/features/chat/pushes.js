import { EVERYONE } from '../../../../domain/chatText.js';
import { precompiled } from '../../infra/database/precompiled.js';
import { queuePushes } from '../push/queue.js';
import { selectMembers } from './access.js';

const findActiveMembers = precompiled((tx, { ids }) =>
    selectMembers(tx, ids)
        .innerJoin('conversations', 'conversations.id', 'conversationId')
        .select(['conversationId', 'userId', 'readSeq', 'muted', 'isGroup'])
        .where('active', '=', true),
);

/** One push for each conversation, to the members for whom any of these messages is still unread. */
export async function pushMessages(context, tx, rows) {
    const arrivals = new Map();
    for (const row of rows.filter(({ deletedAt }) => !deletedAt)) {
        if (!arrivals.has(row.conversationId)) {
            arrivals.set(row.conversationId, { all: [], mentioning: [], due: [], addressed: [] });
        }
        const { all, mentioning } = arrivals.get(row.conversationId);
        all.push(row);
        if (row.mentions) mentioning.push(row);
    }
    if (!arrivals.size) return;

    const members = await findActiveMembers(tx, { ids: [...arrivals.keys()] });
    for (const { conversationId, userId, readSeq, muted, isGroup } of members) {
        const { all, mentioning, due, addressed } = arrivals.get(conversationId);
        const isNews = ({ seq, senderId }) => seq > readSeq && senderId !== userId;
        const mentions = (id) => mentioning.some((row) => isNews(row) && row.mentions.includes(id));
        const isNamed = mentions(userId);
        if (!isNamed && (muted || !all.some(isNews))) continue;
        due.push(userId);
        if (isNamed || !isGroup || mentions(EVERYONE)) addressed.push(userId);
    }

    const pushes = [...arrivals]
        .filter(([, { due }]) => due.length)
        .map(([itemId, { due, addressed }]) => ({
            type: 'message',
            itemId,
            userIds: due,
            addressedIds: addressed,
        }));
    if (pushes.length) await queuePushes(context, tx, pushes);
}
