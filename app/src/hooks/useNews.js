import { useMemo } from 'react';
import { POSTS_ON_DEVICE } from '../../../domain/news.js';
import { POST_LIKE, withQueuedLikes } from '../stores/work/news.js';
import { newestFirst } from '../utils/newestFirst.js';
import { usePagedList } from './usePagedList.js';
import { useQueued, useRecord, useRecords } from './useRecords.js';
import { useSyncStatus } from './useSyncStatus.js';
import { useWorkspace } from './useWorkspace.js';

// Half of what a device is given, so that it has them all even after some were removed.
const SHOWN_FROM_DEVICE = POSTS_ON_DEVICE / 2;

/** The feed as the props of a `RecordList`: the newest from the device, then older ones by page. */
export function useFeed() {
    const { news, userId } = useWorkspace();
    const [held, queued] = [useRecords(news), useQueued(POST_LIKE)];
    const before = held[SHOWN_FROM_DEVICE - 1]?.id;
    const older = usePagedList(before ? '/posts' : null, { before });

    const items = useMemo(() => {
        const byId = new Map([...older.items, ...held].map((post) => [post.id, post]));
        return [...byId.values()]
            .sort(newestFirst)
            .map((post) => withQueuedLikes(post, queued, userId));
    }, [held, older.items, queued, userId]);
    return { ...useSyncStatus(news), items, onEndReached: older.onEndReached };
}

export function usePost(id) {
    const { news, userId } = useWorkspace();
    const found = useRecord(news, '/posts', id);
    const queued = useQueued(POST_LIKE);
    return { ...found, record: found.record && withQueuedLikes(found.record, queued, userId) };
}
