import { maySetStatus } from '../../../../domain/tasks.js';
import { Comments } from '../../components/comments/Comments.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { Type } from '../../components/common/Type.js';
import { Checklist } from '../../components/tasks/Checklist.js';
import { dueText } from '../../components/tasks/looks.js';
import { NextStatusButton } from '../../components/tasks/NextStatusButton.js';
import { TaskBadges } from '../../components/tasks/TaskBadges.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Fact } from '../../components/ui/Fact.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useAction } from '../../hooks/useAction.js';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useTask } from '../../hooks/useTasks.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { companyDayAndTime } from '../../utils/companyDates.js';
import { capitalized, nameOf } from '../../utils/wording.js';

const CANCEL_QUESTION = {
    title: 'Cancel this task?',
    text: 'A cancelled task cannot be changed or reopened.',
    action: 'Yes, cancel it',
    danger: true,
};

const Overview = ({ task }) => {
    const clock = useCompanyClock();
    const { completedAt, dueAt } = task;

    return (
        <Card>
            <Type variant="title" selectable>
                {task.title}
            </Type>
            <TaskBadges task={task} now={clock.now} />
            {task.description ? (
                <Type variant="reading" color={colors.textSoft} selectable>
                    {task.description}
                </Type>
            ) : null}
            <Fact label="Assignee" value={nameOf(usePerson(task.assigneeId))} />
            <Fact label="Created by" value={nameOf(usePerson(task.creatorId))} />
            <Fact label="Due" value={dueAt ? capitalized(dueText(clock, dueAt)) : 'No date'} />
            <Fact label="Finished" value={completedAt && companyDayAndTime(clock, completedAt)} />
            <NextStatusButton task={task} />
        </Card>
    );
};

export const TaskScreen = ({ navigation, route: { params } }) => {
    const { tasks, userId } = useWorkspace();
    const found = useTask(params.id);
    const isChangeable = found.record && found.record.status !== 'cancelled';

    const [cancel] = useAction(async (task) => {
        if (await confirm(CANCEL_QUESTION)) await tasks.edit(task, { status: 'cancelled' });
    });
    const edit = isChangeable && {
        icon: 'pencil-outline',
        label: 'Edit task',
        onPress: () => navigation.navigate('TaskEdit', { id: params.id }),
    };

    return (
        <RecordPage title="Task" found={found} actions={[edit]}>
            {(task) => (
                <>
                    <Overview task={task} />
                    <Checklist task={task} />
                    <Comments parentType="task" record={task} />
                    {isChangeable && maySetStatus(task, 'cancelled', userId) && (
                        <ActionButton
                            kind="outline"
                            textColor={colors.danger}
                            title="Cancel task"
                            onPress={() => cancel(task)}
                        />
                    )}
                </>
            )}
        </RecordPage>
    );
};
