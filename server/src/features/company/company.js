import { tzOffset, tzScan } from '@date-fns/tz';
import { withDefaultSettings } from '../../../../domain/company.js';
import { locked } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { requireAdmin } from '../people/access.js';
import { recordAudit } from '../people/audit.js';
import { noteChange } from '../sync/changes.js';

const YEARS_OF_OFFSETS_AHEAD = 10;

const selectCompany = (db, actor) =>
    db
        .selectFrom('companies')
        .select(['id', 'code', 'name', 'timezone', 'settings', 'createdAt'])
        .where('id', '=', actor.companyId);

export async function getCompany(db, actor) {
    const { settings, ...company } = await selectCompany(db, actor).executeTakeFirstOrThrow();
    return { ...company, ...withDefaultSettings(settings) };
}

export function companyDate({ timezone }, instant) {
    const time = new Date(instant);
    return new Date(+time + tzOffset(timezone, time) * 60_000).toISOString().slice(0, 10);
}

function utcOffsetsOf({ timezone, createdAt }) {
    const start = new Date(Date.UTC(new Date(createdAt).getUTCFullYear() - 1));
    const end = new Date(Date.UTC(new Date().getUTCFullYear() + YEARS_OF_OFFSETS_AHEAD));
    return [
        { date: start, offset: tzOffset(timezone, start) },
        ...tzScan(timezone, { start, end }),
    ].map(({ date, offset }) => ({ from: date.toISOString(), minutes: offset }));
}

/** The company as devices and the API see it. */
export async function describeCompany(db, actor) {
    const company = await getCompany(db, actor);
    return { ...company, utcOffsets: utcOffsetsOf(company) };
}

export async function changeSettings(context, actor, changes) {
    requireAdmin(actor);
    const { companyId } = actor;
    await inTransaction(context.db, async (tx) => {
        const { settings } = await locked(tx, selectCompany(tx, actor)).executeTakeFirstOrThrow();
        const approvalLevels = { ...settings.approvalLevels, ...changes.approvalLevels };
        await tx
            .updateTable('companies')
            .set({ settings: JSON.stringify({ ...settings, ...changes, approvalLevels }) })
            .where('id', '=', companyId)
            .execute();
        await recordAudit(tx, actor, 'company.changed', null, changes);
        noteChange(context, tx, 'company', companyId, { companyId });
    });
    return describeCompany(context.db, actor);
}
