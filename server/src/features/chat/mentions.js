import { EVERYONE, findMentions } from '../../../../domain/chatText.js';
import { selectMembers } from './access.js';

/** Returns `mentionsIn(conversation, body)` for the conversations of these drafts: ids, or null. */
export async function mentionFinder(db, drafts) {
    const ids = drafts.filter(({ body }) => body.includes('@')).map((one) => one.conversationId);
    const people = new Map(ids.map((id) => [id, []]));
    if (people.size) {
        const members = await selectMembers(db, [...people.keys()])
            .select(['conversationId', 'id', 'username', 'fullName'])
            .orderBy('active')
            .execute();
        for (const member of members) people.get(member.conversationId).push(member);
    }
    return ({ id, isGroup }, body) => {
        const mentioned = findMentions(body, people.get(id) ?? [])
            .map(({ userId }) => userId)
            .filter((userId) => isGroup || userId !== EVERYONE);
        return mentioned.length ? [...new Set(mentioned)] : null;
    };
}
