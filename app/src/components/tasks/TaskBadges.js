import { isOverdue } from '../../../../domain/tasks.js';
import { StatusBadge } from '../ui/Badges.js';
import { Line } from '../ui/Line.js';
import { PRIORITY_LOOKS, TASK_STATUS_LOOKS } from './looks.js';

export const TaskBadges = ({ task, now }) => (
    <Line wrap gap={6}>
        <StatusBadge {...TASK_STATUS_LOOKS[task.status]} />
        <StatusBadge {...PRIORITY_LOOKS[task.priority]} />
        {isOverdue(task, now) && <StatusBadge text="Overdue" tone="error" icon="alert" />}
        {task.sending && <StatusBadge text="sending" icon="clock-outline" />}
    </Line>
);
