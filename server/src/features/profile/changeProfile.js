import { inTransaction } from '../../infra/database/transaction.js';
import { requireAttachable } from '../files/access.js';
import { getColleague } from '../people/directory.js';
import { noteChange } from '../sync/changes.js';

export function changeProfile(context, actor, changes) {
    return inTransaction(context.db, async (tx) => {
        if (changes.avatarId)
            await requireAttachable(context, tx, actor, changes.avatarId, ['avatar'], 'avatarId');
        if (Object.keys(changes).length) {
            await tx.updateTable('users').set(changes).where('id', '=', actor.id).execute();
            noteChange(context, tx, 'user', actor.id, { companyId: actor.companyId });
        }
        return getColleague(tx, actor, actor.id);
    });
}
