import { createMonotonicClock } from './monotonicClock';

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => ({ MonotonicClock: { getElapsedMs: () => 1234 } })[name],
}));

test('reads the MonotonicClock module', () => {
  expect(createMonotonicClock().getElapsedMs()).toBe(1234);
});
