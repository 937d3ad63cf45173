import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createTaskNotebook } from '../../../test/tasks';
import { updateSettings } from '../settings/settingsRepository';

test.each(['due', 'manual'] as const)(
  'a long list in %s order renders only its first rows',
  async (taskSort) => {
    const { services, database, addTask } = await createTaskNotebook();
    for (let index = 0; index < 300; index++) await addTask();
    await updateSettings(database, { taskSort });
    renderApp(services);
    await pressButton('300 pending');
    expect((await screen.findAllByRole('checkbox')).length).toBeLessThanOrEqual(20);
  },
);

test('with the keyboard open, the list passes a tap to the sheets inside it', async () => {
  const { services, database, addTask } = await createTaskNotebook();
  await addTask();
  await updateSettings(database, { taskSort: 'due' });
  renderApp(services);
  await pressButton('1 pending');
  await screen.findByRole('checkbox');
  expect(screen.UNSAFE_getByType(SectionList).props).toMatchObject({
    keyboardShouldPersistTaps: 'handled',
  });
});
