import { MAX_SITES } from '../../../../domain/company.js';
import { invalid, notFound } from '../../../../domain/errors.js';
import { isAmong, locked } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId } from '../../infra/ids.js';
import { requireAdmin } from '../people/access.js';
import { recordAudit } from '../people/audit.js';
import { noteChange } from '../sync/changes.js';
import { writeOnce } from '../sync/queuedWrites.js';

const selectSites = (db, actor) =>
    db.selectFrom('sites').selectAll().where('companyId', '=', actor.companyId);

export const findSites = (db, actor, ids) =>
    selectSites(db, actor)
        .$if(Boolean(ids), (query) => query.where(isAmong(db, 'id', ids)))
        .execute();

export const listSites = ({ db }, actor, paging) =>
    selectPage(selectSites(db, actor), paging, ['id']);

export const getSite = (db, actor, id) =>
    locked(db, selectSites(db, actor).where('id', '=', id)).executeTakeFirstOrThrow(() =>
        notFound('site'),
    );

async function record(context, tx, actor, action, { id, name }) {
    await recordAudit(tx, actor, action, null, { name });
    noteChange(context, tx, 'site', id, { companyId: actor.companyId });
}

export async function addSite(context, actor, input) {
    requireAdmin(actor);
    const { name, lat, lng, radiusM } = input;
    const id = await writeOnce(context.db, actor, input, async (tx) => {
        if ((await findSites(tx, actor)).length >= MAX_SITES) {
            throw invalid(`A company has at most ${MAX_SITES} sites`);
        }
        const site = { id: newId(), companyId: actor.companyId, name, lat, lng, radiusM };
        await tx.insertInto('sites').values(site).execute();
        await record(context, tx, actor, 'site.added', site);
        return site.id;
    });
    return getSite(context.db, actor, id);
}

export function changeSite(context, actor, id, changes) {
    requireAdmin(actor);
    return inTransaction(context.db, async (tx) => {
        const site = { ...(await getSite(tx, actor, id)), ...changes };
        await tx.updateTable('sites').set(site).where('id', '=', id).execute();
        await record(context, tx, actor, 'site.changed', site);
        return site;
    });
}

export function removeSite(context, actor, id) {
    requireAdmin(actor);
    return inTransaction(context.db, async (tx) => {
        const site = await getSite(tx, actor, id);
        await tx.deleteFrom('sites').where('id', '=', id).execute();
        await record(context, tx, actor, 'site.removed', site);
        return site;
    });
}
