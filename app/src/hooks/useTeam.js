import { useMemo } from 'react';
import { usePeopleById } from './usePeople.js';
import { useWorkspace } from './useWorkspace.js';

/** The set of ids of everyone below the signed-in person. An employee has no team. */
export function useTeam() {
    const { userId } = useWorkspace();
    const byId = usePeopleById();

    return useMemo(() => {
        if (byId[userId].role === 'employee') return new Set();
        const isBelowMe = (person) =>
            Boolean(person) && (person.managerId === userId || isBelowMe(byId[person.managerId]));
        return new Set(Object.keys(byId).filter((id) => isBelowMe(byId[id])));
    }, [byId, userId]);
}
