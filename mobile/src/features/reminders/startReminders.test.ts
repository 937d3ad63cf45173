import { setImmediate } from 'node:timers/promises';
import { TODAY } from '../../../test/notebook';
import { createTaskNotebook } from '../../../test/tasks';
import { createObservable } from '../../lib/observable';
import { createScreenRequests } from '../../navigation/screenRequests';
import { shiftDays } from '../calendar/localDate';
import { createAllDayDue, createTimedDue } from '../tasks/dueDate';
import { completeTask, updateTask } from '../tasks/tasksRepository';
import { moveToTrash } from '../trash/trashRepository';
import { startReminders } from './startReminders';

const AFTERNOON = createTimedDue(TODAY, '16:00');

async function startNotebook() {
  const notebook = await createTaskNotebook();
  const { notifications } = notebook.services;
  const hasPassword = createObservable(false);
  const reminders = startReminders(
    notebook.database,
    notebook.services,
    createScreenRequests(),
    hasPassword,
  );

  /** The fakes use only microtasks, so reconciliation ends before the next turn of the event loop. */
  async function listScheduled() {
    await setImmediate();
    return [...notifications.scheduledById.values()];
  }

  return { ...notebook, notifications, reminders, listScheduled };
}

async function startWithScheduledTask() {
  const notebook = await startNotebook();
  const id = await notebook.addTask({ title: 'Call', ...AFTERNOON });
  expect(await notebook.listScheduled()).toHaveLength(1);
  return { ...notebook, id };
}

test('a timed task has a reminder at its due time', async () => {
  const { id, listScheduled } = await startWithScheduledTask();
  expect(await listScheduled()).toEqual([
    { id, title: 'Call', body: 'Due at 16:00', triggerAtMs: Date.parse('2027-01-08T16:00') },
  ]);
});

test('an all-day task has a reminder at 09:00', async () => {
  const { services, addTask, listScheduled } = await startNotebook();
  services.clock.setNow('2027-01-08T08:59');
  await addTask(createAllDayDue(TODAY));
  expect(await listScheduled()).toMatchObject([{ triggerAtMs: Date.parse('2027-01-08T09:00') }]);
});

test('a reminder time in the past is not scheduled', async () => {
  const { addTask, listScheduled } = await startNotebook();
  await addTask(createAllDayDue(TODAY));
  await addTask(createTimedDue(TODAY, '09:40'));
  expect(await listScheduled()).toEqual([]);
});

test('an edit replaces the reminder', async () => {
  const { database, id, listScheduled } = await startWithScheduledTask();
  await updateTask(database, { id, ...createTimedDue(TODAY, '17:30') });
  expect(await listScheduled()).toMatchObject([{ id, body: 'Due at 17:30' }]);
});

test('an unrelated edit schedules nothing again', async () => {
  const { database, id, notifications, listScheduled } = await startWithScheduledTask();
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');
  await updateTask(database, { id, priority: 'high' });
  await listScheduled();
  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('completing a task cancels its reminder', async () => {
  const { database, id, listScheduled } = await startWithScheduledTask();
  await completeTask(database, id);
  expect(await listScheduled()).toEqual([]);
});

test('deleting a Tab cancels the reminders of its tasks', async () => {
  const { database, tabId, listScheduled } = await startWithScheduledTask();
  await moveToTrash(database, { entity: 'tab', id: tabId });
  expect(await listScheduled()).toEqual([]);
});

test('granting the permission schedules the existing tasks', async () => {
  const { notifications, reminders, addTask, listScheduled } = await startNotebook();
  notifications.permission = 'requestable';
  await addTask(AFTERNOON);
  expect(await listScheduled()).toEqual([]);
  await reminders.requestPermission();
  expect(await listScheduled()).toHaveLength(1);
});

describe('with 61 daily tasks', () => {
  async function startWithManyTasks() {
    const notebook = await startNotebook();
    for (let dayCount = 61; dayCount >= 1; dayCount--) {
      await notebook.addTask({
        title: `Day ${dayCount}`,
        ...createAllDayDue(shiftDays(TODAY, dayCount)),
      });
    }
    const listTitles = async () => (await notebook.listScheduled()).map(({ title }) => title);
    return { ...notebook, listTitles };
  }

  test('the nearest 60 are scheduled', async () => {
    const titles = await (await startWithManyTasks()).listTitles();
    expect(titles).toHaveLength(60);
    expect(titles).not.toContain('Day 61');
  });

  test('a later resume schedules the last one', async () => {
    const { services, listTitles } = await startWithManyTasks();
    await listTitles();
    services.clock.setNow('2027-01-09T10:00');
    services.lifecycle.emit('active');
    expect(await listTitles()).toContain('Day 61');
  });
});

test('allowing exact alarms schedules the reminders again', async () => {
  const { services, notifications, addTask, listScheduled } = await startNotebook();
  notifications.allowsExactAlarms = false;
  await addTask(AFTERNOON);
  await listScheduled();
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');
  notifications.allowsExactAlarms = true;
  services.lifecycle.emit('active');
  await listScheduled();
  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a reminder that the system delays stays scheduled after its due time', async () => {
  const { services, listScheduled } = await startWithScheduledTask();
  services.clock.setNow('2027-01-08T16:05');
  services.lifecycle.emit('active');
  expect(await listScheduled()).toHaveLength(1);
});

test('a delivered reminder is not scheduled again', async () => {
  const { services, database, id, notifications, listScheduled } = await startWithScheduledTask();
  services.clock.setNow('2027-01-08T16:05');
  notifications.scheduledById.delete(id);
  await updateTask(database, { id, title: 'Call Ana' });
  expect(await listScheduled()).toEqual([]);
});
