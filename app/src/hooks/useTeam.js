import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace.js';

/** The set of ids of everyone below the signed-in person. An employee has no team. */
export function useTeam() {
    const { people, userId } = useWorkspace();
    const byId = useStore(people, (state) => state.byId);

    return useMemo(() => {
        if (byId[userId].role === 'employee') return new Set();
        const isBelowMe = (person) =>
            Boolean(person) && (person.managerId === userId || isBelowMe(byId[person.managerId]));
        return new Set(Object.keys(byId).filter((id) => isBelowMe(byId[id])));
    }, [byId, userId]);
}
