import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { ServicesContext } from '../../device/ServicesContext';
import { useBackupOperation } from './useBackupOperation';

function startPendingOperation() {
  const services = createFakeServices();
  const releaseScreen = jest.fn();
  services.systemUi.keepScreenOn.mockReturnValue(releaseScreen);
  const { result } = renderHook(useBackupOperation, {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  act(() => void result.current.runOperation(() => new Promise(() => undefined)));
  return { ...result.current, keepScreenOn: services.systemUi.keepScreenOn, releaseScreen };
}

test('a running operation keeps the screen on', () => {
  const { keepScreenOn, releaseScreen } = startPendingOperation();
  expect(keepScreenOn).toHaveBeenCalledTimes(1);
  expect(releaseScreen).not.toHaveBeenCalled();
});

test('a cancelled operation releases the screen', () => {
  const { resetOperation, releaseScreen } = startPendingOperation();
  act(resetOperation);
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
