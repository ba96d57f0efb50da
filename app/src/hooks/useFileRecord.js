import { useCallback } from 'react';
import { useFetched } from './useFetched.js';
import { useOnline, useWorkspace } from './useWorkspace.js';

/** `{file, failure, retry}`: the record as last seen on this device, then as the server has it. */
export function useFileRecord(id, version) {
    const { downloads } = useWorkspace();
    const load = useCallback(() => downloads.describe(id, version), [downloads, id, version]);
    const { reply, ...status } = useFetched(load, useOnline(), () => downloads.recall(id, version));
    return { file: reply, ...status };
}
