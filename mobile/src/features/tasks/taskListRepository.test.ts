import { TODAY } from '../../../test/notebook';
import { createTaskNotebook } from '../../../test/tasks';
import { moveToTrash } from '../trash/trashRepository';
import { createAllDayDue, createTimedDue } from './dueDate';
import { countOpenTasks, countOverdueTasks, listTasksDueOn } from './taskListRepository';
import { completeTask } from './tasksRepository';

async function createDatedTasks() {
  const notebook = await createTaskNotebook();
  const { addTask, database } = notebook;
  await addTask({ title: 'No date', priority: 'high' });
  await addTask({ title: 'Midnight', ...createTimedDue('2027-01-09', '00:00') });
  await addTask({ title: 'All day', ...createAllDayDue(TODAY) });
  await addTask({ title: 'Evening', priority: 'low', ...createTimedDue(TODAY, '23:30') });
  await addTask({ title: 'Morning', ...createTimedDue(TODAY, '08:00') });
  await addTask({ title: 'Yesterday', ...createAllDayDue('2027-01-07') });
  await completeTask(database, await addTask({ title: 'Done', ...createTimedDue(TODAY, '07:00') }));
  return notebook;
}

test.each([
  ['due', ['Yesterday', 'Morning', 'Evening', 'All day', 'Midnight', 'No date']],
  ['priority', ['No date', 'Evening', 'Yesterday', 'Morning', 'All day', 'Midnight']],
  ['manual', ['No date', 'Midnight', 'All day', 'Evening', 'Morning', 'Yesterday']],
] as const)('lists open tasks in %s order', async (sort, expected) => {
  const { listOpenTitles } = await createDatedTasks();
  expect(await listOpenTitles(sort)).toEqual(expected);
});

test.each([
  [false, ['Morning', 'Evening', 'All day']],
  [true, ['Yesterday', 'Morning', 'Evening', 'All day']],
])(
  'lists the tasks of a day with includesEarlierDates %s',
  async (includesEarlierDates, expected) => {
    const { database, tabId } = await createDatedTasks();
    const tasks = await listTasksDueOn(database, { tabId, date: TODAY, includesEarlierDates });
    expect(tasks.map(({ title }) => title)).toEqual(expected);
  },
);

test('counts earlier times and earlier days as overdue', async () => {
  const { database, services } = await createDatedTasks();
  expect(await countOverdueTasks(database, services.clock.getNow().toISOString())).toBe(2);
});

test('the tasks of a deleted Tab are not counted', async () => {
  const { database, tabId, addTab, addTask } = await createDatedTasks();
  const homeTabId = await addTab('Home');
  await addTask({ tabId: homeTabId });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  expect(await countOpenTasks(database)).toEqual({ total: 1, byTabId: { [homeTabId]: 1 } });
});
