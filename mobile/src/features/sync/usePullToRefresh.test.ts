import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSyncedNotebook, stubRequests } from '../../../test/account';
import { renderApp } from '../../../test/renderApp';

test('pulling Tabs home down runs a cycle', async () => {
  const { services } = await createSyncedNotebook();
  const request = stubRequests();
  renderApp(services);
  await screen.findByRole('button', { name: 'Sync: Synced just now' });
  request.mockClear();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  // The timeout is shorter than the polling interval.
  await waitFor(() => expect(request).toHaveBeenCalledTimes(1), { timeout: 1000 });
});
