import { inTransaction } from '../../infra/database/transaction.js';
import { indexFiles, unindexFiles } from './files.js';
import { indexMessages } from './messages.js';

const REBUILD = 'rebuild-search-index';

const SOURCES = {
    messages: {
        select: (tx) =>
            tx
                .selectFrom('messages')
                .select(['id', 'conversationId', 'body', 'attachment', 'deletedAt'])
                .where('kind', 'not in', ['system', 'call'])
                .limit(1000),
        index: indexMessages,
    },
    files: {
        select: (tx) => tx.selectFrom('files').select('id').limit(20),
        index: (tx, rows) =>
            indexFiles(
                tx,
                rows.map(({ id }) => id),
            ),
    },
};

export function setup(context) {
    const { db, hooks, jobs } = context;

    for (const change of ['messages:sent', 'messages:revised']) hooks.add(change, indexMessages);

    for (const change of ['file:versionAdded', 'file:renamed', 'file:moved', 'file:textChanged']) {
        hooks.add(change, (tx, { id }) => indexFiles(tx, [id]));
    }
    hooks.add('files:removing', unindexFiles);

    jobs.define(REBUILD, {
        run: ({ source, afterId }) =>
            inTransaction(db, async (tx) => {
                const { select, index } = SOURCES[source];
                const rows = await select(tx).where('id', '>', afterId).orderBy('id').execute();
                if (!rows.length) return;
                await index(tx, rows);
                await jobs.enqueue(tx, REBUILD, { source, afterId: rows.at(-1).id });
            }),
    });
    hooks.add('database:copied', async (target) => {
        for (const source of Object.keys(SOURCES)) {
            await jobs.enqueue(target, REBUILD, { source, afterId: '' });
        }
    });
}
