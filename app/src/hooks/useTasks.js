import { useMemo, useState } from 'react';
import { TASK_EDIT, withQueuedEdits } from '../stores/work/tasks.js';
import { useQueued, useRecord, useRecords } from './useRecords.js';
import { useTeam } from './useTeam.js';
import { useWorkspace } from './useWorkspace.js';

const SCOPES = [
    { value: 'mine', label: 'Mine', holds: (task, me) => task.assigneeId === me },
    { value: 'assigned', label: 'Assigned by me', holds: (task, me) => task.creatorId === me },
    { value: 'team', label: 'Team', holds: (task, _me, team) => team.has(task.assigneeId) },
];

/** The signed-in person's choice of scope, as the props of `Tabs`. */
export function useTaskScope() {
    const [chosen, onChange] = useState('mine');
    const hasTeam = useTeam().size > 0;
    const isOffered = (scope) => scope !== 'team' || hasTeam;
    const options = SCOPES.filter(({ value }) => isOffered(value));
    return { options, value: isOffered(chosen) ? chosen : 'mine', onChange };
}

/** The tasks of a scope, with this device's unsent edits. */
export function useTasks(scope) {
    const { tasks, userId } = useWorkspace();
    const [records, queued, team] = [useRecords(tasks), useQueued(TASK_EDIT), useTeam()];

    return useMemo(() => {
        const { holds } = SCOPES.find(({ value }) => value === scope);
        return records
            .map((task) => withQueuedEdits(task, queued))
            .filter((task) => holds(task, userId, team));
    }, [records, queued, scope, userId, team]);
}

export function useTask(id) {
    const found = useRecord(useWorkspace().tasks, '/tasks', id);
    const queued = useQueued(TASK_EDIT);
    return { ...found, record: found.record && withQueuedEdits(found.record, queued) };
}
