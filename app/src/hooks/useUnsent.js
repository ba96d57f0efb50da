import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace.js';

/** The queued writes and then the uploads that have not reached the server. */
export function useUnsent() {
    const { outbox, transfers } = useWorkspace();
    const writes = useStore(outbox, ({ items }) => items);
    const uploads = useStore(transfers, ({ items }) => items);
    const isListedAsWrite = (id) => writes.some((write) => write.id === id);
    return [
        ...writes,
        ...uploads.filter(({ id, isDelivered }) => !isDelivered && !isListedAsWrite(id)),
    ];
}
