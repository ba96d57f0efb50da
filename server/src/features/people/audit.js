import { selectPage } from '../../infra/database/paging.js';
import { newId, now } from '../../infra/ids.js';
import { requireAdmin } from './access.js';

/** `subjectId` is the person that it was done to, if any. A command's actor has no id. */
export function recordAudit(tx, actor, action, subjectId, details = {}) {
    return tx
        .insertInto('auditEntries')
        .values({
            id: newId(),
            companyId: actor.companyId,
            actorId: actor.id,
            action,
            subjectId,
            details: JSON.stringify(details),
            at: now(),
        })
        .execute();
}

export function listAudit({ db }, actor, paging) {
    requireAdmin(actor);
    const query = db
        .selectFrom('auditEntries')
        .selectAll()
        .where('companyId', '=', actor.companyId);
    return selectPage(query, paging, ['id'], 'desc');
}
