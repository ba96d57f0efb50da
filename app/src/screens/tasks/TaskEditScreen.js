import { useState } from 'react';
import { mayReassign, PRIORITIES, taskDetails } from '../../../../domain/tasks.js';
import { ChoiceField } from '../../components/common/ChoiceField.js';
import { DateField } from '../../components/common/DateField.js';
import { FormField } from '../../components/common/FormField.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { PersonField } from '../../components/people/PersonField.js';
import { PRIORITY_LOOKS } from '../../components/tasks/looks.js';
import { Notice } from '../../components/ui/Notice.js';
import { Page } from '../../components/ui/Page.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSendOnce } from '../../hooks/useSendOnce.js';
import { useTask } from '../../hooks/useTasks.js';
import { useTeam } from '../../hooks/useTeam.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
    value,
    label: PRIORITY_LOOKS[value].text,
    icon: PRIORITY_LOOKS[value].icon,
}));

const valuesOf = ({ title, description, assigneeId, dueAt, priority }) => ({
    title: title ?? '',
    description: description ?? '',
    assigneeId: assigneeId ?? null,
    dueAt: dueAt ?? null,
    priority: priority ?? 'normal',
});

const TaskForm = ({ initial, canAssign, action, onSubmit }) => {
    const form = useSchemaForm({ schema: taskDetails, defaults: initial, onSubmit });
    useLeaveGuard(form);

    return (
        <>
            <FormField form={form} name="title" label="Title" />
            <FormField form={form} name="description" label="Description" multiline />
            {canAssign ? (
                <>
                    <PersonField form={form} name="assigneeId" label="Assignee" />
                    <DateField form={form} name="dueAt" label="Due date" endOfDay />
                </>
            ) : (
                <Notice text="Only the creator or a manager can change the assignee or due date." />
            )}
            <ChoiceField form={form} name="priority" label="Priority" options={PRIORITY_CHOICES} />
            <SubmitButton form={form} title={action} />
        </>
    );
};

const EditForm = ({ task, onSaved }) => {
    const { tasks, userId } = useWorkspace();
    const canAssign = mayReassign(task, userId, useTeam().has(task.assigneeId));
    // As it was when the form opened, so that what others change meanwhile is not sent back.
    const [initial] = useState(() => valuesOf(task));

    async function save(values) {
        await tasks.amend(task, values, initial);
        onSaved();
    }
    return <TaskForm initial={initial} canAssign={canAssign} action="Save" onSubmit={save} />;
};

export const TaskEditScreen = ({ navigation, route: { params = {} } }) => {
    const { tasks } = useWorkspace();
    const found = useTask(params.id);
    const sendOnce = useSendOnce();

    async function create(values) {
        const { id } = await sendOnce(values, tasks.create, tasks.amend);
        navigation.replace('Task', { id });
    }

    return params.id ? (
        <RecordPage title="Edit task" found={found}>
            {(task) => <EditForm task={task} onSaved={() => navigation.goBack()} />}
        </RecordPage>
    ) : (
        <Page scroll title="New task">
            <TaskForm initial={valuesOf(params)} canAssign action="Assign task" onSubmit={create} />
        </Page>
    );
};
