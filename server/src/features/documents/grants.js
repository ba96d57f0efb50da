import { ROLES } from '../../../../domain/documents.js';
import { invalid, notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { requireActiveColleagues } from '../people/directory.js';
import { expandGrants, readGrantee, toEveryone, toMembers, toPerson } from './access.js';
import { logActivity } from './activity.js';
import { announce } from './announce.js';
import { pathOf, requireItem } from './records.js';
import { changeTree, putGrant } from './tree.js';

const MAX_GRANTS = 500;

/** The titles of those of these groups that the actor is in. */
async function ownGroups(db, actor, ids) {
    const rows = await db
        .selectFrom('conversations')
        .innerJoin('conversationMembers', 'conversationId', 'conversations.id')
        .select(['conversations.id', 'title'])
        .where(isAmong(db, 'conversations.id', ids))
        .where((eb) => eb.and({ userId: actor.id, isGroup: true }))
        .execute();
    return new Map(rows.map(({ id, title }) => [id, title]));
}

async function requireGrantee(tx, actor, { userId, conversationId }) {
    if (userId) {
        await requireActiveColleagues(tx, actor, [userId], 'userId');
        return toPerson(userId);
    }
    if (!conversationId) return toEveryone(actor.companyId);
    if (!(await ownGroups(tx, actor, [conversationId])).size) throw notFound('group');
    return toMembers(conversationId);
}

/** Other editors read the activity, so it does not say which group. */
function detailsOf({ grantee, role }) {
    const { userId, conversationId, everyone } = readGrantee(grantee);
    return { details: { role, userId, isGroup: Boolean(conversationId), everyone } };
}

function toGrant({ id, role, grantee }) {
    const { userId, conversationId, everyone } = readGrantee(grantee);
    return { id, role, userId, conversationId, everyone };
}

export const grantAccess = (context, actor, kind, id, body) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const item = await requireItem(tx, actor, kind, id, 'owner');
        const grantee = await requireGrantee(tx, actor, body);
        const own = item.grants.filter(({ itemId }) => itemId === id);
        const earlier = own.find((grant) => grant.grantee === grantee);
        if (earlier?.role === body.role) return toGrant(earlier);
        if (earlier?.isFixed) throw invalid('They already have access that cannot be changed');
        if (!earlier && own.length >= MAX_GRANTS) {
            throw invalid(
                `One item can be shared ${MAX_GRANTS} times. Share with a group instead.`,
            );
        }
        const grant = await putGrant(tx, id, { grantee, role: body.role });
        await logActivity(tx, actor, 'shared', id, detailsOf(grant));
        const shared = { ...item, grants: [...item.grants, grant] };
        await announce(context, tx, shared, { access: Boolean(earlier) });
        return toGrant(grant);
    });

export const revokeAccess = (context, actor, kind, id, grantId) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const item = await requireItem(tx, actor, kind, id, 'owner');
        const grant = item.grants.find((each) => each.id === grantId && each.itemId === id);
        if (!grant) throw notFound('share');
        if (grant.isFixed) throw invalid('This access comes with the place, and cannot be removed');

        await tx.deleteFrom('grants').where('id', '=', grantId).execute();
        await logActivity(tx, actor, 'unshared', id, detailsOf(grant));
        await announce(context, tx, item, { access: true });
        return { id: grantId };
    });

/** Who can see an item, and why. It names no folder or group that the actor cannot see. */
export async function explainAccess({ db }, actor, kind, id) {
    const item = await requireItem(db, actor, kind, id);
    const { reached } = await expandGrants(db, item.grants);
    const grants = item.grants.map(toGrant);
    const groupIds = grants.map(({ conversationId }) => conversationId).filter(Boolean);
    const titles = await ownGroups(db, actor, groupIds);
    const path = pathOf(item);
    const isOwner = item.role === 'owner';

    const items = grants.map((grant, index) => {
        const { itemId, isFixed } = item.grants[index];
        const isGroup = Boolean(grant.conversationId);
        const isMember = titles.has(grant.conversationId);
        return {
            ...grant,
            isGroup,
            conversationId: isMember ? grant.conversationId : null,
            groupTitle: titles.get(grant.conversationId) ?? null,
            memberIds: isMember ? reached[index] : [],
            inherited: itemId !== id,
            from: path.find((folder) => folder.id === itemId) ?? null,
            removable: isOwner && itemId === id && !isFixed,
        };
    });
    const rank = ({ role }) => ROLES.indexOf(role);
    items.sort((a, b) => rank(b) - rank(a) || a.id.localeCompare(b.id));
    return { items, nextCursor: null };
}
