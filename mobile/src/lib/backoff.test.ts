import { computeRetryDelayMs } from './backoff';

test.each([
  [3, 0, 4000],
  [3, 0.5, 3000],
  [2000, 0, 60_000],
])('failure %i with the random value %d waits %i ms', (failureCount, randomValue, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);
  expect(computeRetryDelayMs(failureCount)).toBe(expectedMs);
});
