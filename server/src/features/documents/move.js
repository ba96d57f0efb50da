import { hasRole, PARENT_FIELD } from '../../../../domain/documents.js';
import { forbidden, invalid } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { renameFile } from '../files/store.js';
import { findColleagues } from '../people/directory.js';
import { expandGrants, readGrantee, strongestRole } from './access.js';
import { logActivity } from './activity.js';
import { touchFolder } from './add.js';
import { announce } from './announce.js';
import { nameColumns, settleName } from './names.js';
import { companyFolderGrants, isCompanyTop, requireDestination } from './places.js';
import { requireDocument, requireItem, traceItem } from './records.js';
import { changeTree, heightOf, putGrant, reparent, requireDepth } from './tree.js';

export function requireUnanchored(item) {
    if (item.anchor) throw forbidden("A group's folder follows its group, and cannot be changed");
}

/** An editor may rearrange a folder that they can edit, but take nothing out of it. */
function staysInEditedFolder(item, target) {
    const above = new Set(item.line.slice(0, -1).map(({ id }) => id));
    return target.grants.some(
        ({ held, role, itemId }) => held && hasRole(role, 'editor') && above.has(itemId),
    );
}

/** Checks a move, and returns where it leads and which of the item's own grants go and come. */
async function planMove(db, actor, item, folderId) {
    requireUnanchored(item);
    const target = await requireDestination(db, actor, folderId, item.kind);
    if (target.id === item.parentId) return { target, dropped: [], added: [] };

    if (target.line.some(({ id }) => id === item.id)) {
        throw invalid('A folder cannot be moved into itself', 'parentId');
    }
    if (item.role !== 'owner' && !staysInEditedFolder(item, target)) {
        throw forbidden(`Only its owner can move “${item.name}” there`);
    }
    requireDepth(target, await heightOf(db, item));

    const own = item.grants.filter(({ itemId }) => itemId === item.id);
    const leavesCompany = isCompanyTop(item.line.at(-2));
    const isToEveryone = ({ grantee }) => readGrantee(grantee).everyone;
    const dropped = own.filter((grant) => leavesCompany && (grant.isFixed || isToEveryone(grant)));
    const added = (isCompanyTop(target) ? companyFolderGrants(actor) : []).filter(
        (grant) => grant.isFixed || !own.some(isToEveryone),
    );
    return { target, dropped, added };
}

/** Who would gain or lose access to the item itself. */
export async function previewMove({ db }, actor, kind, id, folderId) {
    const item = await requireItem(db, actor, kind, id, 'editor');
    const { target, dropped, added } = await planMove(db, actor, item, folderId);
    const kept = item.grants.filter((grant) => grant.itemId === id && !dropped.includes(grant));
    const grantsAfter = [...target.grants, ...kept, ...added];
    const before = await expandGrants(db, item.grants);
    const after = await expandGrants(db, grantsAfter);

    const roleIn = ({ people, everyone }, userId) => strongestRole([people.get(userId), everyone]);
    const named = await findColleagues(db, actor, [
        ...before.people.keys(),
        ...after.people.keys(),
    ]);
    const changes = named
        .filter(({ active }) => active)
        .map(({ id: userId }) => ({
            userId,
            was: roleIn(before, userId),
            role: roleIn(after, userId),
        }));
    const everyoneGains = after.everyone && !hasRole(before.everyone, after.everyone);
    const everyoneLoses = before.everyone && !after.everyone;
    const ownerIn = (grants) => grants.find(({ role }) => role === 'owner').grantee;
    return {
        gains: changes
            .filter(({ was, role }) => !everyoneGains && role && !hasRole(was, role))
            .map(({ userId, role }) => ({ userId, role })),
        losses: changes
            .filter(({ role }) => !everyoneLoses && !role)
            .map(({ userId }) => ({ userId })),
        everyone: (everyoneGains && 'gains') || (everyoneLoses && 'loses') || null,
        ownerChanges: ownerIn(item.grants) !== ownerIn(grantsAfter),
        yourRole: roleIn(after, actor.id) ?? null,
    };
}

async function carryOut(context, tx, actor, item, { target, dropped, added }, name) {
    await announce(context, tx, item, { access: true });
    await reparent(tx, item, target, name);
    if (item.kind === 'file') await context.hooks.run('file:moved', tx, item);
    const droppedIds = dropped.map(({ id }) => id);
    await tx
        .deleteFrom('grants')
        .where(isAmong(tx, 'id', droppedIds))
        .execute();
    for (const grant of added) await putGrant(tx, item.id, grant);
    await touchFolder(tx, target.id);
    await logActivity(tx, actor, 'moved', item.id);
    await announce(context, tx, await traceItem(tx, actor, item.id));
}

/** Writes a name that has been settled. */
export async function writeName(context, tx, item, name) {
    await tx.updateTable('documents').set(nameColumns(name)).where('id', '=', item.id).execute();
    if (item.kind === 'file') await renameFile(context, tx, item, name);
}

export const moveOrRename = (context, actor, kind, id, body) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const item = await requireItem(tx, actor, kind, id, 'editor');
        requireUnanchored(item);
        const folderId = body[PARENT_FIELD[kind]];
        const plan = folderId === undefined ? null : await planMove(tx, actor, item, folderId);
        const parentId = plan?.target.id ?? item.parentId;
        const wanted = { id, kind, name: body.name ?? item.name };
        const name = await settleName(tx, parentId, wanted, body.onClash);

        if (parentId !== item.parentId) await carryOut(context, tx, actor, item, plan, name);
        if (name !== item.name) {
            await writeName(context, tx, item, name);
            await logActivity(tx, actor, 'renamed', id, { details: { from: item.name, to: name } });
            await announce(context, tx, item);
        }
        return requireDocument(tx, actor, kind, id);
    });
