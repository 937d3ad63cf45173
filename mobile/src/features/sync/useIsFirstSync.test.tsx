import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createSyncedNotebook } from '../../../test/account';
import { RuntimeContext, type Runtime } from '../../startup/runtime';
import { createStore } from '../../store/store';
import { useIsFirstSync } from './useIsFirstSync';

test('a first sync is undefined, not false, while the sync state loads', async () => {
  const { database, account } = await createSyncedNotebook();
  jest.useFakeTimers();
  const store = createStore(database, jest.fn());
  const wrapper = ({ children }: PropsWithChildren) => (
    <RuntimeContext value={{ account } as Runtime}>
      <Provider store={store}>{children}</Provider>
    </RuntimeContext>
  );
  const { result } = renderHook(useIsFirstSync, { wrapper });
  expect(result.current).toBeUndefined();
  await waitFor(() => expect(result.current).toBe(true));
});
