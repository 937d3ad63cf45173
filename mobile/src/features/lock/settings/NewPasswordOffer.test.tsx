import { screen, waitFor } from '@testing-library/react-native';
import { createProtectedNotebook } from '../../../../test/lock';
import { pressButton, renderApp } from '../../../../test/renderApp';

async function acceptOffer() {
  const { services, launchLock } = await createProtectedNotebook();
  await services.secureStorage.deleteValue('lock');
  renderApp(services);
  await pressButton('Set a new password');
  await screen.findByRole('button', { name: 'I understand' });
  return { isOfferedAtNextLaunch: async () => (await launchLock()).isPasswordLost.get() };
}

test('a restart before the new password is set repeats the offer', async () => {
  const { isOfferedAtNextLaunch } = await acceptOffer();
  expect(await isOfferedAtNextLaunch()).toBe(true);
});

test('cancelling the new password declines the offer', async () => {
  const { isOfferedAtNextLaunch } = await acceptOffer();
  await pressButton('Cancel');
  await waitFor(async () => expect(await isOfferedAtNextLaunch()).toBe(false));
});
