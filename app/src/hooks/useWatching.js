import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from './useWorkspace.js';

/** Whether this screen is in front of the user: on top of the stack, with the app showing. */
export function useWatching() {
    const { presence } = useWorkspace().platform;
    const inFront = useSyncExternalStore(presence.onForegroundChange, presence.isInFront);
    return useIsFocused() && inFront;
}
