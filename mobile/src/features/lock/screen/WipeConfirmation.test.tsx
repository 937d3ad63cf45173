import { screen, waitFor } from '@testing-library/react-native';
import { createProtectedNotebook } from '../../../../test/lock';
import { pressButton, renderApp } from '../../../../test/renderApp';

test('a wipe in progress does not report that no notes will be lost', async () => {
  const { services } = await createProtectedNotebook();
  renderApp(services);
  await pressButton('Forgot your password?');
  await screen.findByText('You will lose');
  // This blocks the wipe after it has deleted the rows, so the screen stays open.
  jest.spyOn(services.secureStorage, 'deleteValue').mockReturnValue(new Promise(() => undefined));
  await pressButton('Erase everything');
  await waitFor(() => expect(screen.queryByText('You will lose')).toBeNull());
  expect(screen.queryByText('No notes will be lost.')).toBeNull();
});
