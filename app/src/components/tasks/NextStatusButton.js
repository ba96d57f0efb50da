import { maySetStatus, nextStatus } from '../../../../domain/tasks.js';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { ActionButton } from '../common/ActionButton.js';

const BUTTONS = {
    todo: { title: 'Start', icon: 'play', kind: 'soft' },
    in_progress: { title: 'Mark as done', icon: 'check', kind: 'primary' },
    done: { title: 'Reopen', icon: 'restore', kind: 'outline' },
};

// The button changes its meaning at once, so the second half of a double tap would go a step further.
const DOUBLE_TAP_MS = 400;

/** Moves a task on, for those who may. */
export const NextStatusButton = ({ task, style }) => {
    const { tasks, userId } = useWorkspace();
    const status = nextStatus(task);
    const [moveOn, busy] = useAction(async () => {
        await tasks.edit(task, { status });
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    });

    if (!status || !maySetStatus(task, status, userId)) return null;
    return (
        <ActionButton {...BUTTONS[task.status]} disabled={busy} onPress={moveOn} style={style} />
    );
};
