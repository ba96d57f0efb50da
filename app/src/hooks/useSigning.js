import { useStore } from 'zustand';
import { isTurnOf } from '../../../domain/signing.js';
import { newestFirst } from '../utils/newestFirst.js';
import { usePagedList } from './usePagedList.js';
import { useWorkspace } from './useWorkspace.js';

function useFlows(select) {
    const { signing, userId } = useWorkspace();
    return useStore(signing, ({ byId }) => select(Object.values(byId), userId));
}

/** The id of the flow that waits for this person's signature on a file, if there is one. */
export const useAwaitedSignature = (fileId) =>
    useFlows(
        (flows, userId) =>
            flows.find((flow) => flow.fileId === fileId && isTurnOf(flow, userId))?.id,
    );

export const useSignatureCount = () =>
    useFlows((flows, userId) => flows.filter((flow) => isTurnOf(flow, userId)).length);

/** The newest flow of a file, or the one that produced it. Its editors learn of it only online. */
export function useFileFlow({ id, mime }) {
    const { items } = usePagedList(mime === 'application/pdf' && '/signature-flows', {
        fileId: id,
        limit: 1,
    });
    const held = useFlows(
        (flows) =>
            flows
                .filter((flow) => flow.fileId === id || flow.signedFileId === id)
                .sort(newestFirst)[0],
    );
    return items[0] ?? held;
}

export function useSavedSignatureId() {
    const { savedSignatures, userId } = useWorkspace();
    return useStore(savedSignatures, ({ byId }) => byId[userId]?.signatureImageId);
}
