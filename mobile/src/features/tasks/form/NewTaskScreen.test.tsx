import { screen, userEvent } from '@testing-library/react-native';
import { createNotebook } from '../../../../test/notebook';
import { pressButton, renderApp } from '../../../../test/renderApp';

test('a task that is added from a page is confirmed', async () => {
  const { services, addPage } = await createNotebook();
  await addPage({ title: 'Stand-up' });
  renderApp(services);
  await userEvent.press(await screen.findByText('Today · Stand-up'));
  await userEvent.press(await screen.findByText('Stand-up'));
  await pressButton('More actions');
  await pressButton('Add task');
  await userEvent.paste(await screen.findByLabelText('Task title'), 'Book a room');
  await pressButton('Save');
  expect(await screen.findByText('Added to Tasks')).toBeOnTheScreen();
});
