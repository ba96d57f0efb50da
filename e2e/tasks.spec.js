import { shiftDate, wallClock } from '../domain/companyTime.js';
import { hireChain } from '../server/test/support/work.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { choice, listenForPushes, pickDate } from './support/work.js';

test('check 2 and check 3: from the empty state, a manager gives a task for tomorrow', async ({
    server,
    company,
    openApp,
}) => {
    const { manager, ana } = await hireChain(company);
    const expectPush = await listenForPushes(server, ana);
    const [boss, worker] = [await openApp(manager), await openApp(ana, { path: 'tasks' })];

    await expect(text(worker, 'No tasks yet', { exact: true })).toBeVisible();
    await expect(button(worker, 'Create task')).toBeHidden();
    await tab(boss, 'Tasks').click();
    await expect(text(boss, 'No tasks yet – create one')).toBeVisible();
    await button(boss, 'Create task').click();

    await field(boss, 'Description').fill('Aisles 1 to 4');
    await button(boss, 'Assign task').click();
    await expect(text(boss, 'Title is required')).toBeVisible();
    await expect(text(boss, 'Choose who will do it')).toBeVisible();
    await expect(field(boss, 'Description')).toHaveValue('Aisles 1 to 4');
    expect(await manager.list('/tasks')).toEqual([]);

    const today = wallClock((await manager.get('/company')).utcOffsets, Date.now()).date;
    await field(boss, 'Title').fill('Count the stock');
    await button(boss, /^Assignee/).click();
    await button(boss, /Ana Silva/).click();
    await pickDate(boss, 'Due date', shiftDate(today, 1));
    await button(boss, 'Assign task').dblclick();

    await expect(tab(worker, 'Mine')).toHaveAttribute('aria-selected', 'true');
    await expect(button(worker, /Count the stock.*Due tomorrow · From Mai Anh/)).toBeVisible();
    const tasks = await manager.list('/tasks');
    expect(tasks).toHaveLength(1);
    await expectPush({ type: 'task_assigned', itemId: tasks[0].id });
});

test('a task is worked on offline, merges with the manager’s edit and shows in the dashboard', async ({
    company,
    openApp,
}) => {
    const { manager, ana } = await hireChain(company);
    const assign = (title, dueAt) => manager.post('/tasks', { title, dueAt, assigneeId: ana.id });
    const { id } = await assign('Count the stock');
    await assign('Order film', '2020-01-01T12:00:00Z');
    const [boss, worker] = [await openApp(manager, { path: `tasks/${id}` }), await openApp(ana)];

    await button(worker, 'Open tasks: 2').click();
    await choice(worker, 'Overdue').click();
    await expect(button(worker, /Count the stock/)).toBeHidden();
    await choice(worker, 'Any date').click();
    await button(worker, /Count the stock/).click();

    await goOffline(worker);
    await button(worker, 'Start').dblclick();
    await field(worker, 'Add an item').fill('Aisle 1');
    await button(worker, 'Add item').click();
    await expect(field(worker, 'Add an item')).toHaveValue('');
    await field(worker, 'Add an item').fill('Aisle 2');
    await field(worker, 'Add an item').press('Enter');
    await expect(field(worker, 'Add an item')).toHaveValue('');
    await expect(field(worker, 'Add an item')).toBeFocused();
    await worker.getByRole('checkbox', { name: 'Aisle 1' }).click();
    await field(worker, 'Write a comment').fill('One pallet is damaged');
    await button(worker, 'Send comment').dblclick();
    await button(worker, 'Mark as done').click();

    await button(boss, 'Edit task').click();
    await field(boss, 'Title').fill('Count all the stock');
    await button(boss, 'Save').click();
    await goOnline(worker);

    for (const page of [boss, worker]) {
        await expect(text(page, 'Count all the stock')).toBeVisible();
        await expect(button(page, 'Reopen')).toBeVisible();
        await expect(page.getByRole('checkbox', { name: 'Aisle 1' })).toBeChecked();
        await expect(text(page, 'One pallet is damaged')).toHaveCount(1);
    }

    await boss.goto('/app/dashboard');
    await tab(boss, 'Team').click();
    for (const name of ['To do: 1', 'Done: 1', 'Overdue: 1']) {
        await expect(boss.getByRole('group', { name })).toBeVisible();
    }
    await expect(boss.getByRole('img', { name: /: 1 completed/ })).toBeVisible();
});

test('neither old filters nor a lost team hide a manager’s own tasks', async ({
    company,
    openApp,
}) => {
    const { admin } = company;
    const { manager, ana } = await hireChain(company);
    await admin.post('/tasks', { title: 'Plan the shifts', assigneeId: manager.id });
    await admin.post('/tasks', { title: 'Order film', assigneeId: ana.id });
    const page = await openApp(manager, { path: 'tasks' });

    await tab(page, 'Team').click();
    await choice(page, 'Done').click();
    await choice(page, 'Overdue').click();
    await tab(page, 'Home').click();
    await button(page, 'Open tasks: 1').click();
    await expect(button(page, /Plan the shifts/)).toBeVisible();

    await tab(page, 'Team').click();
    await expect(button(page, /Order film/)).toBeVisible();
    await admin.patch(`/users/${manager.id}`, { role: 'employee' });
    await expect(tab(page, 'Mine')).toHaveAttribute('aria-selected', 'true');
    await expect(button(page, /Plan the shifts/)).toBeVisible();
});
