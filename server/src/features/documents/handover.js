import { invalid } from '../../../../domain/errors.js';
import { requireAdmin } from '../people/access.js';
import { recordAudit } from '../people/audit.js';
import { getColleague, requireActiveColleagues } from '../people/directory.js';
import { grantedItems, isInside, toPerson } from './access.js';
import { logActivity } from './activity.js';
import { announce } from './announce.js';
import { settleName } from './names.js';
import { homeOf } from './places.js';
import { selectItems, traceItem } from './records.js';
import { changeTree, putGrant, reparent } from './tree.js';

const dropFixedGrants = (tx, itemId) =>
    tx
        .deleteFrom('grants')
        .where((eb) => eb.and({ itemId, isFixed: true }))
        .execute();

async function finishHandover(context, tx, actor, id, heir) {
    await logActivity(tx, actor, 'handedOver', id, { details: { toUserId: heir.id } });
    await announce(context, tx, await traceItem(tx, heir, id), { access: true });
}

/** Makes the top of a place an ordinary folder in the heir's My files. Shares in it stay. */
export async function handOverTop(context, tx, actor, id, heir, wantedName) {
    const home = await homeOf(tx, heir);
    const folder = { id, kind: 'folder', name: wantedName };
    await tx.updateTable('documents').set({ kind: 'folder' }).where('id', '=', id).execute();
    await reparent(tx, folder, home, await settleName(tx, home.id, folder, 'keepBoth'));
    await dropFixedGrants(tx, id);
    await finishHandover(context, tx, actor, id, heir);
}

export async function hasActiveMember(tx, { anchor }) {
    const member = await tx
        .selectFrom('conversationMembers')
        .innerJoin('users', 'users.id', 'userId')
        .select('userId')
        .where('conversationId', '=', anchor.split(':')[1])
        .where('active', '=', true)
        .limit(1)
        .executeTakeFirst();
    return Boolean(member);
}

async function countInside(tx, folderId) {
    const { count } = await tx
        .selectFrom('documents')
        .select((eb) => eb.fn.countAll().as('count'))
        .where(isInside(tx, folderId))
        .executeTakeFirst();
    return count;
}

/** Returns how many items the heir got with one of the leaver's tops. */
async function handOver(context, tx, actor, top, leaver, heir) {
    const count = await countInside(tx, top.id);
    if (!top.anchor) {
        await dropFixedGrants(tx, top.id);
        await putGrant(tx, top.id, { grantee: toPerson(heir.id), role: 'owner', isFixed: true });
        await finishHandover(context, tx, actor, top.id, heir);
        return count + 1;
    }
    if (!count || (top.kind === 'folder' && (await hasActiveMember(tx, top)))) return 0;
    await handOverTop(context, tx, actor, top.id, heir, top.name || `From ${leaver.fullName}`);
    return count;
}

/** A leaver's My files, their Company folders, and the folders of groups that have nobody left. */
export function handOverDocuments(context, actor, leaverId, { toUserId }) {
    requireAdmin(actor);
    return changeTree(context.db, actor.companyId, async (tx) => {
        const leaver = await getColleague(tx, actor, leaverId);
        if (leaver.active) throw invalid(`Disable ${leaver.fullName}'s account first`);
        const [heir] = await requireActiveColleagues(tx, actor, [toUserId], 'toUserId');

        const tops = await selectItems(tx)
            .where('id', 'in', grantedItems(tx, leaver).where('isFixed', '=', true))
            .execute();
        let itemCount = 0;
        for (const top of tops) itemCount += await handOver(context, tx, actor, top, leaver, heir);
        await recordAudit(tx, actor, 'documents.handedOver', leaverId, { toUserId, itemCount });
        return { itemCount };
    });
}
