import { now } from '../../infra/ids.js';
import { announceToPeople } from './announce.js';
import { requireDocument } from './records.js';
import { changeTree } from './tree.js';

export const setStarred = (context, actor, kind, id, starred) =>
    changeTree(context.db, actor.companyId, async (tx) => {
        const record = await requireDocument(tx, actor, kind, id);
        const star = { userId: actor.id, itemId: id };
        if (starred === record.starred) return record;
        const change = starred
            ? tx.insertInto('starredDocuments').values({ ...star, at: now() })
            : tx.deleteFrom('starredDocuments').where((eb) => eb.and(star));
        await change.execute();
        announceToPeople(context, tx, [actor.id]);
        return { ...record, starred };
    });
