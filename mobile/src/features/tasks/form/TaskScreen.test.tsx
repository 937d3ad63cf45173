import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { FakeServices } from '../../../../test/fakes/createFakeServices';
import { TODAY } from '../../../../test/notebook';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { createTaskNotebook } from '../../../../test/tasks';
import { createAllDayDue } from '../dueDate';
import { findTask, updateTask } from '../tasksRepository';

async function openFromReminder(services: FakeServices, taskId: string) {
  renderApp(services);
  await screen.findByRole('heading', { name: 'Your Tabs' });
  await act(() => Promise.resolve(taskId).then(services.notifications.emitTap));
}

test('saving keeps a field that changed elsewhere during the edit', async () => {
  const { services, database, addTask } = await createTaskNotebook();
  const id = await addTask();
  await openFromReminder(services, id);
  await userEvent.paste(await screen.findByLabelText('Task title'), 'Call Ana');
  await updateTask(database, { id, priority: 'high' });
  await pressButton('Save');
  await waitFor(async () =>
    expect(await findTask(database, id)).toMatchObject({ title: 'Call Ana', priority: 'high' }),
  );
});

test('the reminder of a deleted task says that it was deleted', async () => {
  const { services } = await createTaskNotebook();
  await openFromReminder(services, 'erased-task-id');
  expect(await screen.findByText('This task was deleted')).toBeOnTheScreen();
});

test('closing the Repeat sheet asks before it discards a typed interval', async () => {
  const { services, addTask } = await createTaskNotebook();
  await openFromReminder(services, await addTask(createAllDayDue(TODAY)));
  await pressButton(/^Repeat/);
  await userEvent.paste(await screen.findByLabelText('Weeks between repeats'), '3');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
