import { trimmed } from './thread.js';

const EPOCH_KEY = 'chat/epoch';
const THREAD_KEYS = 'chat/thread/';
const CACHED_MESSAGES = 200;
// The others keep only their last message.
const CONVERSATIONS_WITH_HISTORY = 60;

const lastUsed = ({ conversation, openedAt = '' }) =>
    openedAt > conversation.lastMessageAt ? openedAt : conversation.lastMessageAt;

const hasHistory = (thread) => thread?.tail.messages.length > 1;

/**
 * The threads on this device, in memory and on disk. Each is saved whole, with its own position,
 * so whichever browser tab wrote it last, a sync can go on from there.
 */
export function createReplica({ cache, lifecycle }, onChange) {
    const threads = new Map();
    const openings = new Map();
    let epoch = null;

    const isOpen = (id) => openings.get(id) > 0;

    function keep(id, thread) {
        if (!thread) {
            threads.delete(id);
            return cache.remove(THREAD_KEYS + id);
        }
        const bounded = trimmed(thread, CACHED_MESSAGES);
        threads.set(id, isOpen(id) ? thread : bounded);
        cache.write(THREAD_KEYS + id, { epoch, thread: bounded });
    }

    function evict() {
        const surplus = [...threads]
            .filter(([id, thread]) => hasHistory(thread) && !isOpen(id))
            .sort(([, a], [, b]) => (lastUsed(a) < lastUsed(b) ? 1 : -1))
            .slice(CONVERSATIONS_WITH_HISTORY);
        for (const [id, thread] of surplus) keep(id, trimmed(thread, 1));
    }

    /** Takes `[id, thread]` pairs; a null thread is forgotten. */
    function save(changed) {
        const gainsHistory = changed.some(
            ([id, thread]) => hasHistory(thread) && !hasHistory(threads.get(id)),
        );
        for (const [id, thread] of changed) keep(id, thread);
        if (gainsHistory) evict();
        onChange(changed.map(([id]) => id));
    }

    lifecycle.on('load', async () => {
        epoch = await cache.read(EPOCH_KEY);
        const keys = await cache.keys(THREAD_KEYS);
        const values = await Promise.all(keys.map((key) => cache.read(key)));
        values.forEach((value, index) => {
            if (value?.epoch === epoch) threads.set(value.thread.conversation.id, value.thread);
            else cache.remove(keys[index]);
        });
        evict();
        onChange([...threads.keys()]);
    });

    return {
        threads,
        isOpen,
        save,
        epoch: () => epoch,
        beginEpoch(newEpoch) {
            epoch = newEpoch;
            cache.write(EPOCH_KEY, epoch);
        },
        /** While a conversation is open, nothing of it is evicted. Returns what closes it. */
        open(id) {
            const count = (change) => {
                openings.set(id, (openings.get(id) ?? 0) + change);
                const thread = threads.get(id);
                if (thread) save([[id, { ...thread, openedAt: new Date().toISOString() }]]);
            };
            let isClosed = false;
            count(1);
            return () => {
                if (!isClosed) count(-1);
                isClosed = true;
            };
        },
    };
}
