import { inChunks } from '../../infra/database/dialect.js';
import { afterCommit, beforeCommit } from '../../infra/database/transaction.js';
import { companyRoom, userRoom } from '../../infra/realtime.js';

/** As a record's id: every record of the kind may have changed, so a snapshot is due. */
export const EVERY_RECORD = '*';

const noted = new WeakMap();

async function writeChanges(realtime, tx, changes) {
    // Sorted, so that two transactions lock the streams that they share in the same order.
    const streams = [...new Set(changes.map(({ stream }) => stream))].sort();
    const heads = new Map();
    for (const chunk of inChunks(streams)) {
        const rows = await tx
            .insertInto('streams')
            .values(chunk.map((id) => ({ id, head: 1 })))
            .onConflict((conflict) =>
                conflict.column('id').doUpdateSet((eb) => ({ head: eb('streams.head', '+', 1) })),
            )
            .returningAll()
            .execute();
        for (const { id, head } of rows) heads.set(id, head);
    }
    for (const chunk of inChunks(changes)) {
        await tx
            .insertInto('changes')
            .values(chunk.map((change) => ({ ...change, seq: heads.get(change.stream) })))
            .onConflict((conflict) =>
                conflict
                    .columns(['stream', 'kind', 'recordId'])
                    .doUpdateSet((eb) => ({ seq: eb.ref('excluded.seq') })),
            )
            .execute();
    }
    afterCommit(tx, () => {
        for (const [stream, seq] of heads) realtime.emit(stream, 'sync:changed', { stream, seq });
    });
}

/**
 * Tells devices to fetch a record again: those of `userIds`, or all of `companyId`. Name everyone
 * who saw it before as well as after, since those who lost access must drop it. Only the id is
 * kept; what each person gets is decided by the kind's access rule when they sync.
 */
export function noteChange({ realtime }, tx, kind, recordId, { userIds = [], companyId }) {
    if (!noted.has(tx)) {
        noted.set(tx, new Map());
        beforeCommit(tx, () => writeChanges(realtime, tx, [...noted.get(tx).values()]));
    }
    for (const stream of companyId ? [companyRoom(companyId)] : userIds.map(userRoom)) {
        noted.get(tx).set(`${stream} ${kind} ${recordId}`, { stream, kind, recordId });
    }
}
