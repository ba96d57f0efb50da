import { StyleSheet } from 'react-native';
import { isOpen } from '../../../../domain/tasks.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { tones } from '../../theme/index.js';
import { counted, dotted, nameOf } from '../../utils/wording.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Card } from '../ui/Card.js';
import { checklistProgress, dueText, TASK_STATUS_LOOKS } from './looks.js';
import { NextStatusButton } from './NextStatusButton.js';
import { TaskBadges } from './TaskBadges.js';

/** A task in a list, striped in the colour of its status. */
export const TaskSummary = ({ task, clock, onPress }) => {
    const isMine = task.assigneeId === useWorkspace().userId;
    const other = usePerson(isMine ? task.creatorId : task.assigneeId);
    const stripe = { borderLeftColor: tones[TASK_STATUS_LOOKS[task.status].tone].tint };

    return (
        <Card flush style={[styles.card, stripe]}>
            <Touch onPress={onPress} style={styles.body}>
                <Type variant="rowTitle" lines={2}>
                    {task.title}
                </Type>
                <Type variant="detail" muted lines={2}>
                    {dotted(
                        task.dueAt && `Due ${dueText(clock, task.dueAt)}`,
                        `${isMine ? 'From' : 'For'} ${nameOf(other)}`,
                        task.checklist.length && `${checklistProgress(task)} ticked`,
                        task.commentCount && counted(task.commentCount, 'comment'),
                    )}
                </Type>
                <TaskBadges task={task} now={clock.now} />
            </Touch>
            {isOpen(task) && <NextStatusButton task={task} style={styles.button} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { borderLeftWidth: 4 },
    body: { padding: 14, gap: 6 },
    button: { marginHorizontal: 14, marginBottom: 14 },
});
