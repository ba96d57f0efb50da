import { defaultTitle } from '../../../../domain/chatText.js';
import { invalid } from '../../../../domain/errors.js';
import { afterCommit, inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { requireAttachable } from '../files/access.js';
import { requireActiveColleagues } from '../people/directory.js';
import { writeOnce } from '../sync/queuedWrites.js';
import { lockMembership, requireGroupAdmin } from './access.js';
import { emitConversationChanged } from './audience.js';
import { insertMembers, requireGroupSize } from './members.js';
import { postSystemLine } from './posting.js';
import { getConversation } from './summaries.js';

function insertConversation(tx, { companyId }, details) {
    const createdAt = now();
    return tx
        .insertInto('conversations')
        .values({ ...details, id: newId(), companyId, createdAt, lastMessageAt: createdAt })
        .onConflict((clash) => clash.column('pair').doNothing())
        .returningAll()
        .executeTakeFirst();
}

async function openDirect(context, tx, actor, peerId) {
    const userIds = [actor.id, peerId].sort();
    const pair = userIds.join(' ');
    const findExisting = () =>
        tx.selectFrom('conversations').select('id').where('pair', '=', pair).executeTakeFirst();
    const existing = await findExisting();
    if (existing) return existing.id;

    await requireActiveColleagues(tx, actor, [peerId], 'memberIds');
    const created = await insertConversation(tx, actor, { isGroup: false, pair });
    if (!created) return (await findExisting()).id;
    await insertMembers(tx, created, userIds);
    afterCommit(tx, () => emitConversationChanged(context, created.id, userIds));
    return created.id;
}

async function createGroup(context, tx, actor, otherIds, { title, historyVisible, adminsOnly }) {
    const userIds = [actor.id, ...otherIds];
    requireGroupSize(userIds.length);
    const people = await requireActiveColleagues(tx, actor, userIds, 'memberIds');
    const group = await insertConversation(tx, actor, {
        isGroup: true,
        title: title ?? defaultTitle(people.map(({ fullName }) => fullName).sort()),
        historyVisible,
        adminsOnly,
    });
    await insertMembers(tx, group, userIds, actor.id);
    const [folderId = null] = await context.hooks.run('group:created', tx, group);
    await tx.updateTable('conversations').set({ folderId }).where('id', '=', group.id).execute();
    await postSystemLine(context, tx, group.id, actor.id, { type: 'created' });
    return group.id;
}

export async function startConversation(context, actor, input) {
    const otherIds = [...new Set(input.memberIds)].filter((id) => id !== actor.id);
    if (!otherIds.length) throw invalid('Choose at least one colleague', 'memberIds');
    const isGroup = input.isGroup ?? (otherIds.length > 1 || input.title !== undefined);
    if (!isGroup && otherIds.length > 1) {
        throw invalid('A direct conversation is with one colleague', 'memberIds');
    }
    const id = await writeOnce(context.db, actor, input, (tx) =>
        isGroup
            ? createGroup(context, tx, actor, otherIds, input)
            : openDirect(context, tx, actor, otherIds[0]),
    );
    return getConversation(context.db, actor, id);
}

export function changeGroup(context, actor, id, wanted) {
    return inTransaction(context.db, async (tx) => {
        const group = await lockMembership(tx, actor, id);
        requireGroupAdmin(group);
        for (const [type, value] of Object.entries(wanted)) {
            if (value === undefined || value === group[type]) continue;
            const isPicture = type === 'pictureId';
            if (isPicture && value) {
                const { mime } = await requireAttachable(context, tx, actor, value, ['chat'], type);
                if (!mime.startsWith('image/')) throw invalid('Choose a photo', type);
            }
            const changed = await tx
                .updateTable('conversations')
                .set({ [type]: value })
                .where('id', '=', id)
                .returningAll()
                .executeTakeFirstOrThrow();
            if (type === 'title') await context.hooks.run('group:renamed', tx, changed);
            const event = { type, value: isPicture ? Boolean(value) : value };
            await postSystemLine(context, tx, id, actor.id, event);
        }
        return getConversation(tx, actor, id);
    });
}
