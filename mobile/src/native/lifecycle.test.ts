import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

test('reports known states only', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const emitState = addEventListener.mock.lastCall?.[1];
  emitState?.('unknown');
  emitState?.('background');
  expect(listener.mock.calls).toEqual([['background']]);
});
