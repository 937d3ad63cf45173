import { createTaskNotebook } from '../../../test/tasks';
import { moveToTrash, purgeTrashItems } from '../trash/trashRepository';
import { createAllDayDue } from './dueDate';
import { computeSuccessorId } from './recurrence';
import { completeTask, deleteTask, findTask, reopenTask, reorderTask } from './tasksRepository';

describe('a recurring task', () => {
  const FIELDS = {
    title: 'Rent',
    notes: 'By transfer',
    priority: 'high',
    recurRule: 'monthly',
  } as const;

  async function createSeries() {
    const notebook = await createTaskNotebook();
    const id = await notebook.addTask({ ...FIELDS, ...createAllDayDue('2027-01-31') });
    return { ...notebook, id, successorId: computeSuccessorId(id) };
  }

  test('is replaced by its successor when completed', async () => {
    const { database, id, successorId, listOpen } = await createSeries();
    await completeTask(database, id);
    expect(await listOpen()).toMatchObject([{ id: successorId, ...createAllDayDue('2027-02-28') }]);
  });

  test('passes its fields and series to the successor', async () => {
    const { database, id, successorId } = await createSeries();
    await completeTask(database, id);
    expect(await findTask(database, successorId)).toMatchObject({ ...FIELDS, seriesId: id });
  });

  test('has one open successor after complete, undo, complete', async () => {
    const { database, id, successorId, listOpen } = await createSeries();
    await completeTask(database, id);
    await reopenTask(database, id);
    await completeTask(database, id);
    expect(await listOpen()).toMatchObject([{ id: successorId }]);
  });

  test('keeps its successor when reopened', async () => {
    const { database, id, successorId, listOpen } = await createSeries();
    await completeTask(database, id);
    await reopenTask(database, id);
    expect(await listOpen('due')).toMatchObject([{ id }, { id: successorId }]);
  });

  test('does not recreate an erased successor', async () => {
    const { database, id, successorId, listOpen } = await createSeries();
    await completeTask(database, id);
    await moveToTrash(database, { entity: 'task', id: successorId });
    await purgeTrashItems(database, [{ entity: 'task', id: successorId }]);
    await reopenTask(database, id);
    await completeTask(database, id);
    expect(await listOpen()).toEqual([]);
  });

  test('is replaced by its successor when one occurrence is deleted', async () => {
    const { database, id, successorId, listOpen } = await createSeries();
    await deleteTask(database, { id, scope: 'occurrence' });
    expect(await listOpen()).toMatchObject([{ id: successorId }]);
  });

  test('has no open occurrence after the series is deleted', async () => {
    const { database, id, successorId, addTask, listOpenTitles } = await createSeries();
    await addTask({ title: 'Unrelated' });
    await completeTask(database, id);
    await reopenTask(database, id);
    await deleteTask(database, { id: successorId, scope: 'series' });
    expect(await listOpenTitles()).toEqual(['Unrelated']);
  });

  test('keeps its completed occurrences when the series is deleted', async () => {
    const { database, id, successorId } = await createSeries();
    await completeTask(database, id);
    await deleteTask(database, { id: successorId, scope: 'series' });
    expect(await findTask(database, id)).toMatchObject({ status: 'done' });
  });
});

describe('reordering', () => {
  async function createTasksInTwoTabs() {
    const notebook = await createTaskNotebook();
    const firstId = await notebook.addTask({ title: 'A' });
    await notebook.addTask({ title: 'Other Tab', tabId: await notebook.addTab('Home') });
    await notebook.addTask({ title: 'B' });
    await notebook.addTask({ title: 'C' });
    return { ...notebook, firstId };
  }

  test('writes one row', async () => {
    const { database, services, firstId } = await createTasksInTwoTabs();
    services.clock.setNow('2027-02-01T12:00:00Z');
    await reorderTask(database, { id: firstId, toIndex: 2, tabId: null });
    const writtenRows = await database.query(`SELECT id FROM tasks WHERE updatedAt >= '2027-02'`);
    expect(writtenRows).toEqual([{ id: firstId }]);
  });

  test('counts toIndex within the filtered Tab', async () => {
    const { database, tabId, firstId, listOpenTitles } = await createTasksInTwoTabs();
    await reorderTask(database, { id: firstId, toIndex: 1, tabId });
    expect(await listOpenTitles()).toEqual(['Other Tab', 'B', 'A', 'C']);
  });
});
