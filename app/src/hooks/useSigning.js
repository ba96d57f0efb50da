import { useStore } from 'zustand';
import { isTurnOf } from '../../../domain/signing.js';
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

/** The newest flow of a file, or the one that produced it. */
export const useFileFlow = (fileId) =>
    useFlows(
        (flows) =>
            flows
                .filter((flow) => flow.fileId === fileId || flow.signedFileId === fileId)
                .sort((a, b) => (a.id < b.id ? 1 : -1))[0],
    );
