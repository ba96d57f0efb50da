import { sql } from 'kysely';
import { hasRole, ROLES } from '../../../../domain/documents.js';
import { isAmong } from '../../infra/database/dialect.js';

// The one rule: a person has the strongest role among the grants that they hold on an item or on
// any folder above it. Owning is a grant too, a fixed one at the top of each place.

export const toPerson = (userId) => `person:${userId}`;
export const toEveryone = (companyId) => `everyone:${companyId}`;
export const toMembers = (conversationId) => `members:${conversationId}`;
export const toAdmins = (conversationId) => `admins:${conversationId}`;

export function readGrantee(grantee) {
    const [type, id] = grantee.split(':');
    return {
        userId: type === 'person' ? id : null,
        conversationId: type === 'members' || type === 'admins' ? id : null,
        adminsOnly: type === 'admins',
        everyone: type === 'everyone',
    };
}

/** Whether the actor holds a row of `grants`. Membership is read as it is now, never copied. */
const isHeld = (actor) => sql`"grants"."grantee" in (
    select cast(${toPerson(actor.id)} as text)
    union all select cast(${toEveryone(actor.companyId)} as text)
    union all select 'members:' || "conversationId" from "conversationMembers"
        where "userId" = ${actor.id}
    union all select 'admins:' || "conversationId" from "conversationMembers"
        where "userId" = ${actor.id} and "isAdmin")`;

/** A subquery of the items on which the actor holds a grant. */
export const grantedItems = (db, actor) =>
    db.selectFrom('grants').select('grants.itemId').where(isHeld(actor));

/** A subquery of the folders at or below `tops`, which is a subquery or a list of ids. */
export const foldersUnder = (db, tops) =>
    db
        .selectFrom('folderAncestors')
        .select('folderAncestors.folderId')
        .where('folderAncestors.ancestorId', 'in', tops);

/** Whether the actor holds one of `grants`, a query of an item's, with this role or a stronger. */
function holdsAny(grants, actor, role) {
    const enough = ROLES.filter((held) => hasRole(held, role));
    // Without the coalesce, both databases would start from all the grants that the actor holds.
    return sql`exists ${grants
        .select('grants.itemId')
        .where('grants.role', 'in', enough)
        .where(sql`coalesce(${isHeld(actor)}, false)`)}`;
}

export function isInGrantedFolder(db, actor, role = 'viewer') {
    const above = db
        .selectFrom('folderAncestors')
        .crossJoin('grants')
        .whereRef('folderAncestors.folderId', '=', 'documents.parentId')
        .whereRef('grants.itemId', '=', 'folderAncestors.ancestorId');
    return holdsAny(above, actor, role);
}

/** The rule as a condition on a row of `documents`, whether or not it is in the trash. */
export function isGranted(db, actor, role) {
    const own = db.selectFrom('grants').whereRef('grants.itemId', '=', 'documents.id');
    return sql`(${isInGrantedFolder(db, actor, role)} or ${holdsAny(own, actor, role)})`;
}

/** A row of `documents` that is not in the trash, by itself or with a folder above it. */
export const isLive = () => sql`(not "documents"."inTrash"
    and not exists (select 1 from "documents" as "parent"
        where "parent"."id" = "documents"."parentId" and "parent"."inTrash"))`;

/** What the actor may list, open and find, as a condition on a row of `documents`. */
export const isReadable = (db, actor) => sql`(${isLive()} and ${isGranted(db, actor, 'viewer')})`;

export const isInside = (db, folderId) =>
    sql`"documents"."parentId" in ${foldersUnder(db, [folderId])}`;

export const strongestRole = (roles) => ROLES.findLast((role) => roles.includes(role));

const heldRole = (grants) =>
    strongestRole(grants.filter(({ held }) => held).map(({ role }) => role));

/**
 * The same rule for given rows, with its reasons. Returns a function from a row to `{role, grants,
 * line, seenLine}`: `line` runs from the top of its place to the row, `seenLine` is the part that
 * the actor can see, and `grants` are all those along the line.
 */
export async function traceAccess(db, actor, rows) {
    const parentIds = [...new Set(rows.map(({ parentId }) => parentId).filter(Boolean))];
    const aboveIds = db
        .selectFrom('folderAncestors')
        .select('ancestorId')
        .where(isAmong(db, 'folderId', parentIds));
    const above = await db
        .selectFrom('documents')
        .select(['id', 'kind', 'parentId', 'anchor', 'name', 'trashedAt'])
        .where('id', 'in', aboveIds)
        .execute();
    const nodes = new Map([...above, ...rows].map((node) => [node.id, node]));
    const grants = await db
        .selectFrom('grants')
        .selectAll()
        .select(isHeld(actor).as('held'))
        .where(isAmong(db, 'itemId', [...nodes.keys()]))
        .execute();
    const grantsOn = new Map([...nodes.keys()].map((id) => [id, []]));
    for (const grant of grants) grantsOn.get(grant.itemId).push(grant);

    return (row) => {
        const line = [];
        for (let node = row; node; node = nodes.get(node.parentId)) line.unshift(node);
        // Moved between two of these reads. Seeing nothing is safe, and the move is announced.
        if (line[0].parentId) return { role: undefined, grants: [], line, seenLine: [] };

        const firstSeen = line.findIndex(({ id }) => heldRole(grantsOn.get(id)));
        const along = line.flatMap(({ id }) => grantsOn.get(id));
        const seenLine = firstSeen < 0 ? [] : line.slice(firstSeen);
        return { role: heldRole(along), grants: along, line, seenLine };
    };
}

/** Whom grants reach: `people` maps a user's id to a role, and `everyone` is a role or absent. */
export async function expandGrants(db, grants) {
    const grantees = grants.map(({ grantee, role }) => ({ ...readGrantee(grantee), role }));
    const groupIds = grantees.map(({ conversationId }) => conversationId).filter(Boolean);
    const members = new Map(groupIds.map((id) => [id, []]));
    if (groupIds.length) {
        const rows = await db
            .selectFrom('conversationMembers')
            .select(['conversationId', 'userId', 'isAdmin'])
            .where(isAmong(db, 'conversationId', groupIds))
            .execute();
        for (const row of rows) members.get(row.conversationId).push(row);
    }
    const reached = grantees.map(({ userId, conversationId, adminsOnly }) =>
        (members.get(conversationId) ?? (userId ? [{ userId }] : []))
            .filter(({ isAdmin }) => isAdmin || !adminsOnly)
            .map((member) => member.userId),
    );
    const people = new Map();
    for (const [index, { role }] of grantees.entries()) {
        for (const id of reached[index]) people.set(id, strongestRole([role, people.get(id)]));
    }
    const everyone = strongestRole(grantees.filter((to) => to.everyone).map(({ role }) => role));
    return { people, everyone, reached };
}
