import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createProtectedNotebook } from '../../../../test/lock';
import { pressButton, renderApp } from '../../../../test/renderApp';

test('Android Back asks before it discards a typed new password', async () => {
  const { services } = await createProtectedNotebook();
  await services.secureStorage.deleteValue('lock');
  renderApp(services);
  await pressButton('Set a new password');
  await pressButton('I understand');
  const input = await screen.findByLabelText('New password');
  await userEvent.paste(input, 'correct horse');
  fireEvent(input, 'requestClose');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
