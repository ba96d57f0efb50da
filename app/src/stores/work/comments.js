import { createStore } from 'zustand/vanilla';
import { newestFirst } from '../../utils/newestFirst.js';

export const COMMENT_ADD = 'comment:add';

const CACHE_KEY = 'comments';
const THREADS_KEPT = 50;

/**
 * The comments of the posts, tasks and requests that were opened last. State: `{threads}` by parent
 * id, each `{items, nextCursor}` with the newest comment first.
 */
export function createComments(workspace) {
    const { http, sync, outbox, cache, lifecycle, tasks, requests, news } = workspace;
    const store = createStore(() => ({ threads: {} }));

    const threadOf = (parentId) => store.getState().threads[parentId];
    const threadsWhere = (keep) =>
        Object.entries(store.getState().threads).filter(([parentId]) => keep(parentId));

    function save(entries) {
        const threads = Object.fromEntries(entries.slice(-THREADS_KEPT));
        store.setState({ threads });
        cache.write(CACHE_KEY, threads);
    }
    const saveThread = (parentId, thread) =>
        save([...threadsWhere((id) => id !== parentId), [parentId, thread]]);

    // Comments never change, so two runs that overlap can be joined, in whichever order they came.
    function joined(...runs) {
        const byId = new Map(runs.flat().map((comment) => [comment.id, comment]));
        return [...byId.values()].sort(newestFirst);
    }

    async function loadNewest(parent) {
        const page = await http.get('/comments', parent);
        const held = threadOf(parent.parentId);
        const overlaps = held?.items.some(({ id }) => page.items.some((item) => item.id === id));
        saveThread(
            parent.parentId,
            overlaps ? { ...held, items: joined(held.items, page.items) } : page,
        );
    }

    async function loadEarlier(parent) {
        const cursor = threadOf(parent.parentId).nextCursor;
        const page = await http.get('/comments', { ...parent, cursor });
        const held = threadOf(parent.parentId);
        if (held?.nextCursor !== cursor) return;
        saveThread(parent.parentId, { ...page, items: joined(held.items, page.items) });
    }

    lifecycle.on('load', async () => {
        store.setState({ threads: (await cache.read(CACHE_KEY)) ?? {} });
    });
    for (const parents of [tasks, requests, news]) {
        parents.subscribe(({ byId }, before) => {
            const isGone = (id) => before.byId[id] && !byId[id];
            if (threadsWhere(isGone).length) save(threadsWhere((id) => !isGone(id)));
        });
    }

    outbox.define(COMMENT_ADD, {
        describe: ({ body }) => `Comment: ${body}`,
        async send({ parent, body }, stamp) {
            await http.post('/comments', { ...parent, body, ...stamp });
            await Promise.all([loadNewest(parent), sync.nudge()]);
        },
    });

    return {
        ...store,
        /** Each `parent` is `{parentType, parentId}`. */
        loadNewest,
        loadEarlier,
        add: (parent, body) => outbox.add(COMMENT_ADD, { parent, body }),
    };
}
