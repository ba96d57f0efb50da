import { useMemo } from 'react';
import { datesBetween, shiftDate } from '../../../../domain/companyTime.js';
import { TASK_STATUSES, taskReport } from '../../../../domain/tasks.js';
import { Type } from '../../components/common/Type.js';
import { CompletedChart } from '../../components/tasks/CompletedChart.js';
import { TASK_STATUS_LOOKS } from '../../components/tasks/looks.js';
import { Card } from '../../components/ui/Card.js';
import { CountTile } from '../../components/ui/CountTile.js';
import { Group } from '../../components/ui/Group.js';
import { Line } from '../../components/ui/Line.js';
import { Page, ScrollingColumn } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { Row } from '../../components/ui/Row.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTasks, useTaskScope } from '../../hooks/useTasks.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const Report = ({ scope }) => {
    const tasks = useTasks(scope);
    const clock = useCompanyClock();
    const { byStatus, overdue, completed } = useMemo(() => {
        const dates = datesBetween(shiftDate(clock.today, -6), clock.today);
        return taskReport(tasks, { ...clock, dates });
    }, [tasks, clock]);

    return (
        <ScrollingColumn>
            <Line>
                {TASK_STATUSES.map((status) => {
                    const { text, ...look } = TASK_STATUS_LOOKS[status];
                    return (
                        <CountTile key={status} {...look} label={text} count={byStatus[status]} />
                    );
                })}
            </Line>
            <Card flush>
                <Row
                    accessible
                    role="group"
                    aria-label={`Overdue: ${overdue}`}
                    icon="alert"
                    tone={overdue ? 'error' : 'neutral'}
                    title="Overdue"
                    detail="Open, and past the due date"
                    trailing={<Type variant="headline">{overdue}</Type>}
                />
            </Card>
            <Group title="Completed in the last 7 days" icon="chart-bar" tone="success">
                <CompletedChart days={completed} />
            </Group>
        </ScrollingColumn>
    );
};

export const TaskDashboardScreen = () => {
    const scope = useTaskScope();
    const { loading, failure, onReload } = useSyncStatus(useWorkspace().tasks);

    return (
        <Page title="Dashboard">
            <Tabs {...scope} />
            {loading || failure ? (
                <NotLoaded failure={failure} onRetry={onReload} />
            ) : (
                <Report scope={scope.value} />
            )}
        </Page>
    );
};
