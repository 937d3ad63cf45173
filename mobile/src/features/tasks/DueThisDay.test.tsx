import { screen, userEvent } from '@testing-library/react-native';
import { TODAY } from '../../../test/notebook';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createTaskNotebook } from '../../../test/tasks';
import { updateSettings } from '../settings/settingsRepository';
import { createAllDayDue } from './dueDate';

test('"more in Tasks" lists this Tab, even if the remembered filter is another', async () => {
  const { services, database, addTab, addTask } = await createTaskNotebook();
  for (let index = 0; index < 21; index++) await addTask(createAllDayDue(TODAY));
  await updateSettings(database, { taskFilterTabId: await addTab('Home') });
  renderApp(services);
  await userEvent.press(await screen.findByText('Work'));
  await pressButton('1 more in Tasks');
  expect(await screen.findByRole('radio', { name: 'Work' })).toBeChecked();
});
