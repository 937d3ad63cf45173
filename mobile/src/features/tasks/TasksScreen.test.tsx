import { screen } from '@testing-library/react-native';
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
