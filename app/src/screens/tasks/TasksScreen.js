import { useEffect, useMemo, useState } from 'react';
import { shiftDate } from '../../../../domain/companyTime.js';
import { isOpen, isOverdue, TASK_STATUSES } from '../../../../domain/tasks.js';
import { TASK_STATUS_LOOKS } from '../../components/tasks/looks.js';
import { TaskSummary } from '../../components/tasks/TaskSummary.js';
import { AddButton } from '../../components/ui/AddButton.js';
import { Page } from '../../components/ui/Page.js';
import { Pills } from '../../components/ui/Pills.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { useMe } from '../../hooks/usePeople.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTasks, useTaskScope } from '../../hooks/useTasks.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const BY_STATUS = [
    { value: null, label: 'All' },
    ...TASK_STATUSES.map((value) => ({ value, label: TASK_STATUS_LOOKS[value].text })),
];

function isDueWithin(days, { dueAt }, { today, dateOf }) {
    return Boolean(dueAt) && dateOf(dueAt) >= today && dateOf(dueAt) < shiftDate(today, days);
}

const BY_DUE = [
    { value: 'any', label: 'Any date', holds: () => true },
    { value: 'overdue', label: 'Overdue', holds: (task, { now }) => isOverdue(task, now) },
    { value: 'today', label: 'Due today', holds: (task, clock) => isDueWithin(1, task, clock) },
    { value: 'week', label: 'Next 7 days', holds: (task, clock) => isDueWithin(7, task, clock) },
];

const dueTime = (task) => (isOpen(task) && task.dueAt ? Date.parse(task.dueAt) : Number.MAX_VALUE);
const mostPressingFirst = (a, b) => isOpen(b) - isOpen(a) || dueTime(a) - dueTime(b);

const NO_MATCH = { icon: 'filter-outline', title: 'No task matches', text: 'Try other filters.' };

const EMPTY_SCOPES = {
    mine: 'Nothing is assigned to you',
    assigned: 'You have assigned no tasks',
    team: 'Your team has no tasks',
};

export const TasksScreen = ({ navigation, route: { params } }) => {
    const { options: scopes, value: scope, onChange: setScope } = useTaskScope();
    const [status, setStatus] = useState(null);
    const [due, setDue] = useState('any');
    const clock = useCompanyClock();
    const tasks = useTasks(scope);
    const store = useWorkspace().tasks;
    const syncStatus = useSyncStatus(store);
    const hasAnyTask = useRecords(store).length > 0;

    // Filters left from an earlier visit would hide the tasks that Home has counted.
    useEffect(() => {
        if (!params?.showMine) return;
        setScope('mine');
        setStatus(null);
        setDue('any');
        navigation.setParams({ showMine: undefined });
    }, [params, navigation, setScope]);

    const shown = useMemo(() => {
        const { holds } = BY_DUE.find(({ value }) => value === due);
        return tasks
            .filter((task) => (!status || task.status === status) && holds(task, clock))
            .sort(mostPressingFirst);
    }, [tasks, status, due, clock]);

    const create = useMe().role !== 'employee' && {
        title: 'Create task',
        onPress: () => navigation.navigate('TaskEdit'),
    };
    const noTasks = {
        icon: 'checkbox-marked-circle-outline',
        tone: 'violet',
        title: create ? 'No tasks yet – create one' : 'No tasks yet',
        text: create ? undefined : 'Tasks that a manager gives you will appear under Mine.',
        action: create,
        ...(hasAnyTask && {
            title: EMPTY_SCOPES[scope],
            text: 'Your other tasks are under the tabs above.',
        }),
    };
    const dashboard = {
        icon: 'chart-bar',
        label: 'Dashboard',
        onPress: () => navigation.navigate('TaskDashboard'),
    };
    const filters = (
        <>
            <Pills label="Status" options={BY_STATUS} value={status} onChange={setStatus} />
            <Pills label="Due" options={BY_DUE} value={due} onChange={setDue} />
        </>
    );

    return (
        <Page title="Tasks" actions={[dashboard]}>
            <Tabs options={scopes} value={scope} onChange={setScope} />
            <RecordList
                cards
                items={shown}
                {...syncStatus}
                header={tasks.length ? filters : undefined}
                placeholder={tasks.length ? NO_MATCH : noTasks}
                renderItem={(task) => (
                    <TaskSummary
                        task={task}
                        clock={clock}
                        onPress={() => navigation.navigate('Task', { id: task.id })}
                    />
                )}
            />
            {create && tasks.length > 0 && <AddButton {...create} />}
        </Page>
    );
};
