import { act, renderHook } from '@testing-library/react-native';
import { useHasElapsed } from './useHasElapsed';

test.each([
  [299, false],
  [300, true],
])('%i ms into a delay of 300 ms it returns %s', (elapsedMs, expected) => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useHasElapsed(300));
  act(() => jest.advanceTimersByTime(elapsedMs));
  expect(result.current).toBe(expected);
});
