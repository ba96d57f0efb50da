import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `callback`, so that no effect restarts. */
export function useSteadyCallback(callback) {
    const latest = useRef(callback);
    useLayoutEffect(() => void (latest.current = callback));
    return useCallback((...args) => latest.current(...args), []);
}
