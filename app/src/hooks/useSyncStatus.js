import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace.js';

/** The `loading`, `failure` and `onReload` of a `RecordList` that shows a synced store. */
export function useSyncStatus(store) {
    const { sync } = useWorkspace();
    const loaded = useStore(store, (state) => state.loaded);
    const failure = useStore(sync, (state) => (loaded ? null : state.failure));
    return { loading: !loaded && !failure, failure, onReload: sync.nudge };
}
